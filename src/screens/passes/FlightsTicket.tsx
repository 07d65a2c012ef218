import { useWords } from '../../store/hooks';
import { describeFlight, endsOf } from '../../utils/booking/describe';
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
  const ends = endsOf(flights);
  const names = passengersOn(flights, passes);
  const reference = referenceFor(flights, passes);

  return (
    <Stack gap="m">
      <Ticket places={ends}>
        <Stack gap="s">
          {flights.map((leg, index) => (
            <Text key={index} variant="strong">
              {describeFlight(leg, words)}
            </Text>
          ))}
          {names.length > 0 && (
            <Fact
              label={t('passes.passengers', { count: names.length })}
              value={words.list(names)}
            />
          )}
          {reference && <Fact label={t('details.bookingRef')} value={reference} />}
        </Stack>
      </Ticket>
      <Notice
        tone="info"
        text={
          hasBlanks(flights)
            ? t('passes.blanks')
            : t('passes.wholeJourney', { from: words.city(ends.from), to: words.city(ends.to) })
        }
      />
    </Stack>
  );
}
