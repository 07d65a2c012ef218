import montreal from '../../../../assets/data/montreal.json';
import { airportOf } from '../../directory/airports';
import { stopsOf } from '../../directory/route';
import { isInEurope } from '../../directory/territories';
import type { Ticket } from './facts';

/** The Convention applies by its own Article 1, or because Regulation 2027/97 binds the airline. */
export const MONTREAL_BASES = ['TICKET', 'EU_AIRLINE', 'UK_AIRLINE'] as const;
export type MontrealBasis = (typeof MONTREAL_BASES)[number];

const coveredTerritories: Record<string, string> = montreal.coveredTerritories;
const unconfirmedTerritories: Record<string, string> = montreal.unconfirmedTerritories;

/** Null means not confirmed: national law or the Warsaw Convention may govern, or a newer party. */
export function montrealBasis(ticket: Ticket): MontrealBasis | null {
  const { licenceCountry } = ticket.airline;
  if (isInternationalCarriage(ticket)) return 'TICKET';
  if (isInEurope(licenceCountry)) return 'EU_AIRLINE';
  return licenceCountry === 'GB' ? 'UK_AIRLINE' : null;
}

/** Where the whole ticket starts and ends. A return ticket ends where it began. */
export function ticketEnds({ from, to, returnTicket, homeward }: Ticket) {
  return { start: homeward ? to : from, end: returnTicket ? from : to };
}

/** Article 1(2): both ends are in states parties, and the ticket leaves the state it starts in. */
function isInternationalCarriage(ticket: Ticket): boolean {
  const { start, end } = ticketEnds(ticket);
  const goesAbroad = stopsOf(ticket).some(stop => sovereignOver(stop) !== sovereignOver(start));
  return isInParty(start) && isInParty(end) && goesAbroad;
}

function isInParty(airport: string): boolean {
  return isStateParty(airportOf(airport).countryCode);
}

export function isStateParty(countryCode: string): boolean {
  return montreal.parties.includes(coveredTerritories[countryCode] ?? countryCode);
}

function sovereignOver(airport: string): string {
  const { countryCode } = airportOf(airport);
  return coveredTerritories[countryCode] ?? unconfirmedTerritories[countryCode] ?? countryCode;
}
