import { caseAfter } from '../court/courtCase';
import { remaining, type Money } from '../money/money';
import type { ClaimEvent, EventOf } from './events';
import { FIXED_MILES, FIXED_SUM, isCompensation, isItemOpen, openOn } from './items';
import { Ledger } from './ledger';
import type { Course, Move } from './progress';

type Effect = Partial<Course>;

const DAYS_TO_PAY_AN_OFFER = 14;

const NOTHING_TO_ANSWER: Effect = {
  refusalToAnswer: undefined,
  offerToAnswer: undefined,
  requestToAnswer: undefined,
};
const REFERRAL: Effect = { ...NOTHING_TO_ANSWER, stage: 'REFERRED', wasReferred: true };

/** What one event changes. The ledger has taken a payment off already. */
export function effectOf(event: ClaimEvent, before: Course, ledger: Ledger): Effect {
  switch (event.type) {
    case 'LETTER_SENT':
      return effectOfLetter(event, before);
    case 'REFUSED':
      return { ...asked(before), turn: event, refusalToAnswer: event, requestToAnswer: undefined };
    case 'OFFERED':
      return effectOfOffer(event, before, ledger);
    case 'DOCUMENTS_ASKED':
      return { ...asked(before), ...turnOnDocuments(event, before), requestToAnswer: event };
    case 'ON_HOLD':
      return asked(before);
    case 'AGREED':
      return effectOfAgreement(event, before, ledger);
    case 'PAYMENT':
      return effectOfPayment(event, before, ledger);
    case 'REFERRED':
    case 'DECIDED':
      return { ...REFERRAL, turn: event };
    case 'COURT':
      return effectInCourt(event, before);
    case 'CLOSED':
      return { isClosed: true };
    case 'REOPENED':
    case 'AIRLINE_CHANGED':
      return { isClosed: false };
  }
}

function effectOfLetter(turn: EventOf<'LETTER_SENT'>, before: Course): Effect {
  switch (turn.kind) {
    case 'BAG_MISSING':
    case 'BAG_LATE':
    case 'BAG_DAMAGED':
    case 'REBOOKING':
      return asked(before);
    case 'DEMAND':
    case 'SHORT_DEMAND':
    case 'CHASE_AGREED':
    case 'BALANCE':
      return { ...asked(before), ...NOTHING_TO_ANSWER, turn };
    case 'REBUTTAL':
      return { ...asked(before), refusalToAnswer: undefined, turn };
    case 'DECLINE_OFFER':
      return { ...asked(before), offerToAnswer: undefined, turn };
    case 'DOCUMENTS':
      return { ...asked(before), ...turnOnDocuments(turn, before), requestToAnswer: undefined };
    case 'FINAL_NOTICE':
    case 'BEFORE_ACTION':
    case 'ENFORCEMENT_NOTICE':
      return { ...NOTHING_TO_ANSWER, stage: 'ESCALATED', turn };
    case 'COMPLAINT':
      return { ...REFERRAL, turn };
    case 'AUTHORISATION':
      return {};
  }
}

function effectInCourt(turn: EventOf<'COURT'>, before: Course): Effect {
  return {
    ...NOTHING_TO_ANSWER,
    stage: 'ESCALATED',
    turn,
    courtCase: caseAfter(before.courtCase, turn),
    agreement: turn.step.kind === 'WON' ? undefined : before.agreement,
  };
}

/** Papers going to and fro restart the airline's time, but replace no demand, promise or escalation. */
function turnOnDocuments(move: Move, { turn, stage }: Course): Effect {
  const isFurtherOn = turn?.type === 'AGREED' || (stage !== 'DRAFT' && stage !== 'SENT');
  return { turn: !turn || isFurtherOn ? turn : move };
}

/** Losses can be listed after an offer for them. If they come to no more, it is an agreement. */
function effectOfOffer(event: EventOf<'OFFERED'>, before: Course, ledger: Ledger): Effect {
  const { offer } = event;
  const open = ledger.items().filter(isItemOpen);
  const isForCosts = open.length > 0 && open.every(item => item.cost);
  if (
    !isForCosts ||
    offer.kind !== 'LOWER_SUM' ||
    remaining(openOn(open), [offer.value]).length > 0
  )
    return { turn: event, offerToAnswer: event };

  const terms = {
    amount: offer.value,
    covers: open.map(item => item.id),
    daysToPay: DAYS_TO_PAY_AN_OFFER,
  };
  return effectOfAgreement({ ...event, ...terms, type: 'AGREED' }, before, ledger);
}

/** Word of an agreement can come after its money, and then leaves nothing to wait for. */
function effectOfAgreement(event: EventOf<'AGREED'>, before: Course, ledger: Ledger): Effect {
  const openThen = openOn(ledger.itemsIn(event.covers));
  if (openThen.length === 0) return asked(before);
  return {
    ...asked(before),
    ...(!leavesOutTheFixedSum(event, ledger) && NOTHING_TO_ANSWER),
    turn: event,
    agreement: { ...event, openThen },
  };
}

/** Repaid costs hide no refusal, offer or unsent demand. A part payment ends no promise or award. */
function effectOfPayment(event: EventOf<'PAYMENT'>, before: Course, ledger: Ledger): Effect {
  const { turn } = before;
  const isStillToDemand = !turn && leavesOutTheFixedSum(event, ledger);
  const isStillPromised = turn?.type === 'AGREED' && unpaidOfAgreement(before, ledger).length > 0;
  const keepsTheTurn = isStillToDemand || isStillPromised || turn?.type === 'DECIDED';
  return {
    ...(event.covers.some(isCompensation) && NOTHING_TO_ANSWER),
    turn: keepsTheTurn ? turn : event,
  };
}

function leavesOutTheFixedSum({ covers }: { covers: string[] }, ledger: Ledger): boolean {
  return !covers.some(isCompensation) && ledger.itemsIn([FIXED_SUM, FIXED_MILES]).some(isItemOpen);
}

function asked({ stage }: Course): Effect {
  return { stage: stage === 'DRAFT' ? 'SENT' : stage };
}

/** An agreement for more than is open, or in another currency, stands for just what is open. */
export function unpaidOfAgreement({ agreement }: Course, ledger: Ledger): Money[] {
  if (!agreement) return [];
  const open = openOn(ledger.itemsIn(agreement.covers));
  const paidSince = remaining(agreement.openThen, open);
  const unpaid = remaining([agreement.amount], paidSince);
  return remaining(unpaid, open).length > 0 ? open : unpaid;
}
