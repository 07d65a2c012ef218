import * as v from 'valibot';
import { tidyLines } from '../forms/text';
import type { Claim } from './claim';
import type { ReplyKind } from './events';
import { LETTER_KINDS, type LetterKind } from './letterKinds';
import { lastMoveOf } from './moves';

/** What the passenger adds to one letter. */
export const ownWordsSchema = v.object({
  kind: v.picklist(LETTER_KINDS),
  /** The reply that the letter answers, so that the answer to a later one starts empty. */
  replyId: v.nullable(v.string()),
  text: v.string(),
});
export type OwnWords = v.InferOutput<typeof ownWordsSchema>;

const REPLY_ANSWERED_BY: Record<LetterKind, ReplyKind | null> = {
  REBUTTAL: 'REFUSED',
  DECLINE_OFFER: 'OFFERED',
  DOCUMENTS: 'DOCUMENTS_ASKED',
  BAG_MISSING: null,
  BAG_LATE: null,
  BAG_DAMAGED: null,
  REBOOKING: null,
  DEMAND: null,
  SHORT_DEMAND: null,
  CHASE_AGREED: null,
  BALANCE: null,
  FINAL_NOTICE: null,
  COMPLAINT: null,
  BEFORE_ACTION: null,
  ENFORCEMENT_NOTICE: null,
  AUTHORISATION: null,
};

/** Empty where there are none. */
export function ownWordsIn(claim: Claim, kind: LetterKind): string {
  return entryFor(claim, kind)?.text ?? '';
}

export function withOwnWords(claim: Claim, kind: LetterKind, typed: string): Claim {
  const replaced = entryFor(claim, kind);
  const entered = { kind, replyId: replyIdFor(claim, kind), text: tidyLines(typed) };
  const all = [...claim.ownWords, entered];
  return { ...claim, ownWords: all.filter(entry => entry !== replaced && entry.text !== '') };
}

function entryFor(claim: Claim, kind: LetterKind): OwnWords | undefined {
  const replyId = replyIdFor(claim, kind);
  return claim.ownWords.find(entry => entry.kind === kind && entry.replyId === replyId);
}

function replyIdFor(claim: Claim, kind: LetterKind): string | null {
  const reply = REPLY_ANSWERED_BY[kind];
  return (reply && lastMoveOf(claim, reply)?.id) ?? null;
}
