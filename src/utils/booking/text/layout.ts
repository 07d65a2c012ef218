import type { Page, Span } from './page';

/*
 * Some senders print a flight's route and date above its number, and some below. Each keeps to one
 * way throughout, so we try both and take the one that leaves things closest together.
 * Distances are in characters.
 */
const FURTHEST = 450;
const LINE_BREAK = 8;
const EMPTY_LINE = 30;
const NEW_DIRECTION = 150;
/** Two flights in a row seldom share a route, though they may share a day. */
const REPEAT = 60;

const DIRECTION =
  /\b(?:outbound|outward|inbound|return(?:ing)?|(?:hin|ruck|rueck)(?:flug|reise)|aller|retour|ida|vuelta|regreso|andata|ritorno)\b/;
const SENTENCE_END = /\n|[a-z)~]{3}[.!?] /;

type Neighbours<Detail> = { above?: Detail; below?: Detail };

/** For each flight, the detail that belongs to it. Both lists are in the order of the text. */
export function assign<Detail extends Span>(
  page: Page,
  flights: Span[],
  details: Detail[],
  valueOf: (detail: Detail) => string,
): (Detail | undefined)[] {
  const neighbours = neighboursOf(flights, details);
  const settled = flights.map((flight, at) =>
    inItsOwnSentence(page, flight, [flights[at - 1], flights[at + 1]], neighbours[at] ?? {}),
  );
  const taken = new Set(settled);

  const tryLayout = (side: 'above' | 'below') => {
    let cost = 0;
    let lastValue: string | undefined;
    const chosen = flights.map((flight, at) => {
      if (settled[at]) return settled[at];
      const detail = neighbours[at]?.[side];
      const apart = detail && !taken.has(detail) ? distance(page, flight, detail) : Infinity;
      cost += Math.min(apart, FURTHEST);
      if (!detail || apart > FURTHEST) return undefined;
      if (valueOf(detail) === lastValue) cost += REPEAT;
      lastValue = valueOf(detail);
      return detail;
    });
    return { chosen, cost };
  };

  const [above, below] = [tryLayout('above'), tryLayout('below')];
  return above.cost < below.cost ? above.chosen : below.chosen;
}

export function areInOneSentence(page: Page, one: Span, other: Span): boolean {
  const gap = gapBetween(page, one, other);
  return gap !== undefined && !SENTENCE_END.test(gap);
}

/** The nearest detail on each side of each flight, with no other flight in between. */
function neighboursOf<Detail extends Span>(flights: Span[], details: Detail[]) {
  let next = 0;
  return flights.map((flight, at): Neighbours<Detail> => {
    while ((details[next]?.start ?? Infinity) < flight.start) next++;
    const [above, below] = [details[next - 1], details[next]];
    return {
      above: above && above.start > (flights[at - 1]?.start ?? -1) ? above : undefined,
      below: below && below.start < (flights[at + 1]?.start ?? Infinity) ? below : undefined,
    };
  });
}

/** A detail in a line or sentence with just one flight belongs to it, whatever the layout. */
function inItsOwnSentence<Detail extends Span>(
  page: Page,
  flight: Span,
  otherFlights: (Span | undefined)[],
  { above, below }: Neighbours<Detail>,
): Detail | undefined {
  const shares = (other?: Span) => other && areInOneSentence(page, flight, other);
  if (otherFlights.some(shares)) return undefined;
  if (above && below && shares(above) && shares(below)) {
    return distance(page, flight, above) < distance(page, flight, below) ? above : below;
  }
  return [above, below].find(shares);
}

function distance(page: Page, one: Span, other: Span): number {
  const gap = gapBetween(page, one, other);
  if (gap === undefined) return Infinity;
  const count = (separator: string) => gap.split(separator).length - 1;
  const breaks = count('\n') * LINE_BREAK + count('\n\n') * EMPTY_LINE;
  return gap.length + breaks + (DIRECTION.test(gap) ? NEW_DIRECTION : 0);
}

function gapBetween({ plain }: Page, one: Span, other: Span): string | undefined {
  const [start, end] = [Math.min(one.end, other.end), Math.max(one.start, other.start)];
  return end - start > FURTHEST ? undefined : plain.slice(start, end);
}
