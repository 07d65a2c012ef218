import { cancelled, denied, downgraded, euros, lateBy } from '../../../../dev/samples/buildClaim';
import {
  AMENDED,
  outcomeOf,
  replacement,
  ROUTES,
  verdictFor,
} from '../../../../test/support/flights';

const outcome = (route, disruption, changes = {}) =>
  outcomeOf(route, { flightDate: AMENDED, disruption, ...changes });

describe('the choice of rules', () => {
  test.each([
    ['2027-10-22', 'EU_2004'],
    ['2027-10-23', 'EU_2027'],
  ])('a flight on %s stays under %s whenever it is checked', (flightDate, ruleSet) => {
    expect(verdictFor(ROUTES.short, { flightDate, today: '2028-01-10' }).ruleSet).toBe(ruleSet);
  });

  test.each([
    ['OSL-TRD', 'SK', 'EU_2004'],
    ['ZRH-JFK', 'LX', 'EU_2004'],
    ['JFK-KEF', 'FI', 'EU_2004'],
    ['OSL-CPH', 'DY', 'EU_2004'],
    ['OSL-CPH', 'SK', 'EU_2027'],
    ['CPH-OSL', 'DY', 'EU_2027'],
    ['LHR-JFK', 'BA', 'UK_2023'],
  ])('after the change, %s on %s is under %s', (route, airline, ruleSet) => {
    expect(verdictFor(route, { airline, flightDate: AMENDED }).ruleSet).toBe(ruleSet);
  });

  test('UK law takes over where it pays and the amended EU law does not', () => {
    expect(outcome('MAD-LHR', lateBy(180))).toBe('GBP 220');
  });
});

test.each([
  [ROUTES.short, 180, 'DELAY_TOO_SHORT'],
  [ROUTES.short, 181, 'EUR 250'],
  ['HEL-LPA', 181, 'EUR 400'],
  [ROUTES.long, 240, 'EUR 300'],
  [ROUTES.long, 241, 'EUR 600'],
])('%s delayed by %i minutes gives %s', (route, minutes, expected) => {
  expect(outcome(route, lateBy(minutes))).toBe(expected);
});

test.each([
  [ROUTES.short, 14, 600, 'ENOUGH_NOTICE'],
  [ROUTES.short, 13, 119, 'CLOSE_REPLACEMENT'],
  [ROUTES.short, 13, 120, 'EUR 250'],
  [ROUTES.middle, 3, 120, 'EUR 400'],
  [ROUTES.long, 10, 240, 'EUR 300'],
  [ROUTES.long, 10, 241, 'EUR 600'],
])('%s, cancelled %i days ahead and %i minutes late, gives %s', (route, days, late, expected) => {
  expect(outcome(route, cancelled({ noticeDays: days, reroute: replacement({ late }) }))).toBe(
    expected,
  );
});

describe('an earlier replacement', () => {
  test.each([
    [60, 'CLOSE_REPLACEMENT'],
    [61, 'EUR 125'],
    [119, 'EUR 125'],
    [120, 'EUR 187.5'],
    [179, 'EUR 187.5'],
    [180, 'EUR 250'],
  ])('taken %i minutes early gives %s', (early, expected) => {
    expect(
      outcome(
        ROUTES.short,
        cancelled({ noticeDays: 10, reroute: replacement({ early, late: -early }) }),
      ),
    ).toBe(expected);
  });

  test('that was turned down cuts nothing', () => {
    const declined = replacement({ early: 90, late: -90, taken: false });

    expect(outcome(ROUTES.short, cancelled({ noticeDays: 3, reroute: declined }))).toBe('EUR 250');
  });
});

describe('a volunteer', () => {
  test('keeps the sum', () => {
    expect(outcome(ROUTES.short, denied({ volunteered: true }))).toBe('EUR 250');
  });

  test('can give it up in writing', () => {
    expect(outcome(ROUTES.short, denied({ volunteered: true, waivedInWriting: true }))).toBe(
      'WAIVED',
    );
  });
});

describe('the nine months to ask', () => {
  test.each([
    ['2028-08-02', 'EUR 250'],
    ['2028-08-03', 'ASKED_TOO_LATE'],
  ])('on %s give %s', (today, expected) => {
    expect(outcome(ROUTES.short, lateBy(200), { today })).toBe(expected);
  });

  test('are the deadline shown, beside the national limit for a court', () => {
    expect(verdictFor(ROUTES.short, { flightDate: AMENDED })).toMatchObject({
      deadline: '2028-08-02',
      courtDeadline: '2032-11-02',
    });
  });

  test('do not bind a downgrade', () => {
    expect(outcome(ROUTES.short, downgraded(euros(100)), { today: '2028-08-03' })).toBe('EUR 30');
  });
});

describe('on a connection', () => {
  test('the airline that flew the disrupted flight answers', () => {
    const trip = { flightDate: AMENDED, legAirlines: ['KL', 'DL'], disruptedLeg: 1 };

    expect(verdictFor('AMS-ATL-LAX', trip).airline.iata).toBe('DL');
  });

  test.each([
    [0, 'EUR 400'],
    [1, 'GREENLAND_CONNECTION'],
  ])('to Ilulissat by way of Nuuk, trouble on leg %i gives %s', (disruptedLeg, expected) => {
    expect(outcome('CPH-GOH-JAV', lateBy(300), { disruptedLeg })).toBe(expected);
  });
});
