import * as v from 'valibot';
import { isSameSum, moneySchema, type Money } from '../money/money';

/** What the passenger's bank charged for an item that was priced in another currency. */
const chargeSchema = v.object({ itemId: v.string(), price: moneySchema, charged: moneySchema });
export type Charge = v.InferOutput<typeof chargeSchema>;

/** What a court needs to know beyond the claim. Each answer is null until it is given. */
export const courtAnswersSchema = v.object({
  home: v.nullable(v.string()),
  includesChild: v.nullable(v.boolean()),
  /** The journey was the way out on a return ticket. */
  wasOutward: v.nullable(v.boolean()),
  charges: v.array(chargeSchema),
});
export type CourtAnswers = v.InferOutput<typeof courtAnswersSchema>;

export const NO_COURT_ANSWERS: CourtAnswers = {
  home: null,
  includesChild: null,
  wasOutward: null,
  charges: [],
};

type Priced = { id: string; claimed: Money; open: Money };

/** A charge lapses when the item's price is changed. */
export function chargeFor({ id, claimed }: Priced, currency: string, charges: Charge[]) {
  return charges.find(
    ({ itemId, price, charged }) =>
      itemId === id && isSameSum(price, claimed) && charged.currency === currency,
  );
}

/** Of an item that is partly paid, the same share of the charge is open. Null without a charge. */
export function openInCurrency(item: Priced, currency: string, charges: Charge[]): Money | null {
  const { claimed, open } = item;
  if (open.currency === currency) return open;
  const charged = chargeFor(item, currency, charges)?.charged;
  if (!charged) return null;
  return {
    currency,
    minorUnits: Math.round((charged.minorUnits * open.minorUnits) / claimed.minorUnits),
  };
}
