import { createHash } from 'node:crypto';
import * as fs from 'node:fs/promises';
import path from 'node:path';

import { DeviceError } from '@/device/deviceError';
import { Phone } from '@/device/standIn/Phone';
import { standInDevice } from '@/device/standIn/standInDevice';

const orNull = (promise) =>
  promise.catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error)));

export async function fingerprintOfFile(file) {
  const bytes = await orNull(fs.readFile(file));
  if (!bytes) throw new DeviceError('missing');
  return { sha256: createHash('sha256').update(bytes).digest('hex'), sizeBytes: bytes.length };
}

async function withFolder(file) {
  await fs.mkdir(path.dirname(file), { recursive: true });
  return file;
}

function diskFiles(at) {
  return {
    list: async (folder) => (await orNull(fs.readdir(at(folder)))) ?? [],
    async stat(name) {
      const stats = await orNull(fs.stat(at(name)));
      return stats && { sizeBytes: stats.size, modifiedAt: stats.mtimeMs };
    },
    readText: (name) => orNull(fs.readFile(at(name), 'utf8')),
    writeText: async (name, text) => fs.writeFile(await withFolder(at(name)), text),
    rename: (from, to) => fs.rename(at(from), at(to)),
    remove: (name) => fs.rm(at(name), { force: true }),
    freeBytes: async () => Infinity,
    urisOf: (name) => ({ uri: at(name), thumbnailUri: at(name) }),
  };
}

/**
 * A device whose bytes are real files: `storage` is the phone's shared storage, `home` the app's own.
 * The stand-in plays the index over them, with its rules for folders, names, ids and dates.
 */
export function diskDevice(storage, home, rows) {
  const phone = new Phone({ rows });
  const device = standInDevice(phone);
  const stored = (name) => path.join(home, name);
  const rowsByHash = new Map();

  function fileOf(id) {
    const item = phone.library.get(id);
    if (!item) throw new DeviceError('missing');
    return path.join(storage, item.path);
  }

  const writer = {
    ...device.writer,
    fingerprintItem: async (id) => fingerprintOfFile(fileOf(id)),
    fingerprintStored: (name) => fingerprintOfFile(stored(name)),
    async copyOriginal(id, name) {
      await fs.copyFile(fileOf(id), await withFolder(stored(name)));
      const fingerprint = await fingerprintOfFile(fileOf(id));
      rowsByHash.set(fingerprint.sha256, phone.library.get(id));
      return fingerprint;
    },
    async delete(ids) {
      for (const id of ids) await fs.rm(fileOf(id));
      return device.writer.delete(ids);
    },
    async writeBack(request) {
      // What the scanner would find in these bytes.
      phone.seedFile('scanned', rowsByHash.get(request.sha256));
      const { sha256 } = await device.writer.fingerprintStored('scanned');
      const written = await device.writer.writeBack({ ...request, storedPath: 'scanned', sha256 });
      await fs.copyFile(
        stored(request.storedPath),
        await withFolder(fileOf(written.id)),
        fs.constants.COPYFILE_EXCL,
      );
      return written;
    },
  };
  return { phone, device: { ...device, writer, files: diskFiles(stored) } };
}
