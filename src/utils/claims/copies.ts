import * as v from 'valibot';
import { toText } from '../documents/toText';
import type { ClaimEvent } from './events';
import { isSameLetter, versionSchema, type LetterKind, type Version } from './letterKinds';

const MOST_COPIES = 20;

/** A letter as it left the app. The claim may change before the passenger marks it as sent. */
export const copySchema = v.object({
  version: versionSchema,
  brand: v.string(),
  /** The event in which this letter, in this version or another, was marked as sent. */
  sentIn: v.nullable(v.string()),
});
export type Copy = v.InferOutput<typeof copySchema>;

type WithCopies = { brand: string; copies: Copy[]; events: ClaimEvent[] };

/** Oldest first. Removing a sent letter from the timeline makes its copies unsent again. */
export function unsentCopies({ brand, copies, events }: WithCopies, kind: LetterKind): Copy[] {
  const standing = new Set(events.filter(event => !event.removed).map(event => event.id));
  return copies
    .filter(copy => copy.brand === brand && isSameLetter(copy.version.kind, kind))
    .filter(copy => copy.sentIn === null || !standing.has(copy.sentIn));
}

/** Each text is kept once, in the place of its latest copy. */
export function withCopies(copies: Copy[], later: Copy[]): Copy[] {
  const earlier = copies.filter(copy => !later.some(one => isSameText(one.version, copy.version)));
  return [...earlier, ...later].slice(-MOST_COPIES);
}

export function isSameText(one: Version, other: Version): boolean {
  return toText(one.letter) === toText(other.letter);
}
