import { plusDays, type CalendarDay } from '../../calendar/days';
import { present } from '../../present';
import type { ComplaintSent } from '../../terms/standing';
import { wasDamaged, type BaggageFacts } from './facts';

/** Article 31(2). The day of receipt is not counted, and no weekend extends a period. */
const NOTICE_DAYS = { DAMAGE: 7, DELAY: 21 };
/** Article 17(3): a bag can be claimed as lost once this many days have fully passed. */
const DAYS_UNTIL_LOST = 21;

/** A written complaint that the Convention demands, on pain of losing that part of the claim. */
export type Notice = {
  of: keyof typeof NOTICE_DAYS;
  by: CalendarDay;
  /** The first complaint that met it. */
  givenOn: CalendarDay | null;
};

/** The shortest first. None runs until the bag is back. */
export function noticesOf(facts: BaggageFacts, letters: ComplaintSent[] = []): Notice[] {
  const { harms, receivedOn, complainedOn, damageReportedOn = complainedOn } = facts;
  if (!receivedOn) return [];

  const notice = (of: Notice['of'], complaints: CalendarDay[]): Notice => {
    const by = plusDays(receivedOn, NOTICE_DAYS[of]);
    return { of, by, givenOn: complaints.sort().find(day => day <= by) ?? null };
  };
  // A complaint made while the bag was missing counts for the delay (C-292/24), but cannot have
  // been about damage that nobody had yet seen.
  const ofDelay = present([complainedOn, damageReportedOn, ...letters.map(({ on }) => on)]);
  const ofDamage = present([
    damageReportedOn,
    ...letters.map(({ on, tellsOfDamage }) => tellsOfDamage && on),
  ]);
  return present([
    wasDamaged(facts) &&
      notice(
        'DAMAGE',
        ofDamage.filter(day => day >= receivedOn),
      ),
    harms.includes('LATE') && notice('DELAY', ofDelay),
  ]);
}

/** Only a report meets a notice so far, and there is still time to write as well. */
export function restsOnAReport(
  facts: BaggageFacts,
  letters: ComplaintSent[],
  today: CalendarDay,
): boolean {
  return letters.length === 0 && noticesOf(facts).some(({ givenOn, by }) => givenOn && today <= by);
}

export function wasMissed({ by, givenOn }: Notice, today: CalendarDay): boolean {
  return !givenOn && today > by;
}

export function missedEvery(notices: Notice[], today: CalendarDay): boolean {
  return notices.length > 0 && notices.every(notice => wasMissed(notice, today));
}

/** The seven days for damage end first, so they are the ones missed while the delay is still open. */
export function missedOnlyDamage(notices: Notice[], today: CalendarDay): boolean {
  return notices.some(notice => wasMissed(notice, today)) && !missedEvery(notices, today);
}

export function lostFrom({ dueOn, flightDate }: BaggageFacts): CalendarDay {
  return plusDays(dueOn ?? flightDate, DAYS_UNTIL_LOST + 1);
}

export function isLost(facts: BaggageFacts, today: CalendarDay): boolean {
  return !facts.receivedOn && (facts.lossAdmitted || today >= lostFrom(facts));
}
