import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import { bagOf } from '../../utils/claims/bagClaim';
import type { Claim } from '../../utils/claims/claim';
import { isPaid } from '../../utils/claims/status';
import { BagRow } from '../bag/BagRow';
import { Row, RowGroup } from '../components/Row';

/** The ways to tell the app what has happened since. */
export function ClaimNews({ claim }: { claim: Claim }) {
  const { t } = useWords();
  const navigation = useNavigation();
  if (isPaid(claim) && !bagOf(claim)) return null;

  return (
    <RowGroup>
      {!isPaid(claim) && (
        <Row
          icon="message-reply-text-outline"
          label={t('reply.title')}
          detail={t('claim.actions.replyDetail')}
          onPress={() => navigation.navigate('Replies', { claimId: claim.id })}
        />
      )}
      <BagRow claim={claim} />
    </RowGroup>
  );
}
