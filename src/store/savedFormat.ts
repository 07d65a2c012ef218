import * as v from 'valibot';
import { storableClaimSchema } from '../utils/backup/storableClaim';
import { claimSchema, type Claim } from '../utils/claims/claim';
import { instantSchema } from '../utils/claims/events';
import type { Reading } from '../utils/forms/reading';
import { LANGUAGES } from '../utils/i18n/languages';
import { REGIMES } from '../utils/law/regime';

const FORMAT = 1;
const CLAIM_PREFIX = 'claim:';
const SET_ASIDE_PREFIX = 'set-aside:';

export const REMINDER_INTERVALS = [7, 14, 21] as const;

const settingsSchema = v.object({
  intervalDays: v.picklist(REMINDER_INTERVALS),
  /** Null leaves the choice to the rules, the phone's language and the app's language in turn. */
  preferredLaw: v.nullable(v.picklist(REGIMES)),
  language: v.nullable(v.picklist(LANGUAGES)),
  letterLanguage: v.nullable(v.picklist(LANGUAGES)),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

const entitlementSchema = v.object({
  freeClaimUsed: v.boolean(),
  /** So that the free claim is still free when a backup brings it back. */
  freeClaimId: v.optional(v.string()),
  unlock: v.nullable(v.object({ token: v.string(), purchasedAt: instantSchema })),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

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
  unreadable: UnreadableRecord[];
  hasSetAside: boolean;
};

export const NOTHING_SAVED: Saved = {
  claims: new Map(),
  settings: { intervalDays: 14, preferredLaw: null, language: null, letterLanguage: null },
  entitlement: { freeClaimUsed: false, unlock: null },
  unreadable: [],
  hasSetAside: false,
};

/** Records to write together. */
export type Change = { claims?: Claim[]; settings?: Settings; entitlement?: Entitlement };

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
export function encode({ claims = [], settings, entitlement }: Change): Record<string, string> {
  const entries: Record<string, string> = {};
  for (const claim of claims)
    entries[claimKey(claim.id)] = encodeRecord(storableClaimSchema, claim);
  if (settings) entries.settings = encodeRecord(settingsSchema, settings);
  if (entitlement) entries.entitlement = encodeRecord(entitlementSchema, entitlement);
  return entries;
}

export function decode(entries: Record<string, string>): Saved {
  const keys = Object.keys(entries);
  const unreadable: UnreadableRecord[] = [];

  function read<Schema extends v.GenericSchema>(key: string, schema: Schema) {
    const text = entries[key];
    if (text === undefined) return undefined;
    const { value, problem } = decodeRecord(schema, text);
    if (problem) unreadable.push({ key, text, problem });
    return value;
  }

  const claims = new Map<string, Claim>();
  for (const key of keys.filter(claimIdOf)) {
    const isUnderItsOwnKey = v.check((claim: Claim) => claimKey(claim.id) === key);
    const claim = read(key, v.pipe(claimSchema, isUnderItsOwnKey));
    if (claim) claims.set(claim.id, claim);
  }

  // Only a claim or a purchase writes these keys, and a buyer can restore the purchase.
  const hasClaimedOrBought = keys.some(key => key === 'entitlement' || claimIdOf(key));
  return {
    claims,
    settings: read('settings', settingsSchema) ?? NOTHING_SAVED.settings,
    entitlement: read('entitlement', entitlementSchema) ?? {
      freeClaimUsed: hasClaimedOrBought,
      unlock: null,
    },
    unreadable,
    hasSetAside: keys.some(key => key.startsWith(SET_ASIDE_PREFIX)),
  };
}

function encodeRecord(schema: v.GenericSchema, data: unknown): string {
  return JSON.stringify({ format: FORMAT, data: v.parse(schema, data) });
}

function decodeRecord<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string,
): Reading<v.InferOutput<Schema>, UnreadableRecord['problem']> {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return { problem: 'DAMAGED' };
  if (envelope.output.format > FORMAT) return { problem: 'NEWER' };

  const record = v.safeParse(schema, envelope.output.data, { abortEarly: true });
  return record.success ? { value: record.output } : { problem: 'DAMAGED' };
}
