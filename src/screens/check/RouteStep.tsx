import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import { MOST_CONNECTIONS } from '../../utils/check/answers';
import { hasSeparateTickets } from '../../utils/check/connections';
import { airportOf } from '../../utils/directory/airports';
import { Button, IconButton, LinkButton } from '../components/Button';
import { ChoiceField } from '../components/Choices';
import { Inline, Stack } from '../components/Layout';
import { RowGroup } from '../components/Row';
import { Text } from '../components/Text';
import type { ScreenProps } from '../navigation/routes';
import { AirportField } from './AirportField';
import { LegField } from './LegField';
import { StepHeading, type StepProps } from './StepFrame';

export function RouteStep({ form, editing }: StepProps) {
  const { t } = useWords();
  const navigation = useNavigation<ScreenProps<'Check'>['navigation']>();
  const { values, problems, change } = form;
  const { from, to, via } = values;

  return (
    <>
      <StepHeading title={t('check.route.title')} subtitle={t('check.route.subtitle')} />
      {!editing && (
        <Button
          look="secondary"
          icon="barcode-scan"
          label={t('passes.open')}
          onPress={() => navigation.setParams({ readsPasses: true })}
        />
      )}
      <AirportField
        label={t('check.route.from')}
        value={from}
        focusNow={!from}
        onChange={iata => change({ from: iata })}
      />
      <AirportField
        label={t('check.route.to')}
        value={to}
        problem={to ? problems.to : undefined}
        focusNow={Boolean(from) && !to}
        onChange={iata => change({ to: iata })}
      />
      {from && to && <Connections form={form} />}
      {from && to && via.length > 0 && (
        <ChoiceField
          label={t('check.route.booking')}
          value={values.oneBooking}
          options={[
            {
              value: true,
              label: t('check.route.oneBooking'),
              detail: t('check.route.oneBookingDetail'),
            },
            {
              value: false,
              label: t('check.route.separate'),
              detail: t('check.route.separateDetail'),
            },
          ]}
          onChange={oneBooking => change({ oneBooking })}
        />
      )}
      {from && to && hasSeparateTickets(values) && <LegField form={form} />}
    </>
  );
}

function Connections({ form }: StepProps) {
  const words = useWords();
  const { t } = words;
  const { via, isAddingConnection: isAdding } = form.values;
  const setIsAdding = (isAddingConnection: boolean) => form.change({ isAddingConnection });

  function setStops(stops: string[]) {
    form.change({
      via: stops,
      isAddingConnection: false,
      leg: null,
      troubleLeg: null,
      laterAirlines: [],
    });
  }

  return (
    <Stack gap="s">
      {via.map((iata, index) => {
        const airport = words.airport(airportOf(iata));
        return (
          <RowGroup key={index}>
            <Inline>
              <Stack fill>
                <Text>{t('check.route.via', { airport })}</Text>
              </Stack>
              <IconButton
                icon="close"
                label={t('check.route.removeVia', { airport })}
                onPress={() => setStops(via.filter((_, other) => other !== index))}
              />
            </Inline>
          </RowGroup>
        );
      })}
      {isAdding && (
        <>
          <AirportField
            focusNow
            label={t('check.route.connection')}
            value={null}
            onChange={iata => iata && setStops([...via, iata])}
          />
          <LinkButton
            icon="close"
            label={t('check.route.noVia')}
            onPress={() => setIsAdding(false)}
          />
        </>
      )}
      {!isAdding && via.length < MOST_CONNECTIONS && (
        <LinkButton icon="plus" label={t('check.route.addVia')} onPress={() => setIsAdding(true)} />
      )}
    </Stack>
  );
}
