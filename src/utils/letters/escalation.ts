import { namesOnClaim } from '../claims/detailsForm';
import { forumFor, sumBeforeTheForum } from '../claims/forum';
import { firstLetterOn, holdInForce, lastMoveOf, repliesOf } from '../claims/moves';
import { quoteOf, refusalInForce } from '../claims/refusals';
import { paragraph, type TextBlock } from '../documents/document';
import { present } from '../present';
import { journeyNames } from '../terms/journey';
import { isConciliator } from '../terms/terms';
import type { Brief } from './brief';
import { chronology } from './parts/chronology';
import { unpaidCosts } from './parts/costs';
import { brokenPromise, paidAndOpen, requestToPay, whatComesNext } from './parts/payment';
import { ownWords } from './parts/personal';

export function finalNotice(brief: Brief): TextBlock[] {
  const { pleading, t, underLaw } = brief;
  return [
    ...paragraph(
      ...storySoFar(brief),
      t('letters.finalNotice.opening', { underLaw }),
      pleading.asComplaint(),
    ),
    ...theClaim(brief),
    ...paragraph(requestToPay(brief), pleading.moneyNotVouchers()),
    ...paragraph(whatComesNext(brief), t('letters.finalNotice.noFurtherWarning')),
  ];
}

export function letterBeforeAction(brief: Brief): TextBlock[] {
  const { claim, underLaw, words, t } = brief;
  const decision = lastMoveOf(claim, 'DECIDED');
  return [
    ...paragraph(
      t('letters.beforeAction.opening', { underLaw }),
      ...storySoFar(brief),
      decision?.won && t('letters.beforeAction.decided', { date: words.longDay(decision.on) }),
    ),
    ...theClaim(brief),
    ...paragraph(requestToPay(brief), t('letters.beforeAction.ifDisputed')),
    ...paragraph(t('letters.beforeAction.proceedings')),
  ];
}

/** Written to the forum, or to the regulator as a report where no body takes the claim. */
export function complaint(brief: Brief): TextBlock[] {
  const { claim, underLaw, words, t } = brief;
  const airline = claim.contact.legalName;
  const forum = forumFor(claim);
  return [
    ...paragraph(
      t(
        isConciliator(forum)
          ? 'letters.complaint.conciliation.opening'
          : 'letters.complaint.opening',
        { airline, underLaw },
      ),
      forum?.membersOnly && t('letters.complaint.ifNotAMember'),
    ),
    ...theCaseInFull(brief),
    ...paragraph(
      t(`letters.complaint.request.${requestOf(brief)}`, {
        sum: words.sums(sumBeforeTheForum(claim)),
      }),
    ),
  ];
}

/** For whoever decides the claim, and has seen none of the letters. */
export function theCaseInFull(brief: Brief): TextBlock[] {
  const { claim, pleading, t } = brief;
  return [
    ...pleading.whatHappened(),
    ...ownWords(brief),
    ...pleading.whyItIsOwed(),
    ...pleading.whyItIsNoExcuse(),
    ...whyTheRefusalFails(brief),
    ...unpaidCosts(brief),
    ...paragraph(t('letters.complaint.steps')),
    ...chronology(brief),
    ...paragraph(repliesOf(claim).length === 0 && t('letters.history.noReply')),
    ...paidAndOpen(brief),
  ];
}

/** A page for the other passengers to sign. Those not named on the claim write their names in. */
export function authorisation(brief: Brief): TextBlock[] {
  const { claim, underLaw, t, count } = brief;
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
        underLaw,
      }),
      t('letters.authorisation.scope'),
    ),
    ...paragraph(t('letters.authorisation.children')),
    ...ownWords(brief),
    ...signatures,
  ];
}

/** The whole claim once more, since a new reader may not have the earlier letters. */
function theClaim(brief: Brief): TextBlock[] {
  const { pleading } = brief;
  return [
    ...pleading.whatHappened(),
    ...ownWords(brief),
    ...pleading.whyItIsOwed(),
    ...unpaidCosts(brief),
    ...paidAndOpen(brief),
  ];
}

function storySoFar(brief: Brief): string[] {
  const { claim, words, t } = brief;
  const sentOn = firstLetterOn(claim);
  return present([
    sentOn && t('letters.history.wrote', { date: words.longDay(sentOn) }),
    ...whereItStands(brief),
  ]);
}

function whereItStands(brief: Brief): string[] {
  const { claim, words, t } = brief;
  const hold = holdInForce(claim);
  if (hold)
    return [t('letters.history.onHold', { date: words.longDay(hold.on) }), ...brokenPromise(brief)];

  const answer = lastMoveOf(claim, 'REFUSED', 'AGREED');
  if (answer?.type === 'REFUSED') {
    return [t('letters.history.refused', { date: words.longDay(answer.on) })];
  }
  const promise = brokenPromise(brief);
  if (promise.length > 0) return promise;
  return [t(lastMoveOf(claim, 'PAYMENT') ? 'letters.history.unsettled' : 'letters.history.unpaid')];
}

function whyTheRefusalFails({ claim, pleading, t }: Brief): TextBlock[] {
  const refusal = refusalInForce(claim);
  if (!refusal) return [];

  const { ground } = refusal;
  const quote = quoteOf(refusal);
  if (ground === 'NONE' || ground === 'OTHER')
    return paragraph(quote && t('refusal.letter.quotedToForum', { quote }));

  return paragraph(
    t('letters.complaint.refusal', { reason: t(`grounds.${ground}.phrase`) }),
    ...pleading.rulingsAgainstRefusal(ground),
  );
}

/** Asks a body only for what it has the power to do. */
function requestOf({ claim }: Brief): 'decide' | 'help' | 'enforce' {
  const forum = forumFor(claim);
  if (!forum) return 'enforce';
  if (forum.kind === 'UNKNOWN_SCHEME') return 'help';
  return forum.power === 'CONCILIATION' || forum.power === 'INVESTIGATION' ? 'help' : 'decide';
}
