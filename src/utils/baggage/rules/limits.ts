import * as v from 'valibot';
import montreal from '../../../../assets/data/montreal.json';
import { calendarDaySchema, plusMonths, type CalendarDay } from '../../calendar/days';
import { moneyOf, type Money } from '../../money/money';
import { MONTREAL_BASES, montrealBasis } from './cover';
import type { Ticket } from './facts';

/** Article 35. */
const MONTHS_TO_SUE = 24;

export const RATE_DAY: CalendarDay = montreal.rate.on;
export const CAP_CURRENCIES = ['EUR', 'GBP'] as const;
export type CapCurrency = (typeof CAP_CURRENCIES)[number];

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

/** The two years run from the day of the flight, the earliest day on which they could start. */
export function limitsFor(ticket: Ticket, cap: 'baggageSdr' | 'delaySdr'): Limits {
  const basis = montrealBasis(ticket);
  if (!basis) return { cover: 'UNCONFIRMED' };
  return {
    cover: 'MONTREAL',
    basis,
    capSdr: capsOn(ticket.flightDate)[cap],
    sueBy: plusMonths(ticket.flightDate, MONTHS_TO_SUE),
  };
}

/** Only a guide: a court converts on the day of its judgment (Article 23). */
export function approximateCap(capSdr: number, currency: CapCurrency): Money {
  return moneyOf(Math.round(capSdr * montreal.rate[currency]), currency);
}

function capsOn(day: CalendarDay) {
  return montreal.revisedCaps.filter(({ from }) => from <= day).at(-1) ?? montreal.originalCaps;
}
