import { useNavigation } from '@react-navigation/native';
import { useAppState } from '../../store/hooks';
import { canEscalate } from '../../store/state';
import type { Claim } from '../../utils/claims/claim';
import { isOpeningLetter, type LetterKind } from '../../utils/claims/letterKinds';
import type { Destination } from '../navigation/routes';
import { usePaywall } from './usePaywall';

const GATED_SCREENS = ['Refusal', 'Forum', 'Courts', 'Enforce'] as const;
type GatedScreen = (typeof GATED_SCREENS)[number];

/** Puts the Paywall before anything that this claim needs the unlock for. */
export function useUnlockGate(claim: Claim) {
  const navigation = useNavigation();
  const isAllowed = useAppState(state => canEscalate(state, claim));
  const ifAllowed = usePaywall(isAllowed);
  const allowsLetter = (kind: LetterKind) => isAllowed || isOpeningLetter(kind);

  function allows([screen, params]: Destination): boolean {
    if (screen === 'Letter') return allowsLetter(params.kind);
    return isAllowed || !GATED_SCREENS.some(gated => gated === screen);
  }

  function open(destination: Destination) {
    const go = () => navigation.navigate(...destination);
    if (allows(destination)) go();
    else ifAllowed(go);
  }

  const openLetter = (kind: LetterKind) => open(['Letter', { claimId: claim.id, kind }]);
  const openScreen = (screen: GatedScreen) => open([screen, { claimId: claim.id }]);

  return { isAllowed, ifAllowed, allows, allowsLetter, openLetter, openScreen };
}
