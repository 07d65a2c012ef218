import {
  buildClaim,
  cancelled,
  denied,
  downgraded,
  euros,
  flight,
  lateBy,
  refusal,
  withHistory,
} from '../../dev/samples/buildClaim';
import { pleadingOf } from '../../src/utils/claims/pleadingOf';
import { whatIsStillDue } from '../../src/utils/flight/advice/explainFailure';
import { explainFinding } from '../../src/utils/flight/advice/explainFinding';
import { explainReplacements } from '../../src/utils/flight/advice/explainTimes';
import { canClaimCostsOnly } from '../../src/utils/flight/rules/care';
import { checkFlight } from '../../src/utils/flight/rules/checkFlight';
import { closeCallOf } from '../../src/utils/flight/rules/closeCall';
import { withMiles } from '../../src/utils/flight/rules/verdict';
import { wordsFor } from '../../src/utils/i18n/words';
import { letterText, sentClaim } from '../support/correspondence';
import { replacement } from '../support/flights';

const words = wordsFor('en');
const checked = changes => [flight(changes), checkFlight(flight(changes), '2026-11-10')];
const demandOn = (...claim) => letterText(buildClaim(...claim), 'DEMAND');
const refused = (facts, ...reply) =>
  withHistory(sentClaim(facts), ['2026-12-01', refusal(...reply)]);
const adviceOn = (facts, ground) =>
  pleadingOf(refused(facts, ground), words, '2027-01-08').adviceOnRefusal(ground);

/** A cancellation whose replacement then ran six hours late. */
const twoTroubles = (timedLaterMinutes, reason, secondReason) => ({
  reason,
  disruption: cancelled({
    reroute: replacement({ late: timedLaterMinutes + 360 }),
    secondTrouble: { type: 'DELAY', lateMinutes: 360, sameAirline: true, reason: secondReason },
  }),
});

describe('a replacement timed an hour later that runs six hours late', () => {
  test.each([
    ['WEATHER', 'TECHNICAL', 'STRONG'],
    ['TECHNICAL', 'WEATHER', 'WEAK'],
  ])('for %s and then %s is %s', (first, second, strength) => {
    expect(checked(twoTroubles(60, first, second))[1]).toMatchObject({
      strength,
      total: euros(250),
    });
  });

  test('has its own delay told in the letter', () => {
    expect(demandOn(twoTroubles(60, 'WEATHER', 'TECHNICAL'))).toContain(
      'itself delayed by 6 hours',
    );
  });
});

test.each([
  ['TECHNICAL', 'CREW', 'STRONG'],
  ['WEATHER', 'TECHNICAL', 'MODERATE'],
  ['TECHNICAL', 'WEATHER', 'MODERATE'],
  ['WEATHER', 'GROUND_HANDLING', 'MODERATE'],
  ['WEATHER', 'ATC', 'WEAK'],
])('two sums, for %s and then %s, make a claim that is %s', (first, second, strength) => {
  expect(checked(twoTroubles(1440, first, second))[1].strength).toBe(strength);
});

test('a strong second sum does not lift a claim whose deadline has passed', () => {
  const facts = flight({ ...twoTroubles(1440, 'WEATHER', 'TECHNICAL'), from: 'WAW', to: 'MAD' });

  expect(checkFlight(facts, '2028-06-01').strength).toBe('WEAK');
});

describe('a flight cancelled for weather, whose replacement next day has a technical fault', () => {
  const facts = twoTroubles(1440, 'WEATHER', 'TECHNICAL');

  test('is told that its second sum is strong by itself', () => {
    const [story, verdict] = checked(facts);
    const finding = verdict.reasons.find(({ code }) => code === 'SECOND_SUM');

    expect(explainFinding(finding, story, verdict, words)).toContain(
      '€250 each. This part is strong',
    );
  });

  test('is not given up when the airline pleads the weather', () => {
    expect(adviceOn(facts, 'WEATHER').holds).toBe('MAYBE');
  });

  test('answers that the replacement needs a defence of its own', () => {
    expect(letterText(refused(facts, 'WEATHER'), 'REBUTTAL')).toContain('a separate event');
  });

  test('finds no changed story when the airline pleads the fault', () => {
    expect(adviceOn(facts, 'TECHNICAL').earlierStory).toBeUndefined();
  });
});

