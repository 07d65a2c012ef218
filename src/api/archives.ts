import { FileSystem } from 'react-native-file-access';
import { listContents, NO_COMPRESSION, unzip, zip } from 'react-native-zip-archive';
import { fileTypeOf } from '../utils/documents/fileType';
import type { Reading } from '../utils/forms/reading';
import { pathOf } from './attachments';
import { errors } from './errors';
import { fileAt, type PickedFile } from './files';
import { removeIfThere } from './removeIfThere';
import { shareablePath } from './shareablePath';

export type NamedText = { name: string; text: string };

export type Archive = {
  /** What the zip says it holds. Nothing is unpacked yet, so too much can be refused first. */
  entries: { path: string; bytes: number }[];
  /** Every file, by its path in the zip. They last until `discard`, or until another is opened. */
  unpack(): Promise<Map<string, PickedFile>>;
};

export type ArchiveProblem = 'NOT_A_ZIP' | 'CUT_OFF' | 'LOCKED';

/** Zips and unzips from disk to disk, so that no file passes through the app's memory. */
export interface Archives {
  /** For the share sheet. An attachment that is gone or cannot be read does not hold up the rest. */
  pack(
    zipName: string,
    texts: Iterable<NamedText>,
    attachmentNames: string[],
  ): Promise<{ path: string; filesLeftOut: number }>;
  open(file: PickedFile): Promise<Reading<Archive, ArchiveProblem>>;
  discard(): Promise<void>;
}

async function emptyFolder(name: string): Promise<string> {
  const folder = await shareablePath(name);
  await removeIfThere(folder);
  await FileSystem.mkdir(folder);
  return folder;
}

function isReadable(path: string): Promise<boolean> {
  return FileSystem.readFileChunk(path, 0, 1, 'base64').then(
    () => true,
    () => false,
  );
}

async function pack(zipName: string, texts: Iterable<NamedText>, attachmentNames: string[]) {
  // This also removes the last zip: it may be large, and Android would add to it.
  const folder = await emptyFolder('packing');
  const paths: string[] = [];
  for (const { name, text } of texts) {
    await FileSystem.writeFile(`${folder}/${name}`, text, 'utf8');
    paths.push(`${folder}/${name}`);
  }

  let filesLeftOut = 0;
  for (const path of attachmentNames.map(pathOf)) {
    if (await isReadable(path)) paths.push(path);
    else filesLeftOut++;
  }
  // Photos and PDFs are compressed already.
  return { path: await zip(paths, `${folder}/${zipName}`, NO_COMPRESSION), filesLeftOut };
}

async function open(file: PickedFile): Promise<Reading<Archive, ArchiveProblem>> {
  const start = await FileSystem.readFileChunk(file.uri, 0, 6, 'base64');
  if (fileTypeOf(start) !== 'ZIP') return { problem: 'NOT_A_ZIP' };

  // The library opens only plain paths, neither `content://` nor a percent-encoded address.
  const folder = await emptyFolder('unpacking');
  const copy = `${folder}/picked.zip`;
  await FileSystem.cp(file.uri, copy);

  // A zip's list is at its end. The two platforms give different errors when that is missing.
  const listed = await listContents(copy).catch(error => errors.report('FILES', error));
  if (!listed) return { problem: 'CUT_OFF' };
  if (listed.some(entry => entry.isEncrypted)) return { problem: 'LOCKED' };

  const entries = listed
    .filter(entry => !entry.isDirectory)
    .map(({ path, size }) => ({ path, bytes: size }));

  // The library checks each file's checksum, skips links, and refuses a path out of the folder.
  async function unpack() {
    const target = await unzip(copy, `${folder}/files`);
    await FileSystem.unlink(copy);
    return new Map(entries.map(({ path, bytes }) => [path, fileAt(`${target}/${path}`, bytes)]));
  }

  return { value: { entries, unpack } };
}

export const archives: Archives = {
  pack,
  open,
  discard: async () => removeIfThere(await shareablePath('unpacking')),
};
