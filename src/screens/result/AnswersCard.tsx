import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import type { Answered } from '../../utils/check/summary';
import { AnswerRow } from '../components/AnswerRow';
import { Stack } from '../components/Layout';
import { Topic } from '../components/Topic';
import type { StackNavigation } from '../navigation/routes';

/** The answers that a result rests on. Each leads back to its place in the wizard. */
export function AnswersCard({ answers }: { answers: Answered[] }) {
  const words = useWords();
  const navigation = useNavigation<StackNavigation>();
  return (
    <Topic icon="format-list-checks" title={words.t('result.answers')}>
      <Stack>
        {answers.map(({ label, answer, ...change }) => (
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
