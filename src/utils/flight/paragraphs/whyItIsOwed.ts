import { paragraph, type TextBlock } from '../../documents/document';
import type { Money } from '../../money/money';
import { present } from '../../present';
import type { Cancellation, Delay, DeniedBoarding } from '../rules/facts';
import { connectionPoints, denialPoint } from '../rules/points';
import { BAND_POINTS, DOWNGRADE_PERCENT } from '../rules/ruleSets';
import { fullSum } from '../rules/sums';
import type { FlightBrief } from './flightBrief';

/** Why the law applies and what it gives. A claim for costs alone needs only the first. */
export function whyItIsOwed(brief: FlightBrief): TextBlock[] {
  const { facts, verdict, isFixedSumOpen, point } = brief;
  if (!isFixedSumOpen) return paragraph(whyTheLawApplies(brief));
  const onConnections = connectionPoints(facts, verdict).map(point);
  return [
    ...paragraph(whyTheLawApplies(brief), ...onConnections, ...rightToPayment(brief)),
    ...theSum(brief),
  ];
}

export function whyTheLawApplies({
  verdict,
  journey,
  rules,
  words,
  t,
  article,
}: FlightBrief): string {
  const { coveredBy, regime, airline } = verdict;
  const values = {
    article: article(rules.scope.article),
    from: words.city(journey.from),
    to: words.city(journey.to),
    airline: airline.name,
  };
  return coveredBy === 'DEPARTURE'
    ? t('letters.law.coveredByDeparture', values)
    : t(`letters.law.coveredByArrival.${regime}`, values);
}

/** The article that sets this claim's sum, down to the point for its band. */
function sumArticle({ facts, verdict, rules, article }: FlightBrief): string {
  const rule = facts.disruption.type === 'DOWNGRADE' ? rules.downgrade : rules.sums;
  return article(rule.article + BAND_POINTS[verdict.band]);
}

function rightToPayment(brief: FlightBrief): string[] {
  const { disruption } = brief.facts;
  switch (disruption.type) {
    case 'DELAY':
      return afterDelay(brief, disruption);
    case 'CANCEL':
      return afterCancellation(brief, disruption);
    case 'DENIED':
      return afterDeniedBoarding(brief, disruption);
    case 'DOWNGRADE':
      return [
        brief.t('letters.law.downgrade', {
          article: brief.article(brief.rules.downgrade.article),
          days: brief.rules.downgrade.payWithinDays,
        }),
        brief.point('DOWNGRADE_FARE'),
      ];
  }
}

function afterDelay({ facts, rules, t, article, point }: FlightBrief, delay: Delay): string[] {
  const { article: inTheText, connectionArticle, endsWhen } = rules.delay;
  const onConnections = connectionArticle
    ? t('letters.law.missedConnection', { article: article(connectionArticle) })
    : point('LAST_STOP_COUNTS');
  const quotesTheDoors = endsWhen === 'DOORS_OPEN' && delay.arrivalTimes && !delay.divertedNearby;
  return present([
    inTheText
      ? t(`letters.law.delay.${rules.regime}`, { article: article(inTheText) })
      : point('DELAY_COUNTS'),
    quotesTheDoors && point('ARRIVAL_IS_DOORS_OPEN'),
    delay.divertedNearby && point('DIVERTED_NEARBY'),
    facts.via.length > 0 && onConnections,
  ]);
}

function afterCancellation(brief: FlightBrief, { form, reroute }: Cancellation): string[] {
  const { rules, t, article, point } = brief;
  return present([
    form && point(form),
    t('letters.law.cancellation', { article: article(rules.cancellation.article) }),
    reroute && t('letters.law.replacementTooFar', { article: article(rules.notice.article) }),
  ]);
}

function afterDeniedBoarding(brief: FlightBrief, denied: DeniedBoarding): string[] {
  const { rules, t, count, article, point } = brief;
  if (denied.volunteered) {
    return [t('letters.law.volunteer', { article: article(rules.volunteers.article), count })];
  }
  return [
    t('letters.law.deniedBoarding', { article: article(rules.deniedBoarding.article) }),
    point(denialPoint(denied)),
  ];
}

/** How the compensation is worked out, for as long as any of it is unpaid. */
export function theSum(brief: FlightBrief): TextBlock[] {
  const { facts, verdict, isFixedSumOpen, rules, words, t, count, article } = brief;
  if (!verdict.eligible || !isFixedSumOpen) return [];

  const { band, reduction } = verdict;
  const values = { km: words.number(verdict.distanceKm), article: sumArticle(brief) };
  const each = words.money(verdict.perPassenger);
  return paragraph(
    facts.disruption.type === 'DOWNGRADE'
      ? t('letters.sum.share', { ...values, percent: DOWNGRADE_PERCENT[band], sum: each })
      : t('letters.sum.band', { ...values, sum: words.money(fullSum(band, rules)) }),
    reduction &&
      t('letters.sum.reduced', {
        article: article(reduction.article),
        percent: reduction.percent,
        sum: each,
      }),
    count > 1 && t('letters.sum.total', { passengers: count, sum: words.money(verdict.total) }),
  );
}

export function theSumInShort(brief: FlightBrief, sum: Money): string {
  const { verdict, rules, words, t } = brief;
  return t('letters.short.compensation', {
    sum: words.money(sum),
    article: sumArticle(brief),
    law: t(`law.shortNames.${rules.regime}`),
    km: words.number(verdict.distanceKm),
  });
}
