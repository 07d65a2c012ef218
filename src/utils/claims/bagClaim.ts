import { wasDamaged, type BaggageFacts } from '../baggage/rules/facts';
import { isLost, lostFrom, noticesOf, wasMissed } from '../baggage/rules/notices';
import { listsContents } from '../baggage/rules/unsettled';
import type { CalendarDay } from '../calendar/days';
import { remaining } from '../money/money';
import { present } from '../present';
import type { ComplaintSent } from '../terms/standing';
import { isBagNotice, type Deadline } from '../terms/terms';
import { openItems, outstanding } from './balances';
import type { Claim } from './claim';
import { goesToTheAirline, isBagComplaint, type BagComplaint } from './letterKinds';
import { termsOf } from './matter';
import { hasReachedAirline, movesOf } from './moves';
import { progressOf } from './progress';

export type BagStep =
  | { kind: 'REPORT_MISSING_BAG' | 'LIST_CONTENTS' | 'SEND_DEMAND' }
  /** `by` is null where we cannot confirm the notice period. */
  | { kind: 'COMPLAIN_OF_DELAY' | 'COMPLAIN_OF_DAMAGE'; by: CalendarDay | null }
  /** The bag was late and damaged, and only the longer period is still running. */
  | { kind: 'COMPLAIN_WHILE_DELAY_IS_OPEN'; by: CalendarDay }
  | { kind: 'AWAIT_BAG'; until: CalendarDay };

export type BagEvent = {
  type: 'BAG_REPORTED' | 'BAG_RETURNED' | 'BAG_LOST';
  id: string;
  on: CalendarDay;
};

/** Null for any other kind of claim. */
export function bagOf({ matter }: Claim): BaggageFacts | null {
  return matter.kind === 'BAGGAGE' ? matter.facts : null;
}

/** The complaint that fits the bag as it is now. */
export function complaintFor(bag: BaggageFacts): BagComplaint {
  if (!bag.receivedOn) return 'BAG_MISSING';
  return wasDamaged(bag) ? 'BAG_DAMAGED' : 'BAG_LATE';
}

/** A letter about money tells the whole story, unless it went before a late bag was back. */
export function complaintsSent(claim: Claim): ComplaintSent[] {
  const bag = bagOf(claim);
  if (!bag) return [];
  return lettersToTheAirline(claim).map(({ kind, on }) => ({
    on,
    tellsOfDamage: isBagComplaint(kind) ? kind === 'BAG_DAMAGED' : knowsOfReturn(on, bag),
  }));
}

/** Whether a letter has told the airline of the bag as it is now, on or before that day. */
function hasComplained(claim: Claim, by?: CalendarDay): boolean {
  const bag = bagOf(claim);
  if (!bag) return false;
  return lettersToTheAirline(claim)
    .filter(({ on }) => !by || on <= by)
    .some(({ kind, on }) =>
      isBagComplaint(kind) ? kind === complaintFor(bag) : knowsOfReturn(on, bag),
    );
}

/** What the bag calls for before the claim goes on like any other. Null when it calls for nothing. */
export function bagStep(claim: Claim, today: CalendarDay): BagStep | null {
  const bag = bagOf(claim);
  if (!bag) return null;
  const step = bag.receivedOn
    ? stepOnceBack(claim, bag, today)
    : stepWhileMissing(claim, bag, today);
  return step ?? (hasOutgrownItsDemand(claim) ? { kind: 'SEND_DEMAND' } : null);
}

/** Contents and repairs are often listed after the purchases have been asked for. */
function hasOutgrownItsDemand(claim: Claim): boolean {
  const { turn, stage, paymentInDoubt } = progressOf(claim);
  const asked = lettersToTheAirline(claim)
    .filter(({ asksFor }) => asksFor.length > 0)
    .at(-1);
  const isUndisputed =
    stage === 'SENT' &&
    !paymentInDoubt &&
    (turn?.type === 'LETTER_SENT' || turn?.type === 'PAYMENT');
  return (
    isUndisputed && asked !== undefined && remaining(outstanding(claim), asked.asksFor).length > 0
  );
}

