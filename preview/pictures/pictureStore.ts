import { realpath } from 'node:fs/promises';
import path from 'node:path';

import { LRUCache } from 'lru-cache';

import { kindOfPath } from '@/device/standIn/libraryRow';
import { CORRUPT_PICTURE, DRAWN_PICTURE, SAMPLE_CLIP } from '@/device/standIn/previewProtocol';

import { renderDrawing, renderPhoto, type PictureSize, type Rendered } from './render';

type Picture = Rendered | { file: string };

const CLIP_FILE = path.join(__dirname, 'clip.mp4');
const CACHE_BYTES = 256 * 2 ** 20;

// On a phone a damaged file opens and then fails to decode, so it is not an HTTP error here either.
const UNDECODABLE: Rendered = { type: 'image/jpeg', bytes: Buffer.from('not a picture') };

// Keys name their content, so every server of one process can share this.
const rendered = new LRUCache<string, Rendered, () => Promise<Rendered>>({
  maxSize: CACHE_BYTES,
  sizeCalculation: ({ bytes }) => bytes.length,
  fetchMethod: (_key, _stale, { context: render }) => render().catch(() => UNDECODABLE),
});

/** Finds a picture by its key: a drawing, or one of `files`. No part of a key is ever used as a path. */
export const pictureStore =
  (files: ReadonlyMap<string, string>) =>
  async (key: string, size: PictureSize): Promise<Picture | undefined> => {
    const once = (render: () => Promise<Rendered>): Promise<Rendered | undefined> =>
      rendered.fetch(`${size}/${key}`, { context: render });

    if (key === CORRUPT_PICTURE) return UNDECODABLE;
    if (key === SAMPLE_CLIP) return { file: CLIP_FILE };
    const [, kind, seed, width, height] = DRAWN_PICTURE.exec(key) ?? [];
    if (kind) return once(() => renderDrawing(kind, Number(seed), Number(width) / Number(height), size));

    const file = files.get(key);
    // Since it was indexed, the file may have gone, or become a link to somewhere else.
    if (!file || (await realpath(file).catch(() => null)) !== file) return undefined;
    return kindOfPath(file) === 'video' ? { file } : once(() => renderPhoto(file, size));
  };
