import { agreedAndUnpaid, isCompensationOpen, outstanding } from '../claims/balances';
import { earlierStory } from '../claims/changedStory';
import { offerValue } from '../claims/describe';
import type { EventOf, Happening } from '../claims/events';
import { lastEventOf } from '../claims/history';
import { assessRefusal, type Assessment } from '../claims/refusals';
import { paragraph, type TextBlock } from '../documents/document';
import { remaining } from '../money/money';
import { rootCauseOf } from '../flight/rules/facts';
import type { Brief } from './brief';
import { unpaidCosts } from './parts/costs';
import { theSum, whyTheLawApplies } from './parts/entitlement';
import { burdenOfProof, demandForProof, reasonGiven } from './parts/excuse';
import { whatHappened } from './parts/facts';
import {
  account,
  asComplaint,
  brokenPromise,
  moneyNotVouchers,
  requestToPay,
  whatComesNext,
} from './parts/payment';

export function rebuttal(brief: Brief): TextBlock[] {
  const { claim, words, t, date } = brief;
  const { what, on } = replyToAnswer(brief, 'REFUSED');
  const assessment = assessRefusal(claim, what.ground, date);
  const before = earlierStory(claim, what.ground);
  const refusedOn = words.longDay(on);

  return [
    ...whatHappened(brief),
    ...paragraph(
      what.ground === 'NONE' || what.ground === 'OTHER'
        ? t(`letters.rebuttal.refused.${what.ground}`, { date: refusedOn })
        : t('letters.rebuttal.refused.named', {
            date: refusedOn,
            reason: t(`grounds.${what.ground}.phrase`),
          }),
      t(assessment.holds === 'NO' ? 'letters.rebuttal.disagree' : 'letters.rebuttal.reconsider'),
      asComplaint(brief),
    ),
    ...paragraph(
      before && t('letters.rebuttal.changedStory', { reason: t(`grounds.${before}.phrase`) }),
    ),
    ...answer(brief, assessment),
    ...theSum(brief),
    ...unpaidCosts(brief, assessment.points),
    ...account(brief),
    ...paragraph(requestToPay(brief), t('letters.rebuttal.finalResponse'), whatComesNext(brief)),
  ];
}

export function declineOffer(brief: Brief): TextBlock[] {
  const { claim, words, t, point } = brief;
  const { what, on } = replyToAnswer(brief, 'OFFERED');
  const isMoney = what.offer.kind === 'LOWER_SUM';
  return [
    ...whatHappened(brief),
    ...paragraph(
      t(`letters.offer.declined.${what.offer.kind}`, {
        date: words.longDay(on),
        value: offerValue(words, what.offer),
      }),
      !isMoney && moneyNotVouchers(brief),
      !isMoney && point('VOUCHER_NEEDS_CONSENT'),
      isCompensationOpen(claim) && t('letters.offer.sumIsFixed'),
    ),
    ...closingAccount(brief),
  ];
}

export function claimBalance(brief: Brief): TextBlock[] {
  const { t, law } = brief;
  return [
    ...paragraph(t('letters.balance.opening', { law })),
    ...whatHappened(brief),
    ...closingAccount(brief),
  ];
}

export function chaseAgreed(brief: Brief): TextBlock[] {
  const { claim, t } = brief;
  const unpaid = agreedAndUnpaid(claim);
  const coversEverything = remaining(outstanding(claim), unpaid).length === 0;
  return [
    ...paragraph(...brokenPromise(brief)),
    ...paragraph(
      requestToPay(brief, unpaid),
      moneyNotVouchers(brief),
      t('letters.agreed.proofOfPayment'),
    ),
    ...paragraph(!coversEverything && t('letters.agreed.restReserved'), whatComesNext(brief)),
  ];
}

function answer(brief: Brief, assessment: Assessment): TextBlock[] {
  const { claim, rules, t, article, point } = brief;
  const points = assessment.points.map(point);
  switch (assessment.answer) {
    case 'CAUSE':
      return [
        ...paragraph(burdenOfProof(brief), ...points),
        ...demandForProof(brief, assessment.cause),
      ];
    case 'UNEXPLAINED':
      return [
        ...paragraph(
          t('refusal.answers.UNEXPLAINED.letter'),
          reasonGiven(brief),
          burdenOfProof(brief),
          ...points,
        ),
        ...demandForProof(brief, rootCauseOf(claim.facts)),
      ];
    case 'WHOLE_JOURNEY':
      return paragraph(
        whyTheLawApplies(brief),
        t('refusal.answers.WHOLE_JOURNEY.letter'),
        ...points,
      );
    case 'NOTICE_MUST_ARRIVE':
      return paragraph(
        t('refusal.answers.NOTICE_MUST_ARRIVE.letter', {
          article: article(rules.notice.proofArticle),
        }),
        ...points,
      );
    default:
      return paragraph(t(`refusal.answers.${assessment.answer}.letter`), ...points);
  }
}

function closingAccount(brief: Brief): TextBlock[] {
  return [
    ...theSum(brief),
    ...unpaidCosts(brief),
    ...account(brief),
    ...paragraph(requestToPay(brief), brief.t('letters.payment.onAccount'), whatComesNext(brief)),
  ];
}

function replyToAnswer<Type extends Happening['type']>(brief: Brief, type: Type): EventOf<Type> {
  const reply = lastEventOf(brief.claim, type);
  if (!reply) throw new Error(`This letter answers a ${type} event, and the claim has none`);
  return reply;
}
