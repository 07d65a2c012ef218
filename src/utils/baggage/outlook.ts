import type { CalendarDay } from '../calendar/days';
import type { ComplaintSent } from '../terms/standing';
import { checkBaggage } from './rules/checkBaggage';
import { wasDamaged, type BaggageFacts } from './rules/facts';
import { isLost, lostFrom, noticesOf } from './rules/notices';

/** The one thing that a result leads with, and the day that it turns on. */
export type Outlook =
  | { kind: 'UNCONFIRMED' | 'LOST' }
  | {
      kind: 'MISSING' | 'WRITE_BY' | 'CLAIM_BY' | 'NOTICE_MISSED' | 'OUT_OF_TIME';
      day: CalendarDay;
    };

export function outlookFor(
  facts: BaggageFacts,
  today: CalendarDay,
  letters: ComplaintSent[] = [],
): Outlook {
  const verdict = checkBaggage(facts, today, letters);
  if (verdict.cover === 'UNCONFIRMED') return { kind: 'UNCONFIRMED' };
  if (today > verdict.sueBy) return { kind: 'OUT_OF_TIME', day: verdict.sueBy };
  if (verdict.lost) return { kind: 'LOST' };
  if (!verdict.complainBy) return { kind: 'MISSING', day: lostFrom(facts) };
  if (verdict.barred) return { kind: 'NOTICE_MISSED', day: verdict.complainBy };

  const running = noticesOf(facts).find(({ by }) => by >= today);
  return running ? { kind: 'WRITE_BY', day: running.by } : { kind: 'CLAIM_BY', day: verdict.sueBy };
}

export function isTooLate({ kind }: Outlook): boolean {
  return kind === 'NOTICE_MISSED' || kind === 'OUT_OF_TIME';
}

export type BagState = 'MISSING' | 'LOST' | 'LATE' | 'DAMAGED';

export function bagStateOf(facts: BaggageFacts, today: CalendarDay): BagState {
  if (!facts.receivedOn) return isLost(facts, today) ? 'LOST' : 'MISSING';
  return wasDamaged(facts) ? 'DAMAGED' : 'LATE';
}
