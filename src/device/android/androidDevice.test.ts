import { folderAt, PRIMARY_VOLUME } from '@/models/media';

import { AWKWARD_NAME, fileRow, rowNamed } from '../../../tests/bothDevices';
import { connectFakeAndroid } from '../../../tests/fakeAndroid/connectFakeAndroid';
import { android } from '../../../tests/fakeAndroid/state';
import { Phone } from '../standIn/Phone';

afterEach(() => jest.restoreAllMocks());

describe('native calls', () => {
  const inFolders = (folderCount) =>
    Array.from({ length: 600 }, (_, index) => fileRow(`Pictures/${index % folderCount}/${index}.jpg`));

  test.each([3, 200])(
    'with %i folders: two a folder at first, then one for a reload',
    async (folderCount) => {
      const phone = new Phone({ rows: inFolders(folderCount) });
      const { media } = await connectFakeAndroid(phone);
      await media.list();
      expect(android.calls.splice(0).length).toBeLessThanOrEqual(2 * folderCount + 3);
      await media.list();
      expect(android.calls.splice(0)).toEqual(['exeForMetadata']);
      phone.library.add([fileRow('DCIM/new.jpg')]);
      await media.list();
      expect(android.calls).toEqual(['exeForMetadata', 'getUri']);
    },
  );

  test('an item that vanishes during a load does not fail it', async () => {
    const phone = new Phone({ rows: [fileRow('DCIM/a.jpg'), fileRow('DCIM/b.jpg')] });
    const loading = (await connectFakeAndroid(phone)).media.list();
    phone.library.remove(['DCIM/a.jpg']);
    const folders = Object.fromEntries((await loading).map((row) => [row.filename, row.folder?.path]));
    expect(folders).toStrictEqual({ 'a.jpg': undefined, 'b.jpg': 'DCIM' });
  });
});

describe('access', () => {
  test.each([30, 32, 33, 34, 36])('is asked for and read on API level %i', async (apiLevel) => {
    const { access } = await connectFakeAndroid(new Phone({ access: 'missing' }), { apiLevel });
    expect([await access.level(), await access.request()]).toEqual(['missing', 'full']);
  });

  test('denied for good in an earlier run shows at the first request', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(0);
    const { access } = await connectFakeAndroid(new Phone({ access: 'blocked' }));
    expect(await access.request()).toBe('blocked');
  });

  test('backing out of the first prompt is not a denial for good', async () => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
    const backOut = async () => {
      clock.mockReturnValue(2000);
      return 'missing';
    };
    const { access } = await connectFakeAndroid(new Phone({ access: 'missing' }), {
      prompts: { access: backOut },
    });
    expect(await access.request()).toBe('missing');
  });
});

test('one file is shared through expo-sharing, and one on a card or a list through the module', async () => {
  const rows = [fileRow(`DCIM/${AWKWARD_NAME}`), fileRow('DCIM/b.mp4', { volume: '1a2b-3c4d' })];
  const { media, writer } = await connectFakeAndroid(new Phone({ rows }));
  const [photo, video] = [await rowNamed(media, AWKWARD_NAME), await rowNamed(media, 'b.mp4')];
  for (const items of [[photo], [video], [photo, video]]) await writer.share(items);
  expect(android.requests).toEqual([
    { shareAsync: `/storage/emulated/0/DCIM/${AWKWARD_NAME}`, mimeType: 'image/*' },
    { share: [video.uri], mimeType: 'video/*' },
    { share: [photo.uri, video.uri], mimeType: '*/*' },
  ]);
});

test.each([
  ['Download', 'downloads'],
  ['Download/Saved', 'downloads'],
  ['Downloaded', 'images/media'],
])('a photo from %s is written through %s', async (path, table) => {
  const { writer } = await connectFakeAndroid(new Phone());
  const request = { storedPath: 'bin/none', folder: folderAt(PRIMARY_VOLUME, path), mediaType: 'photo' };
  await expect(writer.writeBack(request)).rejects.toMatchObject({ fault: 'missing' });
  expect(android.requests).toEqual([{ writeBack: `content://media/external_primary/${table}` }]);
});

test('without the local module the app browses and does not write', async () => {
  const phone = new Phone({ rows: [fileRow('DCIM/a.mp4', { latitude: 1, longitude: 2 })] });
  const { media, writer, lock } = await connectFakeAndroid(phone, { hasModule: false });
  const [video] = await media.list();
  expect(writer).toBeNull();
  expect(await media.position(video.uri, 'video')).toBeNull();
  await expect(lock.secureWindow(true)).resolves.toBeUndefined();
});
