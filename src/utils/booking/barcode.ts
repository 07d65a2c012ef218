import { plusDays, type CalendarDay } from '../calendar/days';
import { asReference, type Booking, type Leg } from './booking';
import { givenNameFirst } from './names';
import { dayOfTheYear, firstFrom, latestUpTo } from './years';

/*
 * IATA's bar coded boarding pass (Resolution 792) has fields of fixed width:
 *
 *   M1HALE/NORA           EK7QX2M LHRLISTP 1363 318Y014C0042 100
 *   ││└ name              │└ ref. │  │  │  │    └ day of the year
 *   │└ number of legs     │       └ from, to, airline, flight
 *
 * Each leg ends with the size, in hexadecimal, of the optional fields that follow it.
 */
const NAME_AT = 2;
const FIRST_LEG_AT = 23;
const LEG_LENGTH = 37;
const LEG = /(.{7})([A-Z]{3})([A-Z]{3})([A-Z\d]{2}[A-Z ]| [A-Z\d]{2})([\d ]{4}[A-Z\d ])([\d ]{3})/;
const LEG_IN_PLACE = new RegExp(`^${LEG.source}`);
const LEG_ADRIFT = new RegExp(`(?=.{6} )${LEG.source}`);

/** The first optional fields: a version, a size, three codes, then the year's last digit and a day. */
const DAY_OF_ISSUE = /^>.[\dA-F]{2}.{3}(\d)(\d{3})/;

/** A scanner may put a symbology identifier such as "]Q3" first. */
const BEFORE_THE_PASS = /^[\s"']*(\][A-Za-z]\w)?/;

/** A pass printed again during a long delay is issued after the flight's own day. */
const DAYS_TO_REISSUE = 3;

/** True also for a pass that is cut short or damaged. */
export function startsLikeBarcode(text: string): boolean {
  return /^M\d[A-Z][A-Z '-]*\//.test(text.replace(BEFORE_THE_PASS, ''));
}

export function readBarcode(scanned: string, today: CalendarDay): Booking | null {
  const text = scanned.replace(BEFORE_THE_PASS, '').replace(/\s/g, ' ');
  const legTexts = /^M[1-4]/.test(text) ? splitLegs(text) : [];
  const [first] = legTexts;
  if (!first) return null;

  // The passenger may be a time zone behind the airport.
  const tomorrow = plusDays(today, 1);
  const issuedOn = dayOfIssue(optionalFieldsOf(first), tomorrow);
  let earliest = issuedOn && plusDays(issuedOn, -DAYS_TO_REISSUE);

  const legs: Leg[] = [];
  for (const legText of legTexts) {
    const leg = fieldsOf(legText);
    const dayIn = dayOfTheYear(leg.dayOfYear);
    const date = (earliest && firstFrom(earliest, dayIn)) || latestUpTo(tomorrow, dayIn);
    if (!date || leg.from === leg.to) return null;
    legs.push({ ...leg, date, yearAssumed: !issuedOn });
    // A connection across the date line can leave on the day before.
    earliest = plusDays(date, -1);
  }

  const name = givenNameFirst(text.slice(NAME_AT, -first.length - 1));
  return { name: name || undefined, bookingReference: legs[0]?.bookingReference, legs };
}

/** The text from the start of each leg onwards. Empty unless every leg that is announced is there. */
function splitLegs(text: string): string[] {
  const legTexts: string[] = [];
  let rest = text;
  let expectedAt = FIRST_LEG_AT;
  while (legTexts.length < Number(text[1])) {
    const at = LEG_IN_PLACE.test(rest.slice(expectedAt)) ? expectedAt : nextLegIn(rest);
    if (at === undefined) return [];
    rest = rest.slice(at);
    legTexts.push(rest);
    expectedAt = LEG_LENGTH + optionalFieldsOf(rest).length;
  }
  return legTexts;
}

/** Airlines get the sizes wrong, and a paste closes up runs of spaces. */
function nextLegIn(text: string): number | undefined {
  const at = text.slice(NAME_AT).search(LEG_ADRIFT);
  return at < 0 ? undefined : NAME_AT + at;
}

function optionalFieldsOf(legText: string): string {
  const size = parseInt(legText.slice(LEG_LENGTH - 2, LEG_LENGTH), 16) || 0;
  return legText.slice(LEG_LENGTH, LEG_LENGTH + size);
}

function fieldsOf(legText: string): Leg & { dayOfYear: number } {
  const [, reference, from, to, airline, number, day] = LEG_IN_PLACE.exec(legText) ?? [];
  return {
    from,
    to,
    airline: airline?.trim(),
    number: number?.replaceAll(' ', '').match(/[1-9].*/)?.[0],
    bookingReference: asReference(reference),
    dayOfYear: Number(day) || 0,
  };
}

function dayOfIssue(optionalFields: string, limit: CalendarDay): CalendarDay | undefined {
  const [, lastDigit, day] = DAY_OF_ISSUE.exec(optionalFields) ?? [];
  if (!day) return undefined;
  const dayIn = dayOfTheYear(Number(day));
  return latestUpTo(limit, year => (year % 10 === Number(lastDigit) ? dayIn(year) : undefined));
}
