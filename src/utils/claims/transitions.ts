import { outstanding } from './balances';
import type { Claim } from './claim';
import type { Happening, LetterKind, Stamp, Status } from './events';
import { withoutCopyOf } from './handedOut';
import { isOpen, isOpenStatus, movesOf, standingEvents, statusOf, undoableEvent } from './history';

/** Where each state can go. Reopening, undoing and starting over go back, and are not listed. */
const TRANSITIONS: Record<Status, Status[]> = {
  DRAFT: ['SENT', 'REJECTED', 'PAID', 'CLOSED'],
  SENT: ['CHASE_DUE', 'ESCALATED', 'REFERRED', 'REJECTED', 'PAID', 'CLOSED'],
  CHASE_DUE: ['ESCALATED', 'REFERRED', 'REJECTED', 'PAID', 'CLOSED'],
  REJECTED: ['ESCALATED', 'REFERRED', 'PAID', 'CLOSED'],
  ESCALATED: ['REFERRED', 'REJECTED', 'PAID', 'CLOSED'],
  REFERRED: ['REJECTED', 'PAID', 'CLOSED'],
  PAID: ['CLOSED'],
  CLOSED: ['REJECTED', 'PAID'],
};

const STATE_AFTER_LETTER: Partial<Record<LetterKind, Status>> = {
  DEMAND: 'SENT',
  SHORT_DEMAND: 'SENT',
  DECLINE_OFFER: 'SENT',
  CHASE_AGREED: 'SENT',
  BALANCE: 'SENT',
  FINAL_NOTICE: 'ESCALATED',
  BEFORE_ACTION: 'ESCALATED',
  COMPLAINT: 'REFERRED',
};

const STATE_AFTER: Partial<Record<Happening['type'], Status>> = {
  CHASE_DUE: 'CHASE_DUE',
  REFUSED: 'REJECTED',
  REFERRED: 'REFERRED',
  SETTLED: 'PAID',
  CLOSED: 'CLOSED',
};

export function canMoveTo(claim: Claim, status: Status): boolean {
  return TRANSITIONS[statusOf(claim)].includes(status);
}

/** Adds an event. The state moves only if the event calls for it and the table allows it. */
export function record(claim: Claim, what: Happening, stamp: Stamp): Claim {
  const target = stateCalledFor(claim, what, stamp);
  const to = target && canMoveTo(claim, target) ? target : undefined;
  const handedOut =
    what.type === 'LETTER_SENT' ? withoutCopyOf(claim.handedOut, what.kind) : claim.handedOut;
  return withEvent({ ...claim, handedOut }, what, stamp, to);
}

export function startOverWithNewAirline(claim: Claim, stamp: Stamp): Claim {
  const details = { ...claim.details, caseNumber: '' };
  return withEvent({ ...claim, details }, { type: 'AIRLINE_CHANGED' }, stamp, 'DRAFT');
}

export function reopen(claim: Claim, stamp: Stamp): Claim {
  if (isOpen(claim)) return claim;
  const lastOpenState = standingEvents(claim)
    .map(event => event.from)
    .filter(isOpenStatus)
    .at(-1);
  return withEvent(claim, { type: 'REOPENED' }, stamp, lastOpenState);
}

/** Takes back the passenger's latest step, and any chase that fell due after it. */
export function undo(claim: Claim, stamp: Stamp): Claim {
  const mistake = undoableEvent(claim);
  if (!mistake) return claim;
  const events = standingEvents(claim);
  const eventIds = events.slice(events.indexOf(mistake)).map(event => event.id);
  return withEvent(claim, { type: 'UNDONE', eventIds }, stamp, mistake.from);
}

function stateCalledFor(claim: Claim, what: Happening, stamp: Stamp): Status | undefined {
  if (what.type === 'LETTER_SENT') return STATE_AFTER_LETTER[what.kind];
  if (what.type === 'PAYMENT') {
    return outstanding(withEvent(claim, what, stamp)).length === 0 ? 'PAID' : undefined;
  }
  // A refusal entered late changes nothing if something has happened since.
  const isOvertaken =
    what.type === 'REFUSED' && movesOf(withEvent(claim, what, stamp)).at(-1)?.id !== stamp.id;
  return isOvertaken ? undefined : STATE_AFTER[what.type];
}

function withEvent(claim: Claim, what: Happening, stamp: Stamp, to = statusOf(claim)): Claim {
  return { ...claim, events: [...claim.events, { ...stamp, from: statusOf(claim), to, what }] };
}
