import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { termsOf } from '../../utils/claims/matter';
import { UK_MEMBER_LIST_URL } from '../../utils/directory/regulators';
import type { Forum } from '../../utils/terms/terms';
import type { Task } from '../hooks/useTask';
import { RegulatorLinks } from './RegulatorLinks';
import { WebRow } from './WebRow';

type Props = { claim: Claim; forum: Forum; task: Task };

export function ForumLinks({ claim, forum, task }: Props) {
  const { t } = useWords();
  const { regulatorId } = termsOf(claim);
  return (
    <>
      {forum.kind === 'REGULATOR' && regulatorId && (
        <RegulatorLinks id={regulatorId} label={t('forum.openSite')} task={task} />
      )}
      {forum.kind === 'SCHEME' && (
        <WebRow
          label={t('forum.openSite')}
          detail={forum.ukSchemeId && t(`forum.schemes.${forum.ukSchemeId}`)}
          url={forum.url}
          task={task}
        />
      )}
      {regulatorId === 'GB' && (
        <WebRow label={t('forum.caaList')} url={UK_MEMBER_LIST_URL} task={task} />
      )}
    </>
  );
}
