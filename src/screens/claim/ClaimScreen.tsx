import { useState } from 'react';
import { useToday, useWords } from '../../store/hooks';
import { describeFlight, describeSum } from '../../utils/claims/describe';
import { badgeOf } from '../../utils/claims/status';
import { IconButton } from '../components/Button';
import { Spread, Stack } from '../components/Layout';
import { Screen } from '../components/Screen';
import { StatusBadge } from '../components/StatusBadge';
import { Text } from '../components/Text';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { Timeline } from '../timeline/Timeline';
import { Balances } from './Balances';
import { ClaimActions } from './ClaimActions';
import { ClaimMenu } from './ClaimMenu';
import { ClaimNotices } from './ClaimNotices';
import { NextStepCard } from './NextStepCard';

export function ClaimScreen({ claim }: ClaimScreenProps<'Claim'>) {
  const words = useWords();
  const task = useTask();
  const badge = badgeOf(claim, useToday());
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Screen
      title={words.route(claim.journey)}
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
          <StatusBadge badge={badge} />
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
