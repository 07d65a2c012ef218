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
import { openIn, outstanding } from './balances';
import { FIXED_SUM } from './items';
import { overallTotals } from './overview';
import { progressOf } from './progress';

const costs = [cost('HOTEL', euros(80)), cost('MEALS', euros(12.5)), cost('TRANSPORT', pounds(30))];
const costIds = costs.map(({ id }) => id);
const after = (...steps) =>
  withHistory(buildClaim({}, { costs }), ...steps.map(step => ['2026-12-01', step]));
const acceptedInFull = amount => payment(amount, [FIXED_SUM], [euros(250)]);

test('what is owed is totalled by currency and never converted', () => {
  expect(outstanding(after())).toEqual([euros(342.5), pounds(30)]);
});

test.each([
  ['compensation', payment(euros(100)), [euros(150)], [euros(92.5), pounds(30)]],
  ['too much compensation', payment(euros(300)), [], [euros(92.5), pounds(30)]],
  ['expenses', payment(euros(80), costIds), [euros(250)], [euros(12.5), pounds(30)]],
  ['expenses in pounds', payment(pounds(100), costIds), [euros(250)], [euros(92.5)]],
  ['a short sum accepted in full', acceptedInFull(pounds(210)), [], [euros(92.5), pounds(30)]],
])('a payment of %s reduces only its own balance', (_, paid, compensation, expenses) => {
  expect(openIn(after(paid), 'COMPENSATION')).toEqual(compensation);
  expect(openIn(after(paid), 'COSTS')).toEqual(expenses);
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
    [agreement(euros(250)), payment(euros(80), costIds)],
    [euros(250)],
  ],
  [
    'for the hotel is met by repaying it',
    [agreement(euros(80), costIds), payment(euros(80), costIds)],
    [],
  ],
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
  ['is never more than is open', [payment(euros(100)), agreement(euros(250))], [euros(150)]],
  ['in another currency stands for what is open', [agreement(pounds(210))], [euros(250)]],
])('an agreed sum %s', (_, steps, unpaid) => {
  expect(progressOf(after(...steps)).agreedAndUnpaid).toEqual(unpaid);
});

test('a part payment for everything moves on when the compensation is then paid by name', () => {
  const claim = after(payment(euros(80), [FIXED_SUM, ...costIds]), payment(euros(250)));

  expect(outstanding(claim)).toEqual([euros(12.5), pounds(30)]);
});

test('a payment for an expense since deleted comes off nothing else', () => {
  const claim = { ...after(payment(euros(80), [costIds[0]])), costs: costs.slice(1) };

  expect(outstanding(claim)).toEqual([euros(262.5), pounds(30)]);
});

test('a payment accepted in full does not swallow a later rise in the expense', () => {
  const [hotel] = costs;
  const claim = after(payment(pounds(69), [hotel.id], [euros(80)]));

  expect(openIn({ ...claim, costs: [{ ...hotel, amount: euros(180) }] }, 'COSTS')).toEqual([
    euros(100),
  ]);
});
