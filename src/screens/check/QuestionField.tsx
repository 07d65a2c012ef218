import { useWords } from '../../store/hooks';
import { withChoice, type Answers } from '../../utils/check/answers';
import { questionsFor, type Question } from '../../utils/check/questions';
import { fareOf } from '../../utils/check/readings';
import { tripOf } from '../../utils/check/trip';
import {
  choicesOf,
  isChoice,
  wordingOf,
  type Choice,
  type ChoiceQuestion,
} from '../../utils/check/wording';
import { stretchToReplace } from '../../utils/flight/rules/replacement';
import { LinkButton } from '../components/Button';
import { ChipField } from '../components/Choices';
import { Field } from '../components/Field';
import { TextField } from '../components/Input';
import { MoneyField } from '../components/MoneyField';
import { ShortList } from '../components/ShortList';
import type { Fields } from '../hooks/fields';
import { AirportField } from './AirportField';
import { GapField } from './GapField';
import { NoticeField } from './NoticeField';
import { COMMON_REASONS } from './ReasonStep';

/** Labels up to this long fit side by side. */
const CHIP_LABEL_LENGTH = 16;

type Props<Name> = {
  question: Name;
  form: Fields<Answers>;
  /** The answer ended with a tap, so there is nothing more to type. */
  onPicked(): void;
};

/** The control that answers one of the fourth step's questions. */
export function QuestionField({ question, form, onPicked }: Props<Question>) {
  const words = useWords();
  const { values, change } = form;
  if (isChoice(question)) {
    return <ChoiceQuestionField question={question} form={form} onPicked={onPicked} />;
  }

  const field = { ...wordingOf(question, values, words), ...form.field(question) };
  switch (question) {
    case 'notice':
      return <NoticeField form={form} />;
    case 'miles':
      return (
        <TextField
          {...field}
          inputMode="numeric"
          maxLength={30}
          value={values.miles}
          onChangeText={miles => change({ miles })}
        />
      );
    case 'fare':
      return <MoneyField {...field} value={fareOf(values)} onChange={fare => change({ fare })} />;
    case 'replacementFrom':
    case 'replacementTo': {
      const { from, to } = stretchToReplace(tripOf(values));
      return (
        <AirportField
          label={field.label}
          value={values[question]}
          suggested={question === 'replacementFrom' ? from : to}
          onChange={iata => {
            change({ [question]: iata });
            onPicked();
          }}
        />
      );
    }
    case 'delay':
      return (
        <>
          <GapField name={question} form={form} />
          {!questionsFor(values).includes('retimed') && (
            <LinkButton
              icon="calendar-clock"
              label={words.t('check.wasRetimed')}
              onPress={() => change({ retimed: true })}
            />
          )}
        </>
      );
    default:
      return <GapField name={question} form={form} onDirection={onPicked} />;
  }
}

function ChoiceQuestionField({ question, form, onPicked }: Props<ChoiceQuestion>) {
  const words = useWords();
  const { values } = form;
  const value = values[question];
  const field = {
    ...wordingOf(question, values, words),
    problem: value === null ? undefined : form.problems[question],
  };
  const choices = {
    options: choicesOf(question, values, words),
    value,
    onChange: (choice: Choice['value']) => {
      form.change(withChoice(values, question, choice));
      onPicked();
    },
  };

  const areShort = choices.options.every(
    ({ label, detail }) => !detail && label.length <= CHIP_LABEL_LENGTH,
  );
  if (areShort) return <ChipField {...field} {...choices} />;
  return (
    <Field {...field}>
      <ShortList
        {...choices}
        label={field.label}
        common={COMMON_REASONS}
        moreLabel={words.t('check.reason.more')}
      />
    </Field>
  );
}
