import { useWords } from '../../store/hooks';
import { describeLeg, placesOn } from '../../utils/booking/describe';
import { hasBlanks, type Direction } from '../../utils/booking/directions';
import { passengersOn, referenceFor, type Pass } from '../../utils/check/passes';
import { Stack } from '../components/Layout';
import { Notice } from '../components/Notice';
import { Fact } from '../components/Row';
import { Text } from '../components/Text';
import { Ticket } from '../components/Ticket';

export function FlightsTicket({ flights, passes }: { flights: Direction; passes: Pass[] }) {
  const words = useWords();
  const { t } = words;
  const places = placesOn(flights);
  const connections = words.list(places.via.map(place => words.airport(place)));
  const names = passengersOn(flights, passes);
  const reference = referenceFor(flights, passes);

  return (
    <Ticket places={places}>
      <Stack gap="s">
        <Text variant="strong">
          {connections
            ? t('check.route.via', { airport: connections })
            : describeLeg(flights[0], words)}
        </Text>
        {names.length > 0 && (
          <Fact label={t('passes.passengers', { count: names.length })} value={words.list(names)} />
        )}
        {reference && <Fact label={t('details.bookingRef')} value={reference} />}
      </Stack>
    </Ticket>
  );
}

/** A pass may show only part of a journey, and the sum goes by the whole of it. */
export function MissingPartsNotice({ flights }: { flights: Direction }) {
  const words = useWords();
  const { from, to } = placesOn(flights);
  const text = hasBlanks(flights)
    ? words.t('passes.blanks')
    : words.t('passes.wholeJourney', { from: words.city(from), to: words.city(to) });
  return <Notice tone="info" text={text} />;
}
