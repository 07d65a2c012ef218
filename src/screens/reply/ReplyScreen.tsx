import { useActions, useToday, useWords } from '../../store/hooks';
import { emptyReplyForm, readReplyForm, replyFormSchema } from '../../utils/claims/replyForm';
import { DayField } from '../components/DayField';
import { FormScreen } from '../components/FormScreen';
import { TextField } from '../components/Input';
import { useForm } from '../hooks/useForm';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { REPLY_FIELDS } from './ReplyFields';

export function ReplyScreen({ claim, navigation, route }: ClaimScreenProps<'Reply'>) {
  const { kind } = route.params;
  const { t, language } = useWords();
  const today = useToday();
  const { recordEvent } = useActions();
  const task = useTask();
  const form = useForm({
    initialValues: emptyReplyForm(claim, today),
    schema: replyFormSchema(claim, kind, language),
    onSubmit: values =>
      task.save(async () => {
        await recordEvent(claim.id, readReplyForm(claim, kind, values, language), values.on);
        navigation.popTo('Claim', { claimId: claim.id });
      }),
  });

  const Fields = REPLY_FIELDS[kind];
  return (
    <FormScreen
      title={t(`reply.kinds.${kind}.label`)}
      submitLabel={t('common.save')}
      form={form}
      task={task}
    >
      <Fields claim={claim} form={form} />
      <DayField
        label={t('reply.day')}
        value={form.values.on}
        earliest={claim.facts.flightDate}
        latest={today}
        onChange={on => form.change({ on })}
      />
      <TextField
        {...form.textField('note')}
        multiline
        autoCorrect
        label={t('reply.note')}
        hint={t('reply.noteHint')}
      />
    </FormScreen>
  );
}
