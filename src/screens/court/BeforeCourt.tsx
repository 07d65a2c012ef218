import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useToday, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { frenchMediationOf } from '../../utils/claims/court/attempts';
import { decisionToEnforce } from '../../utils/claims/court/decision';
import { canSue, hasUnpaidRefund } from '../../utils/claims/court/dispute';
import { progressOf } from '../../utils/claims/progress';
import { isOpen } from '../../utils/claims/status';
import type { FirstStep, Readiness } from '../../utils/court/firstStep';
import { Notice } from '../components/Notice';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useUnlockGate } from '../hooks/useUnlockGate';
import type { Tone } from '../theme/colors';

type Props = { claim: Claim };

const TONES: Record<Readiness['status'], Tone> = {
  READY: 'good',
  READY_UNTIL: 'good',
  EXCUSED: 'good',
  ADVISED: 'info',
  UNKNOWN: 'info',
  UNDER_WAY: 'warning',
  WAIT: 'warning',
  TO_DO: 'warning',
  TO_DO_BY: 'warning',
  MISSED: 'danger',
};

export function FirstStepNotice({
  step,
  readiness,
  children,
}: {
  step: FirstStep;
  readiness: Readiness;
  children?: ReactNode;
}) {
  const words = useWords();
  const date = 'day' in readiness ? words.day(readiness.day) : undefined;
  const text = `${words.t(`courts.first.${step}`)} ${words.t(`courts.readiness.${readiness.status}`, { date })}`;
  return (
    <Notice tone={TONES[readiness.status]} text={text}>
      {children}
    </Notice>
  );
}

export function FrenchRulesNotice({ claim }: Props) {
  const { t } = useWords();
  const readiness = frenchMediationOf(claim, useToday());
  if (!readiness) return null;
  return (
    <FirstStepNotice step="MEDIATION" readiness={readiness}>
      <Text variant="small">{t('courts.procedures.ASSIGNATION.how')}</Text>
    </FirstStepNotice>
  );
}

export function CardIssuerNotice({ claim }: Props) {
  const { t } = useWords();
  return hasUnpaidRefund(claim) ? <Notice tone="info" text={t('court.cardIssuer')} /> : null;
}

/** The way in to whichever of the court screens fits the claim. */
export function CourtRow({ claim }: Props) {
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
