import { useState } from 'react';
import { useActions, useAppState, useWords } from '../../store/hooks';
import type { OpenBackup } from '../../store/openBackup';
import { claimIdOf } from '../../store/savedFormat';
import { fitsInOneBackup, totalBytes } from '../../utils/backup/backupFile';
import type { ImportChoices } from '../../utils/backup/importPlan';
import { Button } from '../components/Button';
import { Point } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { Topic } from '../components/Topic';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../navigation/routes';
import { ImportSheet } from './ImportSheet';
import { useExport } from './useExport';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { t } = useWords();
  const actions = useActions();
  const exportClaims = useExport();
  const task = useTask();
  const count = useAppState(state => state.claims.size);
  const hasUnreadable = useAppState(state => state.unreadable.some(({ key }) => claimIdOf(key)));
  const [picked, setPicked] = useState<OpenBackup | null>(null);

  const exportAll = () =>
    task.run(async () => {
      const claims = await actions.measureClaims();
      if (fitsInOneBackup(totalBytes(claims))) return exportClaims(claims);
      navigation.navigate('ChooseClaims', { claims });
    }, t('backup.export.failed'));

  const pickFile = () =>
    task.run(async () => {
      const reading = await actions.pickBackup();
      if (reading?.problem)
        return { tone: 'danger', text: t(`backup.problems.${reading.problem}`) };
      setPicked(reading?.value ?? null);
    }, t('backup.problems.UNREADABLE'));

  function importPicked(backup: OpenBackup, choices: ImportChoices) {
    setPicked(null);
    task.run(async () => {
      const { changedAnything } = await actions.importBackup(backup, choices);
      if (!changedAnything) return { tone: 'info', text: t('backup.import.nothingNew') };
      return { tone: 'good', text: t('backup.import.done') };
    }, t('backup.import.failed'));
  }

  return (
    <Screen title={t('backup.title')} message={task.message}>
      <Text color="muted">{t('backup.intro')}</Text>
      <Topic icon="export-variant" title={t('backup.export.title')}>
        <Text variant="small">
          {count > 0 ? t('backup.export.body', { count }) : t('backup.export.nothing')}
        </Text>
        {hasUnreadable && <Point tone="warning" text={t('backup.export.unreadable')} />}
        {count > 0 && (
          <Button label={t('backup.export.action')} busy={task.busy} onPress={exportAll} />
        )}
      </Topic>
      <Topic icon="tray-arrow-down" title={t('backup.import.title')}>
        <Text variant="small">{t('backup.import.body')}</Text>
        <Button
          label={t('backup.import.action')}
          look="secondary"
          busy={task.busy}
          onPress={pickFile}
        />
      </Topic>
      {picked && (
        <ImportSheet
          backup={picked}
          onConfirm={choices => importPicked(picked, choices)}
          onCancel={() => {
            setPicked(null);
            actions.closeBackup();
          }}
        />
      )}
    </Screen>
  );
}
