import table from '../../../assets/data/brands.json';
import { present } from '../present';
import { carrierOf } from './airlineContact';
import { findAirline, findAirlineByCode } from './airlines';
import type { Carrier } from './carrier';

/** Companies that sell under one name, by their IATA codes. */
type Brand = {
  /** The first is the one that people mean by the name. */
  companies: string[];
  /** Flight codes that several of the companies use, so that they say nothing of which one flew. */
  sharedCodes?: string[];
  /** Companies whose flights are sold under their own code, though their sisters share one. */
  ownCodes?: string[];
  /** Companies that fly a small part of the first one's flights, under its numbers. */
  feeders?: string[];
};

const BRAND_OF = new Map<string, Brand>(
  table.flatMap(brand => membersOf(brand).map(iata => [iata, brand])),
);

/** Every company of this airline's brand. An airline with no sisters is a brand of one. */
export function familyOf(airline: Carrier): Carrier[] {
  const brand = brandWith(airline);
  return brand ? carriersOf(membersOf(brand)) : [airline];
}

/** The code that starts this airline's flight numbers. */
export function flightCodeOf(airline: Carrier): string {
  const brand = brandWith(airline);
  if (brand?.ownCodes?.includes(airline.iata)) return airline.iata;
  const isFeeder = brand?.feeders?.includes(airline.iata);
  return (isFeeder ? brand?.companies[0] : brand?.sharedCodes?.[0]) ?? airline.iata;
}

export function isCodeOfBrand(code: string, airline: Carrier): boolean {
  const owner = ownerOf(code)?.iata ?? code;
  return familyOf(airline).some(({ iata }) => iata === owner);
}

/**
 * The companies that may have flown, given the airline that the passenger named and the code of the
 * flight number, if it has one. Where the two disagree, the named airline's companies come first.
 */
export function companiesFor(named: Carrier, code: string | null): Carrier[] {
  if (code === null) return companiesMeantBy(named);
  if (isCodeOfBrand(code, named)) return companiesUsing(code, named);
  const owner = ownerOf(code);
  return [...companiesMeantBy(named), ...(owner ? companiesUsing(code, owner) : [])];
}

function companiesMeantBy(named: Carrier): Carrier[] {
  const companies = brandWith(named)?.companies;
  return companies?.[0] === named.iata ? carriersOf(companies) : [named];
}

function companiesUsing(code: string, named: Carrier): Carrier[] {
  const brand = brandWith(named);
  if (!brand || brand.feeders?.includes(named.iata)) return [named];
  return brand.sharedCodes?.includes(code) ? companiesMeantBy(named) : [ownerOf(code) ?? named];
}

function ownerOf(code: string): Carrier | undefined {
  const owner = findAirlineByCode(code);
  return owner && carrierOf(owner);
}

function brandWith(airline: Carrier): Brand | undefined {
  return airline.unlisted ? undefined : BRAND_OF.get(airline.iata);
}

function membersOf({ companies, feeders = [] }: Brand): string[] {
  return [...companies, ...feeders];
}

function carriersOf(codes: string[]): Carrier[] {
  return present(codes.map(findAirline)).map(carrierOf);
}
