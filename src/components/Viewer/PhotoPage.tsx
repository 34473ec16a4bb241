import { useEffect, useState, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';

import { browsingWording } from '@/constants/wording/browsing';
import type { MediaItem } from '@/models/media';
import { zoomedDecodeSize, type Size } from '@/models/zoom';

import { PageFault } from './PageFault';
import { Picture, Still } from './Picture';

interface PhotoPageProps {
  item: MediaItem;
  screen: Size;
  isZoomed: boolean;
  onDecoded: ((decoded: { id: string; size: Size }) => void) | null;
}

/** A photo in up to three layers: its still, a decode at the screen's size and, while zoomed, a larger one. */
export function PhotoPage({ item, screen, isZoomed, onDecoded }: PhotoPageProps): ReactNode {
  const [decoded, setDecoded] = useState<Size | 'failed' | null>(null);
  const { id, uri } = item;

  useEffect(() => {
    if (decoded && decoded !== 'failed') onDecoded?.({ id, size: decoded });
  }, [id, decoded, onDecoded]);

  if (decoded === 'failed')
    return <PageFault glyph="image-outline" text={browsingWording.viewer.cannotShow} />;

  const density = PixelRatio.get();
  const sharpSize =
    isZoomed && zoomedDecodeSize(item, { width: screen.width * density, height: screen.height * density });
  return (
    <>
      {!decoded && <Still item={item} />}
      <Picture
        item={item}
        source={uri}
        onLoad={({ source: { width, height } }) => setDecoded({ width, height })}
        onError={() => setDecoded('failed')}
      />
      {sharpSize && <Picture item={item} source={{ uri, ...sharpSize }} cachePolicy="none" />}
    </>
  );
}
