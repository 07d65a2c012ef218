import table from '../../../assets/data/airlines.json';

export type AirlineLink = {
  url: string;
  kind: 'CLAIM_FORM' | 'RIGHTS_PAGE' | 'CONTACT_PAGE';
  /** The day on which a source records opening this very link. */
  checkedOn: string | null;
  alternateUrl: string | null;
};

export type Airline = {
  iata: string;
  icao: string;
  name: string;
  legalName: string | null;
  licenceCountry: string;
  aliases: string[];
  /** The IATA code of the airline whose link to use. Its legal name and country do not apply. */
  claimsHandledBy: string | null;
  link: AirlineLink | null;
  email: string | null;
  /** True when the airline is known not to process emailed claims. False means unknown. */
  emailRefused: boolean;
  /** Lines joined by "\n", without the company's name. */
  address: string | null;
};

/** Every airline, the likeliest first and a brand before its subsidiaries. */
export function allAirlines(): Airline[] {
  return table as Airline[];
}

const BY_IATA = new Map(allAirlines().map(airline => [airline.iata, airline]));
const BY_ICAO = new Map(allAirlines().map(airline => [airline.icao, airline]));

export function findAirline(iata: string): Airline | undefined {
  return BY_IATA.get(iata);
}

/** By the code that starts a flight number, which may be the IATA or the ICAO one. */
export function findAirlineByCode(code: string): Airline | undefined {
  return BY_IATA.get(code) ?? BY_ICAO.get(code);
}
