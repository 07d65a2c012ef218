import type { Wanted } from '../claims/events';
import { list, paragraph, type TextBlock } from '../documents/document';
import type { AttachmentKind } from '../terms/attachmentKinds';
import type { Brief } from './brief';
import { enclosuresFor } from './enclosures';
import { requestToPay, whatComesNext } from './parts/payment';
import { ownWords } from './parts/personal';
import { replyToAnswer } from './replies';

/** Goes with the documents that the airline asked for, and claims no more than is enclosed. */
export function coverLetter(brief: Brief): TextBlock[] {
  const { claim, words, t } = brief;
  const { wanted, on } = replyToAnswer(brief, 'DOCUMENTS_ASKED');
  const enclosed = enclosuresFor(claim, 'DOCUMENTS').map(({ kind }) => kind);
  const staysBehind = (kind: Wanted & AttachmentKind) =>
    wanted.includes(kind) && !enclosed.includes(kind);
  return [
    ...paragraph(t('letters.documents.opening', { date: words.longDay(on) })),
    ...list(...wanted.map(one => t(`reply.wanted.${one}`))),
    ...paragraph(
      enclosed.length > 0 && t('letters.documents.enclosed'),
      enclosed.includes('IDENTITY') && t('letters.documents.identity'),
      (staysBehind('BOOKING') || staysBehind('BOARDING_PASS')) && t('letters.documents.ownRecords'),
    ),
    ...ownWords(brief),
    ...paragraph(t('letters.documents.allAtOnce'), requestToPay(brief), whatComesNext(brief)),
  ];
}
