import { buildClaim, carrier, withHistory } from '../../../dev/samples/buildClaim';
import { SimulatedFault } from '../../../dev/standIns/faults';
import { badge, openClaim, shown, tap } from '../../../test/support/app';
import { giveAddress } from '../../../test/support/pursuing';

const draft = buildClaim();
const withEmail = { ...draft, contact: { ...draft.contact, email: 'claims@airline.example' } };
const WHOLE_LETTER = /K7XQ2M[^]*€250[^]*not legal advice/;

async function openDemand(claim = draft) {
  const phone = await openClaim(claim);
  await tap('Read the letter');
  return phone;
}

test('Copy takes the whole letter and says so', async () => {
  const phone = await openDemand();

  await tap('Copy');

  expect(phone.copiedTexts()).toEqual([expect.stringMatching(WHOLE_LETTER)]);
  expect(shown()).toContain('Copied.');
});

test('Share offers the letter as text, offline too', async () => {
  const phone = await openDemand();
  phone.setOnline(false);

  await tap('Share');

  expect(phone.sharedTexts()).toEqual([
    { subject: expect.stringContaining('IB 1331'), text: expect.stringMatching(WHOLE_LETTER) },
  ]);
});

test('the PDF is named after the letter, the flight and its day', async () => {
  const phone = await openDemand();

  await tap('PDF');

  expect(phone.sharedFiles()).toMatchObject([
    { name: 'Demand-letter-IB-1331-2026-11-14.pdf', mimeType: 'application/pdf' },
  ]);
});

test('a PDF that cannot be made is reported', async () => {
  const phone = await openDemand();
  jest.spyOn(phone.services.pdf, 'make').mockRejectedValue(new SimulatedFault('disk full'));

  await tap('PDF');

  expect(shown()).toContain('The PDF couldn’t be made');
});

test('no way of sending marks the claim as sent', async () => {
  await openDemand();

  await tap('Copy', 'Email', 'Not yet', 'Share', 'Not yet', 'PDF', 'Not yet', 'Back');

  expect(badge()).toBe('Draft');
});

describe('email', () => {
  test('opens with the recipient, the subject and the whole letter', async () => {
    const phone = await openDemand(withEmail);

    await tap('Email');

    const { pathname, searchParams } = new URL(phone.mailLinks()[0]);
    expect(pathname).toBe('claims@airline.example');
    expect(searchParams.get('subject')).toContain('IB 1331');
    expect(searchParams.get('body')).toMatch(WHOLE_LETTER);
  });

  test('with no known address leaves the recipient empty and says so', async () => {
    const phone = await openDemand();

    await tap('Email');

    expect(phone.mailLinks()[0]).toMatch(/^mailto:\?subject=/);
    expect(shown()).toContain('the recipient is left for you to fill in');
  });

  test('with no mail app falls back to the share sheet', async () => {
    const phone = await openDemand();
    phone.setMailApp(false);

    await tap('Email');

    expect(phone.sharedTexts()[0].text).toMatch(WHOLE_LETTER);
  });

  test('needs a connection', async () => {
    const phone = await openDemand();
    phone.setOnline(false);

    await tap('Email');

    expect(shown()).toContain('Needs connection');
    expect(phone.mailLinks()).toEqual([]);
  });

  test('is advised against when the airline refuses it', async () => {
    await openDemand(buildClaim({ airline: carrier('AY') }));

    expect(shown()).toContain('This airline doesn’t take claims by email. Use its form first.');
  });

  test('from the claim carries the letter that the next step calls for', async () => {
    const phone = await openClaim(withHistory(withEmail, ['2026-12-01', 'DEMAND']));

    await tap('Email the airline');

    expect(new URL(phone.mailLinks()[0]).searchParams.get('subject')).toMatch(/final notice/i);
  });

  test('never addresses a complaint to the airline', async () => {
    const phone = await openClaim(withHistory(withEmail, ['2026-12-01', 'DEMAND']));

    await tap('Letters', 'Complaint');
    await giveAddress();
    await tap('Email');

    expect(phone.mailLinks()[0]).toMatch(/^mailto:\?subject=/);
  });
});
