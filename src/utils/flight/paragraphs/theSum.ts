import { paragraph, type TextBlock } from '../../documents/document';
import type { Money } from '../../money/money';
import { BAND_POINTS, DOWNGRADE_PERCENT } from '../rules/ruleSets';
import { fullSum, sumPerPassenger } from '../rules/sums';
import { sumsOwed } from '../rules/verdict';
import type { FlightBrief } from './flightBrief';

/** How the compensation is worked out, for as long as any of it is unpaid. */
export function theSum(brief: FlightBrief): TextBlock[] {
  const { facts, verdict, isFixedSumOpen, rules, words, t, count, article } = brief;
  if (!verdict.eligible || !isFixedSumOpen) return [];

  const { band, reduction, secondSum } = verdict;
  const values = { km: words.number(verdict.distanceKm), article: sumArticle(brief) };
  const { each, total } = sumsOwed(verdict);
  return paragraph(
    facts.disruption.type === 'DOWNGRADE'
      ? t('letters.sum.share', {
          ...values,
          percent: DOWNGRADE_PERCENT[band],
          sum: words.sums(each),
        })
      : t('letters.sum.band', { ...values, sum: words.money(fullSum(band, rules)) }),
    reduction &&
      t('letters.sum.reduced', {
        article: article(reduction.article),
        percent: reduction.percent,
        sum: words.money(sumPerPassenger(facts.disruption, band, rules)),
      }),
    secondSum && brief.point('SECOND_SUM'),
    secondSum &&
      t(facts.stayedBehind ? 'letters.sum.secondForSome' : 'letters.sum.second', {
        sum: words.money(secondSum),
        both: words.sums(each),
      }),
    count > 1 && t('letters.sum.total', { passengers: count, sum: words.sums(total) }),
  );
}

export function theSumInShort(brief: FlightBrief, sums: Money[]): string {
  const { verdict, rules, words, t } = brief;
  return t('letters.short.compensation', {
    sum: words.sums(sums),
    article: sumArticle(brief),
    law: t(`law.shortNames.${rules.regime}`),
    km: words.number(verdict.distanceKm),
  });
}

/** The article that sets this claim's sum, down to the point for its band. */
function sumArticle({ facts, verdict, rules, article }: FlightBrief): string {
  const rule = facts.disruption.type === 'DOWNGRADE' ? rules.downgrade : rules.sums;
  return article(rule.article + BAND_POINTS[verdict.band]);
}
