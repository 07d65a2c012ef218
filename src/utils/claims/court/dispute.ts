import type { CalendarDay } from '../../calendar/days';
import { courtsOpenTo, type CourtGround, type OpenCourt } from '../../court/openCourts';
import { ENGLAND } from '../../court/venues';
import type { Place } from '../../i18n/place';
import { Words } from '../../i18n/words';
import type { Regime } from '../../law/regime';
import { remaining } from '../../money/money';
import { present } from '../../present';
import { missedABagNotice } from '../bagClaim';
import { isFixedSumOpen, openItems, outstanding } from '../balances';
import type { Claim } from '../claim';
import { termsOf } from '../matter';
import { lastMoveOf, reachedAirlineOn } from '../moves';
import { pleadingOf } from '../pleadingOf';
import { progressOf } from '../progress';
import { isOpen } from '../status';
import { causeOfAction } from './causeOfAction';
import { decisionToEnforce } from './decision';

/** Empty until the passenger has said where they live. */
export function courtsFor(claim: Claim, today: CalendarDay): OpenCourt[] {
  const { journey, airline, details, courtAnswers } = claim;
  const { home, includesChild } = courtAnswers;
  if (!home) return [];
  const parties = { airline, home, includesChild: Boolean(includesChild || details.parent) };
  const trip = {
    from: journey.from.iata,
    destination: airportBehind(claim, 'DESTINATION').iata,
    flightDate: journey.flightDate,
  };
  return courtsOpenTo({ ...causeOfAction(claim), ...trip, ...parties }, today);
}

/** The yes-or-no questions that the choice of court turns on, as far as they have been reached. */
export function courtQuestions(
  claim: Claim,
  today: CalendarDay,
): ('wasOutward' | 'includesChild')[] {
  const { home, wasOutward } = claim.courtAnswers;
  const { laws, endsAtStart } = causeOfAction(claim);
  if (!home || laws.length === 0) return [];
  if (endsAtStart === null) return ['wasOutward'];
  const reachesEngland = courtsFor(claim, today).some(({ venue }) => venue === ENGLAND);
  return present([
    wasOutward !== null && 'wasOutward',
    reachesEngland && !claim.details.parent && 'includesChild',
  ]);
}

/** Further loss rests on the Montreal Convention, which opens no court at the place of departure. */
export function mayNotHearLosses(claim: Claim, { grounds }: OpenCourt): boolean {
  return (
    causeOfAction(claim).montrealDeadline !== null &&
    grounds.every(ground => ground === 'DEPARTURE')
  );
}

/** Null where the court applies the law that the claim is made under. */
export function otherLawAt(claim: Claim, { law }: OpenCourt): Regime | null {
  return law === 'MONTREAL' || law === causeOfAction(claim).laws[0] ? null : law;
}

export function airportBehind(claim: Claim, ground: CourtGround): Place {
  const { from, to } = claim.journey;
  return ground === 'DESTINATION' && !causeOfAction(claim).endsAtStart ? to : from;
}

export function canSue(claim: Claim): boolean {
  const { courtCase, paymentInDoubt } = progressOf(claim);
  const hasASum = isOpen(claim) && openItems(claim).length > 0 && !paymentInDoubt;
  return hasASum && !courtCase && !decisionToEnforce(claim);
}

type CourtDoubt = 'DECIDED_AGAINST' | 'TOLD_LATE' | 'REFUSAL_HOLDS' | 'WEAK';

/** The weightiest reason to think that a court would find for the airline. */
export function doubtAboutSuing(claim: Claim, words: Words, today: CalendarDay): CourtDoubt | null {
  const word = lastMoveOf(claim, 'DECIDED') ?? lastMoveOf(claim, 'REFUSED', 'AGREED');
  if (word?.type === 'DECIDED') return word.won ? null : 'DECIDED_AGAINST';
  if (remaining(outstanding(claim), progressOf(claim).agreedAndUnpaid).length === 0) return null;

  if (wasAirlineToldLate(claim, today)) return 'TOLD_LATE';

  // An excuse for the disruption is no answer to a claim for costs.
  const isOnlyCostsLeft = termsOf(claim).fixedSum !== null && !isFixedSumOpen(claim);
  if (isOnlyCostsLeft) return null;
  const advice =
    word?.type === 'REFUSED' && pleadingOf(claim, words, today).adviceOnRefusal(word.ground);
  if (advice && advice.holds === 'PROBABLY') return 'REFUSAL_HOLDS';
  return causeOfAction(claim).isWeak ? 'WEAK' : null;
}

/** Of the days by which the airline had to hear, only these end a claim when they are missed. */
function wasAirlineToldLate(claim: Claim, today: CalendarDay): boolean {
  const toldOn = reachedAirlineOn(claim) ?? today;
  const wasAskedLate = termsOf(claim).deadlines.some(
    ({ kind, day, isPrecaution }) => kind === 'ASK' && day < toldOn && !isPrecaution,
  );
  return (wasAskedLate && isFixedSumOpen(claim)) || missedABagNotice(claim, today);
}

export function hasUnpaidRefund(claim: Claim): boolean {
  return openItems(claim).some(({ cost }) => cost?.kind === 'REFUND');
}
