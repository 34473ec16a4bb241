import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner/Banner';
import { Placard } from '@/components/Placard/Placard';
import { TextButton } from '@/components/TextButton/TextButton';
import { timelineWording as wording } from '@/constants/wording/timeline';
import { useAppServices } from '@/providers/servicesContext';
import { useAppTheme } from '@/providers/themeContext';
import { useCatalogue } from '@/stores/catalogueStore';

/** Says why a list may be missing items: partial access, or a load that failed half way. */
export function LibraryBanners(): ReactNode {
  const { library } = useAppServices();
  const isPartial = useCatalogue(({ access }) => access === 'partial');
  const isStale = useCatalogue(({ phase, items }) => phase === 'failed' && items.length > 0);
  return (
    <>
      {isPartial && (
        <Banner
          text={wording.partialAccess}
          action={wording.change}
          onPress={() => void library.changeSelection()}
        />
      )}
      {isStale && (
        <Banner
          text={wording.refreshFailed}
          action={wording.tryAgain}
          onPress={() => void library.reload()}
        />
      )}
    </>
  );
}

/** For a list of the library that has no items: loading, failed, or else `children`, its own empty state. */
export function UnlessLoading({ children }: { children: ReactNode }): ReactNode {
  const { library } = useAppServices();
  const { colors } = useAppTheme();
  const isLoading = useCatalogue(({ phase }) => phase === 'loading' || phase === 'firstPage');
  const hasFailed = useCatalogue(({ phase, items }) => phase === 'failed' && items.length === 0);
  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label={wording.loading}
        size="large"
        color={colors.textSecondary}
        style={styles.spinner}
      />
    );
  }
  if (!hasFailed) return children;
  return (
    <Placard glyph="alert-circle-outline" title={wording.loadFailed} hint={wording.loadFailedHint}>
      <TextButton look="filled" label={wording.tryAgain} onPress={() => void library.reload()} />
    </Placard>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
