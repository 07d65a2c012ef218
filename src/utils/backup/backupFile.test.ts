import * as v from 'valibot';
import { buildClaim, cancelled, cost, receipt } from '../../../dev/samples/buildClaim';
import format1 from '../../../test/faults/frozen/backup-1.json';
import { backupFiles, zipOf } from '../../../test/support/backups';
import { moneyOf } from '../money/money';
import { bytesInBackup, importableClaimSchema, problemWithEntries } from './backupFile';
import { readFormat1Backup } from './format1/readBackup';

const meal = cost('MEALS', moneyOf(9, 'EUR'), { description: '寿司'.repeat(40) });
const claim = buildClaim({}, { costs: [meal], attachments: [receipt('a.jpg', meal)] });

test.each([1, 100_000])('a claim with a photo of %i bytes is never underestimated', bytes => {
  const { base64 } = zipOf({
    ...backupFiles([claim]),
    'a.jpg': Buffer.alloc(bytes).toString('base64'),
  });

  const estimate = bytesInBackup(claim, new Map([['a.jpg', bytes]]));

  expect(estimate).toBeGreaterThanOrEqual(Buffer.byteLength(base64, 'base64'));
});

test('a backup that import would refuse is not written', () => {
  expect(() => backupFiles([{ ...claim, id: '../x' }])).toThrow(/Invalid/);
});

test('a small zip that would unpack to gigabytes is refused by its list', () => {
  const entries = [
    { path: 'backup.json', bytes: 90 },
    { path: 'zeros.pdf', bytes: 4_000_000_000 },
  ];

  expect(problemWithEntries(entries)).toBe('TOO_LARGE');
});

test('a backup of format 1 just under 100 MB is read', () => {
  const { value } = readFormat1Backup(
    JSON.stringify({ ...format1, receipts: { 'a.jpg': 'A'.repeat(99_000_000) } }),
  );

  expect(value.photos['a.jpg']).toHaveLength(99_000_000);
});

test('a claim with a replacement flight to an unknown airport is not imported', () => {
  const disruption = cancelled({
    reroute: { departsEarlyMinutes: 0, arrivesLateMinutes: 400, taken: true },
    replacementAirports: { from: 'MAD', to: 'HHN' },
  });
  const text = JSON.stringify(buildClaim({ disruption }));

  expect(v.is(importableClaimSchema, JSON.parse(text))).toBe(true);
  expect(v.is(importableClaimSchema, JSON.parse(text.replace('HHN', 'ZZZ')))).toBe(false);
});
