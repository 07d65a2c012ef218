import { regulatorOf, type Power, type Regulator } from '../directory/regulators';
import type { Money } from '../money/money';
import { conciliatorForum, regulatorForum, ukForum } from '../terms/forums';
import type { Forum } from '../terms/terms';
import type { FlightMatter } from './flightMatter';
import type { FlightFacts } from './rules/facts';
import { RULE_SETS, type RuleSet } from './rules/ruleSets';

export function flightForum({ facts, verdict }: FlightMatter, open: Money[]): Forum | null {
  const regulator = regulatorOf(verdict.regulatorId);
  if (verdict.regime === 'UK') return ukForum(verdict.airline, regulator);

  const power = regulatorPower(facts, regulator);
  if (power !== 'SANCTIONS') return nationalBody(regulator, power, RULE_SETS[verdict.ruleSet]);

  return conciliatorForum(regulator, open, facts.passengers);
}

function regulatorPower(facts: FlightFacts, regulator: Regulator): Power {
  const { bindingForFlightsFrom, investigatesDeniedBoarding, power } = regulator;
  if (bindingForFlightsFrom && facts.flightDate < bindingForFlightsFrom) return 'OPINION';
  if (investigatesDeniedBoarding && facts.disruption.type === 'DENIED') return 'INVESTIGATION';
  return power;
}

/** The amended regulation sets a wait for every national body, and a window beside its own. */
function nationalBody(regulator: Regulator, power: Power, rules: RuleSet): Forum {
  const forum = regulatorForum(regulator, power);
  if (!rules.nationalBody) return forum;

  const { waitMonths, monthsAfterRefusal } = rules.nationalBody;
  return {
    ...forum,
    wait: { count: waitMonths, unit: 'MONTHS' },
    windows: [...forum.windows, { months: monthsAfterRefusal, from: 'REFUSAL' }],
  };
}
