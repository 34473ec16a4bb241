import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/Glyph/Glyph';
import { Label } from '@/components/Label/Label';
import { corner, overPhoto, space } from '@/constants/theme';
import type { MediaItem } from '@/models/media';
import { clockLabel, shortDateLabel } from '@/utils/format';

export const hasBadges = (item: MediaItem): boolean =>
  item.isFavorite || item.mediaType === 'video' || item.stored?.shelf === 'bin';

/** A video's length, the favourite mark and the day of deletion, each on a scrim so that it reads on any picture. */
export function TileBadges({ item }: { item: MediaItem }): ReactNode {
  return (
    <View style={styles.badges}>
      {item.mediaType === 'video' && (
        <View style={styles.badge}>
          <Glyph name="play" size={11} tone="overPhoto" />
          {Boolean(item.durationMs) && (
            <Label variant="badge" tone="overPhoto">
              {clockLabel(item.durationMs!)}
            </Label>
          )}
        </View>
      )}
      {item.isFavorite && (
        <View style={styles.badge}>
          <Glyph name="heart" size={12} tone="overPhoto" />
        </View>
      )}
      {item.stored?.shelf === 'bin' && (
        <View style={styles.badge}>
          <Label variant="badge" tone="overPhoto" style={styles.date}>
            {shortDateLabel(item.stored.at)}
          </Label>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    position: 'absolute',
    left: 5,
    right: 2,
    bottom: 5,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 3,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 20,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    borderRadius: corner.sm,
    backgroundColor: overPhoto.scrim,
  },
  date: { flexShrink: 1 },
});
