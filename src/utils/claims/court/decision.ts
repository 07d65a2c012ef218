import type { CalendarDay } from '../../calendar/days';
import { plusPeriod } from '../../calendar/periods';
import { rulesAt } from '../../court/venues';
import { outstanding } from '../balances';
import type { Claim } from '../claim';
import { termsOf } from '../matter';
import { lastMoveOf } from '../moves';

/** A decision for the passenger that a court enforces as it stands, with the airline's last day. */
export function decisionToEnforce(claim: Claim): { on: CalendarDay; payBy: CalendarDay } | null {
  const decision = lastMoveOf(claim, 'DECIDED');
  if (!decision?.won) return null;

  const { regulatorId, forumFor } = termsOf(claim);
  const forum = forumFor(outstanding(claim));
  const wait = regulatorId && rulesAt(regulatorId).enforcesDecisionAfter;
  const binds = forum?.kind === 'REGULATOR' && forum.power === 'BINDING';
  return wait && binds ? { on: decision.on, payBy: plusPeriod(decision.on, wait) } : null;
}
