import { isCompensationOpen, outstanding } from '../claims/balances';
import { namesOnClaim } from '../claims/details';
import { forumFor } from '../claims/forum';
import { demandSentOn, lastEventOf, repliesOf } from '../claims/history';
import { assessRefusal } from '../claims/refusals';
import { paragraph, type TextBlock } from '../documents/document';
import { present } from '../present';
import { causeMatters, CAUSES } from '../law/causes';
import { rootCauseOf } from '../rules/facts';
import type { Brief } from './brief';
import { chronology } from './parts/chronology';
import { unpaidCosts } from './parts/costs';
import { entitlement } from './parts/entitlement';
import { burdenOfProof, reasonGiven } from './parts/excuse';
import { whatHappened } from './parts/facts';
import { journeyNames } from './parts/heading';
import { account, moneyNotVouchers, requestToPay, whatComesNext } from './parts/payment';

export function finalNotice(brief: Brief): TextBlock[] {
  const { t, rules } = brief;
  return [
    ...paragraph(
      ...storySoFar(brief),
      t('letters.finalNotice.opening', { law: t(`law.names.${rules.id}`) }),
    ),
    ...theClaim(brief),
    ...paragraph(requestToPay(brief), moneyNotVouchers(brief)),
    ...paragraph(whatComesNext(brief), t('letters.finalNotice.noFurtherWarning')),
  ];
}

export function letterBeforeAction(brief: Brief): TextBlock[] {
  const { claim, rules, words, t } = brief;
  const decision = lastEventOf(claim, 'DECIDED');
  return [
    ...paragraph(
      t('letters.beforeAction.opening', { law: t(`law.names.${rules.id}`) }),
      ...storySoFar(brief),
      decision?.what.won && t('letters.beforeAction.decided', { date: words.longDay(decision.on) }),
    ),
    ...theClaim(brief),
    ...paragraph(requestToPay(brief), t('letters.beforeAction.ifDisputed')),
    ...paragraph(t('letters.beforeAction.proceedings')),
  ];
}

/** Written to the forum, or to the regulator as a report where no body takes the claim. */
export function complaint(brief: Brief): TextBlock[] {
  const { claim, rules, words, t } = brief;
  const airline = claim.contact.legalName;
  return [
    ...paragraph(t('letters.complaint.opening', { airline, law: t(`law.names.${rules.id}`) })),
    ...whatHappened(brief),
    ...entitlement(brief),
    ...whyTheAirlineIsWrong(brief),
    ...unpaidCosts(brief),
    ...paragraph(t('letters.complaint.steps')),
    ...chronology(brief),
    ...paragraph(repliesOf(claim).length === 0 && t('letters.history.noReply')),
    ...account(brief),
    ...paragraph(
      t(`letters.complaint.request.${requestOf(brief)}`, { sum: words.sums(outstanding(claim)) }),
    ),
  ];
}

/** A page for the other passengers to sign. Those not named on the claim write their names in. */
export function authorisation(brief: Brief): TextBlock[] {
  const { claim, rules, t, count } = brief;
  const [claimant, ...others] = namesOnClaim(claim);
  const signatures = Array.from({ length: count - 1 }, (_, index): TextBlock => {
    const name = others[index];
    return {
      type: 'signature',
      lines: [t('letters.authorisation.signHere'), name ?? t('letters.authorisation.nameHere')],
    };
  });
  return [
    ...paragraph(
      t('letters.authorisation.grant', {
        ...journeyNames(brief),
        claimant,
        airline: claim.contact.legalName,
        law: t(`law.names.${rules.id}`),
      }),
      t('letters.authorisation.scope'),
    ),
    ...paragraph(t('letters.authorisation.children')),
    ...signatures,
  ];
}

/** The whole claim once more, since a new reader may not have the earlier letters. */
function theClaim(brief: Brief): TextBlock[] {
  return [...whatHappened(brief), ...entitlement(brief), ...unpaidCosts(brief), ...account(brief)];
}

function storySoFar({ claim, words, t }: Brief): string[] {
  const sentOn = demandSentOn(claim);
  const refusal = lastEventOf(claim, 'REFUSED');
  const hasReplied = repliesOf(claim).length > 0;
  return present([
    sentOn && t('letters.history.wrote', { date: words.longDay(sentOn) }),
    refusal && t('letters.history.refused', { date: words.longDay(refusal.on) }),
    !refusal && t(hasReplied ? 'letters.history.unsettled' : 'letters.history.unpaid'),
  ]);
}

function whyTheAirlineIsWrong(brief: Brief): TextBlock[] {
  const { claim, date, t, point } = brief;
  if (!isCompensationOpen(claim) || !causeMatters(claim.facts.disruption.type)) return [];
  const ground = lastEventOf(claim, 'REFUSED')?.what.ground;
  const points = new Set([
    ...CAUSES[rootCauseOf(claim.facts)].points,
    ...(ground ? assessRefusal(claim, ground, date).points : []),
  ]);
  return paragraph(
    reasonGiven(brief),
    ground &&
      ground !== 'NONE' &&
      ground !== 'OTHER' &&
      t('letters.complaint.refusal', { reason: t(`grounds.${ground}.phrase`) }),
    burdenOfProof(brief),
    ...[...points].map(point),
  );
}

/** Asks a body only for what it has the power to do. */
function requestOf({ claim }: Brief): 'decide' | 'help' | 'enforce' {
  const forum = forumFor(claim);
  if (!forum) return 'enforce';
  if (forum.kind === 'UNKNOWN_SCHEME') return 'help';
  return forum.power === 'CONCILIATION' || forum.power === 'INVESTIGATION' ? 'help' : 'decide';
}
