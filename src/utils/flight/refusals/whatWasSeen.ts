import { isTestedOnTheDay, type Ground, type SeenOnTheDay } from '../../terms/grounds';
import type { Standing } from '../../terms/standing';

/** What the passenger is sure they saw, as far as it speaks against this cause. */
export function whatWasSeen({ seenOnTheDay }: Standing, cause: Ground): (keyof SeenOnTheDay)[] {
  if (!isTestedOnTheDay(cause)) return [];
  return (['othersLeft', 'earlierSeat'] as const).filter(sight => seenOnTheDay?.[sight]);
}
