import { remaining, type Money } from '../money/money';
import { present } from '../present';
import type { StepOf } from './events';
import { claimedOn, openOn, type Item } from './items';

type Payment = StepOf<'PAYMENT'>;

/** Takes payments off a claim's items, one after another. Nothing is ever converted. */
export class Ledger {
  private readonly byId: Map<string, Item>;
  private readonly payments: Payment[] = [];

  constructor(items: Item[]) {
    this.byId = new Map(items.map(item => [item.id, item]));
  }

  items(): Item[] {
    return [...this.byId.values()];
  }

  /** An item that has since left the claim counts for nothing. */
  itemsIn(ids: string[]): Item[] {
    return present(ids.map(id => this.byId.get(id)));
  }

  pay(payment: Payment): void {
    const { amount, covers, settledUpTo } = payment;
    if (settledUpTo) {
      const items = this.itemsIn(covers);
      const settledBefore = remaining(claimedOn(items), openOn(items));
      for (const sum of remaining(settledUpTo, settledBefore)) this.takeOff(sum, covers);
    } else {
      const surplus = this.takeOff(amount, covers);
      if (surplus.minorUnits > 0) this.takeOff(surplus, this.paidTogetherWith(covers));
    }
    this.payments.push(payment);
  }

  /** True when the payment covers an open item in a currency of which it says nothing. */
  leavesInDoubt({ amount, covers, settledUpTo }: Payment): boolean {
    const currencies = (settledUpTo ?? [amount]).map(sum => sum.currency);
    return openOn(this.itemsIn(covers)).some(open => !currencies.includes(open.currency));
  }

  /** Fills the items in turn, and returns what is left of the sum. */
  private takeOff({ currency, minorUnits }: Money, ids: string[]): Money {
    let left = minorUnits;
    for (const item of this.itemsIn(ids).filter(({ open }) => open.currency === currency)) {
      const part = Math.min(left, item.open.minorUnits);
      const open = { currency, minorUnits: item.open.minorUnits - part };
      this.byId.set(item.id, { ...item, open });
      left -= part;
    }
    return { currency, minorUnits: left };
  }

  /**
   * A part payment for several items fills the first. When that one is then paid by name, the
   * earlier money must have been meant for the others.
   */
  private paidTogetherWith(ids: string[]): string[] {
    const named = new Set(this.itemsIn(ids).map(item => item.id));
    const shared = this.payments.filter(({ covers }) => covers.some(id => named.has(id)));
    return [...new Set(shared.flatMap(({ covers }) => covers))];
  }
}
