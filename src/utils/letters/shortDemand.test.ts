import {
  buildClaim,
  cost,
  euros,
  payment,
  pounds,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { letterText } from '../../../test/support/correspondence';

const shortText = claim => letterText(claim, 'SHORT_DEMAND');

test('it keeps the flight, the facts, the sum, the article and the date to pay by', () => {
  expect(shortText(buildClaim())).toMatch(
    /IB 1331.*K7XQ2M.*3 hours and 20 minutes.*€250 under Article 7\(1\)\(a\).*22 January 2027/s,
  );
});

test('it does not present one flight as the whole of a connecting journey', () => {
  expect(shortText(buildClaim({ via: ['BCN'] }))).toContain('Madrid (MAD) via BCN to Frankfurt');
});

test('its sums add up after a part payment', () => {
  const claim = withHistory(buildClaim(), ['2026-12-01', payment(euros(100))]);

  expect(shortText(claim)).toMatch(/I claim €250.*I have received €100\. Please pay €150/);
});

test('it counts the other passengers when their names would not fit, and keeps the sums', () => {
  const passengerNames = Array.from({ length: 9 }, () => 'N'.repeat(80));
  const claim = buildClaim(
    { passengers: 9 },
    { details: { passengerNames }, costs: [cost('HOTEL', pounds(400))] },
  );

  expect(shortText(claim)).toMatch(/and 8 others on this booking.*Please pay €2,250 and £400/s);
});
