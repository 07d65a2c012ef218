import { existsSync } from 'node:fs';
import { displayName, name } from '../../app.json';
import { dependencies, version } from '../../package.json';
import { LANGUAGES } from '../../src/utils/i18n/languages';
import { captures, pngHeader, read } from './files';

const MAIN = 'android/app/src/main';
const manifest = read(`${MAIN}/AndroidManifest.xml`);
const gradle = read('android/app/build.gradle');
const activity = read(`${MAIN}/java/app/landedlate/MainActivity.kt`);
const libraryManifests = Object.keys(dependencies)
  .map(library => `node_modules/${library}/android/src/main/AndroidManifest.xml`)
  .filter(path => existsSync(path))
  .map(read);

test("has the app's name, identifier and version", () => {
  expect(read(`${MAIN}/res/values/strings.xml`)).toContain(`"app_name">${displayName}<`);
  expect(gradle).toContain('applicationId "app.landedlate"');
  expect(gradle).toContain(`versionName "${version}"`);
});

test('starts the component that index.js registers', () => {
  expect(activity).toContain(`getMainComponentName(): String = "${name}"`);
});

test("merged with the libraries' manifests, asks only for permissions that the app uses", () => {
  const asked = captures([manifest, ...libraryManifests].join(), /"android\.permission\.(\w+)"/g);
  const removed = captures(manifest, /"android\.permission\.(\w+)" tools:node="remove"/g);

  expect(new Set(asked.filter(permission => !removed.includes(permission)))).toEqual(
    new Set([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]),
  );
});

test('each authority that a library uses is left with exactly one provider', () => {
  const removed = captures(
    manifest,
    /<provider\s+android:name="[\w.]+\.(\w+)"[^>]*tools:node="remove"/g,
  );
  const declared = captures(libraryManifests.join(), /<provider([^>]*)>/g);
  const kept = declared.filter(provider => !removed.some(name => provider.includes(name)));
  const authoritiesOf = providers => captures(providers.join(), /authorities="(.+?)"/g).sort();

  expect(authoritiesOf(kept)).toEqual([...new Set(authoritiesOf(declared))]);
});

test('may look for a mail app, and dial a number on an airline’s page', () => {
  const [queries] = captures(manifest, /<queries>(.*)<\/queries>/gs);
  expect(captures(queries, /action\.VIEW.*?android:scheme="(\w+)"/gs)).toEqual(['mailto', 'tel']);
});

test('keeps claims and receipts out of the cloud backup', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

describe('from Android 12', () => {
  const [name] = captures(manifest, /android:dataExtractionRules="@xml\/(\w+)"/g);
  const rules = read(`${MAIN}/res/xml/${name}.xml`);

  test('no folder goes to the cloud', () => {
    const [cloud] = captures(rules, /<cloud-backup>(.*)<\/cloud-backup>/gs);
    expect(captures(cloud, /<exclude domain="(\w+)" path="\."/g)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });

  test('claims and their photos move together in a direct transfer', () => {
    expect(rules).toContain('<device-transfer />');
  });
});

test('a release writes no debug log, where the PDF library would put each letter', () => {
  expect(gradle).toMatch(/minifyEnabled true\s+proguardFiles .*-optimize.*"proguard-rules.pro"/);
  expect(read('android/app/proguard-rules.pro')).toMatch(
    /-assumenosideeffects class android\.util\.Log \{[^}]*int d\(/,
  );
});

test('makes the receipts folder at launch', () => {
  expect(read(`${MAIN}/java/app/landedlate/MainApplication.kt`)).toContain(
    'File(filesDir, "receipts").mkdirs()',
  );
});

test('leaves the back button to JavaScript', () => {
  expect(manifest).toContain('android:enableOnBackInvokedCallback="false"');
});

test('sets the fragment factory of react-native-screens before the activity is restored', () => {
  expect(activity).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

test("offers every language in the phone's settings", () => {
  expect(manifest).toContain('android:localeConfig="@xml/locales_config"');
  expect(captures(read(`${MAIN}/res/xml/locales_config.xml`), /name="(\w+)"/g)).toEqual(LANGUAGES);
});

test('takes the fonts from assets/fonts at each build', () => {
  expect(gradle).toContain('from "../../assets/fonts"');
  expect(gradle).toContain('preBuild.dependsOn(copyFonts)');
  expect(gradle).toContain('assets.srcDirs += fontAssets');
});

test('signs a release from the environment, never with the debug key', () => {
  const [releaseBuild] = captures(gradle, /buildTypes \{.*?release \{(.*?)\}/gs);
  expect(releaseBuild).toContain('signingConfigs.findByName("release")');
  expect(releaseBuild).not.toContain('debug');
  expect(captures(gradle, /getenv\("LANDED_LATE_(\w+)"\)/g)).toEqual([
    'KEYSTORE',
    'KEYSTORE_PASSWORD',
    'KEY_ALIAS',
    'KEY_PASSWORD',
  ]);
});

test('shows the launch screen until the activity starts', () => {
  expect(manifest).toMatch(/<activity[^>]*android:theme="@style\/LaunchTheme"/);
  expect(activity).toContain('setTheme(R.style.AppTheme)');
});

test.each([
  ['values', '#F6F4EF'],
  ['values-night', '#0C1424'],
])('the launch colour in %s is %s', (folder, colour) => {
  expect(read(`${MAIN}/res/${folder}/colors.xml`)).toContain(`name="background">${colour}<`);
});

test.each(['ic_launcher', 'ic_launcher_round'])('%s is adaptive and can be themed', icon => {
  const layers = captures(read(`${MAIN}/res/mipmap-anydpi-v26/${icon}.xml`), /<(\w+) android:/g);
  expect(layers).toEqual(['background', 'foreground', 'monochrome']);
});

test.each([
  ['mipmap', 'ic_launcher', 48],
  ['mipmap', 'ic_launcher_round', 48],
  ['mipmap', 'ic_launcher_foreground', 108],
  ['mipmap', 'ic_launcher_monochrome', 108],
  ['drawable', 'ic_notification', 24],
  ['drawable', 'launch_mark', 128],
])('%s/%s is %i dp at every density', (folder, picture, dp) => {
  const scales = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
  for (const [density, scale] of Object.entries(scales)) {
    expect(pngHeader(`${MAIN}/res/${folder}-${density}/${picture}.png`)).toEqual({
      width: dp * scale,
      height: dp * scale,
      alpha: true,
    });
  }
});

test('the viewer and the web view, which ask for one authority, share a file provider', () => {
  expect(manifest).toMatch(/DocumentViewerFileProvider"[^>]*tools:node="remove"/);
  expect(read(`${MAIN}/res/xml/file_provider_paths.xml`)).toContain('<cache-path');
});
