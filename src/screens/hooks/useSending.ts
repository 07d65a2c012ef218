import { useServices, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { receiptsOf } from '../../utils/claims/costs';
import type { LetterKind } from '../../utils/claims/events';
import type { Letter, Printable } from '../../utils/documents/document';
import { fileName } from '../../utils/documents/fileName';
import { mailtoLink } from '../../utils/documents/mailto';
import { toHtml } from '../../utils/documents/toHtml';
import { toText } from '../../utils/documents/toText';
import { wordsFor } from '../../utils/i18n/words';
import { caseFile, type ReceiptPhotos } from '../../utils/letters/caseFile';
import { useLetterOptions } from './useLetterOptions';
import type { Task } from './useTask';

/** The ways that a claim's papers leave the app. None of them changes the claim. */
export function useSending(claim: Claim, task: Task) {
  const { clipboard, links, pdf, receipts, sharing } = useServices();
  const { t } = useWords();
  const options = useLetterOptions(claim);

  async function shareAsPdf(document: Printable, title: string) {
    const name = fileName([title, claim.flightNumber, claim.facts.flightDate], 'pdf');
    await sharing.shareFile(await pdf.make(toHtml(document), name), 'application/pdf');
  }

  return {
    copy: (text: string, confirmation: string = t('sending.copied')) =>
      task.run(async () => {
        clipboard.copy(text);
        return { tone: 'good', text: confirmation };
      }),

    email: (kind: LetterKind, letter: Letter) =>
      task.runOnline(async () => {
        const recipient = kind === 'COMPLAINT' ? '' : claim.contact.email;
        if (!(await links.openMail(mailtoLink(recipient, letter)))) {
          await sharing.shareText(letter.subject, toText(letter));
          return { tone: 'info', text: t('sending.noMailApp') };
        }
        return recipient ? undefined : { tone: 'info', text: t('sending.noRecipient') };
      }),

    shareText: (letter: Letter) =>
      task.run(() => sharing.shareText(letter.subject, toText(letter))),

    sharePdf: (kind: LetterKind, letter: Letter) =>
      task.run(
        () => shareAsPdf(letter, wordsFor(letter.language).t(`letters.kinds.${kind}.name`)),
        t('sending.pdfFailed'),
      ),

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
