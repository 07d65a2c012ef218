import { endOfYear, plusDays, plusMonths, type CalendarDay } from '../../calendar/days';
import { airportOf } from '../../directory/airports';
import {
  regulatorOf,
  type Regulator,
  type RegulatorId,
  type TimeLimit,
} from '../../directory/regulators';
import { stopsOf, type Ends } from '../../directory/route';
import { isInEurope, stateOf } from '../../directory/territories';
import type { Cover } from './cover';
import type { FlightFacts } from './facts';

const UK_LIMIT_MONTHS = { scotland: 60, elsewhere: 72 };

export type TimeLimits = {
  regulatorId: RegulatorId;
  courtDeadline: CalendarDay;
  /** The last day to ask the airline for the fixed sum, where the law sets one. */
  askBy: CalendarDay | null;
  notifyAirlineBy: CalendarDay | null;
  stillOpenIn: RegulatorId[];
};

export function timeLimitsOf(
  facts: FlightFacts,
  ends: Ends,
  cover: Cover,
  today: CalendarDay,
): TimeLimits {
  const { flightDate } = facts;
  const { regime, request } = cover.rules;
  const { id, limit } = regulatorFor(ends, cover);
  const mustAskInTime = request && facts.disruption.type !== 'DOWNGRADE';

  return {
    regulatorId: id,
    courtDeadline:
      regime === 'UK'
        ? lastSafeDayInUk(flightDate, { inScotland: startsInScotland(facts) })
        : lastSafeDayIn(id, flightDate),
    askBy: mustAskInTime ? plusMonths(flightDate, request.withinMonths) : null,
    notifyAirlineBy:
      limit.notifyAirlineMonths === null ? null : plusMonths(flightDate, limit.notifyAirlineMonths),
    stillOpenIn: countriesWithACourt(ends, cover)
      .filter(country => mayBeOpen(country.limit, flightDate, today))
      .map(country => country.id),
  };
}

export function lastSafeDayIn(state: string, flightDate: CalendarDay): CalendarDay {
  const { limit } = regulatorOf(state);
  return lastDay(flightDate, limit, limit.cautiousMonths);
}

export function lastSafeDayInUk(
  flightDate: CalendarDay,
  { inScotland }: { inScotland: boolean },
): CalendarDay {
  return plusMonths(flightDate, inScotland ? UK_LIMIT_MONTHS.scotland : UK_LIMIT_MONTHS.elsewhere);
}

/** True where the country's limit can also be read to run past the day that we give. */
export function isCautious(
  { regulatorId, courtDeadline }: Pick<TimeLimits, 'regulatorId' | 'courtDeadline'>,
  flightDate: CalendarDay,
): boolean {
  return mayBeOpen(regulatorOf(regulatorId).limit, flightDate, plusDays(courtDeadline, 1));
}

function regulatorFor({ from, to }: Ends, { rules, coveredBy }: Cover): Regulator {
  if (rules.regime === 'UK') return regulatorOf('GB');
  const airport = coveredBy === 'DEPARTURE' ? from : to;
  return regulatorOf(stateOf(airport.countryCode));
}

/** Rehder: a passenger may sue at either end of the journey, or at the airline's home. */
function countriesWithACourt({ from, to }: Ends, { rules, airline }: Cover): Regulator[] {
  if (rules.regime === 'UK') return [regulatorOf('GB')];
  const territories = [from.countryCode, to.countryCode, airline.licenceCountry];
  return [...new Set(territories.filter(isInEurope).map(stateOf))].map(regulatorOf);
}

/** Goes by the journey's first airport in the UK. */
function startsInScotland(facts: FlightFacts): boolean {
  const firstInUk = stopsOf(facts)
    .map(airportOf)
    .find(airport => airport.countryCode === 'GB');
  return Boolean(firstInUk?.scottish);
}

function mayBeOpen(limit: TimeLimit, flightDate: CalendarDay, today: CalendarDay): boolean {
  return limit.longestMonths === null || today <= lastDay(flightDate, limit, limit.longestMonths);
}

function lastDay(flightDate: CalendarDay, limit: TimeLimit, months: number): CalendarDay {
  return plusMonths(limit.fromYearEnd ? endOfYear(flightDate) : flightDate, months);
}
