import { plusDays, type CalendarDay } from '../calendar/days';
import type { Claim } from '../claims/claim';
import { daysToReply } from '../claims/dates';
import type { LetterKind } from '../claims/events';
import type { Language } from '../i18n/languages';
import { wordsFor, type Words } from '../i18n/words';
import { citeArticle, statePoint } from '../law/cite';
import type { Point } from '../law/points';
import { RULE_SETS, type RuleSet } from '../flight/rules/ruleSets';

export type LetterOptions = { language: Language; date: CalendarDay; intervalDays: number };

/** What every paragraph is written from. */
export type Brief = {
  claim: Claim;
  rules: RuleSet;
  /** The full name of the law, as a letter cites it. */
  law: string;
  date: CalendarDay;
  replyBy: CalendarDay;
  words: Words;
  t: Words['t'];
  /** The number of passengers, which chooses between "I" and "we". */
  count: number;
  article(reference: string): string;
  point(point: Point): string;
};

export function briefFor(claim: Claim, kind: LetterKind, options: LetterOptions): Brief {
  const words = wordsFor(options.language);
  return {
    claim,
    rules: RULE_SETS[claim.verdict.ruleSet],
    law: words.t(`law.names.${claim.verdict.ruleSet}`),
    date: options.date,
    replyBy: plusDays(options.date, daysToReply(claim, kind, options.intervalDays)),
    words,
    t: words.t,
    count: claim.facts.passengers,
    article: reference => citeArticle(words, reference),
    point: point => statePoint(words, point, claim.verdict.regime),
  };
}
