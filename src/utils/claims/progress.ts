import type { CourtCase } from '../court/courtCase';
import type { Money } from '../money/money';
import { oncePer } from '../oncePer';
import type { Claim } from './claim';
import { enterInLedger } from './court/courtMoney';
import { effectOf, unpaidOfAgreement } from './effects';
import { inOrder, isReply, type ClaimEvent, type EventOf, type ReplyKind } from './events';
import { itemsClaimed, type Item } from './items';
import { Ledger } from './ledger';

/** A turn taken by the passenger, the airline or whoever decides between them. */
export type Move = EventOf<'LETTER_SENT' | 'REFERRED' | 'COURT' | ReplyKind>;

/** What the events say so far. */
export type Course = {
  /** With the airline that the claim is now against. */
  moves: Move[];
  /** From any airline: money that came is not owed twice. */
  payments: EventOf<'PAYMENT'>[];
  /** How far the passenger has taken it. */
  stage: 'DRAFT' | 'SENT' | 'ESCALATED' | 'REFERRED';
  wasReferred: boolean;
  isClosed: boolean;
  /** The move from which the next step follows, once nothing is left to answer. */
  turn?: Move;
  refusalToAnswer?: EventOf<'REFUSED'>;
  offerToAnswer?: EventOf<'OFFERED'>;
  requestToAnswer?: EventOf<'DOCUMENTS_ASKED'>;
  /** The latest, and what was open on its items when it was made. */
  agreement?: EventOf<'AGREED'> & { openThen: Money[] };
  /** From filing until the case ends without a judgment. */
  courtCase?: CourtCase;
};

export type Progress = Course & {
  items: Item[];
  /** What is unpaid of the agreement, and never more than is open. */
  agreedAndUnpaid: Money[];
  /** Until the passenger says what this one settled, nobody knows what is open. */
  paymentInDoubt: EventOf<'PAYMENT'> | undefined;
};

/** Where a claim stands, from one pass over its events. No clock or setting has a say. */
export const progressOf = oncePer(readEvents);

function readEvents(claim: Claim): Progress {
  const ledger = new Ledger(itemsClaimed(claim));
  const course: Course = {
    moves: [],
    payments: [],
    stage: 'DRAFT',
    wasReferred: false,
    isClosed: false,
  };

  for (const event of inOrder(claim.events.filter(({ removed }) => !removed))) {
    if (event.type === 'PAYMENT') {
      ledger.pay(event);
      course.payments.push(event);
    }
    if (event.brand !== claim.brand) continue;

    if (event.type === 'COURT') enterInLedger(event.step, ledger, course.agreement?.covers);
    Object.assign(course, effectOf(event, course, ledger));
    if (isMove(event)) {
      course.moves.push(event);
      course.isClosed = false;
    }
  }

  return {
    ...course,
    items: ledger.items(),
    agreedAndUnpaid: unpaidOfAgreement(course, ledger),
    paymentInDoubt: course.payments.find(payment => ledger.leavesInDoubt(payment)),
  };
}

function isMove(event: ClaimEvent): event is Move {
  if (event.type === 'LETTER_SENT') return event.kind !== 'AUTHORISATION';
  return event.type === 'REFERRED' || event.type === 'COURT' || isReply(event);
}
