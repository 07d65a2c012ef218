import { buildClaim } from '../../../dev/samples/buildClaim';
import {
  alert,
  claimWithMeal,
  PHOTO,
  savedClaims,
  savedPhotos,
  sent,
  tapInHaste,
} from '../../../test/faults/support';
import { control, openClaim, restart, shown, tap, type } from '../../../test/support/app';
import { zipOf } from '../../../test/support/backups';
import { addDocument, captionsInPdf, pdfOn, pickFile } from '../../../test/support/documents';

const CAMERA_ORIGINAL = btoa(`\xff\xd8\xff${'x'.repeat(900_000)}`);
const WEBP = btoa('RIFF....WEBP');
const GIF = btoa('GIF89a');

async function startAdding(claim = buildClaim()) {
  const phone = await openClaim(claim);
  await tap('Documents', 'Boarding pass');
  return phone;
}

async function keptContent(phone) {
  const [name] = await savedPhotos(phone);
  return phone.services.attachments.read(name);
}

test('a file over 10 MB is refused by its size', async () => {
  const phone = await startAdding();
  phone.setNextFile({ base64: pdfOn(phone), bytes: 10_000_001 });

  await tap('Choose a PDF or file');

  expect(alert()).toHaveTextContent(/That file is over 10 MB/);
  expect(await savedPhotos(phone)).toEqual([]);
});

test.each([
  ['an email', btoa('From: airline')],
  ['a Word file', zipOf({ 'word/document.xml': 'AAAA' }).base64],
  ['an empty file', ''],
])('%s is refused, with what to do instead', async (_, base64) => {
  const phone = await startAdding();

  await pickFile(phone, base64);

  expect(alert()).toHaveTextContent(/Save it as a PDF, or add a screenshot/);
  expect(await savedPhotos(phone)).toEqual([]);
});

test.each([
  ['a camera’s original', CAMERA_ORIGINAL],
  ['a WebP picture', WEBP],
])('%s is kept as the reader redraws it', async (_, base64) => {
  const phone = await startAdding();
  phone.setFileContents(base64, {});

  await pickFile(phone, base64);

  expect(await keptContent(phone)).toBe(PHOTO);
});

test('a GIF from the photo library is kept as the reader redraws it', async () => {
  const phone = await startAdding();
  phone.setFileContents(GIF, {});
  phone.setNextPhoto({ status: 'PICKED', base64: GIF });

  await tap('Choose a photo');

  expect(await keptContent(phone)).toBe(PHOTO);
});

test('a library picture that the phone cannot draw is refused for its type', async () => {
  const phone = await startAdding();
  phone.setNextPhoto({ status: 'PICKED', base64: btoa('II* a TIFF') });

  await tap('Choose a photo');

  expect(alert()).toHaveTextContent(/isn’t .* a picture that this phone can read/);
});

test('a large picture is kept as it is when the reader does not answer', async () => {
  const phone = await startAdding();
  phone.setFileContents(CAMERA_ORIGINAL, { problem: 'NO_ANSWER' });

  await pickFile(phone, CAMERA_ORIGINAL);

  expect(await keptContent(phone)).toHaveLength(CAMERA_ORIGINAL.length);
});

test('a PDF added while the reader was silent is shown once it answers', async () => {
  const phone = await openClaim(buildClaim());
  const pdf = pdfOn(phone, { problem: 'NO_ANSWER' });
  await addDocument(phone, 'Boarding pass', pdf);

  phone.setFileContents(pdf, {});
  await tap('Case file');

  expect(captionsInPdf(phone)).toEqual(['Exhibit 1 – Boarding pass']);
});

test('a damaged PDF is kept, and called damaged', async () => {
  const phone = await startAdding();

  await pickFile(phone, pdfOn(phone, { problem: 'DAMAGED' }));

  expect(shown()).toContain('This PDF is damaged, so it is kept');
  expect(await savedPhotos(phone)).toHaveLength(1);
});

test.each([
  ['pass.json', '{}', 'Boarding-pass-IB-1331.pkpass'],
  ['ana.pkpass', 'AAAA', 'Boarding-pass-IB-1331.pkpasses'],
])('a Wallet file that holds %s is shared as what it is', async (entry, content, name) => {
  const phone = await startAdding();
  await pickFile(phone, zipOf({ [entry]: content }).base64);

  await tap('Boarding pass', 'Share this document');

  expect(phone.sharedFiles()).toMatchObject([{ name }]);
});

test('a double tap adds one photo', async () => {
  const phone = await startAdding();

  await tapInHaste('Take a photo', 'Take a photo');

  expect(await savedPhotos(phone)).toHaveLength(1);
});

test.each(['failNextAttachmentWrite', 'failNextWrite'])(
  '%s adds nothing, and says so',
  async fault => {
    const phone = await startAdding();

    phone[fault]();
    await tap('Take a photo');

    expect(alert()).toHaveTextContent(/That couldn’t be added/);
    expect(await savedClaims(phone)).toMatchObject([{ attachments: [] }]);
  },
);

test('a claim with 50 documents takes no more', async () => {
  await startAdding(claimWithMeal(Array.from({ length: 50 }, (_, index) => `${index}.jpg`)));

  expect(shown()).toContain('A claim holds up to 50 documents');
  expect(shown()).not.toContain('Take a photo');
});

test('a document that is on no list goes by its description', async () => {
  await openClaim(buildClaim());
  await tap('Documents', 'Add a document', 'Take a photo');

  await type('Description (optional)', ' Departure board\n');
  await tap('Save');

  expect(control('Departure board')).toHaveAccessibleName('Departure board, Picture');
});

test('a document filed as a receipt belongs to that expense', async () => {
  await openClaim(claimWithMeal([]));

  await tap('Documents', 'Add a document', 'Take a photo', 'Receipt: Meals', 'Save');

  await tap('Back', 'Expenses');
  expect(control('Meals')).toHaveAccessibleName(/1 receipt/);
});

test('the screenshot of a reply survives the app being stopped before it is saved', async () => {
  const phone = await openClaim(sent());
  await tap('Record a reply', 'They refused', 'Technical fault', 'Choose a photo');

  await restart(phone);
  await tap('Finish recording the reply', 'Save', 'Case file');

  expect(captionsInPdf(phone)).toEqual(['Exhibit 1 – Refusal of 8 January 2027']);
});

test('a locked claim takes documents too', async () => {
  await startAdding({ ...buildClaim(), isFreeClaim: false });

  await tap('Take a photo');

  expect(control('Boarding pass')).toHaveAccessibleName('Boarding pass, Picture');
});
