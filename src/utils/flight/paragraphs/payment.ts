import type { Optional } from '../../present';
import type { FlightBrief } from './flightBrief';

export function timeToAnswer(brief: FlightBrief): Optional<string> {
  const { facts, isFixedSumOpen, rules, t, article } = brief;
  if (!rules.request || !isFixedSumOpen || facts.disruption.type === 'DOWNGRADE') return null;
  return t('letters.payment.timeToAnswer', {
    article: article(rules.request.article),
    days: rules.request.answerWithinDays,
  });
}

/** The article on payment does not reach expenses. */
export function moneyNotVouchers({
  facts,
  isFixedSumOpen,
  rules,
  t,
  article,
}: FlightBrief): string {
  if (facts.disruption.type === 'DOWNGRADE' && facts.disruption.miles)
    return t('letters.payment.milesBack');
  const applies = facts.disruption.type !== 'DOWNGRADE' || rules.payment.coversDowngrades;
  return isFixedSumOpen && applies
    ? t('letters.payment.noVouchers', { article: article(rules.payment.article) })
    : t('letters.payment.moneyOnly');
}
