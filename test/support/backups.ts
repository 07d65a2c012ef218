import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { pngBase64 } from '../../dev/standIns/sampleReceipt.json';
import { toBase64 } from '../../dev/standIns/bytes';
import { backupTexts } from '../../src/utils/backup/backupFile';
import { fileNamesOf } from '../../src/utils/claims/attachments';
import type { Claim } from '../../src/utils/claims/claim';
import { fromBase64 } from '../../src/utils/documents/fileType';
import { DEFAULT_SETTINGS } from '../../src/utils/settings/settings';

/** By name: JSON as text, and anything else in base64. */
type Files = Record<string, string>;

const isText = (name: string) => name.endsWith('.json');

function mapFiles<From, To>(files: Record<string, From>, change: (name: string, file: From) => To) {
  return Object.fromEntries(
    Object.entries(files).map(([name, file]) => [name, change(name, file)]),
  );
}

/** Every document is the sample receipt. */
export function backupFiles(claims: Claim[], settings = DEFAULT_SETTINGS): Files {
  return Object.fromEntries([
    ...[...backupTexts(claims, settings)].map(({ name, text }) => [name, text]),
    ...claims.flatMap(fileNamesOf).map(name => [name, pngBase64]),
  ]);
}

export function zipOf(files: Files) {
  const contents = mapFiles(files, (name, file) =>
    isText(name) ? strToU8(file) : fromBase64(file),
  );
  return { base64: toBase64(zipSync(contents, { level: 0 })) };
}

export function filesIn({ base64 }: { base64: string }): Files {
  return mapFiles(unzipSync(fromBase64(base64)), (name, bytes) =>
    isText(name) ? strFromU8(bytes) : toBase64(bytes),
  );
}
