import type { Claim } from '../../claims/claim';
import type { LetterKind } from '../../claims/letterKinds';
import { hasAskedToBePaid } from '../../claims/moves';
import type { FirstStep } from '../../court/firstStep';
import { present } from '../../present';
import { canWrite } from '../availability';

/** The letter that starts what a court wants tried first. */
export function letterForFirstStep(claim: Claim, step: FirstStep): LetterKind | undefined {
  const goesToAMediator = step === 'MEDIATION' || step === 'CONCILIATION';
  const kinds: LetterKind[] = hasAskedToBePaid(claim)
    ? present([!goesToAMediator && 'BEFORE_ACTION'])
    : ['DEMAND'];
  return kinds.find(kind => canWrite(claim, kind));
}
