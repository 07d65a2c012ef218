import { useAppState, useToday, useWords } from '../../store/hooks';
import { canCreateClaim } from '../../store/state';
import { canClaimLossAlone } from '../../utils/baggage/rules/furtherLoss';
import type { FlightMatter } from '../../utils/flight/flightMatter';
import { canClaimCostsOnly } from '../../utils/flight/rules/care';
import { checkFlight } from '../../utils/flight/rules/checkFlight';
import { wishOf } from '../../utils/flight/rules/replacement';
import { isCovered } from '../../utils/flight/rules/verdict';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { usePaywall } from '../hooks/usePaywall';
import type { ScreenProps } from '../navigation/routes';
import { useResultFacts } from './useResultFacts';
import { VerdictView } from './VerdictView';

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>) {
  const { t } = useWords();
  const ifAllowed = usePaywall(useAppState(canCreateClaim));
  const preferredLaw = useAppState(state => state.settings.preferredLaw ?? undefined);
  const [facts, answer] = useResultFacts({ ...route.params.facts, preferredLaw });
  const today = useToday();
  const verdict = checkFlight(facts, today);

  function createClaim({ costsOnly }: Pick<FlightMatter, 'costsOnly'>) {
    if (!isCovered(verdict)) return;
    const matter: FlightMatter = { kind: 'FLIGHT', facts, verdict, costsOnly };
    const checked = { flightNumber: route.params.flightNumber, matter };
    ifAllowed(() => navigation.navigate('Details', { checked }));
  }

  const wish = wishOf(facts);
  const offersCosts = canClaimCostsOnly(facts, verdict);
  const offersLossAlone = canClaimLossAlone(facts, verdict, today);
  return (
    <Screen
      title={t('result.title')}
      footer={
        <>
          {verdict.eligible && (
            <Button label={t('result.create')} onPress={() => createClaim({ costsOnly: false })} />
          )}
          {offersCosts && (
            <Button
              label={t(
                wish === 'REBOOKING' || wish === 'REFUND'
                  ? `result.demand.${wish}`
                  : 'result.costsOnly',
              )}
              look={verdict.eligible ? 'secondary' : 'primary'}
              onPress={() => createClaim({ costsOnly: true })}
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
      <VerdictView
        facts={facts}
        flightNumber={route.params.flightNumber}
        verdict={verdict}
        onAnswer={answer}
      />
    </Screen>
  );
}
