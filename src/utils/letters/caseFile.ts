import type { Claim } from '../claims/claim';
import { describeEvent, noteOf } from '../claims/describe';
import { claimantOf } from '../claims/detailsForm';
import { REPLY_KINDS } from '../claims/events';
import { movesOf, wasWrittenElsewhere } from '../claims/moves';
import { lines, onNewPage, paragraph, type Block, type Printable } from '../documents/document';
import { wordFor } from '../terms/costs';
import { journeyNames } from '../terms/journey';
import { briefFor, type Brief, type LetterOptions } from './brief';
import { contentsList, numberedExhibits, pagesOf, type Drawings } from './exhibits';
import { chronology } from './parts/chronology';
import { itemisedCosts } from './parts/costs';
import { references } from './parts/heading';
import { paidAndOpen } from './parts/payment';

/** Everything that an adjudicator or a court needs, in one document. */
export function caseFile(claim: Claim, drawings: Drawings, options: LetterOptions): Printable {
  const brief = briefFor(claim, 'COMPLAINT', options);
  const { pleading, words, t } = brief;
  const subject = t('letters.caseFile.subject', journeyNames(brief));
  const { address } = claim.details;
  const claimant = [claimantOf(claim), ...address.split('\n')].filter(Boolean).join(', ');
  const exhibits = numberedExhibits(words, claim, drawings);

  const blocks: Block[] = [
    { type: 'title', text: subject },
    ...lines(
      t('letters.caseFile.claimant', { claimant }),
      t('letters.caseFile.airline', { airline: claim.contact.legalName }),
      t('letters.caseFile.law', { law: pleading.law }),
      t('letters.caseFile.preparedOn', { date: words.longDay(options.date) }),
    ),
    ...references(brief),
    ...section(t('letters.caseFile.summary'), [
      ...pleading.whatHappened(),
      ...paragraph(pleading.reasonGiven()),
      ...pleading.whyItIsOwed(),
      ...paidAndOpen(brief),
    ]),
    ...section(t('letters.caseFile.chronology'), chronology(brief)),
    ...section(t('letters.caseFile.replies'), replies(brief)),
    ...section(
      t('letters.caseFile.costs', { context: wordFor(claim.costs) }),
      claim.costs.length > 0 ? itemisedCosts(brief) : [],
    ),
    ...section(t('attachments.print.exhibits'), contentsList(words, exhibits)),
    { type: 'footnote', text: t('letters.notice') },
    ...lettersAsSent(brief),
    ...onNewPage(pagesOf(words, exhibits)),
  ];
  return { language: options.language, subject, blocks };
}

function replies({ claim, words, t }: Brief): Block[] {
  return movesOf(claim, ...REPLY_KINDS).flatMap(reply =>
    lines(
      t('letters.chronology.entry', {
        date: words.longDay(reply.on),
        event: describeEvent(words, claim, reply),
      }),
      noteOf(reply) && t('letters.caseFile.note', { note: noteOf(reply) }),
    ),
  );
}

function lettersAsSent({ claim, words, t }: Brief): Block[] {
  const ours = movesOf(claim, 'LETTER_SENT').filter(sent => !wasWrittenElsewhere(claim, sent));
  return ours.flatMap(({ letter, on }, index) => {
    const heading = t('letters.caseFile.letter', { number: index + 1, date: words.longDay(on) });
    return onNewPage(section(heading, letter.blocks));
  });
}

function section(heading: string, blocks: Block[]): Block[] {
  return blocks.length > 0 ? [{ type: 'heading', text: heading }, ...blocks] : [];
}
