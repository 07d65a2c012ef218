import { buildClaim } from '../../dev/samples/buildClaim';
import { SimulatedFault } from '../../dev/standIns/faults';
import { control, shown, tap } from '../support/app';
import {
  alert,
  backupOf,
  chooseFile,
  claimWithMeal,
  exportFile,
  importFile,
  openWith,
  PHOTO,
  ROUTE,
  savedClaims,
  savedPhotos,
  sent,
} from './support';

const claim = sent(claimWithMeal());
const file = backupOf(claim);
const edited = fields => JSON.stringify({ ...JSON.parse(file), ...fields });
const indented = gap => JSON.stringify(JSON.parse(file), null, gap);
const endless = { ...claim, details: { ...claim.details, address: 'x'.repeat(2_100_000) } };

const NOT_A_BACKUP = /isn’t a Landed Late backup/;
const DAMAGED = /is damaged, so nothing was imported/;

test.each([
  ['an empty file', '', NOT_A_BACKUP],
  ['a PDF', '%PDF-1.7', NOT_A_BACKUP],
  ['another app’s JSON', '{"app":"other","format":1}', NOT_A_BACKUP],
  ['a cut-off backup', file.slice(0, -200), /cut off/],
  ['a newer backup', edited({ format: 3, claims: 'unknown' }), /newer version/],
  ['one damaged claim among good ones', edited({ claims: [claim, { id: 'x' }] }), DAMAGED],
  ['the same claim twice', edited({ claims: [claim, claim] }), DAMAGED],
  ['a claim too long for the phone to read back', edited({ claims: [endless] }), DAMAGED],
  [
    'an instant with half an offset',
    file.replace(claim.events[0].at, '2027-01-05T12:00:00+01'),
    DAMAGED,
  ],
  ['the year 9999', file.replace('"on":"2027', '"on":"9999'), DAMAGED],
  ['an unknown airport', file.replaceAll('"MAD"', '"ZZZ"'), DAMAGED],
  ['markup in place of a photo', edited({ receipts: { 'meal.jpg': '"><b>AAA' } }), DAMAGED],
  ['a photo with padding inside it', edited({ receipts: { 'meal.jpg': 'AA==AAAA' } }), DAMAGED],
  ['a photo named outside its folder', edited({ receipts: { '../meal.jpg': PHOTO } }), DAMAGED],
])('%s is refused with its cause', async (_, text, cause) => {
  const phone = await openWith([]);

  await chooseFile(phone, { text });

  expect(alert()).toHaveTextContent(cause);
  expect(await phone.services.storage.readAll()).toEqual({});
  expect(await savedPhotos(phone)).toEqual([]);
});

test.each([
  ['a file over 100 MB is refused without being read', 100_000_001, /over 100 MB/],
  ['a file that the phone cannot read is reported', 1000, /couldn’t be read/],
])('%s', async (_, bytes, cause) => {
  const phone = await openWith([]);
  const readText = () => Promise.reject(new SimulatedFault('I/O error'));
  jest.spyOn(phone.services.files, 'pick').mockResolvedValue({ bytes, readText });

  await tap('Settings', 'Backup', 'Choose a backup');

  expect(alert()).toHaveTextContent(cause);
});

test.each([
  ['a byte order mark', `\ufeff${file}`],
  ['indentation', indented(4)],
  ['tabs and CRLF', `${indented('\t')}\n`.replace(/\n/g, '\r\n')],
])('a backup saved again with %s still imports', async (_, text) => {
  const phone = await openWith([]);

  await importFile(phone, text);

  expect(await savedClaims(phone)).toEqual([claim]);
});

test('a backup that cannot be written shows an error and shares nothing', async () => {
  const phone = await openWith([claim]);
  jest.spyOn(phone.services.files, 'writeForSharing').mockRejectedValue(new SimulatedFault('Full'));

  await exportFile(phone);

  expect(alert()).toHaveTextContent(/The backup couldn’t be made/);
  expect(phone.sharedFiles()).toEqual([]);
});

describe('claims that are too large for one backup', () => {
  const { costs, attachments } = claimWithMeal(['other.jpg']);
  const other = buildClaim({ to: 'CDG' }, { costs, attachments });

  /** 80 MB of photos make 107 MB of text. */
  async function exportTooMuch() {
    const phone = await openWith([claim, other]);
    const sizes = new Map(['meal.jpg', 'other.jpg'].map(name => [name, 40_000_000]));
    jest.spyOn(phone.services.receipts, 'sizes').mockResolvedValue(sizes);
    await exportFile(phone);
    return phone;
  }

  test('bring the question which to take, and no file', async () => {
    const phone = await exportTooMuch();

    expect(shown()).toContain('Choose at least one claim');
    expect(phone.sharedFiles()).toEqual([]);
  });

  test('cannot all be chosen', async () => {
    await exportTooMuch();

    await tap(ROUTE, 'Madrid to Paris');

    expect(shown()).toContain('107 MB is too much for one file');
    expect(control('Export claims')).toBeDisabled();
  });

  test('are exported as chosen, each with only its own photos', async () => {
    const phone = await exportTooMuch();

    await tap('Madrid to Paris', 'Export claims');

    const { claims, receipts } = JSON.parse(phone.sharedFiles()[0].content);
    expect({ claims, receipts }).toEqual({ claims: [other], receipts: { 'other.jpg': PHOTO } });
  });

  test('go into files of different names, so that one is not saved over the other', async () => {
    const phone = await exportTooMuch();

    await tap(ROUTE, 'Export claims');
    jest.spyOn(phone.services.clock, 'now').mockReturnValue(new Date('2027-01-08T10:00:20'));
    await tap(ROUTE, 'Madrid to Paris', 'Export claims');

    expect(phone.sharedFiles().map(({ name }) => name)).toEqual([
      'Landed-Late-2027-01-08-100000.json',
      'Landed-Late-2027-01-08-100020.json',
    ]);
  });
});
