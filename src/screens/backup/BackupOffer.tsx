import { useNavigation } from '@react-navigation/native';
import { useActions, useAppState, useWords } from '../../store/hooks';
import { LinkButton } from '../components/Button';
import { Spread } from '../components/Layout';
import { Notice } from '../components/Notice';

/** Stands from a claim's first letter, when there is a record to lose, until it is answered. */
export function BackupOffer({ claimId }: { claimId: string }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { declineBackupOffer } = useActions();
  const isOffered = useAppState(state => state.backupOffers.includes(claimId));
  if (!isOffered) return null;

  return (
    <Notice tone="info" text={t('backup.offer.body')}>
      <Spread>
        <LinkButton
          label={t('backup.offer.accept')}
          onPress={() => navigation.navigate('Backup')}
        />
        <LinkButton label={t('backup.offer.decline')} onPress={() => declineBackupOffer(claimId)} />
      </Spread>
    </Notice>
  );
}
