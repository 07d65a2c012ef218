import { useNavigation } from '@react-navigation/native';
import { useToday, useWords } from '../../store/hooks';
import { bagStateOf } from '../../utils/baggage/outlook';
import { bagOf } from '../../utils/claims/bagClaim';
import type { Claim } from '../../utils/claims/claim';
import { Row } from '../components/Row';

/** On a baggage claim, where the bag is. */
export function BagRow({ claim }: { claim: Claim }) {
  const { t } = useWords();
  const today = useToday();
  const navigation = useNavigation();
  const bag = bagOf(claim);
  if (!bag) return null;

  return (
    <Row
      icon="bag-suitcase-outline"
      label={t('bag.title')}
      value={t(`bag.state.${bagStateOf(bag, today)}`)}
      detail={t('bag.rowDetail')}
      onPress={() => navigation.navigate('Bag', { claimId: claim.id })}
    />
  );
}
