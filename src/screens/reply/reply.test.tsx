import { openApp, shown, tap, type, valueFor } from '../../../test/support/app';
import { sentClaim } from '../../../test/support/correspondence';
import { passenger } from '../../../test/support/passenger';
import { recordPayment, recordRefusal } from '../../../test/support/pursuing';

async function openClaim(claim = sentClaim()) {
  const phone = await openApp({ claims: [claim] });
  await tap('Madrid to Frankfurt');
  return phone;
}

test('a part payment leaves the rest to claim', async () => {
  await openClaim();

  await recordPayment('100');

  expect(shown()).toContain('€150 is still open');
});

test('a payment in another currency ends the claim once it is accepted in full', async () => {
  await openClaim();
  await tap('Record a reply', 'They paid');
  await type('Amount', '£215');

  await tap('I accept this as payment in full', 'Save');

  expect(shown()).toContain('Iberia paid £215');
});

test('an offer of miles is shown beside what is owed', async () => {
  await openClaim();
  await tap('Record a reply', 'They made an offer', 'Miles');
  await type('Number of miles', '10.000');

  await tap('Save');

  expect(valueFor('Still owed')).toBe('€250');
  expect(shown()).toContain('Airline offered 10,000 miles');
});

test.each([
  ['They paid', 'Enter the amount.'],
  ['They made an offer', 'Choose what was offered.'],
  ['They refused', 'Choose what the airline said.'],
])('"%s" with nothing filled in says "%s"', async (reply, problem) => {
  await openClaim();

  await tap('Record a reply', reply, 'Save');

  expect(shown()).toContain(problem);
});

test('a reply goes on the timeline with its day and the airline’s words', async () => {
  await openClaim();
  await tap('Record a reply', 'They refused', 'More reasons', 'The claim came too late');
  await passenger.pickDay('Day it came', '2026-12-03');
  await type('Their words (optional)', 'Claims close after 14 days.');

  await tap('Save');

  expect(valueFor('Airline refused: The claim came too late')).toBe('3 Dec 2026');
  expect(shown()).toContain('Claims close after 14 days.');
});

test('a reply that could not be saved can be saved again without retyping', async () => {
  const phone = await openClaim();
  await tap('Record a reply', 'They paid');
  await type('Amount', '100');
  phone.failNextWrite();
  await tap('Save');
  expect(shown()).toContain('Couldn’t save');

  await tap('Save');

  expect(shown()).toContain('€150 is still open');
});

test('a decision cannot be recorded before the case is referred', async () => {
  await openClaim();

  await tap('Record a reply');

  expect(shown()).not.toContain('My case was decided');
});

test('the passenger is told when the airline is probably right', async () => {
  await openClaim(sentClaim({ reason: 'BIRD_STRIKE' }));
  await recordRefusal('Bird strike');

  await tap('See if it holds');

  expect(shown()).toMatch(/The airline is probably right.*C-315\/15/s);
});

test('on a later claim a refusal is recorded freely, and answering it needs the unlock', async () => {
  await openClaim(sentClaim({}, { isFreeClaim: false }));
  await recordRefusal('Weather');

  await tap('See if it holds');

  expect(shown()).toContain('Buy for €4.99');
});
