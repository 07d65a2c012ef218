import { refusal, withHistory } from '../../dev/samples/buildClaim';
import { alert } from '../faults/support';
import { badge, openClaim, tap } from '../support/app';
import { sentClaim } from '../support/correspondence';
import { recordPayment, recordRefusal } from '../support/pursuing';

const longRefusals = Array.from({ length: 150 }, () => [
  '2026-12-01',
  refusal('CREW', 'x'.repeat(4000)),
]);
const full = withHistory(sentClaim(), ...longRefusals);

test('a claim at its size limit says so, and does not blame the phone’s free space', async () => {
  await openClaim(full);

  await recordRefusal('Technical fault');

  expect(alert()).toHaveTextContent(/holds all the text that a phone can keep/);
});

test('it can still be paid', async () => {
  await openClaim(full);

  await recordPayment('250');

  expect(badge()).toBe('Paid');
});

test('it can still be closed', async () => {
  await openClaim(full);

  await tap('More actions', 'Close claim');

  expect(badge()).toBe('Closed');
});
