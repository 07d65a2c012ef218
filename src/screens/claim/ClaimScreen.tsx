import { useState } from 'react';
import { useIntervalDays, useToday, useWords } from '../../store/hooks';
import { statusToShow } from '../../utils/claims/dates';
import { describeFlight, describeSum } from '../../utils/claims/describe';
import { IconButton } from '../components/Button';
import { Spread, Stack } from '../components/Layout';
import { Screen } from '../components/Screen';
import { StatusBadge } from '../components/StatusBadge';
import { Text } from '../components/Text';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { Balances } from './Balances';
import { ClaimActions } from './ClaimActions';
import { ClaimMenu } from './ClaimMenu';
import { ClaimNotices } from './ClaimNotices';
import { NextStepCard } from './NextStepCard';
import { Timeline } from './Timeline';

export function ClaimScreen({ claim }: ClaimScreenProps<'Claim'>) {
  const words = useWords();
  const task = useTask();
  const status = statusToShow(claim, useToday(), useIntervalDays());
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Screen
      title={words.route(claim.places)}
      message={task.message}
      action={
        <IconButton
          icon="dots-vertical"
          label={words.t('claim.menu.open')}
          onPress={() => setIsMenuOpen(true)}
        />
      }
    >
      <Stack>
        <Spread>
          <Text variant="title">{describeSum(words, claim)}</Text>
          <StatusBadge status={status} />
        </Spread>
        <Text variant="caption" color="muted">
          {describeFlight(words, claim)}
        </Text>
      </Stack>
      <NextStepCard claim={claim} task={task} />
      <ClaimNotices claim={claim} />
      <Balances claim={claim} />
      <Timeline claim={claim} />
      <ClaimActions claim={claim} task={task} />
      {isMenuOpen && <ClaimMenu claim={claim} task={task} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
