import type { CalendarDay } from '../../calendar/days';
import type { BaggageFacts } from './facts';
import { limitsFor, type MontrealLimits } from './limits';
import { isLost, noticesOf, wasMissed } from './notices';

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
export function checkBaggage(facts: BaggageFacts, today: CalendarDay): BaggageVerdict {
  const limits = limitsFor(facts, 'baggageSdr');
  if (limits.cover === 'UNCONFIRMED') return limits;

  const notices = noticesOf(facts);
  const missedEveryNotice = notices.length > 0 && notices.every(one => wasMissed(one, today));
  return {
    ...limits,
    complainBy: notices[0]?.by ?? null,
    lost: isLost(facts, today),
    barred: today > limits.sueBy || missedEveryNotice,
  };
}
