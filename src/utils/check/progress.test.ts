import * as v from 'valibot';
import { answersWith } from '../../../test/support/answers';
import { keptAnswersSchema } from './progress';

const resume = kept => v.parse(keptAnswersSchema({ today: '2027-01-08', language: 'en' }), kept);

test('a kept check never resumes past a step that is open', () => {
  expect(resume(answersWith({ step: 'reason', airline: null })).step).toBe('flight');
});

test('a flight whose day has come since is no longer ahead', () => {
  expect(resume(answersWith({ flightDate: '2027-01-08', isAhead: true })).isAhead).toBeNull();
});
