import { AWKWARD_NAME, onBothDevices } from '../../../tests/bothDevices';

onBothDevices((start) => {
  test.each(['a.json', AWKWARD_NAME])('writes, lists, renames and removes %s', async (name) => {
    const { phone, files } = await start({});
    await files.writeText(`bin/${name}`, 'a first, longer text');
    await files.writeText(`bin/${name}`, 'text');
    await files.writeText('bin/deeper/other', '');
    expect(await files.list('bin')).toEqual([name]);
    expect(await files.stat(`bin/${name}`)).toEqual({ sizeBytes: 4, modifiedAt: expect.any(Number) });

    await files.rename(`bin/${name}`, `vault/${name}`);
    expect(await files.readText(`vault/${name}`)).toBe('text');
    expect([...phone.files.keys()]).toEqual(['bin/deeper/other', `vault/${name}`]);
    await files.remove(`vault/${name}`);
    expect(await files.list('vault')).toEqual([]);
  });

  test('what is missing reads as nothing, and cannot be renamed', async () => {
    const { files } = await start({});
    expect(await files.list('bin')).toEqual([]);
    expect(await files.stat('bin/a')).toBeNull();
    expect(await files.readText('bin/a')).toBeNull();
    await expect(files.remove('bin/a')).resolves.toBeUndefined();
    await expect(files.rename('bin/a', 'bin/b')).rejects.toMatchObject({ fault: 'missing' });
  });

  test('a rename never overwrites', async () => {
    const { files } = await start({});
    await files.writeText('bin/a', 'A');
    await files.writeText('bin/b', 'B');
    await expect(files.rename('bin/a', 'bin/b')).rejects.toMatchObject({ fault: 'failed' });
    expect([await files.readText('bin/a'), await files.readText('bin/b')]).toEqual(['A', 'B']);
  });

  test('a full disk is told apart', async () => {
    const { files } = await start({ freeBytes: 3 });
    expect(await files.freeBytes()).toBe(3);
    await expect(files.writeText('bin/a', 'too long')).rejects.toMatchObject({ fault: 'noSpace' });
  });
});
