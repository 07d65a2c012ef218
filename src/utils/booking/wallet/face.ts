import type { CalendarDay } from '../../calendar/days';
import { present } from '../../present';
import { asReference, type Booking, type Leg } from '../booking';
import { givenNameFirst } from '../names';
import { findOperators } from '../text/airlineNames';
import { FLIGHT_WORDS } from '../text/flights';
import { pageOf } from '../text/page';
import { PASSENGER_WORDS } from '../text/passengers';
import { findPrintedDays } from '../text/printedDays';
import { findReference } from '../text/reference';
import { findRoutes } from '../text/routes';
import { travelDaysOf, type TravelDay } from '../text/travelDays';
import { fieldsOf, type Field, type WalletPass } from './pass';

const FLIGHT_FIELD = new RegExp(`\\b(?:${FLIGHT_WORDS})\\b|flight`);
const AIRLINE_FIELD = /airline|carrier/;
const NAME_FIELD = new RegExp(
  `${PASSENGER_WORDS}|\\bpax\\b|(?:^|\\n)(?:name|nom|nombre|nome)$`,
  'm',
);
const NOT_A_NAME = /\d|^[^ ,/]*$/;
const FLIGHT_NUMBER = /\b([A-Z]{2,3}|[A-Z]\d|\d[A-Z])[ -]?0*([1-9]\d{0,3})\b/;

export type Face = Omit<Booking, 'legs'> & { leg: Leg };

/** What a pass says outside its barcode. The issuer chooses each field's key and label freely. */
export function readFace(pass: WalletPass, today: CalendarDay): Face {
  const fields = fieldsOf(pass);
  const tags = present([pass.semantics, ...fields.map(field => field.semantics)]);
  const tag = <Name extends keyof (typeof tags)[number]>(name: Name) =>
    tags.find(set => set[name])?.[name];
  const valuesOf = (kind: RegExp) =>
    fields.filter(field => kind.test(pageOf(captionOf(field)).plain)).map(field => field.value);
  const page = pageOf(fields.map(field => `${captionOf(field)}: ${field.value}`).join('\n'));

  const flights = [
    `${tag('airlineCode')} ${tag('flightNumber')}`,
    tag('flightCode') ?? '',
    ...valuesOf(FLIGHT_FIELD),
    ...valuesOf(AIRLINE_FIELD),
    pass.description,
  ];
  const [, airline, number] = FLIGHT_NUMBER.exec(flights.join('\n')) ?? [];
  const [from, to] = pass.boardingPass?.primaryFields.map(airportIn) ?? [];
  const day =
    firstDayIn(tag('originalDepartureDate') ?? '', today) ?? firstDayIn(page.printed, today);
  const tagged = tag('passengerName');
  const printedName = valuesOf(NAME_FIELD).find(value => !NOT_A_NAME.test(value)) ?? '';

  return {
    name:
      givenNameFirst(tagged ? `${tagged.familyName}/${tagged.givenName}` : printedName) ||
      undefined,
    bookingReference: asReference(tag('confirmationNumber')) ?? findReference(page)?.code,
    leg: {
      from: asCode(tag('departureAirportCode')) ?? from,
      to: asCode(tag('destinationAirportCode')) ?? to,
      airline,
      number,
      date: day?.date,
      yearAssumed: day?.yearAssumed,
      operatedBy: findOperators(page)[0]?.name,
    },
  };
}

export function firstDayIn(text: string, today: CalendarDay): TravelDay | undefined {
  const page = pageOf(text);
  return travelDaysOf(page, findPrintedDays(page), today)[0];
}

/** "bookingRef" and "booking_ref" as words, above the label. */
function captionOf({ key, label }: Field): string {
  return `${key.replace(/_|(?<=[a-z])(?=[A-Z])/g, ' ')}\n${label}`.trim();
}

function asCode(text = ''): string | undefined {
  return /^[A-Z]{3}$/.exec(text.trim())?.[0];
}

function airportIn({ label, value }: Field): string | undefined {
  return asCode(value) ?? asCode(label) ?? findRoutes(pageOf(`From ${value}`))[0]?.from;
}
