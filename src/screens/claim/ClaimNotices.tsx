import { useNavigation } from '@react-navigation/native';
import {
  useActions,
  useAppState,
  useIntervalDays,
  useServices,
  useToday,
  useWords,
} from '../../store/hooks';
import { dayOf, daysBetween } from '../../utils/calendar/days';
import type { Claim } from '../../utils/claims/claim';
import { currentDeadline } from '../../utils/claims/dates';
import { isOpen } from '../../utils/claims/history';
import { remindersFor } from '../../utils/claims/reminders';
import { DEADLINE_IS_NEAR_DAYS } from '../../utils/flight/rules/ruleSets';
import { LinkButton } from '../components/Button';
import { Notice } from '../components/Notice';
import { RemindersUnsetNotice } from '../components/RemindersUnsetNotice';
import { useUnlockGate } from '../hooks/useUnlockGate';

type Props = { claim: Claim };

export function ClaimNotices({ claim }: Props) {
  if (!isOpen(claim)) return null;
  return (
    <>
      <DeadlineNotice claim={claim} />
      <ReminderNotice claim={claim} />
    </>
  );
}

function DeadlineNotice({ claim }: Props) {
  const words = useWords();
  const deadline = currentDeadline(claim);
  const daysLeft = daysBetween(useToday(), deadline);
  if (daysLeft > DEADLINE_IS_NEAR_DAYS) return null;

  const limit = deadline === claim.verdict.courtDeadline ? 'court' : 'ask';
  const text = words.t(`claim.deadline.${limit}.${daysLeft < 0 ? 'passed' : 'near'}`, {
    date: words.day(deadline),
  });
  return <Notice tone="warning" text={text} />;
}

function ReminderNotice({ claim }: Props) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { device } = useServices();
  const { isAllowed } = useUnlockGate(claim);
  const permission = useAppState(state => state.permission);
  const { askToRemind } = useActions();
  const today = useToday();
  const reminder = remindersFor(claim, useIntervalDays()).find(
    ({ kind, at }) => (kind === 'CHASE' || kind === 'DEADLINE') && dayOf(at) > today,
  );
  if (!reminder) return null;

  const date = words.nearDay(dayOf(reminder.at), today);
  if (!isAllowed) {
    if (reminder.kind !== 'CHASE') return null;
    return (
      <Notice tone="info" text={t('claim.remindersLocked', { date })}>
        <LinkButton
          label={t('claim.turnOnReminders')}
          onPress={() => navigation.navigate('Paywall')}
        />
      </Notice>
    );
  }
  if (permission === 'GRANTED') return <RemindersUnsetNotice />;
  return (
    <Notice tone="warning" text={t('claim.notificationsOff', { date })}>
      {permission === 'DENIED' ? (
        <LinkButton label={t('common.openSettings')} onPress={() => device.openSettings()} />
      ) : (
        <LinkButton label={t('claim.turnOnReminders')} onPress={askToRemind} />
      )}
    </Notice>
  );
}
