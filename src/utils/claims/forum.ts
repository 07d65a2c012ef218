import { hasMontrealForum } from '../baggage/rules/forum';
import { earlierOf, plusMonths, type CalendarDay } from '../calendar/days';
import { plusPeriod } from '../calendar/periods';
import type { ComplaintWindow } from '../directory/regulators';
import type { Money } from '../money/money';
import { lossesAmong } from '../terms/costs';
import type { Forum } from '../terms/terms';
import { openItems, outstanding } from './balances';
import type { Claim } from './claim';
import { REPLY_KINDS } from './events';
import { openOn, type Item } from './items';
import { termsOf } from './matter';
import { claimsOnlyFurtherLoss, matterInDispute } from './matterInDispute';
import { firstLetterOn, hasReachedAirline, movesOf, reachedAirlineOn, wasReferred } from './moves';
import { progressOf } from './progress';
import { isOpen } from './status';

/** Null where no body takes this claim, which leaves the courts. */
export function forumFor(claim: Claim): Forum | null {
  const terms = termsOf(claim);
  const isBeyondItsPowers = claimsOnlyFurtherLoss(claim) && !hasMontrealForum(terms.regulatorId);
  const forum = isBeyondItsPowers ? null : terms.forumFor(outstanding(claim));
  return forum?.takesOnlyPrivateTrips && claim.details.isBusinessTrip ? null : forum;
}

/** A body that enforces only Regulation 261/2004 cannot award further loss. */
export function itemsBeforeTheForum(claim: Claim): Item[] {
  if (hasMontrealForum(termsOf(claim).regulatorId)) return openItems(claim);
  const lossIds = lossesAmong(claim.costs).map(({ id }) => id);
  return openItems(claim).filter(({ id }) => !lossIds.includes(id));
}

export function sumBeforeTheForum(claim: Claim): Money[] {
  return openOn(itemsBeforeTheForum(claim));
}

/** After a refusal, or once the airline has had its time. Null until the airline is asked. */
export function forumOpensOn(claim: Claim, forum: Forum): CalendarDay | null {
  const askedOn = reachedAirlineOn(claim);
  return earliest([refusedOn(claim), askedOn && plusPeriod(askedOn, forum.wait)]);
}

/** Null where no window is known, or where it has not started to run. */
export function forumClosesOn(claim: Claim, forum: Forum): CalendarDay | null {
  return earliest(
    forum.windows.map(({ from, months }) => {
      const start = windowStart(claim, from);
      return start && plusMonths(start, months);
    }),
  );
}

/** The forum, if it has not had the case yet and would still take it on this day or later. */
export function forumStillOpen(claim: Claim, day: CalendarDay): Forum | null {
  const forum = forumFor(claim);
  if (!forum || wasReferred(claim) || progressOf(claim).courtCase) return null;
  const opensOn = forumOpensOn(claim, forum) ?? day;
  const closesOn = forumClosesOn(claim, forum);
  return closesOn && (closesOn < day || closesOn < opensOn) ? null : forum;
}

/** The day the forum will take the case from, if that is later than this day. */
export function forumOpensAfter(claim: Claim, day: CalendarDay): CalendarDay | null {
  const forum = forumStillOpen(claim, day);
  const opensOn = forum && forumOpensOn(claim, forum);
  return opensOn && opensOn > day ? opensOn : null;
}

/** Whether any body would read a complaint, if only as a report. */
export function hasBodyToComplainTo(claim: Claim): boolean {
  return (
    forumFor(claim) !== null || termsOf({ matter: matterInDispute(claim) }).regulatorTakesReports
  );
}

export function canBeReferred(claim: Claim): boolean {
  return (
    hasBodyToComplainTo(claim) &&
    isOpen(claim) &&
    hasReachedAirline(claim) &&
    progressOf(claim).stage !== 'REFERRED' &&
    !progressOf(claim).courtCase
  );
}

function windowStart(claim: Claim, from: ComplaintWindow['from']): CalendarDay | undefined {
  switch (from) {
    case 'FLIGHT':
      return claim.journey.flightDate;
    case 'COURT_DEADLINE':
      return termsOf(claim).courtDeadline ?? undefined;
    case 'REFUSAL':
      return refusedOn(claim);
    case 'DEMAND':
      return firstAskedOn(claim);
  }
}

/** A reply older than any letter means a claim made outside the app, at worst on the day itself. */
export function firstAskedOn(claim: Claim): CalendarDay | undefined {
  const sentOn = firstLetterOn(claim);
  const [firstReply] = movesOf(claim, ...REPLY_KINDS);
  const wasAskedElsewhere = firstReply && (!sentOn || firstReply.on < sentOn);
  return wasAskedElsewhere ? claim.journey.flightDate : sentOn;
}

/** The first refusal: the safe day to count a window from. */
function refusedOn(claim: Claim): CalendarDay | undefined {
  return movesOf(claim, 'REFUSED')[0]?.on;
}

function earliest(days: (CalendarDay | undefined)[]): CalendarDay | null {
  const known = days.filter(day => day !== undefined);
  return known.length > 0 ? known.reduce(earlierOf) : null;
}

export function purposeOfTripMatters(claim: Pick<Claim, 'matter'>): boolean {
  return termsOf(claim).forumFor([])?.takesOnlyPrivateTrips === true;
}
