import type { MontrealMatter } from '../../baggage/matters';
import { lastDayToSue } from '../../baggage/rules/limits';
import type { CourtAnswers } from '../../court/courtAnswers';
import type { Dispute } from '../../court/openCourts';
import type { FlightMatter } from '../../flight/flightMatter';
import { checkFlight } from '../../flight/rules/checkFlight';
import { isCovered } from '../../flight/rules/verdict';
import type { Regime } from '../../law/regime';
import { lossesAmong } from '../../terms/costs';
import { openCosts } from '../balances';
import type { Claim } from '../claim';
import { matterInDispute } from '../matterInDispute';

/** What the law behind a claim says about taking it to court. */
type CauseOfAction = Pick<Dispute, 'laws' | 'montrealDeadline'> & {
  /** Whether the ticket ends where the journey began. Null until the passenger has said. */
  endsAtStart: boolean | null;
  isWeak: boolean;
};

export function causeOfAction(claim: Claim): CauseOfAction {
  const matter = matterInDispute(claim);
  switch (matter.kind) {
    case 'FLIGHT': {
      const { facts, verdict, costsOnly } = matter;
      const claimsLosses = lossesAmong(openCosts(claim)).length > 0;
      return {
        laws: regimesCovering(matter),
        montrealDeadline: claimsLosses ? lastDayToSue(facts.flightDate) : null,
        endsAtStart: false,
        isWeak: verdict.eligible && !costsOnly && verdict.strength === 'WEAK',
      };
    }
    case 'BAGGAGE':
    case 'DELAY_LOSS':
      return underMontreal(matter, claim.courtAnswers);
  }
}

function underMontreal(
  { facts, limits }: MontrealMatter,
  courtAnswers: CourtAnswers,
): CauseOfAction {
  const wasAskedInTheCheck = facts.returnTicket || facts.homeward;
  return {
    laws: limits.cover === 'MONTREAL' ? ['MONTREAL'] : [],
    montrealDeadline: limits.cover === 'MONTREAL' ? limits.sueBy : null,
    endsAtStart: wasAskedInTheCheck ? facts.returnTicket : courtAnswers.wasOutward,
    isWeak: false,
  };
}

function regimesCovering({ facts, verdict: { regime } }: FlightMatter): Regime[] {
  const otherLaw = regime === 'EU' ? 'UK' : 'EU';
  // Each court has its own time limit, so this is judged before any has run.
  const other = checkFlight({ ...facts, chosenLaw: otherLaw }, facts.flightDate);
  return isCovered(other) && other.regime === otherLaw ? [regime, otherLaw] : [regime];
}
