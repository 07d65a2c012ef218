import { screen } from '@testing-library/react-native';
import { buildClaim } from '../../dev/samples/buildClaim';
import { badge, control, launch, onPhone, openApp, shown, tap } from '../support/app';
import { passenger } from '../support/passenger';

test('1. a fresh install opens on the empty list with "Check a flight"', async () => {
  await openApp();

  expect(control('Check a flight')).toBeEnabled();
  expect(shown()).toContain('not legal advice');
});

test('2. Spain to Germany, 200 minutes late with a technical fault, is €250 and Strong', async () => {
  await openApp();

  await passenger.checkDelay({ from: 'Madrid', to: 'Frankfurt', minutesLate: 200 });

  expect(shown()).toContain('€250 for 1 passenger, under EU law');
  expect(shown()).toContain('Strong claim');
});

test.each([
  ['Lisbon', 'Helsinki'],
  ['Helsinki', 'Gran Canaria'],
])('3. %s to %s, four hours late, stays in the middle band at €400', async (from, to) => {
  await openApp();

  await passenger.checkDelay({ from, to, airline: 'Finnair', minutesLate: 240 });

  expect(shown()).toContain('€400 for 1 passenger');
  expect(shown()).toContain('Middle band');
});

test.each([
  ['Air France', '€600 for 1 passenger'],
  ['Delta', 'Not covered'],
])('4. New York to Paris on %s, five hours late: %s', async (airline, verdict) => {
  await openApp();

  await passenger.checkDelay({ from: 'New York', to: 'Paris', airline, minutesLate: 300 });

  expect(shown()).toContain(verdict);
});

test('5. a long-haul replacement three hours late is halved to €300', async () => {
  await openApp();

  await passenger.checkCancellation({
    from: 'Dublin',
    to: 'JFK',
    airline: 'Aer Lingus',
    noticeDays: 3,
    minutesLate: 180,
  });

  expect(shown()).toContain('€300 for 1 passenger');
  expect(shown()).toContain('Halved from €600');
});

test('6. twenty days of notice pays nothing, and the rule is explained', async () => {
  await openApp();

  await passenger.checkCancellation({ noticeDays: 20 });

  expect(shown()).toContain('No fixed sum is due');
  expect(shown()).toContain('The airline told you 14 days or more before the flight');
});

test('7. about 2,000 km from London, 3 h 10 late, is £350 under UK law', async () => {
  await openApp();

  await passenger.checkDelay({
    from: 'London',
    to: 'Sofia',
    airline: 'British Airways',
    minutesLate: 190,
  });

  expect(shown()).toContain('£350 for 1 passenger, under UK law');
});

test('8. the first claim is free and the second opens the Paywall', async () => {
  await openApp();
  await passenger.checkDelay();
  await passenger.createClaim();
  await tap('Back');

  await passenger.checkDelay({ to: 'Paris' });
  await tap('Create claim');

  expect(control('Buy for €4.99')).toBeOnTheScreen();
});

test('9. buying the unlock lets the second claim save', async () => {
  await openApp({ claims: [buildClaim()] });
  await passenger.checkDelay({ to: 'Paris' });

  await tap('Create claim', 'Buy for €4.99', 'Continue');
  await passenger.enterDetails({ bookingRef: 'PAR15X' });
  await tap('Save claim', 'Back');

  expect(shown()).toContain('€500 waiting');
});

test('9. after a reinstall, Restore unlocks again', async () => {
  const phone = await openApp();
  await tap('Settings', 'Unlock Landed Late', 'Buy for €4.99');
  await screen.unmount();
  await phone.reinstall();
  await launch(phone);

  await tap('Settings', 'Unlock Landed Late', 'Restore purchase', 'Continue');

  expect(shown()).toContain('Unlocked for good');
});

test('10. fourteen days after sending, the reminder fires and it is time to chase', async () => {
  const phone = await openApp({ claims: [buildClaim()] });
  await tap('Madrid to Frankfurt');
  await passenger.markSent();

  await onPhone(() => phone.advanceDays(14));

  expect(phone.notifications()).toMatchObject([{ title: 'Time to chase' }]);
  expect(badge()).toBe('Time to chase');
  expect(shown()).toMatch(/History.*Time to chase.*Today/s);
});

test('11. offline, a claim can be made but the airline page needs a connection', async () => {
  const phone = await openApp();
  await onPhone(() => phone.setOnline(false));
  await passenger.checkDelay();
  await passenger.createClaim();

  await tap('Airline claim form');

  expect(screen.getByRole('alert')).toHaveTextContent(/Needs connection/);
  expect(shown()).toContain('Draft');
});

test('12. deleting a claim removes it and cancels its reminders', async () => {
  const phone = await openApp({ claims: [buildClaim()] });
  await tap('Madrid to Frankfurt');
  await passenger.markSent();
  expect(await phone.services.reminders.pending()).not.toEqual([]);

  await tap('More actions', 'Delete claim', 'Delete');

  expect(shown()).toContain('Late, cancelled or left at the gate?');
  expect(await phone.services.reminders.pending()).toEqual([]);
});
