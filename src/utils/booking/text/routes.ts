import { blankedOut, findAll, type Page, type Span } from './page';
import { areLinked, areSideBySide, findStops, isSameAirport, type Stop } from './stops';

export type PrintedRoute = Span & {
  from?: string;
  to?: string;
  /** False for "your flight to Dublin". True also where an end is a city with several airports. */
  hasBothEnds: boolean;
};

/** Room for a terminal, a time and a date between the two ends of a flight. */
const LONGEST_GAP = 220;

const TERMINAL =
  /\b(?:(?:north|south|main) terminal|terminale?(?::? ?(?:\d[a-z]?|[b-z]|nord|sud|ouest))?|t\d[a-z]?)\b/g;

export function findRoutes(withTerminals: Page): PrintedRoute[] {
  const page = blankedOut(withTerminals, findAll(withTerminals.plain, TERMINAL));
  const stops = findStops(page);
  const certain = new Set(stops.flatMap(({ likely }) => (likely.length === 1 ? likely : [])));

  /** "London" is Gatwick if that is the only London airport that the text names. */
  const codeOf = (stop: Stop) => {
    const [code, another] = stop.likely.filter(one => certain.has(one));
    return another ? undefined : code;
  };

  const routes: PrintedRoute[] = [];
  stops.forEach((stop, at) => {
    const next = stops[at + 1];
    const isTaken = stop.end <= (routes.at(-1)?.end ?? 0);
    // In "LHR-FRA-JFK" the middle airport ends one flight and starts the next.
    if (isTaken && !isInAChain(page, stops.slice(at - 1, at + 2))) return;

    if (next && belongTogether(page, stop, next, stops.slice(at + 2, at + 4))) {
      const [from, to] = next.role === 'FROM' ? [next, stop] : [stop, next];
      const span = { start: stop.start, end: next.end };
      routes.push({ ...span, from: codeOf(from), to: codeOf(to), hasBothEnds: true });
    } else if (stop.role && !isTaken) {
      const end = stop.role === 'FROM' ? { from: codeOf(stop) } : { to: codeOf(stop) };
      routes.push({ start: stop.start, end: stop.end, ...end, hasBothEnds: false });
    }
  });
  return routes;
}

function isInAChain({ plain }: Page, [previous, stop, next]: Stop[]): boolean {
  if (!previous || !stop || !next) return false;
  const link = plain.slice(previous.end, stop.start);
  return /^\)? ?[->] ?$/.test(link) && link === plain.slice(stop.end, next.start);
}

function belongTogether(page: Page, stop: Stop, next: Stop, [third, fourth]: Stop[]): boolean {
  const gap = next.start - stop.end;
  if (gap > LONGEST_GAP || isSameAirport(stop, next)) return false;
  if (next.role === 'FROM') {
    const isOneSentence = !/[\n.]/.test(page.plain.slice(stop.end, next.start));
    return stop.role === 'TO' && isOneSentence && !(third && areLinked(page, next, third));
  }
  if (areLinked(page, stop, next)) return true;
  if (third && areLinked(page, next, third) && !isSameAirport(next, third)) return false;
  if (areSideBySide(page, stop, next) || stop.role === 'FROM') return true;
  if (stop.role === 'TO') return false;

  const isHeading =
    third &&
    isSameAirport(stop, third) &&
    third.start - next.end < gap &&
    !(fourth && isSameAirport(next, fourth));
  return !isHeading;
}
