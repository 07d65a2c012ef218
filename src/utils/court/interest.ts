import interestRates from '../../../assets/data/interestRates.json';
import { daysBetween, earlierOf, plusDays, type CalendarDay } from '../calendar/days';
import { percentOf, type Money } from '../money/money';
import type { Venue } from './venues';

const DAYS_A_YEAR = 365;

export type InterestStart = 'FLIGHT' | 'DEMAND' | 'MISSED_DEADLINE';

/** A yearly rate holds until the next one. Null marks a time for which no rate is sourced. */
type Rate = { from: CalendarDay; percent: number | null };
type InterestRules = { runsFrom: InterestStart; rates: Rate[] };

const RULES = interestRates as Record<Venue, InterestRules>;
const ELSEWHERE: InterestRules = { runsFrom: 'MISSED_DEADLINE', rates: [] };

/** `percent` and `daily` are those of the last day. */
export type InterestFigure = { amount: Money; percent: number; daily: Money };

export function interestStartAt(venue: Venue): InterestStart {
  return (RULES[venue] ?? ELSEWHERE).runsFrom;
}

/** Simple interest for the days after `from`, up to and including `to`. Null if any lacks a rate. */
export function interestOn(
  sum: Money,
  venue: Venue,
  from: CalendarDay,
  to: CalendarDay,
): InterestFigure | null {
  const { rates } = RULES[venue] ?? ELSEWHERE;
  const percentOn = (day: CalendarDay) =>
    rates.filter(rate => rate.from <= day).at(-1)?.percent ?? null;
  const end = plusDays(to, 1);

  let percentDays = 0;
  let day = plusDays(from, 1);
  while (day < end) {
    const percent = percentOn(day);
    if (percent === null) return null;
    const nextChange = earlierOf(rates.find(rate => rate.from > day)?.from ?? end, end);
    percentDays += percent * daysBetween(day, nextChange);
    day = nextChange;
  }

  const percent = percentOn(to);
  if (percent === null) return null;
  return {
    amount: percentOf(sum, percentDays / DAYS_A_YEAR),
    percent,
    daily: percentOf(sum, percent / DAYS_A_YEAR),
  };
}
