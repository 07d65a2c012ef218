import type { CalendarDay } from '../../calendar/days';
import type { Cost } from '../../terms/costs';
import { wasDamaged, type BaggageFacts } from './facts';

export function listsContents(costs: Cost[]): boolean {
  return costs.some(cost => cost.kind === 'CONTENTS');
}

/** Money for the wait does not settle a bag that is still missing, or that then came back damaged. */
export function isUnsettledBy(paidOn: CalendarDay, facts: BaggageFacts, costs: Cost[]): boolean {
  if (!facts.receivedOn) return !listsContents(costs);
  return wasDamaged(facts) && paidOn < facts.receivedOn;
}
