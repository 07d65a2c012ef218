import type { Problem } from '../../forms/problems';
import type { Reading } from '../../forms/reading';
import { readMoney } from '../../forms/readMoney';
import type { Language } from '../../i18n/languages';
import { isSameSum, remaining, totalIn, type Money } from '../../money/money';
import { present } from '../../present';
import type { EventOf } from '../events';
import { claimedOn, isItemOpen, openOn, UNLISTED_COSTS, type Item } from '../items';
import { progressOf } from '../progress';
import { claimBefore } from '../steps';
import type { ReplyForm, ReplySetting } from './replyForm';

/** What a payment or an agreement in the form is for, and what follows from that. */
export type Coverage = {
  /** Every item, as it stood before this reply. */
  items: Item[];
  covers: string[];
  /** What was open on the items covered. */
  owed: Money[];
  claimed: Money[];
  /** What the items have grown by since the payment being corrected was accepted in full. */
  addedSince: Money[];
  /** Some of them are in another currency, so only the passenger can say what is left. */
  isInOtherCurrency: boolean;
  fallsShort: boolean;
};

export function coverageOf(form: ReplyForm, { claim, saved, language }: ReplySetting): Coverage {
  const { items } = progressOf(claimBefore(claim, form.on, saved?.id));
  const amount = readMoney(form.amount, language).value;
  const covers = form.covers ?? obviousItems(items, amount).map(item => item.id);
  const covered = items.filter(({ id }) => covers.includes(id));
  const owed = openOn(covered);
  const claimed = claimedOn(covered);
  const addedSince = saved?.type === 'PAYMENT' ? addedSinceAccepted(saved, covered) : [];
  return {
    items,
    covers: present([
      ...covered.map(item => item.id),
      covers.includes(UNLISTED_COSTS) && UNLISTED_COSTS,
    ]),
    owed,
    claimed,
    addedSince,
    isInOtherCurrency:
      amount !== undefined && claimed.some(sum => sum.currency !== amount.currency),
    fallsShort: amount !== undefined && remaining(owed, [amount, ...addedSince]).length > 0,
  };
}

/** In the payment's own currency nobody is asked what is left, so only accepting it settles more. */
export function wasAcceptedShort({ amount, settledUpTo }: EventOf<'PAYMENT'>): boolean {
  return settledUpTo !== null && settledUpTo.every(sum => sum.currency === amount.currency);
}

function addedSinceAccepted(payment: EventOf<'PAYMENT'>, covered: Item[]): Money[] {
  const { amount, covers, settledUpTo } = payment;
  if (!settledUpTo || !wasAcceptedShort(payment)) return [];
  const claimed = claimedOn(covered.filter(({ id }) => covers.includes(id)));
  return remaining([totalIn(amount.currency, claimed)], settledUpTo);
}

/** The only item there is, or the only choice of items that comes to just this amount. */
function obviousItems(items: Item[], amount: Money | undefined): Item[] {
  const open = items.filter(isItemOpen);
  if (items.length === 1) return items;
  if (open.length === 1) return open;
  if (!amount) return [];

  const comesToTheAmount = (chosen: Item[]) => {
    const [sum, ...others] = openOn(chosen);
    return others.length === 0 && sum !== undefined && isSameSum(sum, amount);
  };
  if (comesToTheAmount(open)) return open;

  const costs = open.filter(item => item.balance === 'COSTS');
  const choices = present([costs.length > 1 && costs, ...open.map(item => [item])]);
  const [match = [], ...rivals] = choices.filter(comesToTheAmount);
  return rivals.length === 0 ? match : [];
}

/** What the passenger says is still owed of this sum. Zero is an answer. */
export function readLeft(
  form: ReplyForm,
  claimed: Money,
  language: Language,
): Reading<Money, Problem> {
  const { currency } = claimed;
  const { value, problem } = readMoney({ text: form.left[currency] ?? '', currency }, language);
  if (problem === 'amountZero') return { value: { currency, minorUnits: 0 } };
  if (problem) return { problem: problem === 'amountMissing' ? 'leftMissing' : problem };
  return remaining([value], [claimed]).length > 0 ? { problem: 'leftTooMuch' } : { value };
}
