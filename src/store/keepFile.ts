import type { Reader } from '../api/reader';
import type { Services } from '../api/services';
import {
  EXTENSIONS,
  LARGEST_ATTACHMENT_BYTES,
  type Attachment,
  type Purpose,
} from '../utils/claims/attachments';
import { mediumOf, mimeTypeOf } from '../utils/documents/fileType';
import type { Reading } from '../utils/forms/reading';

export type FileProblem = 'TOO_LARGE' | 'UNKNOWN_FORMAT' | 'DAMAGED' | 'NO_ANSWER';

type Examined = { base64: string } & Pick<Attachment, 'mimeType' | 'pageCount' | 'fault'>;

/** Larger pictures would soon fill a case file. */
const LARGEST_UNSCALED_BYTES = 400_000;

/** The file is on the disk before anything names it, so no record names one that is not there. */
export async function keepFile(
  { attachments, ids, reader }: Services,
  picked: string,
  purpose: Purpose,
): Promise<Reading<Attachment, FileProblem>> {
  if (bytesOf(picked) > LARGEST_ATTACHMENT_BYTES) return { problem: 'TOO_LARGE' };
  const { value, problem } = await examine(reader, picked);
  if (problem) return { problem };

  const { base64, ...findings } = value;
  const id = ids.next();
  const fileName = `${id}.${EXTENSIONS[findings.mimeType]}`;
  await attachments.write(fileName, base64);
  return { value: { id, fileName, ...findings, ...purpose } };
}

async function examine(reader: Reader, base64: string): Promise<Reading<Examined, FileProblem>> {
  const mimeType = mimeTypeOf(base64);
  if (!mimeType) return redrawn(reader, base64);

  const asItIs = { base64, mimeType };
  switch (mediumOf(mimeType)) {
    case 'WALLET':
      return { value: asItIs };
    case 'PDF': {
      const { value, problem } = await reader.draw(base64, 1);
      const fault = problem === 'LOCKED' || problem === 'DAMAGED' ? problem : undefined;
      return { value: { ...asItIs, pageCount: value?.pageCount, fault } };
    }
    case 'PICTURE': {
      if (bytesOf(base64) <= LARGEST_UNSCALED_BYTES) return { value: asItIs };
      const smaller = await redrawn(reader, base64);
      return smaller.problem === 'NO_ANSWER' ? { value: asItIs } : smaller;
    }
  }
}

/** This also makes a JPEG of a WebP or HEIC picture, which an airline may be unable to open. */
async function redrawn(reader: Reader, picture: string): Promise<Reading<Examined, FileProblem>> {
  const { value, problem } = await reader.draw(picture, 1);
  const base64 = value?.pages[0];
  if (base64) return { value: { base64, mimeType: 'image/jpeg' } };
  return { problem: problem === 'UNKNOWN_FORMAT' || problem === 'NO_ANSWER' ? problem : 'DAMAGED' };
}

function bytesOf(base64: string): number {
  const padding = Number(base64.endsWith('=')) + Number(base64.endsWith('=='));
  return (base64.length / 4) * 3 - padding;
}
