import { fileRow, onBothDevices } from '../../../tests/bothDevices';

const rows = ['a', 'b', 'c', 'd'].map((name) => fileRow(`DCIM/${name}.jpg`));

onBothDevices((start) => {
  test('only a request prompts', async () => {
    const prompt = jest.fn(async () => 'full');
    const { access } = await start({ access: 'missing' }, { access: prompt });
    expect(await access.level()).toBe('missing');
    expect(prompt).not.toHaveBeenCalled();
    expect(await access.request()).toBe('full');
    expect(await access.level()).toBe('full');
  });

  test('a second refusal is for good, until the settings allow access', async () => {
    const { phone, access } = await start({ access: 'missing' }, { access: async () => 'refused' });
    expect(await access.request()).toBe('missing');
    expect(await access.request()).toBe('blocked');
    expect(await access.level()).toBe('blocked');
    phone.access = 'full';
    expect(await access.level()).toBe('full');
  });

  test('partial access lists what was picked, and more can be picked', async () => {
    const { access, media } = await start({ rows, access: 'missing' }, { access: async () => 'partial' });
    expect(await access.request()).toBe('partial');
    expect(await media.list()).toHaveLength(2);
    await access.changeSelection();
    expect(await access.level()).toBe('partial');
    expect(await media.list()).toHaveLength(4);
  });

  test('a refused location leaves access full, and can be asked for again', async () => {
    const location = jest.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    const { access } = await start({ hasLocation: false }, { location });
    expect([await access.level(), await access.hasLocation()]).toEqual(['full', false]);
    expect(await access.requestLocation()).toBe(false);
    expect(await access.requestLocation()).toBe(true);
    expect(await access.hasLocation()).toBe(true);
  });

  test('the lock passes only when one is set and the user passes it', async () => {
    const unlock = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);
    const { phone, lock } = await start({}, { unlock });
    expect(await lock.isSet()).toBe(true);
    expect([await lock.authenticate('Open'), await lock.authenticate('Open')]).toEqual([false, true]);
    phone.hasLock = false;
    expect([await lock.isSet(), await lock.authenticate('Open')]).toEqual([false, false]);
  });

  test('the window can be secured', async () => {
    const { phone, lock } = await start({});
    await lock.secureWindow(true);
    expect(phone.isWindowSecure).toBe(true);
  });

  test('the app is not in front under a system dialog', async () => {
    const { lifecycle, access } = await start({ access: 'missing' });
    const { subscribe, isInFront } = lifecycle;
    const seen = [];
    const unsubscribe = subscribe((inFront) => seen.push([inFront, isInFront()]));
    await access.request();
    unsubscribe();
    await access.changeSelection();
    expect(seen).toEqual([
      [false, false],
      [true, true],
    ]);
  });
});
