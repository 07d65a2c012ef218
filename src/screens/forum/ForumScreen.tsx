import { useWords } from '../../store/hooks';
import { canBeReferred, forumFor } from '../../utils/claims/forum';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { CourtCard, LeadCard, PapersCard, RegulatorCard } from './ForumCards';
import { MarkReferred } from './MarkReferred';

export function ForumScreen({ claim }: ClaimScreenProps<'Forum'>) {
  const { t } = useWords();
  const task = useTask();
  const forum = forumFor(claim);

  return (
    <Screen
      title={t('forum.title')}
      message={task.message}
      footer={canBeReferred(claim) && <MarkReferred claim={claim} />}
    >
      {forum ? (
        <LeadCard claim={claim} forum={forum} task={task} />
      ) : (
        <Notice tone="info" text={t('forum.none')} />
      )}
      <PapersCard claim={claim} task={task} />
      {forum?.kind !== 'REGULATOR' && <RegulatorCard claim={claim} task={task} />}
      <CourtCard claim={claim} />
    </Screen>
  );
}
