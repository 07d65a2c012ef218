import { airportOf } from '../../directory/airports';
import type { Carrier } from '../../directory/carrier';
import { legsOf, type Ends } from '../../directory/route';
import { CHANNEL_ISLANDS, isInEurope, regionOf } from '../../directory/territories';
import type { Regime } from '../../law/regime';
import { airlineAtFault, type DisruptionKind, type FlightFacts, type Trip } from './facts';
import { RULE_SETS, type RuleSet } from './ruleSets';
import type { Basis, UncoveredVerdict } from './verdict';

/** One law that reaches the journey, and the airline that answers under it. */
export type Cover = Pick<Basis, 'airline' | 'answersForPartner' | 'coveredBy'> & { rules: RuleSet };

/** Which laws apply follows from the trip. What went wrong can change which airline answers. */
type TripFacts = Trip &
  Pick<FlightFacts, 'codeShare' | 'preferredLaw'> & { disruption?: DisruptionKind };

/** Every law that applies, the default first. */
export function coversOf(facts: TripFacts, ends: Ends): Cover[] {
  const eu = coverUnder('EU', facts, ends);
  const uk = coverUnder('UK', facts, ends);
  if (!eu || !uk) return [eu, uk].filter(cover => cover !== undefined);
  const preferred = facts.preferredLaw ?? defaultLaw(eu, uk, ends);
  return preferred === 'UK' ? [uk, eu] : [eu, uk];
}

export function whyNotCovered({ from, to }: Ends): UncoveredVerdict {
  if (from.countryCode === 'US' && to.countryCode === 'US') {
    return { eligible: false, failed: 'US_DOMESTIC' };
  }
  const { article } = RULE_SETS.EU_2004.scope;
  return regionOf(to.countryCode) === 'OTHER'
    ? { eligible: false, failed: 'OUTSIDE_EUROPE', article, ruling: 'airhelp-austrian' }
    : { eligible: false, failed: 'FOREIGN_AIRLINE_INBOUND', article, ruling: 'schenkel' };
}

function defaultLaw(eu: Cover, uk: Cover, { to }: Ends): Regime {
  if (uk.coveredBy === 'DEPARTURE') return 'UK';
  if (eu.answersForPartner !== uk.answersForPartner) return eu.answersForPartner ? 'UK' : 'EU';
  return to.countryCode === 'GB' && uk.airline.licenceCountry === 'GB' ? 'UK' : 'EU';
}

function coverUnder(regime: Regime, facts: TripFacts, ends: Ends): Cover | undefined {
  const atFault = airlineAtFault(facts);
  for (const airline of airlinesToTry(facts, atFault)) {
    const coveredBy = regime === 'EU' ? euReach(ends, airline) : ukReach(ends, airline);
    const rules = rulesFor(regime, facts, ends, airline);
    const answersForPartner = airline.iata !== atFault.iata;
    if (coveredBy && (rules.scope.partnersAnswer || !answersForPartner)) {
      return { rules, airline, answersForPartner, coveredBy };
    }
  }
  return undefined;
}

/**
 * Whom to claim from, best first. On one booking a European airline also answers for its partner's
 * flight, and is easier to pursue than a foreign partner that ran late abroad. Without a code-share
 * that is doubtful, so it comes last.
 */
function airlinesToTry(facts: TripFacts, atFault: Carrier): Carrier[] {
  const type = facts.disruption?.type;
  if (type === 'DENIED' || type === 'DOWNGRADE') return [atFault];

  const european = (facts.legAirlines ?? []).filter(airline => !isAbroad(airline.licenceCountry));
  const leg = legsOf(facts)[facts.disruptedLeg ?? 0] ?? facts;
  const ranLateAbroad =
    type === 'DELAY' &&
    isAbroad(atFault.licenceCountry) &&
    isAbroad(airportOf(leg.from).countryCode);
  return ranLateAbroad && facts.codeShare !== false
    ? [...european, atFault]
    : [atFault, ...european];
}

function isAbroad(territory: string): boolean {
  return regionOf(territory) === 'OTHER';
}

function euReach({ from, to }: Ends, airline: Carrier): Cover['coveredBy'] | null {
  if (isInEurope(from.countryCode)) return 'DEPARTURE';
  return isInEurope(to.countryCode) && isInEurope(airline.licenceCountry) ? 'ARRIVAL' : null;
}

/** This includes the doubtful cases, which `findings` marks as such. */
function ukReach({ from, to }: Ends, { licenceCountry }: Carrier): Cover['coveredBy'] | null {
  if (from.countryCode === 'GB') return 'DEPARTURE';
  const isBritish = licenceCountry === 'GB' || CHANNEL_ISLANDS.includes(licenceCountry);
  const intoUk = to.countryCode === 'GB' && (isBritish || isInEurope(licenceCountry));
  const intoEurope = isInEurope(to.countryCode) && isBritish;
  return intoUk || intoEurope ? 'ARRIVAL' : null;
}

function rulesFor(
  regime: Regime,
  { flightDate }: TripFacts,
  { from, to }: Ends,
  airline: Carrier,
): RuleSet {
  const { EU_2004, EU_2027, UK_2021, UK_2023 } = RULE_SETS;
  if (regime === 'UK') return flightDate >= UK_2023.appliesFrom ? UK_2023 : UK_2021;

  // Iceland, Norway and Switzerland have not been shown to follow the amendment.
  const restsOnTheEu =
    regionOf(from.countryCode) === 'EU' ||
    (regionOf(to.countryCode) === 'EU' && regionOf(airline.licenceCountry) === 'EU');
  return restsOnTheEu && flightDate >= EU_2027.appliesFrom ? EU_2027 : EU_2004;
}
