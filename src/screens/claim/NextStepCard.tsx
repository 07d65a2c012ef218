import { useNavigation } from '@react-navigation/native';
import { useActions, useToday, useWords } from '../../store/hooks';
import { daysBetween, type CalendarDay } from '../../utils/calendar/days';
import type { Spot } from '../../utils/check/summary';
import type { Claim } from '../../utils/claims/claim';
import { unsentCopies } from '../../utils/claims/copies';
import { describeSum, forumName } from '../../utils/claims/describe';
import { forumFor } from '../../utils/claims/forum';
import { LETTER_FOR_STEP } from '../../utils/claims/letterForStep';
import { isOpeningLetter } from '../../utils/claims/letterKinds';
import { termsOf } from '../../utils/claims/matter';
import { isWaiting, nextStep, type NextStep } from '../../utils/claims/nextStep';
import { isOpen } from '../../utils/claims/status';
import { Button } from '../components/Button';
import { Card, Stack } from '../components/Layout';
import { Notice } from '../components/Notice';
import { Heading, Text } from '../components/Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Task } from '../hooks/useTask';
import { useUnlockGate } from '../hooks/useUnlockGate';
import { MarkSent } from '../letters/MarkSent';

type Props = { claim: Claim; task: Task };

export function NextStepCard({ claim, task }: Props) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const step = nextStep(claim, today);
  const act = useStepAction({ claim, task });
  const forum = forumFor(claim);
  const { courtDeadline } = termsOf(claim);
  const day = dayNamedBy(step);
  const letter = LETTER_FOR_STEP[step.kind];

  const title = t(`steps.${step.kind}.title`);
  // Each step's text uses only some of these values.
  const body = t(`steps.${step.kind}.body`, {
    airline: claim.airline.name,
    sum: describeSum(words, claim),
    forum: forum ? forumName(words, claim, forum) : undefined,
    context: courtDeadline ? undefined : 'noDeadline',
    deadline: courtDeadline && words.day(courtDeadline),
    date: day && words.nearDay(day, today),
    days: 'since' in step ? daysBetween(step.since, today) : undefined,
  });
  useAnnouncement(title);
  // These ask for patience or thought, so their button does not call for a tap.
  const isQuiet = isWaiting(step) || ['WEIGH_LOSS', 'LOST_IN_COURT', 'CLOSED'].includes(step.kind);
  const copy = letter && unsentCopies(claim, letter).at(-1);

  return (
    <Card>
      <Stack gap="xs">
        {isOpen(claim) && (
          <Text variant="captionStrong" color={isQuiet ? 'muted' : 'warning'}>
            {t('claim.nextStep')}
          </Text>
        )}
        <Heading variant={isQuiet ? 'heading' : 'code'}>{title}</Heading>
        <Text>{body}</Text>
      </Stack>
      {copy && (
        <Notice
          tone="info"
          text={t('sending.didYou.reminder', {
            date: words.nearDay(copy.version.writtenOn, today),
          })}
        />
      )}
      <Stack>
        {step.kind !== 'PAID' && (
          <Button
            label={t(`steps.${step.kind}.action`)}
            look={isQuiet ? 'secondary' : 'accent'}
            busy={task.busy}
            onPress={() => act(step)}
          />
        )}
        {letter && (copy || isOpeningLetter(letter)) && <MarkSent claim={claim} kind={letter} />}
      </Stack>
    </Card>
  );
}

function dayNamedBy(step: NextStep): CalendarDay | null {
  if ('until' in step) return step.until;
  return 'by' in step ? step.by : null;
}

function useStepAction({ claim, task }: Props) {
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
