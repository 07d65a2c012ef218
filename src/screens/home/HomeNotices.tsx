import { useActions, useAppState, useWords } from '../../store/hooks';
import { LinkButton } from '../components/Button';
import { Notice } from '../components/Notice';
import { RemindersUnsetNotice } from '../components/RemindersUnsetNotice';

export function HomeNotices() {
  const { t } = useWords();
  const { refresh } = useActions();
  const unreadable = useAppState(state => state.unreadable);
  const chasesUnsaved = useAppState(state => state.chasesUnsaved);
  const newer = unreadable.filter(record => record.problem === 'NEWER').length;
  const damaged = unreadable.length - newer;

  return (
    <>
      {damaged > 0 && <Notice tone="warning" text={t('faults.damaged', { count: damaged })} />}
      {newer > 0 && <Notice tone="warning" text={t('faults.newer', { count: newer })} />}
      {chasesUnsaved && (
        <Notice tone="danger" text={t('faults.chasesUnsaved')}>
          <LinkButton label={t('common.tryAgain')} onPress={refresh} />
        </Notice>
      )}
      <RemindersUnsetNotice />
    </>
  );
}
