import { useWords } from '../../store/hooks';
import { MOST_ATTACHMENTS, type Attachment } from '../../utils/claims/attachments';
import { mediumOf } from '../../utils/documents/fileType';
import type { AttachmentKind } from '../../utils/terms/attachmentKinds';
import { LinkButton } from '../components/Button';
import { Field } from '../components/Field';
import { Card, Spread } from '../components/Layout';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import type { Task } from '../hooks/useTask';
import { describeFile } from './describeFile';
import { Preview } from './Preview';
import { SourceButtons } from './SourceButtons';

type Props = {
  label: string;
  hint: string;
  kind: AttachmentKind;
  value: Attachment[];
  /** How many this field may hold. */
  room: number;
  task: Task;
  onChange(value: Attachment[]): void;
};

/** The documents of an expense or a reply, which join the claim when their form is saved. */
export function AttachmentsField({ label, hint, kind, value, room, task, onChange }: Props) {
  const words = useWords();
  const { t } = words;

  return (
    <Field label={label} hint={hint}>
      {value.map(attachment => (
        <Card key={attachment.id} gap="xs">
          <Preview attachment={attachment} label={t(`attachments.kinds.${kind}`)} />
          <Spread>
            <Text variant="small" color="muted">
              {describeFile(words, attachment)}
            </Text>
            <LinkButton
              icon="close"
              label={t(
                mediumOf(attachment.mimeType) === 'PICTURE'
                  ? 'attachments.removePhoto'
                  : 'attachments.removeFile',
              )}
              onPress={() => onChange(value.filter(other => other !== attachment))}
            />
          </Spread>
        </Card>
      ))}
      {value.length < room ? (
        <SourceButtons
          purpose={{ kind }}
          task={task}
          onPicked={picked => onChange([...value, picked])}
        />
      ) : (
        <Notice tone="info" text={t('attachments.full', { most: MOST_ATTACHMENTS })} />
      )}
    </Field>
  );
}
