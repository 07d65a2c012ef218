import { moneyOf } from '../money/money';
import { proceduresFor, quoteFor } from './quote';
import { currencyAt } from './venues';

const TODAY = '2027-01-08';
const quote = (venue, procedure, sum, interestFrom = TODAY) =>
  quoteFor({ venue, procedure, sum: moneyOf(sum, currencyAt(venue)), interestFrom }, TODAY);

test('in England, interest can lift a claim into the next fee band', () => {
  const fee = from => quote('GB-EAW', 'MONEY_CLAIM_ONLINE', 300, from).fee.amount;

  expect([fee(TODAY), fee('2027-01-07')]).toEqual([moneyOf(35, 'GBP'), moneyOf(50, 'GBP')]);
});

test('in Austria, interest does not count towards the fee', () => {
  expect(quote('AT', 'MAHNKLAGE', 300, '2026-01-08').fee.amount).toEqual(moneyOf(62, 'EUR'));
});

test('the European procedure costs the national fee', () => {
  expect(quote('DE', 'EUROPEAN', 400).fee.amount).toEqual(moneyOf(120, 'EUR'));
});

test.each([
  ['GB-NIR', 'NORTHERN_IRISH_SMALL_CLAIM'],
  ['PT', 'EUROPEAN'],
])('the fee in %s is missing, not guessed', (venue, procedure) => {
  expect(quote(venue, procedure, 400).fee).toBeNull();
});

test.each([
  ['ES', 'JUICIO_VERBAL', 2000],
  ['IT', 'GIUDICE_DI_PACE', 1100],
  ['AT', 'BEZIRKSGERICHT', 5000],
])('in %s, %s needs a lawyer from a cent over €%d', (venue, procedure, limit) => {
  const lawyerAbove = sum => quote(venue, procedure, sum).lawyerAbove;

  expect([lawyerAbove(limit), lawyerAbove(limit + 0.01)]).toEqual([null, moneyOf(limit, 'EUR')]);
});

test.each([
  ['EUROPEAN', 5000],
  ['IRISH_SMALL_CLAIM', 2000],
  ['SIMPLE_PROCEDURE', 5000],
  ['MONEY_CLAIM_ONLINE', 10000],
])('%s takes %d, and not a cent more', (id, limit) => {
  const offered = sum => proceduresFor({ procedures: [id] }, moneyOf(sum, 'EUR'));

  expect([offered(limit), offered(limit + 0.01)]).toEqual([[id], []]);
});

test.each([
  ['DE', 'AMTSGERICHT', 240, false],
  ['DE', 'AMTSGERICHT', 239.99, true],
  ['ES', 'JUICIO_VERBAL', 50, false],
  ['ES', 'JUICIO_VERBAL', 49.99, true],
])('in %s, %s for €%d is too small: %s', (venue, procedure, sum, isTooSmall) => {
  expect(quote(venue, procedure, sum).isTooSmall).toBe(isTooSmall);
});
