import * as v from 'valibot';
import { calendarDaySchema, daysBetween, plusDays, plusMonths } from './days';

test.each([
  ['2027-05-31', 9, '2028-02-29'],
  ['2026-08-31', 6, '2027-02-28'],
  ['2024-02-29', 12, '2025-02-28'],
  ['2032-11-14', -12, '2031-11-14'],
])('%s plus %i months is %s', (day, months, expected) => {
  expect(plusMonths(day, months)).toBe(expected);
});

test('adding days crosses the end of the year', () => {
  expect(plusDays('2026-12-25', 14)).toBe('2027-01-08');
});

test('the days to an earlier day are negative', () => {
  expect(daysBetween('2028-03-01', '2028-02-28')).toBe(-2);
});

test.each(['2027-02-29', '2027-13-01', '14/11/2026', '2026-11-14T10:00'])(
  '%s is not a day',
  text => {
    expect(v.is(calendarDaySchema, text)).toBe(false);
  },
);
