import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import { bagOf } from '../../utils/claims/bagClaim';
import type { Claim } from '../../utils/claims/claim';
import { progressOf } from '../../utils/claims/progress';
import { isPaid } from '../../utils/claims/status';
import { BagRow } from '../bag/BagRow';
import { Row, RowGroup } from '../components/Row';
import { CourtRow } from '../court/CourtRow';

/** The ways to tell the app what has happened since. */
export function ClaimNews({ claim }: { claim: Claim }) {
  const { t } = useWords();
  const navigation = useNavigation();
  if (isPaid(claim) && !bagOf(claim)) return null;

  return (
    <RowGroup>
      {progressOf(claim).courtCase && <CourtRow claim={claim} />}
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
