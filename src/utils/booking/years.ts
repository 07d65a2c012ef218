import { isExists } from 'date-fns/isExists';
import { plusDays, type CalendarDay } from '../calendar/days';
import type { Leg } from './booking';

/** A day that was printed without its year. It gives nothing for a year in which it does not fall. */
export type YearlessDay = (year: number) => CalendarDay | undefined;

/** Far enough to meet a leap day, or a date on a given weekday. */
const YEARS_TO_TRY = 12;

export function yearOf(day: CalendarDay): number {
  return Number(day.slice(0, 4));
}

export function calendarDay(year: number, month: number, day: number): CalendarDay | undefined {
  if (!isExists(year, month - 1, day)) return undefined;
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function dateIn(year: number, { date, dayOfYear }: Leg): CalendarDay | undefined {
  if (dayOfYear) return dayOfTheYear(dayOfYear)(year);
  return date && calendarDay(year, Number(date.slice(5, 7)), Number(date.slice(8)));
}

export function dayOfTheYear(ordinal: number): YearlessDay {
  return year => {
    const day = plusDays(`${year}-01-01`, ordinal - 1);
    return yearOf(day) === year ? day : undefined;
  };
}

export function latestUpTo(limit: CalendarDay, dayIn: YearlessDay): CalendarDay | undefined {
  for (let back = 0; back < YEARS_TO_TRY; back++) {
    const day = dayIn(yearOf(limit) - back);
    if (day && day <= limit) return day;
  }
  return undefined;
}

export function firstFrom(start: CalendarDay, dayIn: YearlessDay): CalendarDay | undefined {
  return [dayIn(yearOf(start)), dayIn(yearOf(start) + 1)].find(day => day && day >= start);
}
