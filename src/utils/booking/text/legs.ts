import { plusDays } from '../../calendar/days';
import { distinctLegs, type Leg } from '../booking';
import type { Flight } from './flights';
import { areInOneSentence, assign } from './layout';
import type { Page, Span } from './page';
import type { PrintedRoute } from './routes';
import type { TravelDay } from './travelDays';

export type Finds = {
  flights: Flight[];
  routes: PrintedRoute[];
  days: TravelDay[];
  operators: (Span & { name: string })[];
};

type PrintedLeg = Span & { flight?: Flight; route?: PrintedRoute };

/** Far more than any booking has. Comparing each with each then takes a fixed time at worst. */
const MOST_FINDS = 200;

/** A travel agent prints the meal and the baggage allowance before the operator. */
const FURTHEST_OPERATOR = 600;

/** Room for a time and a terminal. */
const FURTHEST_FIRST_DATE = 50;

/** Puts each flight number together with its route, its day and its operator. */
export function assembleLegs(page: Page, finds: Finds): Leg[] {
  const routes = finds.routes.slice(0, MOST_FINDS);
  const days = finds.days.slice(0, MOST_FINDS);
  const flights = credible(page, finds.flights.slice(0, MOST_FINDS), routes);
  const printed = flights.length > 0 ? withRoutes(page, flights, routes) : routesAlone(routes);
  const assignedDays = assign(page, printed, days, day => day.date);

  const legs: Leg[] = [];
  printed.forEach(({ flight, route, ...span }, at) => {
    const previous = legs.at(-1);
    const own = assignedDays[at];
    const day = own
      ? dayOfLeaving(own, days, span, previous)
      : sharedDay(page, previous, printed.slice(Math.max(0, at - 1), at + 1));
    const limit = Math.min(
      printed[at + 1]?.flight?.start ?? Infinity,
      span.end + FURTHEST_OPERATOR,
    );
    const operator = finds.operators.find(({ start }) => start > span.start && start < limit);
    legs.push({
      from: route?.from,
      to: route?.to,
      airline: flight?.airline,
      number: flight?.number,
      date: day?.date,
      yearAssumed: day?.yearAssumed,
      operatedBy: operator?.name,
    });
  });

  // Without the word "flight" or a route, a code and a number may be a postcode or a voucher.
  const sure = legs.filter(
    (_, at) => printed[at]?.route || printed[at]?.flight?.sign === 'LABELLED',
  );
  const isLikely = (leg: Leg) =>
    leg.date &&
    (sure.length === 0 ||
      (sure.some(({ airline }) => airline === leg.airline) &&
        sure.every(({ number }) => number !== leg.number)));
  return distinctLegs(legs.filter(leg => sure.includes(leg) || isLikely(leg)));
}

/** Drops look-alikes, and a number that is only repeated before anything else is said. */
function credible(page: Page, flights: Flight[], routes: PrintedRoute[]): Flight[] {
  const labelled = flights.filter(({ sign }) => sign === 'LABELLED');
  const isVouchedFor = (flight: Flight) =>
    labelled.some(({ airline }) => airline === flight.airline) ||
    (flight.airline.length === 2 &&
      flight.number.length > 2 &&
      routes.some(route => route.hasBothEnds && areInOneSentence(page, flight, route)) &&
      !flights.some(other => other.sign !== 'SHAPE_ONLY' && areInOneSentence(page, flight, other)));

  return flights
    .filter(flight => flight.sign !== 'SHAPE_ONLY' || isVouchedFor(flight))
    .filter((flight, at, all) => {
      const previous = all[at - 1];
      return (
        previous?.number !== flight.number ||
        /[a-z]/.test(page.plain.slice(previous.end, flight.start))
      );
    });
}

function withRoutes(page: Page, flights: Flight[], routes: PrintedRoute[]): PrintedLeg[] {
  const ends = ({ from, to }: PrintedRoute) => `${from} ${to}`;
  const whole = routes.filter(route => route.hasBothEnds);
  const halves = routes.filter(route => !route.hasBothEnds);
  const isOneEach =
    flights.length > 1 &&
    [whole, [...new Set(whole.map(ends))], [...new Set(flights.map(({ number }) => number))]].every(
      list => list.length === flights.length,
    );
  const wholeRoutes = isOneEach ? whole : assign(page, flights, whole, ends);
  const halfRoutes = assign(page, flights, halves, ends);

  return flights.map((flight, at) => {
    const route = wholeRoutes[at];
    const isAdjacent =
      route &&
      route.start > (flights[at - 1]?.start ?? -1) &&
      route.start < (flights[at + 1]?.start ?? Infinity);
    const { start, end } = isAdjacent ? route : flight;
    return {
      start: Math.min(flight.start, start),
      end: Math.max(flight.end, end),
      flight,
      route: route ?? halfRoutes[at],
    };
  });
}

function routesAlone(routes: PrintedRoute[]): PrintedLeg[] {
  return routes
    .filter(route => route.hasBothEnds && (route.from || route.to))
    .map(route => ({ start: route.start, end: route.end, route }));
}

/** An overnight flight has two dates, and the nearer one may be that of the landing. */
function dayOfLeaving(day: TravelDay, days: TravelDay[], leg: Span, previous?: Leg): TravelDay {
  const earlier = days[days.indexOf(day) - 1];
  if (!earlier || day.start > leg.end || earlier.date === previous?.date) return day;
  const isClose = Math.min(day.start, leg.start) - earlier.end < FURTHEST_FIRST_DATE;
  return isClose && earlier.date === plusDays(day.date, -1) ? earlier : day;
}

/** A connection with no date of its own leaves on the day printed above, unless a night passes. */
function sharedDay(page: Page, previous: Leg | undefined, [first, second]: PrintedLeg[]) {
  if (!previous?.to || !first || !second) return undefined;
  const connects = second.route?.from === previous.to && second.route.to !== previous.from;
  const passesNight = /\+ ?1\b/.test(page.plain.slice(first.start, second.start));
  return connects && !passesNight ? previous : undefined;
}
