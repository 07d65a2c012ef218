import type { Period } from '../calendar/periods';
import type { Carrier } from '../directory/carrier';
import {
  UK_AIRLINES_IN_NO_SCHEME,
  UK_MEMBER_LIST_URL,
  UK_SCHEMES,
  type ComplaintWindow,
  type Power,
  type Regulator,
} from '../directory/regulators';
import { majorUnitsOf, type Money } from '../money/money';
import { present } from '../present';
import type { Forum } from './terms';

const USUAL_WAIT: Period = { count: 2, unit: 'MONTHS' };
const UK_SCHEME_WINDOW: ComplaintWindow = { months: 12, from: 'REFUSAL' };

export function regulatorForum(regulator: Regulator, power: Power): Forum {
  return { ...intakeOf(regulator), kind: 'REGULATOR', power };
}

export function conciliatorForum(
  regulator: Regulator,
  open: Money[],
  passengers: number,
): Forum | null {
  const { conciliator } = regulator;
  if (!conciliator || !isWithin(conciliator.euros, open, passengers)) return null;
  return {
    ...intakeOf(conciliator),
    kind: 'SCHEME',
    name: conciliator.name,
    power: 'CONCILIATION',
    takesOnlyPrivateTrips: conciliator.forConsumersOfMembers,
    membersOnly: conciliator.forConsumersOfMembers
      ? { otherwise: regulator.otherBody?.name }
      : undefined,
  };
}

export function ukForum(airline: Carrier, caa: Regulator): Forum {
  const isAmong = (codes: string[]) => !airline.unlisted && codes.includes(airline.iata);
  const scheme = UK_SCHEMES.find(({ airlines }) => isAmong(airlines));
  if (scheme) {
    const { id, name, power } = scheme;
    return { ...intakeOf(scheme), kind: 'SCHEME', name, power, ukSchemeId: id };
  }
  if (isAmong(UK_AIRLINES_IN_NO_SCHEME)) return regulatorForum(caa, caa.power);
  const memberList = { url: UK_MEMBER_LIST_URL, wait: caa.wait, window: UK_SCHEME_WINDOW };
  return { ...intakeOf(memberList), kind: 'UNKNOWN_SCHEME' };
}

function intakeOf({ url, wait, window }: Pick<Regulator, 'url' | 'wait' | 'window'>) {
  return { url, wait: wait ?? USUAL_WAIT, windows: present([window]) };
}

/** Each passenger has a claim of their own, so the ceiling applies to each. */
function isWithin(
  euros: { over: number; upTo: number } | undefined,
  sums: Money[],
  passengers: number,
): boolean {
  const open = sums.find(({ currency }) => currency === 'EUR');
  if (!euros || !open) return true;
  return majorUnitsOf(open) > euros.over && majorUnitsOf(open) <= euros.upTo * passengers;
}
