import { readFile } from 'node:fs/promises';

import decodeHeic from 'heic-decode';
import sharp, { type ResizeOptions, type Sharp } from 'sharp';

import { drawPicture } from '../drawing/drawPicture';

export type PictureSize = 'thumbnail' | 'large';

export interface Rendered {
  type: string;
  bytes: Buffer;
}

const THUMBNAIL_SHORT_SIDE = 400;
const DRAWING_SHORT_SIDE: Record<PictureSize, number> = { thumbnail: THUMBNAIL_SHORT_SIDE, large: 1600 };
const MAX_DRAWING_ASPECT = 4;
const PHOTO_BOUNDS: Record<PictureSize, ResizeOptions> = {
  thumbnail: { width: THUMBNAIL_SHORT_SIDE, height: THUMBNAIL_SHORT_SIDE, fit: 'outside' },
  large: { width: 4096, height: 4096, fit: 'inside' },
};

const asJpeg = async (image: Sharp): Promise<Rendered> => ({
  type: 'image/jpeg',
  bytes: await image.jpeg({ quality: 86 }).toBuffer(),
});

export function renderDrawing(
  kind: string,
  seed: number,
  aspect: number,
  size: PictureSize,
): Promise<Rendered> {
  const bounded = Math.min(Math.max(aspect, 1 / MAX_DRAWING_ASPECT), MAX_DRAWING_ASPECT);
  return asJpeg(sharp(Buffer.from(drawPicture(kind, seed, bounded, DRAWING_SHORT_SIDE[size]))));
}

/** Upright, and in a format that browsers show. Chromium shows no HEIC, and ignores rotation in WebP. */
export async function renderPhoto(file: string, size: PictureSize): Promise<Rendered> {
  const bytes = await readFile(file);
  const { compression, hasAlpha, format, pages = 1 } = await sharp(bytes, { failOn: 'none' }).metadata();
  const animated = size === 'large' && pages > 1 && (format === 'gif' || format === 'webp');
  const image = compression === 'hevc' ? await fromHeic(bytes) : sharp(bytes, { failOn: 'none', animated });
  image.autoOrient().resize({ ...PHOTO_BOUNDS[size], withoutEnlargement: true });
  return hasAlpha || animated ? { type: 'image/webp', bytes: await image.webp().toBuffer() } : asJpeg(image);
}

// sharp's own builds leave out the HEVC decoder.
async function fromHeic(buffer: Buffer): Promise<Sharp> {
  const { data, width, height } = await decodeHeic({ buffer });
  return sharp(data, { raw: { width, height, channels: 4 } });
}
