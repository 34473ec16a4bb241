import { folderAt, PRIMARY_VOLUME } from '@/models/media';

import { AWKWARD_NAME, fileRow, JUNE, namesOf, onBothDevices, rowNamed } from '../../../tests/bothDevices';

const DAY = 86_400_000;

onBothDevices((start) => {
  test('lists photos and videos with what the index knows, and null for the rest', async () => {
    const { media } = await start({
      rows: [
        fileRow('DCIM/Camera/a.mp4', { width: 1920, height: 1080, durationMs: 12_000, isFavorite: true }),
        fileRow('b.png', { takenAt: null }),
      ],
    });
    expect(await media.list()).toMatchObject([
      {
        filename: 'a.mp4',
        mediaType: 'video',
        width: 1920,
        height: 1080,
        durationMs: 12_000,
        takenAt: JUNE,
        modifiedAt: JUNE,
        isFavorite: true,
        folder: { volume: PRIMARY_VOLUME, path: 'DCIM/Camera' },
      },
      {
        filename: 'b.png',
        mediaType: 'photo',
        width: null,
        height: null,
        durationMs: null,
        takenAt: null,
        isFavorite: false,
        folder: { volume: PRIMARY_VOLUME, path: '' },
      },
    ]);
  });

  test.each([8, 800])('tells apart folders of one name, on either volume, among %i items', async (count) => {
    const folders = [
      folderAt(PRIMARY_VOLUME, 'Pictures/Spain/Day 1'),
      folderAt(PRIMARY_VOLUME, 'Pictures/Utah/Day 1'),
      folderAt('1a2b-3c4d', 'Pictures/Utah/Day 1'),
      folderAt(PRIMARY_VOLUME, 'Pictures/Été #2 50%?'),
    ];
    const rows = Array.from({ length: count }, (_, index) => {
      const { volume, path } = folders[index % 4];
      return fileRow(`${path}/${index}.jpg`, { volume });
    });
    const listed = await (await start({ rows })).media.list();
    expect(listed).toHaveLength(count);
    for (const row of listed) expect(row.folder).toBe(folders[parseInt(row.filename) % 4]);
  });

  test('the first page holds the newest by either date, each once', async () => {
    const dated = [1, 2, 3].map((age) =>
      fileRow(`DCIM/${age}.jpg`, { takenAt: JUNE - age * DAY, modifiedAt: JUNE - age * DAY }),
    );
    const { media } = await start({ rows: [...dated, fileRow('DCIM/undated.png', { takenAt: null })] });
    expect(namesOf(await media.listNewest(2))).toEqual(['1.jpg', '2.jpg', 'undated.png']);
  });

  test('tells of ids that come or go, and not of edits', async () => {
    const { phone, media } = await start({ rows: [fileRow('DCIM/a.jpg')] });
    const listener = jest.fn();
    const unsubscribe = media.subscribe(listener);
    phone.library.add([fileRow('DCIM/a.jpg', { isFavorite: true })]);
    expect(listener).not.toHaveBeenCalled();
    phone.library.add([fileRow('Pictures/b.jpg')]);
    phone.library.remove(['DCIM/a.jpg']);
    expect(await media.list()).toMatchObject([{ filename: 'b.jpg', folder: { path: 'Pictures' } }]);
    unsubscribe();
    phone.library.remove(['Pictures/b.jpg']);
    expect(listener.mock.calls).toEqual([[], []]);
  });

  test('locates an item where it is now, and fresh folders follow a move', async () => {
    const { phone, media } = await start({ rows: [fileRow('DCIM/a.jpg', { sizeBytes: 4321 })] });
    const [{ id }] = await media.list();
    phone.library.put({ ...phone.library.items()[0], path: `Pictures/${AWKWARD_NAME}` });
    const folder = folderAt(PRIMARY_VOLUME, 'Pictures');
    expect(await media.locate(id)).toEqual({ folder, filename: AWKWARD_NAME, sizeBytes: 4321 });
    expect(await media.list({ freshFolders: true })).toMatchObject([{ id, folder }]);
    phone.library.erase(phone.library.items());
    expect(await media.locate(id)).toBeNull();
  });

  test('reads a photo’s own date', async () => {
    const { media } = await start({
      rows: [fileRow('DCIM/a.jpg', { exifDate: '2011-01-13T14:33:39' }), fileRow('DCIM/b.jpg')],
    });
    expect(await media.exifDate((await rowNamed(media, 'a.jpg')).id)).toBe('2011-01-13T14:33:39');
    expect(await media.exifDate((await rowNamed(media, 'b.jpg')).id)).toBeNull();
  });

  describe.each([
    ['photo', 'a.jpg'],
    ['video', 'a.mp4'],
  ])('a %s’s position', (mediaType, name) => {
    const lima = { latitude: -12.0464, longitude: -77.0428 };
    const positionOf = async (changes, options) => {
      const { media } = await start({ rows: [fileRow(`DCIM/${name}`, changes)], ...options });
      return media.position((await rowNamed(media, name)).uri, mediaType);
    };

    test('is read from the file', async () => expect(await positionOf(lima)).toEqual(lima));

    test('is null where there is none, at 0,0 and without location access', async () => {
      expect(await positionOf({})).toBeNull();
      expect(await positionOf({ latitude: 0, longitude: 0 })).toBeNull();
      expect(await positionOf(lima, { hasLocation: false })).toBeNull();
    });

    test('is read from a stored file too', async () => {
      const { phone, media, files } = await start({});
      phone.seedFile(`bin/#${name}`, fileRow(name, lima));
      expect(await media.position(files.urisOf(`bin/#${name}`).uri, mediaType)).toEqual(lima);
    });
  });
});
