import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { XML } from 'expo/config-plugins';

import { copyProjectTo, linkedProjects, projectRoot, runExpoTool, temporaryFolder } from './project';

const copy = temporaryFolder();
const app = join(copy, 'android/app');
const read = (...path) => readFileSync(join(...path), 'utf8');
const parse = (...path) => XML.parseXMLAsync(read(...path));
let linked;
let application;

beforeAll(async () => {
  copyProjectTo(copy);
  await runExpoTool('expo', ['prebuild', '--platform', 'android', '--no-install'], copy);
  linked = await linkedProjects(copy);
  [application] = (await parse(app, 'src/main/AndroidManifest.xml')).manifest.application;
});

/** As the manifest merger does it: the highest manifest that names a permission keeps or removes it. */
async function permissionsOf(buildType) {
  const files = [app, ...linked.map(({ sourceDir }) => sourceDir)]
    .flatMap((folder) => [buildType, 'main'].map((set) => join(folder, 'src', set, 'AndroidManifest.xml')))
    .filter(existsSync);
  const isKept = new Map();
  for (const file of files) {
    const manifest = (await parse(file)).manifest || {};
    for (const { $ } of [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ]) {
      const name = $['android:name'].replace('android.permission.', '');
      if (!isKept.has(name)) isKept.set(name, $['tools:node'] !== 'remove');
    }
  }
  return [...isKept.keys()].filter((name) => isKept.get(name)).sort();
}

describe('permissions, with those of every linked package', () => {
  test('a release has only those that its features need', async () => {
    expect(await permissionsOf('release')).toEqual([
      'ACCESS_MEDIA_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'USE_BIOMETRIC',
      'WAKE_LOCK',
    ]);
  });

  test('a development build can reach Metro', async () => {
    // Only libraries declare the second, so this also shows that their manifests were read.
    expect(await permissionsOf('debug')).toEqual(
      expect.arrayContaining(['INTERNET', 'ACCESS_NETWORK_STATE']),
    );
    expect(read(app, 'src/debug/AndroidManifest.xml')).toContain('android:usesCleartextTraffic="true"');
  });
});

test('nothing is backed up or transferred, and uninstalling offers to keep the data', async () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
    'android:hasFragileUserData': 'true',
  });
  const rules = (await parse(app, 'src/main/res/xml/data_extraction_rules.xml'))['data-extraction-rules'];
  for (const [section] of [rules['cloud-backup'], rules['device-transfer']]) {
    expect(Object.keys(section)).toEqual(['exclude']);
    expect(section.exclude.map(({ $ }) => $)).toEqual(
      expect.arrayContaining(
        ['root', 'file', 'database', 'sharedpref'].map((domain) => ({ domain, path: '.' })),
      ),
    );
  }
});

test('the app needs Android 11, and has room for its records', () => {
  expect(read(copy, 'android/gradle.properties').split('\n')).toEqual(
    expect.arrayContaining(['android.minSdkVersion=30', 'AsyncStorage_db_size_in_MB=200']),
  );
});

test('it follows the theme, the rotation and the font size without a restart', () => {
  const [{ $: activity }] = application.activity;
  expect(read(app, 'src/main/res/values/strings.xml')).toMatch(/user_interface_style"[^>]*>automatic</);
  expect(activity['android:screenOrientation']).toBe('unspecified');
  expect(activity['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['uiMode', 'orientation', 'screenSize', 'fontScale']),
  );
});

test('video never plays outside the app', () => {
  expect(application.service).toBeUndefined();
  expect(application.activity[0].$).not.toHaveProperty(['android:supportsPictureInPicture']);
});

test('the icon is adaptive and monochrome, and the splash has both themes', async () => {
  const icon = (await parse(app, 'src/main/res/mipmap-anydpi-v26/ic_launcher.xml'))['adaptive-icon'];
  expect(Object.keys(icon)).toEqual(expect.arrayContaining(['background', 'foreground', 'monochrome']));
  expect(read(app, 'src/main/res/values/colors.xml')).toContain('"splashscreen_background">#FAFAF7<');
  expect(read(app, 'src/main/res/values-night/colors.xml')).toContain('"splashscreen_background">#161613<');
});

test('prebuild leaves package.json and app.json as they are', () => {
  for (const name of ['package.json', 'app.json']) expect(read(copy, name)).toBe(read(projectRoot, name));
});

test('neither an updater nor a development client is linked', () => {
  expect(linked.filter(({ name }) => /^expo-(updates|dev-|insights|observe)/.test(name))).toEqual([]);
});

describe('the local module', () => {
  const other = temporaryFolder();
  const localModule = (projects) => projects.find(({ name }) => name === 'gallery-media');

  test('is linked, under a class that exists', () => {
    const { sourceDir, modules } = localModule(linked);
    const source = read(sourceDir, 'src/main/java', `${modules[0].classifier.replaceAll('.', '/')}.kt`);
    expect(source).toContain('class GalleryMediaModule : Module()');
  });

  test('is left out by the setting in the manual', async () => {
    const [, setting] = /```json\n([^`]*autolinking[^`]*)```/.exec(read(projectRoot, 'docs/android.md'));
    copyProjectTo(other);
    const manifest = JSON.parse(read(other, 'package.json'));
    Object.assign(manifest.expo, JSON.parse(setting).expo);
    writeFileSync(join(other, 'package.json'), JSON.stringify(manifest));
    const projects = await linkedProjects(other);
    expect(localModule(projects)).toBeUndefined();
    expect(projects).toHaveLength(linked.length - 1);
  });
});
