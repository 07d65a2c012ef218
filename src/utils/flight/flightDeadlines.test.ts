import { buildClaim, carrier } from '../../../dev/samples/buildClaim';
import { amendmentToBeat } from './flightDeadlines';

const verdictFor = facts => buildClaim(facts).matter.verdict;

test('an EU claim is urged on as the amendment nears', () => {
  expect(amendmentToBeat(verdictFor({}), '2027-09-01')).toBe('2027-10-23');
});

test.each([
  ['while the amendment is far off', '2027-01-08'],
  ['once the amendment applies', '2027-10-23'],
])('an EU claim is not urged on %s', (_, today) => {
  expect(amendmentToBeat(verdictFor({}), today)).toBeNull();
});

test('a UK claim has no amendment to beat', () => {
  const british = verdictFor({ from: 'LHR', to: 'JFK', airline: carrier('BA') });

  expect(amendmentToBeat(british, '2027-09-01')).toBeNull();
});
