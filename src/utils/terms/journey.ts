import * as v from 'valibot';
import { calendarDaySchema } from '../calendar/days';
import { placesOf } from '../directory/places';
import type { Route } from '../directory/route';
import { placeSchema } from '../i18n/place';
import { Words } from '../i18n/words';

/** What every kind of claim says of the trip. */
export const journeySchema = v.object({
  flightNumber: v.string(),
  flightDate: calendarDaySchema,
  passengers: v.pipe(v.number(), v.integer(), v.minValue(1)),
  from: placeSchema,
  via: v.array(placeSchema),
  to: placeSchema,
});
export type Journey = v.InferOutput<typeof journeySchema>;

type Facts = Route & Pick<Journey, 'flightDate' | 'passengers'>;

export function journeyOf(facts: Facts, flightNumber: string): Journey {
  const { flightDate, passengers } = facts;
  return { flightNumber, flightDate, passengers, ...placesOf(facts) };
}

/** The values that name the journey in any sentence. */
export function journeyNames({ journey, words }: { journey: Journey; words: Words }) {
  return {
    flight: journey.flightNumber,
    from: words.airport(journey.from),
    to: words.airport(journey.to),
    date: words.longDay(journey.flightDate),
  };
}

export function describeBooking({
  journey,
  words,
  context,
}: {
  journey: Journey;
  words: Words;
  context?: 'child';
}): string {
  const names = { ...journeyNames({ journey, words }), count: journey.passengers, context };
  const via = words.list(journey.via.map(place => words.airport(place)));
  return via
    ? words.t('letters.facts.bookedVia', { ...names, via })
    : words.t('letters.facts.booked', names);
}
