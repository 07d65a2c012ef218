import { isCompensationOpen } from '../claims/balances';
import { allEventsOf } from '../claims/history';
import { paragraph, type TextBlock } from '../documents/document';
import type { Brief } from './brief';
import { unpaidCosts } from './parts/costs';
import { entitlement } from './parts/entitlement';
import { answerToTheExcuse } from './parts/excuse';
import { whatHappened } from './parts/facts';
import { account, moneyNotVouchers, requestToPay, whatComesNext } from './parts/payment';

export function demand(brief: Brief): TextBlock[] {
  const { claim, rules, law, t, count, article } = brief;
  const isPartPaid = allEventsOf(claim, 'PAYMENT').length > 0;
  const asksForTheFixedSum =
    isCompensationOpen(claim) && claim.facts.disruption.type !== 'DOWNGRADE';
  return [
    ...paragraph(t('letters.demand.opening', { law, count })),
    ...whatHappened(brief),
    ...entitlement(brief),
    ...answerToTheExcuse(brief),
    ...unpaidCosts(brief),
    ...(isPartPaid ? account(brief) : []),
    ...paragraph(
      requestToPay(brief),
      asksForTheFixedSum &&
        rules.request &&
        t('letters.payment.timeToAnswer', {
          article: article(rules.request.article),
          days: rules.request.answerWithinDays,
        }),
      moneyNotVouchers(brief),
      t('letters.payment.bankDetails'),
      whatComesNext(brief),
    ),
  ];
}
