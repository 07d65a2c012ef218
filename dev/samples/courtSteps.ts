import type { ClaimStep } from '../../src/utils/claims/events';
import type { CourtAnswers } from '../../src/utils/court/courtAnswers';
import type { CourtStep, Filing } from '../../src/utils/court/courtSteps';
import { ENGLAND, type Venue } from '../../src/utils/court/venues';

/** For a claim's extras. */
export function livingIn(home: Venue, answers: Partial<CourtAnswers> = {}) {
  return {
    courtAnswers: { home, includesChild: false, wasOutward: false, charges: [], ...answers },
  };
}

export function inCourt(step: CourtStep): ClaimStep {
  return { type: 'COURT', step };
}

/** Through Money Claim Online, with no fee or interest, unless told otherwise. */
export function filed(changes: Partial<Filing> = {}): ClaimStep {
  return inCourt({
    kind: 'FILED',
    venue: ENGLAND,
    procedure: 'MONEY_CLAIM_ONLINE',
    courtName: '',
    number: '',
    fee: null,
    interest: null,
    ...changes,
  });
}
