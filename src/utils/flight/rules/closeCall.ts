import type { Ends } from '../../directory/route';
import type { Money } from '../../money/money';
import { present } from '../../present';
import type { FlightFacts } from './facts';
import { failedRule } from './failedRule';
import { arrivingLater, leavingLater } from './otherTimes';
import { RULE_SETS, type RuleSet } from './ruleSets';
import { bothSums } from './secondSum';
import { bandOf } from './sums';
import type { Basis } from './verdict';

const CLOSE_CALL_MINUTES = 20;

/** -1, 1, -2, 2 and so on, so that the nearest threshold is found first. */
const SHIFTS = Array.from({ length: CLOSE_CALL_MINUTES }, (_, index) => [
  -index - 1,
  index + 1,
]).flat();

export type CloseCall = {
  moment: 'ARRIVAL' | 'DEPARTURE';
  /** Had the moment come this much later, the answer would differ. Negative for earlier. */
  minutesLater: number;
  /** What one passenger would get then. */
  sum: Money | null;
};

/** Null unless a few minutes either way would change the sum. */
export function closeCallOf(facts: FlightFacts, { band, ruleSet }: Basis): CloseCall | null {
  const rules = RULE_SETS[ruleSet];
  const sumFor = (changed: FlightFacts) =>
    failedRule(changed, rules) ? null : bothSums(changed, band, rules).perPassenger;
  const asItWas = sumFor(facts)?.minorUnits;
  const calls = SHIFTS.flatMap((minutesLater): CloseCall[] => [
    { moment: 'ARRIVAL', minutesLater, sum: sumFor(arrivingLater(facts, minutesLater)) },
    { moment: 'DEPARTURE', minutesLater, sum: sumFor(leavingLater(facts, minutesLater)) },
  ]);
  return calls.find(({ sum }) => sum?.minorUnits !== asItWas) ?? null;
}

/** Whether a delay clears a threshold by so little that a small change of timetable would undo it. */
export function isOnlyJustLate(delayMinutes: number, ends: Ends, rules: RuleSet): boolean {
  const { fromMinutes, topBandHalvedUpToMinutes } = rules.delay;
  const isTopBand = bandOf({ type: 'DELAY' }, ends, rules) === 'B3';
  return present([fromMinutes, isTopBand && topBandHalvedUpToMinutes + 1]).some(
    threshold => delayMinutes >= threshold && delayMinutes < threshold + CLOSE_CALL_MINUTES,
  );
}
