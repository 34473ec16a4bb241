import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glyph } from '@/components/Glyph/Glyph';
import { Label } from '@/components/Label/Label';
import { Tappable } from '@/components/Tappable/Tappable';
import { corner, floatingBar, space } from '@/constants/theme';
import { useItemActions } from '@/hooks/actions/useItemActions';
import { themedStyles } from '@/hooks/theme/themedStyles';
import type { ListSource } from '@/models/listSource';
import type { MediaItem } from '@/models/media';
import { useAppTheme } from '@/providers/themeContext';

interface SelectionBarProps {
  source: ListSource;
  count: number;
  selectedItems: () => readonly MediaItem[];
  onDone: () => void;
}

/** The screen width, at the normal font size, that the actions' words need. */
const WIDTH_FOR_WORDS = 300;

/** What can be done with the selected items. It takes the tab bar's place. */
export function SelectionBar({ source, count, selectedItems, onDone }: SelectionBarProps): ReactNode {
  const styles = useSheet();
  const actions = useItemActions(source);
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useAppTheme();
  const hasRoom = Math.min(useWindowDimensions().width, floatingBar.maxWidth) / fontScale >= WIDTH_FOR_WORDS;
  if (actions.length === 0) return null;

  return (
    <View pointerEvents="box-none" style={[styles.dock, { bottom: bottom + floatingBar.lift }]}>
      <View role="toolbar" style={styles.bar}>
        {actions.map(({ label, glyph, danger, run }) => (
          <Tappable
            key={label}
            label={label}
            disabled={count === 0}
            style={styles.action}
            onPress={() => void run(selectedItems()).then((wentAhead) => wentAhead && onDone())}
          >
            <Glyph name={glyph} tone={danger ? 'danger' : 'plain'} />
            <Label variant={hasRoom ? 'small' : 'badge'} tone={danger ? 'danger' : 'plain'} numberOfLines={1}>
              {label}
            </Label>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const useSheet = themedStyles(({ colors }) => ({
  dock: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center' },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: floatingBar.maxWidth,
    minHeight: floatingBar.height,
    paddingHorizontal: space.xs,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
    boxShadow: colors.shadow,
  },
  action: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingVertical: 6 },
}));
