import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { decisionToEnforce } from '../../utils/claims/court/decision';
import { canSue } from '../../utils/claims/court/dispute';
import { progressOf } from '../../utils/claims/progress';
import { isOpen } from '../../utils/claims/status';
import { Row } from '../components/Row';
import { useUnlockGate } from '../hooks/useUnlockGate';

/** The way in to whichever of the court screens fits the claim. */
export function CourtRow({ claim }: { claim: Claim }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const gate = useUnlockGate(claim);
  if (progressOf(claim).courtCase) {
    return (
      <Row
        icon="gavel"
        label={t('court.case.title')}
        onPress={() => navigation.navigate('CourtCase', { claimId: claim.id })}
      />
    );
  }
  if (isOpen(claim) && decisionToEnforce(claim)) {
    return (
      <Row
        icon="gavel"
        label={t('court.enforce.title')}
        onPress={() => gate.openScreen('Enforce')}
      />
    );
  }
  if (!canSue(claim)) return null;
  return (
    <Row
      icon="gavel"
      label={t('court.title')}
      detail={t('court.entry')}
      onPress={() => gate.openScreen('Courts')}
    />
  );
}
