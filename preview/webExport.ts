import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, utimes } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '..');
const CACHE = path.join(PROJECT_ROOT, '.cache');

const APP_SOURCES = ['src', 'public', 'assets', 'patches', 'index.ts', 'app.json'];
const BUILD_SETTINGS = ['babel.config.js', 'tsconfig.json', 'package.json', 'package-lock.json'];
const UNUSED_FOR_MS = 24 * 60 * 60 * 1000;

function filesUnder(name: string): string[] {
  const stats = statSync(path.join(PROJECT_ROOT, name), { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats && !/\.test\.tsx?$/.test(name) ? [name] : [];
  return readdirSync(path.join(PROJECT_ROOT, name)).flatMap((child) => filesUnder(path.join(name, child)));
}

function digestOf(names: readonly string[]): string {
  const hash = createHash('sha256');
  for (const file of names.flatMap(filesUnder).sort()) {
    hash.update(`${file}\0`).update(readFileSync(path.join(PROJECT_ROOT, file)));
  }
  return hash.digest('hex').slice(0, 16);
}

export async function runExpo(args: readonly string[]): Promise<void> {
  // Metro keeps its cache in the temporary folder. This one is the checkout's own, and new with each patch.
  const temporary = path.join(CACHE, 'metro', digestOf(['patches']));
  await mkdir(temporary, { recursive: true });
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_ROOT,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      TMPDIR: temporary,
      TEMP: temporary,
    },
  });
}

/**
 * The folder that `build` fills, named after its sources so that it is never stale. It appears whole, by
 * a rename, so servers that start together cannot see half of one.
 */
export async function cachedBuild(
  name: string,
  extraSources: readonly string[],
  build: (folder: string) => Promise<void>,
): Promise<string> {
  const parent = path.join(CACHE, name);
  const target = path.join(parent, digestOf([...APP_SOURCES, ...BUILD_SETTINGS, ...extraSources]));
  if (!existsSync(target)) {
    await mkdir(parent, { recursive: true });
    const draft = await mkdtemp(path.join(parent, 'draft-'));
    try {
      await build(draft);
      await rename(draft, target);
    } catch (error) {
      await rm(draft, { recursive: true, force: true });
      if (!existsSync(target)) throw error;
    }
  }
  await utimes(target, new Date(), new Date());
  for (const other of readdirSync(parent).map((child) => path.join(parent, child))) {
    const usedAt = statSync(other, { throwIfNoEntry: false })?.mtimeMs ?? Infinity;
    if (Date.now() - usedAt > UNUSED_FOR_MS) await rm(other, { recursive: true, force: true });
  }
  return target;
}

export const ensureWebExport = (report: (line: string) => void): Promise<string> =>
  cachedBuild('web', [], (folder) => {
    report('Building the web export. The first time takes a minute or two.');
    return runExpo(['export', '--platform', 'web', '--output-dir', folder]);
  });
