import {
  buildClaim,
  carrier,
  cost,
  denied,
  euros,
  lateBy,
  offer,
  refusal,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { FROM_LONDON, sentClaim, UNDER_2027_LAW } from '../../../test/support/correspondence';
import { forumClosesOn, forumFor, forumOpensOn } from './forum';

const opensOn = claim => forumOpensOn(claim, forumFor(claim));
const closesOn = claim => forumClosesOn(claim, forumFor(claim));
const fromLondonOn = code => ({ ...FROM_LONDON, airline: carrier(code) });

test.each([
  ['MAD', { kind: 'REGULATOR', power: 'BINDING' }],
  ['DUB', { kind: 'REGULATOR', power: 'DECISION' }],
  ['ARN', { kind: 'REGULATOR', power: 'OPINION' }],
  ['VIE', { kind: 'REGULATOR', power: 'CONCILIATION' }],
  ['BRU', { kind: 'REGULATOR', power: 'INVESTIGATION' }],
  ['CDG', { kind: 'SCHEME', name: 'Médiation Tourisme et Voyage' }],
  ['MUC', { kind: 'SCHEME', name: 'Schlichtungsstelle Reise & Verkehr' }],
  ['FCO', { kind: 'SCHEME', name: expect.stringContaining('ConciliaWeb') }],
])('a flight from %s goes to the body that takes claims there', (from, forum) => {
  expect(forumFor(buildClaim({ from }))).toMatchObject(forum);
});

test.each(['AMS', 'LJU', 'ZRH'])('no body takes a delay claim from %s', from => {
  expect(forumFor(buildClaim({ from }))).toBeNull();
});

test('the Dutch regulator still looks into denied boarding', () => {
  expect(forumFor(buildClaim({ from: 'AMS', disruption: denied() }))).toMatchObject({
    power: 'INVESTIGATION',
  });
});

test.each([
  ['2023-06-01', 'OPINION'],
  ['2023-06-02', 'BINDING'],
])('for a flight on %s, the power of Spain’s regulator is %s', (flightDate, power) => {
  expect(forumFor(buildClaim({ flightDate }))).toMatchObject({ power });
});

test.each([
  [10, false],
  [10.01, true],
  [5000, true],
  [5000.01, false],
])('German conciliation takes a claim for €%d: %s', (sum, isTaken) => {
  const claim = buildClaim(
    { from: 'MUC', disruption: lateBy(150) },
    { costs: [cost('HOTEL', euros(sum))] },
  );

  expect(forumFor(claim) !== null).toBe(isTaken);
});

test.each([
  ['BA', { name: 'CEDR', power: 'BINDING' }],
  ['U2', { name: 'AviationADR', power: 'BINDING' }],
  ['LH', { name: 'Schlichtungsstelle Reise & Verkehr', power: 'CONCILIATION' }],
  ['LS', { kind: 'REGULATOR', power: 'OPINION' }],
  ['EI', { kind: 'UNKNOWN_SCHEME' }],
  ['AA', { kind: 'UNKNOWN_SCHEME' }],
])('a UK claim against %s goes by that airline’s scheme', (code, forum) => {
  expect(forumFor(buildClaim(fromLondonOn(code)))).toMatchObject(forum);
});

test('an unlisted airline does not take the scheme of another with its code', () => {
  const airline = { iata: 'BA', name: 'Blue Albatross', licenceCountry: 'US', unlisted: true };

  expect(forumFor(buildClaim({ ...FROM_LONDON, airline })).kind).toBe('UNKNOWN_SCHEME');
});

test.each([
  ['Spain', '2026-12-16', '2027-11-16', {}],
  ['France', '2027-01-16', '2027-11-16', { from: 'CDG' }],
  ['Italy', '2026-12-16', '2027-11-16', { from: 'FCO' }],
  ['Norway', '2026-12-14', '2027-11-16', { from: 'OSL' }],
  ['Poland', '2026-12-16', '2027-11-14', { from: 'WAW' }],
  ['Iceland', '2027-01-11', '2030-11-14', { from: 'KEF' }],
  ['Greece, which states no wait', '2027-01-16', null, { from: 'ATH' }],
  ['a UK scheme', '2027-01-11', null, FROM_LONDON],
  ['the CAA', '2027-01-11', '2031-11-14', fromLondonOn('LS')],
  ['the CAA and Scotland', '2027-01-11', '2030-11-14', { ...fromLondonOn('LS'), from: 'GLA' }],
])(
  'for %s, a demand of 16 November 2026 can be referred from %s until %s',
  (_, from, until, facts) => {
    expect(opensOn(sentClaim(facts))).toBe(from);
    expect(closesOn(sentClaim(facts))).toBe(until);
  },
);

test('a refusal opens a UK scheme at once and starts its twelve months', () => {
  const claim = withHistory(sentClaim(FROM_LONDON), ['2026-12-01', refusal('CREW')]);

  expect([opensOn(claim), closesOn(claim)]).toEqual(['2026-12-01', '2027-12-01']);
});

test('no day is promised before the airline has been asked', () => {
  expect(opensOn(buildClaim())).toBeNull();
});

test('the wait runs from a first letter that declines an offer', () => {
  const claim = withHistory(
    buildClaim(),
    ['2026-11-14', offer('VOUCHER', euros(50))],
    ['2026-11-20', 'DECLINE_OFFER'],
  );

  expect(opensOn(claim)).toBe('2026-12-20');
});

test('for a claim first made outside the app, the window is counted from the flight', () => {
  expect(closesOn(withHistory(buildClaim(), ['2027-01-05', refusal('CREW')]))).toBe('2027-11-14');
});

test('under the 2027 law a national body waits for two months of silence', () => {
  expect(opensOn(withHistory(buildClaim(UNDER_2027_LAW), ['2027-11-05', 'DEMAND']))).toBe(
    '2028-01-05',
  );
});

test('under the 2027 law a refusal leaves three months to go to the national body', () => {
  const claim = withHistory(
    buildClaim(UNDER_2027_LAW),
    ['2027-11-05', 'DEMAND'],
    ['2027-11-20', refusal('CREW')],
  );

  expect(closesOn(claim)).toBe('2028-02-20');
});

test('a window runs from the first refusal, not from a later one', () => {
  const claim = withHistory(
    sentClaim(FROM_LONDON),
    ['2027-01-05', refusal('WEATHER')],
    ['2026-12-01', refusal('CREW')],
  );

  expect(closesOn(claim)).toBe('2027-12-01');
});
