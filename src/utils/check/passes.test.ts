import { barcodeOf } from '../../../dev/samples/passes';
import { readBooking } from '../booking/readBooking';
import { broughtByPasses, withPass } from './passes';

const TO_LISBON = { from: 'LHR', via: [], to: 'LIS', flightDate: '2026-10-20' };

const passOf = (changes, id = 'file') => ({
  booking: readBooking(barcodeOf(changes), '2026-12-01'),
  file: { id },
});

test('a pass that is read twice is kept once', () => {
  expect(withPass([passOf({}, 'first')], passOf({}, 'second'))).toEqual([passOf({}, 'second')]);
});

test('the reference is that of the flight that went wrong', () => {
  const passes = [
    passOf({}),
    passOf({ from: 'LIS', to: 'FNC', number: '1691', reference: 'P4LM9D' }),
  ];
  const trip = { ...TO_LISBON, via: ['LIS'], to: 'FNC' };
  expect(broughtByPasses(passes, trip, 'TP 1691').bookingRef).toBe('P4LM9D');
});

test('a pass still counts after its year is corrected', () => {
  const trip = { ...TO_LISBON, flightDate: '2024-10-19' };
  expect(broughtByPasses([passOf({})], trip, 'TP 1363').passengerNames).toEqual(['Nora Hale']);
});

test.each([
  ['the way home', { from: 'LIS', to: 'LHR', number: '1366', dayOfYear: '294' }],
  ['the same flight a week later', { dayOfYear: '300' }],
])('a pass for %s brings nothing', (_, changes) => {
  expect(broughtByPasses([passOf(changes)], TO_LISBON, 'TP 1363')).toEqual({
    passengerNames: [],
    bookingRef: '',
    attachments: [],
  });
});
