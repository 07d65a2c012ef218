import { useNavigation } from '@react-navigation/native';
import { useToday, useWords } from '../../store/hooks';
import { isWithinTwoYears } from '../../utils/baggage/rules/limits';
import type { Claim } from '../../utils/claims/claim';
import { isOpen } from '../../utils/claims/status';
import { Row } from '../components/Row';

/** On a claim about a flight, the way to a second claim for a bag that was on it. */
export function StartBagClaimRow({ claim }: { claim: Claim }) {
  const { t } = useWords();
  const today = useToday();
  const navigation = useNavigation();
  const { matter, journey } = claim;
  if (matter.kind === 'BAGGAGE' || !isWithinTwoYears(journey.flightDate, today)) return null;

  const bagOn = { facts: matter.facts, flightNumber: journey.flightNumber };
  return (
    <Row
      icon="bag-suitcase-outline"
      label={t('bag.startFromFlight')}
      detail={isOpen(claim) ? t('bag.startFromFlightDetail') : undefined}
      onPress={() => navigation.navigate('Check', { bagOn })}
    />
  );
}
