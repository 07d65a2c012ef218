import { findAirlineByCode } from '../directory/airlines';
import type { Reading } from '../forms/reading';
import { oneLine } from '../forms/text';

/** Some flights have a letter after the number. An O there is more likely a zero, so is not guessed. */
const NUMBER_ALONE = /^()(\d{1,4}(?![A-Z])|\d{2,4})([A-NP-Z])?$/;

/** An airline code ("BA", "BAW", "U2" or "6E") and a number, in which O may stand for zero. */
const CODE_AND_NUMBER = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z]) ?([\dO]{0,3}\d)([A-NP-Z])?$/;

type FlightNumberProblem = 'flightNumberMissing' | 'flightNumberUnreadable';

/** `code` is null where the passenger typed the number alone. */
export function readFlightNumberParts(
  typed: string,
): Reading<{ code: string | null; number: string }, FlightNumberProblem> {
  const text = tidied(typed);
  if (text === '') return { problem: 'flightNumberMissing' };

  const [, code, digits, letter = ''] =
    NUMBER_ALONE.exec(text.replace(' ', '')) ?? CODE_AND_NUMBER.exec(text) ?? [];
  if (!digits) return { problem: 'flightNumberUnreadable' };
  return { value: { code: code || null, number: Number(digits.replaceAll('O', '0')) + letter } };
}

/** Reads "ba 117" or "BA–0117" as "BA 117". A number alone takes `airlineCode`. */
export function readFlightNumber(
  typed: string,
  airlineCode?: string,
): Reading<string, FlightNumberProblem> {
  const { value, problem } = readFlightNumberParts(typed);
  if (problem) return { problem };
  const code = value.code ?? airlineCode;
  return code ? { value: `${code} ${value.number}` } : { problem: 'flightNumberUnreadable' };
}

/** Keeps only the space that ends the code, so that "U 8901" cannot turn into U8's flight 901. */
function tidied(typed: string): string {
  const text = oneLine(typed.replace(/[-\u2010-\u2015\u2212]/g, ' ')).toUpperCase();
  const [first = '', ...rest] = text.replace(/^([A-Z]) (\w) /, '$1$2 ').split(' ');
  const startsWithACode = findAirlineByCode(first.slice(0, 3)) !== undefined;
  const start = startsWithACode ? first : first.replace(/^([A-Z]{2})O+(?=\d)/, '$1');
  return `${start} ${rest.join('')}`.trim();
}
