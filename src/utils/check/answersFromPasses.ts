import { isFromABarcode, type Leg } from '../booking/booking';
import { airlineThatFlew, type Direction } from '../booking/directions';
import { carrierOf } from '../directory/airlineContact';
import { findAirport } from '../directory/airports';
import { companiesFor } from '../directory/brands';
import type { Carrier } from '../directory/carrier';
import { present } from '../present';
import { MOST_CONNECTIONS, NO_ANSWERS, type Answers } from './answers';
import { withOperator } from './operator';
import { passengersOn } from './passes';

/**
 * Fills in the first two steps, and leaves blank whatever our tables do not know. `troubled` counts
 * the flight that went wrong from zero.
 */
export function withFlights(answers: Answers, flights: Direction, troubled: number): Answers {
  const flight = flights[troubled] ?? flights[0];
  const route = routeOf(flights);
  const flightDate = flight.date ?? null;
  // What was said about another journey is no answer about this one.
  const isSameJourney = answers.to === route.to && answers.flightDate === flightDate;
  const kept = isSameJourney ? answers : { ...NO_ANSWERS, passes: answers.passes };

  const filledIn: Answers = {
    ...kept,
    ...route,
    ...airlinesOf(flights),
    leg: flights.length > 1 ? troubled : null,
    flightNumber: flight.number ? `${flight.airline} ${flight.number}` : '',
    flightDate,
    passengers: Math.max(kept.passengers, passengersOn(flights, answers.passes).length),
  };
  const operator = flight.operatedBy && carrierThatFlew(flight);
  // "Operated by Ryanair" may mean any of its five companies, and then the wizard asks.
  const isOneCompany = operator && companiesFor(operator, null).length === 1;
  return isOneCompany ? withOperator(filledIn, operator) : filledIn;
}

/** Whether filling in these flights drops what was answered about another journey. */
export function replacesAJourney(before: Answers, filledIn: Answers): boolean {
  const isReplaced = (key: 'to' | 'flightDate') =>
    before[key] !== null && before[key] !== filledIn[key];
  return isReplaced('to') || isReplaced('flightDate');
}

function routeOf(flights: Direction) {
  const known = (code?: string) => (code && findAirport(code)?.iata) || null;
  const changes = flights.slice(0, -1).map(leg => known(leg.to));
  const canList = !changes.includes(null) && changes.length <= MOST_CONNECTIONS;
  return {
    from: known(flights[0].from),
    to: known(flights.at(-1)?.to),
    via: canList ? present(changes) : [],
    isAddingConnection: !canList,
    oneBooking: (changes.length > 0 && shareOneReference(flights)) || null,
  };
}

/** Only barcodes prove it. A travel agent's email can list separate tickets under one number. */
function shareOneReference(flights: Direction): boolean {
  const [{ bookingReference }] = flights;
  return flights.every(
    leg => isFromABarcode(leg) && bookingReference && leg.bookingReference === bookingReference,
  );
}

function airlinesOf(flights: Direction) {
  const [airline = null, ...laterAirlines] = flights.map(carrierThatFlew);
  const isKnown = laterAirlines.length > 0 && present([airline, ...laterAirlines]).length > 0;
  const sameAirline = isKnown ? laterAirlines.every(later => later?.iata === airline?.iata) : null;
  return { airline, laterAirlines, sameAirline };
}

function carrierThatFlew(leg: Leg): Carrier | null {
  const airline = airlineThatFlew(leg);
  return airline ? carrierOf(airline) : null;
}
