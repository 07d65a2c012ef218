import { useWords } from '../../store/hooks';
import { regulatorOf, type RegulatorId } from '../../utils/directory/regulators';
import { present } from '../../utils/present';
import type { Task } from '../hooks/useTask';
import { WebRow } from './WebRow';

type Props = { id: RegulatorId; label: string; task: Task };

export function RegulatorLinks({ id, label, task }: Props) {
  const { t } = useWords();
  const { url, urlIsHomePage, alternateUrl, otherBody } = regulatorOf(id);
  const notes = present([t(`regulators.${id}.note`), urlIsHomePage && t('forum.homePageOnly')]);
  return (
    <>
      <WebRow label={label} detail={notes.join(' ')} url={url} task={task} />
      {alternateUrl && <WebRow label={t('forum.secondLink')} url={alternateUrl} task={task} />}
      {otherBody && <WebRow label={otherBody.name} url={otherBody.url} task={task} />}
    </>
  );
}
