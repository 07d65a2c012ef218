import type { Reading } from '../forms/reading';
import { oneLine } from '../forms/text';

/** An airline code ("BA", "BAW", "U2" or "6E") and up to four digits. */
const CODE_AND_NUMBER = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])(\d{1,4})$/;

/** Reads "ba 117", "BA-0117" or "BAW117" as "BA 117" or "BAW 117". */
export function readFlightNumber(
  typed: string,
): Reading<string, 'flightNumberMissing' | 'flightNumberUnreadable'> {
  const text = oneLine(typed).toUpperCase().replace(/[ -]/g, '');
  if (text === '') return { problem: 'flightNumberMissing' };

  const [, code, number] = CODE_AND_NUMBER.exec(text) ?? [];
  return code ? { value: `${code} ${Number(number)}` } : { problem: 'flightNumberUnreadable' };
}
