import { buildClaim } from '../../../dev/samples/buildClaim';
import { alert, savedPhotos, stopAt, tapInHaste } from '../../../test/faults/support';
import { control, openClaim, shown, tap, type } from '../../../test/support/app';
import { addDocument, captionsInPdf, pdfOn } from '../../../test/support/documents';

const TO_THE_BOOKING = ['Documents', 'Booking confirmation'];
const DELETE = ['Delete this document', 'Delete document'];

async function openWithBooking(contents = {}) {
  const phone = await openClaim(buildClaim());
  await addDocument(phone, 'Booking confirmation', pdfOn(phone, contents));
  return phone;
}

test('a document opens in the phone’s own viewer', async () => {
  const phone = await openWithBooking();

  await tap(...TO_THE_BOOKING, 'Open in full');

  expect(phone.viewedFiles()).toMatchObject([
    { name: 'Booking-confirmation-IB-1331.pdf', mimeType: 'application/pdf' },
  ]);
});

test('a phone with no viewer for it says so', async () => {
  const phone = await openWithBooking();
  jest.spyOn(phone.services.sharing, 'viewFile').mockResolvedValue(false);

  await tap(...TO_THE_BOOKING, 'Open in full');

  expect(alert()).toHaveTextContent(/No app on this phone opens this kind of file/);
});

test('a deleted document leaves no file behind', async () => {
  const phone = await openWithBooking();

  await tap(...TO_THE_BOOKING, ...DELETE);

  expect(await savedPhotos(phone)).toEqual([]);
});

test('a deleted document is asked for again', async () => {
  await openWithBooking();

  await tap(...TO_THE_BOOKING, ...DELETE, 'Back');

  expect(control('Documents')).toHaveAccessibleName('Documents, 3 to add');
});

test.each([
  ['letters', ['Read the letter', 'PDF']],
  ['the case file', ['Case file']],
])('a private document stays out of %s', async (_, taps) => {
  const phone = await openWithBooking();
  await tap(...TO_THE_BOOKING, 'Edit its details', 'No', 'Save', 'Back');

  await tap(...taps);

  expect(phone.sharedFiles()[0].content).not.toMatch(/Booking confirmation|<img/);
});

test('markup in a description stays text', async () => {
  const phone = await openWithBooking();
  await tap(...TO_THE_BOOKING, 'Edit its details');
  await type('Description (optional)', '<b>{{label}} $t(common.no)');

  await tap('Save', 'Back', 'Case file');

  expect(captionsInPdf(phone)).toEqual([
    'Exhibit 1 – Booking confirmation: &lt;b&gt;{{label}} $t(common.no)',
  ]);
});

test('a case file that takes a while says that it is coming', async () => {
  const phone = await openWithBooking();
  stopAt(phone.services.reader, 'draw');

  await tapInHaste('Case file');

  expect(alert()).toHaveTextContent(/Making the PDF/);
});

test('a letter can be had without its enclosures', async () => {
  const phone = await openWithBooking();

  await tap('Read the letter', 'PDF of the letter alone');

  expect(captionsInPdf(phone)).toEqual([]);
});

describe('a PDF of 45 pages', () => {
  test('is cut to 20 in the case file, which says so', async () => {
    const phone = await openWithBooking({ pageCount: 45 });

    await tap('Case file');

    expect(captionsInPdf(phone)).toHaveLength(20);
    expect(phone.sharedFiles()[0].content).toContain('(first 20 of 45 pages)');
  });

  test('is pointed out before the letter is sent', async () => {
    await openWithBooking({ pageCount: 45 });

    await tap('Read the letter');

    expect(shown()).toContain('show only its first 20 pages');
  });
});

describe('a letter that was sent', () => {
  const SEND = ['Mark as sent', 'Save'];
  const OPEN_AS_SENT = ['Letters', /, Sent /];

  test('does not gain a document that was added later', async () => {
    const phone = await openWithBooking();
    await tap(...SEND);
    await addDocument(phone, 'Boarding pass', pdfOn(phone));

    await tap(...OPEN_AS_SENT, 'PDF');

    expect(captionsInPdf(phone)).toEqual(['Enclosure – Booking confirmation']);
  });

  test('is shared again without a document that has been made private', async () => {
    const phone = await openWithBooking();
    await tap(...SEND, ...TO_THE_BOOKING, 'Edit its details', 'No', 'Save', 'Back');

    await tap(...OPEN_AS_SENT, 'PDF');

    expect(captionsInPdf(phone)).toEqual([]);
  });

  test('says that one of its documents has been deleted', async () => {
    await openWithBooking();
    await tap(...SEND, ...TO_THE_BOOKING, ...DELETE, 'Back');

    await tap(...OPEN_AS_SENT);

    expect(shown()).toContain('1 document that this letter lists has since been deleted');
  });
});
