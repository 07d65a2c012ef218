import { version } from '../../../assets/data/version.json';
import { useAppState, useWords } from '../../store/hooks';
import { isUnlocked } from '../../store/state';
import { Notice } from '../components/Notice';
import { Row, RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { usePurchase } from '../hooks/usePurchase';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../navigation/routes';
import { Preferences } from './Preferences';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useWords();
  const task = useTask();
  const { restore } = usePurchase(task);
  const unlocked = useAppState(isUnlocked);

  return (
    <Screen title={t('settings.title')} message={task.message}>
      <Preferences task={task} />
      <RowGroup>
        <Row
          icon="content-save-outline"
          label={t('backup.title')}
          detail={t('settings.backupDetail')}
          onPress={() => navigation.navigate('Backup')}
        />
        {!unlocked && (
          <Row
            icon="lock-open-outline"
            label={t('paywall.title')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        <Row icon="restore" label={t('paywall.restore')} onPress={restore} />
      </RowGroup>
      {unlocked && <Notice tone="good" text={t('settings.unlocked')} />}
      <RowGroup>
        <Row
          icon="information-outline"
          label={t('about.legal.title')}
          onPress={() => navigation.navigate('About', { topic: 'legal' })}
        />
        <Row
          icon="shield-lock-outline"
          label={t('about.privacy.title')}
          onPress={() => navigation.navigate('About', { topic: 'privacy' })}
        />
        <Row
          icon="database-outline"
          label={t('about.credits.title')}
          onPress={() => navigation.navigate('About', { topic: 'credits' })}
        />
      </RowGroup>
      <Text variant="caption" color="muted" centred>
        {t('settings.dataVersion', { version })}
      </Text>
    </Screen>
  );
}
