import { strToU8, unzipSync, zipSync } from 'fflate';
import type { Archives } from '../../src/api/archives';
import type { AttachmentFiles } from '../../src/api/attachments';
import { fileTypeOf, fromBase64 } from '../../src/utils/documents/fileType';
import { fileHolding, toBase64 } from './bytes';
import type { WriteToCache } from './outbox';

/** Real zips, made in memory. Unlike the phone's library, it does not check their checksums. */
export function createFakeArchives(
  attachments: AttachmentFiles,
  writeToCache: WriteToCache,
): Archives {
  return {
    async pack(zipName, texts, attachmentNames) {
      const files: Record<string, Uint8Array> = {};
      for (const { name, text } of texts) files[name] = strToU8(text);
      for (const name of attachmentNames) {
        const base64 = await attachments.read(name).catch(() => null);
        if (base64 !== null) files[name] = fromBase64(base64);
      }
      return {
        path: await writeToCache(zipName, toBase64(zipSync(files, { level: 0 }))),
        filesLeftOut: attachmentNames.filter(name => !(name in files)).length,
      };
    },

    async open(file) {
      const base64 = await file.readBase64();
      if (fileTypeOf(base64) !== 'ZIP') return { problem: 'NOT_A_ZIP' };
      const zip = fromBase64(base64);
      try {
        return { value: { entries: entriesOf(zip), unpack: async () => unpack(zip) } };
      } catch {
        return { problem: 'CUT_OFF' };
      }
    },

    discard: async () => {},
  };
}

function entriesOf(zip: Uint8Array) {
  const entries: { path: string; bytes: number }[] = [];
  unzipSync(zip, {
    filter({ name, originalSize }) {
      if (!name.endsWith('/')) entries.push({ path: name, bytes: originalSize });
      return false;
    },
  });
  return entries;
}

function unpack(zip: Uint8Array) {
  const files = Object.entries(unzipSync(zip, { filter: ({ name }) => !name.endsWith('/') }));
  if (files.some(([path]) => path.startsWith('../'))) throw new Error('A path leads outside.');
  return new Map(files.map(([path, content]) => [path, fileHolding(content)]));
}
