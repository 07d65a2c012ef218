import { captures, read } from './files';

const WALLET_AND_PDF = [
  'application/pdf',
  'application/vnd.apple.pkpass',
  'application/vnd.apple.pkpasses',
];

function androidTypesFor(action) {
  const filters = read('android/app/src/main/AndroidManifest.xml').split('<intent-filter').slice(1);
  const filter = filters.find(one => one.includes(`android.intent.action.${action}`));
  return captures(filter, /mimeType="([^"]+)"/g);
}

test('Android offers to open Wallet files and PDFs, but not every photo', () => {
  expect(androidTypesFor('VIEW')).toEqual(WALLET_AND_PDF);
});

test('Android’s share sheet also offers the app for pictures and text', () => {
  expect(androidTypesFor('SEND')).toEqual([...WALLET_AND_PDF, 'image/*', 'text/plain']);
});

test('iOS hands over a copy, which the app may delete, and never the original', () => {
  expect(read('ios/LandedLate/Info.plist')).toMatch(
    /<key>LSSupportsOpeningDocumentsInPlace<\/key>\s*<false\/>/,
  );
});

test('iOS passes on a file that arrives while the app runs', () => {
  expect(read('ios/LandedLate/SceneDelegate.swift')).toContain(
    'RCTLinkingManager.scene(scene, openURLContexts:',
  );
});
