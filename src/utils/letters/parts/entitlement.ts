import { isCompensationOpen } from '../../claims/balances';
import { paragraph, type TextBlock } from '../../documents/document';
import type { Cancellation, Delay, DeniedBoarding } from '../../flight/rules/facts';
import { connectionPoints, denialPoint } from '../../flight/rules/points';
import { BAND_POINTS, DOWNGRADE_PERCENT } from '../../flight/rules/ruleSets';
import { fullSum } from '../../flight/rules/sums';
import { present } from '../../present';
import type { Brief } from '../brief';

/** Why the law applies and what it gives. A claim for costs alone needs only the first. */
export function entitlement(brief: Brief): TextBlock[] {
  const { claim, point } = brief;
  if (!isCompensationOpen(claim)) return paragraph(whyTheLawApplies(brief));
  const onConnections = connectionPoints(claim.facts, claim.verdict).map(point);
  return [
    ...paragraph(whyTheLawApplies(brief), ...onConnections, ...rightToPayment(brief)),
    ...theSum(brief),
  ];
}

export function whyTheLawApplies({ claim, rules, words, t, article }: Brief): string {
  const { coveredBy, regime, airline } = claim.verdict;
  const values = {
    article: article(rules.scope.article),
    from: words.city(claim.places.from),
    to: words.city(claim.places.to),
    airline: airline.name,
  };
  return coveredBy === 'DEPARTURE'
    ? t('letters.law.coveredByDeparture', values)
    : t(`letters.law.coveredByArrival.${regime}`, values);
}

/** The article that sets this claim's sum, down to the point for its band. */
export function sumArticle({ claim, rules, article }: Brief): string {
  const rule = claim.facts.disruption.type === 'DOWNGRADE' ? rules.downgrade : rules.sums;
  return article(rule.article + BAND_POINTS[claim.verdict.band]);
}

function rightToPayment(brief: Brief): string[] {
  const { disruption } = brief.claim.facts;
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

function afterDelay({ claim, rules, t, article, point }: Brief, delay: Delay): string[] {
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
    claim.facts.via.length > 0 && onConnections,
  ]);
}

function afterCancellation(brief: Brief, { form, reroute }: Cancellation): string[] {
  const { rules, t, article, point } = brief;
  return present([
    form && point(form),
    t('letters.law.cancellation', { article: article(rules.cancellation.article) }),
    reroute && t('letters.law.replacementTooFar', { article: article(rules.notice.article) }),
  ]);
}

function afterDeniedBoarding(brief: Brief, denied: DeniedBoarding): string[] {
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
export function theSum(brief: Brief): TextBlock[] {
  const { claim, rules, words, t, count, article } = brief;
  const { verdict } = claim;
  if (!verdict.eligible || !isCompensationOpen(claim)) return [];

  const { band, reduction } = verdict;
  const values = { km: words.number(verdict.distanceKm), article: sumArticle(brief) };
  const each = words.money(verdict.perPassenger);
  return paragraph(
    claim.facts.disruption.type === 'DOWNGRADE'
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
