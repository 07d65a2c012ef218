import { bagStateOf } from '../baggage/outlook';
import { wasLeftToFindAWay } from '../baggage/rules/furtherLoss';
import type { CalendarDay } from '../calendar/days';
import { LOSS_KINDS, type CostKind } from '../terms/costs';
import type { Claim } from './claim';
import { termsOf } from './matter';

/** The kinds of cost that can be added to this claim today. */
export function costKindsOn(claim: Claim, today: CalendarDay): CostKind[] {
  const tooEarly = kindsNotYetOpen(claim, today);
  return termsOf(claim).costKinds.filter(kind => !tooEarly.includes(kind));
}

function kindsNotYetOpen({ matter, costs }: Claim, today: CalendarDay): readonly CostKind[] {
  switch (matter.kind) {
    case 'FLIGHT': {
      // Only their own tickets tell us that they arrived late, and did not give up the trip.
      const madeOwnWay = costs.some(({ kind }) => kind === 'REPLACEMENT');
      return wasLeftToFindAWay(matter.facts) && !madeOwnWay ? LOSS_KINDS : [];
    }
    case 'BAGGAGE':
      return bagStateOf(matter.facts, today) === 'MISSING' ? ['CONTENTS'] : [];
    case 'DELAY_LOSS':
      return [];
  }
}
