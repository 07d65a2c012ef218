import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday, useWords } from '../../store/hooks';
import type { Answers } from '../../utils/check/answers';
import { firstOpenQuestion } from '../../utils/check/openQuestion';
import { questionsFor, type Question } from '../../utils/check/questions';
import { describeAnswer } from '../../utils/check/summary';
import { isChoice } from '../../utils/check/wording';
import { AnswerRow } from '../components/AnswerRow';
import { DoubleTapShield } from '../components/DoubleTapShield';
import { Stack } from '../components/Layout';
import { RowGroup } from '../components/Row';
import { useScrollToTop } from '../components/Scroller';
import type { Fields } from '../hooks/fields';
import { space } from '../theme/metrics';
import { QuestionField } from './QuestionField';
import { FlightHeading, type StepProps } from './StepFrame';

/** Reveals one question at a time. Those that are answered fold into a line each. */
export function DetailsStep({ form, question: cameToChange }: StepProps) {
  const words = useWords();
  const { t, language } = words;
  const { values } = form;
  const questions = questionsFor(values);
  const next = firstOpenQuestion(values, { today: useToday(), language })?.question;
  const shown = next ? questions.slice(0, questions.indexOf(next) + 1) : questions;

  // A typed answer can be read before it is finished, so it stays open until another is touched.
  const [inHand, setInHand] = useState(cameToChange ?? firstInHand(shown, next));

  const formFor = (question: Question): Fields<Answers> => ({
    ...form,
    change(fields) {
      setInHand(question);
      form.change(fields);
    },
  });

  return (
    <>
      <FlightHeading title={t(`check.trouble.${values.trouble}.detailsTitle`)} answers={values} />
      <Stack gap="s">
        {shown.map(question =>
          question === next || question === inHand ? (
            <OpenQuestion key={question} scrollsIntoView={!inHand && shown.length > 2}>
              <QuestionField
                question={question}
                form={formFor(question)}
                onPicked={() => setInHand(undefined)}
              />
            </OpenQuestion>
          ) : (
            <RowGroup key={question}>
              <AnswerRow
                {...describeAnswer(question, values, words)}
                onChange={() => setInHand(question)}
              />
            </RowGroup>
          ),
        )}
      </Stack>
    </>
  );
}

/** A moved flight is one tap away from a cancelled one, and a lone figure is ready to correct. */
function firstInHand(shown: Question[], next: Question | undefined): Question | undefined {
  if (next) return shown.length === 2 && shown[0] === 'change' ? 'change' : undefined;
  return shown.filter(question => !isChoice(question)).at(-1);
}

function OpenQuestion({
  scrollsIntoView,
  children,
}: {
  scrollsIntoView: boolean;
  children: ReactNode;
}) {
  const scrollToTop = useScrollToTop();
  const view = useRef<ComponentRef<typeof View>>(null);
  return (
    <View
      ref={view}
      collapsable={false}
      onLayout={() => scrollsIntoView && scrollToTop(view.current)}
      style={styles.open}
    >
      {children}
      <DoubleTapShield />
    </View>
  );
}

const styles = StyleSheet.create({
  open: { paddingVertical: space.s },
});
