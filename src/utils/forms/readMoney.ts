import * as v from 'valibot';
import type { Language } from '../i18n/languages';
import {
  decimalsOf,
  isCurrency,
  majorUnitsOf,
  moneyOf,
  moneySchema,
  type Money,
} from '../money/money';
import type { Reading } from './reading';

export type MoneyProblem =
  | 'amountMissing'
  | 'amountUnreadable'
  | 'amountAmbiguous'
  | 'amountTooPrecise'
  | 'amountZero'
  | 'amountTooLarge'
  | 'currencyUnclear';

/** An amount field: what was typed, and the currency chosen beside it. */
export const typedMoneySchema = v.object({
  text: v.string(),
  currency: moneySchema.entries.currency,
});
export type TypedMoney = v.InferOutput<typeof typedMoneySchema>;

const LARGEST_AMOUNT = 999_999_999;

/** As in "12,- €". */
const DASH_FOR_NO_CENTS = /[.,][-–]+(?=\D*$)/;

/** As in "CHF.120" or "Fr. 12.50", where the point ends the sign and starts no fraction. */
const POINT_AFTER_A_SIGN = /([^\d\s.,])\./g;

/** "€.50" may be fifty euros or fifty cents. */
const SYMBOL_POINT_AND_CENTS = /^\s*[€£$]\.\d{1,2}\s*$/;

/** As in "12€50", where the sign stands for the decimal mark. */
const SIGN_BEFORE_THE_CENTS = /^(\d[\d\s]*)([^\d\s.,'’-]+)\s*(\d{2})$/;

/** A figure with whatever stands before and after it, a minus excepted: "€ 12.5", "12 EUR". */
const FIGURE_AMONG_SIGNS = /^([^\d.,-]*)([.,]?\d[\d.,'’\s]*)([^\d.,-]*)$/;

/** One mark before exactly three digits: "1.200", "12,500". */
const LONE_MARK = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** ",250" is more likely a slip for 250 than a quarter. */
const MARK_AND_THREE_DIGITS = /^[.,]\d{3}$/;

/** Digits, plain or grouped in threes by one mark, then any decimals: "1200", "1.200,50". */
const WHOLE_AND_FRACTION = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*|\d*)(?:([.,])(\d*))?$/;

/** The currencies that a sign or a word can stand for. */
const SIGNS = new Map([
  ['€', ['EUR']],
  ['EURO', ['EUR']],
  ['EUROS', ['EUR']],
  ['£', ['GBP']],
  ['POUNDS', ['GBP']],
  ['$', ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD']],
  ['US$', ['USD']],
  ['¥', ['JPY', 'CNY']],
  ['FR', ['CHF']],
  ['SFR', ['CHF']],
  ['KR', ['SEK', 'NOK', 'DKK', 'ISK']],
  ['ZŁ', ['PLN']],
  ['KČ', ['CZK']],
  ['FT', ['HUF']],
  ['₺', ['TRY']],
]);

/** Reads "12,50", "1,200.50" or "€ 12.5". A currency typed with the amount beats the chosen one. */
export function readMoney(typed: TypedMoney, language: Language): Reading<Money, MoneyProblem> {
  const text = typed.text
    .trim()
    .replace(DASH_FOR_NO_CENTS, '')
    .replace(POINT_AFTER_A_SIGN, '$1')
    .replace(SIGN_BEFORE_THE_CENTS, '$1.$3 $2');
  if (text === '') return { problem: 'amountMissing' };
  if (SYMBOL_POINT_AND_CENTS.test(typed.text)) return { problem: 'amountAmbiguous' };

  const parts = FIGURE_AMONG_SIGNS.exec(text);
  if (!parts) return { problem: 'amountUnreadable' };
  const [, before = '', figure = '', after = ''] = parts;

  const currency = currencyOf((before + after).trim().toUpperCase(), typed.currency);
  if (!currency) return { problem: 'currencyUnclear' };

  const { value, problem } = readFigure(figure.trim(), decimalsOf(currency), language);
  if (problem) return { problem };
  if (value === 0) return { problem: 'amountZero' };
  if (value > LARGEST_AMOUNT) return { problem: 'amountTooLarge' };
  return { value: moneyOf(value, currency) };
}

/** The text that `readMoney` reads back as this amount. */
export function asTyped(amount: Money, language: Language): TypedMoney {
  const units = majorUnitsOf(amount);
  const figure = units.toFixed(Number.isInteger(units) ? 0 : decimalsOf(amount.currency));
  return { text: figure.replace('.', decimalMarkOf(language)), currency: amount.currency };
}

function decimalMarkOf(language: Language): string {
  return language === 'en' ? '.' : ',';
}

function currencyOf(sign: string, chosen: string): string | undefined {
  if (sign === '') return chosen;
  if (isCurrency(sign)) return sign;
  const candidates = SIGNS.get(sign) ?? [];
  return candidates.length === 1 ? candidates[0] : candidates.find(code => code === chosen);
}

function readFigure(
  typed: string,
  decimals: number,
  language: Language,
): Reading<number, MoneyProblem> {
  const figure = typed.replace(/\s*([.,])\s*/g, '$1').replace(/[\s'’]+/g, ' ');
  if (MARK_AND_THREE_DIGITS.test(figure)) return { problem: 'amountAmbiguous' };

  // "1.200" is a thousand in German and about one in English, so only the reader's own way counts.
  const loneMark = LONE_MARK.exec(figure)?.[1];
  if (loneMark) {
    const isDecimalMark = loneMark === decimalMarkOf(language) && decimals > 0;
    if (isDecimalMark !== (decimals === 3)) return { problem: 'amountAmbiguous' };
    return { value: Number(figure.replace(loneMark, isDecimalMark ? '.' : '')) };
  }

  const parts = WHOLE_AND_FRACTION.exec(figure);
  if (!parts) return { problem: 'amountUnreadable' };
  const [, whole = '', groupMark, decimalMark, fraction = ''] = parts;
  if (groupMark && groupMark === decimalMark) return { problem: 'amountUnreadable' };
  if (fraction.replace(/0+$/, '').length > decimals) return { problem: 'amountTooPrecise' };
  return { value: Number(`0${whole.replace(/\D/g, '')}.${fraction}`) };
}
