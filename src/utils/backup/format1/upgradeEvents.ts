import { inOrder } from '../../claims/events';
import { FIXED_SUM, UNLISTED_COSTS } from '../../claims/items';
import { brandOf } from '../../directory/airlineContact';
import { allAirlines } from '../../directory/airlines';
import type { Carrier } from '../../directory/carrier';
import { isSameSum, remaining, totalByCurrency, type Money } from '../../money/money';
import type { Claim1, Event1 } from './schema';
import { upgradeLetter } from './upgradeLetter';

type Payment1 = Extract<Event1['what'], { type: 'PAYMENT' }>;

const UNKNOWN_BRAND = '';

export function upgradeEvents(old: Claim1, intervalDays: number) {
  const undone = new Set(
    old.events.flatMap(({ what }) => (what.type === 'UNDONE' ? what.eventIds : [])),
  );
  const standing = inOrder(old.events.filter(({ id }) => !undone.has(id)));

  function stepOf(event: Event1): object | null {
    const { what, on } = event;
    switch (what.type) {
      // These follow from the claim and its other events.
      case 'CREATED':
      case 'CHASE_DUE':
      case 'UNDONE':
        return null;
      case 'LETTER_SENT':
        return { type: what.type, ...upgradeLetter({ ...what, on }, intervalDays) };
      case 'AGREED':
        return { ...what, covers: itemsAgreed(what.amount, old), daysToPay: intervalDays };
      case 'PAYMENT': {
        const before = standing.filter(
          (one, index) => one.on < on || index < standing.indexOf(event),
        );
        return upgradePayment(what, before, old);
      }
      case 'DECIDED':
        return { ...what, daysToPay: intervalDays };
      case 'SETTLED':
        return { type: 'CLOSED' };
      case 'REFUSED':
      case 'OFFERED':
      case 'REFERRED':
      case 'CLOSED':
      case 'REOPENED':
      case 'AIRLINE_CHANGED':
        return what;
    }
  }

  return byAirline(old).flatMap(({ brand, events }) =>
    events.flatMap(event => {
      const { id, at, on } = event;
      const step = stepOf(event);
      return step ? { id, at, on, brand, removed: undone.has(id), ...step } : [];
    }),
  );
}

/** Format 1 kept an earlier airline's name only at the head of the letters to it. */
function byAirline(old: Claim1): { brand: string; events: Event1[] }[] {
  const spells: Event1[][] = [[]];
  for (const event of old.events) {
    if (event.what.type === 'AIRLINE_CHANGED') spells.push([]);
    spells.at(-1)?.push(event);
  }
  return spells.map(events => {
    const airline = events === spells.at(-1) ? old.verdict.airline : addresseeOf(events);
    return { brand: airline ? brandOf(airline) : UNKNOWN_BRAND, events };
  });
}

function addresseeOf(events: Event1[]): Carrier | undefined {
  const firstLines = events.flatMap(({ what }) =>
    what.type === 'LETTER_SENT' ? what.letter.blocks.map(block => block.lines?.[0]) : [],
  );
  return allAirlines().find(({ legalName, name }) => firstLines.includes(legalName ?? name));
}

function itemsAgreed(amount: Money, { verdict: { total }, costs, costsOnly }: Claim1): string[] {
  const costIds = costs.map(cost => cost.id);
  if (costsOnly) return costIds;
  const isTheFixedSum = total !== undefined && isSameSum(total, amount);
  return isTheFixedSum ? [FIXED_SUM] : [FIXED_SUM, ...costIds];
}

/** `clears` was what came off a balance: the amount, or for a payment in full all that was open. */
function upgradePayment(
  { type, towards, amount, clears, note }: Payment1,
  before: Event1[],
  old: Claim1,
) {
  const isCleared = (sum: Money) => clears.some(({ currency }) => currency === sum.currency);
  const clearedBefore = before.flatMap(({ what }) =>
    what.type === 'PAYMENT' && what.towards === towards ? what.clears.filter(isCleared) : [],
  );
  const wasInFull = remaining(clears, [amount]).length > 0;
  return {
    type,
    amount,
    covers: towards === 'COMPENSATION' ? [FIXED_SUM] : costsRepaid(old, isCleared),
    settledUpTo: wasInFull ? totalByCurrency([...clearedBefore, ...clears]) : null,
    note,
  };
}

/** A payment in the currency of no cost covers them all, so that the passenger is asked about it. */
function costsRepaid({ costs }: Claim1, isCleared: (sum: Money) => boolean): string[] {
  if (costs.length === 0) return [UNLISTED_COSTS];
  const cleared = costs.filter(cost => isCleared(cost.amount));
  return (cleared.length > 0 ? cleared : costs).map(cost => cost.id);
}
