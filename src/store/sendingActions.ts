import { ClaimFullError, outgrowsItsRoom } from '../utils/backup/storableClaim';
import type { Claim } from '../utils/claims/claim';
import { withCopies } from '../utils/claims/copies';
import { goesToTheAirline, type Version } from '../utils/claims/letterKinds';
import type { Letter, Printable } from '../utils/documents/document';
import { fileName } from '../utils/documents/fileName';
import { mailtoLink } from '../utils/documents/mailto';
import { toHtml } from '../utils/documents/toHtml';
import { toText } from '../utils/documents/toText';
import { wordsFor } from '../utils/i18n/words';
import type { LetterOptions } from '../utils/letters/brief';
import { caseFile } from '../utils/letters/caseFile';
import { enclosedIn, withEnclosedPages } from '../utils/letters/enclosures';
import { exhibitsOf, type Drawings } from '../utils/letters/exhibits';
import type { Core } from './core';
import { drawAttachments } from './drawings';

/** The ways that a claim's papers leave the app. */
export function createSendingActions({ services, inTurn, save, claimOf }: Core) {
  const { clipboard, links, pdf, sharing } = services;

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

    /** This and the case file return what they could show of each document. */
    async sharePdf(id: string, version: Version): Promise<Drawings> {
      const claim = claimOf(id);
      const drawings = await drawAttachments(services, enclosedIn(claim, version));
      const title = wordsFor(version.letter.language).t(`letters.kinds.${version.kind}.name`);
      await shareAsPdf(claim, withEnclosedPages(claim, version, drawings), title);
      return drawings;
    },

    shareStatement: (id: string, statement: Letter) =>
      shareAsPdf(claimOf(id), statement, wordsFor(statement.language).t('court.papers.STATEMENT')),

    async shareCaseFile(id: string, options: LetterOptions): Promise<Drawings> {
      const claim = claimOf(id);
      const drawings = await drawAttachments(services, exhibitsOf(claim));
      const title = wordsFor(options.language).t('letters.caseFile.name');
      await shareAsPdf(claim, caseFile(claim, drawings, options), title);
      return drawings;
    },
  };
}
