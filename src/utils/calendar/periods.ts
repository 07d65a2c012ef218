import { plusDays, plusMonths, type CalendarDay } from './days';

export type Period = { count: number; unit: 'DAYS' | 'WEEKS' | 'MONTHS' };

export function plusPeriod(day: CalendarDay, { count, unit }: Period): CalendarDay {
  if (unit === 'MONTHS') return plusMonths(day, count);
  return plusDays(day, unit === 'WEEKS' ? count * 7 : count);
}
