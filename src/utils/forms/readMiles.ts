import type { Reading } from './reading';
import { wholeNumber } from './text';

/** Miles are whole, so a mark before three digits only groups thousands. "62,500 Avios" is 62500. */
export function readMiles(typed: string): Reading<number, 'milesUnreadable'> {
  const number = typed.replace(/\s*\p{L}{4,}\s*$/u, '');
  const miles = wholeNumber(number.replace(/[\s.,'’](?=\d{3}\b)/g, ''));
  return miles ? { value: miles } : { problem: 'milesUnreadable' };
}
