import { buildClaim } from '../../../dev/samples/buildClaim';
import { openClaim, restart, shown, tap } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';
import { decode } from '../../store/savedFormat';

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

test('the offer outlasts the app being stopped', async () => {
  const phone = await sendTheFirstLetter();

  await restart(phone);
  await tap('Madrid to Frankfurt');

  expect(shown()).toContain(OFFER);
});

test('a declined offer does not come back with the next launch', async () => {
  const phone = await sendTheFirstLetter();
  await tap('Not now');

  await restart(phone);
  await tap('Madrid to Frankfurt');

  expect(shown()).not.toContain(OFFER);
});

test('a deleted claim leaves no offer behind', async () => {
  const phone = await sendTheFirstLetter();

  await tap('More actions', 'Delete claim', 'Delete');

  expect(decode(await phone.services.storage.readAll()).backupOffers).toEqual([]);
});
