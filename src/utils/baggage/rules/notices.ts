import { plusDays, type CalendarDay } from '../../calendar/days';
import { present } from '../../present';
import type { BaggageFacts } from './facts';

/** Article 31(2). The day of receipt is not counted, and no weekend extends a period. */
export const NOTICE_DAYS = { DAMAGE: 7, DELAY: 21 };
/** Article 17(3): a bag can be claimed as lost once this many days have fully passed. */
const DAYS_UNTIL_LOST = 21;

/** A written complaint that the Convention demands, on pain of losing that part of the claim. */
export type Notice = {
  of: keyof typeof NOTICE_DAYS;
  by: CalendarDay;
  /** The first complaint that met it. */
  givenOn: CalendarDay | null;
};

/** The shortest first. None runs until the bag is back. `sentOn` are the days of later letters. */
export function noticesOf(facts: BaggageFacts, sentOn: CalendarDay[] = []): Notice[] {
  const { harms, receivedOn, complainedOn, damageReportedOn } = facts;
  if (!receivedOn) return [];

  const notice = (of: Notice['of'], complaints: CalendarDay[]): Notice => {
    const by = plusDays(receivedOn, NOTICE_DAYS[of]);
    return { of, by, givenOn: complaints.find(day => day <= by) ?? null };
  };
  // A complaint made while the bag was missing counts for the delay (C-292/24), but cannot have
  // been about damage that nobody had yet seen.
  const complaints = present([complainedOn, damageReportedOn, ...sentOn]).sort();
  const sinceReceipt = complaints.filter(day => day >= receivedOn);
  return present([
    wasDamaged(facts) && notice('DAMAGE', sinceReceipt),
    harms.includes('LATE') && notice('DELAY', complaints),
  ]);
}

export function wasMissed({ by, givenOn }: Notice, today: CalendarDay): boolean {
  return !givenOn && today > by;
}

/** Missing items count as damage (C-258/16). */
export function wasDamaged({ harms }: Pick<BaggageFacts, 'harms'>): boolean {
  return harms.includes('DAMAGED') || harms.includes('ITEMS_MISSING');
}

export function lostFrom({ dueOn, flightDate }: BaggageFacts): CalendarDay {
  return plusDays(dueOn ?? flightDate, DAYS_UNTIL_LOST + 1);
}

export function isLost(facts: BaggageFacts, today: CalendarDay): boolean {
  return !facts.receivedOn && (facts.lossAdmitted || today >= lostFrom(facts));
}
