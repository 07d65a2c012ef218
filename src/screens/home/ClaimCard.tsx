import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useIntervalDays, useToday, useWords } from '../../store/hooks';
import { daysBetween } from '../../utils/calendar/days';
import type { Claim } from '../../utils/claims/claim';
import { statusToShow } from '../../utils/claims/dates';
import { describeFlight, describeSum } from '../../utils/claims/describe';
import { lastEventOf } from '../../utils/claims/history';
import { nextStep } from '../../utils/claims/nextStep';
import { Spread, Stack } from '../components/Layout';
import { StatusBadge } from '../components/StatusBadge';
import { Text } from '../components/Text';
import { Ticket } from '../components/Ticket';
import { Touchable } from '../components/Touchable';
import { space } from '../theme/metrics';

export function ClaimCard({ claim }: { claim: Claim }) {
  const navigation = useNavigation();
  const words = useWords();
  const status = statusToShow(claim, useToday(), useIntervalDays());
  const flight = describeFlight(words, claim);
  const sum = describeSum(words, claim);
  const progress = useProgressLine(claim);
  const spoken = [
    words.route(claim.places),
    flight,
    sum,
    words.t(`claim.status.${status}`),
    progress,
  ];

  return (
    <Touchable
      aria-label={spoken.join(', ')}
      onPress={() => navigation.navigate('Claim', { claimId: claim.id })}
      style={styles.card}
    >
      <Ticket places={claim.places} caption={flight}>
        <Spread>
          <Stack>
            <Text variant="heading">{sum}</Text>
            <Text variant="caption" color="muted">
              {progress}
            </Text>
          </Stack>
          <StatusBadge status={status} />
        </Spread>
      </Ticket>
    </Touchable>
  );
}

function useProgressLine(claim: Claim): string {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const step = nextStep(claim, today, useIntervalDays());
  const payment = lastEventOf(claim, 'PAYMENT');

  if (step.kind === 'AWAIT_REPLY' || step.kind === 'AWAIT_PAYMENT') {
    return t('home.reminderOn', { date: words.nearDay(step.until, today) });
  }
  if (step.kind === 'FINAL_NOTICE')
    return t('home.noReply', { count: daysBetween(step.since, today) });
  if (step.kind === 'PAID' && payment)
    return t('home.received', { date: words.nearDay(payment.on, today) });
  return t(`steps.${step.kind}.title`);
}

const styles = StyleSheet.create({
  card: { marginBottom: space.m },
});
