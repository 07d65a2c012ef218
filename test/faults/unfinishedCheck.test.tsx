import { screen } from '@testing-library/react-native';
import { buildClaim } from '../../dev/samples/buildClaim';
import { openApp, openClaim, restart, shown, tap, type } from '../support/app';
import { passenger } from '../support/passenger';

const isOffered = () => screen.queryByRole('button', { name: /Finish your check/ }) !== null;

describe('after the app is stopped', () => {
  test('a check goes on at the step it had reached', async () => {
    const phone = await openApp();
    await passenger.startCheck();
    await tap('Next');
    await type('Hours', '5');

    await restart(phone);
    await tap('Finish your check');

    expect(shown()).toContain('IB 1331 · Madrid to Frankfurt');
    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('5');
  });

  test('the law chosen on the result still holds', async () => {
    const phone = await openApp();
    await passenger.checkDelay({ to: 'LHR' });
    await tap('Use UK law');

    await restart(phone);
    await tap('Finish your check', 'See my result');

    expect(shown()).toContain('£220 for 1 passenger, under UK law');
  });

  test('the passenger’s details are still filled in', async () => {
    const phone = await openApp();
    await passenger.checkDelay();
    await tap('Create claim');
    await passenger.enterDetails({ name: 'Jo Okafor' });

    await restart(phone);
    await tap('Finish your check', 'See my result', 'Create claim');

    expect(screen.getByLabelText('Your full name')).toHaveDisplayValue('Jo Okafor');
  });

  test('an edit goes on, and saves to its claim', async () => {
    const phone = await openClaim(buildClaim());
    await tap(
      'More actions',
      'Edit the flight',
      'Next',
      'Next',
      'Next',
      'Next',
      'One more passenger',
    );

    await restart(phone);
    await tap('Finish your check', 'See my result', 'Save changes', 'Change the sum', 'Back');

    expect(shown()).toContain('€500 waiting');
    expect(isOffered()).toBe(false);
  });
});

describe('nothing is left to finish', () => {
  test('after leaving the check', async () => {
    await openApp();
    await passenger.startCheck();

    await tap('Close the check', 'Leave');

    expect(isOffered()).toBe(false);
  });

  test('after Done on its result', async () => {
    await openApp();
    await passenger.checkDelay({ minutesLate: 20 });

    await tap('Done');

    expect(isOffered()).toBe(false);
  });
});

test('a law chosen in one check is not chosen in the next', async () => {
  await openApp();
  await passenger.checkDelay({ to: 'LHR' });
  await tap('Use UK law', 'Back', 'Close the check', 'Leave');

  await passenger.checkDelay({ to: 'LHR' });

  expect(shown()).toContain('€250 for 1 passenger, under EU law');
});
