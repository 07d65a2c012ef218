import { clockGap, typedGap } from '../../../test/support/answers';
import { readGap } from './gap';

const ARRIVAL = { flightDate: '2026-11-14', timeZone: 'Europe/Berlin', only: 'LATER' };

/** The minutes later than booked, or else the problem. */
function read(gap, setting = {}) {
  const { value, problem } = readGap(gap, { ...ARRIVAL, ...setting });
  return problem ?? value.minutesLater;
}

describe('a typed length', () => {
  test.each([
    ['3', '20', 200],
    [' 03 ', ' 5 ', 185],
    ['3', '', 180],
    ['', '200', 200],
    ['3:20', '', 200],
    ['3h20', '', 200],
    [' ', '', 'lengthMissing'],
    ['3.5', '', 'lengthUnreadable'],
    ['3,20', '', 'lengthUnreadable'],
    ['3:20', '20', 'lengthUnreadable'],
    ['-3', '', 'lengthUnreadable'],
    ['3', '60', 'minutesOver59'],
  ])('of "%s" hours and "%s" minutes gives %s', (hours, minutes, expected) => {
    expect(read(typedGap(hours, minutes))).toBe(expected);
  });

  test('is negative for a flight that was earlier', () => {
    expect(read(typedGap('2', '', 'EARLIER'), { only: undefined })).toBe(-120);
  });
});

describe('two clock times', () => {
  test.each([
    ['14:10', '17:30', 200],
    ['2125', '0036', 191],
    ['21:25', '21:25', 0],
    ['21:25', '20:50', 'timeNeedsDay'],
    ['21:25', '', 'timeMissing'],
    ['21:25', '25:00', 'timeUnreadable'],
  ])('due "%s" and arrived "%s" give %s', (due, actual, expected) => {
    expect(read(clockGap(due, actual))).toBe(expected);
  });

  test('keep their days for the letter, across the end of the year', () => {
    const { value } = readGap(clockGap('2125', '0036'), { ...ARRIVAL, flightDate: '2026-12-31' });

    expect(value.times).toEqual({
      due: { day: '2026-12-31', time: '21:25' },
      actual: { day: '2027-01-01', time: '00:36' },
    });
  });

  test('can be several days apart', () => {
    expect(read(clockGap('07:00', { text: '09:15', day: '2026-11-16' }))).toBe(50 * 60 + 15);
  });

  test('both move when an overnight flight was due the next day', () => {
    expect(read(clockGap({ text: '07:00', day: '2026-11-15' }, '11:00'))).toBe(240);
  });

  test('cannot make a late arrival early', () => {
    expect(read(clockGap('21:25', { text: '00:36', day: '2026-11-14' }))).toBe('timeBeforeDue');
  });

  test('of a replacement are not guessed across midnight, as it may have been earlier', () => {
    expect(read(clockGap('21:25', '09:00'), { only: undefined })).toBe('timeNeedsDay');
  });

  test.each([
    ['16:30', '10:30', -360],
    ['00:30', '21:00', 'timeNeedsDay'],
  ])('of an arrival moved earlier from %s to %s give %s', (due, actual, expected) => {
    const gap = { ...clockGap(due, actual), direction: 'EARLIER' };

    expect(read(gap, { only: undefined })).toBe(expected);
  });

  test.each([
    [null, 'timeNeedsDay'],
    ['2026-11-14', 'timeAfterDue'],
    ['2026-11-13', -150],
  ])('of a departure moved from 00:30 to 22:00 on day %s give %s', (day, expected) => {
    expect(read(clockGap('00:30', { text: '22:00', day }), { only: 'EARLIER' })).toBe(expected);
  });
});

describe('on the night the clocks change', () => {
  test.each([
    ['2026-03-28', { text: '03:10' }, 160],
    ['2026-03-28', { text: '02:30' }, 'timeSkipped'],
    ['2026-10-24', { text: '03:10' }, 280],
    ['2026-10-24', { text: '02:10' }, 'timeCameTwice'],
    ['2026-10-24', { text: '02:10', occurrence: 'FIRST' }, 160],
    ['2026-10-24', { text: '02:10', occurrence: 'SECOND' }, 220],
  ])('a flight due at 23:30 on %s that arrived at %j gives %s', (flightDate, actual, expected) => {
    expect(read(clockGap('23:30', actual), { flightDate })).toBe(expected);
  });

  test('an airport that keeps its time is not affected', () => {
    const istanbul = { flightDate: '2026-10-24', timeZone: 'Europe/Istanbul' };

    expect(read(clockGap('23:30', '03:10'), istanbul)).toBe(220);
  });
});