test('a replacement only just three hours late is a close call for the second sum', () => {
  const disruption = cancelled({
    reroute: replacement({ late: 1625 }),
    secondTrouble: { type: 'DELAY', lateMinutes: 185, sameAirline: true, reason: 'CREW' },
  });

  expect(closeCallOf(...checked({ disruption }))).toMatchObject({
    minutesLater: -6,
    sum: euros(250),
  });
});

describe('a replacement to another airport', () => {
  const toCologne = (late, wish) => ({
    disruption: cancelled({
      reroute: replacement({ early: 240, late }),
      replacementAirports: { from: 'MAD', to: 'CGN' },
      wish,
    }),
  });

  test('that is still to come is not said to have arrived', () => {
    expect(demandOn(toCologne(300, 'ARRANGED'))).toContain(
      'was due to reach Frankfurt 5 hours after',
    );
  });

  test('that got there early says so', () => {
    expect(demandOn(toCologne(-60))).toContain('reached Frankfurt 1 hour before');
  });
});

test('someone who gave up at the connection is not said to have skipped the late flight', () => {
  const disruption = { ...lateBy(0), travelled: false, waitMinutes: 300 };

  expect(demandOn({ via: ['MUC'], disruption })).toContain('I gave up the journey');
});

test.each([
  ['a month’s notice', cancelled({ noticeDays: 30, offer: 'TAKEN' })],
  ['volunteering', denied({ volunteered: true })],
])('after %s, the result says that the new flight can earn a sum', (_, disruption) => {
  expect(whatIsStillDue(...checked({ disruption }), words)[0]).toContain('a sum of its own');
});

test.each([
  ['too little to count', replacement({ late: 150, taken: false })],
  ['and kept', replacement({ late: 210 })],
])('a flight moved %s gets no advice on replacements', (_, reroute) => {
  const disruption = cancelled({ form: 'MOVED_LATER', noticeDays: 10, wish: 'ARRANGED', reroute });

  expect(explainReplacements(...checked({ disruption }), words)).toEqual([]);
});

test('a package holiday is offered no demand to the airline for its refund', () => {
  const disruption = cancelled({ noticeDays: 30, offer: 'NONE', wish: 'REFUND' });

  expect(canClaimCostsOnly(...checked({ disruption, packageHoliday: true }))).toBe(false);
});

test('an unlisted reason for refusing a denied boarding is not answered as an excuse', () => {
  const claim = refused({ disruption: denied() }, 'OTHER', 'Basic fares are not eligible.');

  expect(letterText(claim, 'REBUTTAL')).not.toContain('extraordinary');
});

test('"under three hours" against a flight moved later is met on the length of the move', () => {
  const disruption = cancelled({ form: 'MOVED_LATER', reroute: replacement({ late: 190 }) });

  expect(letterText(refused({ disruption }, 'UNDER_THREE_HOURS'), 'REBUTTAL')).toContain(
    'the arrival time first booked',
  );
});

describe('a downgrade paid in miles alone', () => {
  const claim = buildClaim({ disruption: { ...downgraded(euros(0)), miles: 20000 } });

  test('asks in a web form for the miles to be credited', () => {
    expect(letterText(claim, 'SHORT_DEMAND')).toContain('miles to be credited');
  });

  test('is worth miles under the other law too', () => {
    const [, { otherLaw }] = checked({ ...claim.matter.facts, to: 'LHR' });

    expect(words.sums(withMiles(otherLaw.total, otherLaw.miles))).toMatch(/^6,000\smiles$/);
  });

  test('offers no bank details', () => {
    expect(letterText(claim, 'DEMAND')).not.toContain('bank details');
  });
});
