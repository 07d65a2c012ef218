import { momentsShowing, readTime, withColon } from './clockTimes';

test.each([
  ['21:25', '21:25'],
  ['2125', '21:25'],
  [' 21 25 ', '21:25'],
  ['21.25', '21:25'],
  ['21,25', '21:25'],
  ['21h25', '21:25'],
  ['21:25 Uhr', '21:25'],
  ['9:25 p.m.', '21:25'],
  ['925', '09:25'],
  ['036', '00:36'],
  ['12:36 AM', '00:36'],
  ['12pm', '12:00'],
  ['21', '21:00'],
])('"%s" is the time %s', (typed, time) => {
  expect(readTime(typed)).toBe(time);
});

test.each(['', '24:00', '21:60', '21:5', '13pm', '21255', 'noon'])('"%s" is not a time', typed => {
  expect(readTime(typed)).toBeUndefined();
});

test.each([
  ['2125', '21:25'],
  ['925', '9:25'],
  ['0036', '00:36'],
  ['21:25', '21:25'],
  ['21.25', '21.25'],
  ['21:5', '21:5'],
])('the keys %s, pressed one by one, show %s', (keys, text) => {
  expect([...keys].reduce((shown, key) => withColon(shown + key))).toBe(text);
});

test.each([
  ['2026-11-14', ['2026-11-14T01:30Z']],
  ['2026-03-29', []],
  ['2026-10-25', ['2026-10-25T00:30Z', '2026-10-25T01:30Z']],
  ['2050-10-30', ['2050-10-30T00:30Z', '2050-10-30T01:30Z']],
])('on %s the clocks in Berlin showed 02:30 at %j', (day, instants) => {
  const minutes = instants.map(instant => Date.parse(instant) / 60_000);

  expect(momentsShowing(day, '02:30', 'Europe/Berlin')).toEqual(minutes);
});

test('on 26 October 2031, 220 minutes pass in Frankfurt between 00:30 and 03:10', () => {
  const [due] = momentsShowing('2031-10-26', '00:30', 'Europe/Berlin');
  const [arrived] = momentsShowing('2031-10-26', '03:10', 'Europe/Berlin');

  expect(arrived - due).toBe(220);
});
