import { useToday } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import type { LetterKind } from '../../utils/claims/letterKinds';
import { lacksDetailsFor } from '../../utils/claims/missingDetails';
import { lettersForToday } from '../../utils/letters/availability';
import { useUnlockGate } from './useUnlockGate';

/** The kind of letter to write to the airline today, if there is one ready to go. */
export function useCurrentLetter(claim: Claim): LetterKind | undefined {
  const { allowsLetter } = useUnlockGate(claim);
  const kind = lettersForToday(claim, useToday()).find(allowsLetter);
  return kind && !lacksDetailsFor(claim, kind) ? kind : undefined;
}
