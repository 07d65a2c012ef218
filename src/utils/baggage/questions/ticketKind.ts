import type { Carrier } from '../../directory/carrier';
import type { Trip } from '../../flight/rules/facts';
import { montrealBasis } from '../rules/cover';
import type { Ticket } from '../rules/facts';

export const TICKET_KINDS = ['ONE_WAY', 'OUTWARD', 'HOMEWARD'] as const;
export type TicketKind = (typeof TICKET_KINDS)[number];

type Return = Pick<Ticket, 'returnTicket' | 'homeward'>;

export function returnOf(kind: TicketKind | null): Return {
  return { returnTicket: kind === 'OUTWARD', homeward: kind === 'HOMEWARD' };
}

export function ticketKindOf({ returnTicket, homeward }: Return): TicketKind {
  if (returnTicket) return 'OUTWARD';
  return homeward ? 'HOMEWARD' : 'ONE_WAY';
}

/** True where a return ticket would bring this airline under the Convention and a single would not. */
export function ticketKindMatters(trip: Trip, airline: Carrier): boolean {
  const isCovered = (kind: TicketKind) =>
    montrealBasis({ ...trip, airline, ...returnOf(kind) }) !== null;
  return !isCovered('ONE_WAY') && TICKET_KINDS.some(isCovered);
}
