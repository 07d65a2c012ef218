import { isOnlyFurtherLossOpen } from '../baggage/rules/furtherLoss';
import { furtherLossOn } from '../baggage/withFurtherLoss';
import { isFixedSumOpen, openCosts } from './balances';
import type { Claim } from './claim';
import type { Matter } from './matter';

export function claimsOnlyFurtherLoss(claim: Claim): boolean {
  return isOnlyFurtherLossOpen({
    isFixedSumOpen: isFixedSumOpen(claim),
    openCosts: openCosts(claim),
  });
}

/** A flight claim with only further loss left open goes on as a claim for that loss alone. */
export function matterInDispute(claim: Claim): Matter {
  const { matter } = claim;
  return matter.kind === 'FLIGHT' && claimsOnlyFurtherLoss(claim)
    ? furtherLossOn(matter.facts)
    : matter;
}
