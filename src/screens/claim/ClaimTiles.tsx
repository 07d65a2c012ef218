import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { termsOf } from '../../utils/claims/matter';
import { everyLetterSent } from '../../utils/claims/moves';
import { totalOf } from '../../utils/terms/costs';
import { AttachmentsTile } from '../attachments/AttachmentsTile';
import { Tile, Tiles } from '../components/Tile';

/** What the claim holds. */
export function ClaimTiles({ claim }: { claim: Claim }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const { id: claimId, costs } = claim;
  const lettersSent = everyLetterSent(claim).length;
  const takesCosts = costs.length > 0 || termsOf(claim).costKinds.length > 0;

  return (
    <Tiles>
      <Tile
        icon="file-document-outline"
        label={t('sending.letters')}
        value={
          lettersSent > 0
            ? t('claim.actions.lettersSent', { count: lettersSent })
            : t('claim.actions.noneSent')
        }
        onPress={() => navigation.navigate('Letters', { claimId })}
      />
      <AttachmentsTile claim={claim} />
      {takesCosts && (
        <Tile
          icon="receipt-text-outline"
          label={t('costs.title')}
          value={
            totalOf(costs)
              .map(sum => words.money(sum))
              .join('\n') || t('claim.actions.noneYet')
          }
          onPress={() => navigation.navigate('Costs', { claimId })}
        />
      )}
    </Tiles>
  );
}
