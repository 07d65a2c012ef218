import { useWords } from '../../store/hooks';
import { canBeReferred, forumFor } from '../../utils/claims/forum';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { CourtCard, LeadCard, PapersCard, RegulatorCard } from './ForumCards';
import { MarkReferred } from './MarkReferred';
import { OtherHelp } from './OtherHelp';

export function ForumScreen({ claim }: ClaimScreenProps<'Forum'>) {
  const { t } = useWords();
  const task = useTask();
  const forum = forumFor(claim);
  const { matter } = claim;

  return (
    <Screen
      title={t('forum.title')}
      message={task.message}
      footer={canBeReferred(claim) && <MarkReferred claim={claim} />}
    >
      {forum ? (
        <LeadCard claim={claim} forum={forum} task={task} />
      ) : (
        <Notice tone="info" text={t(matter.kind === 'FLIGHT' ? 'forum.none' : 'bag.forum.none')} />
      )}
      <PapersCard claim={claim} task={task} />
      {matter.kind === 'FLIGHT' && forum?.kind !== 'REGULATOR' && (
        <RegulatorCard id={matter.verdict.regulatorId} task={task} />
      )}
      {matter.kind !== 'FLIGHT' && <OtherHelp matter={matter} task={task} />}
      <CourtCard claim={claim} />
    </Screen>
  );
}
