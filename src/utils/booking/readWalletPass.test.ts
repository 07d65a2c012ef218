import { strToU8, zipSync } from 'fflate';
import { barcodeOf, walletFileOf } from '../../../dev/samples/passes';
import { openWalletFile, readWalletPass } from './readWalletPass';

const TODAY = '2026-12-01';
const barcode = { message: barcodeOf() };
const read = pass => readWalletPass(walletFileOf(pass), TODAY);
const readFiles = files => readWalletPass(zipSync(files), TODAY);
const problemWith = bytes => openWalletFile(bytes, TODAY).problem;

const faceWith = (values, transitType = 'PKTransitTypeAir') => ({
  transitType,
  primaryFields: [
    { key: 'a', label: 'London', value: 'LHR' },
    { key: 'b', label: 'Lisbon', value: 'LIS' },
  ],
  auxiliaryFields: Object.entries(values).map(([label, value]) => ({ key: 'c', label, value })),
});

test.each([{ barcode }, { barcodes: [{ message: 'lounge' }, barcode] }])(
  'the flight comes from the barcode in %j',
  pass => {
    expect(read(pass).legs).toMatchObject([{ from: 'LHR', to: 'LIS', number: '1363' }]);
  },
);

test('the pass’s own date gives the year, but not the day', () => {
  const [leg] = read({ barcode, relevantDate: '2023-10-21T00:20+02:00' }).legs;
  expect(leg).toMatchObject({ date: '2023-10-20', yearAssumed: false });
});

test('the printed name restores what the barcode lost', () => {
  const pass = {
    barcode: { message: barcodeOf({ name: 'SCHOENBERGER/MAXIMILIAN' }) },
    boardingPass: faceWith({ Passagier: 'Schönberger, Maximilian' }),
  };
  expect(read(pass).name).toBe('Maximilian Schönberger');
});

test('the operator comes from the printed fields', () => {
  const pass = { barcode, boardingPass: faceWith({ 'Operated by': 'Portugália' }) };
  expect(read(pass).legs[0].operatedBy).toBe('Portugália');
});

test('a pass without a flight in its barcode is read from its fields', () => {
  const fields = { Vol: 'TP 1363', Date: '20 oct. 2026', Passager: 'Nora Hale', PNR: 'K7QX2M' };
  expect(read({ boardingPass: faceWith(fields) })).toMatchObject({
    name: 'Nora Hale',
    bookingReference: 'K7QX2M',
    legs: [{ from: 'LHR', to: 'LIS', airline: 'TP', number: '1363', date: '2026-10-20' }],
  });
});

test('semantic tags outweigh the fields', () => {
  const semantics = {
    airlineCode: 'BA',
    flightNumber: 502,
    departureAirportCode: 'LGW',
    originalDepartureDate: '2026-10-19T23:30+01:00',
  };
  expect(read({ semantics, boardingPass: faceWith({ Date: '20OCT26' }) }).legs).toMatchObject([
    { from: 'LGW', to: 'LIS', airline: 'BA', number: '502', date: '2026-10-19' },
  ]);
});

test('a bundle gives each passenger and each flight once', () => {
  const passOf = changes => walletFileOf({ barcode: { message: barcodeOf(changes) } });
  const booking = readFiles({
    '1.pkpass': passOf({}),
    '2.pkpass': passOf({ name: 'HALE/TOM' }),
    '3.pkpass': passOf({ from: 'LIS', to: 'FNC', number: '1691' }),
  });
  expect(booking).toMatchObject({ otherNames: ['TOM HALE'], legs: [{ to: 'LIS' }, { to: 'FNC' }] });
});

const json = JSON.stringify({ barcode });
test.each([
  ['a trailing comma', strToU8(json.replace(/}$/, ',}'))],
  ['a line break inside a string', strToU8(json.replace(/}$/, ',"logoText":"a\nb"}'))],
  ['a UTF-8 byte order mark', strToU8(`\ufeff${json}`)],
  ['little-endian UTF-16', new Uint8Array(Buffer.from(`\ufeff${json}`, 'utf16le'))],
  ['big-endian UTF-16', new Uint8Array(Buffer.from(`\ufeff${json}`, 'utf16le').swap16())],
])('a pass with %s is read', (_, bytes) => {
  expect(readFiles({ 'pass.json': bytes }).bookingReference).toBe('K7QX2M');
});

test('labels are looked up in the pass’s translations', () => {
  const booking = readFiles({
    'pass.json': strToU8(JSON.stringify({ boardingPass: faceWith({ L1: 'TP1363' }) })),
    'de.lproj/pass.strings': new Uint8Array(Buffer.from('\ufeff"L1" = "Flug";', 'utf16le')),
  });
  expect(booking.legs[0].number).toBe('1363');
});

test('a train ticket holds no flight', () => {
  const ticket = walletFileOf({ boardingPass: faceWith({}, 'PKTransitTypeTrain') });
  expect(problemWith(ticket)).toBe('NO_FLIGHT');
});

test('a file that was cut short is damaged', () => {
  expect(problemWith(walletFileOf({ barcode }).slice(0, 80))).toBe('DAMAGED');
});

test('a zip without a pass is not a Wallet file', () => {
  expect(problemWith(zipSync({ 'letter.xml': strToU8('<a/>') }))).toBe('UNKNOWN_FORMAT');
});

test('a small zip that unpacks to a megabyte of text is refused', () => {
  expect(problemWith(zipSync({ 'pass.json': new Uint8Array(1e6) }))).toBe('UNPACKS_TOO_LARGE');
});

test('the passes of a bundle share one limit', () => {
  const pass = walletFileOf({ barcode, logoText: ' '.repeat(200_000) });
  const bundle = zipSync({ '1.pkpass': pass, '2.pkpass': pass, '3.pkpass': pass });
  expect(problemWith(bundle)).toBe('UNPACKS_TOO_LARGE');
});
