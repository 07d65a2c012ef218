import {
  EXTENSIONS,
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
import { pickFile, type AttachmentSource, type SourceProblem } from './pickFile';
import { revise } from './revise';

export type PickProblem = FileProblem | SourceProblem;

/** A phone's file names end at 255 characters. */
const LONGEST_TITLE_IN_A_NAME = 100;

export function createAttachmentActions(core: Core) {
  const { services, claimOf } = core;
  const { attachments, sharing } = services;

  /** Under a name that tells an airline's clerk what it is. */
  function copyOf(claimId: string, attachment: Attachment, language: Language): Promise<string> {
    const claim = claimOf(claimId);
    const title = titleOf(wordsFor(language), claim, attachment).slice(0, LONGEST_TITLE_IN_A_NAME);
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
      const picked = await pickFile(services, source);
      if (!picked) return null;
      return picked.problem
        ? { problem: picked.problem }
        : keepFile(services, picked.value, purpose);
    },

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
