import { euros, pounds } from '../../../dev/samples/buildClaim';
import { searchCurrencies } from '../i18n/currencies';
import { moneyOf, percentOf, remaining, totalByCurrency } from './money';

test.each([
  ['EUR', 1200],
  ['JPY', 12],
  ['TND', 12000],
])('twelve %s is %i minor units', (currency, minorUnits) => {
  expect(moneyOf(12, currency)).toEqual({ currency, minorUnits });
});

test('a share is rounded to the nearest cent', () => {
  expect(percentOf(euros(99.99), 75)).toEqual(euros(74.99));
});

test('totals keep currencies apart', () => {
  expect(totalByCurrency([euros(0.1), pounds(5), euros(0.2)])).toEqual([euros(0.3), pounds(5)]);
});

test('a payment reduces only what is owed in its own currency', () => {
  expect(remaining([euros(250), pounds(40)], [pounds(15)])).toEqual([euros(250), pounds(25)]);
});

test('an overpayment leaves nothing, not a debt', () => {
  expect(remaining([euros(250)], [euros(300)])).toEqual([]);
});

test.each(['chf', 'swiss'])('"%s" finds the Swiss franc', query => {
  expect(searchCurrencies(query, 'en')[0]).toBe('CHF');
});
