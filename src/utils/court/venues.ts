import courts from '../../../assets/data/courts.json';
import type { Period } from '../calendar/periods';
import { airportOf } from '../directory/airports';
import type { Carrier } from '../directory/carrier';
import { stateOf } from '../directory/territories';
import type { Language } from '../i18n/languages';
import type { Words } from '../i18n/words';
import type { FeeScale } from './fees';
import type { FirstStep } from './firstStep';
import type { ProcedureId } from './procedures';

/** A legal system: a country's code, or one of the United Kingdom's three. */
export type Venue = string;

export const ENGLAND = 'GB-EAW';
export const SCOTLAND = 'GB-SCT';
const NORTHERN_IRELAND = 'GB-NIR';
export const UK_VENUES = [ENGLAND, SCOTLAND, NORTHERN_IRELAND] as const;

/** Those whose costs and enforcement the locale files describe. */
const DESCRIBED_VENUES = [...UK_VENUES, 'IE', 'DE', 'AT', 'FR', 'ES', 'IT'] as const;

type VenueRules = {
  /** Null where the courts work in none of our languages, or not in one throughout. */
  language: Language | null;
  /** The easiest first. */
  procedures: ProcedureId[];
  first: FirstStep;
  firstUnderMontreal?: FirstStep;
  /** Stands in for the European procedure's fee, which each state sets. */
  usualFee?: FeeScale;
  /** Its own law opens the court at either end of the journey to an airline from outside the EU. */
  takesAnyAirline?: boolean;
  /** Its regulator's binding decision is enforced like a judgment once this has passed. */
  enforcesDecisionAfter?: Period;
  enforcement?: { url?: string; fee?: FeeScale; wait?: Period };
};

const VENUES = courts.venues as Record<Venue, VenueRules>;
const ELSEWHERE: VenueRules = { language: null, procedures: ['EUROPEAN'], first: 'UNKNOWN' };

export function rulesAt(venue: Venue): VenueRules {
  return VENUES[venue] ?? ELSEWHERE;
}

export function isBritish(venue: Venue): venue is (typeof UK_VENUES)[number] {
  return UK_VENUES.some(part => part === venue);
}

/** The European procedure's limit is in euros, so we write it in euros in every member state. */
export function currencyAt(venue: Venue): string {
  return isBritish(venue) ? 'GBP' : 'EUR';
}

export function venueOfAirport(iata: string): Venue {
  const { countryCode, scottish } = airportOf(iata);
  if (countryCode !== 'GB') return stateOf(countryCode);
  if (scottish) return SCOTLAND;
  return courts.northernIrishAirports.includes(iata) ? NORTHERN_IRELAND : ENGLAND;
}

export function venueOfAirline({ iata, licenceCountry, unlisted }: Carrier): Venue {
  if (licenceCountry !== 'GB') return stateOf(licenceCountry);
  return !unlisted && courts.scottishAirlines.includes(iata) ? SCOTLAND : ENGLAND;
}

export function venueName(words: Words, venue: Venue): string {
  return isBritish(venue) ? words.t(`courts.parts.${venue}`) : words.country(venue);
}

/** The key of a venue's texts. */
export function describedAs(venue: Venue) {
  return DESCRIBED_VENUES.find(described => described === venue) ?? 'ELSEWHERE';
}

export function countryOf(venue: Venue): string {
  return isBritish(venue) ? 'GB' : venue;
}

/** For showing beside its name. */
export function shortCodeOf(venue: Venue): string {
  return isBritish(venue)
    ? { [ENGLAND]: 'E&W', [SCOTLAND]: 'SCO', [NORTHERN_IRELAND]: 'NI' }[venue]
    : venue;
}
