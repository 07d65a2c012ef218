import type { Spot } from '../../utils/check/summary';
import { LETTER_FOR_STEP } from '../../utils/claims/letterForStep';
import type { NextStep } from '../../utils/claims/nextStep';
import type { Destination } from '../navigation/routes';

/** The screen on which a claim's next step is taken. Null where the claim has run its course. */
export function destinationOf(step: NextStep, claimId: string): Destination | null {
  const changeAnswer = (question: Spot['question']): Destination => [
    'Check',
    { claimId, change: { step: 'details', question } },
  ];

  switch (step.kind) {
    case 'AWAIT_REBOOKING':
    case 'SAY_WHAT_HAPPENED':
      return changeAnswer('replacement');
    case 'BOOK_YOUR_OWN':
      return changeAnswer('wish');
    case 'AWAIT_BAG':
      return ['Bag', { claimId, isBack: true }];
    case 'ADD_COSTS':
    case 'LIST_LOSSES':
    case 'LIST_CONTENTS':
      return ['Costs', { claimId }];
    case 'AWAIT_REPLY':
    case 'SIT_OUT_HOLD':
      return ['Replies', { claimId }];
    case 'AWAIT_PAYMENT':
    case 'AWAIT_JUDGMENT_SUM':
    case 'AWAIT_ENFORCEMENT':
      return ['Reply', { claimId, kind: 'PAYMENT' }];
    case 'AWAIT_DECISION':
      return ['Reply', { claimId, kind: 'DECIDED' }];
    case 'ANSWER_REFUSAL':
      return ['Refusal', { claimId }];
    case 'AWAIT_FORUM':
    case 'GO_TO_FORUM':
      return ['Forum', { claimId }];
    case 'COURT':
      return ['Courts', { claimId }];
    case 'AWAIT_SERVICE':
      return ['CourtStep', { claimId, kind: 'SERVED' }];
    case 'AWAIT_DEFENCE':
    case 'ASK_FOR_JUDGMENT':
    case 'AWAIT_COURT':
    case 'MEDIATION':
    case 'HEARING':
    case 'AWAIT_JUDGMENT':
      return ['CourtCase', { claimId }];
    case 'ENFORCE_JUDGMENT':
    case 'ENFORCE_AWARD':
      return ['Enforce', { claimId }];
    case 'EXPLAIN_PAYMENT':
      return ['Reply', { claimId, kind: 'PAYMENT', eventId: step.eventId }];
    case 'LOST_IN_COURT':
    case 'CLOSED':
    case 'PAID':
      return null;
    default:
      return ['Letter', { claimId, kind: LETTER_FOR_STEP[step.kind] }];
  }
}
