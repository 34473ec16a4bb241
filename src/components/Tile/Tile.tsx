import { memo, use, useSyncExternalStore, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/CheckMark/CheckMark';
import { Thumbnail } from '@/components/Thumbnail/Thumbnail';
import { LONG_PRESS_MS, PRESSED_OPACITY, space } from '@/constants/theme';
import { GridContext } from '@/hooks/grid/gridContext';
import { themedStyles } from '@/hooks/theme/themedStyles';
import { spokenItem } from '@/models/itemLabels';
import { pathOf, type MediaItem } from '@/models/media';
import { runsCover } from '@/models/selection';
import { toggleRun, type GridState } from '@/stores/gridStore';

import { hasBadges, TileBadges } from './TileBadges';

interface TileProps {
  item: MediaItem;
  /** In its grid's list. */
  index: number;
  /** Of the picture. Half a gap lies at each side of it. */
  width: number;
  height: number;
  gap: number;
  radius: number;
}

const SELECTED = 1;
const BARE = 2;
// A finger that starts a scroll should not flash the tile under it.
const PRESS_DELAY_MS = 70;
const selectAction = [{ name: 'longpress', label: 'Select' }];
// The grid's own gesture selects. Having a handler keeps the lift after it from counting as a tap.
const leaveToGrid = (): void => undefined;

const flagsOf = ({ selected, pictured }: GridState, index: number): number =>
  (runsCover(selected, index, index + 1) ? SELECTED : 0) |
  (pictured && !runsCover(pictured, index, index + 1) ? BARE : 0);

export const Tile = memo(function Tile({ item, index, width, height, gap, radius }: TileProps): ReactNode {
  const styles = useSheet();
  const { store, press } = use(GridContext);
  const flags = useSyncExternalStore(store.subscribe, () => flagsOf(store.getState(), index));
  const isSelected = (flags & SELECTED) !== 0;
  const box = [styles.tile, { width, height, marginHorizontal: gap / 2, borderRadius: radius }];

  const testID = `tile:${pathOf(item)}`;
  if (flags & BARE) return <View testID={testID} style={box} />;

  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={isSelected ? `${spokenItem(item)}, selected` : spokenItem(item)}
      accessibilityActions={selectAction}
      onAccessibilityAction={() => toggleRun(store, [index, index + 1])}
      unstable_pressDelay={PRESS_DELAY_MS}
      delayLongPress={LONG_PRESS_MS - PRESS_DELAY_MS}
      onLongPress={leaveToGrid}
      onPress={() => press(index)}
      style={({ pressed }) => (pressed ? [box, styles.pressed] : box)}
    >
      <Thumbnail item={item} style={styles.picture} />
      {hasBadges(item) && <TileBadges item={item} />}
      {isSelected && (
        <View style={[styles.outline, { borderRadius: radius }]}>
          <CheckMark checked />
        </View>
      )}
    </Pressable>
  );
});

const useSheet = themedStyles(({ colors }) => ({
  tile: { overflow: 'hidden', backgroundColor: colors.well, pointerEvents: 'box-only' },
  pressed: { opacity: PRESSED_OPACITY },
  picture: { flex: 1 },
  outline: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    padding: space.xs,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: 'rgba(15, 17, 20, 0.22)',
  },
}));
