import type { CalendarDay } from '../../calendar/days';
import type { ComplaintSent } from '../../terms/standing';
import type { BaggageFacts } from './facts';
import { limitsForBags, type MontrealLimits } from './limits';
import { isLost, missedEvery, noticesOf } from './notices';

export type BaggageVerdict =
  | { cover: 'UNCONFIRMED' }
  | (MontrealLimits & {
      /** The end of the earliest notice period. Null while none runs. */
      complainBy: CalendarDay | null;
      lost: boolean;
      /** Every harm is out of time. */
      barred: boolean;
    });

/** Where a passenger stands on `today` over a checked bag that was late, lost or damaged. */
export function checkBaggage(
  facts: BaggageFacts,
  today: CalendarDay,
  letters: ComplaintSent[] = [],
): BaggageVerdict {
  const limits = limitsForBags(facts);
  if (limits.cover === 'UNCONFIRMED') return limits;

  const notices = noticesOf(facts, letters);
  return {
    ...limits,
    complainBy: notices[0]?.by ?? null,
    lost: isLost(facts, today),
    barred: today > limits.sueBy || missedEvery(notices, today),
  };
}
