import { readdirSync } from 'node:fs';
import { displayName, name } from '../../app.json';
import { dependencies, version } from '../../package.json';
import { LANGUAGES } from '../../src/utils/i18n/languages';
import { captures, FONT_FILES, pngHeader, read } from './files';

const APP = 'ios/LandedLate';
const IMAGES = `${APP}/Images.xcassets`;
const PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const info = read(`${APP}/Info.plist`);
const project = read('ios/LandedLate.xcodeproj/project.pbxproj');
const bundledResources = captures(project, /\/\* (\S+) in Resources \*\/,/g);

/** The string, or the array of strings, that Info.plist holds under a key. */
function infoStrings(key: string) {
  const [value = ''] = captures(info, new RegExp(`<key>${key}</key>(.*?)<key>`, 'gs'));
  return captures(value, /<string>(.*?)<\/string>/g);
}

test("has the app's name, identifier and version in Debug and Release", () => {
  expect(infoStrings('CFBundleDisplayName')).toEqual([displayName]);
  expect(captures(project, /BUNDLE_IDENTIFIER = "?([\w.]+)/g)).toEqual([
    'app.landedlate',
    'app.landedlate',
  ]);
  expect(captures(project, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
});

test('starts the component that index.js registers', () => {
  expect(read(`${APP}/SceneDelegate.swift`)).toContain(`withModuleName: "${name}"`);
});

test('has a prompt for all that a receipt or an airline’s upload field can ask for', () => {
  expect(captures(info, /<key>(\w+UsageDescription)</g)).toEqual(PERMISSIONS);
});

test.each(LANGUAGES)('explains every permission in %s', language => {
  const strings = `${language}.lproj/InfoPlist.strings`;
  expect(captures(read(`${APP}/${strings}`), /^"(\w+)" = "[^"]+";$/gm)).toEqual(PERMISSIONS);
  expect(project).toContain(`path = LandedLate/${strings};`);
  expect(project).toMatch(new RegExp(`knownRegions = \\([^)]*\\b${language},`));
});

test.each(['InfoPlist.strings', 'PrivacyInfo.xcprivacy', ...FONT_FILES])('bundles %s', file => {
  expect(bundledResources).toContain(file);
});

test('registers our fonts and the icon font', () => {
  expect(new Set(infoStrings('UIAppFonts'))).toEqual(
    new Set([...FONT_FILES, 'MaterialDesignIcons.ttf']),
  );
});

test('may look for a mail app, and dial a number on an airline’s page', () => {
  expect(infoStrings('LSApplicationQueriesSchemes')).toEqual(['mailto', 'tel']);
});

test.each([
  ['receipts', '"receipts", in: .documentDirectory'],
  ['claims', 'Bundle.main.bundleIdentifier!, in: .applicationSupportDirectory'],
])('keeps %s out of the iCloud backup', (_, folder) => {
  const appDelegate = read(`${APP}/AppDelegate.swift`);
  expect(appDelegate).toContain(`makeFolderOutsideICloud(${folder})`);
  expect(appDelegate).toContain('isExcludedFromBackup = true');
});

test('declares no tracking and no collected data', () => {
  const privacy = read(`${APP}/PrivacyInfo.xcprivacy`);
  expect(privacy).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
  expect(privacy).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
});

test('leaves out the disk-space call, which the privacy manifest does not declare', () => {
  expect(read('ios/Podfile')).toContain('$RNFANoPrivacyAPI = true');
});

test('compiles in the camera handler, without which asking for the camera throws', () => {
  expect(read('ios/Podfile')).toContain("setup_permissions(['Camera'])");
});

test('targets an iOS version that every library supports', () => {
  const podspecs = Object.keys(dependencies).flatMap(library =>
    readdirSync(`node_modules/${library}`)
      .filter(file => file.endsWith('.podspec'))
      .map(file => read(`node_modules/${library}/${file}`)),
  );
  const needed = captures(podspecs.join(), /ios(?:\.deployment_target)?\W+(\d+\.\d+)/g).map(Number);
  const targeted = [
    ...captures(read('ios/Podfile'), /platform :ios, '(.+)'/g),
    ...captures(project, /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g),
  ].map(Number);

  expect(new Set(targeted)).toEqual(new Set([Math.max(...needed)]));
});

test('takes the signing team from the environment', () => {
  expect(new Set(captures(project, /DEVELOPMENT_TEAM = (.+);/g))).toEqual(
    new Set(['"$(LANDED_LATE_APPLE_TEAM)"']),
  );
});

test('every icon has its size and no alpha channel, which the App Store refuses', () => {
  const { images } = JSON.parse(read(`${IMAGES}/AppIcon.appiconset/Contents.json`));
  expect(images).toHaveLength(9);
  for (const { filename, size, scale } of images) {
    const pixels = parseInt(size) * parseInt(scale);
    expect(pngHeader(`${IMAGES}/AppIcon.appiconset/${filename}`)).toEqual({
      width: pixels,
      height: pixels,
      alpha: false,
    });
  }
});

test('the launch screen is our mark on our colour, with no text', () => {
  const storyboard = read(`${APP}/LaunchScreen.storyboard`);
  expect(storyboard).toContain('image="LaunchMark"');
  expect(storyboard).toContain('key="backgroundColor" name="LaunchBackground"');
  expect(storyboard).not.toContain('<label');
});

test('the launch colour is #F6F4EF, or #0C1424 in the dark', () => {
  const { colors } = JSON.parse(read(`${IMAGES}/LaunchBackground.colorset/Contents.json`));
  expect(colors).toMatchObject([
    { color: { components: { red: '0xF6', green: '0xF4', blue: '0xEF' } } },
    {
      color: { components: { red: '0x0C', green: '0x14', blue: '0x24' } },
      appearances: [{ value: 'dark' }],
    },
  ]);
});
