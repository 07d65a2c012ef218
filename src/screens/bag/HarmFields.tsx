import { useToday, useWords } from '../../store/hooks';
import {
  bagQuestions,
  dayDue,
  dayReceived,
  type BagAnswers,
} from '../../utils/baggage/questions/bagAnswers';
import { ticketKindMatters } from '../../utils/baggage/questions/ticketKind';
import { HARMS, lastAirline } from '../../utils/baggage/rules/facts';
import type { Trip } from '../../utils/flight/rules/facts';
import { CheckboxField } from '../components/CheckboxField';
import { ChoiceCard, ChoiceField } from '../components/Choices';
import { DayField } from '../components/DayField';
import { Stack } from '../components/Layout';
import type { Fields } from '../hooks/fields';
import { TicketKindField } from './TicketKindField';

export type BagFieldsProps = { form: Fields<BagAnswers>; trip: Trip };

/** What happened to the bag. */
export function HarmFields({ form, trip }: BagFieldsProps) {
  const { t } = useWords();
  const { values, change } = form;
  const { flightDate } = trip;
  const asks = bagQuestions(values);
  const days = { earliest: flightDate, latest: useToday() };

  return (
    <>
      <ChoiceField
        {...form.field('hasBag')}
        label={t('bag.ask.hasBag.label')}
        value={values.hasBag}
        options={[
          { value: false, label: t('bag.ask.hasBag.no') },
          { value: true, label: t('bag.ask.hasBag.yes') },
        ]}
        onChange={hasBag => change({ hasBag })}
      />
      {asks.harms && (
        <CheckboxField
          {...form.field('harms')}
          label={t('bag.ask.harms.label')}
          hint={t('bag.ask.harms.hint')}
          value={values.harms}
          options={HARMS.map(value => ({ value, label: t(`bag.ask.harms.${value}`) }))}
          onChange={harms => change({ harms })}
        />
      )}
      {asks.bagDueOn && (
        <DayField
          {...form.field('bagDueOn')}
          {...days}
          label={t('bag.ask.bagDueOn.label')}
          hint={t('bag.ask.bagDueOn.hint')}
          value={dayDue(values, flightDate)}
          onChange={bagDueOn => change({ bagDueOn })}
        />
      )}
      {asks.receivedOn && (
        <DayField
          {...form.field('receivedOn')}
          {...days}
          label={t('bag.ask.receivedOn')}
          value={dayReceived(values, flightDate)}
          onChange={receivedOn => change({ receivedOn })}
        />
      )}
      {values.hasBag !== null && (
        <Stack gap="s">
          {asks.lossAdmitted && <Tick form={form} name="lossAdmitted" />}
          <Tick form={form} name="mobilityAid" />
        </Stack>
      )}
      {ticketKindMatters(trip, lastAirline(trip)) && (
        <TicketKindField
          value={values.ticketKind}
          onChange={ticketKind => change({ ticketKind })}
        />
      )}
    </>
  );
}

function Tick({
  form,
  name,
}: Pick<BagFieldsProps, 'form'> & { name: 'lossAdmitted' | 'mobilityAid' }) {
  const { t } = useWords();
  const checked = form.values[name];
  return (
    <ChoiceCard
      role="checkbox"
      label={t(`bag.ask.${name}`)}
      checked={checked}
      onPress={() => form.change({ [name]: !checked })}
    />
  );
}
