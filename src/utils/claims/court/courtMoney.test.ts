import {
  agreement,
  buildClaim,
  carrier,
  cost,
  euros,
  lateBy,
  payment,
  pounds,
  withHistory,
} from '../../../../dev/samples/buildClaim';
import { filed, inCourt } from '../../../../dev/samples/courtSteps';
import { letterText } from '../../../../test/support/correspondence';
import { openIn, openItems, outstanding } from '../balances';
import { FIXED_SUM } from '../items';
import { isPaid } from '../status';
import { withRemoved } from '../steps';

const hotel = cost('HOTEL', pounds(180));
const draft = buildClaim(
  { from: 'LHR', to: 'JFK', airline: carrier('BA'), disruption: lateBy(300) },
  { costs: [hotel] },
);
const sued = withHistory(draft, ['2026-12-01', filed({ fee: pounds(70), interest: pounds(10) })]);

const judgment = sum => inCourt({ kind: 'WON', sum: pounds(sum), payBy: '2027-02-01' });
const everything = claim => openItems(claim).map(item => item.id);
const pay = (claim, sum, day = '2027-02-10') =>
  withHistory(claim, [day, payment(pounds(sum), everything(claim))]);
const without = (claim, kind) =>
  withRemoved(claim, claim.events.find(({ step }) => step?.kind === kind).id, true);

const won = withHistory(sued, ['2027-01-10', judgment(790)]);

test('filing adds the interest and the fee to what is owed', () => {
  expect(outstanding(sued)).toEqual([pounds(780)]);
});

test('paying only the claim itself leaves the interest and the fee open', () => {
  const paid = withHistory(sued, ['2026-12-10', payment(pounds(700), [FIXED_SUM, hotel.id])]);

  expect(openItems(paid).map(item => item.balance)).toEqual(['INTEREST', 'COURT_FEES']);
});

test('one payment can settle the claim with its interest and fee', () => {
  expect(isPaid(pay(sued, 780))).toBe(true);
});

test('a hearing fee joins the fee for filing', () => {
  const listed = withHistory(sued, [
    '2027-01-05',
    inCourt({ kind: 'HEARING', day: '2027-03-01', fee: pounds(85) }),
  ]);

  expect(openIn(listed, 'COURT_FEES')).toEqual([pounds(155)]);
});

test('the Irish fee is not owed by the airline', () => {
  const filing = filed({ venue: 'IE', procedure: 'IRISH_SMALL_CLAIM', fee: euros(25) });

  expect(outstanding(withHistory(buildClaim(), ['2026-12-01', filing]))).toEqual([euros(250)]);
});

test.each([790, 300])('a judgment for £%d is all that is then owed', sum => {
  expect(outstanding(withHistory(sued, ['2027-01-10', judgment(sum)]))).toEqual([pounds(sum)]);
});

test('a judgment in pounds takes the place of a cost in euros too', () => {
  expect(outstanding({ ...won, costs: [cost('HOTEL', euros(200))] })).toEqual([pounds(790)]);
});

test('the fee for enforcing is owed on top of the judgment', () => {
  const enforcing = withHistory(won, [
    '2027-02-05',
    inCourt({ kind: 'ENFORCEMENT', fee: pounds(94) }),
  ]);

  expect(outstanding(enforcing)).toEqual([pounds(884)]);
});

test('a payment still counts when the judgment before it is entered afterwards', () => {
  expect(outstanding(withHistory(pay(sued, 780), ['2027-01-10', judgment(790)]))).toEqual([
    pounds(10),
  ]);
});

test('a payment on a judgment still counts when the judgment is removed', () => {
  expect(outstanding(without(pay(won, 500), 'WON'))).toEqual([pounds(280)]);
});

test('setting a judgment aside brings back the claim, less what was paid on it', () => {
  const setAside = withHistory(pay(won, 500), ['2027-03-01', inCourt({ kind: 'SET_ASIDE' })]);

  expect(outstanding(setAside)).toEqual([pounds(280)]);
});

test('removing the filing takes its interest and fee away', () => {
  expect(outstanding(without(sued, 'FILED'))).toEqual([pounds(700)]);
});

test.each(['LOST', 'ENDED'])('a case that is %s leaves no interest or fee to collect', kind => {
  expect(outstanding(withHistory(sued, ['2027-01-10', inCourt({ kind })]))).toEqual([pounds(700)]);
});

test('a court fee that the airline agreed to pay is still chased once the case has ended', () => {
  const settled = withHistory(
    buildClaim(),
    ['2026-12-01', filed({ venue: 'DE', procedure: null, fee: euros(38) })],
    ['2026-12-10', agreement(euros(288), ['FIXED_SUM', 'COURT_FEES EUR'])],
    ['2026-12-15', inCourt({ kind: 'ENDED' })],
  );

  expect(letterText(settled, 'CHASE_AGREED')).toContain('I am still waiting for €288.');
});
