import { buildClaim } from '../../dev/samples/buildClaim';
import { chasesSet, openWith, ROUTE, sent } from '../faults/support';
import { onPhone, shown, tap } from '../support/app';
import { passenger } from '../support/passenger';

/** It is the evening of 8 January in Europe and America, and the morning of the 9th in Auckland. */
async function landInAuckland(claim) {
  const phone = await openWith([claim]);
  jest.spyOn(phone.services.clock, 'now').mockReturnValue(new Date('2027-01-08T20:00Z'));
  await onPhone(() => phone.flyTo('Pacific/Auckland'));
  return phone;
}

test('a letter is sent on the day that it is where the passenger has landed', async () => {
  await landInAuckland(buildClaim());

  await tap(ROUTE);
  await passenger.markSent();

  expect(shown()).toContain('Iberia has until 23 Jan');
});

test('reminders move to ten in the morning there', async () => {
  const phone = await landInAuckland(sent());

  expect(await chasesSet(phone)).toMatchObject([{ at: new Date('2027-01-18T10:00+13:00') }]);
});
