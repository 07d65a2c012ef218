import { plusDays, type CalendarDay } from '../calendar/days';
import type { Claim } from '../claims/claim';
import { isDemand, type LetterKind } from '../claims/letterKinds';
import { termsOf } from '../claims/matter';
import { contextOf, pleadingOf } from '../claims/pleadingOf';
import { daysToRebook } from '../flight/paragraphs/rebooking';
import type { Language } from '../i18n/languages';
import { Words, wordsFor } from '../i18n/words';
import type { Journey } from '../terms/journey';
import type { Pleading, Writing } from '../terms/pleading';

const BEFORE_ACTION_DAYS = 14;

export type LetterOptions = { language: Language; date: CalendarDay; intervalDays: number };

/** What every letter is written from. */
export type Brief = {
  claim: Claim;
  kind: LetterKind;
  journey: Journey;
  pleading: Pleading;
  /** "Under" and the full name of the law. */
  underLaw: string;
  date: CalendarDay;
  replyBy: CalendarDay;
  words: Words;
  t: Words['t'];
  /** The number of passengers, which chooses between "I" and "we". */
  count: number;
  context: Writing['context'];
};

export function briefFor(claim: Claim, kind: LetterKind, options: LetterOptions): Brief {
  const words = wordsFor(options.language);
  const pleading = pleadingOf(claim, words, options.date);
  return {
    claim,
    kind,
    journey: claim.journey,
    pleading,
    underLaw: pleading.underLaw,
    date: options.date,
    replyBy: replyDayFor(claim, kind, options),
    words,
    t: words.t,
    count: claim.journey.passengers,
    context: contextOf(claim),
  };
}

/** A letter gives the airline the passenger's interval, or longer if the law does. */
export function replyDayFor(
  claim: Claim,
  kind: LetterKind,
  { date, intervalDays }: LetterOptions,
): CalendarDay {
  if (kind === 'REBOOKING') return plusDays(date, daysToRebook(date, claim.journey.flightDate));
  if (kind === 'BEFORE_ACTION') return plusDays(date, BEFORE_ACTION_DAYS);
  return plusDays(date, Math.max(intervalDays, isDemand(kind) ? termsOf(claim).daysToReply : 0));
}
