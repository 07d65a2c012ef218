import type { Attachment } from '../../utils/claims/attachments';
import type { Claim } from '../../utils/claims/claim';
import { mediumOf } from '../../utils/documents/fileType';
import { Words } from '../../utils/i18n/words';
import { MOST_PAGES_SHOWN, titleOf, type PageGap } from '../../utils/letters/exhibits';
import { present } from '../../utils/present';
import type { IconName } from '../components/Icon';
import type { Message } from '../components/Notice';

const ICONS = {
  PICTURE: 'image-outline',
  PDF: 'file-pdf-box',
  WALLET: 'wallet-outline',
} satisfies Record<string, IconName>;

export function iconOf({ mimeType, fault }: Attachment): IconName {
  return fault ? 'file-alert-outline' : ICONS[mediumOf(mimeType)];
}

/** "PDF · 3 pages · Only for you" */
export function describeFile(
  { t }: Words,
  { mimeType, pageCount, fault, isPrivate }: Attachment,
): string {
  return present([
    t(`attachments.file.${mediumOf(mimeType)}`),
    pageCount !== undefined && t('attachments.file.pages', { count: pageCount }),
    fault && t(`attachments.file.${fault}`),
    isPrivate && t('attachments.file.private'),
  ]).join(' · ');
}

export function explainGap({ t }: Words, gap: PageGap): string {
  return t(`attachments.gaps.${gap}`, { pages: MOST_PAGES_SHOWN });
}

/** Names each document that a PDF lists but does not show in full, with the cause. */
export function warningOfGaps(
  words: Words,
  claim: Claim,
  gapOf: (attachment: Attachment) => PageGap | undefined,
): Message | undefined {
  const gaps = new Set(present(claim.attachments.map(gapOf)));
  const warnings = [...gaps].map(gap => {
    const affected = claim.attachments.filter(attachment => gapOf(attachment) === gap);
    const titles = new Set(affected.map(attachment => titleOf(words, claim, attachment)));
    return [...titles, explainGap(words, gap)].join('\n');
  });
  return warnings.length > 0 ? { tone: 'warning', text: warnings.join('\n\n') } : undefined;
}
