import { useActions, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import type { NextStep } from '../../utils/claims/nextStep';
import { Button, type ButtonProps } from '../components/Button';
import type { Task } from '../hooks/useTask';
import { useUnlockGate } from '../hooks/useUnlockGate';
import { DestinationButton } from '../navigation/DestinationButton';
import { destinationOf } from './destinationOf';

type Props = Pick<ButtonProps, 'look'> & { claim: Claim; step: NextStep; task: Task };

export function StepButton({ claim, step, task, look }: Props) {
  const { t } = useWords();
  const { recordStep } = useActions();
  const { allows } = useUnlockGate(claim);
  if (step.kind === 'PAID') return null;

  const button = { label: t(`steps.${step.kind}.action`), look, busy: task.busy };
  const record = (type: 'CLOSED' | 'REOPENED') => task.save(() => recordStep(claim.id, { type }));
  if (step.kind === 'LOST_IN_COURT') return <Button {...button} onPress={() => record('CLOSED')} />;
  if (step.kind === 'CLOSED') return <Button {...button} onPress={() => record('REOPENED')} />;

  const destination = destinationOf(step, claim.id);
  return (
    destination && (
      <DestinationButton {...button} destination={destination} isAllowed={allows(destination)} />
    )
  );
}
