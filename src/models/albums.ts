import { browsingWording as wording } from '@/constants/wording/browsing';

import { PRIMARY_VOLUME, UNKNOWN_FOLDER, type MediaFolder, type MediaItem } from './media';
import { foldText } from './nameIndex';

export interface FolderAlbum {
  folder: MediaFolder;
  /** Its newest item. */
  cover: MediaItem;
  itemCount: number;
  /** As much of the way to it as tells it from other folders of its name, such as `Spain`. Else null. */
  place: string | null;
}

const volumeName = ({ volume }: MediaFolder): string =>
  volume === PRIMARY_VOLUME ? wording.phoneStorage : wording.card(volume.toUpperCase());

/** A folder's path as Details shows it. Only a card is named. */
export const folderLabel = (folder: MediaFolder): string =>
  folder.volume === PRIMARY_VOLUME
    ? folder.path || folder.title
    : [volumeName(folder), folder.path].filter(Boolean).join('/');

function groupsOf<Value>(values: readonly Value[], keyOf: (value: Value) => string): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const value of values) {
    const key = keyOf(value);
    if (!groups.get(key)?.push(value)) groups.set(key, [value]);
  }
  return groups;
}

function tellApart(namesakes: readonly FolderAlbum[], depth: number): void {
  const wayTo = ({ folder }: FolderAlbum): string[] => [
    volumeName(folder),
    ...folder.path.split('/').slice(0, -1),
  ];
  for (const [place, group] of groupsOf(namesakes, (album) => wayTo(album).slice(-depth).join('/'))) {
    if (group.length > 1 && group.some((album) => wayTo(album).length > depth)) tellApart(group, depth + 1);
    else group.forEach((album) => (album.place = place));
  }
}

/** One album a folder, the one with the newest item first. `items` is newest first. */
export function albumsOf(items: readonly MediaItem[]): FolderAlbum[] {
  const byFolder = new Map<MediaFolder, FolderAlbum>();
  for (let start = 0, end = 0, count = items.length; start < count; start = end) {
    // Neighbours in time mostly share a folder, so it is looked up once a run.
    const cover = items[start]!;
    const { folder } = cover;
    while (end < count && items[end]!.folder === folder) end++;
    const album = byFolder.get(folder);
    if (album) album.itemCount += end - start;
    else byFolder.set(folder, { folder, cover, itemCount: end - start, place: null });
  }
  byFolder.delete(UNKNOWN_FOLDER);

  const albums = [...byFolder.values()];
  for (const namesakes of groupsOf(albums, ({ folder }) => foldText(folder.title)).values()) {
    if (namesakes.length > 1) tellApart(namesakes, 1);
  }
  return albums;
}

export const albumTitle = ({ folder, place }: FolderAlbum): string =>
  place === null ? folder.title : `${folder.title} (${place})`;
