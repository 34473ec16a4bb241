import { Asset } from 'expo-media-library';

import { folderAt, PRIMARY_VOLUME, type MediaFolder } from '@/models/media';

import { toDeviceError } from './nativeErrors';

const VOLUME_ROOT = /^\/storage\/(?:emulated\/\d+|([^/]+))\//;

export interface FilePlace {
  folder: MediaFolder;
  filename: string;
}

/** Splits a path such as `/storage/1A2B-3C4D/DCIM/a.jpg`. The index names a card by its id in lower case. */
export function placeOfPath(path: string): FilePlace {
  const root = VOLUME_ROOT.exec(path);
  const lastSlash = path.lastIndexOf('/');
  return {
    folder: folderAt(
      root?.[1]?.toLowerCase() ?? PRIMARY_VOLUME,
      path.slice(root?.[0].length ?? 1, lastSlash),
    ),
    filename: path.slice(lastSlash + 1),
  };
}

export const placeOfUri = (fileUri: string): FilePlace =>
  placeOfPath(decodeURIComponent(fileUri.slice('file://'.length)));

/** The `file://` uri that an item has at this moment. Null where it is gone or cannot be seen. */
export async function fileUriOf(id: string): Promise<string | null> {
  try {
    return await new Asset(id).getUri();
  } catch (cause) {
    const error = toDeviceError(cause);
    if (error.fault === 'missing') return null;
    throw error;
  }
}
