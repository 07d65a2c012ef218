import fc from 'fast-check';
import * as v from 'valibot';
import { carrier } from '../../../dev/samples/buildClaim';
import { answersWith, clockGap, noticeOf, typedGap } from '../../../test/support/answers';
import { AMENDED } from '../../../test/support/flights';
import { verdictAfterEdit, withSavedAnswers } from '../flight/recheck';
import { flightFactsSchema, OFFERS } from '../flight/rules/facts';
import { problemsIn } from '../forms/problems';
import { wordsFor } from '../i18n/words';
import { REASONS } from '../terms/grounds';
import { STEPS, TROUBLES } from './answers';
import { answersFromClaim } from './answersFromClaim';
import { factsFromAnswers } from './factsFromAnswers';
import { stepSchema } from './stepSchemas';
import { CHANGES, DENIALS, DIVERSIONS, SECOND_TROUBLES, WAYS_THERE, WAYS_TO_PAY } from './story';
import { summaryOf } from './summary';

const RUNS = { seed: 261, numRuns: 400 };
const TODAY = '2028-01-01';
const oneOf = fc.constantFrom;

const anyGap = oneOf(
  typedGap('0'),
  typedGap('3', '20'),
  typedGap('', '95', 'EARLIER'),
  clockGap('2125', '2125'),
  clockGap('2125', '1800'),
  clockGap('2330', { text: '0210', day: '2026-10-25', occurrence: 'SECOND' }),
);

function isComplete(answers, language) {
  return STEPS.every(step => {
    const problems = problemsIn(stepSchema(step, TODAY, language), answers);
    return Object.keys(problems).length === 0;
  });
}

const anyFinishedWizard = fc
  .record({
    from: oneOf('MAD', 'LHR', 'JAV'),
    via: oneOf([], ['MUC'], ['GOH', 'CPH']),
    oneBooking: fc.boolean(),
    leg: fc.nat(1),
    sameAirline: fc.boolean(),
    laterAirlines: fc.constant([carrier('LH'), carrier('UA')]),
    flightDate: oneOf('2026-10-24', AMENDED),
    trouble: fc.oneof(oneOf(...TROUBLES), fc.constant('CANCEL')),
    diversion: oneOf(...DIVERSIONS),
    troubleLeg: fc.nat(1),
    travelled: oneOf(...WAYS_THERE),
    retimed: fc.boolean(),
    retimedBy: anyGap,
    delay: anyGap,
    change: oneOf(...CHANGES),
    notice: oneOf(noticeOf(' 3'), noticeOf('20'), { byDate: true, days: '', toldOn: '2026-10-15' }),
    denial: oneOf(...DENIALS),
    waived: fc.boolean(),
    replacement: oneOf(...OFFERS),
    leftEarlier: fc.boolean(),
    replacementDeparture: anyGap,
    replacementArrival: anyGap,
    sameAirports: fc.boolean(),
    replacementFrom: fc.constant('BCN'),
    replacementTo: fc.constant('HHN'),
    secondTrouble: oneOf(...SECOND_TROUBLES),
    secondDelay: anyGap,
    secondSameAirline: fc.boolean(),
    secondReason: oneOf('CREW', 'WEATHER'),
    codeShare: fc.boolean(),
    stayedBehind: fc.nat(1),
    packageHoliday: fc.boolean(),
    paidWith: oneOf(...WAYS_TO_PAY),
    miles: fc.constant('62,500'),
    fare: fc.record({ text: oneOf('£840', '1.200,50'), currency: oneOf('EUR', 'TND') }),
    reason: oneOf('KNOCK_ON', 'WEATHER'),
    earlierFlightReason: oneOf(...REASONS),
    passengers: fc.integer({ min: 1, max: 9 }),
  })
  .map(answers =>
    answersWith(answers.trouble === 'CANCEL' ? answers : { ...answers, change: 'CANCELLED' }),
  )
  // A moved flight is its own replacement, so the wizard asks only whether it was taken.
  .filter(
    ({ change, replacement }) =>
      change === 'CANCELLED' || ['TAKEN', 'DECLINED'].includes(replacement),
  )
  .filter(answers => isComplete(answers, 'en'));

/** As much of a claim as editing reads, after a save and a restart. */
const anySavedClaim = anyFinishedWizard.map(answers => ({
  facts: v.parse(flightFactsSchema, JSON.parse(JSON.stringify(factsFromAnswers(answers, 'en')))),
  flightNumber: answers.flightNumber,
  verdict: 'as saved',
}));

test('a saved claim fills in every step of the wizard', () => {
  fc.assert(
    fc.property(anySavedClaim, claim => {
      expect(isComplete(answersFromClaim(claim, 'de', TODAY), 'de')).toBe(true);
    }),
    RUNS,
  );
});

test('going through the wizard again without a change keeps the saved verdict', () => {
  fc.assert(
    fc.property(anySavedClaim, oneOf('en', 'de'), (claim, language) => {
      const facts = factsFromAnswers(answersFromClaim(claim, language, TODAY), language);
      expect(verdictAfterEdit(claim, withSavedAnswers(facts, claim))).toBe('as saved');
    }),
    RUNS,
  );
});

test('a result can name every answer that it rests on', () => {
  fc.assert(
    fc.property(anySavedClaim, ({ facts, flightNumber }) => {
      const lines = summaryOf(facts, flightNumber, wordsFor('fr'));
      expect(lines.filter(({ label, answer }) => !label || !answer)).toEqual([]);
    }),
    RUNS,
  );
});
