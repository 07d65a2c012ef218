import type { ReactNode } from 'react';
import { useToday, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { frenchMediationOf } from '../../utils/claims/court/attempts';
import { hasUnpaidRefund } from '../../utils/claims/court/dispute';
import { progressOf } from '../../utils/claims/progress';
import { isOpen } from '../../utils/claims/status';
import { outcomeOf } from '../../utils/court/courtCase';
import type { FirstStep, Readiness } from '../../utils/court/firstStep';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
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

export function TellTheCourtNotice({ claim }: Props) {
  const { t } = useWords();
  const { courtCase } = progressOf(claim);
  const isLeftRunning = courtCase && !isOpen(claim) && outcomeOf(courtCase) !== 'LOST';
  return isLeftRunning ? <Notice tone="info" text={t('court.tellTheCourt')} /> : null;
}
