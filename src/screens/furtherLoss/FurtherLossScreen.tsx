import { useAppState, useWords } from '../../store/hooks';
import { canCreateClaim } from '../../store/state';
import { airlineLiable, type DelayLossMatter } from '../../utils/baggage/matters';
import { ticketKindMatters } from '../../utils/baggage/questions/ticketKind';
import { mayHaveArrivedLate, wasLeftToFindAWay } from '../../utils/baggage/rules/furtherLoss';
import {
  arrivalSetting,
  EMPTY_LOSS_FORM,
  lossFormOf,
  lossMatterFrom,
  lossRules,
  type LossForm,
} from '../../utils/check/lossForm';
import { airportOf } from '../../utils/directory/airports';
import { Ceiling } from '../bag/Ceiling';
import { TicketKindField } from '../bag/TicketKindField';
import { GapInput } from '../check/GapInput';
import { Button } from '../components/Button';
import { LegalNotice } from '../components/LegalNotice';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useForm, type Form } from '../hooks/useForm';
import { usePaywall } from '../hooks/usePaywall';
import type { ClaimScreenProps, ScreenProps } from '../navigation/routes';
import { SaveEditScreen } from '../result/SaveEditScreen';
import { FurtherLossCard } from './FurtherLossCard';

/** The terms of a claim for what a delay cost, where no fixed sum is due. */
export function FurtherLossScreen({ navigation, route }: ScreenProps<'FurtherLoss'>) {
  const { facts, flightNumber } = route.params;
  const { t } = useWords();
  const ifAllowed = usePaywall(useAppState(canCreateClaim));
  const form = useForm({
    initialValues: EMPTY_LOSS_FORM,
    schema: lossRules(facts),
    onSubmit: values => {
      const checked = { flightNumber, matter: lossMatterFrom(values, facts) };
      ifAllowed(() => navigation.navigate('Details', { checked }));
    },
  });
  const problem = form.wasTurnedDown && form.firstProblem;

  return (
    <Screen
      title={t('furtherLoss.screenTitle')}
      message={problem ? { tone: 'danger', text: t(`problems.${problem}`) } : null}
      footer={<Button label={t('result.create')} onPress={form.submit} />}
    >
      <FurtherLoss matter={lossMatterFrom(form.values, facts)} form={form} />
    </Screen>
  );
}

export function EditedFurtherLoss({
  claim,
  saved,
  route,
}: ClaimScreenProps<'EditedResult'> & { saved: DelayLossMatter }) {
  const { facts, flightNumber } = route.params;
  const form = useForm({
    initialValues: lossFormOf(saved.facts),
    schema: lossRules(facts),
    // `SaveEditScreen` has the button that saves.
    onSubmit: () => {},
  });
  const matter = mayHaveArrivedLate(facts) ? lossMatterFrom(form.values, facts) : null;

  return (
    <SaveEditScreen
      claim={claim}
      checked={matter && { flightNumber, matter }}
      isIncomplete={form.firstProblem !== undefined}
    >
      {matter && <FurtherLoss matter={matter} form={form} />}
    </SaveEditScreen>
  );
}

function FurtherLoss({ matter, form }: { matter: DelayLossMatter; form: Form<LossForm> }) {
  const words = useWords();
  const { t } = words;
  const { facts } = matter;
  const city = words.city(airportOf(facts.to));
  return (
    <>
      {wasLeftToFindAWay(facts) && (
        <GapInput
          {...form.field('arrival')}
          label={t('check.gap.OWN_WAY.label', { city })}
          hint={t('furtherLoss.arrivalHint')}
          city={city}
          texts="check.gap.OWN_WAY"
          gap={form.values.arrival}
          setting={arrivalSetting(facts)}
          onChange={arrival => form.change({ arrival })}
        />
      )}
      {ticketKindMatters(facts, airlineLiable(matter)) && (
        <TicketKindField
          value={form.values.ticketKind}
          onChange={ticketKind => form.change({ ticketKind })}
        />
      )}
      <Ceiling matter={matter} />
      <FurtherLossCard matter={matter} joinsFixedSum={false} />
      {matter.limits.cover === 'UNCONFIRMED' && (
        <Notice tone="warning" text={t('furtherLoss.unconfirmed')} />
      )}
      <Notice tone="info" text={t('furtherLoss.proof')} />
      <LegalNotice />
    </>
  );
}
