import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { before, describe, test } from 'node:test';
import { dependencies } from '../../package.json';
import { buildReleaseBundle, PLATFORMS, reactNative, type Bundle } from './build';

const BYTECODE_LIMIT = 7_000_000;
const READER_PAGE_LIMIT = 4_200_000;
const NOT_FOR_PHONES =
  /^(dev|test|scripts)\/|^src\/.*\.test\.|node_modules\/(react-native-web|react-dom)\//;

const nativeLibraries = Object.keys(dependencies).filter(
  library => library !== 'react-native' && existsSync(`node_modules/${library}/android`),
);

const readerPage = (): string => JSON.parse(readFileSync('build/readerPage.json', 'utf8')).html;

for (const platform of PLATFORMS) {
  describe(`the ${platform} release bundle`, () => {
    let bundle: Bundle;
    before(async () => {
      bundle = await buildReleaseBundle(platform);
    });

    test("holds the app and the phone's real services", () => {
      assert.ok(bundle.sources.includes('src/App.tsx'));
      assert.ok(bundle.sources.includes('src/api/phoneServices.ts'));
    });

    test('starts with the polyfills that Hermes needs', () => {
      const appStart = bundle.sources.findIndex(path => path.startsWith('src/'));
      const beforeTheApp = bundle.sources.slice(0, appStart).join();
      assert.ok(beforeTheApp.includes('node_modules/react-native-get-random-values/'));
      assert.ok(beforeTheApp.includes('node_modules/intl-pluralrules/'));
    });

    test('holds nothing from the preview, the tests or the scripts', () => {
      assert.deepEqual(
        bundle.sources.filter(path => NOT_FOR_PHONES.test(path)),
        [],
      );
    });

    test('loads the airport table only where it is used, so not at launch', () => {
      assert.match(bundle.code, /require\(_dependencyMap\[\d+\]\)\.airportOf/);
      assert.doesNotMatch(bundle.code, /_airports\.(airportOf|allAirports|findAirport)/);
    });

    test('holds a reader page of under 4.2 MB, at one byte a character', () => {
      assert.ok(bundle.code.includes('var pdfScript='));
      assert.equal(Buffer.byteLength(readerPage()), readerPage().length);
      assert.ok(readerPage().length < READER_PAGE_LIMIT);
    });

    test('loads the reader page only when a file is read', () => {
      assert.ok(/html: \S*require\(_dependencyMap\[\d+\]\)\.html/.test(bundle.code));
    });

    test('compiles to less than 7 MB of Hermes bytecode, the reader page aside', context => {
      const bytes = bundle.bytecodeBytes - readerPage().length;
      context.diagnostic(`${(bytes / 1e6).toFixed(2)} MB`);
      assert.ok(bytes < BYTECODE_LIMIT);
    });
  });
}

test('autolinking finds every native library on both platforms', async () => {
  const config = JSON.parse(await reactNative('config'));
  const unlinked = nativeLibraries.filter(library =>
    PLATFORMS.some(platform => !config.dependencies[library]?.platforms[platform]),
  );
  assert.deepEqual(unlinked, []);
});

test('codegen writes the native interface of every library that declares one', async () => {
  const folder = 'build/codegen';
  rmSync(folder, { recursive: true, force: true });
  await reactNative('codegen', '--platform=all', `--outputPath=${folder}`);

  const written = readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(path =>
    basename(path),
  );
  const declared: string[] = nativeLibraries.flatMap(
    library =>
      JSON.parse(readFileSync(`node_modules/${library}/package.json`, 'utf8')).codegenConfig
        ?.name ?? [],
  );
  assert.notEqual(declared.length, 0);
  assert.deepEqual(
    declared.filter(spec => !written.some(file => file.startsWith(spec))),
    [],
  );
});
