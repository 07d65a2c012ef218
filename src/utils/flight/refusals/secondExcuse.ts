import type { FlightClaim } from '../flightMatter';
import { CAUSES } from '../rules/causes';
import { RULE_SETS } from '../rules/ruleSets';
import { secondTroubleThatPays } from '../rules/secondSum';

/** An excuse for the first flight leaves standing what is owed for a replacement that had none. */
export function needsASecondExcuse({ facts, verdict }: FlightClaim): boolean {
  const second = secondTroubleThatPays(facts, RULE_SETS[verdict.ruleSet]);
  return second !== undefined && CAUSES[second.reason].rating === 'STRONG';
}
