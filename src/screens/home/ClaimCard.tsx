import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAppState, useToday, useWords } from '../../store/hooks';
import { remindersOn, type ReminderState } from '../../store/state';
import { daysBetween, type CalendarDay } from '../../utils/calendar/days';
import type { Claim } from '../../utils/claims/claim';
import { nextDayToAct, pressingDeadlines } from '../../utils/claims/deadlines';
import { describeFlight, describeSum, describeTimeLeft } from '../../utils/claims/describe';
import { nextStep } from '../../utils/claims/nextStep';
import { prospectOf } from '../../utils/claims/prospect';
import { progressOf } from '../../utils/claims/progress';
import { badgeOf } from '../../utils/claims/status';
import { Words } from '../../utils/i18n/words';
import { present } from '../../utils/present';
import { Spread, Stack } from '../components/Layout';
import { Point } from '../components/Notice';
import { StatusBadge } from '../components/StatusBadge';
import { ListedSum } from '../components/Sum';
import { Text } from '../components/Text';
import { Ticket } from '../components/Ticket';
import { Touchable } from '../components/Touchable';
import { space } from '../theme/metrics';

export function ClaimCard({ claim }: { claim: Claim }) {
  const navigation = useNavigation();
  const words = useWords();
  const today = useToday();
  const reminders = useAppState(state => remindersOn(state, claim));
  const badge = badgeOf(claim, today);
  const flight = describeFlight(words, claim);
  const sum = describeSum(words, claim);
  const prospect = prospectOf(claim);
  const longShot = prospect === 'WEAK' && words.t('result.strength.WEAK');
  const progress = progressLine(words, claim, today, reminders);
  const [deadline] = pressingDeadlines(claim, today);
  const timeLeft = deadline && describeTimeLeft(words, deadline, today);
  const noReminder =
    reminders !== 'ON' &&
    nextDayToAct(claim, today) !== null &&
    words.t(`home.noReminder.${reminders}`);
  const spoken = [
    words.route(claim.journey),
    flight,
    sum,
    words.t(`claim.status.${badge}`),
    longShot,
    progress,
    timeLeft,
    noReminder,
  ];

  return (
    <Touchable
      aria-label={present(spoken).join(', ')}
      onPress={() => navigation.navigate('Claim', { claimId: claim.id })}
      style={styles.card}
    >
      <Ticket look={badge === 'CLOSED' ? 'spent' : 'plain'} places={claim.journey} caption={flight}>
        <Stack gap="s">
          <Spread>
            <Stack>
              <ListedSum prospect={prospect}>{sum}</ListedSum>
              <Text variant="caption" color="muted">
                {present([longShot, progress]).join(' · ')}
              </Text>
            </Stack>
            <StatusBadge badge={badge} />
          </Spread>
          {timeLeft && <Point tone="warning" text={timeLeft} />}
          {noReminder && <Point tone="muted" text={noReminder} />}
        </Stack>
      </Ticket>
    </Touchable>
  );
}

function progressLine(
  words: Words,
  claim: Claim,
  today: CalendarDay,
  reminders: ReminderState,
): string {
  const { t } = words;
  const step = nextStep(claim, today);
  const payment = progressOf(claim).payments.at(-1);

  if (step.kind === 'AWAIT_REPLY' || step.kind === 'AWAIT_PAYMENT') {
    return t(reminders === 'ON' ? 'home.reminderOn' : 'home.chaseOn', {
      date: words.nearDay(step.until, today),
    });
  }
  if (step.kind === 'FINAL_NOTICE')
    return t('home.noReply', { count: daysBetween(step.since, today) });
  if (step.kind === 'PAID' && payment)
    return t('home.received', { date: words.nearDay(payment.on, today) });
  if (step.kind === 'CLOSED') return t(`claim.prospect.${prospectOf(claim)}`);
  return t(`steps.${step.kind}.title`);
}

const styles = StyleSheet.create({
  card: { marginBottom: space.m },
});
