import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { View, type ImageStyle, type StyleProp } from 'react-native';

import { Glyph } from '@/components/Glyph/Glyph';
import { themedStyles } from '@/hooks/theme/themedStyles';
import type { MediaItem } from '@/models/media';

interface ThumbnailProps {
  item: MediaItem;
  style: StyleProp<ImageStyle>;
}

/** An item's still, cropped to fill, or the grey broken-image tile. */
export function Thumbnail({ item, style }: ThumbnailProps): ReactNode {
  const styles = useSheet();
  // Held by version, not as a flag, because a recycled tile keeps its state.
  const version = `${item.thumbnailUri} ${item.modifiedAt}`;
  const [broken, setBroken] = useState<string | null>(null);

  if (broken === version) {
    return (
      <View testID="broken-image" style={[style, styles.broken]}>
        <Glyph name="image-outline" size={28} tone="quiet" />
        <View style={styles.strike} />
      </View>
    );
  }
  return (
    <Image
      source={item.thumbnailUri}
      recyclingKey={version}
      cachePolicy={item.stored ? 'none' : 'memory-disk'}
      contentFit="cover"
      autoplay={false}
      accessibilityLabel=""
      style={style}
      onError={() => setBroken(version)}
    />
  );
}

const useSheet = themedStyles(({ colors }) => ({
  broken: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.hairline },
  strike: {
    position: 'absolute',
    width: 38,
    height: 6,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.textSecondary,
    transform: [{ rotate: '45deg' }],
  },
}));
