import { useToday, useWords } from '../../store/hooks';
import { daysBetween, type CalendarDay } from '../../utils/calendar/days';
import { withFlightDate } from '../../utils/check/answers';
import { hasSeveralAirlines, isConnecting, legMatters } from '../../utils/check/trip';
import type { Carrier } from '../../utils/directory/carrier';
import { RULE_SETS } from '../../utils/flight/rules/ruleSets';
import { YesNoField } from '../components/Choices';
import { DayField } from '../components/DayField';
import { TextField } from '../components/Input';
import { Stack } from '../components/Layout';
import { Notice } from '../components/Notice';
import { GuideLink } from '../guide/GuideLink';
import { AirlineField } from './AirlineField';
import { LegField, useLegNames } from './LegField';
import { StepHeading, type StepProps } from './StepFrame';

export function FlightStep({ form }: StepProps) {
  const { t } = useWords();
  const today = useToday();
  const { values, change } = form;
  const [firstLeg, ...laterLegs] = useLegNames(values);
  const isSeveral = hasSeveralAirlines(values);

  function setLaterAirline(leg: number, airline: Carrier | null) {
    const laterAirlines = laterLegs.map((_, index) =>
      index === leg ? airline : (values.laterAirlines[index] ?? null),
    );
    change({ laterAirlines });
  }

  return (
    <>
      <StepHeading title={t('check.flight.title')} subtitle={t('check.flight.subtitle')} />
      {isConnecting(values) && (
        <YesNoField
          label={t('check.flight.sameAirline')}
          value={values.sameAirline}
          onChange={sameAirline => change({ sameAirline })}
        />
      )}
      <AirlineField
        label={
          isSeveral ? t('check.flight.legAirline', { leg: firstLeg }) : t('check.flight.airline')
        }
        answers={values}
        value={values.airline}
        focusNow={!isConnecting(values)}
        onChange={airline => change({ airline })}
      />
      {isSeveral &&
        laterLegs.map((leg, index) => (
          <AirlineField
            key={index}
            label={t('check.flight.legAirline', { leg })}
            answers={values}
            value={values.laterAirlines[index] ?? null}
            onChange={airline => setLaterAirline(index, airline)}
          />
        ))}
      {legMatters(values) && <LegField label={t('check.whichLeg')} form={form} />}
      <TextField
        {...form.textField('flightNumber')}
        label={t('check.flight.number')}
        hint={isConnecting(values) ? t('check.flight.numberHint') : undefined}
        placeholder={t('check.flight.numberPlaceholder', { code: values.airline?.iata ?? 'BA' })}
        autoCapitalize="characters"
        maxLength={20}
        focusNow={values.airline !== null && values.flightNumber === '' && !isSeveral}
      />
      <DayField
        label={t('check.flight.date')}
        value={values.flightDate}
        onChange={flightDate => change(withFlightDate(values, flightDate))}
      />
      {values.flightDate && values.flightDate > today && (
        <NotYetFlown flightDate={values.flightDate} />
      )}
    </>
  );
}

function NotYetFlown({ flightDate }: { flightDate: CalendarDay }) {
  const { t } = useWords();
  const isFarAhead = daysBetween(useToday(), flightDate) >= RULE_SETS.EU_2004.notice.enoughDays;
  return (
    <Stack gap="m">
      <Notice tone="info" text={t(isFarAhead ? 'check.flight.farAhead' : 'check.flight.soon')} />
      <GuideLink />
    </Stack>
  );
}
