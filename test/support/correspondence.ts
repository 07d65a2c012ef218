import { buildClaim, carrier, withHistory } from '../../dev/samples/buildClaim';
import { toText } from '../../src/utils/documents/toText';
import { writeLetter } from '../../src/utils/letters/writeLetter';
import { moneyOf } from '../../src/utils/money/money';

export const euros = units => moneyOf(units, 'EUR');
export const pounds = units => moneyOf(units, 'GBP');

export const FROM_LONDON = { from: 'LHR', to: 'MAD', airline: carrier('BA') };
export const UNDER_2027_LAW = { flightDate: '2027-11-01' };

export const cancelled = (changes = {}) => ({
  type: 'CANCEL',
  noticeDays: 0,
  reroute: null,
  ...changes,
});
export const denied = (changes = {}) => ({
  type: 'DENIED',
  volunteered: false,
  justified: false,
  reroute: null,
  ...changes,
});
export const downgraded = fare => ({ type: 'DOWNGRADE', fare });

export const refusal = (ground, note = '') => ({ type: 'REFUSED', ground, note });
export const offer = (kind, value) => ({ type: 'OFFERED', offer: { kind, value }, note: '' });
export const agreement = amount => ({ type: 'AGREED', amount, note: '' });
export const decision = won => ({ type: 'DECIDED', won, note: '' });

/** A claim whose demand went on 16 November 2026, two days after the sample flight. */
export function sentClaim(facts = {}, extras = {}) {
  return withHistory(buildClaim(facts, extras), ['2026-11-16', 'DEMAND']);
}

export function letterText(claim, kind, date = '2027-01-08') {
  return toText(writeLetter(claim, kind, { language: 'en', date, intervalDays: 14 }));
}
