import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import { standingAttachments } from '../../utils/claims/attachments';
import { documentsLacking } from '../../utils/claims/checklist';
import type { Claim } from '../../utils/claims/claim';
import { Tile } from '../components/Tile';

/** Leads to a claim's documents, and says how many it still lacks. */
export function AttachmentsTile({ claim }: { claim: Claim }) {
  const { t } = useWords();
  const navigation = useNavigation();

  function summary(): string {
    const lacking = documentsLacking(claim).length;
    const added = standingAttachments(claim).length;
    if (lacking > 0) return t('attachments.lacking', { count: lacking });
    return added > 0 ? t('attachments.kept', { count: added }) : t('attachments.none');
  }

  return (
    <Tile
      icon="paperclip"
      label={t('attachments.title')}
      value={summary()}
      onPress={() => navigation.navigate('Attachments', { claimId: claim.id })}
    />
  );
}
