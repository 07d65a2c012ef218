import { buildClaim } from '../../../dev/samples/buildClaim';
import { barcodeOf, walletFileOf } from '../../../dev/samples/passes';
import { fileHolding } from '../../../dev/standIns/bytes';
import {
  launch,
  onPhone,
  openApp,
  openClaim,
  phoneWith,
  shown,
  tap,
} from '../../../test/support/app';

const walletPass = changes =>
  fileHolding(walletFileOf({ barcode: { message: barcodeOf(changes) } }));

test('a pass that starts the app is read', async () => {
  const phone = await phoneWith();
  phone.shareWithApp(walletPass());
  await launch(phone);
  expect(shown()).toContain('TP 1363');
});

test('text that is shared over a claim starts a check', async () => {
  const phone = await openClaim(buildClaim());
  await onPhone(() => phone.shareWithApp('Your flight TP1363 LHR-LIS is delayed'));
  expect(shown()).toMatch(/Is this your flight\?.*TP 1363/s);
});

test('a second pass joins the check that is open', async () => {
  const phone = await openApp();
  await onPhone(() => phone.shareWithApp(walletPass()));
  await tap('Yes, in 2026');
  await onPhone(() => phone.shareWithApp(walletPass({ name: 'HALE/TOM' })));
  expect(shown()).toContain('Nora Hale and Tom Hale');
});

test('a shared file that cannot be used says why, beside the other sources', async () => {
  const phone = await openApp();
  await onPhone(() => phone.shareWithApp(fileHolding(new Uint8Array(1), 2e9)));
  expect(shown()).toMatch(/Choose a picture.*over 10 MB/s);
});

test('a shared file is not read again on coming back to it', async () => {
  const phone = await openApp();
  await onPhone(() => phone.shareWithApp(walletPass()));
  await tap('Back', 'Use my boarding pass or booking');
  expect(shown()).not.toContain('couldn’t open');
});
