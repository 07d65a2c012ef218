import { plusDays, type CalendarDay } from '../calendar/days';
import { RULE_SETS } from '../flight/rules/ruleSets';
import { isCompensationOpen } from './balances';
import type { Claim } from './claim';
import { isDemand, type LetterKind, type Status } from './events';
import { firstLetterOn, isOpen, lastEventOf, movesOf, statusOf } from './history';

const BEFORE_ACTION_DAYS = 14;

/** How long a letter gives the airline: the passenger's interval, or longer if the law does. */
export function daysToReply(claim: Claim, kind: LetterKind, intervalDays: number): number {
  if (kind === 'BEFORE_ACTION') return BEFORE_ACTION_DAYS;
  if (!isDemand(kind)) return intervalDays;
  return Math.max(intervalDays, daysAllowedByLaw(claim));
}

/** The day the airline's time runs out. Null when the next move is not the airline's. */
export function chaseDay(claim: Claim, intervalDays: number): CalendarDay | null {
  const move = movesOf(claim).at(-1);
  if (!move || !isOpen(claim)) return null;

  const { what, on } = move;
  if (what.type === 'LETTER_SENT' && what.kind !== 'COMPLAINT') {
    return plusDays(on, daysToReply(claim, what.kind, intervalDays));
  }
  const mustPay = what.type === 'AGREED' || (what.type === 'DECIDED' && what.won);
  return mustPay ? plusDays(on, intervalDays) : null;
}

/** The saved state, except that a chase shows as due only while the airline's time has run out. */
export function statusToShow(claim: Claim, today: CalendarDay, intervalDays: number): Status {
  const status = statusOf(claim);
  if (status !== 'SENT' && status !== 'CHASE_DUE') return status;
  const day = chaseDay(claim, intervalDays);
  return day && day <= today ? 'CHASE_DUE' : 'SENT';
}

/**
 * A refusal or an agreement shows that the airline has the claim, even if it was made outside the
 * app. An offer or a payment does not, since either can come unasked.
 */
export function hasReachedAirline(claim: Claim): boolean {
  return Boolean(firstLetterOn(claim) ?? lastEventOf(claim, 'REFUSED', 'AGREED'));
}

/** The day to ask the airline by. Once it has been asked, the day to go to court by. */
export function currentDeadline(claim: Claim): CalendarDay {
  const { verdict } = claim;
  const stillToAsk = verdict.eligible && isCompensationOpen(claim) && !hasReachedAirline(claim);
  return stillToAsk ? verdict.deadline : verdict.courtDeadline;
}

/** Nothing can have gone before the flight, or before the step that it answers. A demand answers none. */
export function earliestDayForNextMove(claim: Claim, kind?: LetterKind): CalendarDay {
  const answered = kind && isDemand(kind) ? undefined : movesOf(claim).at(-1);
  return answered?.on ?? claim.facts.flightDate;
}

function daysAllowedByLaw({ facts, verdict, costsOnly }: Claim): number {
  const { downgrade, request } = RULE_SETS[verdict.ruleSet];
  if (facts.disruption.type === 'DOWNGRADE') return downgrade.payWithinDays;
  if (!request) return 0;
  return costsOnly ? request.repayCostsWithinDays : request.answerWithinDays;
}
