import { useActions, useWords } from '../../store/hooks';
import {
  attachmentForm,
  attachmentFormRules,
  purposesFor,
  readAttachmentForm,
} from '../../utils/claims/attachmentForm';
import { isSamePurpose, type Attachment } from '../../utils/claims/attachments';
import { titleOf } from '../../utils/letters/exhibits';
import { ChoiceField, YesNoField } from '../components/Choices';
import { FormScreen } from '../components/FormScreen';
import { TextField } from '../components/Input';
import { Notice } from '../components/Notice';
import { useForm } from '../hooks/useForm';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { Gone } from '../navigation/withClaim';
import { explainGap } from './describeFile';

type Props = ClaimScreenProps<'EditAttachment'>;

export function EditAttachmentScreen(props: Props) {
  const attachment = props.claim.attachments.find(
    ({ id }) => id === props.route.params.attachmentId,
  );
  return attachment ? <AttachmentEditor {...props} attachment={attachment} /> : <Gone />;
}

function AttachmentEditor({ claim, navigation, attachment }: Props & { attachment: Attachment }) {
  const words = useWords();
  const { t } = words;
  const { saveAttachment } = useActions();
  const task = useTask();
  const form = useForm({
    initialValues: attachmentForm(attachment),
    schema: attachmentFormRules,
    onSubmit: values =>
      task.save(async () => {
        await saveAttachment(claim.id, readAttachmentForm(attachment, values));
        navigation.popTo('Attachments', { claimId: claim.id });
      }),
  });
  const purposes = purposesFor(claim, attachment);

  return (
    <FormScreen
      title={t('attachments.edit.title')}
      submitLabel={t('common.save')}
      form={form}
      task={task}
    >
      {attachment.fault && <Notice tone="warning" text={explainGap(words, attachment.fault)} />}
      <ChoiceField
        label={t('attachments.edit.kind')}
        value={purposes.find(one => isSamePurpose(one, form.values.purpose)) ?? null}
        options={purposes.map(value => ({ value, label: titleOf(words, claim, value) }))}
        onChange={purpose => form.change({ purpose })}
      />
      <TextField
        {...form.textField('description')}
        autoCorrect
        label={t('attachments.edit.description')}
        hint={t('attachments.edit.descriptionHint')}
      />
      <YesNoField
        label={t('attachments.edit.isSent')}
        value={!form.values.isPrivate}
        onChange={isSent => form.change({ isPrivate: !isSent })}
      />
    </FormScreen>
  );
}
