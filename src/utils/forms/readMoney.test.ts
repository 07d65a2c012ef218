import fc from 'fast-check';
import { LANGUAGES } from '../i18n/languages';
import { moneyOf } from '../money/money';
import { asTyped, readMoney } from './readMoney';

const read = (text, { currency = 'EUR', language = 'en' } = {}) =>
  readMoney({ text, currency }, language);

describe.each(['en', 'de'])('with the app in %s', language => {
  test.each([
    ['12', 1200],
    ['12,50', 1250],
    ['12.50', 1250],
    ['€ 12.5', 1250],
    ['  12, 50 € ', 1250],
    ['12,- €', 1200],
    ['12.', 1200],
    [',5', 50],
    ['19.99', 1999],
    ['1.200,50', 120050],
    ['1,200.50', 120050],
    ['1 200,50', 120050],
    ['1\u202f200,50\u00a0€', 120050],
    ['1’200.50', 120050],
    ['1.200.000', 120000000],
  ])('"%s" is %i cents', (text, minorUnits) => {
    expect(read(text, { language })).toEqual({ value: { currency: 'EUR', minorUnits } });
  });
});

test.each([
  ['1,200', 'en'],
  ['1.200', 'de'],
])('"%s" is twelve hundred in %s', (text, language) => {
  expect(read(text, { language }).value.minorUnits).toBe(120000);
});

test.each([
  ['1.200', 'en'],
  ['1,200', 'de'],
])('"%s" is ambiguous in %s', (text, language) => {
  expect(read(text, { language }).problem).toBe('amountAmbiguous');
});

test.each([
  ['£840', 'EUR', 'GBP'],
  ['840 chf', 'EUR', 'CHF'],
  ['840 zł', 'EUR', 'PLN'],
  ['$840', 'CAD', 'CAD'],
])('"%s" with %s chosen is in %s', (text, currency, expected) => {
  expect(read(text, { currency }).value.currency).toBe(expected);
});

test.each([
  ['  ', 'amountMissing'],
  ['twelve', 'amountUnreadable'],
  ['-12', 'amountUnreadable'],
  ['12,-50', 'amountUnreadable'],
  ['12 50', 'amountUnreadable'],
  ['1.200.50', 'amountUnreadable'],
  ['12.5055', 'amountTooPrecise'],
  ['0,00', 'amountZero'],
  ['1000000000', 'amountTooLarge'],
  ['$12', 'currencyUnclear'],
  ['12 kr', 'currencyUnclear'],
])('"%s" is turned down as %s', (text, problem) => {
  expect(read(text)).toEqual({ problem });
});

test('decimals in a currency that has none are named as the cause', () => {
  expect(read('12.50', { currency: 'ISK' }).problem).toBe('amountTooPrecise');
});

test('any amount put back in its field reads as itself', () => {
  const anyAmount = fc.record({
    currency: fc.constantFrom('EUR', 'JPY', 'TND'),
    minorUnits: fc.oneof(
      fc.integer({ min: 1, max: 999_999 }),
      fc.integer({ min: 1, max: 999_999_999 }),
    ),
  });
  fc.assert(
    fc.property(anyAmount, fc.constantFrom(...LANGUAGES), (amount, language) => {
      expect(readMoney(asTyped(amount, language), language).value).toEqual(amount);
    }),
    { seed: 261, numRuns: 1000 },
  );
});

test.each([
  ['€.250', 250, 'EUR'],
  ['CHF.120', 120, 'CHF'],
  ['Fr. 12.50', 12.5, 'CHF'],
  ['SFr. 120.–', 120, 'CHF'],
  ['12€50', 12.5, 'EUR'],
  ['1 200 € 50', 1200.5, 'EUR'],
  ['12 euros 50', 12.5, 'EUR'],
])('"%s" is %d %s in every language', (text, units, currency) => {
  const readings = LANGUAGES.map(language => readMoney({ text, currency: 'EUR' }, language).value);

  expect(readings).toEqual(LANGUAGES.map(() => moneyOf(units, currency)));
});

test('"€.50" is ambiguous', () => {
  expect(readMoney({ text: '€.50', currency: 'EUR' }, 'en').problem).toBe('amountAmbiguous');
});

test.each(['€,250', '€ .250', 'CHF,120'])('"%s" is not read as a few cents', text => {
  expect(readMoney({ text, currency: 'EUR' }, 'en')).toEqual({ problem: 'amountAmbiguous' });
});
