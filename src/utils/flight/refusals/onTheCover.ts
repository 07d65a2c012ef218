import { airportOf } from '../../directory/airports';
import { placesOf } from '../../directory/places';
import { regionOf } from '../../directory/territories';
import type { Place } from '../../i18n/place';
import type { Point } from '../../law/points';
import type { FlightClaim } from '../flightMatter';
import { connectionPoints } from '../rules/points';
import type { Finding } from '../rules/verdict';
import { doesNotHold, mayHold, type Assessment } from './assessment';
export function wrongAirline(claim: FlightClaim): Assessment {
  if (!claim.verdict.answersForPartner) return doesNotHold('OPERATOR', 'HIRED_AIRCRAFT');
  if (claim.facts.codeShare === false)
    return { holds: 'MAYBE', answer: 'ONE_TICKET', points: ['ONE_TICKET'] };
  return {
    holds: isDoubtful(claim, 'ANSWERS_FOR_PARTNER') ? 'MAYBE' : 'NO',
    answer: 'PARTNER',
    points: connectionPoints(claim.facts, claim.verdict),
  };
}

export function outsideEurope(claim: FlightClaim): Assessment {
  return {
    holds: isDoubtful(claim, 'UK_COVER_DOUBTFUL', 'SAINT_BARTHELEMY', 'SWISS_DELAY')
      ? 'MAYBE'
      : 'NO',
    answer: 'WHOLE_JOURNEY',
    points: connectionPoints(claim.facts, claim.verdict),
  };
}

export function paidAbroad({ verdict }: FlightClaim): Assessment {
  return verdict.coveredBy === 'DEPARTURE'
    ? doesNotHold('ONLY_INBOUND')
    : mayHold('BENEFIT_AND_CARE');
}

/** Rulings, and not the text, give the fixed sum for a delay or for what only counts as cancelled. */
export function swissRulings(claim: FlightClaim): Assessment {
  const { disruption } = claim.facts;
  const restsOnARuling =
    disruption.type === 'DELAY' || (disruption.type === 'CANCEL' && disruption.form !== undefined);
  if (!claim.isFixedSumOpen || !restsOnARuling) return doesNotHold('IN_THE_TEXT');

  const points: Point[] = disruption.type === 'DELAY' ? ['DELAY_COUNTS'] : [];
  const airport = airportWithOwnCourts(claim);
  if (!airport) return { holds: 'PROBABLY', answer: 'SWISS_COURT', points };
  return {
    holds: airport.iata === claim.facts.from ? 'NO' : 'MAYBE',
    answer: 'COURT_ELSEWHERE',
    points,
  };
}

/** An end of the journey whose courts apply the claim's law as their own. */
export function airportWithOwnCourts({ facts, verdict }: FlightClaim): Place | undefined {
  const { from, to } = placesOf(facts);
  return [from, to].find(({ iata }) => regionOf(airportOf(iata).countryCode) === verdict.regime);
}

export function tooLate(claim: FlightClaim): Assessment {
  const { verdict, today, askedOn = today } = claim;
  const points: Point[] = ['NATIONAL_TIME_LIMIT'];

  const askBy = verdict.eligible && claim.isFixedSumOpen ? verdict.askBy : null;
  if ((askBy && askedOn > askBy) || today > verdict.courtDeadline) {
    return { holds: 'PROBABLY', answer: 'OUT_OF_TIME', points };
  }
  if (verdict.eligible && verdict.notifyAirlineBy && askedOn > verdict.notifyAirlineBy) {
    return { holds: 'MAYBE', answer: 'TOLD_LATE', points };
  }
  const hadToAskSooner = askBy && askBy < verdict.courtDeadline;
  return doesNotHold(hadToAskSooner ? 'ASKED_IN_TIME' : 'IN_TIME', ...points);
}

function isDoubtful({ verdict }: FlightClaim, ...codes: Finding['code'][]): boolean {
  const findings = verdict.eligible ? verdict.reasons : [];
  return findings.some(({ code, rating }) => codes.includes(code) && rating !== 'STRONG');
}
