import { claimantOf, namesOnClaim } from '../../claims/detailsForm';
import { lines, type TextBlock } from '../../documents/document';
import { withCountryTranslated } from '../../i18n/addresses';
import type { Brief } from '../brief';

export function sender({ claim }: Brief): TextBlock[] {
  const { details } = claim;
  return lines(claimantOf(claim), details.address, details.email, details.phone);
}

export function airlineAddress({ claim: { contact }, words, t }: Brief): TextBlock[] {
  return lines(
    contact.legalName,
    contact.careOf && t('letters.heading.careOf', { airline: contact.careOf }),
    withCountryTranslated(contact.address, words),
  );
}

export function references(brief: Brief, names = namesOnClaim(brief.claim)): TextBlock[] {
  const { claim, words, t, count } = brief;
  const { bookingRef, caseNumber, parent } = claim.details;
  const unnamed = count - names.length;
  return lines(
    t('letters.heading.bookingRef', { reference: bookingRef }),
    caseNumber && t('letters.heading.caseNumber', { reference: caseNumber }),
    ...brief.pleading.references(),
    unnamed > 0
      ? t('letters.heading.passengersAndOthers', { names: names.join(', '), count: unnamed })
      : t('letters.heading.passengers', { names: words.list(names), count }),
    parent && t('letters.heading.parent', { parent }),
  );
}
