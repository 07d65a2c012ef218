import { useActions, useAppState, useWords } from '../../store/hooks';
import { LinkButton } from './Button';
import { Notice } from './Notice';

export function RemindersUnsetNotice() {
  const { t } = useWords();
  const { refresh } = useActions();
  const remindersUnset = useAppState(state => state.remindersUnset);
  if (!remindersUnset) return null;
  return (
    <Notice tone="warning" text={t('faults.remindersUnset')}>
      <LinkButton label={t('common.tryAgain')} onPress={refresh} />
    </Notice>
  );
}
