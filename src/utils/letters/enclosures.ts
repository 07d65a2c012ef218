import { standingAttachments, type Attachment, type Purpose } from '../claims/attachments';
import { kindsAskedFor } from '../claims/checklist';
import type { Claim } from '../claims/claim';
import { goesToTheAirline, type LetterKind, type Version } from '../claims/letterKinds';
import { list, onNewPage, paragraph, type Printable, type TextBlock } from '../documents/document';
import { wordsFor } from '../i18n/words';
import type { Brief } from './brief';
import { contentsList, exhibitsOf, pagesOf, titleOf, type Drawings } from './exhibits';
import { itemsAskedFor } from './sumAskedFor';

/** Whoever decides sees everything. The airline has its own replies already. */
export function goesWith(kind: LetterKind, purpose: Purpose): boolean {
  if (purpose.kind === 'IDENTITY') return kind === 'DOCUMENTS';
  return kind === 'COMPLAINT' || (goesToTheAirline(kind) && purpose.kind !== 'REPLY');
}

/** The receipt for a cost that the letter does not ask for stays behind. */
export function enclosuresFor(claim: Claim, kind: LetterKind): Attachment[] {
  const askedFor = itemsAskedFor(claim, kind).map(({ id }) => id);
  return [...exhibitsOf(claim), ...proofOfIdentity(claim)].filter(
    one => goesWith(kind, one) && (!one.costId || askedFor.includes(one.costId)),
  );
}

/** It goes only where it was asked for. */
function proofOfIdentity(claim: Claim): Attachment[] {
  if (!kindsAskedFor(claim).includes('IDENTITY')) return [];
  return standingAttachments(claim).filter(one => one.kind === 'IDENTITY' && !one.isPrivate);
}

/** Of the documents that a letter lists, those that have not been deleted or made private since. */
export function enclosedIn(claim: Claim, { enclosures }: Version): Attachment[] {
  return standingAttachments(claim).filter(
    ({ id, isPrivate }) => enclosures.includes(id) && !isPrivate,
  );
}

/** Files with one title, such as a family's boarding passes, share a line. */
export function enclosureList({ claim, words, t }: Brief, kind: LetterKind): TextBlock[] {
  const titles = enclosuresFor(claim, kind).map(enclosure => titleOf(words, claim, enclosure));
  const entries = [...new Set(titles)].map(title => {
    const count = titles.filter(other => other === title).length;
    return count > 1 ? t('attachments.print.several', { title, number: count }) : title;
  });
  if (entries.length === 0) return [];
  return [
    ...paragraph(t('attachments.print.enclosures', { count: titles.length })),
    ...list(...entries),
  ];
}

/** For a web form, where each character counts: only the kinds of document. */
export function enclosuresInShort({ claim, t }: Brief): TextBlock[] {
  const enclosures = enclosuresFor(claim, 'SHORT_DEMAND');
  if (enclosures.length === 0) return [];
  const kinds = new Set(enclosures.map(({ kind }) => t(`attachments.kinds.${kind}`)));
  return paragraph(
    t('attachments.print.enclosures', { count: enclosures.length }),
    [...kinds].join(', '),
  );
}

/** The letter, followed by the pages of what it lists. */
export function withEnclosedPages(claim: Claim, version: Version, drawings: Drawings): Printable {
  const { letter } = version;
  const words = wordsFor(letter.language);
  const enclosures = enclosedIn(claim, version).map(enclosure => ({
    label: words.t('attachments.print.enclosure', { title: titleOf(words, claim, enclosure) }),
    drawing: drawings.get(enclosure.id),
  }));
  const incomplete = enclosures.filter(({ drawing }) => drawing?.gap);
  const blocks = [...contentsList(words, incomplete), ...pagesOf(words, enclosures)];
  return { ...letter, blocks: [...letter.blocks, ...onNewPage(blocks)] };
}