function stepWhileMissing(claim: Claim, bag: BaggageFacts, today: CalendarDay): BagStep | null {
  const { turn } = progressOf(claim);
  if (!hasReachedAirline(claim)) return { kind: 'REPORT_MISSING_BAG' };

  const isDisputingMoney = turn !== undefined && openItems(claim).length > 0;
  if (!isLost(bag, today))
    return isDisputingMoney ? null : { kind: 'AWAIT_BAG', until: lostFrom(bag) };

  const hasMovedOn = isDisputingMoney && turn.on >= lostFrom(bag);
  return listsContents(claim.costs) || hasMovedOn ? null : { kind: 'LIST_CONTENTS' };
}

function stepOnceBack(claim: Claim, bag: BaggageFacts, today: CalendarDay): BagStep | null {
  if (hasComplained(claim)) return null;

  const kind = wasDamaged(bag) ? 'COMPLAIN_OF_DAMAGE' : 'COMPLAIN_OF_DELAY';
  const notices = termsOf(claim).deadlines.filter(isBagNotice);
  if (notices.length === 0) return airlineHasAnswered(claim) ? null : { kind, by: null };

  const running = notices.find(notice => notice.day >= today && isNoticeToGive(claim, notice));
  if (!running) return null;
  return running.kind === 'BAG_DELAY' && wasDamaged(bag)
    ? { kind: 'COMPLAIN_WHILE_DELAY_IS_OPEN', by: running.day }
    : { kind, by: running.day };
}

/** A letter sent while the bag was missing counts for the delay, as a report at the airport does. */
export function afterEarlyComplaints(claim: Claim, deadline: Deadline): Deadline {
  const isMet =
    deadline.kind === 'BAG_DELAY' &&
    lettersToTheAirline(claim).some(({ on }) => on <= deadline.day);
  return isMet ? { ...deadline, isPrecaution: true } : deadline;
}

/** A report that the airline has answered needs no letter to back it up. */
export function isNoticeToGive(claim: Claim, { day, isPrecaution }: Deadline): boolean {
  return !hasComplained(claim, day) && !(isPrecaution && airlineHasAnswered(claim));
}

export function missedABagNotice(claim: Claim, today: CalendarDay): boolean {
  const { matter } = claim;
  if (matter.kind !== 'BAGGAGE' || matter.limits.cover !== 'MONTREAL') return false;
  return noticesOf(matter.facts, complaintsSent(claim)).some(notice => wasMissed(notice, today));
}

/** The bag's own history, which follows from its facts. */
export function bagEvents(claim: Claim, today: CalendarDay): BagEvent[] {
  const bag = bagOf(claim);
  if (!bag) return [];
  const event = (type: BagEvent['type'], on: CalendarDay | null) =>
    on !== null && { type, id: type, on };
  return present([
    event('BAG_REPORTED', bag.complainedOn),
    event('BAG_RETURNED', bag.harms.includes('LATE') ? bag.receivedOn : null),
    !bag.receivedOn && today >= lostFrom(bag) && event('BAG_LOST', lostFrom(bag)),
  ]);
}

function airlineHasAnswered(claim: Claim): boolean {
  const bag = bagOf(claim);
  return (
    bag !== null && movesOf(claim, 'REFUSED', 'AGREED').some(({ on }) => knowsOfReturn(on, bag))
  );
}

function lettersToTheAirline(claim: Claim) {
  return movesOf(claim, 'LETTER_SENT').filter(({ kind }) => goesToTheAirline(kind));
}

/** Something done on the very day that a late bag came back may have come before it. */
function knowsOfReturn(on: CalendarDay, { harms, receivedOn }: BaggageFacts): boolean {
  return !receivedOn || !harms.includes('LATE') || on > receivedOn;
}
