import { buildClaim, carrier, withHistory } from '../../dev/samples/buildClaim';
import { toText } from '../../src/utils/documents/toText';
import { writeLetter } from '../../src/utils/letters/writeLetter';

export const FROM_LONDON = { from: 'LHR', to: 'MAD', airline: carrier('BA') };
export const UNDER_2027_LAW = { flightDate: '2027-11-01' };

/** A claim whose demand went on 16 November 2026, two days after the sample flight. */
export function sentClaim(facts = {}, extras = {}) {
  return withHistory(buildClaim(facts, extras), ['2026-11-16', 'DEMAND']);
}

export function letterText(claim, kind, date = '2027-01-08') {
  return toText(writeLetter(claim, kind, { language: 'en', date, intervalDays: 14 }));
}
