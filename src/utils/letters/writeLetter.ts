import { bagComplaint } from '../baggage/paragraphs/bagComplaint';
import type { Claim } from '../claims/claim';
import { forumName, regulatorName } from '../claims/describe';
import { claimantOf } from '../claims/detailsForm';
import { forumFor } from '../claims/forum';
import type { LetterKind } from '../claims/letterKinds';
import { writingFor } from '../claims/pleadingOf';
import { lines, paragraph, type Letter, type TextBlock } from '../documents/document';
import { journeyNames } from '../terms/journey';
import { isConciliator } from '../terms/terms';
import { briefFor, type Brief, type LetterOptions } from './brief';
import { enforcementNotice } from './court/enforcementNotice';
import { coverLetter } from './coverLetter';
import { demand, rebooking } from './demand';
import { enclosureList } from './enclosures';
import { authorisation, complaint, finalNotice, letterBeforeAction } from './escalation';
import { airlineAddress, references, sender } from './parts/heading';
import { ownWords, whereToPay } from './parts/personal';
import { answerOffer, chaseAgreed, claimBalance, rebuttal } from './replies';
import { shortDemand } from './shortDemand';
import { itemsAskedFor } from './sumAskedFor';

const BODIES = {
  BAG_MISSING: complaintAboutBag,
  BAG_LATE: complaintAboutBag,
  BAG_DAMAGED: complaintAboutBag,
  REBOOKING: rebooking,
  DEMAND: demand,
  REBUTTAL: rebuttal,
  DECLINE_OFFER: answerOffer,
  DOCUMENTS: coverLetter,
  CHASE_AGREED: chaseAgreed,
  BALANCE: claimBalance,
  FINAL_NOTICE: finalNotice,
  COMPLAINT: complaint,
  BEFORE_ACTION: letterBeforeAction,
  ENFORCEMENT_NOTICE: enforcementNotice,
};

/** Any letter that `canWrite` allows. */
export function writeLetter(claim: Claim, kind: LetterKind, options: LetterOptions): Letter {
  const brief = briefFor(claim, kind, options, itemsAskedFor(claim, kind));
  const { words, t } = brief;
  const subject = subjectOf(brief, kind);
  if (kind === 'SHORT_DEMAND') return shortDemand(brief, subject);

  const head: TextBlock[] = [{ type: 'title', text: subject }, ...references(brief)];
  const blocks: TextBlock[] =
    kind === 'AUTHORISATION'
      ? [...head, ...authorisation(brief)]
      : [
          ...sender(brief),
          ...(kind === 'COMPLAINT' ? forumAddress(brief) : airlineAddress(brief)),
          ...lines(words.longDay(options.date)),
          ...head,
          ...paragraph(t('letters.salutation')),
          ...BODIES[kind](brief),
          ...whereToPay(brief),
          ...paragraph(t('letters.closing')),
          { type: 'signature', lines: [claimantOf(claim)] },
          ...enclosureList(brief, kind),
        ];

  return {
    language: options.language,
    subject,
    blocks: [...blocks, { type: 'footnote', text: t('letters.notice') }],
  };
}

function subjectOf(brief: Brief, kind: LetterKind): string {
  const { claim, t } = brief;
  return kind === 'COMPLAINT' && isConciliator(forumFor(claim))
    ? t('letters.complaint.conciliation.subject', journeyNames(brief))
    : t(`letters.kinds.${kind}.subject`, journeyNames(brief));
}

function complaintAboutBag(brief: Brief): TextBlock[] {
  const { claim, words, date } = brief;
  if (claim.matter.kind !== 'BAGGAGE')
    throw new Error('This letter is about a bag, and the claim has none');
  return [
    ...bagComplaint({ ...claim.matter, ...writingFor(claim, words, date) }),
    ...ownWords(brief),
  ];
}

function forumAddress({ claim, words }: Brief): TextBlock[] {
  const forum = forumFor(claim);
  return lines(forum ? forumName(words, claim, forum) : regulatorName(words, claim));
}
