import { buildClaim, cancelled } from '../../../dev/samples/buildClaim';
import { answersToEdit } from './bagCheck';
import { editedFacts } from './editedFacts';

const TODAY = '2027-01-08';
const reroute = { departsEarlyMinutes: 90, arrivesLateMinutes: 300, taken: true };
const claim = buildClaim({ disruption: cancelled({ noticeDays: 2, reroute }) });
const factsAfter = changes =>
  editedFacts(claim, { ...answersToEdit(claim, 'en', TODAY), ...changes }, 'en', TODAY);

test('an unchanged edit keeps a departure time that only format 1 asked for', () => {
  expect(factsAfter({ step: 'reason' }).disruption.reroute).toEqual(reroute);
});

test('a changed answer gives new facts', () => {
  expect(factsAfter({ passengers: 2 }).passengers).toBe(2);
});
