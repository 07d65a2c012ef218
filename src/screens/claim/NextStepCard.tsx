import { useNavigation } from '@react-navigation/native';
import { useActions, useIntervalDays, useToday, useWords } from '../../store/hooks';
import { daysBetween } from '../../utils/calendar/days';
import type { Claim } from '../../utils/claims/claim';
import { describeSum, forumName } from '../../utils/claims/describe';
import { forumFor } from '../../utils/claims/forum';
import { isOpen } from '../../utils/claims/history';
import { LETTER_FOR_STEP, nextStep, type NextStep } from '../../utils/claims/nextStep';
import { Button } from '../components/Button';
import { Card, Stack } from '../components/Layout';
import { Heading, Text } from '../components/Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useSending } from '../hooks/useSending';
import type { Task } from '../hooks/useTask';
import { useUnlockGate } from '../hooks/useUnlockGate';
import { MarkSent } from '../letters/MarkSent';

/** These ask for patience, so their button does not call for a tap. */
const QUIET_STEPS: NextStep['kind'][] = [
  'AWAIT_REPLY',
  'AWAIT_PAYMENT',
  'AWAIT_FORUM',
  'AWAIT_DECISION',
  'WEIGH_LOSS',
  'CLOSED',
];

type Props = { claim: Claim; task: Task };

export function NextStepCard({ claim, task }: Props) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const step = nextStep(claim, today, useIntervalDays());
  const act = useStepAction({ claim, task });
  const forum = forumFor(claim);

  const title = t(`steps.${step.kind}.title`);
  // Each step's text uses only some of these values.
  const body = t(`steps.${step.kind}.body`, {
    airline: claim.verdict.airline.name,
    sum: describeSum(words, claim),
    forum: forum ? forumName(words, claim, forum) : undefined,
    deadline: words.day(claim.verdict.courtDeadline),
    date: 'until' in step ? words.nearDay(step.until, today) : undefined,
    days: 'since' in step ? daysBetween(step.since, today) : undefined,
  });
  useAnnouncement(title);

  return (
    <Card>
      <Stack gap="xs">
        {isOpen(claim) && (
          <Text variant="caption" color="muted">
            {t('claim.nextStep')}
          </Text>
        )}
        <Heading variant="heading">{title}</Heading>
        <Text variant="small">{body}</Text>
      </Stack>
      {step.kind !== 'PAID' && (
        <Button
          label={t(`steps.${step.kind}.action`)}
          look={QUIET_STEPS.includes(step.kind) ? 'secondary' : 'accent'}
          busy={task.busy}
          onPress={() => act(step)}
        />
      )}
      {step.kind === 'SEND_DEMAND' && (
        <MarkSent claim={claim} kind="DEMAND" task={task} look="secondary" />
      )}
    </Card>
  );
}

function useStepAction({ claim, task }: Props) {
  const navigation = useNavigation();
  const actions = useActions();
  const gate = useUnlockGate(claim);
  const { shareCaseFile } = useSending(claim, task);
  const claimId = claim.id;

  return ({ kind }: NextStep) => {
    switch (kind) {
      case 'ADD_COSTS':
        return navigation.navigate('Costs', { claimId });
      case 'AWAIT_REPLY':
        return navigation.navigate('Replies', { claimId });
      case 'AWAIT_PAYMENT':
        return navigation.navigate('Reply', { claimId, kind: 'PAYMENT' });
      case 'AWAIT_DECISION':
        return navigation.navigate('Reply', { claimId, kind: 'DECIDED' });
      case 'ANSWER_REFUSAL':
        return gate.openScreen('Refusal');
      case 'AWAIT_FORUM':
      case 'GO_TO_FORUM':
        return gate.openScreen('Forum');
      case 'COURT':
        return gate.ifAllowed(shareCaseFile);
      case 'MARK_SETTLED':
        return task.save(() => actions.recordEvent(claimId, { type: 'SETTLED' }));
      case 'CLOSED':
        return task.save(() => actions.reopenClaim(claimId));
    }
    // Every other step that has a button is done by sending a letter.
    const letter = LETTER_FOR_STEP[kind];
    if (letter) gate.openLetter(letter);
  };
}
