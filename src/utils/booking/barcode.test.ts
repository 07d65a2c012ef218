import { barcodeOf } from '../../../dev/samples/passes';
import { readBooking } from './readBooking';

const TODAY = '2026-12-01';
const legOf = (changes, today = TODAY) => readBooking(barcodeOf(changes), today).legs[0];
const withConnection = (first, dayOfYear) =>
  `M2${first.slice(2)}P4LM9D LISFNCTP 1691 ${dayOfYear}Y009A0011 100`;

test('a barcode gives the passenger, the reference and the flight', () => {
  expect(readBooking(barcodeOf({ number: '0087' }), TODAY)).toMatchObject({
    name: 'NORA MS HALE',
    bookingReference: 'K7QX2M',
    legs: [{ from: 'LHR', to: 'LIS', airline: 'TP', number: '87', date: '2026-10-20' }],
  });
});

test('codes that our tables lack are given as printed', () => {
  expect(legOf({ from: 'XHJ', airline: 'ZZ' })).toMatchObject({ from: 'XHJ', airline: 'ZZ' });
});

describe('the year', () => {
  test('is assumed to be the latest when the pass has no day of issue', () => {
    expect(legOf({}, '2026-10-01')).toMatchObject({ date: '2025-10-20', yearAssumed: true });
  });

  test('allows for a flight that leaves tomorrow', () => {
    expect(legOf({}, '2026-10-19').date).toBe('2026-10-20');
  });

  test('comes from the day of issue', () => {
    expect(legOf({ issued: '3292' })).toMatchObject({ date: '2023-10-20', yearAssumed: false });
  });

  test('is the next one for a pass issued on New Year’s Eve', () => {
    expect(legOf({ issued: '5365', dayOfYear: '001' }).date).toBe('2026-01-01');
  });

  test('stays the same for a pass printed again the morning after', () => {
    expect(legOf({ issued: '5294' }).date).toBe('2025-10-20');
  });

  test('is a leap year for day 366', () => {
    expect(legOf({ dayOfYear: '366' }).date).toBe('2024-12-31');
  });

  test('turns between a flight and its connection', () => {
    const { legs } = readBooking(
      withConnection(barcodeOf({ dayOfYear: '365' }), '001'),
      '2026-12-30',
    );
    expect(legs.map(leg => leg.date)).toEqual(['2026-12-31', '2027-01-01']);
  });
});

test('each leg keeps its own reference', () => {
  const { legs } = readBooking(withConnection(barcodeOf(), '293'), TODAY);
  expect(legs.map(leg => leg.bookingReference)).toEqual(['K7QX2M', 'P4LM9D']);
});

test('a connection is found although the size before it is wrong', () => {
  const first = barcodeOf({ issued: '6292' }).replace('10F>', '14F>');
  expect(readBooking(withConnection(first, '293'), TODAY).legs[1].to).toBe('FNC');
});

test('a connection is found after a line break in the airline’s own data', () => {
  const first = barcodeOf().replace(/100$/, '103a\nb');
  expect(readBooking(withConnection(first, '293'), TODAY).legs[1].to).toBe('FNC');
});

test.each([
  ['a scanner’s prefix', `]Q3${barcodeOf()}`],
  ['its spaces closed up', barcodeOf().replace(/ +/g, ' ')],
  ['nothing after the day', barcodeOf().slice(0, 47)],
  ['a line of text above it', `Scanned:\n${barcodeOf()}\n`],
])('a barcode reads the same with %s', (_, text) => {
  expect(readBooking(text, TODAY)).toEqual(readBooking(barcodeOf(), TODAY));
});

test.each([
  ['ends inside the day', barcodeOf().slice(0, 46)],
  ['announces a leg that it lacks', `M2${barcodeOf().slice(2)}`],
  ['has day 0', barcodeOf({ dayOfYear: '000' })],
  ['has day 400', barcodeOf({ dayOfYear: '400' })],
  ['has a digit in an airport', barcodeOf({ to: 'L1S' })],
  ['is a web address', 'https://example.com/BA117/LHR-JFK'],
])('a barcode that %s is refused', (_, text) => {
  expect(readBooking(text, TODAY)).toBeNull();
});
