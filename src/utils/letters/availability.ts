import { agreedAndUnpaid, outstanding } from '../claims/balances';
import type { Claim } from '../claims/claim';
import { hasReachedAirline } from '../claims/dates';
import { LETTER_KINDS, type LetterKind } from '../claims/events';
import { demandSentOn, isOpen, lastEventOf } from '../claims/history';
import type { Language } from '../i18n/languages';

/** The letters that would be true if written now. */
export function availableLetters(claim: Claim): LetterKind[] {
  if (!isOpen(claim) || outstanding(claim).length === 0) return [];

  const isUnsent = demandSentOn(claim) === undefined;
  const wasAsked = hasReachedAirline(claim);
  const isAvailable: Record<LetterKind, boolean> = {
    DEMAND: isUnsent,
    SHORT_DEMAND: true,
    REBUTTAL: lastEventOf(claim, 'REFUSED') !== undefined,
    DECLINE_OFFER: lastEventOf(claim, 'OFFERED') !== undefined,
    CHASE_AGREED: agreedAndUnpaid(claim).length > 0,
    BALANCE: lastEventOf(claim, 'PAYMENT') !== undefined || (wasAsked && claim.costs.length > 0),
    FINAL_NOTICE: wasAsked,
    COMPLAINT: wasAsked,
    BEFORE_ACTION: wasAsked,
    AUTHORISATION: claim.facts.passengers > 1,
  };
  return LETTER_KINDS.filter(kind => isAvailable[kind]);
}

/** The claim's own choice. Failing that English for a UK claim, and otherwise the default. */
export function letterLanguageOf(claim: Claim, byDefault: Language): Language {
  return claim.letterLanguage ?? (claim.verdict.regime === 'UK' ? 'en' : byDefault);
}
