import { useState } from 'react';
import { useActions, useWords } from '../../store/hooks';
import type { AttachmentSource } from '../../store/pickFile';
import {
  LARGEST_ATTACHMENT_MEGABYTES,
  type Attachment,
  type Purpose,
} from '../../utils/claims/attachments';
import { Button } from '../components/Button';
import type { IconName } from '../components/Icon';
import type { Task } from '../hooks/useTask';

const SOURCES: { source: AttachmentSource; icon: IconName }[] = [
  { source: 'CAMERA', icon: 'camera-outline' },
  { source: 'LIBRARY', icon: 'image-outline' },
  { source: 'FILE', icon: 'paperclip' },
];

type Props = { purpose: Purpose; task: Task; onPicked(attachment: Attachment): unknown };

/** The three ways to pick a document. Why one was refused becomes the task's message. */
export function SourceButtons({ purpose, task, onPicked }: Props) {
  const { t } = useWords();
  const { pickAttachment } = useActions();
  const [chosen, setChosen] = useState<AttachmentSource | null>(null);

  const pickFrom = (source: AttachmentSource) =>
    task.run(async () => {
      setChosen(source);
      const picked = await pickAttachment(source, purpose).finally(() => setChosen(null));
      if (picked?.problem) {
        const size = LARGEST_ATTACHMENT_MEGABYTES;
        return { tone: 'warning', text: t(`attachments.problems.${picked.problem}`, { size }) };
      }
      if (picked) await onPicked(picked.value);
    }, t('attachments.problems.failed'));

  return SOURCES.map(({ source, icon }) => (
    <Button
      key={source}
      icon={icon}
      look="secondary"
      label={t(`attachments.sources.${source}`)}
      busy={chosen === source}
      onPress={() => pickFrom(source)}
    />
  ));
}
