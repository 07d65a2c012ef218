import { standingAttachments, type Attachment, type Purpose } from '../claims/attachments';
import type { Claim } from '../claims/claim';
import { formerAirlineOf } from '../claims/describe';
import type { ClaimEvent } from '../claims/events';
import { lines, type Block } from '../documents/document';
import { mediumOf } from '../documents/fileType';
import { Words } from '../i18n/words';
import { present } from '../present';

/** Why a printed document lacks some or all of an attachment's pages. */
export type PageGap =
  'LOCKED' | 'DAMAGED' | 'MISSING' | 'NO_ANSWER' | 'WALLET' | 'TOO_LONG' | 'NO_ROOM';

/** An attachment's pages as pictures in base64. */
export type Drawing = { pages: string[]; pageCount: number; gap?: PageGap };

/** By the attachment's id. */
export type Drawings = ReadonlyMap<string, Drawing>;

/** Pages past this are most likely the airline's terms. */
export const MOST_PAGES_SHOWN = 20;

/** What is known without opening the file. */
export function knownGapOf({ mimeType, fault, pageCount = 0 }: Attachment): PageGap | undefined {
  if (mediumOf(mimeType) === 'WALLET') return 'WALLET';
  return pageCount > MOST_PAGES_SHOWN ? 'TOO_LONG' : fault;
}

/** "Boarding pass: Ana", "Refusal of 12 January 2027" or "Receipt: Meals, €20". */
export function titleOf(
  words: Words,
  claim: Claim,
  attachment: Purpose & { description?: string },
): string {
  const { t } = words;
  const { kind, costId, eventId, description } = attachment;
  if (kind === 'OTHER' && description) return description;

  const cost = claim.costs.find(({ id }) => id === costId);
  const reply = claim.events.find(({ id }) => id === eventId);
  const name = reply ? replyName(words, reply) : t(`attachments.kinds.${kind}`);
  const ofCost = cost
    ? [
        t(`costs.kinds.${cost.kind}`),
        cost.description,
        cost.paidOn && words.longDay(cost.paidOn),
        words.money(cost.amount),
      ]
    : [];
  const otherAirline = reply && formerAirlineOf(words, claim, reply);
  const detail = present([otherAirline, ...ofCost, description]).join(', ');
  return detail ? t('attachments.named', { name, detail }) : name;
}

function replyName(words: Words, { type, on }: ClaimEvent): string {
  const sort = type === 'REFUSED' || type === 'DECIDED' || type === 'PAYMENT' ? type : 'OTHER';
  return words.t(`attachments.replies.${sort}`, { date: words.longDay(on) });
}

/** In the order they were added, so that a new one leaves the others their numbers. */
export function exhibitsOf(claim: Claim): Attachment[] {
  return standingAttachments(claim).filter(
    ({ isPrivate, kind }) => !isPrivate && kind !== 'IDENTITY',
  );
}

/** A document as the reader of a PDF meets it. */
type Labelled = { label: string; drawing: Drawing | undefined };

export function numberedExhibits(words: Words, claim: Claim, drawings: Drawings): Labelled[] {
  return exhibitsOf(claim).map((exhibit, index) => ({
    label: words.t('attachments.print.exhibit', {
      number: index + 1,
      title: titleOf(words, claim, exhibit),
    }),
    drawing: drawings.get(exhibit.id),
  }));
}

/** It says which documents the PDF does not show in full. */
export function contentsList({ t }: Words, documents: Labelled[]): Block[] {
  const entries = documents.map(({ label, drawing }) => {
    if (!drawing || drawing.pages.length === 0) return t('attachments.print.notShown', { label });
    const { pages, pageCount } = drawing;
    return pages.length < pageCount
      ? t('attachments.print.partShown', { label, shown: pages.length, pages: pageCount })
      : label;
  });
  return entries.length > 0 ? lines(...entries) : [];
}

export function pagesOf({ t }: Words, documents: Labelled[]): Block[] {
  return documents.flatMap(({ label, drawing }) => {
    const { pages = [], pageCount = 0 } = drawing ?? {};
    return pages.map((base64, index): Block => {
      const ofSeveral = t('attachments.print.page', { label, page: index + 1, pages: pageCount });
      return { type: 'photo', base64, caption: pageCount > 1 ? ofSeveral : label };
    });
  });
}
