import { agreedAndUnpaid, balanceOf, isCompensationOpen, outstanding } from '../../claims/balances';
import { forumName } from '../../claims/describe';
import { forumStillOpen } from '../../claims/forum';
import { allEventsOf, lastEventOf } from '../../claims/history';
import { paragraph, type TextBlock } from '../../documents/document';
import type { Brief } from '../brief';

/** What has been paid and what is left. */
export function account({ claim, words, t }: Brief): TextBlock[] {
  const payments = allEventsOf(claim, 'PAYMENT').map(({ what, on }) =>
    t(`letters.account.received.${what.towards}`, {
      sum: words.money(what.amount),
      date: words.longDay(on),
    }),
  );
  const compensation = words.sums(balanceOf(claim, 'COMPENSATION').open);
  const costs = words.sums(balanceOf(claim, 'COSTS').open);
  return paragraph(
    ...payments,
    compensation && costs && t('letters.account.open.both', { compensation, costs }),
    compensation && !costs && t('letters.account.open.compensation', { compensation }),
    !compensation && costs && t('letters.account.open.costs', { costs }),
  );
}

/** Empty unless some of an agreed sum is unpaid. */
export function brokenPromise({ claim, words, t }: Brief): string[] {
  const agreement = lastEventOf(claim, 'AGREED');
  const unpaid = words.sums(agreedAndUnpaid(claim));
  if (!agreement || !unpaid) return [];
  const { on, what } = agreement;
  return [
    t('letters.agreed.opening', { date: words.longDay(on), sum: words.money(what.amount) }),
    t('letters.agreed.unpaid', { sum: unpaid }),
  ];
}

export function requestToPay(brief: Brief, sums = outstanding(brief.claim)): string {
  const { words, t, replyBy } = brief;
  return t('letters.payment.request', { sum: words.sums(sums), date: words.longDay(replyBy) });
}

/** The article on payment does not reach expenses, nor a downgrade under the amended EU text. */
export function moneyNotVouchers({ claim, rules, t, article }: Brief): string {
  const isAmendedDowngrade =
    !rules.payment.coversDowngrades && claim.facts.disruption.type === 'DOWNGRADE';
  return isCompensationOpen(claim) && !isAmendedDowngrade
    ? t('letters.payment.noVouchers', { article: article(rules.payment.article) })
    : t('letters.payment.moneyOnly');
}

/** Under the amended EU text, a complaint to the airline is a step with a time limit of its own. */
export function asComplaint({ rules, t }: Brief): string | false {
  return rules.complaint !== null && t('letters.asComplaint');
}

/** Names only a step that will still be open once the airline's time has run out. */
export function whatComesNext({ claim, words, t, replyBy }: Brief): string {
  const forum = forumStillOpen(claim, replyBy);
  if (!forum) return t('letters.next.COURT');
  return t(`letters.next.${forum.kind}`, { forum: forumName(words, claim, forum) });
}
