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
  const destination = destinationOf(step, claim.id);
  if (destination) {
    return (
      <DestinationButton {...button} destination={destination} isAllowed={allows(destination)} />
    );
  }

  const type = step.kind === 'CLOSED' ? 'REOPENED' : 'CLOSED';
  return <Button {...button} onPress={() => task.save(() => recordStep(claim.id, { type }))} />;
}
