import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { projectRoot, run, temporaryFolder } from './project';

const sourceFolder = join(
  projectRoot,
  'modules/gallery-media/android/src/main/java/app/photogalleryviewer/media',
);
const sources = readdirSync(sourceFolder).map((name) => join(sourceFolder, name));
const scratch = temporaryFolder();

// Where .ci/install-kotlin puts it.
const installed = join(projectRoot, '.cache/kotlin');
const binFolder = [join(installed, 'libexec/kotlin/bin'), ...process.env.PATH.split(delimiter)].find(
  (folder) => existsSync(join(folder, 'kotlinc')),
);
const env = existsSync(installed) ? { JAVA_HOME: join(installed, 'lib/jvm') } : {};
const runKotlin = (tool, args) => run(join(binFolder, tool), args, { env });

if (!binFolder && process.env.KOTLIN_REQUIRED) throw new Error('No Kotlin compiler: run .ci/install-kotlin');
const withCompiler = binFolder ? describe : describe.skip;

withCompiler('with a Kotlin compiler', () => {
  test('the module parses', async () => {
    // Android's classes are absent, so only syntax errors count. A broken file shows that those are reported.
    const broken = join(scratch, 'Broken.kt');
    writeFileSync(broken, 'fun broken( {');
    const { stderr } = await runKotlin('kotlinc', [...sources, broken, '-d', join(scratch, 'parsed')]).catch(
      (failure) => failure,
    );
    const syntaxErrors = stderr.split('\n').filter((line) => /syntax error/i.test(line));
    expect(syntaxErrors).not.toEqual([]);
    expect(syntaxErrors.filter((line) => !line.includes('Broken.kt'))).toEqual([]);
  });

  describe('ByteCopier', () => {
    const large = Buffer.from(Array.from({ length: 700_001 }, (_, index) => (index * index) % 251));
    const fingerprintOf = (bytes) =>
      `Fingerprint(sha256=${createHash('sha256').update(bytes).digest('hex')}, sizeBytes=${bytes.length})`;
    let results;

    beforeAll(async () => {
      const files = { large, empty: '', 'was-longer': 'old', 'a.b.jpg': '', 'a.b (1).jpg': '' };
      for (const [name, bytes] of Object.entries(files)) writeFileSync(join(scratch, name), bytes);
      const classes = join(scratch, 'classes');
      const check = join(__dirname, 'ByteCopierCheck.kt');
      await runKotlin('kotlinc', [join(sourceFolder, 'ByteCopier.kt'), check, '-d', classes]);
      const { stdout } = await runKotlin('kotlin', ['-classpath', classes, 'ByteCopierCheckKt', scratch]);
      results = Object.fromEntries(
        [...stdout.matchAll(/^(\w+)=(.*)$/gm)].map(([, name, value]) => [name, value]),
      );
    });

    test.each([
      ['large', 'new/folder/large #1 100%', large],
      ['trickled', 'trickled', large],
      ['empty', 'was-longer', Buffer.alloc(0)],
    ])('copies and hashes every byte: %s', (name, path, bytes) => {
      expect(results[name]).toBe(fingerprintOf(bytes));
      expect(readFileSync(join(scratch, path)).equals(bytes)).toBe(true);
    });

    test('hashes without copying', () => expect(results.hashed).toBe(fingerprintOf(large)));

    test('passes a failed read on, and leaves no partial file', () => {
      expect(results.broken).toBe('The card was pulled out');
      expect(existsSync(join(scratch, 'broken'))).toBe(false);
    });

    test('numbers a taken name before its extension', () => {
      expect(results.names).toBe('[a.b (2).jpg, free.jpg, large (1)]');
    });
  });
});

describe('Kotlin and TypeScript agree', () => {
  const kotlin = sources.map((path) => readFileSync(path, 'utf8')).join('\n');
  const typeScript = (name) => readFileSync(join(projectRoot, 'src/device/android', name), 'utf8');
  const signatures = (text, pattern) =>
    Object.fromEntries(
      [...text.matchAll(pattern)].map(([, name, parameters]) => [name, parameters.match(/\w+(?=:)/g)]),
    );

  test('on the module’s name, its functions and the order of their parameters', () => {
    const declared = typeScript('galleryMedia.ts');
    expect(declared).toContain(`('${/Name\("(\w+)"\)/.exec(kotlin)[1]}')`);
    const functions = signatures(kotlin, /AsyncFunction\("(\w+)"\)[^{]*\{(.*?)->/g);
    expect(functions).toHaveProperty('writeBack');
    expect(functions).toEqual(signatures(declared, /^ {2}(\w+)\(([^)]*)\): Promise/gm));
  });

  test('on the error codes', () => {
    const codesIn = (text) => text.match(/ERR_[A-Z_]+/g);
    expect(codesIn(typeScript('nativeErrors.ts'))).toEqual(expect.arrayContaining(codesIn(kotlin)));
  });
});
