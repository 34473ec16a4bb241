import { Directory, File, Paths } from 'expo-file-system';

import { DeviceError } from '../deviceError';
import type { PrivateFiles } from '../privateFiles';

import { callNative } from './nativeErrors';

// A full disk has no error code in expo-file-system, so a failed write with less than this left counts as one.
const NEARLY_FULL_BYTES = 1024 * 1024;

let rootUri: string | undefined;

/** The library's own joining leaves characters such as `[` and `|` as they are, and its Kotlin then rejects them. */
export const privateUri = (path: string): string =>
  (rootUri ??= Paths.document.uri) + path.split('/').map(encodeURIComponent).join('/');

const fileAt = (path: string): File => new File(privateUri(path));

async function writeTo(path: string, write: (file: File) => void | Promise<void>): Promise<void> {
  try {
    const file = fileAt(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await write(file);
  } catch (error) {
    if (error instanceof DeviceError) throw error;
    throw new DeviceError(Paths.availableDiskSpace < NEARLY_FULL_BYTES ? 'noSpace' : 'failed', error);
  }
}

export const androidFiles: PrivateFiles = {
  list: (folder) =>
    callNative(() => {
      const directory = new Directory(privateUri(folder));
      if (!directory.exists) return [];
      // `list()` would make a native object for each of thousands of files.
      return directory
        .listAsRecords()
        .filter(({ isDirectory }) => !isDirectory)
        .map(({ uri }) => decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1)));
    }),

  stat: (path) =>
    callNative(() => {
      const file = fileAt(path);
      return file.exists ? { sizeBytes: file.size, modifiedAt: file.lastModified ?? 0 } : null;
    }),

  readText: (path) =>
    callNative(() => {
      const file = fileAt(path);
      return file.exists ? file.text() : null;
    }),

  writeText: (path, text) => writeTo(path, (file) => file.write(text)),

  rename: (from, to) =>
    writeTo(to, (target) => {
      const source = fileAt(from);
      if (!source.exists) throw new DeviceError('missing');
      return source.move(target);
    }),

  remove: (path) =>
    callNative(() => {
      const file = fileAt(path);
      if (file.exists) file.delete();
    }),

  freeBytes: () => callNative(() => Paths.availableDiskSpace),

  urisOf(path) {
    const uri = privateUri(path);
    return { uri, thumbnailUri: uri };
  },
};
