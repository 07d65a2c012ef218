import { useActions, useWords } from '../../store/hooks';
import {
  LARGEST_ATTACHMENT_MEGABYTES,
  MOST_ATTACHMENTS,
  roomForAttachments,
  type Attachment,
  type Purpose,
} from '../../utils/claims/attachments';
import type { Claim } from '../../utils/claims/claim';
import { titleOf } from '../../utils/letters/exhibits';
import { Notice, SpokenNotice } from '../components/Notice';
import { Sheet } from '../components/Sheet';
import { Heading, Text } from '../components/Text';
import { useTask } from '../hooks/useTask';
import { SourceButtons } from './SourceButtons';

type Props = {
  claim: Claim;
  purpose: Purpose;
  onAdded(attachment: Attachment): void;
  onClose(): void;
};

/** It stays open under the picker, because iOS cannot show one while a sheet is closing. */
export function AddSheet({ claim, purpose, onAdded, onClose }: Props) {
  const words = useWords();
  const { t } = words;
  const { saveAttachment } = useActions();
  const task = useTask();

  async function save(attachment: Attachment) {
    await saveAttachment(claim.id, attachment);
    onAdded(attachment);
  }

  function closeUnlessBusy() {
    if (!task.busy) onClose();
  }

  return (
    <Sheet onClose={closeUnlessBusy}>
      <Heading variant="heading">
        {purpose.kind === 'OTHER' ? t('attachments.add') : titleOf(words, claim, purpose)}
      </Heading>
      <Text color="muted">{t('attachments.accepted', { size: LARGEST_ATTACHMENT_MEGABYTES })}</Text>
      {task.message && <SpokenNotice {...task.message} />}
      {roomForAttachments(claim) > 0 ? (
        <SourceButtons purpose={purpose} task={task} onPicked={save} />
      ) : (
        <Notice tone="info" text={t('attachments.full', { most: MOST_ATTACHMENTS })} />
      )}
    </Sheet>
  );
}
