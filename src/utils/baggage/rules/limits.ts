import * as v from 'valibot';
import montreal from '../../../../assets/data/montreal.json';
import { calendarDaySchema, plusMonths, type CalendarDay } from '../../calendar/days';
import { airlineAtFault } from '../../flight/rules/facts';
import { majorUnitsOf, moneyOf, type Money } from '../../money/money';
import { MONTREAL_BASES, montrealBasis } from './cover';
import { lastAirline, type DelayFacts, type Ticket } from './facts';

/** Article 35. */
const MONTHS_TO_SUE = 24;

export const RATE_DAY: CalendarDay = montreal.rate.on;
const RATES: Partial<Record<string, number>> = montreal.rate.perSdr;

const montrealLimitsSchema = v.object({
  cover: v.literal('MONTREAL'),
  basis: v.picklist(MONTREAL_BASES),
  /** The most that one passenger can recover, in special drawing rights. Never a sum owed. */
  capSdr: v.number(),
  sueBy: calendarDaySchema,
});
export type MontrealLimits = v.InferOutput<typeof montrealLimitsSchema>;

export const limitsSchema = v.variant('cover', [
  v.object({ cover: v.literal('UNCONFIRMED') }),
  montrealLimitsSchema,
]);
export type Limits = v.InferOutput<typeof limitsSchema>;

export function limitsForBags(ticket: Ticket): Limits {
  return limitsFor({ ...ticket, airline: lastAirline(ticket) }, 'baggageSdr');
}

/** Article 36(2): only the airline on whose flight the delay arose answers for it. */
export function limitsForDelay(facts: DelayFacts): Limits {
  return limitsFor({ ...facts, airline: airlineAtFault(facts) }, 'delaySdr');
}

function limitsFor(ticket: Ticket, cap: 'baggageSdr' | 'delaySdr'): Limits {
  const basis = montrealBasis(ticket);
  if (!basis) return { cover: 'UNCONFIRMED' };
  return {
    cover: 'MONTREAL',
    basis,
    capSdr: capsOn(ticket.flightDate)[cap],
    sueBy: lastDayToSue(ticket.flightDate),
  };
}

/** The two years run from the day of the flight, the earliest day on which they could start. */
export function lastDayToSue(flightDate: CalendarDay): CalendarDay {
  return plusMonths(flightDate, MONTHS_TO_SUE);
}

export function isWithinTwoYears(flightDate: CalendarDay, today: CalendarDay): boolean {
  return flightDate <= today && today <= lastDayToSue(flightDate);
}

/** Only a guide: a court converts on the day of its judgment (Article 23). */
export function approximateCap(capSdr: number, currency: keyof typeof montreal.rate.perSdr): Money {
  return moneyOf(Math.round(capSdr * montreal.rate.perSdr[currency]), currency);
}

/** Sums in a currency for which we hold no rate are left out, so false does not prove that they fit. */
export function exceedsCap(sums: Money[], capSdr: number, passengers: number): boolean {
  const inSdr = sums.map(sum => majorUnitsOf(sum) / (RATES[sum.currency] ?? Infinity));
  return Math.round(inSdr.reduce((total, sdr) => total + sdr, 0)) > capSdr * passengers;
}

function capsOn(day: CalendarDay) {
  return montreal.revisedCaps.filter(({ from }) => from <= day).at(-1) ?? montreal.originalCaps;
}
