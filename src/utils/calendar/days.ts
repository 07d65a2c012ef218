import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

/** 'YYYY-MM-DD': the same day in every time zone. Days compare correctly with `<` and `>`. */
export type CalendarDay = string;

/** The years are bounded, so that every limit counted from a day is a day of this form too. */
export const calendarDaySchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(day => isValid(parseISO(day)) && day > '1900' && day < '2200'),
);

/** A moment in UTC, as `toISOString` writes it. A tool that saves a backup again may add an offset. */
export const instantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(
    instant =>
      /Z$|T\S+[+-]\d\d:\d\d$/.test(instant) && v.is(calendarDaySchema, instant.slice(0, 10)),
  ),
  v.transform(instant => (instant.endsWith('Z') ? instant : new Date(instant).toISOString())),
);

/** The way back from `noonOn`. For the day that it is now, use `dayIn` with the phone's zone. */
export function dayOf(instant: Date): CalendarDay {
  return formatISO(instant, { representation: 'date' });
}

/** Local noon, which no clock change skips or repeats. */
export function noonOn(day: CalendarDay): Date {
  return parseISO(`${day}T12:00`);
}

/** `Date.parse` reads a day as midnight UTC, where every day is this long. */
const DAY_MS = 24 * 60 * 60 * 1000;

export function plusDays(day: CalendarDay, days: number): CalendarDay {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** 31 August plus six months is the last day of February. */
export function plusMonths(day: CalendarDay, months: number): CalendarDay {
  return dayOf(addMonths(noonOn(day), months));
}

export function daysBetween(from: CalendarDay, to: CalendarDay): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function endOfYear(day: CalendarDay): CalendarDay {
  return `${day.slice(0, 4)}-12-31`;
}

export function laterOf(one: CalendarDay, other: CalendarDay): CalendarDay {
  return one > other ? one : other;
}

export function earlierOf(one: CalendarDay, other: CalendarDay): CalendarDay {
  return one < other ? one : other;
}

/** For `sort`, earliest first. It also orders instants. */
export function compareDays(one: CalendarDay, other: CalendarDay): number {
  return Number(one > other) - Number(one < other);
}
