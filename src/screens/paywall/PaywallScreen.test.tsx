import { screen } from '@testing-library/react-native';
import { buildClaim } from '../../../dev/samples/buildClaim';
import { control, launch, onPhone, openApp, restart, shown, tap } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';

const UNLOCKED = 'Unlocked for good';

async function openPaywall({ outcome = 'SUCCESS', online = true } = {}) {
  const phone = await openApp({ claims: [buildClaim()] });
  phone.setPurchaseOutcome(outcome);
  phone.setOnline(online);
  await tap('Settings', 'Unlock Landed Late');
  return phone;
}

test.each(['SUCCESS', 'ALREADY_OWNED'])(
  '%s unlocks and returns to the screen that opened the Paywall',
  async outcome => {
    await openPaywall({ outcome });

    await tap('Buy for €4.99', 'Continue');

    expect(shown()).toContain(UNLOCKED);
  },
);

test.each([
  ['PENDING', 'Your payment is waiting for approval'],
  ['CANCELLED', 'you weren’t charged'],
  ['REFUSED', 'The store turned it down: Your payment was declined.'],
])('%s is explained and unlocks nothing', async (outcome, message) => {
  await openPaywall({ outcome });

  await tap('Buy for €4.99');
  expect(shown()).toContain(message);

  await tap('Back');
  expect(shown()).not.toContain(UNLOCKED);
});

describe('offline', () => {
  test.each(['Buy', 'Restore purchase'])('%s needs a connection', async button => {
    await openPaywall({ online: false });

    await tap(button);

    expect(shown()).toContain('Needs connection');
  });

  test('the price is missing until the store can be asked again', async () => {
    const phone = await openPaywall({ online: false });
    expect(shown()).not.toContain('€');
    phone.setOnline(true);

    await tap('Try again');

    expect(control('Buy for €4.99')).toBeEnabled();
  });

  test('an earlier purchase still allows a new claim', async () => {
    const phone = await openPaywall();
    await tap('Buy for €4.99');
    phone.setOnline(false);
    await restart(phone);

    await passenger.checkDelay({ to: 'Paris' });
    await passenger.createClaim({ bookingRef: 'PAR15X' });

    expect(shown()).toContain('Madrid to Paris');
  });
});

describe('a pending payment unlocks by itself', () => {
  test('while the app is open', async () => {
    const phone = await openPaywall({ outcome: 'PENDING' });
    await tap('Buy for €4.99');

    await onPhone(phone.completePendingPurchase);

    expect(shown()).toContain('Unlocked. Thank you.');
  });

  test('when it went through while the app was closed', async () => {
    const phone = await openPaywall({ outcome: 'PENDING' });
    await tap('Buy for €4.99');
    await screen.unmount();

    await phone.completePendingPurchase();
    await launch(phone);
    await tap('Settings');

    expect(shown()).toContain(UNLOCKED);
  });
});

test('the answers are still there after going back without buying', async () => {
  await openApp({ claims: [buildClaim()] });
  await passenger.checkDelay({ to: 'Paris', passengers: 2 });

  await tap('Create claim', 'Back');

  expect(shown()).toContain('€250 each for 2 passengers');
});

test('a Restore that finds nothing never locks the app again', async () => {
  await openApp({ unlocked: true });

  await tap('Settings', 'Restore purchase');

  expect(shown()).toContain('no purchase to restore');
  expect(shown()).toContain(UNLOCKED);
});
