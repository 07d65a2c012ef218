import { daysBetween, earlierOf } from '../calendar/days';
import { outcomeOf } from '../court/courtCase';
import type { Strength } from '../law/strength';
import { isFixedSumOpen, received } from './balances';
import type { Claim } from './claim';
import { isCompensation } from './items';
import { strengthOf } from './matter';
import { lastMoveOf } from './moves';
import { progressOf } from './progress';
import { isOpen, isPaid } from './status';

/** What the claim's headline sum stands for: money to expect, to hope for, or already decided. */
export type Prospect = Strength | 'PAID' | 'PART_PAID' | 'UNPAID';

export function prospectOf(claim: Claim): Prospect {
  if (isPaid(claim)) return 'PAID';
  if (!isOpen(claim)) return received(claim).length > 0 ? 'PART_PAID' : 'UNPAID';
  if (wasLost(claim)) return 'WEAK';

  const isInDoubt = isFixedSumOpen(claim) && !isConceded(claim);
  return (isInDoubt && strengthOf(claim.matter)) || 'STRONG';
}

/** The airline has agreed to pay, or was told to. Agreeing to a meal concedes no fixed sum. */
export function isConceded(claim: Claim): boolean {
  const { courtCase } = progressOf(claim);
  const outcome = courtCase && outcomeOf(courtCase);
  if (outcome) return outcome === 'WON';

  const answer = lastMoveOf(claim, 'AGREED', 'REFUSED', 'DECIDED');
  if (answer?.type === 'DECIDED') return answer.won;
  return (
    answer?.type === 'AGREED' && (answer.covers.some(isCompensation) || !isFixedSumOpen(claim))
  );
}

/** Whatever we rated it, a claim that has been judged and turned down is a long shot. */
function wasLost(claim: Claim): boolean {
  const { courtCase } = progressOf(claim);
  const lostInCourt = courtCase !== undefined && outcomeOf(courtCase) === 'LOST';
  return (lostInCourt || lastMoveOf(claim, 'DECIDED')?.won === false) && !isConceded(claim);
}

/** From the first step to the last payment. */
export function daysUntilPaid(claim: Claim): number {
  const { moves, payments } = progressOf(claim);
  const began = earlierOf(claim.createdOn, moves[0]?.on ?? claim.createdOn);
  return Math.max(0, daysBetween(began, payments.at(-1)?.on ?? began));
}
