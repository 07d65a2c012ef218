import { regionOf } from '../../directory/territories';
import { paragraph, type TextBlock } from '../../documents/document';
import { present, type Optional } from '../../present';
import { isAlsoADelay, type Cancellation, type Delay, type DeniedBoarding } from '../rules/facts';
import { replacementWasClose } from '../rules/failedRule';
import { classingPoint, connectionPoints, denialPoint } from '../rules/points';
import { declinedOtherAirports, isReplaceable } from '../rules/replacement';
import type { FlightBrief } from './flightBrief';
import { theSum } from './theSum';

/** Why the law applies and what it gives. A claim for costs alone needs only the first. */
export function whyItIsOwed(brief: FlightBrief): TextBlock[] {
  const { facts, verdict, isFixedSumOpen, point } = brief;
  if (!isFixedSumOpen) return paragraph(whyTheLawApplies(brief));
  const onConnections = connectionPoints(facts, verdict).map(point);
  return [
    ...paragraph(
      whyTheLawApplies(brief),
      ...onConnections,
      ...rightToPayment(brief),
      whyTheOfferDoesNotCount(brief),
    ),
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
  if (coveredBy === 'DEPARTURE') return t('letters.law.coveredByDeparture', values);
  const isCommunityCarrier = regime === 'EU' && regionOf(airline.licenceCountry) === 'EU';
  return t(`letters.law.coveredByArrival.${isCommunityCarrier ? 'COMMUNITY' : regime}`, values);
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

function whyTheOfferDoesNotCount({ facts: { disruption }, t }: FlightBrief): Optional<string> {
  return (
    isReplaceable(disruption) && declinedOtherAirports(disruption) && t('letters.law.otherAirports')
  );
}

function rightAfterDelay({ rules, t, article, point }: FlightBrief): string {
  return rules.delay.article
    ? t(`letters.law.delay.${rules.regime}`, { article: article(rules.delay.article) })
    : point('DELAY_COUNTS');
}

function afterDelay(brief: FlightBrief, delay: Delay): string[] {
  const { facts, rules, t, article, point } = brief;
  const { connectionArticle, endsWhen } = rules.delay;
  const onConnections = connectionArticle
    ? t('letters.law.missedConnection', { article: article(connectionArticle) })
    : point('LAST_STOP_COUNTS');
  const quotesTheDoors =
    endsWhen === 'DOORS_OPEN' && delay.arrivalTimes && delay.travelled && !delay.divertedNearby;
  return present([
    rightAfterDelay(brief),
    delay.retimed && point('BOOKED_TIME_COUNTS'),
    quotesTheDoors && point('ARRIVAL_IS_DOORS_OPEN'),
    delay.divertedNearby && point('DIVERTED_NEARBY'),
    facts.via.length > 0 && onConnections,
  ]);
}

function afterCancellation(brief: FlightBrief, cancellation: Cancellation): string[] {
  const { rules, t, article, point } = brief;
  const classing = classingPoint(cancellation);
  const wasTooFar = cancellation.reroute !== null && !replacementWasClose(cancellation, rules);
  return present([
    classing && point(classing),
    cancellation.form === 'MOVED_LATER' && t('letters.law.movedLater'),
    t('letters.law.cancellation', { article: article(rules.cancellation.article) }),
    wasTooFar && t('letters.law.replacementTooFar', { article: article(rules.notice.article) }),
    ...(isAlsoADelay(cancellation)
      ? [t('letters.law.orElseADelay'), rightAfterDelay(brief), point('BOOKED_TIME_COUNTS')]
      : []),
  ]);
}

function afterDeniedBoarding(brief: FlightBrief, denied: DeniedBoarding): string[] {
  const { rules, t, count, context, article, point } = brief;
  if (denied.volunteered) {
    return [
      t('letters.law.volunteer', { article: article(rules.volunteers.article), count, context }),
    ];
  }
  return [
    t(
      rules.deniedBoarding.isDueAtOnce
        ? 'letters.law.deniedBoardingAtOnce'
        : 'letters.law.deniedBoarding',
      { article: article(rules.deniedBoarding.article) },
    ),
    point(denialPoint(denied)),
  ];
}
