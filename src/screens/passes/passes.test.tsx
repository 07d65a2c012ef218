import { screen } from '@testing-library/react-native';
import { barcodeOf, SAMPLE_EMAIL } from '../../../dev/samples/passes';
import { control, openApp, restart, shown, tap, type } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';
import { choosePdf, choosePicture, paste, startWithPasses } from '../../../test/support/passes';

async function finishAsDelay() {
  await passenger.next();
  await passenger.enterDelay(270);
  await passenger.next();
  await passenger.finishCheck();
}

async function confirmPicture(changes = {}) {
  const phone = await startWithPasses();
  await choosePicture(phone, barcodeOf(changes));
  await tap('Yes, in 2026');
  return phone;
}

test('what was read is shown before it is used', async () => {
  await choosePicture(await startWithPasses(), barcodeOf());
  expect(screen.getByText('TAP Air Portugal · TP 1363 · 20 Oct 2026')).toBeOnTheScreen();
});

test('a confirmed pass leads straight to what went wrong', async () => {
  await confirmPicture();
  expect(shown()).toContain('What went wrong?');
  expect(shown()).toContain('TP 1363 · London to Lisbon · 20 Oct 2026');
});

test('the passenger can choose another year', async () => {
  await choosePicture(await startWithPasses(), barcodeOf());
  await tap('2023', 'Yes, in 2023');
  expect(shown()).toContain('London to Lisbon · 20 Oct 2023');
});

test('a pass that gives its year does not ask for it', async () => {
  await choosePicture(await startWithPasses(), barcodeOf({ issued: '5292' }));
  expect(shown()).not.toContain('Which year');
});

test('a return trip waits for the passenger to pick a direction', async () => {
  await startWithPasses();
  await paste(SAMPLE_EMAIL);
  expect(control('Yes, that’s right')).toBeDisabled();
});

test('the way home, with its connection, fills in the route', async () => {
  await startWithPasses();
  await paste(SAMPLE_EMAIL);
  await tap('Madeira to London', 'Lisbon to London', 'Yes, that’s right', 'One booking');
  await passenger.next();
  await passenger.next();
  expect(shown()).toContain('TP 1366 · Madeira to London · 27 Oct 2026');
});

test('a second pass adds a connection', async () => {
  const phone = await startWithPasses();
  await choosePicture(phone, barcodeOf());
  await tap('Add another pass');
  await choosePicture(phone, barcodeOf({ from: 'LIS', to: 'FNC', number: '1691' }));
  await tap('London to Lisbon', 'Yes, in 2026');
  expect(shown()).toContain('TP 1363 · London to Madeira');
});

test('a second pass adds a passenger', async () => {
  const phone = await startWithPasses();
  await choosePicture(phone, barcodeOf());
  await tap('Add another pass');
  await choosePicture(phone, barcodeOf({ name: 'HALE/TOM' }));
  await tap('Yes, in 2026');
  await finishAsDelay();
  expect(shown()).toContain('for 2 passengers');
});

test('an airline that we do not know is left to type', async () => {
  await confirmPicture({ airline: 'ZZ' });
  expect(screen.getByLabelText('Airline')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Flight number')).toHaveDisplayValue('ZZ 1363');
});

test('a brand of several companies still asks which one flew', async () => {
  await confirmPicture({ airline: 'FR' });
  expect(control(/Malta Air/)).not.toBeChecked();
});

test('correcting by hand opens the route, filled in', async () => {
  await choosePicture(await startWithPasses(), barcodeOf());
  await tap('Correct or add by typing');
  expect(shown()).toMatch(/Where did you fly\?.*London.*Lisbon/s);
});

test('going back from the pass keeps what had been typed', async () => {
  await openApp();
  await passenger.enterRoute('MAD', 'FRA');
  await tap('Use my boarding pass or booking', 'Back');
  expect(shown()).toContain('Madrid');
});

test('the name and reference are offered for checking', async () => {
  await confirmPicture();
  await finishAsDelay();
  await tap('Create claim');
  expect(screen.getByLabelText('Your full name')).toHaveDisplayValue('Nora Hale');
  expect(screen.getByLabelText('Booking reference')).toHaveDisplayValue('K7QX2M');
  expect(shown()).toContain('check each one');
});

test('the letter has the name as the passenger corrected it', async () => {
  await confirmPicture();
  await finishAsDelay();
  await tap('Create claim');
  await type('Your full name', 'Nóra Hale');
  await tap('No', 'Save claim', 'Read the letter');
  expect(shown()).toContain('Nóra Hale');
});

describe('the file', () => {
  const savedClaimOn = async phone =>
    Object.values(await phone.services.storage.readAll()).find(text => text.includes('"matter"'));

  test('becomes the claim’s boarding pass, although the app was stopped on the way', async () => {
    const phone = await confirmPicture();
    await restart(phone);
    await tap('Check a flight');
    await finishAsDelay();
    await tap('Create claim', 'No', 'Save claim');
    await restart(phone);
    expect(await savedClaimOn(phone)).toContain('"BOARDING_PASS"');
    expect((await phone.services.attachments.sizes()).size).toBe(1);
  });

  test('becomes the booking confirmation when it has no barcode', async () => {
    const phone = await startWithPasses();
    await choosePdf(phone, { text: 'Flight TP1363 LHR-LIS 20 Oct 2026' });
    await tap('Yes, that’s right');
    await finishAsDelay();
    await passenger.createClaim();
    expect(await savedClaimOn(phone)).toContain('"BOOKING"');
  });

  test('is removed when the check is discarded', async () => {
    const phone = await confirmPicture();
    await tap(/^Close/, 'Leave');
    expect((await phone.services.attachments.sizes()).size).toBe(0);
  });

  test('is removed when the passenger takes a different pass', async () => {
    const phone = await startWithPasses();
    await choosePicture(phone, barcodeOf());
    await tap('Use a different pass instead');
    expect((await phone.services.attachments.sizes()).size).toBe(0);
  });
});
