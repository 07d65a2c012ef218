import escape from 'escape-html';
import { restart, shown, tap, type } from '../support/app';
import { passenger } from '../support/passenger';
import { openWith, ROUTE } from './support';

const TEXTS = [
  ['markup', '<SCRIPT>"A"&\'B\'</P>'],
  ['a mail header', '&bcc=x@example.com?cc=%0A'],
  ['a placeholder', '{{x}}'],
  ['placeholders that the letters use', '{{date}}{{flight}}{{sum}}'],
  ['a nested text', '$t(a)$t(common.yes)'],
  ['replacement patterns', "$&$1$`$'$$"],
  ['non-Latin names', '山田ИВАНمحمدΣΟΦΙΑ😀'],
];

const IN_THE_DEMAND = ['AL', 'ME', 'CO', 'AD', 'TO', 'CN', 'EX'];

/** Types the text into every free field, each time after two letters that stand for the field. */
async function claimFullOf(text) {
  const phone = await openWith([]);
  await passenger.enterRoute('MAD', 'FRA');
  await tap('Next', 'My airline isn’t listed');
  await type('Airline’s name', `AL${text}`);
  await type('Airline’s code', 'ZZ');
  await passenger.search('Airline’s home country', 'Spain');
  await tap('Use this airline');
  await type('Flight number', 'ZZ123');
  await passenger.pickDay('Day it was due to leave', '2026-11-14');
  await tap('Next', 'It was cancelled', 'Next');
  await type('Days of notice', '0');
  await tap('No, nothing was offered', 'Next');
  await passenger.finishCheck({ passengers: 2 });
  await passenger.createClaim({ name: `ME${text}`, bookingRef: `BR${text}` });

  await tap('More actions', 'Edit details');
  await type('Passenger 2 (optional)', `CO${text}`);
  await type('Your postal address (optional)', `AD${text}`);
  await type('Airline’s address (optional)', `TO${text}`);
  await type('Airline’s case number (optional)', `CN${text}`);
  await type('Airline’s email (optional)', 'a?cc=b&bcc=c@example.com');
  await tap('Save changes', 'Expenses', 'Add an expense', 'Meals', 'Take a photo');
  await type('Amount', '12.50');
  await type('Description (optional)', `EX${text}`);
  await tap('Save');
  await restart(phone);
  await tap(ROUTE);
  return phone;
}

/** Sends the demand every way, records a refusal in these words, and shares the case file. */
async function sendEverything(phone, note) {
  await tap('Read the letter', 'Copy', 'Email', 'PDF');
  await passenger.markSent();
  await tap('Record a reply', 'They refused', 'Technical fault');
  await type('Their words (optional)', note);
  await tap('Save', 'Case file');
  const [pdf, caseFile] = phone.sharedFiles();
  return {
    copied: phone.copiedTexts()[0],
    mail: readMailLink(phone.mailLinks()[0]),
    pdf,
    caseFile,
  };
}

function readMailLink(link) {
  const [address, ...fields] = link.split(/[?&]/);
  const headers = fields.map(field => field.split('=').map(decodeURIComponent));
  return { to: decodeURIComponent(address), ...Object.fromEntries(headers) };
}

test.each(TEXTS)('%s in every field leaves the app as plain text', async (_, text) => {
  const phone = await claimFullOf(text);

  const { copied, mail, pdf, caseFile } = await sendEverything(phone, `NO${text}`);

  for (const typed of [...IN_THE_DEMAND.map(field => field + text), `BR${text.toUpperCase()}`]) {
    expect(copied).toContain(typed);
    expect(mail.body).toContain(typed);
    expect(pdf.content).toContain(escape(typed));
    expect(caseFile.content).toContain(escape(typed));
  }
  expect(caseFile.content).toContain(escape(`NO${text}`));
  expect(pdf.content + caseFile.content).not.toMatch(/<script/i);
  expect(Object.keys(mail)).toEqual(['to', 'subject', 'body']);
  expect([pdf.name, caseFile.name]).toEqual([
    'Demand-letter-ZZ-123-2026-11-14.pdf',
    'Case-file-ZZ-123-2026-11-14.pdf',
  ]);
});

test('line breaks stay in addresses and notes, and become spaces everywhere else', async () => {
  const phone = await claimFullOf('one\r\nBcc: two');

  const { copied, mail, caseFile } = await sendEverything(phone, 'NOone\ntwo');

  for (const field of ['AD', 'TO']) expect(copied).toContain(`${field}one\nBcc: two`);
  for (const field of ['AL', 'ME', 'CO', 'CN', 'EX'])
    expect(copied).toContain(`${field}one Bcc: two`);
  expect(mail.subject).not.toMatch(/[\r\n]/);
  expect(caseFile.content).toContain('NOone<br>two');
});

test('an email address with a second recipient is not accepted', async () => {
  const phone = await claimFullOf('');
  const before = await phone.services.storage.readAll();
  await tap('More actions', 'Edit details', 'Change the address or email');

  await type('Airline’s email (optional)', 'a@example.com&bcc=b@example.com');
  await tap('Save changes');

  expect(shown()).toContain('Enter one email address');
  expect(await phone.services.storage.readAll()).toEqual(before);
});

test('a flight number, which names the files, cannot hold a path', async () => {
  await openWith([]);
  await passenger.enterRoute('MAD', 'FRA');
  await tap('Next');

  await passenger.enterFlight({ number: '../IB1' });

  expect(shown()).toContain('A flight number is the airline’s code');
});
