import { writingFor } from '../claims/pleadingOf';
import { progressOf } from '../claims/progress';
import { paragraph, type TextBlock } from '../documents/document';
import { flightBrief } from '../flight/paragraphs/flightBrief';
import { demandForRebooking } from '../flight/paragraphs/rebooking';
import type { Brief } from './brief';
import { unpaidCosts } from './parts/costs';
import { paidAndOpen, requestToPay, whatComesNext } from './parts/payment';
import { ownWords } from './parts/personal';
import { asksTheAirlineToPay } from './sumAskedFor';

export function demand(brief: Brief): TextBlock[] {
  const { claim, pleading, underLaw, t, count, context } = brief;
  const lacksAnAccount = !claim.details.account && asksTheAirlineToPay(claim, 'DEMAND');
  const isPartPaid = progressOf(claim).payments.length > 0;
  return [
    ...paragraph(t('letters.demand.opening', { underLaw, count, context })),
    ...pleading.whatHappened(),
    ...ownWords(brief),
    ...pleading.whyItIsOwed(),
    ...pleading.answerToTheExcuse(),
    ...unpaidCosts(brief),
    ...(isPartPaid ? paidAndOpen(brief) : []),
    ...paragraph(
      requestToPay(brief),
      pleading.timeToAnswer(),
      pleading.moneyNotVouchers(),
      lacksAnAccount && t('letters.payment.bankDetails'),
      whatComesNext(brief),
    ),
  ];
}

export function rebooking(brief: Brief): TextBlock[] {
  const { claim, pleading, underLaw, date, replyBy, words, t, count, context } = brief;
  if (claim.matter.kind !== 'FLIGHT') throw new Error('This letter is about a cancelled flight');
  const flight = flightBrief(claim.matter, writingFor(claim, words, date));
  return [
    ...paragraph(t('letters.demand.opening', { underLaw, count, context })),
    ...pleading.whatHappened(),
    ...ownWords(brief),
    ...demandForRebooking(flight, replyBy),
  ];
}
