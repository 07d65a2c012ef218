import * as v from 'valibot';
import { fileNameSchema } from '../../claims/attachments';
import type { Claim } from '../../claims/claim';
import type { Reading } from '../../forms/reading';
import { areDistinct, importableClaimSchema, readOurJson, type BackupProblem } from '../backupFile';
import { upgradeClaim } from './upgradeClaim';

/** No backup of format 1 is larger. It is one text, and is read whole. */
export const LARGEST_FORMAT_1_BYTES = 100_000_000;

/** It looks for a wrong character, so that no pattern has a whole photo to backtrack through. */
function isBase64(text: string): boolean {
  return (
    text.length % 4 === 0 &&
    !/[^A-Za-z0-9+/]/.test(text.slice(0, -2)) &&
    /^[A-Za-z0-9+/]*=*$/.test(text.slice(-2))
  );
}

const upgradedClaimSchema = v.pipe(
  v.unknown(),
  v.transform(claim => upgradeClaim(claim)),
  importableClaimSchema,
);

const contentsSchema = v.object({
  claims: v.pipe(
    v.array(upgradedClaimSchema),
    v.check(claims => areDistinct(claims.map(claim => claim.id))),
  ),
  receipts: v.record(fileNameSchema, v.pipe(v.string(), v.check(isBase64))),
});

/** `photos` are in base64, by name. */
type Format1Backup = { claims: Claim[]; photos: Record<string, string> };

export function readFormat1Backup(text: string): Reading<Format1Backup, BackupProblem> {
  const { value: json, problem } = readOurJson(text);
  if (problem) return { problem };
  if (json.format > 1) return { problem: 'ONE_PART' };

  const { success, output } = v.safeParse(contentsSchema, json, { abortEarly: true });
  return success
    ? { value: { claims: output.claims, photos: output.receipts } }
    : { problem: 'DAMAGED' };
}
