import { useToday, useWords } from '../../store/hooks';
import { withFlightDate, withTrouble } from '../../utils/check/answers';
import { hasSeveralAirlines, isConnecting, legMatters } from '../../utils/check/connections';
import { airlinesNamed } from '../../utils/check/operator';
import { legNames } from '../../utils/check/wording';
import { flightCodeOf } from '../../utils/directory/brands';
import type { Carrier } from '../../utils/directory/carrier';
import { YesNoField } from '../components/Choices';
import { DayField } from '../components/DayField';
import { TextField } from '../components/Input';
import { Stack } from '../components/Layout';
import { GuideLink } from '../guide/GuideLink';
import { AirlineField } from './AirlineField';
import { LegField } from './LegField';
import { OperatorField } from './OperatorField';
import { StepHeading, type StepProps } from './StepFrame';

export function FlightStep({ form }: StepProps) {
  const { t } = useWords();
  const today = useToday();
  const { values, change } = form;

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
      <Airlines form={form} />
      {legMatters(values) && <LegField form={form} />}
      <TextField
        {...form.textField('flightNumber')}
        label={t('check.flight.number')}
        hint={isConnecting(values) ? t('check.flight.numberHint') : undefined}
        placeholder={t('check.flight.numberPlaceholder', {
          code: values.airline ? flightCodeOf(values.airline) : 'BA',
        })}
        autoCapitalize="characters"
        maxLength={20}
        focusNow={
          values.airline !== null && values.flightNumber === '' && !hasSeveralAirlines(values)
        }
      />
      <OperatorField form={form} />
      <DayField
        label={t('check.flight.date')}
        value={values.flightDate}
        onChange={flightDate => change(withFlightDate(values, flightDate))}
      />
      {values.flightDate && values.flightDate > today && <NotYetFlown form={form} />}
    </>
  );
}

function Airlines({ form: { values, change } }: StepProps) {
  const words = useWords();
  const { t } = words;
  const airlines = airlinesNamed(values);
  const legs = legNames(values, words);

  function setAirline(leg: number, chosen: Carrier | null) {
    const [airline, ...laterAirlines] = airlines.map((one, index) =>
      index === leg ? chosen : one,
    );
    change({ airline, laterAirlines, codeShare: null });
  }

  return airlines.map((airline, leg) => (
    <AirlineField
      key={leg}
      label={
        airlines.length > 1
          ? t('check.flight.legAirline', { leg: legs[leg] })
          : t('check.flight.airline')
      }
      value={airline}
      focusNow={!isConnecting(values)}
      onChange={chosen => setAirline(leg, chosen)}
    />
  ));
}

function NotYetFlown({ form: { values, change } }: StepProps) {
  const { t } = useWords();
  return (
    <Stack gap="m">
      <YesNoField
        label={t('check.flight.alreadyCancelled')}
        value={values.isAhead}
        onChange={isAhead => change({ ...(isAhead && withTrouble(values, 'CANCEL')), isAhead })}
      />
      {!values.isAhead && <GuideLink />}
    </Stack>
  );
}
