import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';

import { expect, test } from '@playwright/test';

import { readRowsFile } from '../../preview/library/rowsFile';
import { SAMPLE_SIZE, seededRows } from '../../preview/library/seededRows';
import { PROJECT_ROOT } from '../../preview/webExport';

const COMMAND = ['--import', 'tsx', 'preview/main.ts'];
// Node warns on stderr when this meets the test runner's own colour setting.
const options = { cwd: PROJECT_ROOT, env: { ...process.env, FORCE_COLOR: undefined } };
const row = { path: 'DCIM/a.jpg', modifiedAt: 1 };

async function rowsFile(text) {
  const file = test.info().outputPath('rows.json');
  await writeFile(file, typeof text === 'string' ? text : JSON.stringify(text));
  return file;
}

test('the command prints an address that serves the rows', async () => {
  const server = spawn(
    process.execPath,
    [...COMMAND, '--rows', await rowsFile([row]), '--port', '0'],
    options,
  );
  try {
    let url;
    for await (const line of createInterface(server.stdout)) {
      url = /http:\/\/127\.0\.0\.1:\d+\//.exec(line)?.[0];
      if (url) break;
    }
    expect(await (await fetch(`${url}library/0`)).json()).toMatchObject({ items: [row], isLast: true });
    expect(await (await fetch(url)).text()).toContain('<title>Gallery</title>');
  } finally {
    if (server.kill()) await once(server, 'exit');
  }
});

for (const [args, cause] of [
  [['--colour'], 'unknown option'],
  [['--items', '1e9'], 'whole number'],
  [['--port', '70000'], 'whole number'],
  [['--rows', 'a.json', '--items', '5'], 'cannot be used with'],
  [['--rows', 'missing.json'], 'Cannot read the rows file missing.json'],
  [['--folder', 'missing'], 'Cannot read the folder missing'],
  [['--folder', 'package.json'], 'not a directory'],
]) {
  test(`${args.join(' ')} gets a one-line error`, () => {
    const { status, stderr } = spawnSync(process.execPath, [...COMMAND, ...args], {
      ...options,
      encoding: 'utf8',
    });

    expect(status).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(cause)]);
  });
}

for (const [rows, cause] of [
  ['[{', 'Invalid JSON'],
  [row, 'Expected a JSON array'],
  [[row, { path: 'b.jpg' }], 'row 2, "modifiedAt": Missing'],
  [[{ ...row, takenAt: '2024-06-12' }], 'row 1, "takenAt": Expected milliseconds'],
  [[{ ...row, exifDate: '01/02/2011' }], '"exifDate": Expected a date such as'],
  [[{ ...row, path: '../a.jpg' }], 'Expected a path from the root'],
  [[row, row], 'row 2: DCIM/a.jpg is listed twice'],
]) {
  test(`a bad rows file says: ${cause}`, async () => {
    await expect(readRowsFile(await rowsFile(rows), console.warn)).rejects.toThrow(cause);
  });
}

test('a rows file may start with a byte order mark', async () => {
  expect(await readRowsFile(await rowsFile(`\uFEFF${JSON.stringify([row])}`), console.warn)).toEqual([row]);
});

test('an unknown field in a row is named, and left out', async () => {
  const lines = [];

  expect(
    await readRowsFile(await rowsFile([{ ...row, isFavourite: true }]), (line) => lines.push(line)),
  ).toEqual([row]);
  expect(lines).toEqual([expect.stringMatching(/unknown fields.*isFavourite/)]);
});

test('the sample spans years up to today, with every kind of item', () => {
  const rows = seededRows(SAMPLE_SIZE);
  const daysAgo = rows.map(({ modifiedAt }) => (Date.now() - modifiedAt) / 86_400_000);

  expect(new Set(rows.map(({ path }) => path)).size).toBe(SAMPLE_SIZE);
  expect(Math.floor(Math.min(...daysAgo))).toBe(0);
  expect(Math.max(...daysAgo)).toBeGreaterThan(2 * 365);
  expect(rows.some(({ path }) => path.includes('Screenshot'))).toBe(true);
  expect(rows.some(({ isFavorite }) => isFavorite)).toBe(true);
  expect(rows.some(({ mediaType }) => mediaType === 'video')).toBe(true);
  expect(rows.some(({ width, height }) => width * height >= 12e6)).toBe(true);
});
