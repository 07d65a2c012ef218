import { useAppState, useToday, useWords } from '../../store/hooks';
import { canClaimLossAlone } from '../../utils/baggage/rules/furtherLoss';
import type { Checked } from '../../utils/claims/matter';
import type { FlightMatter } from '../../utils/flight/flightMatter';
import { canClaimCostsOnly } from '../../utils/flight/rules/care';
import { checkFlight } from '../../utils/flight/rules/checkFlight';
import type { FlightFacts } from '../../utils/flight/rules/facts';
import { wishOf } from '../../utils/flight/rules/replacement';
import { isCovered } from '../../utils/flight/rules/verdict';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/routes';
import { CreateClaimButton } from './CreateClaimButton';
import { useResultFacts } from './useResultFacts';
import { VerdictView } from './VerdictView';

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>) {
  const { flightNumber } = route.params;
  const { t } = useWords();
  const preferredLaw = useAppState(state => state.settings.preferredLaw ?? undefined);
  const [facts, answer] = useResultFacts({ ...route.params.facts, preferredLaw });
  const { verdict, offersCosts, offersLossAlone } = useVerdict(facts);
  const wish = wishOf(facts);

  const checked = (matter: Pick<FlightMatter, 'verdict' | 'costsOnly'>): Checked => ({
    flightNumber,
    matter: { kind: 'FLIGHT', facts, ...matter },
  });

  return (
    <Screen
      title={t('result.title')}
      footer={
        <>
          {verdict.eligible && (
            <CreateClaimButton
              label={t('result.create')}
              checked={checked({ verdict, costsOnly: false })}
            />
          )}
          {offersCosts && isCovered(verdict) && (
            <CreateClaimButton
              label={t(
                wish === 'REBOOKING' || wish === 'REFUND'
                  ? `result.demand.${wish}`
                  : 'result.costsOnly',
              )}
              look={verdict.eligible ? 'secondary' : 'primary'}
              checked={checked({ verdict, costsOnly: true })}
            />
          )}
          {offersLossAlone && (
            <Button
              label={t('furtherLoss.claim')}
              onPress={() => navigation.navigate('FurtherLoss', { ...route.params, facts })}
            />
          )}
          {!verdict.eligible && !offersCosts && (
            <Button
              label={t('common.done')}
              look={offersLossAlone ? 'secondary' : 'primary'}
              onPress={() => navigation.popTo('Home')}
            />
          )}
        </>
      }
    >
      <VerdictView facts={facts} flightNumber={flightNumber} verdict={verdict} onAnswer={answer} />
    </Screen>
  );
}

/** A hook, so that the React Compiler checks the flight again only for new facts or a new day. */
function useVerdict(facts: FlightFacts) {
  const today = useToday();
  const verdict = checkFlight(facts, today);
  return {
    verdict,
    offersCosts: canClaimCostsOnly(facts, verdict),
    offersLossAlone: canClaimLossAlone(facts, verdict, today),
  };
}
