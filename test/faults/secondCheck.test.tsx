import { screen } from '@testing-library/react-native';
import { buildClaim } from '../../dev/samples/buildClaim';
import { barcodeOf } from '../../dev/samples/passes';
import { onPhone, openApp, openClaim, restart, shown, tap, type } from '../support/app';
import { passenger } from '../support/passenger';

const QUESTION = 'Replace your unfinished check?';
const START_BAG_CLAIM = 'Claim for a bag on this flight';

async function leaveACheckUnfinished() {
  const phone = await openApp({ claims: [buildClaim()], unlocked: true });
  await passenger.startCheck({ to: 'MUC' });
  await tap('Next');
  await type('Hours', '5');
  await restart(phone);
  return phone;
}

async function shareAPassToLisbon(phone) {
  await onPhone(() => phone.shareWithApp(barcodeOf()));
  await tap('Yes, in 2026');
}

describe('with a check unfinished, a bag’s claim', () => {
  test('leaves its answers alone when the passenger keeps them', async () => {
    await leaveACheckUnfinished();

    await tap('Madrid to Frankfurt', START_BAG_CLAIM, 'Keep my answers');
    await tap('Back', 'Finish your check');

    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('5');
  });

  test('starts once the passenger lets them go', async () => {
    await leaveACheckUnfinished();

    await tap('Madrid to Frankfurt', START_BAG_CLAIM, 'Replace it');

    expect(shown()).toContain('No, it is still missing');
  });
});

describe('with a check unfinished, a shared pass for another journey', () => {
  test('leaves its answers alone when the passenger keeps them', async () => {
    await shareAPassToLisbon(await leaveACheckUnfinished());

    await tap('Keep my answers');

    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('5');
  });

  test('is filled in once the passenger lets them go', async () => {
    await shareAPassToLisbon(await leaveACheckUnfinished());

    await tap('Replace it');

    expect(shown()).toContain('TP 1363 · London to Lisbon');
  });
});

test('a shared pass asks before it replaces a bag’s check', async () => {
  const phone = await openClaim(buildClaim(), { unlocked: true });
  await tap(START_BAG_CLAIM, 'No, it is still missing');

  await shareAPassToLisbon(phone);

  expect(shown()).toContain(QUESTION);
});

test('an edit that a shared pass interrupts can be finished afterwards', async () => {
  const phone = await openClaim(buildClaim());
  await tap('More actions', 'Edit the flight', 'Next', 'Next', 'Next');
  await type('Hours', '5');

  await shareAPassToLisbon(phone);
  await tap('Close the check', 'Leave', 'Finish your check');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('5');
});

test('Check a flight goes on with the unfinished check', async () => {
  await leaveACheckUnfinished();

  await tap('Check a flight');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('5');
});
