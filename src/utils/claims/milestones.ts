import type { Claim } from './claim';
import { hasReachedAirline, wasReferred } from './moves';
import { progressOf } from './progress';
import { isConceded } from './prospect';
import { isOpen, isPaid } from './status';

export type Milestone = {
  kind: 'CHECK' | 'LETTER' | 'REPLY' | 'DECISION' | 'COURT' | 'PAYMENT';
  state: 'DONE' | 'NOW' | 'AHEAD';
};

/** How far the claim has come. Once it is referred, a decision takes the place of the reply. */
export function milestonesOf(claim: Claim): Milestone[] {
  const answer = verdictSought(claim) ?? 'REPLY';
  const kinds = ['CHECK', 'LETTER', answer, 'PAYMENT'] as const;
  const passed = isPaid(claim) ? kinds.length : kinds.indexOf(awaited(claim));

  return kinds.map((kind, index) => {
    if (index < passed) return { kind, state: 'DONE' };
    return { kind, state: index === passed && isOpen(claim) ? 'NOW' : 'AHEAD' };
  });
}

/** A refusal or an offer is not the reply that the claim waits for. */
function awaited(claim: Claim): Milestone['kind'] {
  if (isConceded(claim)) return 'PAYMENT';
  return verdictSought(claim) ?? (hasReachedAirline(claim) ? 'REPLY' : 'LETTER');
}

function verdictSought(claim: Claim): 'COURT' | 'DECISION' | null {
  if (progressOf(claim).courtCase) return 'COURT';
  return wasReferred(claim) ? 'DECISION' : null;
}
