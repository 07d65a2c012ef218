import { coversTheFixedSum, isFixedSumOpen, openCosts, outstanding } from '../claims/balances';
import { offerValue } from '../claims/describe';
import type { EventOf, ReplyKind } from '../claims/events';
import { lastMoveOf } from '../claims/moves';
import { progressOf } from '../claims/progress';
import { quoteOf, refusalInForce } from '../claims/refusals';
import { paragraph, type TextBlock } from '../documents/document';
import { remaining } from '../money/money';
import { wordFor } from '../terms/costs';
import type { Brief } from './brief';
import { unpaidCosts } from './parts/costs';
import { brokenPromise, paidAndOpen, requestToPay, whatComesNext } from './parts/payment';
import { ownWords } from './parts/personal';

export function rebuttal(brief: Brief): TextBlock[] {
  const { claim, pleading, t } = brief;
  const latest = replyToAnswer(brief, 'REFUSED');
  const refusal = refusalInForce(claim) ?? latest;
  const { ground } = refusal;
  const { holds } = pleading.adviceOnRefusal(ground);

  return [
    ...pleading.whatHappened(),
    ...paragraph(
      howItWasRefused(brief, refusal),
      latest !== refusal && howItWasRefused(brief, latest),
      t(holds === 'NO' ? 'letters.rebuttal.disagree' : 'letters.rebuttal.reconsider'),
      pleading.asComplaint(),
    ),
    ...ownWords(brief),
    ...pleading.answerToRefusal(ground),
    ...pleading.theSum(),
    ...unpaidCosts(brief, ground),
    ...paidAndOpen(brief),
    ...paragraph(requestToPay(brief), t('letters.rebuttal.finalResponse'), whatComesNext(brief)),
  ];
}

function howItWasRefused({ words, t }: Brief, refusal: EventOf<'REFUSED'>): string {
  const { ground } = refusal;
  const date = words.longDay(refusal.on);
  const quote = quoteOf(refusal);
  if (quote) return t('refusal.letter.quoted', { date, quote });
  if (ground === 'UNCHANGED') return t('refusal.letter.unchanged', { date });
  return ground === 'NONE' || ground === 'OTHER'
    ? t(`letters.rebuttal.refused.${ground}`, { date })
    : t('letters.rebuttal.refused.named', { date, reason: t(`grounds.${ground}.phrase`) });
}

export function answerOffer(brief: Brief): TextBlock[] {
  return [...brief.pleading.whatHappened(), ...onTheOffer(brief), ...closingAccount(brief)];
}

function onTheOffer(brief: Brief): TextBlock[] {
  const { claim, pleading, words, t } = brief;
  const { offer, on } = replyToAnswer(brief, 'OFFERED');
  const offered = { date: words.longDay(on), value: offerValue(words, offer) };
  const isMoney = offer.kind === 'LOWER_SUM';

  if (isMoney && coversTheFixedSum(claim, offer)) {
    const leavesCosts = remaining(outstanding(claim), [offer.value]).length > 0;
    return paragraph(
      t('letters.offer.accepted', offered),
      leavesCosts && t('letters.offer.costsRemain', { context: wordFor(openCosts(claim)) }),
    );
  }
  return paragraph(
    t(`letters.offer.declined.${offer.kind}`, offered),
    !isMoney && pleading.moneyNotVouchers(),
    !isMoney && pleading.whyNoVoucher(),
    isFixedSumOpen(claim) && t('letters.offer.sumIsFixed'),
  );
}

export function claimBalance(brief: Brief): TextBlock[] {
  const { pleading, t, underLaw } = brief;
  return [
    ...paragraph(t('letters.balance.opening', { underLaw })),
    ...pleading.whatHappened(),
    ...closingAccount(brief),
  ];
}

export function chaseAgreed(brief: Brief): TextBlock[] {
  const { claim, pleading, t } = brief;
  const unpaid = progressOf(claim).agreedAndUnpaid;
  const coversEverything = remaining(outstanding(claim), unpaid).length === 0;
  return [
    ...paragraph(...brokenPromise(brief)),
    ...ownWords(brief),
    ...paragraph(
      requestToPay(brief, unpaid),
      pleading.moneyNotVouchers(),
      t('letters.agreed.proofOfPayment'),
    ),
    ...paragraph(!coversEverything && t('letters.agreed.restReserved'), whatComesNext(brief)),
  ];
}

function closingAccount(brief: Brief): TextBlock[] {
  return [
    ...ownWords(brief),
    ...brief.pleading.theSum(),
    ...unpaidCosts(brief),
    ...paidAndOpen(brief),
    ...paragraph(requestToPay(brief), brief.t('letters.payment.onAccount'), whatComesNext(brief)),
  ];
}

export function replyToAnswer<Type extends ReplyKind>(brief: Brief, type: Type): EventOf<Type> {
  const reply = lastMoveOf(brief.claim, type);
  if (!reply) throw new Error(`This letter answers a ${type} event, and the claim has none`);
  return reply;
}
