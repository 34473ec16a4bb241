import { folderAt, PRIMARY_VOLUME } from '@/models/media';

import { AWKWARD_NAME, fileRow, JUNE, namesOf, onBothDevices, rowNamed } from '../../../tests/bothDevices';

const CARD = '1a2b-3c4d';
const camera = folderAt(PRIMARY_VOLUME, 'DCIM/Camera');
const rows = ['a.jpg', 'b.jpg', 'c.mp4'].map((name) => fileRow(`DCIM/Camera/${name}`, { sizeBytes: 5000 }));
const idsOf = (listed) => listed.map(({ id }) => id);
const expectFault = (call, fault) => expect(call).rejects.toMatchObject({ fault });

onBothDevices((start) => {
  /** Copies an item into the bin, and gives the request that would write it back. */
  async function startWithCopy(name, options) {
    const device = await start({ rows, ...options });
    const { id, folder, filename, mediaType } = await rowNamed(device.media, name);
    const storedPath = `bin/${filename}`;
    const { sha256 } = await device.writer.copyOriginal(id, storedPath);
    const request = { storedPath, sha256, folder, filename, mediaType, modifiedAt: JUNE, isFavorite: true };
    return { ...device, id, request };
  }

  test('a copy has its original’s fingerprint, and another item has not', async () => {
    const { writer, media, files, id, request } = await startWithCopy('a.jpg');
    const fingerprint = { sha256: request.sha256, sizeBytes: 5000 };
    expect(await writer.fingerprintItem(id)).toEqual(fingerprint);
    expect(await writer.fingerprintStored('bin/a.jpg')).toEqual(fingerprint);
    expect(await writer.fingerprintItem((await rowNamed(media, 'b.jpg')).id)).not.toEqual(fingerprint);
    expect(await files.list('bin')).toEqual(['a.jpg']);
  });

  test('a copy that cannot be made says why', async () => {
    const { phone, writer, media } = await start({ rows, freeBytes: 100 });
    const { id } = await rowNamed(media, 'a.jpg');
    await expectFault(writer.copyOriginal(id, 'bin/a'), 'noSpace');
    phone.hasLocation = false;
    await expectFault(writer.copyOriginal(id, 'bin/a'), 'locationNeeded');
    phone.library.remove(['DCIM/Camera/a.jpg']);
    await expectFault(writer.copyOriginal(id, 'bin/a'), 'missing');
    await expectFault(writer.fingerprintStored('bin/none'), 'missing');
  });

  test.each([
    ['a.jpg', camera],
    ['c.mp4', folderAt(CARD, 'Movies/Trip (2024.06)')],
    [AWKWARD_NAME, folderAt(PRIMARY_VOLUME, 'Pictures/Été #2 50%')],
  ])('%s comes back to its folder, under the new id that listings give it', async (filename, folder) => {
    const original = fileRow(`${folder.path}/${filename}`, { volume: folder.volume });
    const { writer, media, id, request } = await startWithCopy(filename, { rows: [original] });
    await writer.delete([id]);
    const back = await writer.writeBack(request);
    const { sizeBytes, ...listed } = back;
    expect(back).toMatchObject({ folder, filename, isFavorite: true, uri: expect.any(String) });
    expect(sizeBytes).toBe(1000);
    expect(back.id).not.toBe(id);
    expect(await media.list()).toMatchObject([listed]);
    expect((await writer.fingerprintItem(back.id)).sha256).toBe(request.sha256);
  });

  test('a favourite flag that Android dropped is not reported as kept', async () => {
    const undated = fileRow('DCIM/a.png', { takenAt: null });
    const { writer, request } = await startWithCopy('a.png', { rows: [undated] });
    expect(await writer.writeBack(request)).toMatchObject({ isFavorite: false });
  });

  test('a taken name gets a number', async () => {
    const { writer, request } = await startWithCopy('a.jpg');
    expect(await writer.writeBack(request)).toMatchObject({ filename: 'a (1).jpg' });
  });

  test('a write that cannot be made says why, and adds nothing', async () => {
    const { phone, writer, media, request } = await startWithCopy('a.jpg');
    const writeTo = (volume, path) => writer.writeBack({ ...request, folder: folderAt(volume, path) });
    phone.unmounted.add(CARD);
    await expectFault(writeTo(PRIMARY_VOLUME, 'WhatsApp/Media'), 'folderRefused');
    await expectFault(writeTo(PRIMARY_VOLUME, ''), 'folderRefused');
    await expectFault(writeTo(CARD, 'DCIM'), 'folderRefused');
    await expectFault(writer.writeBack({ ...request, sha256: 'other' }), 'failed');
    phone.freeBytes = 10;
    await expectFault(writer.writeBack(request), 'noSpace');
    expect(await media.list()).toHaveLength(3);
  });

  test('delete asks once for a batch, and a refusal changes nothing', async () => {
    const consent = jest.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    const { writer, media } = await start({ rows }, { consent });
    const ids = idsOf([await rowNamed(media, 'a.jpg'), await rowNamed(media, 'c.mp4')]);
    expect(await writer.delete(ids)).toBe('refused');
    expect(await media.list()).toHaveLength(3);
    expect(await writer.delete(ids)).toBe('granted');
    expect(namesOf(await media.list())).toEqual(['b.jpg']);
    expect(consent).toHaveBeenCalledTimes(2);
    await expect(writer.delete(ids)).rejects.toHaveProperty('fault');
  });

  test('favourite asks once for a batch, a refusal changes nothing, and no event fires', async () => {
    const consent = jest.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    const { writer, media } = await start({ rows }, { consent });
    const listener = jest.fn();
    media.subscribe(listener);
    const ids = idsOf(await media.list()).slice(1);
    const favourites = async () => idsOf((await media.list()).filter(({ isFavorite }) => isFavorite));
    expect(await writer.setFavorite(ids, true)).toBe('refused');
    expect(await favourites()).toEqual([]);
    expect(await writer.setFavorite(ids, true)).toBe('granted');
    expect(await favourites()).toEqual(ids);
    expect(listener).not.toHaveBeenCalled();
  });

  test('an empty batch asks nothing', async () => {
    const consent = jest.fn();
    const { writer } = await start({ rows }, { consent });
    expect([await writer.delete([]), await writer.setFavorite([], true)]).toEqual(['granted', 'granted']);
    expect(consent).not.toHaveBeenCalled();
  });

  test('several items go to one share sheet', async () => {
    const { phone, writer, media } = await start({ rows });
    const listed = await media.list();
    await writer.share(listed);
    expect(phone.shared).toEqual([listed.map(({ uri }) => uri)]);
  });
});
