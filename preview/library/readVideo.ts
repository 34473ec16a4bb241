import { open, type FileHandle } from 'node:fs/promises';

import { createFile, Log, MP4BoxBuffer, type ISOFile } from 'mp4box';

import type { LibraryRow } from '@/device/standIn/libraryRow';

const MP4_FAMILY = /\.(mp4|m4v|mov|3gp)$/i;
const CHUNK_BYTES = 1 << 20;
// Android and Apple keep the position in different boxes, both as ISO 6709 text.
const POSITION = /([+-]\d\d\.\d+)([+-]\d{3}\.\d+)/;

// mp4box prints an error for each vendor's box that it cannot name, and no log level stops that.
Log.error = Log.debug;

async function bytesAt(file: FileHandle, position: number, length: number): Promise<ArrayBuffer> {
  const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, position);
  return buffer.buffer.slice(0, bytesRead);
}

/** Reads only as far as the movie's header, and skips over the frames. */
async function readHeader(file: FileHandle): Promise<ISOFile> {
  const movie = createFile();
  for (let position = 0; !movie.moov;) {
    const chunk = await bytesAt(file, position, CHUNK_BYTES);
    if (chunk.byteLength === 0) throw new Error('No movie header');
    const wanted = movie.appendBuffer(MP4BoxBuffer.fromArrayBuffer(chunk, position));
    position = Math.max(wanted ?? 0, position + chunk.byteLength);
  }
  return movie;
}

async function factsOf(file: FileHandle): Promise<Partial<LibraryRow>> {
  const movie = await readHeader(file);
  const { created, duration, timescale, videoTracks } = movie.getInfo();
  const [track] = videoTracks;
  if (!track?.video) throw new Error('No video track');
  const { width, height } = track.video;
  const isSideways = track.matrix[0] === 0;
  const header = await bytesAt(file, movie.moov.start ?? 0, movie.moov.size);
  const [, latitude, longitude] = POSITION.exec(Buffer.from(header).toString('latin1')) ?? [];
  return {
    width: isSideways ? height : width,
    height: isSideways ? width : height,
    durationMs: Math.round((duration / timescale) * 1000) || null,
    // An unset date reads as 1904 or 1970.
    takenAt: created.getTime() > 0 ? created.getTime() : null,
    ...(latitude && { latitude: Number(latitude), longitude: Number(longitude) }),
  };
}

/** Rejects where an MP4 or QuickTime file is damaged. Other containers are listed without size or length. */
export async function readVideo(path: string): Promise<Partial<LibraryRow>> {
  if (!MP4_FAMILY.test(path)) return {};
  const file = await open(path);
  return factsOf(file).finally(() => file.close());
}
