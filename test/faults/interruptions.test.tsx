import { buildClaim } from '../../dev/samples/buildClaim';
import { onPhone, restart, shown, tap } from '../support/app';
import { passenger } from '../support/passenger';
import {
  alert,
  claimWithMeal,
  openWith,
  ROUTE,
  savedClaims,
  savedPhotos,
  sent,
  stopAt,
  tapInHaste,
} from './support';

async function buy() {
  await tap('Settings', 'Unlock Landed Late');
  await tapInHaste('Buy for €4.99');
}

test('stopped between paying and saving, the app is unlocked at the next launch', async () => {
  const phone = await openWith([buildClaim()]);
  stopAt(phone.services.storage, 'setMany');
  await buy();

  await restart(phone);
  await tap('Settings');

  expect(shown()).toContain('Unlocked for good');
});

test('a payment that cannot be saved says that it will not be charged again', async () => {
  const phone = await openWith([buildClaim()]);

  phone.failNextWrite();
  await buy();

  expect(alert()).toHaveTextContent(/You have paid.*You won’t be charged again/);
});

test('a payment that could not be saved is saved by Restore', async () => {
  const phone = await openWith([buildClaim()]);
  phone.failNextWrite();
  await buy();

  await tap('Restore purchase', 'Continue');

  expect(shown()).toContain('Unlocked for good');
});

test('a Restore that cannot be saved shows an error and does not pose as unlocked', async () => {
  const phone = await openWith([buildClaim()]);
  phone.state.setState({ storeAccount: 'OWNED' });

  phone.failNextWrite();
  await tap('Settings', 'Restore purchase');

  expect(alert()).toHaveTextContent(/couldn’t save the unlock/);
  expect(shown()).not.toContain('Unlocked for good');
});

test('a payment that clears while the first claim is being saved loses neither', async () => {
  const phone = await openWith([]);
  const { storage } = phone.services;
  const { setMany } = storage;
  phone.state.setState({ storeAccount: 'PENDING' });
  jest.spyOn(storage, 'setMany').mockImplementationOnce(entries => {
    phone.completePendingPurchase();
    return setMany(entries);
  });

  await passenger.checkDelay();
  await passenger.createClaim();
  await restart(phone);
  await tap('Settings');

  expect(shown()).toContain('Unlocked for good');
  expect(await savedClaims(phone)).toHaveLength(1);
});

test('stopped between saving and scheduling, the reminder is set at the next launch', async () => {
  const phone = await openWith([buildClaim()]);
  await tap(ROUTE);
  stopAt(phone.services.reminders, 'schedule');
  await tap('Mark as sent');
  await tapInHaste('Save');

  await restart(phone);
  await onPhone(() => phone.advanceDays(14));

  expect(phone.notifications()).toMatchObject([{ title: 'Time to chase' }]);
});

test('stopped halfway through a delete, the rest goes at the next launch', async () => {
  const phone = await openWith([sent(claimWithMeal())]);
  stopAt(phone.services.attachments, 'remove');
  await tap(ROUTE, 'More actions', 'Delete claim', 'Delete');

  await restart(phone);

  expect(await savedPhotos(phone)).toEqual([]);
  expect(await phone.services.reminders.pending()).toEqual([]);
});

test('stopped while replacing a photo, the expense keeps the old one', async () => {
  const phone = await openWith([claimWithMeal()]);
  stopAt(phone.services.storage, 'setMany');
  await tap(ROUTE, 'Expenses', 'Meals', 'Remove this photo', 'Take a photo');
  await tapInHaste('Save');

  await restart(phone);

  expect(await savedPhotos(phone)).toEqual(['meal.jpg']);
});
