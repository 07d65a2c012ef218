import { remaining, times, totalIn, type Money } from '../money/money';
import { present } from '../present';
import type { StepOf } from './events';
import { claimedOn, courtBalanceOf, isItemOpen, openOn, type Item } from './items';

type Payment = StepOf<'PAYMENT'>;

/** Takes payments off a claim's items, one after another. Nothing is ever converted. */
export class Ledger {
  private readonly byId: Map<string, Item>;
  private readonly payments: Payment[] = [];
  /** While a judgment stands: its item, and what was open and paid when it was given. */
  private merger?: { into: string; items: Item[]; payments: Payment[] };

  constructor(items: Item[]) {
    this.byId = new Map(items.map(item => [item.id, item]));
  }

  items(): Item[] {
    return [...this.byId.values()];
  }

  /** An item that has since left the claim counts for nothing. */
  itemsIn(ids: string[]): Item[] {
    const standing = new Set(ids.flatMap(id => this.standingFor(id)));
    return present([...standing].map(id => this.byId.get(id)));
  }

  /** Adds what is open of the item to any that has its id. */
  add(item: Item): void {
    const earlier = this.byId.get(item.id);
    const plus = (sum?: Money) => totalIn(item.open.currency, present([sum, item.open]));
    this.byId.set(item.id, { ...item, claimed: plus(earlier?.claimed), open: plus(earlier?.open) });
  }

  /** Leaves only what has been paid of these items. */
  writeOff(items: Item[]): void {
    for (const item of items) {
      const [paid] = remaining([item.claimed], [item.open]);
      if (paid) this.byId.set(item.id, { ...item, claimed: paid, open: times(paid, 0) });
      else this.byId.delete(item.id);
    }
  }

  mergeInto(judgment: Item): void {
    this.unmerge();
    const items = this.items().filter(isItemOpen);
    this.writeOff(items);
    this.add(judgment);
    this.merger = { into: judgment.id, items, payments: [...this.payments] };
  }

  /** What was paid on the judgment comes off the items that it had replaced. */
  unmerge(): void {
    if (!this.merger) return;
    const { into, items } = this.merger;
    const judgment = this.itemsIn([into]);
    this.byId.delete(into);
    this.merger = undefined;
    for (const item of items) this.add(item);
    for (const paid of remaining(claimedOn(judgment), openOn(judgment))) this.takeOff(paid, [into]);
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
  leavesInDoubt(payment: Payment): boolean {
    if (this.merger?.payments.includes(payment)) return false;
    const { amount, covers, settledUpTo } = payment;
    const currencies = (settledUpTo ?? [amount]).map(sum => sum.currency);
    return openOn(this.itemsIn(covers)).some(open => !currencies.includes(open.currency));
  }

  /** A judgment can be entered or removed after a payment that followed it, which must still count. */
  private standingFor(id: string): string[] {
    if (this.merger?.items.some(item => item.id === id)) return [id, this.merger.into];
    const isJudgmentGone = courtBalanceOf(id) === 'JUDGMENT' && !this.byId.has(id);
    return isJudgmentGone ? [...this.byId.keys()] : [id];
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
