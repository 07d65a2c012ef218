import { decisionToEnforce } from '../../claims/court/decision';
import { sumBeforeTheForum } from '../../claims/forum';
import { paragraph, type TextBlock } from '../../documents/document';
import { answered } from '../../forms/reading';
import type { Brief } from '../brief';
import { paidAndOpen, requestToPay } from '../parts/payment';
import { ownWords } from '../parts/personal';

/** The dispute is decided, so this letter argues nothing and invites no reasons. */
export function enforcementNotice(brief: Brief): TextBlock[] {
  const { claim, words, t } = brief;
  const date = words.longDay(answered(decisionToEnforce(claim)).on);
  return [
    ...paragraph(t('courtPapers.notice.decided', { date }), t('courtPapers.notice.binds')),
    ...paidAndOpen(brief),
    ...ownWords(brief),
    ...paragraph(requestToPay(brief, sumBeforeTheForum(claim)), t('courtPapers.notice.enforce')),
  ];
}
