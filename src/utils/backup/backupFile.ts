import * as v from 'valibot';
import { fileNameSchema, fileNamesOf } from '../claims/attachments';
import type { Claim } from '../claims/claim';
import { findAirport } from '../directory/airports';
import { stopsOf } from '../directory/route';
import type { Reading } from '../forms/reading';
import { settingsSchema } from '../settings/settings';
import { upgradeClaim } from './format1/upgradeClaim';
import { bytesIn, storableClaimSchema } from './storableClaim';

const APP = 'landed-late';
const BACKUP_FORMAT = 2;

export const LARGEST_BACKUP_BYTES = 100_000_000;

/** Export stops short of the limit, so that a file still imports after being re-indented. */
const LARGEST_EXPORT_BYTES = 95_000_000;

/** More than a receipt's name and the punctuation around it. */
const BYTES_AROUND_A_RECEIPT = 100;

/** It looks for a wrong character, so that no pattern has a whole photo to backtrack through. */
function isBase64(text: string): boolean {
  return (
    text.length % 4 === 0 &&
    !/[^A-Za-z0-9+/]/.test(text.slice(0, -2)) &&
    /^[A-Za-z0-9+/]*=*$/.test(text.slice(-2))
  );
}

const headerSchema = v.object({ app: v.literal(APP), format: v.number() });

const contentsSchema = v.object({
  claims: v.pipe(
    v.array(storableClaimSchema),
    v.check(claims => new Set(claims.map(claim => claim.id)).size === claims.length),
  ),
  /** Null in a backup of format 1. */
  settings: v.nullable(settingsSchema),
  receipts: v.record(fileNameSchema, v.pipe(v.string(), v.check(isBase64))),
});
export type Backup = v.InferOutput<typeof contentsSchema>;

export type BackupProblem = 'TOO_LARGE' | 'NOT_A_BACKUP' | 'CUT_OFF' | 'NEWER' | 'DAMAGED';

/** Throws rather than write a file that import would refuse. */
export function writeBackup(backup: Backup): string {
  return JSON.stringify({ app: APP, format: BACKUP_FORMAT, ...v.parse(contentsSchema, backup) });
}

/** Checks the whole file. `trim` also drops a byte order mark. */
export function readBackup(text: string): Reading<Backup, BackupProblem> {
  if (text.length > LARGEST_BACKUP_BYTES) return { problem: 'TOO_LARGE' };

  let json: unknown;
  try {
    json = JSON.parse(text.trim());
  } catch {
    return { problem: text.slice(0, 100).includes(`"${APP}"`) ? 'CUT_OFF' : 'NOT_A_BACKUP' };
  }
  if (!v.is(headerSchema, json)) return { problem: 'NOT_A_BACKUP' };
  if (json.format > BACKUP_FORMAT) return { problem: 'NEWER' };

  const contents = v.safeParse(contentsSchema, json.format === 1 ? upgraded(json) : json, {
    abortEarly: true,
  });
  const isSound = contents.success && contents.output.claims.every(hasKnownAirports);
  return isSound ? { value: contents.output } : { problem: 'DAMAGED' };
}

/** Editing a claim looks its airports up again. */
function hasKnownAirports({ journey, matter }: Claim): boolean {
  const named = [journey.from, ...journey.via, journey.to].map(place => place.iata);
  return [...named, ...stopsOf(matter.facts)].every(findAirport);
}

function upgraded(backup: unknown): unknown {
  if (!v.is(v.looseObject({ claims: v.array(v.unknown()) }), backup)) return undefined;
  return { ...backup, claims: backup.claims.map(claim => upgradeClaim(claim)), settings: null };
}

/** At least what this claim adds to a backup. Base64 makes four bytes of every three. */
export function bytesInBackup(claim: Claim, receiptSizes: Map<string, number>): number {
  const textBytes = bytesIn(claim);
  const photoBytes = fileNamesOf(claim)
    .map(name => Math.ceil((receiptSizes.get(name) ?? 0) / 3) * 4 + BYTES_AROUND_A_RECEIPT)
    .reduce((sum, bytes) => sum + bytes, 0);
  return textBytes + photoBytes;
}

export function fitsInOneBackup(bytes: number): boolean {
  return bytes <= LARGEST_EXPORT_BYTES;
}
