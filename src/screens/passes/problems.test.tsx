import { screen } from '@testing-library/react-native';
import { zipSync } from 'fflate';
import { barcodeOf, walletFileOf } from '../../../dev/samples/passes';
import { toBase64 } from '../../../dev/standIns/bytes';
import { shown, tap } from '../../../test/support/app';
import {
  chooseFile,
  choosePdf,
  choosePicture,
  paste,
  startWithPasses,
} from '../../../test/support/passes';

const chooseBytes = bytes => phone => chooseFile(phone, { base64: toBase64(bytes) });

test.each([
  ['a picture without a barcode', 'no barcode', phone => choosePicture(phone)],
  ['another kind of barcode', 'not a boarding pass', phone => choosePicture(phone, 'hello')],
  ['a PDF without a flight', 'no flight', phone => choosePdf(phone, { text: 'Invoice' })],
  ['a locked PDF', 'password', phone => choosePdf(phone, { problem: 'LOCKED' })],
  ['a silent reader', 'didn’t answer', phone => choosePdf(phone, { problem: 'NO_ANSWER' })],
  ['a huge file', 'over 10 MB', phone => chooseFile(phone, { text: '%PDF-', bytes: 2e9 })],
  ['an email file', 'kind of file', phone => chooseFile(phone, { text: 'MIME-Version: 1.0' })],
  ['half a Wallet file', 'damaged', chooseBytes(walletFileOf({}).slice(0, 40))],
  ['a zip bomb', 'unpacks to far more', chooseBytes(zipSync({ 'pass.json': new Uint8Array(1e6) }))],
  ['text without a flight', 'no flight', () => paste('See you soon')],
  ['very long text', 'too long', () => paste('x'.repeat(50_001))],
])('%s is turned down with "%s", and nothing is kept', async (_, cause, choose) => {
  const phone = await startWithPasses();
  await choose(phone);
  expect(screen.getByRole('alert')).toHaveTextContent(new RegExp(cause));
  expect((await phone.services.attachments.sizes()).size).toBe(0);
});

test('a camera that is not allowed says where to allow it', async () => {
  const phone = await startWithPasses();
  phone.setNextPhoto({ status: 'NOT_ALLOWED' });
  await tap('Take a photo');
  expect(shown()).toContain('your phone’s settings');
});

test('a full disk is reported', async () => {
  const phone = await startWithPasses();
  phone.failNextAttachmentWrite();
  await choosePicture(phone, barcodeOf());
  expect(shown()).toContain('free space');
});

test('closing the picker is no problem', async () => {
  await chooseFile(await startWithPasses(), null);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('typing still works after a failure', async () => {
  await choosePicture(await startWithPasses());
  await tap('Type the flight instead');
  expect(shown()).toContain('Where did you fly?');
});
