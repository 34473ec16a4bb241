/* eslint no-empty-pattern: ["warn", { allowObjectPatternsAsParameters: true }] -- Playwright requires the pattern */
import { once } from 'node:events';
import { copyFile, mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import path from 'node:path';

import sharp from 'sharp';

import { startPreview } from '../../preview/startPreview';
import { expect, test as base } from '../support/app';

const test = base.extend({
  /** A folder to show, with a photo beside it that must stay private. */
  storage: async ({}, provide, testInfo) => {
    const folder = testInfo.outputPath('storage');
    const outside = testInfo.outputPath('outside/private.jpg');
    const photo = await sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer();
    const put = async (name, bytes = photo) => {
      await mkdir(path.dirname(path.resolve(folder, name)), { recursive: true });
      await writeFile(path.resolve(folder, name), bytes);
    };
    await put(outside);
    await put('DCIM/a.jpg');
    await provide({ folder, outside, put });
  },
  serve: async ({}, provide) => {
    let preview;
    await provide(async (options) => {
      preview = await startPreview({ ...options, webRoot: process.env['GALLERY_WEB_ROOT'] });
      const { items } = await (await fetch(`${preview.url}library/0`)).json();
      return { url: preview.url, items };
    });
    await preview?.close();
  },
});

/** Sends the path and the host as they are, which `fetch` would tidy. */
async function statusOf(url, target, host = new URL(url).host) {
  const [response] = await once(get(url, { path: target, headers: { host } }), 'response');
  response.resume();
  return response.statusCode;
}

test('odd names show their pictures, and damaged files the broken tile', async ({
  page,
  openApp,
  storage,
}) => {
  const odd = ['Été #1/50% off?.JPG', 'a & b/<i>"x".jpeg', '写真/%2e%2e.jpg', 'top.jpg'];
  const damaged = ['DCIM/empty.jpg', 'DCIM/text.png', 'DCIM/cut.mp4'];
  for (const name of odd) await storage.put(name);
  for (const name of damaged)
    await storage.put(name, Buffer.from(name.includes('empty') ? '' : 'not what it says'));
  await openApp({ folder: storage.folder });

  for (const name of odd) {
    await expect(page.getByTestId(`tile:${name}`).locator('img')).toHaveJSProperty('naturalWidth', 600);
  }
  for (const name of damaged)
    await expect(page.getByTestId(`tile:${name}`).getByTestId('broken-image')).toBeVisible();
});

test('links, hidden files, .nomedia folders and other file types are not indexed', async ({
  storage,
  serve,
}) => {
  await symlink(storage.outside, path.join(storage.folder, 'link.jpg'));
  await symlink(path.dirname(storage.outside), path.join(storage.folder, 'linked'));
  for (const name of ['.thumbnails/b.jpg', 'DCIM/._a.jpg', 'Cache/.nomedia', 'Cache/c.jpg', 'notes.txt']) {
    await storage.put(name);
  }
  const { items } = await serve({ folder: storage.folder });

  expect(items.map((item) => item.path)).toEqual(['DCIM/a.jpg']);
});

test('a file that becomes a link after indexing is not handed out', async ({ storage, serve }) => {
  const { url, items } = await serve({ folder: storage.folder });
  await rm(path.join(storage.folder, 'DCIM/a.jpg'));
  await symlink(storage.outside, path.join(storage.folder, 'DCIM/a.jpg'));

  expect(await statusOf(url, `/pictures/${items[0].picture}`)).toBe(404);
});

test('files are handed out by key only, and only to requests addressed to loopback', async ({
  storage,
  serve,
}) => {
  const { url, items } = await serve({ folder: storage.folder });
  const picture = `/pictures/${items[0].picture}`;

  expect(await statusOf(url, picture)).toBe(200);
  expect(await statusOf(url, picture, 'localhost')).toBe(200);
  for (const host of ['photos.example', '127.0.0.1.example', 'localhost.example:80']) {
    expect(await statusOf(url, picture, host), host).toBe(403);
    expect(await statusOf(url, '/library/0', host), host).toBe(403);
  }
  for (const target of [
    '/pictures/DCIM%2Fa.jpg',
    `/pictures/${encodeURIComponent(storage.outside)}`,
    '/../../../package.json',
    '/%2e%2e/%2e%2e/%2e%2e/package.json',
    '/library/length',
  ]) {
    expect(await statusOf(url, target), target).toBe(404);
  }
});

test('a video is served in ranges', async ({ storage, serve }) => {
  await copyFile(
    path.join(__dirname, '../../preview/pictures/clip.mp4'),
    path.join(storage.folder, 'clip #1.MP4'),
  );
  const { url, items } = await serve({ folder: storage.folder });
  const video = items.find((item) => item.mediaType === 'video');
  const response = await fetch(`${url}pictures/${video.picture}`, { headers: { Range: 'bytes=4-7' } });

  expect(video).toMatchObject({ width: 640, height: 360, durationMs: 6000, takenAt: null });
  expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
});

test('seeded rows repeat the pictures of a folder', async ({ storage, serve }) => {
  const { items } = await serve({ folder: storage.folder, items: 40 });

  expect(new Set(items.map((item) => item.path)).size).toBe(40);
  expect([...new Set(items.map((item) => item.picture))]).toEqual([expect.stringMatching(/^file-/)]);
});
