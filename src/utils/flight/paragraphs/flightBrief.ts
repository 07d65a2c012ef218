import { Words } from '../../i18n/words';
import { citeArticle, statePoint } from '../../law/cite';
import type { Point } from '../../law/points';
import type { Writing } from '../../terms/pleading';
import type { FlightMatter } from '../flightMatter';
import { RULE_SETS, type RuleSet } from '../rules/ruleSets';
import { withDecidingReason } from '../rules/secondSum';

/** What every paragraph on a flight is written from. */
export type FlightBrief = FlightMatter &
  Writing & {
    rules: RuleSet;
    t: Words['t'];
    /** The number of passengers, which chooses between "I" and "we". */
    count: number;
    article(reference: string): string;
    point(point: Point): string;
  };

export function flightBrief(matter: FlightMatter, writing: Writing): FlightBrief {
  const { words } = writing;
  const rules = RULE_SETS[matter.verdict.ruleSet];
  return {
    ...matter,
    ...writing,
    facts: withDecidingReason(matter.facts, rules),
    rules,
    t: words.t,
    count: matter.facts.passengers,
    article: reference => citeArticle(words, reference),
    point: point => statePoint(words, point, matter.verdict.regime),
  };
}
