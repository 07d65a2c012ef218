import { setHours } from 'date-fns/setHours';
import { dayOf, noonOn, plusDays, type CalendarDay } from '../calendar/days';
import { present } from '../present';
import type { Deadline } from '../terms/terms';
import { openItems } from './balances';
import type { Claim } from './claim';
import { deadlinesOf } from './deadlines';
import { forumOpensAfter } from './forum';
import { chaseDay, isOpen } from './status';

const WARNING_DAYS = [30, 7, 1];
const REMINDER_HOUR = 10;

export type Reminder = {
  about: Deadline['kind'] | 'CHASE' | 'FORUM_OPENS';
  /** The day that it is about, and how many days before that it comes. */
  day: CalendarDay;
  daysAhead: number;
  at: Date;
};

/** Those that the claim calls for from now on, the soonest first. */
export function remindersFor(claim: Claim, now: Date): Reminder[] {
  if (!isOpen(claim)) return [];

  const chaseOn = chaseDay(claim);
  const yesterday = plusDays(dayOf(now), -1);
  const opensOn = openItems(claim).length > 0 ? forumOpensAfter(claim, yesterday) : null;
  return present([
    chaseOn !== null && reminder('CHASE', chaseOn),
    opensOn !== null && reminder('FORUM_OPENS', opensOn),
    ...deadlinesOf(claim).flatMap(deadline => warningsOf(deadline, now)),
  ])
    .filter(({ at }) => at > now)
    .sort((one, other) => one.at.getTime() - other.at.getTime());
}

/** A deadline too near for any of the usual warnings gets one on its last morning. */
function warningsOf({ kind, day }: Deadline, now: Date): Reminder[] {
  const usual = WARNING_DAYS.map(daysAhead => reminder(kind, day, daysAhead));
  return usual.some(({ at }) => at > now) ? usual : [reminder(kind, day)];
}

function reminder(about: Reminder['about'], day: CalendarDay, daysAhead = 0): Reminder {
  return { about, day, daysAhead, at: setHours(noonOn(plusDays(day, -daysAhead)), REMINDER_HOUR) };
}
