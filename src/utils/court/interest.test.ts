import { moneyOf } from '../money/money';
import { interestOn } from './interest';

const pounds = sum => moneyOf(sum, 'GBP');
const euros = sum => moneyOf(sum, 'EUR');
const amount = (venue, from, to) => interestOn(euros(3650), venue, from, to)?.amount ?? null;

test('England gives 8% for a year, with its daily amount', () => {
  expect(interestOn(pounds(1000), 'GB-EAW', '2026-01-08', '2027-01-08')).toEqual({
    amount: pounds(80),
    percent: 8,
    daily: pounds(0.22),
  });
});

test('the total is rounded once, not day by day', () => {
  expect(interestOn(pounds(220), 'GB-EAW', '2026-01-01', '2026-04-11').amount).toEqual(
    pounds(4.82),
  );
});

test('the first day earns nothing, and the next earns one day', () => {
  expect(amount('AT', '2027-01-08', '2027-01-08')).toEqual(euros(0));
  expect(amount('AT', '2027-01-08', '2027-01-09')).toEqual(euros(0.4));
});

test('interest that has not started to run is nothing', () => {
  expect(amount('AT', '2027-02-01', '2027-01-08')).toEqual(euros(0));
});

test('a day on each side of a change earns each rate once', () => {
  expect(amount('DE', '2026-06-29', '2026-07-01')).toEqual(euros(0.627 + 0.652));
});

test.each([
  ['DE', '2026-12-31', '2027-01-01'],
  ['FR', '2026-06-30', '2026-07-01'],
  ['ES', '2026-12-31', '2027-01-01'],
  ['IT', '2026-12-31', '2027-01-01'],
])('%s has a figure up to %s, and its last rate is not carried on', (venue, last, next) => {
  expect(amount(venue, '2026-02-01', last)).not.toBeNull();
  expect(amount(venue, '2026-02-01', next)).toBeNull();
});

test('one day in a gap between sourced rates leaves no figure', () => {
  expect(amount('ES', '2025-12-31', '2026-01-02')).toEqual(euros(0.65));
  expect(amount('ES', '2025-12-30', '2026-01-02')).toBeNull();
});

test('a day before the first sourced rate leaves no figure', () => {
  expect(amount('IT', '2021-12-30', '2022-06-01')).toBeNull();
});

test.each(['GB-SCT', 'GB-NIR', 'IE', 'PT'])('%s has no sourced rate, and so no figure', venue => {
  expect(amount(venue, '2026-01-01', '2026-06-01')).toBeNull();
});
