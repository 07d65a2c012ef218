import * as v from 'valibot';
import { upgradeClaim } from '../utils/backup/format1/upgradeClaim';
import { storableClaimSchema } from '../utils/backup/storableClaim';
import { instantSchema } from '../utils/calendar/days';
import { claimSchema, type Claim } from '../utils/claims/claim';
import type { Reading } from '../utils/forms/reading';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../utils/settings/settings';
import { unfinishedFormSchema, type UnfinishedForm } from './unfinishedForms';

const FORMAT = 2;
const CLAIM_PREFIX = 'claim:';
const SET_ASIDE_PREFIX = 'set-aside:';

const entitlementSchema = v.object({
  freeClaimUsed: v.boolean(),
  /** So that the free claim is still free when a backup brings it back. */
  freeClaimId: v.optional(v.string()),
  unlock: v.nullable(v.object({ token: v.string(), purchasedAt: instantSchema })),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

const unfinishedSchema = v.array(unfinishedFormSchema);
const backupOffersSchema = v.array(v.string());

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ format: v.number(), data: v.optional(v.unknown()) }),
);

export type UnreadableRecord = { key: string; text: string; problem: 'DAMAGED' | 'NEWER' };

export type Saved = {
  claims: ReadonlyMap<string, Claim>;
  settings: Settings;
  entitlement: Entitlement;
  unfinished: UnfinishedForm[];
  /** The claims whose offer of a backup has not been answered. */
  backupOffers: string[];
  unreadable: UnreadableRecord[];
  /** Records that were read in an older format, as they are to be written with the next save. */
  upgraded: Record<string, string>;
  hasSetAside: boolean;
};

export const NOTHING_SAVED: Saved = {
  claims: new Map(),
  settings: DEFAULT_SETTINGS,
  entitlement: { freeClaimUsed: false, unlock: null },
  unfinished: [],
  backupOffers: [],
  unreadable: [],
  upgraded: {},
  hasSetAside: false,
};

/** Records to write together. */
export type Change = {
  claims?: Claim[];
  settings?: Settings;
  entitlement?: Entitlement;
  unfinished?: UnfinishedForm[];
  backupOffers?: string[];
};

export function claimKey(id: string): string {
  return CLAIM_PREFIX + id;
}

export function claimIdOf(key: string): string | undefined {
  return key.startsWith(CLAIM_PREFIX) ? key.slice(CLAIM_PREFIX.length) : undefined;
}

/** Where an unreadable record goes when the passenger saves something in its place. */
export function setAsideKey(key: string, uniqueId: string): string {
  return `${SET_ASIDE_PREFIX}${uniqueId}:${key}`;
}

/** Throws rather than write a record that could not be read back. */
export function encode(change: Change): Record<string, string> {
  const { claims = [], settings, entitlement, unfinished, backupOffers } = change;
  const entries: Record<string, string> = {};
  for (const claim of claims)
    entries[claimKey(claim.id)] = encodeRecord(storableClaimSchema, claim);
  if (settings) entries.settings = encodeRecord(settingsSchema, settings);
  if (entitlement) entries.entitlement = encodeRecord(entitlementSchema, entitlement);
  if (unfinished) entries.unfinished = encodeRecord(unfinishedSchema, unfinished);
  if (backupOffers) entries.backupOffers = encodeRecord(backupOffersSchema, backupOffers);
  return entries;
}

/** Turns a record's data from format 1 into format 2. */
type Upgrade = (data: unknown) => unknown;

export function decode(entries: Record<string, string>): Saved {
  const keys = Object.keys(entries);
  const unreadable: UnreadableRecord[] = [];
  const upgraded: Saved['upgraded'] = {};

  function read<Schema extends v.GenericSchema>(
    key: string,
    schema: Schema,
    upgrade: Upgrade = data => data,
  ) {
    const text = entries[key];
    if (text === undefined) return undefined;
    const { value, problem } = decodeRecord(schema, text, upgrade);
    if (problem) unreadable.push({ key, text, problem });
    if (value?.wasUpgraded) upgraded[key] = encodeRecord(schema, value.data);
    return value?.data;
  }

  const settings = read('settings', settingsSchema);
  const claims = new Map<string, Claim>();
  for (const key of keys.filter(claimIdOf)) {
    const isUnderItsOwnKey = v.check((claim: Claim) => claimKey(claim.id) === key);
    const claim = read(key, v.pipe(claimSchema, isUnderItsOwnKey), data =>
      upgradeClaim(data, settings?.intervalDays),
    );
    if (claim) claims.set(claim.id, claim);
  }

  // Only a claim or a purchase writes these keys, and a buyer can restore the purchase.
  const hasClaimedOrBought = keys.some(key => key === 'entitlement' || claimIdOf(key));
  return {
    claims,
    settings: settings ?? DEFAULT_SETTINGS,
    entitlement: read('entitlement', entitlementSchema) ?? {
      freeClaimUsed: hasClaimedOrBought,
      unlock: null,
    },
    unfinished: read('unfinished', unfinishedSchema) ?? [],
    backupOffers: read('backupOffers', backupOffersSchema) ?? [],
    unreadable,
    upgraded,
    hasSetAside: keys.some(key => key.startsWith(SET_ASIDE_PREFIX)),
  };
}

function encodeRecord(schema: v.GenericSchema, data: unknown): string {
  return JSON.stringify({ format: FORMAT, data: v.parse(schema, data) });
}

function decodeRecord<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string,
  upgrade: Upgrade,
): Reading<{ data: v.InferOutput<Schema>; wasUpgraded: boolean }, UnreadableRecord['problem']> {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return { problem: 'DAMAGED' };
  const { format, data } = envelope.output;
  if (format > FORMAT) return { problem: 'NEWER' };

  const wasUpgraded = format === 1;
  const record = v.safeParse(schema, wasUpgraded ? upgrade(data) : data, { abortEarly: true });
  return record.success ? { value: { data: record.output, wasUpgraded } } : { problem: 'DAMAGED' };
}
