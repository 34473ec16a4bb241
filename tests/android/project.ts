import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const projectRoot = join(__dirname, '../..');

export const run = (command, args, { cwd = projectRoot, env = {} } = {}) =>
  promisify(execFile)(command, args, { cwd, env: { ...process.env, ...env }, maxBuffer: 64 * 1024 * 1024 });

/** Runs one of the tools that come with the `expo` package, offline, and gives its output. */
export async function runExpoTool(tool, args, cwd) {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', NODE_ENV: 'production' };
  return (await run(join(projectRoot, 'node_modules/.bin', tool), args, { cwd, env })).stdout;
}

/** A folder that is removed after the test file has run. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'gallery-android-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Copies what a native build reads, so that tools can write beside it. */
export function copyProjectTo(folder) {
  for (const name of ['app.json', 'package.json', 'index.ts', 'assets', 'modules', 'plugins']) {
    cpSync(join(projectRoot, name), join(folder, name), { recursive: true });
  }
  symlinkSync(join(projectRoot, 'node_modules'), join(folder, 'node_modules'));
}

/** Each package that Gradle would link, by Expo's autolinking or React Native's. */
export async function linkedProjects(folder) {
  const ask = async (command) =>
    JSON.parse(
      await runExpoTool('expo-modules-autolinking', [command, '--platform', 'android', '--json'], folder),
    );
  const { modules } = await ask('resolve');
  const { dependencies, reactNativePath } = await ask('react-native-config');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      name,
      sourceDir: platforms.android.sourceDir,
    })),
    { name: 'react-native', sourceDir: join(reactNativePath, 'ReactAndroid') },
  ];
}
