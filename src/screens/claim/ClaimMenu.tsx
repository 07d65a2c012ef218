import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useActions, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { describeEvent } from '../../utils/claims/describe';
import { isOpen, undoableEvent } from '../../utils/claims/history';
import { canMoveTo } from '../../utils/claims/transitions';
import { Stack } from '../components/Layout';
import { Row } from '../components/Row';
import { Question, Sheet } from '../components/Sheet';
import type { Task } from '../hooks/useTask';
import type { StackNavigation } from '../navigation/routes';

type Props = { claim: Claim; task: Task; onClose(): void };

export function ClaimMenu({ claim, task, onClose }: Props) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation<StackNavigation>();
  const actions = useActions();
  const [asking, setAsking] = useState<'undo' | 'delete' | null>(null);
  const claimId = claim.id;
  const lastEvent = undoableEvent(claim);
  const step = lastEvent && describeEvent(words, lastEvent);

  function edit(screen: 'EditDetails' | 'Check') {
    onClose();
    navigation.navigate(screen, { claimId });
  }

  function save(write: () => Promise<void>) {
    onClose();
    task.save(write);
  }

  const confirmed = {
    undo: () => actions.undoLastStep(claimId),
    async delete() {
      await actions.deleteClaim(claimId);
      if (navigation.isFocused()) navigation.goBack();
    },
  };

  return (
    <Sheet onClose={onClose}>
      {asking ? (
        <Question
          destructive
          title={t(`claim.${asking}.title`)}
          body={t(`claim.${asking}.body`, { step })}
          confirmLabel={t(`claim.${asking}.confirm`)}
          onConfirm={() => save(confirmed[asking])}
          onCancel={onClose}
        />
      ) : (
        <Stack>
          <Row
            icon="account-edit-outline"
            label={t('claim.menu.editDetails')}
            detail={t('claim.menu.editDetailsDetail')}
            onPress={() => edit('EditDetails')}
          />
          <Row
            icon="airplane-edit"
            label={t('claim.menu.editFlight')}
            onPress={() => edit('Check')}
          />
          {step && (
            <Row
              icon="undo"
              label={t('claim.menu.undo')}
              detail={step}
              onPress={() => setAsking('undo')}
            />
          )}
          {!isOpen(claim) && (
            <Row
              icon="restore"
              label={t('steps.CLOSED.action')}
              onPress={() => save(() => actions.reopenClaim(claimId))}
            />
          )}
          {canMoveTo(claim, 'CLOSED') && (
            <Row
              icon="archive-outline"
              label={t('claim.menu.close')}
              onPress={() => save(() => actions.recordEvent(claimId, { type: 'CLOSED' }))}
            />
          )}
          <Row
            icon="trash-can-outline"
            color="danger"
            label={t('claim.menu.delete')}
            onPress={() => setAsking('delete')}
          />
        </Stack>
      )}
    </Sheet>
  );
}
