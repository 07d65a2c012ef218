import type { PickedFile } from '../api/files';
import type { PhotoSource } from '../api/photos';
import type { Services } from '../api/services';
import { LARGEST_ATTACHMENT_BYTES } from '../utils/claims/attachments';
import type { Reading } from '../utils/forms/reading';

export type AttachmentSource = PhotoSource | 'FILE';

export type SourceProblem = 'TOO_LARGE' | 'NOT_ALLOWED' | 'NO_CAMERA';

/** The file in base64, or null when the passenger closes the picker. */
export async function pickFile(
  { files, photos }: Services,
  source: AttachmentSource,
): Promise<Reading<string, SourceProblem> | null> {
  if (source === 'FILE') {
    const file = await files.pick();
    return file && readUnlessTooLarge(file);
  }
  const outcome = await photos.pick(source);
  if (outcome.status === 'CANCELLED') return null;
  return outcome.status === 'PICKED' ? { value: outcome.base64 } : { problem: outcome.status };
}

export async function readUnlessTooLarge(file: PickedFile): Promise<Reading<string, 'TOO_LARGE'>> {
  if (file.bytes > LARGEST_ATTACHMENT_BYTES) return { problem: 'TOO_LARGE' };
  return { value: await file.readBase64() };
}
