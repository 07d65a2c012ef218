import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useActions, useToday, useWords } from '../../store/hooks';
import { isWithinTwoYears } from '../../utils/baggage/rules/limits';
import type { Claim } from '../../utils/claims/claim';
import { isOpen } from '../../utils/claims/status';
import { ReplaceCheckSheet } from '../check/ReplaceCheckSheet';
import { Row } from '../components/Row';

/** On a claim about a flight, the way to a second claim for a bag that was on it. */
export function StartBagClaimRow({ claim }: { claim: Claim }) {
  const { t } = useWords();
  const today = useToday();
  const navigation = useNavigation();
  const { unfinishedValues } = useActions();
  const [isAsking, setIsAsking] = useState(false);
  const { matter, journey } = claim;
  if (matter.kind === 'BAGGAGE' || !isWithinTwoYears(journey.flightDate, today)) return null;

  const bagOn = { facts: matter.facts, flightNumber: journey.flightNumber };

  function start() {
    setIsAsking(false);
    navigation.navigate('Check', { bagOn });
  }

  return (
    <>
      <Row
        icon="bag-suitcase-outline"
        label={t('bag.startFromFlight')}
        detail={isOpen(claim) ? t('bag.startFromFlightDetail') : undefined}
        onPress={() => (unfinishedValues({ form: 'CHECK' }) ? setIsAsking(true) : start())}
      />
      {isAsking && <ReplaceCheckSheet onReplace={start} onKeep={() => setIsAsking(false)} />}
    </>
  );
}
