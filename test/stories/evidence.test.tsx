import { screen } from '@testing-library/react-native';
import { buildClaim, cancelled, cost, euros } from '../../dev/samples/buildClaim';
import { alert, exportFile, importFile, ROUTE, sent } from '../faults/support';
import { control, openApp, openClaim, restart, shown, tap, type } from '../support/app';
import { addDocument, captionsInPdf, pdfOn, pickFile } from '../support/documents';

describe('a passenger who proves a contested claim', () => {
  const claim = sent(
    buildClaim({ disruption: cancelled() }, { costs: [cost('HOTEL', euros(138))] }),
  );

  /** The booking, the hotel's bill and the airline's refusal, each added where it comes up. */
  async function gatherDocuments() {
    const phone = await openClaim(claim);
    const booking = pdfOn(phone, { pageCount: 2 });
    await addDocument(phone, 'Booking confirmation', booking);
    await tap('Expenses', 'Hotel', 'Take a photo', 'Save', 'Back');
    await tap('Record a reply', 'They refused', 'Technical fault');
    await pickFile(phone, pdfOn(phone));
    await tap('Save');
    return { phone, booking };
  }

  test('is told what is still lacking', async () => {
    await gatherDocuments();

    await tap('Documents, 2 to add');

    expect(shown()).toMatch(/3 of 5 added.*Boarding pass.*Airline’s message.*On this claim/s);
  });

  test('answers the refusal with a letter that lists its enclosures', async () => {
    await gatherDocuments();

    await tap('Letters', 'Answer to the refusal');

    expect(shown()).toContain('Enclosures:\n- Booking confirmation\n- Receipt: Hotel, €138');
  });

  test('gets them in the PDF of that letter', async () => {
    const { phone } = await gatherDocuments();

    await tap('Letters', 'Answer to the refusal', 'PDF with enclosures');

    expect(captionsInPdf(phone)).toEqual([
      'Enclosure – Booking confirmation (page 1 of 2)',
      'Enclosure – Booking confirmation (page 2 of 2)',
      'Enclosure – Receipt: Hotel, €138',
    ]);
  });

  test('has every page in the case file as a numbered exhibit, also after a restart', async () => {
    const { phone } = await gatherDocuments();
    await restart(phone);

    await tap(ROUTE, 'Case file');

    expect(captionsInPdf(phone)).toEqual([
      'Exhibit 1 – Booking confirmation (page 1 of 2)',
      'Exhibit 1 – Booking confirmation (page 2 of 2)',
      'Exhibit 2 – Receipt: Hotel, €138',
      'Exhibit 3 – Refusal of 8 January 2027',
    ]);
  });

  test('takes them to a new phone, byte for byte', async () => {
    const { phone, booking } = await gatherDocuments();
    await tap('Back');
    const backup = await exportFile(phone);
    await screen.unmount();

    const newPhone = await openApp();
    await importFile(newPhone, backup);
    await tap(ROUTE, 'Documents', 'Booking confirmation', 'Share this document');

    expect(newPhone.sharedFiles()).toMatchObject([{ content: booking }]);
  });
});

describe('a passenger whose booking is a PDF with a password', () => {
  async function addLockedBooking() {
    const phone = await openClaim(buildClaim());
    await tap('Documents', 'Booking confirmation');
    await pickFile(phone, pdfOn(phone, { problem: 'LOCKED' }));
    return phone;
  }

  test('is told so at once', async () => {
    await addLockedBooking();

    expect(shown()).toContain('This PDF is locked with a password');
  });

  test('keeps it all the same', async () => {
    await addLockedBooking();

    await tap('Back');

    expect(control('Booking confirmation')).toHaveAccessibleName(/PDF · Locked/);
  });

  test('gets a case file that lists it, and a warning with the cause', async () => {
    const phone = await addLockedBooking();

    await tap('Back', 'Back', 'Case file');

    expect(phone.sharedFiles()[0].content).toContain(
      'Exhibit 1 – Booking confirmation (not reproduced here)',
    );
    expect(alert()).toHaveTextContent(/Booking confirmation This PDF is locked/);
  });
});

describe('a passenger with something of their own to say', () => {
  const STORY = 'The captain told us that a pump had failed.';
  const IBAN = 'ES91 2100 0418 4502 0005 1332';

  test('pastes it into the airline’s form with their IBAN, and that text is kept as sent', async () => {
    const phone = await openClaim(buildClaim());
    await tap('Read the letter', 'Add your own words');
    await type('Your own words', STORY);
    await tap('Save', 'Add your bank account');
    await type('IBAN', IBAN);

    await tap('Save', 'Copy and open the form', 'Back', 'Yes, I sent it', 'Letter sent');

    expect(phone.copiedTexts()[0]).toMatch(new RegExp(`${STORY}.*${IBAN}`, 's'));
    expect(shown()).toContain(phone.copiedTexts()[0].replaceAll('\n\n', '\n'));
  });

  test('answers an unheard-of reason by quoting it', async () => {
    await openClaim(sent(buildClaim()));
    await tap('Record a reply', 'They refused', 'More reasons', 'Another reason');
    await type('Their reason, in their words', 'Basic fares are not eligible.');
    await tap('Save', 'See if it holds', 'Write your reply to it');
    await type('Your own words', 'It was a public fare.');

    await tap('Save');

    expect(shown()).toMatch(
      /“Basic fares are not eligible.”.*\nIt was a public fare.\nPlease name/,
    );
  });

  test('turns the weather against the airline with what they saw', async () => {
    await openClaim(sent(buildClaim({ reason: 'WEATHER' })));
    await tap('Record a reply', 'They refused', 'Weather', 'Yes', 'Save', 'See if it holds');
    expect(shown()).toContain('It could go either way');

    await tap('Read your answer');

    expect(shown()).toMatch(/arrived sooner was on sale.*METAR/s);
  });
});

describe('a passenger who is asked for a passport', () => {
  async function addPassport() {
    const phone = await openClaim(sent(buildClaim()));
    await tap('Record a reply', 'They want more documents', 'Proof of identity', 'Save');
    await addDocument(phone, 'Proof of identity', pdfOn(phone));
    return phone;
  }

  test('sends it with the answer to that request', async () => {
    const phone = await addPassport();

    await tap('Read the letter', 'PDF with enclosures');

    expect(captionsInPdf(phone)).toEqual(['Enclosure – Proof of identity']);
  });

  test.each([[['Case file']], [['Letters', 'Final notice', 'PDF']]])(
    'does not send it with %s',
    async taps => {
      const phone = await addPassport();

      await tap(...taps);

      expect(captionsInPdf(phone)).toEqual([]);
    },
  );
});
