import { earlierOf, plusDays, plusMonths, type CalendarDay } from '../calendar/days';
import {
  regulatorOf,
  UK_AIRLINES_IN_NO_SCHEME,
  UK_MEMBER_LIST_URL,
  UK_SCHEMES,
  type ComplaintWindow,
  type Period,
  type Power,
  type Regulator,
  type UkScheme,
} from '../directory/regulators';
import { majorUnitsOf } from '../money/money';
import { RULE_SETS } from '../flight/rules/ruleSets';
import { outstanding } from './balances';
import type { Claim } from './claim';
import { eventsOf, firstLetterOn, repliesOf, wasReferred } from './history';

const USUAL_WAIT: Period = { count: 2, unit: 'MONTHS' };
const UK_SCHEME_WINDOW: ComplaintWindow = { months: 12, from: 'REFUSAL' };

/** The body that takes this claim. UNKNOWN_SCHEME leads to the CAA's list of members. */
export type Forum = { url: string; wait: Period | null; window: ComplaintWindow | null } & (
  | { kind: 'REGULATOR'; power: Power }
  | { kind: 'SCHEME'; power: Power; name: string; ukSchemeId?: UkScheme['id'] }
  | { kind: 'UNKNOWN_SCHEME' }
);

/** Null where no body takes individual claims, which leaves the courts. */
export function forumFor(claim: Claim): Forum | null {
  const regulator = regulatorOf(claim.verdict.regulatorId);
  if (claim.verdict.regime === 'UK') return ukForum(claim, regulator);

  const power = regulatorPower(claim, regulator);
  if (power !== 'SANCTIONS') return asForum(regulator, power);

  const { conciliator } = regulator;
  if (!conciliator || !isWithin(conciliator.euros, claim)) return null;
  return { ...conciliator, kind: 'SCHEME', power: 'CONCILIATION' };
}

function regulatorPower({ facts }: Claim, regulator: Regulator): Power {
  const { bindingForFlightsFrom, investigatesDeniedBoarding, power } = regulator;
  if (bindingForFlightsFrom && facts.flightDate < bindingForFlightsFrom) return 'OPINION';
  if (investigatesDeniedBoarding && facts.disruption.type === 'DENIED') return 'INVESTIGATION';
  return power;
}

/** How long the airline may stay silent before the forum steps in. */
export function forumWait({ verdict }: Claim, forum: Forum): Period {
  const { nationalBody } = RULE_SETS[verdict.ruleSet];
  if (nationalBody && forum.kind === 'REGULATOR') {
    return { count: nationalBody.waitMonths, unit: 'MONTHS' };
  }
  return forum.wait ?? USUAL_WAIT;
}

/** After a refusal, or once the airline has had its time. Null until the airline is asked. */
export function forumOpensOn(claim: Claim, forum: Forum): CalendarDay | null {
  const sentOn = firstLetterOn(claim);
  return earliest([refusedOn(claim), sentOn && after(sentOn, forumWait(claim, forum))]);
}

/** The forum's own window, and the one that the amended regulation sets for national bodies. */
export function forumWindows({ verdict }: Claim, forum: Forum): ComplaintWindow[] {
  const { nationalBody } = RULE_SETS[verdict.ruleSet];
  const windows = forum.window ? [forum.window] : [];
  if (nationalBody && forum.kind === 'REGULATOR') {
    windows.push({ months: nationalBody.monthsAfterRefusal, from: 'REFUSAL' });
  }
  return windows;
}

/** Null where no window is known, or where it has not started to run. */
export function forumClosesOn(claim: Claim, forum: Forum): CalendarDay | null {
  return earliest(
    forumWindows(claim, forum).map(({ from, months }) => {
      const start = windowStart(claim, from);
      return start && plusMonths(start, months);
    }),
  );
}

/** The forum, if it has not had the case yet and would still take it on this day or later. */
export function forumStillOpen(claim: Claim, day: CalendarDay): Forum | null {
  const forum = forumFor(claim);
  if (!forum || wasReferred(claim)) return null;
  const opensOn = forumOpensOn(claim, forum) ?? day;
  const closesOn = forumClosesOn(claim, forum);
  return closesOn && (closesOn < day || closesOn < opensOn) ? null : forum;
}

function ukForum({ verdict: { airline } }: Claim, caa: Regulator): Forum {
  const isAmong = (codes: string[]) => !airline.unlisted && codes.includes(airline.iata);
  const scheme = UK_SCHEMES.find(({ airlines }) => isAmong(airlines));
  if (scheme) return { ...scheme, kind: 'SCHEME', ukSchemeId: scheme.id };
  if (isAmong(UK_AIRLINES_IN_NO_SCHEME)) return asForum(caa, caa.power);
  return {
    kind: 'UNKNOWN_SCHEME',
    url: UK_MEMBER_LIST_URL,
    wait: caa.wait,
    window: UK_SCHEME_WINDOW,
  };
}

function asForum({ url, wait, window }: Regulator, power: Power): Forum {
  return { kind: 'REGULATOR', url, wait, window, power };
}

function isWithin(euros: { over: number; upTo: number } | undefined, claim: Claim): boolean {
  const open = outstanding(claim).find(({ currency }) => currency === 'EUR');
  if (!euros || !open) return true;
  return majorUnitsOf(open) > euros.over && majorUnitsOf(open) <= euros.upTo;
}

function windowStart(claim: Claim, from: ComplaintWindow['from']): CalendarDay | undefined {
  switch (from) {
    case 'FLIGHT':
      return claim.facts.flightDate;
    case 'COURT_DEADLINE':
      return claim.verdict.courtDeadline;
    case 'REFUSAL':
      return refusedOn(claim);
    case 'DEMAND':
      return firstAskedOn(claim);
  }
}

/** A reply older than any letter means a claim made outside the app, at worst on the day itself. */
function firstAskedOn(claim: Claim): CalendarDay | undefined {
  const sentOn = firstLetterOn(claim);
  const [firstReply] = repliesOf(claim);
  const wasAskedElsewhere = firstReply && (!sentOn || firstReply.on < sentOn);
  return wasAskedElsewhere ? claim.facts.flightDate : sentOn;
}

/** The first refusal: the safe day to count a window from. */
function refusedOn(claim: Claim): CalendarDay | undefined {
  return eventsOf(claim, 'REFUSED')[0]?.on;
}

function after(day: CalendarDay, { count, unit }: Period): CalendarDay {
  if (unit === 'MONTHS') return plusMonths(day, count);
  return plusDays(day, unit === 'WEEKS' ? count * 7 : count);
}

function earliest(days: (CalendarDay | undefined)[]): CalendarDay | null {
  const known = days.filter(day => day !== undefined);
  return known.length > 0 ? known.reduce(earlierOf) : null;
}
