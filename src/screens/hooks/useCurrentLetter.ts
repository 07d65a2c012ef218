import { useToday } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import type { LetterKind } from '../../utils/claims/letterKinds';
import { lettersForToday } from '../../utils/letters/availability';
import { useUnlockGate } from './useUnlockGate';

/** The kind of letter to write to the airline today, if there is any. */
export function useCurrentLetter(claim: Claim): LetterKind | undefined {
  const { allowsLetter } = useUnlockGate(claim);
  return lettersForToday(claim, useToday()).find(allowsLetter);
}
