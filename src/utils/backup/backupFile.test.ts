import { buildClaim, cost, receipt } from '../../../dev/samples/buildClaim';
import { moneyOf } from '../money/money';
import { bytesInBackup, readBackup, writeBackup } from './backupFile';

const meal = cost('MEALS', moneyOf(9, 'EUR'), {
  description: '寿司'.repeat(40),
});
const claim = buildClaim({}, { costs: [meal], attachments: [receipt('a.jpg', meal)] });
const backupWith = photo =>
  writeBackup({ claims: [claim], settings: null, receipts: { 'a.jpg': photo } });

test.each([1, 2, 3, 100_000])('a claim with a photo of %i bytes is never underestimated', bytes => {
  const file = backupWith(Buffer.alloc(bytes).toString('base64'));

  const estimate = bytesInBackup(claim, new Map([['a.jpg', bytes]]));

  expect(estimate).toBeGreaterThanOrEqual(Buffer.byteLength(file));
});

test('a backup that import would refuse is not written', () => {
  expect(() => backupWith('not base64')).toThrow(/Invalid/);
});

test('a backup just under 100 MB is read', () => {
  const { value } = readBackup(backupWith('A'.repeat(99_000_000)));

  expect(value.receipts['a.jpg']).toHaveLength(99_000_000);
});

test('a text over 100 MB is refused, in case the phone gave no size for its file', () => {
  expect(readBackup(' '.repeat(100_000_001))).toEqual({ problem: 'TOO_LARGE' });
});
