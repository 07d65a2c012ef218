import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { fromBase64, toBase64 } from '../../dev/standIns/bytes';
import { pngBase64 } from '../../dev/standIns/sampleReceipt.json';
import { backupTexts } from '../../src/utils/backup/backupFile';
import { fileNamesOf } from '../../src/utils/claims/attachments';
import { DEFAULT_SETTINGS } from '../../src/utils/settings/settings';

// In these helpers a zip's files are by name: JSON as text, and anything else in base64.

const isText = name => name.endsWith('.json');
const mapFiles = (files, change) =>
  Object.fromEntries(Object.entries(files).map(([name, file]) => [name, change(name, file)]));

/** Every document is the sample receipt. */
export function backupFiles(claims, settings = DEFAULT_SETTINGS) {
  return Object.fromEntries([
    ...[...backupTexts(claims, settings)].map(({ name, text }) => [name, text]),
    ...claims.flatMap(fileNamesOf).map(name => [name, pngBase64]),
  ]);
}

export function zipOf(files) {
  const contents = mapFiles(files, (name, file) =>
    isText(name) ? strToU8(file) : fromBase64(file),
  );
  return { base64: toBase64(zipSync(contents, { level: 0 })) };
}

export function filesIn({ base64 }) {
  return mapFiles(unzipSync(fromBase64(base64)), (name, bytes) =>
    isText(name) ? strFromU8(bytes) : toBase64(bytes),
  );
}
