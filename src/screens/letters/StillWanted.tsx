import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { stillWanted } from '../../utils/claims/stillWanted';
import { LinkButton } from '../components/Button';
import { Notice } from '../components/Notice';

/** Keeps a cover letter from going without what it is meant to cover. */
export function StillWanted({ claim }: { claim: Claim }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const lacking = stillWanted(claim);
  if (lacking.length === 0) return null;

  const documents = words.list(lacking.map(item => t(`reply.wanted.${item}`)));
  return (
    <Notice tone="warning" text={t('sending.stillWanted', { documents })}>
      <LinkButton
        label={t('sending.addWanted')}
        onPress={() => navigation.navigate('Attachments', { claimId: claim.id })}
      />
    </Notice>
  );
}
