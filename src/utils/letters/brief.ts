import { plusDays, type CalendarDay } from '../calendar/days';
import { openItems } from '../claims/balances';
import type { Claim } from '../claims/claim';
import type { Item } from '../claims/items';
import { isDemand, type LetterKind } from '../claims/letterKinds';
import { pleadingFor, termsOf } from '../claims/matter';
import { contextOf, writingFor } from '../claims/pleadingOf';
import { daysToRebook } from '../flight/paragraphs/rebooking';
import type { Language } from '../i18n/languages';
import { Words, wordsFor } from '../i18n/words';
import { present } from '../present';
import type { Journey } from '../terms/journey';
import type { Pleading, Writing } from '../terms/pleading';

const BEFORE_ACTION_DAYS = 14;

export type LetterOptions = { language: Language; date: CalendarDay; intervalDays: number };

/** What every letter is written from. */
export type Brief = {
  claim: Claim;
  kind: LetterKind;
  /** The open items that the letter is about. */
  items: Item[];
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

export function briefFor(
  claim: Claim,
  kind: LetterKind,
  options: LetterOptions,
  items = openItems(claim),
): Brief {
  const words = wordsFor(options.language);
  const openCosts = present(items.map(item => item.cost));
  const pleading = pleadingFor(claim.matter, {
    ...writingFor(claim, words, options.date),
    openCosts,
  });
  return {
    claim,
    kind,
    items,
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
