import { useActions, useIntervalDays, useToday, useWords } from '../../store/hooks';
import type { FormId } from '../../store/unfinishedForms';
import {
  attachmentsOfReply,
  fileNamesOf,
  keptWithAttachments,
  roomForAttachments,
} from '../../utils/claims/attachments';
import { isReply } from '../../utils/claims/events';
import { termsOf } from '../../utils/claims/matter';
import { readReplyForm, replyFormRules } from '../../utils/claims/replies/readReplyForm';
import { replyForm, replyFormSchema, type ReplyForm } from '../../utils/claims/replies/replyForm';
import { suspectAmount } from '../../utils/claims/replies/suspectAmount';
import { dayForNewStep } from '../../utils/claims/steps';
import { AttachmentsField } from '../attachments/AttachmentsField';
import { DayField } from '../components/DayField';
import { FormScreen } from '../components/FormScreen';
import { TextField } from '../components/Input';
import { doubtAboutAmount } from '../hooks/doubtAboutAmount';
import { useDoubleCheck } from '../hooks/useDoubleCheck';
import { useForm } from '../hooks/useForm';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { REPLY_FIELDS } from './ReplyFields';

/** Records a reply or, given an `eventId`, corrects that one. */
export function ReplyScreen({ claim, navigation, route }: ClaimScreenProps<'Reply'>) {
  const { claimId, kind, eventId } = route.params;
  const words = useWords();
  const { t, language } = words;
  const today = dayForNewStep(claim, useToday());
  const intervalDays = useIntervalDays();
  const { recordStep, correctStep } = useActions();
  const task = useTask();
  const doubleCheck = useDoubleCheck();

  const saved = claim.events.filter(isReply).find(({ id }) => id === eventId);
  const setting = { claim, kind, saved, language };
  const formId: FormId = { form: 'REPLY', claimId, kind, eventId };

  const save = (values: ReplyForm) =>
    task.save(async () => {
      const step = readReplyForm(values, setting, intervalDays);
      const fromForm = { finishes: formId, attachments: values.attachments };
      if (saved) await correctStep(claimId, saved.id, step, values.on, fromForm);
      else await recordStep(claimId, step, values.on, fromForm);
      navigation.popTo('Claim', { claimId });
    });

  const initialValues = replyForm(setting, today);
  const form = useForm<ReplyForm>({
    initialValues,
    keeping: {
      id: formId,
      schema: keptWithAttachments(replyFormSchema, initialValues),
      fileNamesIn: fileNamesOf,
    },
    schema: replyFormRules(setting),
    onSubmit: values =>
      doubleCheck.unlessDoubted(doubtAboutAmount(words, suspectAmount(values, setting)), () =>
        save(values),
      ),
  });

  const isQuoted = form.values.ground === 'OTHER';
  const Fields = REPLY_FIELDS[kind];
  return (
    <FormScreen
      title={t(`reply.kinds.${kind}.label`)}
      submitLabel={t('common.save')}
      form={form}
      task={task}
    >
      <Fields setting={setting} form={form} />
      <DayField
        label={t('reply.day')}
        value={form.values.on}
        earliest={termsOf(claim).troubleBeganOn}
        latest={today}
        onChange={on => form.change({ on })}
      />
      <TextField
        {...form.textField('note')}
        multiline
        autoCorrect
        label={t(isQuoted ? 'reply.quote' : 'reply.note')}
        hint={t(isQuoted ? 'reply.quoteHint' : 'reply.noteHint')}
      />
      <AttachmentsField
        label={t('attachments.ofReply.label')}
        hint={t('attachments.ofReply.hint')}
        kind="REPLY"
        value={form.values.attachments}
        room={roomForAttachments(claim) + (saved ? attachmentsOfReply(claim, saved.id).length : 0)}
        task={task}
        onChange={attachments => form.change({ attachments })}
      />
      {doubleCheck.sheet}
    </FormScreen>
  );
}
