import type { PhotoSource } from '../api/photos';
import {
  EXTENSIONS,
  LARGEST_ATTACHMENT_BYTES,
  withAttachmentsReplaced,
  type Attachment,
  type Purpose,
} from '../utils/claims/attachments';
import { fileName } from '../utils/documents/fileName';
import type { Reading } from '../utils/forms/reading';
import type { Language } from '../utils/i18n/languages';
import { wordsFor } from '../utils/i18n/words';
import { titleOf } from '../utils/letters/exhibits';
import type { Core } from './core';
import { drawAttachment } from './drawings';
import { keepFile, type FileProblem } from './keepFile';
import { revise } from './revise';

export type AttachmentSource = PhotoSource | 'FILE';

export type PickProblem = FileProblem | 'NOT_ALLOWED' | 'NO_CAMERA';

export function createAttachmentActions(core: Core) {
  const { services, claimOf } = core;
  const { attachments, files, photos, sharing } = services;

  /** Null when the passenger closes the picker. */
  async function pick(source: AttachmentSource): Promise<Reading<string, PickProblem> | null> {
    if (source === 'FILE') {
      const file = await files.pick();
      if (!file) return null;
      if (file.bytes > LARGEST_ATTACHMENT_BYTES) return { problem: 'TOO_LARGE' };
      return { value: await file.readBase64() };
    }
    const outcome = await photos.pick(source);
    if (outcome.status === 'CANCELLED') return null;
    return outcome.status === 'PICKED' ? { value: outcome.base64 } : { problem: outcome.status };
  }

  /** Under a name that tells an airline's clerk what it is. */
  function copyOf(claimId: string, attachment: Attachment, language: Language): Promise<string> {
    const claim = claimOf(claimId);
    const title = titleOf(wordsFor(language), claim, attachment);
    const name = fileName([title, claim.journey.flightNumber], EXTENSIONS[attachment.mimeType]);
    return attachments.copyForSharing(attachment.fileName, name);
  }

  const replace = (claimId: string, before: Attachment[], after: Attachment[]) =>
    revise(core, claimId, claim => withAttachmentsReplaced(claim, before, after));

  return {
    /** Keeps the file. It is the caller's to put on a claim or into a form. */
    async pickAttachment(
      source: AttachmentSource,
      purpose: Purpose,
    ): Promise<Reading<Attachment, PickProblem> | null> {
      const picked = await pick(source);
      if (!picked) return null;
      return picked.problem
        ? { problem: picked.problem }
        : keepFile(services, picked.value, purpose);
    },

    /** The same, for a file that is in hand already. */
    keepFile: (base64: string, purpose: Purpose) => keepFile(services, base64, purpose),

    saveAttachment: (claimId: string, attachment: Attachment) =>
      replace(claimId, [attachment], [attachment]),

    deleteAttachment: (claimId: string, attachment: Attachment) =>
      replace(claimId, [attachment], []),

    drawFirstPage: (attachment: Attachment) => drawAttachment(services, attachment, 1),

    /** False when no app on the phone shows this kind of file. */
    viewAttachment: async (claimId: string, attachment: Attachment, language: Language) =>
      sharing.viewFile(await copyOf(claimId, attachment, language), attachment.mimeType),

    shareAttachment: async (claimId: string, attachment: Attachment, language: Language) =>
      sharing.shareFile(await copyOf(claimId, attachment, language), attachment.mimeType),
  };
}
