import type { RulingId } from '../../directory/rulings';
import type { Authority } from '../../law/authority';
import { POINTS, type Point } from '../../law/points';
import { rulingsUnder, type Regime } from '../../law/regime';
import type { Strength } from '../../law/strength';
import type { Reason } from '../../terms/grounds';
import { rootCauseOf, type Disruption, type FlightFacts } from './facts';
import type { RuleSet } from './ruleSets';

type Cause = {
  rating: Strength;
  /** What a letter says in answer. */
  points: Point[];
  /** Rulings that went the airline's way on this cause, which our advice cites. */
  against?: RulingId[];
};

const ANSWERS_TO_ANY_EXCUSE: Point[] = ['EXTRAORDINARY_TEST', 'SPARE_TIME'];

function noExcuse(...points: Point[]): Cause {
  return { rating: 'STRONG', points };
}

function likelyExcuse(...against: RulingId[]): Cause {
  return { rating: 'WEAK', points: ANSWERS_TO_ANY_EXCUSE, against };
}

export const CAUSES: Record<Reason, Cause> = {
  TECHNICAL: noExcuse('TECHNICAL_FAULT'),
  CREW: noExcuse('CREW_ABSENCE'),
  STRIKE_STAFF: noExcuse('OWN_STRIKE'),
  KNOCK_ON: noExcuse('DIRECT_LINK', 'SPARE_TIME', 'OWN_CHOICE'),
  AIRLINE_IT: noExcuse(...ANSWERS_TO_ANY_EXCUSE),
  NONE: noExcuse(...ANSWERS_TO_ANY_EXCUSE),
  OTHER: noExcuse(...ANSWERS_TO_ANY_EXCUSE),
  GROUND_HANDLING: { ...likelyExcuse('touristic-aviation'), rating: 'MODERATE' },
  WEATHER: likelyExcuse(),
  SECURITY: likelyExcuse(),
  ATC: likelyExcuse('blanche'),
  STRIKE_EXTERNAL: likelyExcuse('airhelp-sas'),
  AIRPORT: likelyExcuse('moens'),
  BIRD_STRIKE: likelyExcuse('peskova'),
  LIGHTNING: likelyExcuse('airhelp-lightning'),
  DESIGN_DEFECT: likelyExcuse('finnair-design-defect'),
  PASSENGER: likelyExcuse('tap-unruly'),
};

/** No cause excuses a denied boarding or a downgrade. */
export function causeMatters(type: Disruption['type']): boolean {
  return type === 'DELAY' || type === 'CANCEL';
}

/** UK law has a test of its own for air traffic decisions, in Article 2(o). */
export function pointsAgainst(cause: Reason, regime: Regime): Point[] {
  const hasItsOwnTest = regime === 'UK' && cause === 'ATC';
  return CAUSES[cause].points.filter(point => !(hasItsOwnTest && point === 'EXTRAORDINARY_TEST'));
}

/** What a letter says about the reason given on the day. */
export function pointsOnTheCause(facts: FlightFacts, regime: Regime): Point[] {
  const cause = rootCauseOf(facts);
  const { rating } = CAUSES[cause];
  const points = pointsAgainst(cause, regime);
  const blamesAnEarlierFlight = rating !== 'STRONG' && cause !== facts.reason;
  // The ruling on the direct link excused an airline for an unruly passenger on an earlier flight.
  return blamesAnEarlierFlight && cause !== 'PASSENGER' ? [...points, 'DIRECT_LINK'] : points;
}

export function excuseArticle({ type }: Disruption, { excuse }: RuleSet): string {
  return type === 'DELAY' ? excuse.delayArticle : excuse.article;
}

/** The leading ruling on a cause, for or against, or else the article on excuses. */
export function causeAuthority(reason: Reason, disruption: Disruption, rules: RuleSet): Authority {
  const { points, against } = CAUSES[reason];
  const [ruling] = rulingsUnder(rules.regime, against ?? points.flatMap(point => POINTS[point]));
  return ruling ? { ruling } : { article: excuseArticle(disruption, rules) };
}
