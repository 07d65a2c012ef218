import type { SizedClaim } from '../../store/backupActions';
import { useActions, useWords } from '../../store/hooks';
import type { Message } from '../components/Notice';

/** Shares a backup of the claims, and returns a warning if it lacks any of their photos. */
export function useExport() {
  const { t } = useWords();
  const { exportClaims } = useActions();

  return async (claims: SizedClaim[]): Promise<Message | undefined> => {
    const { photosLeftOut } = await exportClaims(claims);
    if (photosLeftOut === 0) return undefined;
    return { tone: 'warning', text: t('backup.export.photosLeftOut', { count: photosLeftOut }) };
  };
}
