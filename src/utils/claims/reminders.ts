import { lostFrom } from '../baggage/rules/notices';
import { compareDays, plusDays, type CalendarDay } from '../calendar/days';
import { dayIn, instantIn } from '../calendar/timeZones';
import { courtDaysOf, type CourtDay } from '../court/nextInCourt';
import { present } from '../present';
import { isBagNotice, type Deadline } from '../terms/terms';
import { bagOf } from './bagClaim';
import { openItems } from './balances';
import { awaitsOutcome, rebookingDueOn } from './beforeTheDay';
import type { Claim } from './claim';
import { deadlinesOf } from './deadlines';
import { forumOpensAfter } from './forum';
import { progressOf } from './progress';
import { chaseDay, isOpen } from './status';

const WARNING_DAYS = [30, 7, 1];
const BAG_WARNING_DAYS = [7, 3, 1, 0];
/** The seven days for damage can run out unnoticed, so while a bag is missing we ask every six. */
const DAYS_BEFORE_LOST_TO_ASK = [18, 12, 6];
const SITTING_WARNING_DAYS = [7, 1];
const REMINDER_TIME = '10:00';

type Occasion = {
  about:
    | Deadline['kind']
    | 'CHASE'
    | 'FORUM_OPENS'
    | CourtDay['about']
    | 'BAG_BACK'
    | 'BAG_LOST'
    | 'REBOOKING'
    | 'OUTCOME';
  /** The day that it is about, and how many days before that it comes. */
  day: CalendarDay;
  daysAhead: number;
  comesOn: CalendarDay;
};

export type Reminder = Occasion & { at: Date };

/** Those that the claim calls for from now on, the soonest first. */
export function remindersFor(claim: Claim, now: Date, timeZone: string): Reminder[] {
  if (!isOpen(claim)) return [];

  const timeOn = (day: CalendarDay) => instantIn(timeZone, day, REMINDER_TIME);
  const today = dayIn(timeZone, now);
  const lastGone = timeOn(today) <= now ? today : plusDays(today, -1);

  const chaseOn = chaseDay(claim);
  const opensOn = openItems(claim).length > 0 ? forumOpensAfter(claim, lastGone) : null;
  return present([
    chaseOn !== null && reminder('CHASE', chaseOn),
    opensOn !== null && reminder('FORUM_OPENS', opensOn),
    ...whileTheBagIsMissing(claim),
    ...aroundTheFlight(claim),
    ...courtReminders(claim, lastGone),
    ...deadlinesOf(claim).flatMap(deadline => warningsOf(deadline, lastGone)),
  ])
    .filter(({ comesOn }) => comesOn > lastGone)
    .sort((one, other) => compareDays(one.comesOn, other.comesOn))
    .map(occasion => ({ ...occasion, at: timeOn(occasion.comesOn) }));
}

function courtReminders(claim: Claim, lastGone: CalendarDay): Occasion[] {
  const { courtCase } = progressOf(claim);
  // A claim for a missing bag stays open after its judgment is paid.
  if (!courtCase || openItems(claim).length === 0) return [];
  return courtDaysOf(courtCase).flatMap(({ about, day }) => {
    const isSitting = about === 'MEDIATION' || about === 'HEARING';
    return warnings(about, day, isSitting ? SITTING_WARNING_DAYS : [0], lastGone);
  });
}

function warningsOf(deadline: Deadline, lastGone: CalendarDay): Occasion[] {
  const days = isBagNotice(deadline) ? BAG_WARNING_DAYS : WARNING_DAYS;
  return warnings(deadline.kind, deadline.day, days, lastGone);
}

/** A day too near for any of its usual warnings gets one on its own morning. */
function warnings(
  about: Occasion['about'],
  day: CalendarDay,
  usualDaysAhead: number[],
  lastGone: CalendarDay,
): Occasion[] {
  const usual = usualDaysAhead.map(daysAhead => reminder(about, day, daysAhead));
  return usual.some(({ comesOn }) => comesOn > lastGone) ? usual : [reminder(about, day)];
}

function aroundTheFlight(claim: Claim): Occasion[] {
  const dueOn = rebookingDueOn(claim);
  return present([
    dueOn !== null && reminder('REBOOKING', dueOn),
    awaitsOutcome(claim) && reminder('OUTCOME', plusDays(claim.journey.flightDate, 1)),
  ]);
}

function whileTheBagIsMissing(claim: Claim): Occasion[] {
  const bag = bagOf(claim);
  if (!bag || bag.receivedOn || bag.lossAdmitted) return [];
  const day = lostFrom(bag);
  return [
    ...DAYS_BEFORE_LOST_TO_ASK.map(daysAhead => reminder('BAG_BACK', day, daysAhead)),
    reminder('BAG_LOST', day),
  ];
}

function reminder(about: Occasion['about'], day: CalendarDay, daysAhead = 0): Occasion {
  return { about, day, daysAhead, comesOn: plusDays(day, -daysAhead) };
}
