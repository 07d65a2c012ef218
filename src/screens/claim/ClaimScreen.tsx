import { useState } from 'react';
import { useWords } from '../../store/hooks';
import { isPaid } from '../../utils/claims/status';
import { AfterOpening } from '../components/AfterOpening';
import { IconButton } from '../components/Button';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { Timeline } from '../timeline/Timeline';
import { Balances } from './Balances';
import { ClaimActions } from './ClaimActions';
import { ClaimMenu } from './ClaimMenu';
import { ClaimNews } from './ClaimNews';
import { ClaimNotices } from './ClaimNotices';
import { ClaimTicket } from './ClaimTicket';
import { ClaimTiles } from './ClaimTiles';
import { NextStepCard } from './NextStepCard';
import { PaidCard } from './PaidCard';

export function ClaimScreen({ claim }: ClaimScreenProps<'Claim'>) {
  const words = useWords();
  const task = useTask();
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
      <ClaimTicket claim={claim} />
      {isPaid(claim) ? <PaidCard claim={claim} /> : <NextStepCard claim={claim} task={task} />}
      <ClaimNotices claim={claim} />
      <Balances claim={claim} />
      <ClaimNews claim={claim} />
      <ClaimTiles claim={claim} />
      <AfterOpening>
        <Section title={words.t('claim.sections.history')}>
          <Timeline claim={claim} />
        </Section>
        <Section title={words.t('claim.sections.more')}>
          <ClaimActions claim={claim} task={task} />
        </Section>
      </AfterOpening>
      {isMenuOpen && <ClaimMenu claim={claim} task={task} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
