import { useWords } from '../../store/hooks';
import { allEventsOf, wasWrittenElsewhere } from '../../utils/claims/history';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { Gone } from '../navigation/withClaim';
import { Paper } from './Paper';
import { SendBar } from './SendBar';

export function SentLetterScreen({ claim, route }: ClaimScreenProps<'SentLetter'>) {
  const words = useWords();
  const task = useTask();
  const event = allEventsOf(claim, 'LETTER_SENT').find(({ id }) => id === route.params.eventId);
  if (!event) return <Gone />;

  const { kind, letter } = event.what;
  const date = words.day(event.on);
  return (
    <Screen
      title={words.t(`letters.kinds.${kind}.name`)}
      message={task.message}
      footer={<SendBar claim={claim} kind={kind} letter={letter} task={task} />}
    >
      {wasWrittenElsewhere(claim, event) ? (
        <Notice tone="info" text={words.t('sending.writtenElsewhere', { date })} />
      ) : (
        <Notice tone="good" text={words.t('sending.asSent', { date })} />
      )}
      <Paper letter={letter} />
    </Screen>
  );
}
