import { findAirportCodes, findAirportNames, type Naming } from './airportNames';
import { after, before, withoutOverlaps, type Page, type Span } from './page';

/** One airport on an itinerary, however many ways it is named there: "London Heathrow (LHR)". */
export type Stop = Omit<Naming, 'kind'> & {
  kinds: Naming['kind'][];
  role?: 'FROM' | 'TO' | 'VIA';
};

const FROM =
  'from|depart(?:ure|ing|s)?|dep|origin|leav(?:es|ing)|von|ab|abflug(?:ort|hafen)?|start|de|d|depuis|origine|desde|salida|origen|da|partenza';
const TO =
  'to|for|arriv(?:al|es|ing|e)(?: at| in)?|arr|destination(?: de| d)?|nach|an|ankunft(?:sort| in)?|ziel(?:flughafen)?|a|ad|vers|pour|arrivee|hacia|llegada|destino|per|verso|arrivo|destinazione';
const VIA =
  'via|(?:stop|stopover|layover|connection|transfer|change)(?: planes)? (?:in|at)|uber|(?:umstieg|umsteigen|aufenthalt) in|(?:escale|correspondance) a|(?:escala|conexion) en|scalo a';

/** The word stands on the same line, or has a line above to itself. */
const leadingUpTo = (words: string) =>
  new RegExp(`\\b(?:${words})[^a-z\\n]*$|(?:^|\\n)(?:${words})[^a-z]*$`);
const ROLES = [
  ['VIA', leadingUpTo(VIA)],
  ['TO', leadingUpTo(TO)],
  ['FROM', leadingUpTo(FROM)],
] as const;

const AIRPORT_OF =
  /(?:\b(?:the|al|del|dall|all|l)[ '])?\b(?:airport|flughafen|aerop[a-z]+|international|intl)(?: d[ei']| of)?/g;
const CLOCK_TIME = /\d\d?[:.h]\d\d(?: ?(?:[ap]m|uhr|h)\b)?/g;

/** "-", ">" or a word for "to", perhaps between clock times. */
const LINK =
  /^[^a-z\n]*(?:[->/]|\b(?:to|nach|a|ad|vers|pour|per|hacia|a destination de|(?:con|y) destino(?: a)?)\b)[^a-z\n]*$|^$/;
const BETWEEN = /\b(?:between|zwischen|entre|tra) $/;
const AND = /^ (?:and|und|et|y|e) $/;
const NO_WORDS = /^[^a-z\n,]*$/;
const LONGEST_GAP = 40;

/** The airports of the itinerary, without the names and capitals that only look like airports. */
export function findStops(page: Page): Stop[] {
  const stops = gathered(
    page,
    withoutOverlaps([...findAirportCodes(page), ...findAirportNames(page)]),
  );
  const credible = stops.filter((stop, at) => {
    const vouches = (other?: Stop) =>
      other && !other.doubtful && isWrittenAlike(stop, other) && areLinked(page, stop, other);
    return !stop.doubtful || vouches(stops[at - 1]) || vouches(stops[at + 1]);
  });
  return credible
    .map(stop => ({ ...stop, role: roleOf(page, stop) }))
    .filter((stop, at) => {
      const isBeside = (other?: Stop) =>
        other && !isSameAirport(stop, other) && areSideBySide(page, stop, other);
      const isOnItinerary = stop.role || stop.kinds.length > 1 || standsOut(page, stop);
      return isOnItinerary || isBeside(credible[at - 1]) || isBeside(credible[at + 1]);
    })
    .filter(stop => stop.role !== 'VIA');
}

export function isSameAirport(one: Stop | Naming, other: Stop | Naming): boolean {
  return one.likely.some(code => other.likely.includes(code));
}

export function areLinked(page: Page, one: Span, other: Span): boolean {
  const gap = gapBetween(page, one, other);
  const first = one.start < other.start ? one : other;
  return LINK.test(gap) || (AND.test(gap) && BETWEEN.test(before(page.plain, first)));
}

export function areSideBySide(page: Page, one: Span, other: Span): boolean {
  return areLinked(page, one, other) || NO_WORDS.test(gapBetween(page, one, other));
}

