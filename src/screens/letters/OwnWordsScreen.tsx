import * as v from 'valibot';
import { object } from 'yup';
import { useActions, useWords } from '../../store/hooks';
import { ownWordsIn, withOwnWords } from '../../utils/claims/ownWords';
import type { Problem } from '../../utils/forms/problems';
import { textUpTo } from '../../utils/forms/text';
import { fitsAForm } from '../../utils/letters/shortDemand';
import { writeLetter } from '../../utils/letters/writeLetter';
import { FormScreen } from '../components/FormScreen';
import { TextField } from '../components/Input';
import { Point } from '../components/Notice';
import { useForm } from '../hooks/useForm';
import { useLetterOptions } from '../hooks/useLetterOptions';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';

const formSchema = v.object({ text: v.string() });

export function OwnWordsScreen({ claim, navigation, route }: ClaimScreenProps<'OwnWords'>) {
  const { claimId, kind } = route.params;
  const { t, language } = useWords();
  const { saveOwnWords } = useActions();
  const options = useLetterOptions(claim);
  const task = useTask();

  function fitsTheLetter(text: string) {
    if (kind !== 'SHORT_DEMAND') return true;
    return fitsAForm(writeLetter(withOwnWords(claim, kind, text), kind, options));
  }

  const form = useForm({
    initialValues: { text: ownWordsIn(claim, kind) },
    keeping: { id: { form: 'OWN_WORDS', claimId, kind }, schema: formSchema },
    schema: object({
      text: textUpTo(4000).test({
        message: 'tooLongForAForm' satisfies Problem,
        test: fitsTheLetter,
      }),
    }),
    onSubmit: ({ text }) =>
      task.save(async () => {
        await saveOwnWords(claimId, kind, text);
        navigation.popTo('Letter', { claimId, kind });
      }),
  });

  return (
    <FormScreen
      title={t(`letters.kinds.${kind}.name`)}
      submitLabel={t('common.save')}
      form={form}
      task={task}
    >
      <TextField
        {...form.textField('text')}
        multiline
        autoCorrect
        autoFocus
        label={t('own.words.label')}
        hint={t(kind === 'REBUTTAL' ? 'own.words.replyHint' : 'own.words.hint')}
      />
      <Point
        tone={options.language === language ? 'muted' : 'warning'}
        text={t(options.language === language ? 'own.words.asTyped' : 'own.words.notTranslated')}
      />
    </FormScreen>
  );
}
