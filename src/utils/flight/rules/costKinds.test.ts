import {
  buildClaim,
  cancelled,
  denied,
  downgraded,
  euros,
  lateBy,
} from '../../../../dev/samples/buildClaim';
import { claimableKinds } from './costKinds';

const CARE = ['MEALS', 'HOTEL', 'TRANSPORT'];
const replacementTaken = { departsEarlyMinutes: 0, arrivesLateMinutes: 600, taken: true };

test.each([
  ['a wait of under two hours', [], { ...lateBy(200), waitMinutes: 0 }],
  ['a wait of two hours', CARE, { ...lateBy(200), waitMinutes: 120 }],
  ['giving up after two hours', CARE, { ...lateBy(0), travelled: false, waitMinutes: 120 }],
  [
    'giving up after five hours',
    [...CARE, 'REFUND'],
    { ...lateBy(0), travelled: false, waitMinutes: 300 },
  ],
  ['a cancellation', [...CARE, 'REPLACEMENT', 'REFUND'], cancelled()],
  ['taking the replacement', [...CARE, 'REPLACEMENT'], cancelled({ reroute: replacementTaken })],
  ['volunteering', ['REPLACEMENT', 'REFUND'], denied({ volunteered: true })],
  ['a justified refusal', [], denied({ justified: true })],
  ['a downgrade', [], downgraded(euros(300))],
])('after %s the airline owes %j', (_, kinds, disruption) => {
  const { facts, verdict } = buildClaim({ disruption }).matter;

  expect(claimableKinds(facts, verdict)).toEqual(kinds);
});
