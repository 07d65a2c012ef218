import * as v from 'valibot';
import { fileNamesOf } from '../claims/attachments';
import type { Claim } from '../claims/claim';
import { findAirport } from '../directory/airports';
import { stopsOf } from '../directory/route';
import type { Reading } from '../forms/reading';
import { settingsSchema, type Settings } from '../settings/settings';
import { bytesIn, storableClaimSchema } from './storableClaim';

const APP = 'landed-late';
const BACKUP_FORMAT = 2;
const INDEX_FILE = 'backup.json';

const LARGEST_EXPORT_BYTES = 600_000_000;

/** Import takes a little more than export writes, so that a backup zipped again still opens. */
export const LARGEST_BACKUP_BYTES = 650_000_000;

/** Several times the largest claim, which leaves room for indentation. */
const LARGEST_TEXT_BYTES = 10_000_000;

/** More than a zip adds for each file. */
const BYTES_AROUND_A_FILE = 400;

/** `settings` is null in a backup of format 1. */
export type Backup = { claims: Claim[]; settings: Settings | null };

export type BackupProblem =
  | 'TOO_LARGE'
  | 'NOT_A_BACKUP'
  | 'ONE_PART'
  | 'CUT_OFF'
  | 'LOCKED'
  | 'NOT_UNPACKED'
  | 'NEWER'
  | 'DAMAGED';

/** Every text has it, so that one picked from an unzipped backup is recognised. */
const HEADER = { app: APP, format: BACKUP_FORMAT };
const headerSchema = v.looseObject({ app: v.literal(APP), format: v.number() });

/** Letters and the wizard look a claim's airports up again. */
export const importableClaimSchema = v.pipe(
  storableClaimSchema,
  v.check(claim => airportsOn(claim).every(findAirport)),
);

const indexSchema = v.object({
  settings: settingsSchema,
  claimIds: v.pipe(v.array(v.string()), v.check(areDistinct)),
});
const claimFileSchema = v.object({ claim: importableClaimSchema });

const claimFileName = (id: string) => `claim-${id}.json`;

function airportsOn({ journey, matter: { facts } }: Claim): string[] {
  const named = [journey.from, ...journey.via, journey.to].map(place => place.iata);
  const disruption = 'disruption' in facts ? facts.disruption : undefined;
  const others = disruption && 'reroute' in disruption ? disruption.replacementAirports : undefined;
  return [...named, ...stopsOf(facts), ...(others ? [others.from, others.to] : [])];
}

export function areDistinct(ids: string[]): boolean {
  return new Set(ids).size === ids.length;
}

/** A zip's texts, made one at a time. It throws rather than write a claim that cannot be saved. */
export function* backupTexts(claims: Claim[], settings: Settings) {
  const claimIds = claims.map(claim => claim.id);
  yield { name: INDEX_FILE, text: JSON.stringify({ ...HEADER, settings, claimIds }) };
  for (const claim of claims) {
    const text = JSON.stringify({ ...HEADER, claim: v.parse(storableClaimSchema, claim) });
    yield { name: claimFileName(claim.id), text };
  }
}

/** A computer that unzips a backup and zips it again puts the files in a folder. */
export function nameIn(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** What can be told from a zip's list, before anything is unpacked. */
export function problemWithEntries(
  entries: { path: string; bytes: number }[],
): BackupProblem | null {
  if (!entries.some(({ path }) => nameIn(path) === INDEX_FILE)) return 'NOT_A_BACKUP';
  return totalBytes(entries) > LARGEST_BACKUP_BYTES ? 'TOO_LARGE' : null;
}

/** `trim` also drops a byte order mark. */
export function readOurJson(text: string): Reading<{ format: number }, BackupProblem> {
  const looksLikeOurs = text.slice(0, 100).includes(`"${APP}"`);
  let json: unknown;
  try {
    json = JSON.parse(text.trim());
  } catch {
    return { problem: looksLikeOurs ? 'CUT_OFF' : 'NOT_A_BACKUP' };
  }
  if (!v.is(headerSchema, json)) return { problem: looksLikeOurs ? 'DAMAGED' : 'NOT_A_BACKUP' };
  return json.format > BACKUP_FORMAT ? { problem: 'NEWER' } : { value: json };
}

type TextFile = { bytes: number; readText(): Promise<string> };

async function readPart<Part>(
  schema: v.GenericSchema<unknown, Part>,
  file: TextFile | undefined,
): Promise<Reading<Part, BackupProblem>> {
  if (!file || file.bytes > LARGEST_TEXT_BYTES) return { problem: 'DAMAGED' };
  const { value, problem } = readOurJson(await file.readText());
  if (problem) return { problem };
  const part = v.safeParse(schema, value, { abortEarly: true });
  return part.success ? { value: part.output } : { problem: 'DAMAGED' };
}

/** Checks every claim of an unpacked zip, whose files are given by name. */
export async function readBackup(
  files: ReadonlyMap<string, TextFile>,
): Promise<Reading<Backup, BackupProblem>> {
  const index = await readPart(indexSchema, files.get(INDEX_FILE));
  if (index.problem) return { problem: index.problem };

  const claims: Claim[] = [];
  for (const id of index.value.claimIds) {
    const { value } = await readPart(claimFileSchema, files.get(claimFileName(id)));
    if (value?.claim.id !== id) return { problem: 'DAMAGED' };
    claims.push(value.claim);
  }
  return { value: { claims, settings: index.value.settings } };
}

/** At least what this claim adds to a backup. */
export function bytesInBackup(claim: Claim, fileSizes: Map<string, number>): number {
  const sizes = [bytesIn(claim), ...fileNamesOf(claim).map(name => fileSizes.get(name) ?? 0)];
  return sizes.reduce((sum, bytes) => sum + bytes + BYTES_AROUND_A_FILE, 0);
}

export function totalBytes(sized: { bytes: number }[]): number {
  return sized.reduce((total, { bytes }) => total + bytes, 0);
}

export function fitsInOneBackup(bytes: number): boolean {
  return bytes <= LARGEST_EXPORT_BYTES;
}
