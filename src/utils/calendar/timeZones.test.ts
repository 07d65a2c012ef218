import { allAirports } from '../directory/airports';
import { dayOf } from './days';
import { dayIn, instantIn, isKnownZone } from './timeZones';

const instant = new Date('2027-01-08T23:30Z');

test.each([
  ['Europe/London', '2027-01-08'],
  ['Europe/Berlin', '2027-01-09'],
  ['Asia/Calcutta', '2027-01-09'],
  ['America/Los_Angeles', '2027-01-08'],
])('at 23:30 UTC on 8 January, the day in %s is %s', (zone, day) => {
  expect(dayIn(zone, instant)).toBe(day);
});

test.each([
  ['Europe/Berlin', '2027-01-08', '2027-01-08T09:00Z'],
  ['Pacific/Auckland', '2027-01-08', '2027-01-07T21:00Z'],
  ['America/Anchorage', '2027-03-14', '2027-03-14T18:00Z'],
])('ten in the morning in %s on %s is %s', (zone, day, utc) => {
  expect(instantIn(zone, day, '10:00')).toEqual(new Date(utc));
});

test('a zone that is not in the table is left to the engine', () => {
  expect(dayIn('GMT+02:00', instant)).toBe(dayOf(instant));
});

test('every airport’s zone is in the table', () => {
  expect(allAirports().filter(airport => !isKnownZone(airport.timeZone))).toEqual([]);
});
