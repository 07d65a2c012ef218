import format1 from './frozen/backup-1.json';
import { buildClaim } from '../../dev/samples/buildClaim';
import { fileHolding } from '../../dev/standIns/bytes';
import { SimulatedFault } from '../../dev/standIns/faults';
import { control, shown, tap } from '../support/app';
import { backupFiles, filesIn, zipOf } from '../support/backups';
import {
  alert,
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
const files = backupFiles([claim]);
const CLAIM_FILE = `claim-${claim.id}.json`;
const withIndex = fields =>
  zipOf({
    ...files,
    'backup.json': JSON.stringify({ ...JSON.parse(files['backup.json']), ...fields }),
  });
const withClaim = (from, to) =>
  zipOf({ ...files, [CLAIM_FILE]: files[CLAIM_FILE].replaceAll(from, to) });
const withTexts = change =>
  zipOf({
    ...files,
    'backup.json': change(files['backup.json']),
    [CLAIM_FILE]: change(files[CLAIM_FILE]),
  });
const oldWith = fields => ({ text: JSON.stringify({ ...format1, ...fields }) });
const [oldClaim] = format1.claims;

const NOT_A_BACKUP = /isn’t a Landed Late backup/;
const DAMAGED = /is damaged, so nothing was imported/;

test.each([
  ['an empty file', { text: '' }, NOT_A_BACKUP],
  ['a PDF', { text: '%PDF-1.7' }, NOT_A_BACKUP],
  ['another app’s JSON', { text: '{"app":"other","format":1}' }, NOT_A_BACKUP],
  ['a zip of photos', zipOf({ 'beach.jpg': PHOTO }), NOT_A_BACKUP],
  ['another app’s zip', withIndex({ app: 'other' }), NOT_A_BACKUP],
  ['the index of an unzipped backup', { text: files['backup.json'] }, /only one part/],
  ['a claim of an unzipped backup', { text: files[CLAIM_FILE] }, /only one part/],
  ['a cut-off backup', { base64: zipOf(files).base64.slice(0, -200) }, /cut off/],
  ['a newer backup', withIndex({ format: 3, claimIds: 'unknown' }), /newer version/],
  ['a backup with no format', withIndex({ format: null }), DAMAGED],
  ['a backup that has lost a claim', withIndex({ claimIds: [claim.id, 'x'] }), DAMAGED],
  ['a damaged claim', withClaim('"journey"', '"trip"'), DAMAGED],
  ['the same claim twice', withIndex({ claimIds: [claim.id, claim.id] }), DAMAGED],
  [
    'a claim too long for the phone to read back',
    withClaim('"bookingRef":"', `"bookingRef":"${'x'.repeat(2_100_000)}`),
    DAMAGED,
  ],
  [
    'an instant with half an offset',
    withClaim(claim.events[0].at, '2027-01-05T12:00:00+01'),
    DAMAGED,
  ],
  ['the year 9999', withClaim('"on":"2027', '"on":"9999'), DAMAGED],
  ['an unknown airport', withClaim('"MAD"', '"ZZZ"'), DAMAGED],
  ['a document named outside its folder', withClaim('"meal.jpg"', '"../meal.jpg"'), DAMAGED],
  ['format 1, cut off', { text: oldWith({}).text.slice(0, -200) }, /cut off/],
  ['format 1 with a damaged claim', oldWith({ claims: [oldClaim, { id: 'x' }] }), DAMAGED],
  ['format 1 with the same claim twice', oldWith({ claims: [oldClaim, oldClaim] }), DAMAGED],
  ['format 1 with markup for a photo', oldWith({ receipts: { 'meal.jpg': '"><b>AAA' } }), DAMAGED],
  ['format 1 with padding in a photo', oldWith({ receipts: { 'meal.jpg': 'AA==AAAA' } }), DAMAGED],
  ['format 1 with a path for a name', oldWith({ receipts: { '../meal.jpg': PHOTO } }), DAMAGED],
])('%s is refused with its cause', async (_, document, cause) => {
  const phone = await openWith([]);

  await chooseFile(phone, document);

  expect(alert()).toHaveTextContent(cause);
  expect(await phone.services.storage.readAll()).toEqual({});
  expect(await savedPhotos(phone)).toEqual([]);
});

test.each([
  ['a file far over 600 MB is refused without being read', 650_000_001, /over 600 MB/],
  ['a file over 100 MB that is no zip is refused without being read', 100_000_001, NOT_A_BACKUP],
  ['a file that the phone cannot read is reported', 1000, /couldn’t be read/],
])('%s', async (_, bytes, cause) => {
  const phone = await openWith([]);
  const readText = () => Promise.reject(new SimulatedFault('I/O error'));
  jest
    .spyOn(phone.services.files, 'pick')
    .mockResolvedValue({ ...fileHolding(new Uint8Array(), bytes), readText });

  await tap('Settings', 'Backup', 'Choose a backup');

  expect(alert()).toHaveTextContent(cause);
});

const indented = gap => text => JSON.stringify(JSON.parse(text), null, gap);

describe.each([
  ['a byte order mark', text => `\ufeff${text}`],
  ['indentation', indented(4)],
  ['tabs and CRLF', text => `${indented('\t')(text)}\n`.replace(/\n/g, '\r\n')],
])('saved again with %s', (_, change) => {
  test('a backup still imports', async () => {
    const phone = await openWith([]);

    await importFile(phone, withTexts(change));

    expect(await savedClaims(phone)).toEqual([claim]);
  });

  test('a backup of format 1 still imports', async () => {
    const phone = await openWith([]);

    await importFile(phone, { text: change(oldWith({ claims: [oldClaim] }).text) });

    expect(await savedClaims(phone)).toMatchObject([{ details: oldClaim.details }]);
  });
});

test('a backup that a Mac unzipped and zipped again still imports', async () => {
  const phone = await openWith([]);
  const inAFolder = Object.entries(files).flatMap(([name, file]) => [
    [`Landed Late/${name}`, file],
    [`__MACOSX/Landed Late/._${name}`, 'AAAA'],
  ]);

  await importFile(phone, zipOf(Object.fromEntries(inAFolder)));

  expect(await savedClaims(phone)).toEqual([claim]);
  expect(await phone.services.attachments.read('meal.jpg')).toBe(PHOTO);
});

test('an instant saved again with an offset is the same instant', async () => {
  const phone = await openWith([]);

  await importFile(phone, withClaim(claim.createdAt, '2026-11-15T04:30:00+05:30'));

  expect(await savedClaims(phone)).toMatchObject([{ createdAt: '2026-11-14T23:00:00.000Z' }]);
});

test('a file in the zip that no claim names is not kept', async () => {
  const phone = await openWith([]);

  await importFile(phone, zipOf({ ...files, 'stray.jpg': PHOTO }));

  expect(await savedPhotos(phone)).toEqual(['meal.jpg']);
});

test('a backup that the phone has no room to unpack says so', async () => {
  const phone = await openWith([]);
  const unpack = () => Promise.reject(new SimulatedFault('No space left'));
  jest
    .spyOn(phone.services.archives, 'open')
    .mockResolvedValue({ value: { entries: [{ path: 'backup.json', bytes: 9 }], unpack } });

  await chooseFile(phone, zipOf(files));

  expect(alert()).toHaveTextContent(/couldn’t be unpacked. Check that your phone has free space/);
});

test.each(['Cancel', 'Import claims'])('after %s, the unpacked files are removed', async button => {
  const phone = await openWith([]);
  const discard = jest.spyOn(phone.services.archives, 'discard');
  await chooseFile(phone, zipOf(files));

  await tap(button);

  expect(discard).toHaveBeenCalledTimes(1);
});

test('a backup that cannot be written shows an error and shares nothing', async () => {
  const phone = await openWith([claim]);
  jest.spyOn(phone.services.archives, 'pack').mockRejectedValue(new SimulatedFault('Full'));

  await exportFile(phone);

  expect(alert()).toHaveTextContent(/The backup couldn’t be made/);
  expect(phone.sharedFiles()).toEqual([]);
});

describe('claims that are too large for one backup', () => {
  const { costs, attachments } = claimWithMeal(['other.jpg']);
  const other = buildClaim({ to: 'CDG' }, { costs, attachments });

  async function exportTooMuch() {
    const phone = await openWith([claim, other]);
    const sizes = new Map(['meal.jpg', 'other.jpg'].map(name => [name, 300_000_000]));
    jest.spyOn(phone.services.attachments, 'sizes').mockResolvedValue(sizes);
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

    expect(shown()).toContain('601 MB is too much for one file');
    expect(control('Export claims')).toBeDisabled();
  });

  test('are exported as chosen, each with only its own photos', async () => {
    const phone = await exportTooMuch();

    await tap('Madrid to Paris', 'Export claims');

    expect(filesIn({ base64: phone.sharedFiles()[0].content })).toEqual(backupFiles([other]));
  });

  test('go into files of different names, so that one is not saved over the other', async () => {
    const phone = await exportTooMuch();

    await tap(ROUTE, 'Export claims');
    jest.spyOn(phone.services.clock, 'now').mockReturnValue(new Date('2027-01-08T10:00:20'));
    await tap(ROUTE, 'Madrid to Paris', 'Export claims');

    expect(phone.sharedFiles().map(({ name }) => name)).toEqual([
      'Landed-Late-2027-01-08-100000.zip',
      'Landed-Late-2027-01-08-100020.zip',
    ]);
  });
});
