import type { Services } from '../api/services';
import type { Attachment } from '../utils/claims/attachments';
import { mediumOf } from '../utils/documents/fileType';
import {
  MOST_PAGES_SHOWN,
  type Drawing,
  type Drawings,
  type PageGap,
} from '../utils/letters/exhibits';

/** A PDF is printed from one string, which a phone's web view must take whole. */
const MOST_CHARACTERS_OF_PICTURES = 15_000_000;

const nothing = (gap: PageGap): Drawing => ({ pages: [], pageCount: 0, gap });

export async function drawAttachment(
  { attachments, errors, reader }: Services,
  { fileName, mimeType, fault }: Attachment,
  mostPages: number,
): Promise<Drawing> {
  const base64 = await attachments.read(fileName).catch(error => errors.report('FILES', error));
  if (!base64) return nothing('MISSING');
  if (fault) return nothing(fault);

  switch (mediumOf(mimeType)) {
    case 'PICTURE':
      return { pages: [base64], pageCount: 1 };
    case 'WALLET':
      return nothing('WALLET');
    case 'PDF': {
      const { value, problem } = await reader.draw(base64, mostPages);
      if (problem) return nothing(problem === 'UNKNOWN_FORMAT' ? 'DAMAGED' : problem);
      return value.pageCount > MOST_PAGES_SHOWN ? { ...value, gap: 'TOO_LONG' } : value;
    }
  }
}

/** For one PDF. A document that no longer fits in it is left out whole. */
export async function drawAttachments(
  services: Services,
  attachments: Attachment[],
): Promise<Drawings> {
  const drawings = new Map<string, Drawing>();
  let room = MOST_CHARACTERS_OF_PICTURES;
  for (const attachment of attachments) {
    const drawing = await drawAttachment(services, attachment, MOST_PAGES_SHOWN);
    const size = drawing.pages.reduce((sum, page) => sum + page.length, 0);
    drawings.set(attachment.id, size <= room ? drawing : nothing('NO_ROOM'));
    if (size <= room) room -= size;
  }
  return drawings;
}
