import { useWords } from '../../store/hooks';
import { wasWrittenElsewhere } from '../../utils/claims/moves';
import { EnclosuresCard } from '../attachments/Enclosures';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useSending } from '../hooks/useSending';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { Gone } from '../navigation/withClaim';
import { Paper } from './Paper';
import { SendBar } from './SendBar';

export function SentLetterScreen({ claim, route }: ClaimScreenProps<'SentLetter'>) {
  const words = useWords();
  const task = useTask();
  const sending = useSending(claim, task, { isSent: true });
  const event = claim.events.find(({ id }) => id === route.params.eventId);
  if (event?.type !== 'LETTER_SENT') return <Gone />;

  const date = words.day(event.on);
  return (
    <Screen
      title={words.t(`letters.kinds.${event.kind}.name`)}
      message={task.message}
      footer={<SendBar sending={sending} version={event} />}
    >
      {wasWrittenElsewhere(claim, event) ? (
        <Notice tone="info" text={words.t('sending.writtenElsewhere', { date })} />
      ) : (
        <Notice tone="good" text={words.t('sending.asSent', { date })} />
      )}
      <Paper letter={event.letter} />
      <EnclosuresCard claim={claim} version={event} sending={sending} busy={task.busy} />
    </Screen>
  );
}
