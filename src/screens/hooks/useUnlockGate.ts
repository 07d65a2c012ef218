import { useNavigation } from '@react-navigation/native';
import { useAppState } from '../../store/hooks';
import { canEscalate } from '../../store/state';
import type { Claim } from '../../utils/claims/claim';
import { isOpeningLetter, type LetterKind } from '../../utils/claims/letterKinds';
import { usePaywall } from './usePaywall';

/** Puts the Paywall before anything that this claim needs the unlock for. */
export function useUnlockGate(claim: Claim) {
  const navigation = useNavigation();
  const isAllowed = useAppState(state => canEscalate(state, claim));
  const ifAllowed = usePaywall(isAllowed);
  const allowsLetter = (kind: LetterKind) => isAllowed || isOpeningLetter(kind);

  function openLetter(kind: LetterKind) {
    const open = () => navigation.navigate('Letter', { claimId: claim.id, kind });
    if (allowsLetter(kind)) open();
    else ifAllowed(open);
  }

  function openScreen(screen: 'Refusal' | 'Forum' | 'Courts' | 'Enforce') {
    ifAllowed(() => navigation.navigate(screen, { claimId: claim.id }));
  }

  return { isAllowed, ifAllowed, allowsLetter, openLetter, openScreen };
}
