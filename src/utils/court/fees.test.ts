import { majorUnitsOf, moneyOf } from '../money/money';
import { feeFor } from './fees';

const TODAY = '2027-01-08';

function fee(scale, sum, day = TODAY) {
  const found = feeFor(scale, moneyOf(sum, 'EUR'), day);
  return found && majorUnitsOf(found.amount);
}

test.each([
  ['ENGLISH_ISSUE', 300, 35, 50],
  ['ENGLISH_ISSUE', 500, 50, 70],
  ['ENGLISH_ISSUE', 1000, 70, 80],
  ['ENGLISH_ISSUE', 1500, 80, 115],
  ['ENGLISH_ISSUE', 3000, 115, 205],
  ['ENGLISH_ISSUE', 5000, 205, 455],
  ['ENGLISH_ISSUE', 10000, 455, null],
  ['ENGLISH_HEARING', 300, 27, 59],
  ['ENGLISH_HEARING', 500, 59, 85],
  ['ENGLISH_HEARING', 1000, 85, 123],
  ['ENGLISH_HEARING', 1500, 123, 181],
  ['ENGLISH_HEARING', 3000, 181, null],
  ['SCOTTISH', 300, 23, 127],
  ['IRISH', 2000, 25, null],
  ['GERMAN_PAYMENT_ORDER', 1000, 38, 41],
  ['GERMAN_PAYMENT_ORDER', 1500, 41, 51.5],
  ['GERMAN_PAYMENT_ORDER', 2000, 51.5, 62.75],
  ['GERMAN_PAYMENT_ORDER', 3000, 62.75, 74],
  ['GERMAN_PAYMENT_ORDER', 4000, 74, 85.25],
  ['GERMAN_ONLINE', 500, 80, 122],
  ['GERMAN_ONLINE', 1500, 164, 206],
  ['GERMAN_ONLINE', 3000, 251, 296],
  ['GERMAN_ONLINE', 5000, 341, null],
  ['GERMAN_ACTION', 500, 120, 183],
  ['GERMAN_ACTION', 1000, 183, 246],
  ['GERMAN_ACTION', 1500, 246, 309],
  ['GERMAN_ACTION', 2000, 309, 376.5],
  ['GERMAN_ACTION', 3000, 376.5, 444],
  ['GERMAN_ACTION', 4000, 444, 511.5],
  ['GERMAN_ACTION', 5000, 511.5, null],
  ['AUSTRIAN', 150, 33, 62],
  ['AUSTRIAN', 300, 62, 89],
  ['AUSTRIAN', 700, 89, 148],
  ['AUSTRIAN', 2000, 148, 237],
  ['AUSTRIAN', 3500, 237, 436],
  ['AUSTRIAN', 7000, 436, null],
  ['ITALIAN', 1100, 43, 98],
  ['ITALIAN', 5200, 98, 237],
])('%s on %d is %s, and on a cent more is %s', (scale, edge, atTheEdge, justOver) => {
  expect([fee(scale, edge), fee(scale, edge + 0.01)]).toEqual([atTheEdge, justOver]);
});

test('the Scottish fee rises on 1 April 2027', () => {
  expect([fee('SCOTTISH', 350, '2027-03-31'), fee('SCOTTISH', 350, '2027-04-01')]).toEqual([
    127, 131,
  ]);
});

test('a fee keeps the day on which it was true, however late it is asked for', () => {
  expect(feeFor('FRENCH', moneyOf(400, 'EUR'), '2031-01-01').trueOn).toBe('2026-03-01');
});

test('Spain’s fee is nothing, which is not the same as unknown', () => {
  expect([fee('SPANISH', 400), fee(undefined, 400)]).toEqual([0, null]);
});
