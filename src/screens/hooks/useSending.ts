import { useActions, useServices, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { receiptsOf } from '../../utils/terms/costs';
import type { LetterKind } from '../../utils/claims/events';
import { allEventsOf } from '../../utils/claims/history';
import type { Letter, Printable } from '../../utils/documents/document';
import { fileName } from '../../utils/documents/fileName';
import { mailtoLink } from '../../utils/documents/mailto';
import { toHtml } from '../../utils/documents/toHtml';
import { toText } from '../../utils/documents/toText';
import { wordsFor } from '../../utils/i18n/words';
import { caseFile, type ReceiptPhotos } from '../../utils/letters/caseFile';
import { useLetterOptions } from './useLetterOptions';
import type { Task } from './useTask';

/**
 * The ways that a claim's papers leave the app. A letter's text is kept as it leaves, because the
 * claim may change before the passenger marks it as sent.
 */
export function useSending(claim: Claim, task: Task) {
  const { clipboard, links, pdf, receipts, sharing } = useServices();
  const { t } = useWords();
  const { keepHandedOut } = useActions();
  const options = useLetterOptions(claim);

  async function shareAsPdf(document: Printable, title: string) {
    const name = fileName([title, claim.flightNumber, claim.facts.flightDate], 'pdf');
    await sharing.shareFile(await pdf.make(toHtml(document), name), 'application/pdf');
  }

  async function keepCopy(kind: LetterKind, letter: Letter) {
    const isAlreadySent = allEventsOf(claim, 'LETTER_SENT').some(
      ({ what }) => what.letter === letter,
    );
    if (!isAlreadySent) await keepHandedOut(claim.id, kind, letter);
  }

  return {
    copy: (kind: LetterKind, letter: Letter, confirmation: string = t('sending.copied')) =>
      task.save(async () => {
        clipboard.copy(toText(letter));
        await keepCopy(kind, letter);
        return { tone: 'good', text: confirmation };
      }),

    email: (kind: LetterKind, letter: Letter) =>
      task.runOnline(async () => {
        await keepCopy(kind, letter);
        const recipient = kind === 'COMPLAINT' ? '' : claim.contact.email;
        if (!(await links.openMail(mailtoLink(recipient, letter)))) {
          await sharing.shareText(letter.subject, toText(letter));
          return { tone: 'info', text: t('sending.noMailApp') };
        }
        return recipient ? undefined : { tone: 'info', text: t('sending.noRecipient') };
      }),

    shareText: (kind: LetterKind, letter: Letter) =>
      task.run(async () => {
        await keepCopy(kind, letter);
        await sharing.shareText(letter.subject, toText(letter));
      }),

    sharePdf: (kind: LetterKind, letter: Letter) =>
      task.run(async () => {
        await keepCopy(kind, letter);
        await shareAsPdf(letter, wordsFor(letter.language).t(`letters.kinds.${kind}.name`));
      }, t('sending.pdfFailed')),

    shareCaseFile: () =>
      task.run(async () => {
        const photos: ReceiptPhotos = new Map();
        for (const name of receiptsOf(claim.costs)) photos.set(name, await receipts.read(name));
        const title = wordsFor(options.language).t('letters.caseFile.name');
        await shareAsPdf(caseFile(claim, photos, options), title);

        const lacksAPhoto = [...photos.values()].includes(null);
        return lacksAPhoto ? { tone: 'warning', text: t('sending.receiptLeftOut') } : undefined;
      }, t('sending.pdfFailed')),
  };
}
