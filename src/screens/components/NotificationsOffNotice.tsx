import { useActions, useAppState, useServices, useWords } from '../../store/hooks';
import { LinkButton } from './Button';
import { Notice } from './Notice';

export function NotificationsOffNotice({ text }: { text: string }) {
  const { t } = useWords();
  const { device } = useServices();
  const { askToRemind } = useActions();
  const permission = useAppState(state => state.permission);
  return (
    <Notice tone="warning" text={text}>
      {permission === 'DENIED' ? (
        <LinkButton label={t('common.openSettings')} onPress={() => device.openSettings()} />
      ) : (
        <LinkButton label={t('claim.turnOnReminders')} onPress={askToRemind} />
      )}
    </Notice>
  );
}
