import fc from 'fast-check';
import { bag } from '../../../../dev/samples/bags';
import { problemsIn } from '../../forms/problems';
import { HARMS } from '../rules/facts';
import { NO_BAG_ANSWERS, REPORTS } from './bagAnswers';
import { bagAnswersFrom, bagFactsFrom } from './bagFacts';
import { harmRules, reportRules } from './bagRules';
import { TICKET_KINDS } from './ticketKind';

const trip = bag({ flightDate: '2026-12-01' });
const rules = harmRules(trip, '2026-12-10').concat(reportRules(trip, '2026-12-10'));
const problemsWith = answers => Object.values(problemsIn(rules, { ...NO_BAG_ANSWERS, ...answers }));
const factsFrom = answers => bagFactsFrom({ ...NO_BAG_ANSWERS, ...answers }, trip, 1);

const LATE = { hasBag: true, harms: ['LATE'], receivedOn: '2026-12-04', report: 'NONE' };

test.each([
  [{ receivedOn: null }, 'receivedOnMissing'],
  [{ receivedOn: '2026-12-11' }, 'dayStillToCome'],
  [{ bagDueOn: '2026-12-05' }, 'receivedBeforeDue'],
  [{ report: null }, 'reportMissing'],
  [{ report: 'LATER', reportedOn: '2026-11-30' }, 'reportedTooEarly'],
  [{ harms: ['LATE', 'DAMAGED'] }, 'damageReportMissing'],
])('a late bag with %j is met with %s', (answers, problem) => {
  expect(problemsWith({ ...LATE, ...answers })).toEqual([problem]);
});

test('a report at the airport is dated the day the bag was due', () => {
  expect(factsFrom({ ...LATE, bagDueOn: '2026-12-02', report: 'AIRPORT' }).complainedOn).toBe(
    '2026-12-02',
  );
});

test('what was said of a bag in hand counts for nothing once it is said to be missing', () => {
  expect(factsFrom({ ...LATE, harms: ['DAMAGED'], hasBag: false })).toMatchObject({
    harms: ['LATE'],
    receivedOn: null,
  });
});

test('opening the form again and saving it changes no fact', () => {
  const day = fc.option(fc.constantFrom('2026-12-01', '2026-12-02', '2026-12-06'));
  const anyAnswers = fc
    .record({
      hasBag: fc.boolean(),
      harms: fc.subarray([...HARMS]),
      bagDueOn: day,
      receivedOn: day,
      lossAdmitted: fc.boolean(),
      ticketKind: fc.constantFrom(...TICKET_KINDS),
      report: fc.constantFrom(...REPORTS),
      reportedOn: day,
      damageReported: fc.boolean(),
      damageReportedOn: day,
    })
    .filter(answers => problemsWith(answers).length === 0);

  fc.assert(
    fc.property(anyAnswers.map(factsFrom), facts => {
      expect(factsFrom(bagAnswersFrom(facts))).toEqual(facts);
    }),
    { seed: 1999, numRuns: 200 },
  );
});
