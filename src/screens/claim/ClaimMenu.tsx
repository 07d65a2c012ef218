import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useActions, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { isOpen, isPaid } from '../../utils/claims/status';
import { Stack } from '../components/Layout';
import { Row } from '../components/Row';
import { Question, Sheet } from '../components/Sheet';
import type { Task } from '../hooks/useTask';
import type { StackNavigation } from '../navigation/routes';

type Props = { claim: Claim; task: Task; onClose(): void };

export function ClaimMenu({ claim, task, onClose }: Props) {
  const { t } = useWords();
  const navigation = useNavigation<StackNavigation>();
  const actions = useActions();
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);
  const claimId = claim.id;

  function edit(screen: 'EditDetails' | 'Check') {
    onClose();
    navigation.navigate(screen, { claimId });
  }

  function save(write: () => Promise<void>) {
    onClose();
    task.save(write);
  }

  async function deleteClaim() {
    await actions.deleteClaim(claimId);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Sheet onClose={onClose}>
      {isAskingToDelete ? (
        <Question
          destructive
          title={t('claim.delete.title')}
          body={t('claim.delete.body')}
          confirmLabel={t('claim.delete.confirm')}
          onConfirm={() => save(deleteClaim)}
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
          {!isOpen(claim) && !isPaid(claim) && (
            <Row
              icon="restore"
              label={t('steps.CLOSED.action')}
              onPress={() => save(() => actions.recordStep(claimId, { type: 'REOPENED' }))}
            />
          )}
          {isOpen(claim) && (
            <Row
              icon="archive-outline"
              label={t('claim.menu.close')}
              onPress={() => save(() => actions.recordStep(claimId, { type: 'CLOSED' }))}
            />
          )}
          <Row
            icon="trash-can-outline"
            color="danger"
            label={t('claim.menu.delete')}
            onPress={() => setIsAskingToDelete(true)}
          />
        </Stack>
      )}
    </Sheet>
  );
}
