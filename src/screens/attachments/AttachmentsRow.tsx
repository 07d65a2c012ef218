import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import { standingAttachments } from '../../utils/claims/attachments';
import { documentsLacking } from '../../utils/claims/checklist';
import type { Claim } from '../../utils/claims/claim';
import { Row } from '../components/Row';

/** Leads to a claim's documents, and says how many it still lacks. */
export function AttachmentsRow({ claim }: { claim: Claim }) {
  const words = useWords();
  const navigation = useNavigation();
  const lacking = documentsLacking(claim).length;
  const added = standingAttachments(claim).length;

  return (
    <Row
      icon="paperclip"
      label={words.t('attachments.title')}
      value={lacking > 0 ? words.t('attachments.lacking', { count: lacking }) : words.number(added)}
      onPress={() => navigation.navigate('Attachments', { claimId: claim.id })}
    />
  );
}
