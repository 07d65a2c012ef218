import { readMoney } from '../../forms/readMoney';
import { COMMON_CURRENCIES } from '../../i18n/currencies';
import { majorUnitsOf, type Money } from '../../money/money';
import { claimedOn, UNLISTED_COSTS } from '../items';
import { coverageOf } from './coverage';
import { asksForAmount, type ReplyForm, type ReplySetting } from './replyForm';

/** Vouchers are often worth more than the claim, and the common currencies are of like size. */
const FAR_MORE = 3;

/** The amount with what was owed, when it is so much more that a digit may have slipped. */
export function suspectAmount(
  form: ReplyForm,
  setting: ReplySetting,
): { amount: Money; owed: Money[] } | null {
  const amount = readMoney(form.amount, setting.language).value;
  if (!amount || !asksForAmount(setting.kind, form)) return null;

  const { items, covers, owed: open, claimed } = coverageOf(form, setting);
  // An airline may well name the whole sum in its promise, after paying a part.
  const forTheItems = setting.kind === 'PAYMENT' ? open : claimed;
  const owed = setting.kind === 'OFFERED' ? claimedOn(items) : forTheItems;
  const mayBeMore = form.offer === 'VOUCHER' || covers.includes(UNLISTED_COSTS);
  const isOneCurrency = owed.every(({ currency }) => currency === amount.currency);
  const total = owed.reduce((units, sum) => units + majorUnitsOf(sum), 0);

  if (isOneCurrency && !mayBeMore) return majorUnitsOf(amount) > total ? { amount, owed } : null;
  const isComparable =
    isOneCurrency ||
    [amount, ...owed].every(({ currency }) => COMMON_CURRENCIES.includes(currency));
  return isComparable && total > 0 && majorUnitsOf(amount) > FAR_MORE * total
    ? { amount, owed }
    : null;
}
