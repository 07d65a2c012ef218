import { earlierOf, laterOf, plusDays, type CalendarDay } from '../../calendar/days';
import { readinessFor, type Attempts, type FirstStep, type Readiness } from '../../court/firstStep';
import { interestStartAt } from '../../court/interest';
import type { Venue } from '../../court/venues';
import { remaining } from '../../money/money';
import { present } from '../../present';
import { openCosts, outstanding } from '../balances';
import type { Claim } from '../claim';
import { pressingDeadlines } from '../deadlines';
import { firstAskedOn, forumFor } from '../forum';
import { LETTER_FOR_STEP } from '../letterForStep';
import { goesToTheAirline, isBagComplaint } from '../letterKinds';
import { termsOf } from '../matter';
import { lastMoveOf, movesOf, wasReferred } from '../moves';
import { nextStep } from '../nextStep';
import { replyDayOf } from '../status';
import { causeOfAction } from './causeOfAction';
import { canSue } from './dispute';

export function readinessOf(claim: Claim, step: FirstStep, today: CalendarDay): Readiness {
  const warning = lettersAskingForAll(claim).find(({ kind }) => kind === 'BEFORE_ACTION');
  const attempts: Attempts = {
    flightDate: claim.journey.flightDate,
    askedOn: present([firstAskedOn(claim), ...lettersAskingToBePaid(claim).map(({ on }) => on)]),
    warnedUntil: warning ? replyDayOf(warning) : null,
    mediation: mediationOf(claim),
  };
  return readinessFor(step, attempts, today);
}

/** How France's compulsory mediation stands, for a claim that is bound for its courts. */
export function frenchMediationOf(claim: Claim, today: CalendarDay): Readiness | null {
  const { regulatorId } = termsOf(claim);
  const applies = regulatorId === 'FR' && canSue(claim) && causeOfAction(claim).laws[0] === 'EU';
  return applies ? readinessOf(claim, 'MEDIATION', today) : null;
}

/** True once the mediator's year is near or past, or court is what comes next. */
export function needsFrenchRules(claim: Claim, today: CalendarDay): boolean {
  if (!frenchMediationOf(claim, today)) return false;
  const { kind } = nextStep(claim, today);
  const isBoundForCourt = kind === 'COURT' || LETTER_FOR_STEP[kind] === 'BEFORE_ACTION';
  return (
    isBoundForCourt || pressingDeadlines(claim, today).some(deadline => deadline.kind === 'FORUM')
  );
}

/** One day for the whole sum. Suing calls it in, even if a letter gave the airline longer. */
export function interestRunsFrom(claim: Claim, venue: Venue, today: CalendarDay): CalendarDay {
  return earlierOf(allWasDueOn(claim, venue) ?? today, today);
}

function allWasDueOn(claim: Claim, venue: Venue): CalendarDay | undefined {
  const [demand] = lettersAskingForAll(claim);

  switch (interestStartAt(venue)) {
    case 'FLIGHT': {
      const paidOn = present(openCosts(claim).map(cost => cost.paidOn));
      return paidOn.reduce(laterOf, claim.journey.flightDate);
    }
    case 'DEMAND':
      return demand?.on;
    case 'MISSED_DEADLINE':
      return demand && plusDays(replyDayOf(demand), 1);
  }
}

export function lettersAskingToBePaid(claim: Claim) {
  return movesOf(claim, 'LETTER_SENT').filter(
    ({ kind }) => goesToTheAirline(kind) && !isBagComplaint(kind) && kind !== 'REBOOKING',
  );
}

/** Leaves out those from before an expense was added or the law was changed. */
function lettersAskingForAll(claim: Claim) {
  return lettersAskingToBePaid(claim).filter(
    ({ asksFor }) => asksFor.length === 0 || remaining(outstanding(claim), asksFor).length === 0,
  );
}

function mediationOf(claim: Claim): Attempts['mediation'] {
  const forum = forumFor(claim);
  const isMediator = forum?.kind === 'SCHEME' && forum.power === 'CONCILIATION';
  if (!isMediator || !wasReferred(claim)) return 'NOT_TRIED';
  const lastWord = movesOf(claim, 'REFERRED', 'DECIDED', 'LETTER_SENT').at(-1);
  const hasMovedOn = lastWord?.type === 'LETTER_SENT' && lastWord.kind === 'BEFORE_ACTION';
  return hasMovedOn || lastMoveOf(claim, 'DECIDED') ? 'OVER' : 'UNDER_WAY';
}
