import { cancelled, denied, lateBy } from '../../../../dev/samples/buildClaim';
import {
  movedEarlier,
  outcomeOf,
  replacement,
  ROUTES,
  verdictFor,
} from '../../../../test/support/flights';

const outcome = disruption => outcomeOf(ROUTES.short, { disruption });

describe('a delay', () => {
  test.each([
    [0, 'DELAY_TOO_SHORT'],
    [179, 'DELAY_TOO_SHORT'],
    [180, 'EUR 250'],
    [4320, 'EUR 250'],
  ])('of %i minutes gives %s', (minutes, expected) => {
    expect(outcome(lateBy(minutes))).toBe(expected);
  });

  test('pays nothing to someone who stayed away', () => {
    expect(outcome({ ...lateBy(600), travelled: false })).toBe('DID_NOT_TRAVEL');
  });

  test.each([
    ['2023-12-13', { ruling: 'sturgeon' }],
    ['2023-12-14', { article: '6(3)' }],
  ])('on %s rests in the UK on %j', (flightDate, authority) => {
    expect(verdictFor('LHR-EDI', { flightDate }).reasons[0]).toMatchObject(authority);
  });
});

describe('a cancellation', () => {
  test.each([
    [0, 'EUR 250'],
    [13, 'EUR 250'],
    [14, 'ENOUGH_NOTICE'],
  ])('with %i days of notice and no replacement gives %s', (days, expected) => {
    expect(outcome(cancelled({ noticeDays: days }))).toBe(expected);
  });

  test.each([
    [13, 120, 239, 'CLOSE_REPLACEMENT'],
    [7, 120, 239, 'CLOSE_REPLACEMENT'],
    [7, 121, 239, 'EUR 250'],
    [7, 120, 240, 'EUR 250'],
    [6, 120, 239, 'EUR 250'],
    [6, 60, 119, 'CLOSE_REPLACEMENT'],
    [0, -90, 119, 'CLOSE_REPLACEMENT'],
    [6, 61, 119, 'EUR 125'],
    [6, 60, 120, 'EUR 125'],
    [0, 0, 150, 'EUR 250'],
  ])(
    'with %i days of notice and a flight %i minutes earlier that lands %i late gives %s',
    (days, early, late, expected) => {
      expect(outcome(cancelled({ noticeDays: days, reroute: replacement({ early, late }) }))).toBe(
        expected,
      );
    },
  );

  test('pays nothing when a close replacement was turned down', () => {
    expect(
      outcome(cancelled({ noticeDays: 3, reroute: replacement({ late: 60, taken: false }) })),
    ).toBe('CLOSE_REPLACEMENT');
  });
});

describe('a flight moved earlier', () => {
  test.each([
    [60, 'MOVED_TOO_LITTLE'],
    [61, 'EUR 250'],
  ])('by %i minutes gives %s', (minutes, expected) => {
    expect(outcome(movedEarlier(minutes))).toBe(expected);
  });

  test('falls under the notice rules', () => {
    expect(outcome({ ...movedEarlier(90), noticeDays: 7 })).toBe('CLOSE_REPLACEMENT');
  });

  test('is not halved when its connection still lands on time', () => {
    expect(outcomeOf('MAD-MUC-FRA', { disruption: movedEarlier(180, 0) })).toBe('EUR 250');
  });
});

test.each([
  ['against the passenger’s will', {}, 'EUR 250'],
  ['to a volunteer', { volunteered: true }, 'VOLUNTEERED'],
  ['on reasonable grounds', { justified: true }, 'JUSTIFIED_REFUSAL'],
])('boarding denied %s', (_, details, expected) => {
  expect(outcome(denied(details))).toBe(expected);
});