function gapBetween({ plain }: Page, one: Span, other: Span): string {
  const [start, end] = [Math.min(one.end, other.end), Math.max(one.start, other.start)];
  return end - start > LONGEST_GAP
    ? '\n'
    : plain.slice(start, end).replace(AIRPORT_OF, '').replace(CLOCK_TIME, '0');
}

/** A code vouches for a code and a name for a name: "LHR-DEL", but not "Madrid - IVA". */
function isWrittenAlike(one: Stop, other: Stop): boolean {
  return one.kinds.includes('CODE') === other.kinds.includes('CODE');
}

function gathered(page: Page, namings: Naming[]): Stop[] {
  const stops: Stop[] = [];
  for (const [at, naming] of namings.entries()) {
    const [last, next] = [stops.at(-1), namings[at + 1]];
    const startsARoute =
      page.plain[naming.start - 1] === '\n' &&
      next &&
      !isSameAirport(naming, next) &&
      areLinked(page, naming, next);
    const joined = last && !startsARoute && joinedTo(page, last, naming);
    if (joined) stops[stops.length - 1] = joined;
    else stops.push({ ...naming, kinds: [naming.kind] });
  }
  return stops;
}

/** Undefined unless `naming` says more about the same airport. */
function joinedTo(page: Page, stop: Stop, naming: Naming): Stop | undefined {
  if (naming.start - stop.end > LONGEST_GAP) return undefined;
  const gap = page.plain.slice(stop.end, naming.start);
  const shared = naming.possible.filter(code => stop.possible.includes(code));
  const joined = {
    start: stop.start,
    end: naming.end,
    kinds: [...new Set([...stop.kinds, naming.kind])],
  };

  const isItsCode = naming.kind === 'CODE' && !stop.kinds.includes('CODE') && /^ ?\($/.test(gap);
  if (isItsCode && !stop.doubtful && (naming.unlisted || !naming.doubtful) && !shared.length) {
    return { ...naming, ...joined, doubtful: false };
  }

  // Named the same way again, or after a time, it is where the next flight leaves from.
  const isNextStop = stop.kinds.includes(naming.kind)
    ? !/^ ?[(/-]?$/.test(gap)
    : /~|\d[:h]\d/.test(gap);
  if (shared.length === 0 || isNextStop || /\n\n|\n.*[a-z]/.test(gap)) return undefined;
  return {
    ...joined,
    possible: shared,
    likely: likelyOfBoth(stop, naming, shared),
    doubtful: false,
  };
}

/** A code outweighs an airport's name, and that outweighs a city. */
function likelyOfBoth(stop: Stop, naming: Naming, shared: string[]): string[] {
  if (naming.kind === 'CODE' && naming.likely.length === 1) return naming.likely;
  if (stop.kinds.some(kind => kind !== 'CITY') && stop.likely.length === 1) return stop.likely;
  if (naming.kind === 'AIRPORT' && naming.likely.length === 1) return naming.likely;
  const likely = shared.filter(code => naming.likely.includes(code) || stop.likely.includes(code));
  return likely.length > 0 ? likely : shared;
}

function roleOf({ plain }: Page, stop: Span): Stop['role'] {
  const lead = before(plain, stop).replace(AIRPORT_OF, '').replace(CLOCK_TIME, '');
  return ROLES.find(([, pattern]) => pattern.test(lead))?.[0];
}

/** In brackets, in a line or column of its own, or beside a time, a date or a flight number. */
function standsOut({ plain }: Page, stop: Stop): boolean {
  const tidied = (text: string) => text.replace(AIRPORT_OF, '').replace(CLOCK_TIME, '~');
  const lead = tidied(before(plain, stop));
  const rest = tidied(after(plain, stop));
  if (stop.kinds.includes('CODE') && lead.endsWith('(') && rest.startsWith(')')) return true;
  if (/~[^a-z\n.]{0,3}$/.test(lead) || /^[^a-z\n.]{0,3}~/.test(rest)) return true;
  return /(?:^|[\n\t|]) ?$/.test(lead) && /^[ ,(-]*(?:$|[\n\t|])/.test(rest);
}
