import type { Claim } from '../claims/claim';
import { forumName } from '../claims/describe';
import { forumFor } from '../claims/forum';
import type { LetterKind } from '../claims/letterKinds';
import { termsOf } from '../claims/matter';
import { lines, paragraph, type Letter, type TextBlock } from '../documents/document';
import { journeyNames } from '../terms/journey';
import { briefFor, type Brief, type LetterOptions } from './brief';
import { demand } from './demand';
import { authorisation, complaint, finalNotice, letterBeforeAction } from './escalation';
import { airlineAddress, references, sender } from './parts/heading';
import { chaseAgreed, claimBalance, declineOffer, rebuttal } from './replies';
import { shortDemand } from './shortDemand';

const BODIES = {
  DEMAND: demand,
  REBUTTAL: rebuttal,
  DECLINE_OFFER: declineOffer,
  CHASE_AGREED: chaseAgreed,
  BALANCE: claimBalance,
  FINAL_NOTICE: finalNotice,
  COMPLAINT: complaint,
  BEFORE_ACTION: letterBeforeAction,
};

/** Any letter that `canWrite` allows. */
export function writeLetter(claim: Claim, kind: LetterKind, options: LetterOptions): Letter {
  const brief = briefFor(claim, kind, options);
  const { words, t } = brief;
  const subject = t(`letters.kinds.${kind}.subject`, journeyNames(brief));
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
          ...paragraph(t('letters.closing')),
          { type: 'signature', lines: [claim.details.passengerNames[0]] },
        ];

  return {
    language: options.language,
    subject,
    blocks: [...blocks, { type: 'footnote', text: t('letters.notice') }],
  };
}

function forumAddress({ claim, words, t }: Brief): TextBlock[] {
  const forum = forumFor(claim);
  const regulator = t(`regulators.${termsOf(claim).regulatorId}.name`);
  return lines(forum ? forumName(words, claim, forum) : regulator);
}
