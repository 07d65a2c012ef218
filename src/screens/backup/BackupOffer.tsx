import { useNavigation } from '@react-navigation/native';
import { useActions, useAppState, useWords } from '../../store/hooks';
import { LinkButton } from '../components/Button';
import { Spread } from '../components/Layout';
import { Notice } from '../components/Notice';

/** Made once, when a claim's first letter has gone: from then on there is a record to lose. */
export function BackupOffer({ claimId }: { claimId: string }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { dismissBackupOffer } = useActions();
  const isOffered = useAppState(state => state.backupOfferedFor === claimId);
  if (!isOffered) return null;

  return (
    <Notice tone="info" text={t('backup.offer.body')}>
      <Spread>
        <LinkButton
          label={t('backup.offer.accept')}
          onPress={() => navigation.navigate('Backup')}
        />
        <LinkButton label={t('backup.offer.decline')} onPress={dismissBackupOffer} />
      </Spread>
    </Notice>
  );
}
