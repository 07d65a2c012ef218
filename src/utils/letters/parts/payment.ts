import { openItems, outstanding } from '../../claims/balances';
import { decisionToEnforce } from '../../claims/court/decision';
import { forumName } from '../../claims/describe';
import { forumStillOpen } from '../../claims/forum';
import { isCourtItem, openOn, whatWasPaid, type BalanceKind } from '../../claims/items';
import { progressOf } from '../../claims/progress';
import { paragraph, type TextBlock } from '../../documents/document';
import { present } from '../../present';
import { costsCovered, wordFor } from '../../terms/costs';
import type { Brief } from '../brief';

/** What has been paid and what is left. */
export function paidAndOpen({ claim, items, pleading, words, t }: Brief): TextBlock[] {
  const payments = progressOf(claim).payments.map(payment =>
    t(`letters.account.received.${whatWasPaid(payment)}`, {
      sum: words.money(payment.amount),
      date: words.longDay(payment.on),
      context: wordFor(costsCovered(payment, claim.costs)),
    }),
  );
  const openIn = (kind: BalanceKind) =>
    words.sums(openOn(items.filter(item => item.balance === kind)));
  const compensation = openIn('COMPENSATION');
  const costs = openIn('COSTS');
  const context = wordFor(present(items.map(item => item.cost)));
  return paragraph(
    ...payments,
    compensation && costs && t('letters.account.open.both', { compensation, costs, context }),
    compensation && !costs && t('letters.account.open.compensation', { compensation }),
    !compensation && costs && pleading.costsUnpaid(costs),
    items.some(isCourtItem) && t('courtPapers.withCourtItems', { sum: words.sums(openOn(items)) }),
    items.length < openItems(claim).length && t('montreal.costs.lossReserved'),
  );
}

/** Empty unless some of an agreed sum is unpaid. */
export function brokenPromise({ claim, words, t }: Brief): string[] {
  const { agreement, agreedAndUnpaid } = progressOf(claim);
  if (!agreement || agreedAndUnpaid.length === 0) return [];
  const { on, amount } = agreement;
  return [
    t('letters.agreed.opening', { date: words.longDay(on), sum: words.money(amount) }),
    t('letters.agreed.unpaid', { sum: words.sums(agreedAndUnpaid) }),
  ];
}

export function requestToPay(brief: Brief, sums = outstanding(brief.claim)): string {
  const { words, t, replyBy } = brief;
  return t('letters.payment.request', { sum: words.sums(sums), date: words.longDay(replyBy) });
}

/** Names only a step that will still be open once the airline's time has run out. */
export function whatComesNext({ claim, words, t, replyBy }: Brief): string {
  if (progressOf(claim).courtCase) return t('courtPapers.next.inCourt');
  if (decisionToEnforce(claim)) return t('courtPapers.next.enforce');
  const forum = forumStillOpen(claim, replyBy);
  if (!forum) return t('letters.next.COURT');
  const name = forumName(words, claim, forum);
  if (!forum.membersOnly) return t(`letters.next.${forum.kind}`, { forum: name });
  const { otherwise } = forum.membersOnly;
  return otherwise
    ? t('letters.next.schemeOrOther', { forum: name, otherwise })
    : t('letters.next.yourMediator', { forum: name });
}
