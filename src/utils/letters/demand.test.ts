import {
  buildClaim,
  cancelled,
  carrier,
  cost,
  denied,
  downgraded,
  euros,
  lateBy,
  payment,
  pounds,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { FROM_LONDON, letterText, UNDER_2027_LAW } from '../../../test/support/correspondence';

const demandFor = (facts = {}, extras = {}) => letterText(buildClaim(facts, extras), 'DEMAND');
const meals = { costs: [cost('MEALS', euros(12.5))] };

test.each([
  ['the date', '8 January 2027'],
  ['the airline’s legal name', 'Iberia Líneas Aéreas de España'],
  ['the airline’s address', '28027 Madrid'],
  ['the passenger and booking', 'Booking reference: K7XQ2M\nPassenger: Ana Ruiz'],
  ['the flight', 'IB 1331 from Madrid (MAD) to Frankfurt (FRA) on 14 November 2026'],
  ['the delay', '3 hours and 20 minutes'],
  ['the distance and sum', '1,420 km, for which Article 7(1)(a) sets €250'],
  ['a date to pay by', 'Please pay €250 by 22 January 2027.'],
  ['payment in money', 'Article 7(3), I ask for payment by bank transfer'],
  ['the legal notice', 'not legal advice'],
])('the demand states %s', (_, words) => {
  expect(demandFor()).toContain(words);
});

test.each([
  ['an EU delay', 'C-402/07', {}],
  ['a UK delay on 13 December 2023', 'C-402/07', { ...FROM_LONDON, flightDate: '2023-12-13' }],
  ['a UK delay a day later', 'Article 6(3)', { ...FROM_LONDON, flightDate: '2023-12-14' }],
  ['a cancellation', 'Article 5(1)(c)', { disruption: cancelled() }],
  ['a diversion', 'C-253/21', { disruption: cancelled({ form: 'DIVERTED' }) }],
  ['a flight that turned back', 'C-83/10', { disruption: cancelled({ form: 'TURNED_BACK' }) }],
  ['a diversion nearby', 'C-826/19', { disruption: { ...lateBy(200), divertedNearby: true } }],
  ['a missed connection', 'C-11/11', { via: ['BCN'] }],
  ['denied boarding', 'Article 4(3)', { disruption: denied() }],
  ['a downgrade', 'Article 10(2)(a) sets 30%', { disruption: downgraded(euros(310)) }],
  ['a delay in 2027', 'Article 6(4)', UNDER_2027_LAW],
  ['an excuse in 2027', 'Article 6c(2)', UNDER_2027_LAW],
  ['payment in 2027', 'Article 7(7)', UNDER_2027_LAW],
  ['a cancellation in 2027', 'Article 5(4)', { ...UNDER_2027_LAW, disruption: cancelled() }],
  [
    'a volunteer in 2027',
    'Article 4(2)',
    { ...UNDER_2027_LAW, disruption: denied({ volunteered: true }) },
  ],
  ['a technical fault', '(Wallentin-Hermann v Alitalia, C-549/07; van der Lans', {}],
  ['a technical fault in the UK', '(Jet2.com v Huzar', FROM_LONDON],
  ['missing crew', '(TAP Portugal, C-156/22 to C-158/22)', { reason: 'CREW' }],
  ['missing crew in the UK', '(Lipton v BA Cityflyer', { ...FROM_LONDON, reason: 'CREW' }],
  [
    'a staff strike in the UK',
    'C-195/17; Airhelp v SAS',
    { ...FROM_LONDON, reason: 'STRIKE_STAFF' },
  ],
])('on %s the demand cites %s', (_, authority, facts) => {
  expect(demandFor(facts)).toContain(authority);
});

test.each([
  ['ATC', 'Blanche'],
  ['AIRPORT', 'Moens'],
  ['BIRD_STRIKE', 'C-315/15'],
  ['LIGHTNING', 'C-399/24'],
  ['DESIGN_DEFECT', 'C-385/23'],
  ['STRIKE_EXTERNAL', 'C-28/20'],
  ['GROUND_HANDLING', 'C-405/23'],
  ['PASSENGER', 'C-74/19'],
])('against %s it asks for proof and does not hand the airline %s', (reason, ruling) => {
  const text = demandFor({ ...FROM_LONDON, reason });

  expect(text).toContain('proof of the cause');
  expect(text).not.toContain(ruling);
});

test.each([
  ['a reason that was not given', 'reason given', { reason: 'NONE' }],
  [
    'a replacement that was not asked about',
    'replacement',
    { disruption: cancelled({ noticeDays: 20 }) },
  ],
  ['seven days to pay after a delay', /(seven|7) days/, {}],
  [
    'Article 7(7) after a downgrade in 2027',
    'Article 7(7)',
    { ...UNDER_2027_LAW, disruption: downgraded(euros(310)) },
  ],
  ['excuses after denied boarding', 'Article 5(3)', { disruption: denied() }],
])('it says nothing of %s', (_, words, facts) => {
  expect(demandFor(facts, meals)).not.toMatch(words);
});

test('at the longest delay it says "72 hours or more"', () => {
  expect(demandFor({ disruption: lateBy(4320) })).toContain('a delay of 72 hours or more');
});

test('it quotes the clock times that the passenger gave', () => {
  const arrivalTimes = {
    due: { day: '2026-11-14', time: '21:25' },
    actual: { day: '2026-11-15', time: '00:36' },
  };

  expect(demandFor({ disruption: { ...lateBy(191), arrivalTimes } })).toContain(
    'due at 21:25 on 14 November 2026, and the doors opened at 00:36 on 15 November 2026',
  );
});

test('it explains a halved sum and totals it for a group', () => {
  expect(demandFor({ to: 'JFK', passengers: 2 })).toContain(
    'Article 7(2), I claim €300 per passenger. For 2 passengers, that makes €600.',
  );
});

test('it counts the passengers who are not named', () => {
  expect(demandFor({ passengers: 3 })).toContain('Ana Ruiz and 2 others on this booking');
});

test('it takes off what has been paid', () => {
  const claim = withHistory(buildClaim(), ['2026-11-20', payment(euros(100))]);

  expect(letterText(claim, 'DEMAND')).toMatch(/I received €100 .*Please pay €150 by/s);
});

test.each([
  ['the court where no body takes the claim', 'take it to court', { from: 'AMS' }],
  [
    'the court where the window will have closed',
    'take it to court',
    { from: 'OTP', flightDate: '2026-07-15' },
  ],
  [
    'no scheme that is uncertain',
    'your dispute resolution scheme',
    { ...FROM_LONDON, airline: carrier('AA') },
  ],
])('as the next step it names %s', (_, words, facts) => {
  expect(demandFor(facts)).toContain(words);
});

describe('expenses', () => {
  const tickets = { costs: [cost('REPLACEMENT', pounds(90))] };

  test('are itemised and asked for in their own currencies', () => {
    const text = demandFor(
      { disruption: cancelled() },
      { costs: [...meals.costs, ...tickets.costs] },
    );

    expect(text).toContain('- Meals: €12.50\n- Replacement tickets: £90');
    expect(text).toContain('Please pay €262.50 and £90 by');
  });

  test('claimed alone rest on Article 9 and on no part of Article 7', () => {
    const text = demandFor({ reason: 'WEATHER' }, { ...meals, costsOnly: true });

    expect(text).toMatch(/Article 9.*C-12\/11/);
    expect(text).not.toContain('Article 7');
  });

  test.each([
    ['a cancellation', true, { disruption: cancelled() }],
    ['a missed connection', false, { via: ['BCN'] }],
    ['a missed connection in 2027', true, { ...UNDER_2027_LAW, via: ['BCN'] }],
  ])('for new tickets after %s rest on Article 8(1)(b): %s', (_, expected, facts) => {
    expect(demandFor(facts, tickets).includes('Article 8(1)(b)')).toBe(expected);
  });

  test('for the transfer after a short diversion rest on the ruling about it', () => {
    const facts = { disruption: { ...lateBy(60), divertedNearby: true } };

    expect(demandFor(facts, { costs: [cost('TRANSFER', euros(40))] })).toContain('C-826/19');
  });
});

test('a knock-on from an unruly passenger is not met with the ruling that excused one', () => {
  const claim = buildClaim({ reason: 'KNOCK_ON', earlierFlightReason: 'PASSENGER' });

  expect(letterText(claim, 'DEMAND')).not.toContain('C-74/19');
});
