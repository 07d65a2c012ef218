import { namesOnClaim } from '../../claims/detailsForm';
import { lines, paragraph, type Letter, type TextBlock } from '../../documents/document';
import { withCountryTranslated } from '../../i18n/addresses';
import { journeyNames } from '../../terms/journey';
import { airlineAddress } from '../parts/heading';
import { interestAskedFor, reasons, whyThisCourt, type CourtBrief } from './parts';

const TO_FILL_IN = '______________________';

export function statementOfClaim(brief: CourtBrief): Letter {
  const { claim, plan, courtName, date, words, t, count } = brief;
  const subject = t('courtPapers.statement.subject', journeyNames(brief));
  const sum = words.sums(plan.sums);
  const claimants = namesOnClaim(claim);
  const { parent, address } = claim.details;
  const signers = parent ? [parent] : claimants;
  const heading = (text: string): TextBlock => ({ type: 'heading', text });

  return {
    language: words.language,
    subject,
    blocks: [
      ...lines(
        t('courtPapers.statement.court', { court: courtName || TO_FILL_IN }),
        words.longDay(date),
      ),
      { type: 'title', text: subject },
      heading(t('courtPapers.statement.claimant', { count })),
      ...lines(
        words.list(claimants),
        parent && t('letters.heading.parent', { parent }),
        withCountryTranslated(address, words),
      ),
      heading(t('courtPapers.statement.defendant')),
      ...airlineAddress(brief),
      ...paragraph(claim.contact.address === '' && TO_FILL_IN),
      heading(t('courtPapers.statement.request')),
      ...paragraph(
        t('courtPapers.statement.order', { sum }),
        interestAskedFor(brief),
        t('courtPapers.statement.costs'),
      ),
      ...paragraph(
        signers.length > 1 && t('courtPapers.statement.together'),
        t('courtPapers.statement.ifSilent'),
      ),
      heading(t('courtPapers.statement.reasons')),
      ...reasons(brief),
      heading(t('courtPapers.statement.jurisdiction')),
      ...paragraph(...whyThisCourt(brief)),
      heading(t('courtPapers.statement.evidence')),
      ...paragraph(t('courtPapers.evidence')),
      ...paragraph(signers.length > 1 && t('letters.authorisation.children')),
      ...signers.map((name): TextBlock => ({
        type: 'signature',
        lines: [t('letters.authorisation.signHere'), name],
      })),
      { type: 'footnote', text: t('letters.notice') },
    ],
  };
}
