import type { CalendarDay } from '../../calendar/days';
import { present } from '../../present';
import type { Booking, Leg } from '../booking';
import { findAirlineNames, findOperators } from './airlineNames';
import { findFlights, findNumbersAfterNames, FLIGHT_WORDS } from './flights';
import { assembleLegs } from './legs';
import { blankedOut, withoutOverlaps, pageOf, type Page } from './page';
import { findPassengers } from './passengers';
import { findPrintedDays } from './printedDays';
import { findReference } from './reference';
import { findReplacements } from './replacements';
import { findRoutes } from './routes';
import { travelDaysOf } from './travelDays';

const FLYING = new RegExp(
  `\\b(?:${FLIGHT_WORDS}|fly|flying|airlines?|boarding|fluge|bordkarte|embarquement|embarque|imbarco)\\b`,
);
/** Trains have numbers such as FR 9520, and run between cities that have airports. */
const RAIL = /\b(?:train|rail|platform|zug|hbf|gleis|gare|voiture|tren|treno|carrozza)\b/;

/** Reads an email, a message or the text of a PDF, by general patterns in our five languages. */
export function readItinerary(text: string, today: CalendarDay): Booking | null {
  const page = pageOf(text);
  const speaksOfFlying = FLYING.test(page.plain);
  if (!speaksOfFlying && RAIL.test(page.plain)) return null;

  const reference = findReference(blankedOut(page, findPrintedDays(page)));
  const rest = blankedOut(page, present([reference]));
  const legs = bookedLegsOn(rest, today);
  const isAFlight = (leg: Leg) => speaksOfFlying || leg.number || findAirlineNames(page).length > 0;
  if (!legs.some(isAFlight) && !(reference && speaksOfFlying)) return null;

  const [name, ...otherNames] = findPassengers(rest);
  return { name, otherNames, bookingReference: reference?.code, legs };
}

/** A notice that shows only the new flight still gives the route, but not the day that was booked. */
function bookedLegsOn(page: Page, today: CalendarDay): Leg[] {
  const replacements = findReplacements(page);
  const booked = legsOn(blankedOut(page, replacements), today);
  if (replacements.length === 0 || booked.length > 0) return booked;
  return legsOn(page, today).map(leg => ({ ...leg, date: undefined, yearAssumed: undefined }));
}

/** Each kind of thing is blanked out once read, so that "12 MAR" or "Brussels Airlines" is no airport. */
function legsOn(page: Page, today: CalendarDay): Leg[] {
  const printedDays = findPrintedDays(page);
  const operators = findOperators(page);
  const airlines = findAirlineNames(page);
  // "KLM 1234" and "SAS533" are flight numbers.
  const longNames = airlines.filter(
    ({ start, end }) => end - start > 3 || !/^ ?\d/.test(page.plain.slice(end, end + 2)),
  );

  const withoutNames = blankedOut(page, [...printedDays, ...operators, ...longNames]);
  const flights = withoutOverlaps([
    ...findFlights(withoutNames, new Set(airlines.flatMap(name => name.meanings))),
    ...findNumbersAfterNames(withoutNames, airlines),
  ]);
  const sureFlights = flights.filter(flight => flight.sign !== 'SHAPE_ONLY');
  const withoutFlights = blankedOut(withoutNames, sureFlights);

  return assembleLegs(withoutFlights, {
    flights,
    routes: findRoutes(withoutFlights),
    days: travelDaysOf(page, printedDays, today),
    operators,
  });
}
