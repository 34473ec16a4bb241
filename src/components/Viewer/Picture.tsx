import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MediaItem } from '@/models/media';

// Small enough for Android to answer from its own thumbnails.
const STILL_SIDE = 384;

/** A picture fitted to its page. Nothing from the bin or the vault is cached. */
export function Picture({ item, ...image }: ImageProps & { item: MediaItem }): ReactNode {
  return (
    <Image
      recyclingKey={`${item.id} ${item.modifiedAt}`}
      cachePolicy={item.stored ? 'none' : 'memory'}
      contentFit="contain"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      {...image}
    />
  );
}

/** The quick, small picture that stands in until the photo or the video is ready. */
export function Still({ item }: { item: MediaItem }): ReactNode {
  return (
    <Picture
      item={item}
      source={{ uri: item.thumbnailUri, width: STILL_SIDE, height: STILL_SIDE }}
      priority="high"
      autoplay={false}
    />
  );
}
