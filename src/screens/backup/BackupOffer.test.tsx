import { buildClaim } from '../../../dev/samples/buildClaim';
import { openClaim, shown, tap } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';

const OFFER = 'Save a backup';

async function sendTheFirstLetter() {
  const phone = await openClaim(buildClaim());
  await passenger.markSent();
  return phone;
}

test('a claim that has not been sent offers no backup', async () => {
  await openClaim(buildClaim());

  expect(shown()).not.toContain(OFFER);
});

test('once it is sent, a backup is two taps away', async () => {
  const phone = await sendTheFirstLetter();

  await tap(OFFER, 'Export claims');

  expect(phone.sharedFiles()).toMatchObject([{ mimeType: 'application/zip' }]);
});

test.each([
  ['taken', [OFFER, 'Export claims', 'Back']],
  ['declined', ['Not now']],
])('the offer goes once it is %s', async (_, taps) => {
  await sendTheFirstLetter();

  await tap(...taps);

  expect(shown()).not.toContain(OFFER);
});
