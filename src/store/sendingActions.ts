import { ClaimFullError, outgrowsItsRoom } from '../utils/backup/storableClaim';
import { fileNamesOf } from '../utils/claims/attachments';
import type { Claim } from '../utils/claims/claim';
import { withCopies } from '../utils/claims/copies';
import { goesToTheAirline, type Version } from '../utils/claims/letterKinds';
import type { Printable } from '../utils/documents/document';
import { fileName } from '../utils/documents/fileName';
import { mailtoLink } from '../utils/documents/mailto';
import { toHtml } from '../utils/documents/toHtml';
import { toText } from '../utils/documents/toText';
import { wordsFor } from '../utils/i18n/words';
import type { LetterOptions } from '../utils/letters/brief';
import { caseFile, type ReceiptPhotos } from '../utils/letters/caseFile';
import type { Core } from './core';

/** The ways that a claim's papers leave the app. */
export function createSendingActions({ services, inTurn, save, claimOf }: Core) {
  const { clipboard, links, pdf, attachments, sharing } = services;

  async function shareAsPdf({ journey }: Claim, document: Printable, title: string) {
    const name = fileName([title, journey.flightNumber, journey.flightDate], 'pdf');
    await sharing.shareFile(await pdf.make(toHtml(document), name), 'application/pdf');
  }

  return {
    /** This adds no revision: a letter that only left the app has not changed the claim. */
    keepCopy: (id: string, version: Version) =>
      inTurn(async () => {
        const before = claimOf(id);
        const copies = withCopies(before.copies, [{ version, brand: before.brand, sentIn: null }]);
        const after = { ...before, copies };
        if (outgrowsItsRoom(before, after)) throw new ClaimFullError();
        await save({ claims: [after] });
      }),

    copyLetter: ({ letter }: Version) => clipboard.copy(toText(letter)),

    shareLetter: ({ letter }: Version) => sharing.shareText(letter.subject, toText(letter)),

    async emailLetter(id: string, { kind, letter }: Version) {
      const recipient = goesToTheAirline(kind) ? claimOf(id).contact.email : '';
      const hasMailApp = await links.openMail(mailtoLink(recipient, letter));
      if (!hasMailApp) await sharing.shareText(letter.subject, toText(letter));
      return { hasMailApp, hasRecipient: recipient !== '' };
    },

    sharePdf: (id: string, { kind, letter }: Version) =>
      shareAsPdf(claimOf(id), letter, wordsFor(letter.language).t(`letters.kinds.${kind}.name`)),

    async shareCaseFile(id: string, options: LetterOptions) {
      const claim = claimOf(id);
      const photos: ReceiptPhotos = new Map();
      for (const name of fileNamesOf(claim)) photos.set(name, await attachments.read(name));

      const title = wordsFor(options.language).t('letters.caseFile.name');
      await shareAsPdf(claim, caseFile(claim, photos, options), title);
      return { lacksAPhoto: [...photos.values()].includes(null) };
    },
  };
}
