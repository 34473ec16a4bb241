import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Gallery } from '@/components/Gallery/Gallery';
import { Placard } from '@/components/Placard/Placard';
import { TextButton } from '@/components/TextButton/TextButton';
import { PushedTitleBar } from '@/components/TitleBar/TitleBar';
import { shelfWording as wording } from '@/constants/wording/shelves';
import type { ShelfName } from '@/models/media';
import { useAppServices } from '@/providers/servicesContext';
import { useAppTheme } from '@/providers/themeContext';
import { useShelfPhases } from '@/stores/shelfStore';

interface ShelfGalleryProps {
  shelf: ShelfName;
  title: string;
  toolbar: ReactNode;
  empty: ReactNode;
}

/** The grid of the bin or the vault, which is called empty only once its folder has been read. */
export function ShelfGallery({ shelf, title, toolbar, empty }: ShelfGalleryProps): ReactNode {
  const { recover } = useAppServices().shelves;
  const { colors } = useAppTheme();
  const phase = useShelfPhases((phases) => phases[shelf]);
  const withoutItems = {
    ready: empty,
    loading: (
      <ActivityIndicator
        aria-label={wording.loading}
        size="large"
        color={colors.textSecondary}
        style={styles.spinner}
      />
    ),
    failed: (
      <Placard glyph="alert-circle-outline" title={wording.loadFailed} hint={wording.loadFailedHint}>
        <TextButton look="filled" label={wording.tryAgain} onPress={() => void recover()} />
      </Placard>
    ),
  };
  return (
    <Gallery
      source={{ kind: shelf }}
      titleBar={<PushedTitleBar title={title} />}
      toolbar={toolbar}
      empty={withoutItems[phase]}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
