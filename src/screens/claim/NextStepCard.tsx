import { useToday, useWords } from '../../store/hooks';
import { daysBetween, type CalendarDay } from '../../utils/calendar/days';
import type { Claim } from '../../utils/claims/claim';
import { unsentCopies } from '../../utils/claims/copies';
import { describeSum, forumName } from '../../utils/claims/describe';
import { forumFor } from '../../utils/claims/forum';
import { LETTER_FOR_STEP } from '../../utils/claims/letterForStep';
import { isOpeningLetter } from '../../utils/claims/letterKinds';
import { termsOf } from '../../utils/claims/matter';
import { isWaiting, nextStep, type NextStep } from '../../utils/claims/nextStep';
import { isOpen } from '../../utils/claims/status';
import { Card, Stack } from '../components/Layout';
import { Notice } from '../components/Notice';
import { Heading, Text } from '../components/Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Task } from '../hooks/useTask';
import { MarkSent } from '../letters/MarkSent';
import { StepButton } from './StepButton';

type Props = { claim: Claim; task: Task };

export function NextStepCard({ claim, task }: Props) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const step = nextStep(claim, today);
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
        <StepButton claim={claim} step={step} task={task} look={isQuiet ? 'secondary' : 'accent'} />
        {letter && (copy || isOpeningLetter(letter)) && <MarkSent claim={claim} kind={letter} />}
      </Stack>
    </Card>
  );
}

function dayNamedBy(step: NextStep): CalendarDay | null {
  if ('until' in step) return step.until;
  return 'by' in step ? step.by : null;
}
