import { useAppState, useWords } from '../../store/hooks';
import { Notice } from '../components/Notice';
import { RemindersUnsetNotice } from '../components/RemindersUnsetNotice';
import { UnfinishedForms } from './UnfinishedForms';

export function HomeNotices() {
  const { t } = useWords();
  const unreadable = useAppState(state => state.unreadable);
  const newer = unreadable.filter(record => record.problem === 'NEWER').length;
  const damaged = unreadable.length - newer;

  return (
    <>
      {damaged > 0 && <Notice tone="warning" text={t('faults.damaged', { count: damaged })} />}
      {newer > 0 && <Notice tone="warning" text={t('faults.newer', { count: newer })} />}
      <RemindersUnsetNotice />
      <UnfinishedForms />
    </>
  );
}
