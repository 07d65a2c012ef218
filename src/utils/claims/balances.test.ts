import {
  agreement,
  buildClaim,
  cost,
  euros,
  offer,
  payment,
  pounds,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { agreedAndUnpaid, balanceOf, outstanding, overallTotals } from './balances';

const costs = [cost('HOTEL', euros(80)), cost('MEALS', euros(12.5)), cost('TRANSPORT', pounds(30))];
const after = (...steps) =>
  withHistory(buildClaim({}, { costs }), ...steps.map(step => ['2026-12-01', step]));
const acceptedInFull = amount => ({ ...payment(amount), clears: [euros(250)] });

test('what is owed is totalled by currency and never converted', () => {
  expect(outstanding(after())).toEqual([euros(342.5), pounds(30)]);
});

test.each([
  ['compensation', payment(euros(100)), [euros(150)], [euros(92.5), pounds(30)]],
  ['too much compensation', payment(euros(300)), [], [euros(92.5), pounds(30)]],
  ['expenses', payment(euros(80), 'COSTS'), [euros(250)], [euros(12.5), pounds(30)]],
  ['expenses in pounds', payment(pounds(100), 'COSTS'), [euros(250)], [euros(92.5)]],
  ['a short sum accepted in full', acceptedInFull(pounds(210)), [], [euros(92.5), pounds(30)]],
])('a payment of %s reduces only its own balance', (_, paid, compensation, expenses) => {
  expect(balanceOf(after(paid), 'COMPENSATION').open).toEqual(compensation);
  expect(balanceOf(after(paid), 'COSTS').open).toEqual(expenses);
});

test('an offer reduces nothing', () => {
  expect(outstanding(after(offer('VOUCHER', euros(250))))).toEqual([euros(342.5), pounds(30)]);
});

test('a claim for expenses alone asks for no fixed sum', () => {
  const claim = buildClaim({ reason: 'WEATHER' }, { costs, costsOnly: true });

  expect(outstanding(claim)).toEqual([euros(92.5), pounds(30)]);
});

test('a closed claim counts towards what was paid but not what is waiting', () => {
  const closed = after(payment(euros(100)), { type: 'CLOSED' });

  expect(overallTotals([closed, buildClaim()])).toEqual({
    waiting: [euros(250)],
    paid: [euros(100)],
  });
});

test.each([
  ['is reduced by a later payment', [agreement(euros(250)), payment(euros(100))], [euros(150)]],
  ['is not reduced by an earlier one', [payment(euros(100)), agreement(euros(150))], [euros(150)]],
  [
    'for compensation is not reduced by a repaid hotel',
    [agreement(euros(250)), payment(euros(80), 'COSTS')],
    [euros(250)],
  ],
  ['for the hotel is met by repaying it', [agreement(euros(80)), payment(euros(80), 'COSTS')], []],
  [
    'in another currency is met by paying it',
    [agreement(pounds(210)), acceptedInFull(pounds(210))],
    [],
  ],
  [
    'is met by less that is accepted in full',
    [agreement(euros(250)), acceptedInFull(euros(245))],
    [],
  ],
])('an agreed sum %s', (_, steps, unpaid) => {
  expect(agreedAndUnpaid(after(...steps))).toEqual(unpaid);
});
