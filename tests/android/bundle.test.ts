import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { projectRoot, runExpoTool, temporaryFolder } from './project';

const output = temporaryFolder();

test('the Android bundle exports, with the real device and no preview, benchmark or stand-in', async () => {
  // Hermes' compiler is not published for every processor.
  const options = ['--platform', 'android', '--no-bytecode', '--source-maps', '--max-workers', '2'];
  await runExpoTool('expo', ['export', ...options, '--output-dir', output], projectRoot);

  const folder = join(output, '_expo/static/js/android');
  const mapName = readdirSync(folder).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(join(folder, mapName), 'utf8'));
  const ownFiles = sources.filter((path) => !path.includes('node_modules'));

  expect(ownFiles).toContainEqual(expect.stringMatching(/src\/device\/android\/androidWriter\.ts$/));
  expect(
    ownFiles.filter((path) => /\/(preview|bench|e2e|tests|standIn)\/|\.(web|test)\./.test(path)),
  ).toEqual([]);
  expect(sources.filter((path) => path.includes('node_modules/react-native-web/'))).toEqual([]);
});
