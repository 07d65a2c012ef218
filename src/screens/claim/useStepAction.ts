import { useNavigation } from '@react-navigation/native';
import { useActions } from '../../store/hooks';
import type { Spot } from '../../utils/check/summary';
import type { Claim } from '../../utils/claims/claim';
import { LETTER_FOR_STEP } from '../../utils/claims/letterForStep';
import type { NextStep } from '../../utils/claims/nextStep';
import type { Task } from '../hooks/useTask';
import { useUnlockGate } from '../hooks/useUnlockGate';

/** Returns what the button of a claim's next step does. */
export function useStepAction(claim: Claim, task: Task) {
  const navigation = useNavigation();
  const actions = useActions();
  const gate = useUnlockGate(claim);

  const claimId = claim.id;
  const changeAnswer = (question: Spot['question']) =>
    navigation.navigate('Check', { claimId, change: { step: 'details', question } });

  return (step: NextStep) => {
    switch (step.kind) {
      case 'AWAIT_REBOOKING':
      case 'SAY_WHAT_HAPPENED':
        return changeAnswer('replacement');
      case 'BOOK_YOUR_OWN':
        return changeAnswer('wish');
      case 'AWAIT_BAG':
        return navigation.navigate('Bag', { claimId, isBack: true });
      case 'ADD_COSTS':
      case 'LIST_LOSSES':
      case 'LIST_CONTENTS':
        return navigation.navigate('Costs', { claimId });
      case 'AWAIT_REPLY':
      case 'SIT_OUT_HOLD':
        return navigation.navigate('Replies', { claimId });
      case 'AWAIT_PAYMENT':
      case 'AWAIT_JUDGMENT_SUM':
      case 'AWAIT_ENFORCEMENT':
        return navigation.navigate('Reply', { claimId, kind: 'PAYMENT' });
      case 'AWAIT_DECISION':
        return navigation.navigate('Reply', { claimId, kind: 'DECIDED' });
      case 'ANSWER_REFUSAL':
        return gate.openScreen('Refusal');
      case 'AWAIT_FORUM':
      case 'GO_TO_FORUM':
        return gate.openScreen('Forum');
      case 'COURT':
        return gate.openScreen('Courts');
      case 'AWAIT_SERVICE':
        return navigation.navigate('CourtStep', { claimId, kind: 'SERVED' });
      case 'AWAIT_DEFENCE':
      case 'ASK_FOR_JUDGMENT':
      case 'AWAIT_COURT':
      case 'MEDIATION':
      case 'HEARING':
      case 'AWAIT_JUDGMENT':
        return navigation.navigate('CourtCase', { claimId });
      case 'ENFORCE_JUDGMENT':
      case 'ENFORCE_AWARD':
        return gate.openScreen('Enforce');
      case 'LOST_IN_COURT':
        return task.save(() => actions.recordStep(claimId, { type: 'CLOSED' }));
      case 'EXPLAIN_PAYMENT':
        return navigation.navigate('Reply', { claimId, kind: 'PAYMENT', eventId: step.eventId });
      case 'CLOSED':
        return task.save(() => actions.recordStep(claimId, { type: 'REOPENED' }));
      case 'PAID':
        return;
      default:
        return gate.openLetter(LETTER_FOR_STEP[step.kind]);
    }
  };
}
