import { plusMonths, type CalendarDay } from '../calendar/days';
import { lastDayToAskForJudgment } from '../court/nextInCourt';
import { present } from '../present';
import { lossesAmong } from '../terms/costs';
import { earliestFirst, isBagNotice, type Deadline } from '../terms/terms';
import { afterEarlyComplaints, isNoticeToGive } from './bagClaim';
import { isFixedSumOpen, openCosts } from './balances';
import type { Claim } from './claim';
import { forumClosesOn, forumFor } from './forum';
import { termsOf } from './matter';
import { hasAskedToBePaid, wasReferred } from './moves';
import { nextStep } from './nextStep';
import { progressOf } from './progress';
import { isOpen } from './status';

const NEAR_MONTHS = 2;

/** Those that the claim has still to meet, earliest first and passed ones included. */
export function deadlinesOf(claim: Claim): Deadline[] {
  if (!isOpen(claim)) return [];

  // Filing meets every time limit, and leaves only the court's own.
  const { courtCase } = progressOf(claim);
  if (courtCase) {
    const day = lastDayToAskForJudgment(courtCase);
    return day ? [{ kind: 'JUDGMENT', day }] : [];
  }

  const forum = forumFor(claim);
  const closesOn = forum && forumClosesOn(claim, forum);
  const all = earliestFirst([
    ...termsOf(claim).deadlines.map(deadline => afterEarlyComplaints(claim, deadline)),
    closesOn !== null && { kind: 'FORUM', day: closesOn },
  ]);
  return all.filter(deadline => isStillToMeet(claim, deadline));
}

/** The earliest that can still be met. Its own day is in time. */
export function nextDeadline(deadlines: Deadline[], today: CalendarDay): Deadline | undefined {
  return deadlines.find(({ day }) => day >= today);
}

/** The next, or once all have passed, the last. */
export function leadingDeadline(deadlines: Deadline[], today: CalendarDay): Deadline | undefined {
  return nextDeadline(deadlines, today) ?? deadlines.at(-1);
}

/** Those to warn of: the near ones first, then those that have passed, the latest first. */
export function pressingDeadlines(claim: Claim, today: CalendarDay): Deadline[] {
  const deadlines = deadlinesOf(claim);
  const horizon = plusMonths(today, NEAR_MONTHS);
  const near = deadlines.filter(({ day }) => day >= today && day <= horizon);
  const passed = deadlines.filter(({ day, isPrecaution }) => day < today && !isPrecaution);
  // One complaint meets both of a bag's periods, so only the nearer calls for a warning.
  const [, laterNotice] = near.filter(isBagNotice);
  return [...near.filter(deadline => deadline !== laterNotice), ...passed.reverse()];
}

function isStillToMeet(claim: Claim, deadline: Deadline): boolean {
  switch (deadline.kind) {
    case 'NOTIFY':
      return !hasAskedToBePaid(claim);
    case 'ASK':
      return !hasAskedToBePaid(claim) && isFixedSumOpen(claim);
    case 'BAG_DAMAGE':
    case 'BAG_DELAY':
      return isNoticeToGive(claim, deadline);
    case 'FURTHER_LOSS':
      return lossesAmong(openCosts(claim)).length > 0;
    case 'FORUM':
      return !wasReferred(claim);
    case 'COURT':
    case 'JUDGMENT':
      return true;
  }
}

/** The day to chase, or a near deadline if that comes first: what a passenger must not forget. */
export function nextDayToAct(claim: Claim, today: CalendarDay): CalendarDay | null {
  const step = nextStep(claim, today);
  const days = present([
    'until' in step && step.until,
    nextDeadline(pressingDeadlines(claim, today), today)?.day,
  ]);
  return days.sort()[0] ?? null;
}
