import { useNavigation } from '@react-navigation/native';
import { useAppState } from '../../store/hooks';
import { canEscalate } from '../../store/state';
import type { Claim } from '../../utils/claims/claim';
import type { LetterKind } from '../../utils/claims/events';

/** Sends the passenger to the Paywall in place of anything that this claim needs the unlock for. */
export function useUnlockGate(claim: Claim) {
  const navigation = useNavigation();
  const isAllowed = useAppState(state => canEscalate(state, claim));

  const ifAllowed = (action: () => void) => (isAllowed ? action() : navigation.navigate('Paywall'));
  const allowsLetter = (kind: LetterKind) => isAllowed || kind === 'DEMAND';

  function openLetter(kind: LetterKind) {
    if (allowsLetter(kind)) navigation.navigate('Letter', { claimId: claim.id, kind });
    else navigation.navigate('Paywall');
  }

  function openScreen(screen: 'Refusal' | 'Forum') {
    ifAllowed(() => navigation.navigate(screen, { claimId: claim.id }));
  }

  return { isAllowed, ifAllowed, allowsLetter, openLetter, openScreen };
}
