import { open } from 'node:fs/promises';

import { createFile, MP4BoxBuffer, type ISOFile } from 'mp4box';

import type { LibraryRow } from '@/device/standIn/libraryRow';

const MP4_FAMILY = /\.(mp4|m4v|mov|3gp)$/i;
const CHUNK_BYTES = 1 << 20;

/** Reads only as far as the movie's header, and skips over the frames. */
async function readHeader(file: string): Promise<ISOFile> {
  const movie = createFile();
  const handle = await open(file);
  try {
    for (let position = 0; !movie.moov;) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(CHUNK_BYTES), 0, CHUNK_BYTES, position);
      if (bytesRead === 0) throw new Error('No movie header');
      const wanted = movie.appendBuffer(
        MP4BoxBuffer.fromArrayBuffer(buffer.buffer.slice(0, bytesRead), position),
      );
      position = Math.max(wanted ?? 0, position + bytesRead);
    }
    return movie;
  } finally {
    await handle.close();
  }
}

/** Rejects where an MP4 or QuickTime file is damaged. Other containers are listed without size or length. */
export async function readVideo(file: string): Promise<Partial<LibraryRow>> {
  if (!MP4_FAMILY.test(file)) return {};
  const { created, duration, timescale, videoTracks } = (await readHeader(file)).getInfo();
  const [track] = videoTracks;
  if (!track?.video) throw new Error('No video track');
  const { width, height } = track.video;
  const isSideways = track.matrix[0] === 0;
  return {
    width: isSideways ? height : width,
    height: isSideways ? width : height,
    durationMs: Math.round((duration / timescale) * 1000) || null,
    // An unset date reads as 1904 or 1970.
    takenAt: created.getTime() > 0 ? created.getTime() : null,
  };
}
