import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GlyphButton } from '@/components/GlyphButton/GlyphButton';
import { Label } from '@/components/Label/Label';
import { TITLE_BAR_HEIGHT } from '@/components/TitleBar/TitleBar';
import { floatingBar, overPhoto, space } from '@/constants/theme';
import type { Paging } from '@/hooks/viewer/useViewedItem';
import { periodTitle } from '@/models/itemLabels';
import { numberLabel } from '@/utils/format';

// The bars are gone once the picture has been pulled down this far.
const FADE_DISTANCE = 80;

interface ViewerBarsProps {
  paging: Paging;
  pull: SharedValue<number>;
  onHold: (isHeld: boolean) => void;
  onClose: () => void;
  /** The bottom bar's rows. */
  children: ReactNode;
}

export function ViewerBars({
  paging: { items, index },
  pull,
  onHold,
  onClose,
  children,
}: ViewerBarsProps): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const item = items[index]!;
  const sides = { paddingLeft: left + space.xs, paddingRight: right + space.xs };
  const fade = useAnimatedStyle(() => ({ opacity: Math.max(0, 1 - pull.get() / FADE_DISTANCE) }));
  return (
    <>
      <Animated.View style={[styles.bar, sides, fade, { top: 0, paddingTop: top }]}>
        <View style={styles.titleRow}>
          <GlyphButton label="Back" glyph="chevron-back" tone="overPhoto" onPress={onClose} />
          <View style={styles.titles}>
            <Label role="heading" variant="section" tone="overPhoto" numberOfLines={1}>
              {periodTitle(item.createdAt, 'day')}
            </Label>
            <View style={styles.subtitle}>
              <Label
                variant="badge"
                tone="overPhoto"
                numberOfLines={1}
                ellipsizeMode="middle"
                style={styles.name}
              >
                {item.filename}
              </Label>
              <Label variant="badge" tone="overPhoto">
                {`${numberLabel(index + 1)} of ${numberLabel(items.length)}`}
              </Label>
            </View>
          </View>
        </View>
      </Animated.View>
      <Animated.View
        style={[styles.bar, sides, fade, { bottom: 0, paddingBottom: bottom }]}
        onTouchStart={() => onHold(true)}
        onTouchEnd={() => onHold(false)}
        onTouchCancel={() => onHold(false)}
      >
        <View style={styles.rows}>{children}</View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, backgroundColor: overPhoto.scrim },
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: TITLE_BAR_HEIGHT },
  titles: { flex: 1, paddingVertical: space.xs, paddingRight: 12 },
  subtitle: { flexDirection: 'row', gap: space.md },
  name: { flex: 1 },
  rows: { alignSelf: 'center', width: '100%', maxWidth: floatingBar.maxWidth },
});
