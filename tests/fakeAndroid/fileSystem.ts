import { writeFile } from '@/device/standIn/standInFiles';

import { PathUtilities } from '../../node_modules/expo-file-system/src/pathUtilities';

import {
  android,
  codedError,
  fileUriOf,
  itemOfContentUri,
  pathOfFileUri,
  pathOnDisk,
  PRIVATE_ROOT,
  privatePathOf,
} from './state';

const madeFolders = new WeakMap();
const emptyFolders = () =>
  madeFolders.get(android.phone) ?? madeFolders.set(android.phone, []).get(android.phone);

export class Directory {
  constructor(...parts) {
    this.uri = PathUtilities.join(...parts).replace(/\/?$/, '/');
    this.path = privatePathOf(this.uri);
  }

  get exists() {
    return ['', ...emptyFolders(), ...android.phone.files.keys()].some((path) => path.startsWith(this.path));
  }

  create({ idempotent }) {
    if (this.exists && !idempotent) throw codedError('ERR_UNABLE_TO_CREATE');
    emptyFolders().push(this.path);
  }

  listAsRecords() {
    const children = [...android.phone.files.keys()]
      .filter((path) => path.startsWith(this.path))
      .map((path) => this.path + /^[^/]*\/?/.exec(path.slice(this.path.length))[0]);
    return [...new Set(children)].map((path) => ({
      isDirectory: path.endsWith('/'),
      uri: fileUriOf(PRIVATE_ROOT + path),
    }));
  }
}

export class File {
  constructor(...parts) {
    this.uri = PathUtilities.join(...parts);
  }

  get found() {
    if (this.uri.startsWith('content:')) return itemOfContentUri(this.uri);
    const path = pathOfFileUri(this.uri);
    if (path.startsWith(PRIVATE_ROOT)) return android.phone.files.get(privatePathOf(this.uri));
    return android.phone.library.items().find((item) => pathOnDisk(item) === path);
  }

  get exists() {
    return Boolean(this.found);
  }

  get size() {
    return this.found?.sizeBytes ?? null;
  }

  get lastModified() {
    return this.found?.modifiedAt ?? 0;
  }

  get parentDirectory() {
    return new Directory(PathUtilities.dirname(this.uri));
  }

  async text() {
    if (!this.exists) throw codedError('ERR_UNEXPECTED');
    return this.found.content;
  }

  write(content) {
    if (!this.parentDirectory.exists) throw codedError('ERR_UNEXPECTED');
    try {
      writeFile(android.phone, privatePathOf(this.uri), { content, sizeBytes: content.length });
    } catch {
      // A full disk has no code of its own.
      throw codedError('ERR_UNEXPECTED');
    }
  }

  async move(target) {
    if (!this.exists) throw codedError('ERR_UNEXPECTED');
    if (!target.parentDirectory.exists) throw codedError('ERR_DESTINATION_DOES_NOT_EXIST');
    if (target.exists) throw codedError('ERR_DESTINATION_ALREADY_EXISTS');
    android.phone.files.set(privatePathOf(target.uri), this.found);
    android.phone.files.delete(privatePathOf(this.uri));
    this.uri = target.uri;
  }

  delete() {
    if (!this.exists) throw codedError('ERR_UNABLE_TO_DELETE');
    android.phone.freeBytes += this.size;
    android.phone.files.delete(privatePathOf(this.uri));
  }
}

export const Paths = {
  document: { uri: fileUriOf(PRIVATE_ROOT) },
  get availableDiskSpace() {
    return android.phone.freeBytes;
  },
};
