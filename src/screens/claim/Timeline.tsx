import { useIntervalDays, useToday, useWords } from '../../store/hooks';
import type { CalendarDay } from '../../utils/calendar/days';
import type { Claim } from '../../utils/claims/claim';
import { chaseDay, currentDeadline, hasReachedAirline } from '../../utils/claims/dates';
import { describeEvent, forumName, noteOf } from '../../utils/claims/describe';
import type { ClaimEvent } from '../../utils/claims/events';
import { forumOpensOn, forumStillOpen } from '../../utils/claims/forum';
import { isOpen, standingEvents } from '../../utils/claims/history';
import { Icon, type IconName } from '../components/Icon';
import { Card, Inline, Spread, Stack } from '../components/Layout';
import { Text } from '../components/Text';
import type { Tone } from '../theme/colors';

const MARKS = {
  done: { name: 'check-circle', color: 'good' },
  setback: { name: 'close-circle', color: 'danger' },
  due: { name: 'record-circle-outline', color: 'warning' },
  ahead: { name: 'circle-outline', color: 'muted' },
} satisfies Record<string, { name: IconName; color: Tone }>;

export function Timeline({ claim }: { claim: Claim }) {
  const words = useWords();
  const today = useToday();
  const events = standingEvents(claim);
  const dayName = (day: CalendarDay) =>
    day === today ? words.t('common.today') : words.nearDay(day, today);

  return (
    <Card>
      {events.map(event => (
        <Entry
          key={event.id}
          mark={markOf(event, event === events.at(-1))}
          text={describeEvent(words, event)}
          when={dayName(event.on)}
          note={noteOf(event)}
        />
      ))}
      {isOpen(claim) && <Ahead claim={claim} />}
    </Card>
  );
}

function markOf({ what }: ClaimEvent, isLatest: boolean): keyof typeof MARKS {
  if (what.type === 'CHASE_DUE' && isLatest) return 'due';
  return what.type === 'REFUSED' || (what.type === 'DECIDED' && !what.won) ? 'setback' : 'done';
}

function Ahead({ claim }: { claim: Claim }) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const chase = chaseDay(claim, useIntervalDays());
  const forum = forumStillOpen(claim, today);
  const opensOn = forum && forumOpensOn(claim, forum);

  return (
    <>
      {!hasReachedAirline(claim) && (
        <Entry
          mark="ahead"
          text={t('result.deadline.claimBy')}
          when={words.day(currentDeadline(claim))}
        />
      )}
      {chase && chase > today && (
        <Entry mark="ahead" text={t('claim.ahead.reminder')} when={words.nearDay(chase, today)} />
      )}
      {forum && opensOn && (
        <Entry
          mark="ahead"
          text={t(`claim.ahead.${forum.kind}`, { forum: forumName(words, claim, forum) })}
          when={t('claim.ahead.from', { date: words.nearDay(opensOn, today) })}
        />
      )}
    </>
  );
}

type EntryProps = { mark: keyof typeof MARKS; text: string; when: string; note?: string };

function Entry({ mark, text, when, note }: EntryProps) {
  return (
    <Inline top>
      <Icon {...MARKS[mark]} size={20} />
      <Stack fill>
        <Spread>
          <Text variant={mark === 'due' ? 'smallStrong' : 'small'}>{text}</Text>
          <Text variant="caption" color="muted">
            {when}
          </Text>
        </Spread>
        {note ? (
          <Text variant="caption" color="muted" numberOfLines={3}>
            {note}
          </Text>
        ) : null}
      </Stack>
    </Inline>
  );
}
