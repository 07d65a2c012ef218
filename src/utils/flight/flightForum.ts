import type { Period } from '../calendar/periods';
import type { Carrier } from '../directory/carrier';
import {
  regulatorOf,
  UK_AIRLINES_IN_NO_SCHEME,
  UK_MEMBER_LIST_URL,
  UK_SCHEMES,
  type ComplaintWindow,
  type Power,
  type Regulator,
} from '../directory/regulators';
import { majorUnitsOf, type Money } from '../money/money';
import { present } from '../present';
import type { Forum } from '../terms/terms';
import type { FlightMatter } from './flightMatter';
import type { FlightFacts } from './rules/facts';
import { RULE_SETS, type RuleSet } from './rules/ruleSets';

const USUAL_WAIT: Period = { count: 2, unit: 'MONTHS' };
const UK_SCHEME_WINDOW: ComplaintWindow = { months: 12, from: 'REFUSAL' };

export function flightForum({ facts, verdict }: FlightMatter, open: Money[]): Forum | null {
  const regulator = regulatorOf(verdict.regulatorId);
  if (verdict.regime === 'UK') return ukForum(verdict.airline, regulator);

  const power = regulatorPower(facts, regulator);
  if (power !== 'SANCTIONS') return nationalBody(regulator, power, RULE_SETS[verdict.ruleSet]);

  const { conciliator } = regulator;
  if (!conciliator || !isWithin(conciliator.euros, open)) return null;
  return {
    ...intakeOf(conciliator),
    kind: 'SCHEME',
    name: conciliator.name,
    power: 'CONCILIATION',
  };
}

function regulatorPower(facts: FlightFacts, regulator: Regulator): Power {
  const { bindingForFlightsFrom, investigatesDeniedBoarding, power } = regulator;
  if (bindingForFlightsFrom && facts.flightDate < bindingForFlightsFrom) return 'OPINION';
  if (investigatesDeniedBoarding && facts.disruption.type === 'DENIED') return 'INVESTIGATION';
  return power;
}

/** The amended regulation sets a wait for every national body, and a window beside its own. */
function nationalBody(regulator: Regulator, power: Power, rules: RuleSet): Forum {
  const forum: Forum = { ...intakeOf(regulator), kind: 'REGULATOR', power };
  if (!rules.nationalBody) return forum;

  const { waitMonths, monthsAfterRefusal } = rules.nationalBody;
  return {
    ...forum,
    wait: { count: waitMonths, unit: 'MONTHS' },
    windows: [...forum.windows, { months: monthsAfterRefusal, from: 'REFUSAL' }],
  };
}

function ukForum(airline: Carrier, caa: Regulator): Forum {
  const isAmong = (codes: string[]) => !airline.unlisted && codes.includes(airline.iata);
  const scheme = UK_SCHEMES.find(({ airlines }) => isAmong(airlines));
  if (scheme) {
    const { id, name, power } = scheme;
    return { ...intakeOf(scheme), kind: 'SCHEME', name, power, ukSchemeId: id };
  }
  if (isAmong(UK_AIRLINES_IN_NO_SCHEME)) {
    return { ...intakeOf(caa), kind: 'REGULATOR', power: caa.power };
  }
  const memberList = { url: UK_MEMBER_LIST_URL, wait: caa.wait, window: UK_SCHEME_WINDOW };
  return { ...intakeOf(memberList), kind: 'UNKNOWN_SCHEME' };
}

function intakeOf({ url, wait, window }: Pick<Regulator, 'url' | 'wait' | 'window'>) {
  return { url, wait: wait ?? USUAL_WAIT, windows: present([window]) };
}

function isWithin(euros: { over: number; upTo: number } | undefined, sums: Money[]): boolean {
  const open = sums.find(({ currency }) => currency === 'EUR');
  if (!euros || !open) return true;
  return majorUnitsOf(open) > euros.over && majorUnitsOf(open) <= euros.upTo;
}
