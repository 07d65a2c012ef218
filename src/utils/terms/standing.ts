import type { CalendarDay } from '../calendar/days';
import type { Cost } from './costs';
import type { Ground, SeenOnTheDay } from './grounds';

/** A letter to the airline about a bag. */
export type ComplaintSent = { on: CalendarDay; tellsOfDamage: boolean };

/** All that the law of a matter knows of how far its claim has come. */
export type Standing = {
  today: CalendarDay;
  isFixedSumOpen: boolean;
  /** Those not yet repaid in full. */
  openCosts: Cost[];
  /** When the airline is first known to have had the claim. */
  askedOn: CalendarDay | undefined;
  /** Of every refusal so far, oldest first. */
  groundsGiven: Ground[];
  /** As the passenger last told it. */
  seenOnTheDay?: SeenOnTheDay;
  complaintsSent: ComplaintSent[];
};
