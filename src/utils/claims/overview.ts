import { compareDays, type CalendarDay } from '../calendar/days';
import { totalByCurrency, type Money } from '../money/money';
import { outstanding, received } from './balances';
import type { Claim } from './claim';
import { pressingDeadlines } from './deadlines';
import { isWaiting, nextStep } from './nextStep';
import { progressOf } from './progress';
import { chaseDay, isOpen } from './status';

const GROUPS = ['NEEDS_YOU', 'WAITING', 'FINISHED'] as const;
export type Group = (typeof GROUPS)[number];

/** Within a group, a lower rank comes first, and within a rank an earlier day. */
type Placed = { claim: Claim; group: Group; rank: number; day: CalendarDay };

/** The groups that have any claims, each with its most urgent first. */
export function groupClaims(
  claims: Claim[],
  today: CalendarDay,
): { group: Group; claims: Claim[] }[] {
  const placed = claims
    .map(claim => place(claim, today))
    .sort(
      (one, other) =>
        one.rank - other.rank ||
        compareDays(one.day, other.day) ||
        compareDays(other.claim.createdAt, one.claim.createdAt),
    );
  return GROUPS.map(group => ({
    group,
    claims: placed.filter(one => one.group === group).map(({ claim }) => claim),
  })).filter(({ claims: inGroup }) => inGroup.length > 0);
}

function place(claim: Claim, today: CalendarDay): Placed {
  if (!isOpen(claim)) return { claim, group: 'FINISHED', rank: 0, day: today };

  const [deadline] = pressingDeadlines(claim, today);
  if (deadline && deadline.day >= today)
    return { claim, group: 'NEEDS_YOU', rank: 0, day: deadline.day };

  const step = nextStep(claim, today);
  if ('until' in step) return { claim, group: 'WAITING', rank: 0, day: step.until };
  if (isWaiting(step)) return { claim, group: 'WAITING', rank: 1, day: today };

  const neededSince = chaseDay(claim) ?? progressOf(claim).turn?.on ?? claim.createdOn;
  return { claim, group: 'NEEDS_YOU', rank: deadline ? 1 : 2, day: neededSince };
}

export function overallTotals(claims: Claim[]): { waiting: Money[]; paid: Money[] } {
  return {
    waiting: totalByCurrency(claims.filter(isOpen).flatMap(outstanding)),
    paid: totalByCurrency(claims.flatMap(received)),
  };
}

/** The figure that stands for a claim: what is waiting, or once it has ended, what came of it. */
export function headlineSums(claim: Claim): Money[] {
  const paid = received(claim);
  return !isOpen(claim) && paid.length > 0 ? paid : outstanding(claim);
}
