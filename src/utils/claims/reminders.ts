import { set } from 'date-fns/set';
import { noonOn, plusDays, type CalendarDay } from '../calendar/days';
import { present } from '../present';
import type { Claim } from './claim';
import { chaseDay, currentDeadline } from './dates';
import { forumClosesOn, forumFor } from './forum';
import { isOpen, movesOf, wasReferred } from './history';

const WARNING_DAYS = 30;

export type Reminder = {
  kind: 'CHASE' | 'DEADLINE' | 'COURT_DEADLINE' | 'FORUM_WINDOW';
  at: Date;
  /** The day that the reminder is about. */
  day: CalendarDay;
};

/** Every reminder that this claim calls for, past ones included. */
export function remindersFor(claim: Claim, intervalDays: number): Reminder[] {
  if (!isOpen(claim)) return [];

  const deadline = currentDeadline(claim);
  const { courtDeadline } = claim.verdict;
  const forum = wasReferred(claim) ? null : forumFor(claim);
  const forumCloses = forum && forumClosesOn(claim, forum);
  return present([
    chaseReminder(claim, intervalDays),
    deadline !== courtDeadline && warning('DEADLINE', deadline),
    warning('COURT_DEADLINE', courtDeadline),
    forumCloses ? warning('FORUM_WINDOW', forumCloses) : null,
  ]);
}

/** It comes at the time of day when the step was recorded, when the passenger was free to act. */
function chaseReminder(claim: Claim, intervalDays: number): Reminder | null {
  const day = chaseDay(claim, intervalDays);
  const move = movesOf(claim).at(-1);
  if (!day || !move) return null;
  const recorded = new Date(move.at);
  const at = set(noonOn(day), { hours: recorded.getHours(), minutes: recorded.getMinutes() });
  return { kind: 'CHASE', at, day };
}

function warning(kind: Reminder['kind'], day: CalendarDay): Reminder {
  return { kind, at: noonOn(plusDays(day, -WARNING_DAYS)), day };
}
