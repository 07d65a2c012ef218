import { progressOf } from '../claims/progress';
import { paragraph, type TextBlock } from '../documents/document';
import type { Brief } from './brief';
import { unpaidCosts } from './parts/costs';
import { account, requestToPay, whatComesNext } from './parts/payment';
import { ownWords } from './parts/personal';

export function demand(brief: Brief): TextBlock[] {
  const { claim, pleading, underLaw, t, count } = brief;
  const isPartPaid = progressOf(claim).payments.length > 0;
  return [
    ...paragraph(t('letters.demand.opening', { underLaw, count })),
    ...pleading.whatHappened(),
    ...ownWords(brief),
    ...pleading.whyItIsOwed(),
    ...pleading.answerToTheExcuse(),
    ...unpaidCosts(brief),
    ...(isPartPaid ? account(brief) : []),
    ...paragraph(
      requestToPay(brief),
      pleading.timeToAnswer(),
      pleading.moneyNotVouchers(),
      !claim.details.account && t('letters.payment.bankDetails'),
      whatComesNext(brief),
    ),
  ];
}
