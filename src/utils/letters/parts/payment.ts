import { balanceOf, outstanding } from '../../claims/balances';
import { forumName } from '../../claims/describe';
import { forumClosesOn, forumFor } from '../../claims/forum';
import { eventsOf, wasReferred } from '../../claims/history';
import { paragraph, type TextBlock } from '../../documents/document';
import type { Brief } from '../brief';

/** What has been paid and what is left. */
export function account({ claim, words, t }: Brief): TextBlock[] {
  const payments = eventsOf(claim, 'PAYMENT').map(({ what, on }) =>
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

export function requestToPay(brief: Brief, sums = outstanding(brief.claim)): string {
  const { words, t, replyBy } = brief;
  return t('letters.payment.request', { sum: words.sums(sums), date: words.longDay(replyBy) });
}

export function moneyNotVouchers({ rules, t, article }: Brief): string {
  return t('letters.payment.noVouchers', { article: article(rules.payment.article) });
}

/** Names only a step that is really open to this claim. */
export function whatComesNext({ claim, words, t, date }: Brief): string {
  const forum = wasReferred(claim) ? null : forumFor(claim);
  const closesOn = forum && forumClosesOn(claim, forum);
  if (!forum || (closesOn && closesOn < date)) return t('letters.next.COURT');
  return t(`letters.next.${forum.kind}`, { forum: forumName(words, claim, forum) });
}
