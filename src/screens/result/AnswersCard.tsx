import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import { summaryOf } from '../../utils/check/summary';
import type { FlightFacts } from '../../utils/flight/rules/facts';
import { AnswerRow } from '../components/AnswerRow';
import { Stack } from '../components/Layout';
import { Topic } from '../components/Topic';
import type { StackNavigation } from '../navigation/routes';

/** The answers that a result rests on. Each leads back to its place in the wizard. */
export function AnswersCard({ facts, flightNumber }: { facts: FlightFacts; flightNumber: string }) {
  const words = useWords();
  const navigation = useNavigation<StackNavigation>();
  return (
    <Topic icon="format-list-checks" title={words.t('result.answers')}>
      <Stack>
        {summaryOf(facts, flightNumber, words).map(({ label, answer, ...change }) => (
          <AnswerRow
            key={label}
            label={label}
            answer={answer}
            onChange={() => navigation.popTo('Check', { change }, { merge: true })}
          />
        ))}
      </Stack>
    </Topic>
  );
}
