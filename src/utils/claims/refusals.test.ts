import {
  buildClaim,
  cancelled,
  cost,
  denied,
  downgraded,
  euros,
  lateBy,
  payment,
  refusal,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { sentClaim, UNDER_2027_LAW } from '../../../test/support/correspondence';
import { wordsFor } from '../i18n/words';
import { pleadingOf } from './pleadingOf';

const adviceOn = (claim, ground, today = '2027-01-08') =>
  pleadingOf(claim, wordsFor('en'), today).adviceOnRefusal(ground);
const holds = (...refused) => adviceOn(...refused).holds;
const costs = [cost('HOTEL', euros(80))];

describe('after a delay with no reason given on the day', () => {
  const claim = sentClaim({ reason: 'NONE' });

  test.each([
    'TECHNICAL',
    'CREW',
    'STRIKE_STAFF',
    'KNOCK_ON',
    'AIRLINE_IT',
    'NONE',
    'EXTRAORDINARY',
    'OPERATIONAL',
    'UNDER_THREE_HOURS',
    'OTHER_AIRLINE',
    'OUTSIDE_EUROPE',
    'TOO_LATE',
    'NO_BOARDING_PASS',
  ])('%s does not hold', ground => {
    expect(holds(claim, ground)).toBe('NO');
  });

  test.each(['GROUND_HANDLING', 'OTHER', 'TOLD_AGENT'])('%s could go either way', ground => {
    expect(holds(claim, ground)).toBe('MAYBE');
  });

  test.each([
    'WEATHER',
    'ATC',
    'SECURITY',
    'STRIKE_EXTERNAL',
    'AIRPORT',
    'BIRD_STRIKE',
    'LIGHTNING',
    'DESIGN_DEFECT',
    'PASSENGER',
  ])('%s is probably right', ground => {
    expect(holds(claim, ground)).toBe('PROBABLY');
  });
});

test.each([
  ['LIGHTNING', 'a technical fault on the day', 'MAYBE', {}],
  ['EXTRAORDINARY', 'bad weather on the day', 'MAYBE', { reason: 'WEATHER' }],
  [
    'KNOCK_ON',
    'weather on the earlier flight',
    'PROBABLY',
    { reason: 'KNOCK_ON', earlierFlightReason: 'WEATHER' },
  ],
  ['UNDER_THREE_HOURS', 'a delay of 3 h 05', 'MAYBE', { disruption: lateBy(185) }],
  ['TOLD_AGENT', 'a cancellation', 'NO', { disruption: cancelled() }],
  ['WEATHER', 'denied boarding', 'NO', { disruption: denied() }],
  ['SECURITY', 'denied boarding', 'MAYBE', { disruption: denied() }],
  ['WEATHER', 'a downgrade', 'NO', { disruption: downgraded(euros(300)) }],
  ['OTHER', 'a downgrade', 'MAYBE', { disruption: downgraded(euros(300)) }],
])('whether %s holds after %s: %s', (ground, _, expected, facts) => {
  expect(holds(sentClaim(facts), ground)).toBe(expected);
});

test.each([
  ['WEATHER', 'NO'],
  ['OTHER', 'MAYBE'],
])('whether %s holds against expenses alone: %s', (ground, expected) => {
  expect(holds(sentClaim({ reason: 'WEATHER' }, { costs, costsOnly: true }), ground)).toBe(
    expected,
  );
});

test('good grounds for refusing boarding would defeat the expenses too', () => {
  const claim = withHistory(sentClaim({ disruption: denied() }, { costs }), [
    '2026-12-01',
    payment(euros(250)),
  ]);

  expect(holds(claim, 'SECURITY')).toBe('MAYBE');
});

test.each([
  ['on the last day of the nine months', 'NO', UNDER_2027_LAW, '2028-08-01'],
  ['a day after the nine months', 'PROBABLY', UNDER_2027_LAW, '2028-08-02'],
  ['after Sweden’s two months for telling the airline', 'MAYBE', { from: 'ARN' }, '2027-03-01'],
  ['after Poland’s one year', 'PROBABLY', { from: 'WAW' }, '2027-11-15'],
])('whether "too late" holds against a demand sent %s: %s', (_, expected, facts, day) => {
  expect(holds(withHistory(buildClaim(facts), [day, 'DEMAND']), 'TOO_LATE', day)).toBe(expected);
});

test('a cause that differs from the one in an earlier refusal is a changed story', () => {
  const claim = withHistory(sentClaim({ reason: 'NONE' }), ['2026-12-01', refusal('CREW')]);

  expect(adviceOn(claim, 'WEATHER').earlierStory).toBe('CREW');
});

test.each([
  ['TECHNICAL', 'TECHNICAL'],
  ['TECHNICAL', 'EXTRAORDINARY'],
  ['NONE', 'WEATHER'],
  ['KNOCK_ON', 'WEATHER'],
  ['WEATHER', 'ATC'],
])('%s and then %s is no change of story', (reason, ground) => {
  expect(adviceOn(sentClaim({ reason }), ground).earlierStory).toBeUndefined();
});
