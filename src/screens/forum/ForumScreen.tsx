import { useState } from 'react';
import { useActions, useWords } from '../../store/hooks';
import type { CalendarDay } from '../../utils/calendar/days';
import { forumFor } from '../../utils/claims/forum';
import { canMoveTo } from '../../utils/claims/transitions';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { SentDaySheet } from '../components/SentDaySheet';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { CourtCard, LeadCard, PapersCard, RegulatorCard } from './ForumCards';

export function ForumScreen({ claim, navigation }: ClaimScreenProps<'Forum'>) {
  const { t } = useWords();
  const { recordEvent } = useActions();
  const task = useTask();
  const [isAsking, setIsAsking] = useState(false);
  const forum = forumFor(claim);

  const markReferred = (day: CalendarDay) =>
    task.save(async () => {
      await recordEvent(claim.id, { type: 'REFERRED' }, day);
      navigation.popTo('Claim', { claimId: claim.id });
    });

  return (
    <Screen
      title={t('forum.title')}
      message={task.message}
      footer={
        canMoveTo(claim, 'REFERRED') && (
          <Button
            label={t('forum.markReferred')}
            busy={task.busy}
            onPress={() => setIsAsking(true)}
          />
        )
      }
    >
      {forum ? (
        <LeadCard claim={claim} forum={forum} task={task} />
      ) : (
        <Notice tone="info" text={t('forum.none')} />
      )}
      <PapersCard claim={claim} task={task} />
      {forum?.kind !== 'REGULATOR' && <RegulatorCard claim={claim} task={task} />}
      <CourtCard claim={claim} />
      {isAsking && (
        <SentDaySheet claim={claim} onConfirm={markReferred} onClose={() => setIsAsking(false)} />
      )}
    </Screen>
  );
}
