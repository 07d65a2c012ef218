import type { SizedClaim } from '../../store/backupActions';
import { useActions, useWords } from '../../store/hooks';
import type { Message } from '../components/Notice';

/** Shares a backup of the claims, and returns a warning if it lacks any of their documents. */
export function useExport() {
  const { t } = useWords();
  const { exportClaims } = useActions();

  return async (claims: SizedClaim[]): Promise<Message | undefined> => {
    const { filesLeftOut } = await exportClaims(claims);
    if (filesLeftOut === 0) return undefined;
    return { tone: 'warning', text: t('backup.export.filesLeftOut', { count: filesLeftOut }) };
  };
}
