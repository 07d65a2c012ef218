import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAppState, useToday, useWords } from '../../store/hooks';
import { remindersOn } from '../../store/state';
import type { Claim } from '../../utils/claims/claim';
import { deadlinesOf, nextDeadline } from '../../utils/claims/deadlines';
import { describeEvent, formerAirlineOf, forumName, noteOf } from '../../utils/claims/describe';
import { inOrder, type ClaimEvent } from '../../utils/claims/events';
import { forumOpensOn, forumStillOpen } from '../../utils/claims/forum';
import { chaseDay, isOpen } from '../../utils/claims/status';
import { isBagEvent, timelineOf, type TimelineEntry } from '../../utils/claims/timeline';
import { present } from '../../utils/present';
import { LinkButton } from '../components/Button';
import { RowGroup } from '../components/Row';
import { TimelineRow, type Mark } from './TimelineRow';

const SHOWN_AT_FIRST = 8;

export function Timeline({ claim }: { claim: Claim }) {
  const { t } = useWords();
  const entries = timelineOf(claim, useToday());
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? entries : entries.slice(-SHOWN_AT_FIRST);

  return (
    <RowGroup>
      {shown.length < entries.length && (
        <LinkButton
          icon="chevron-up"
          label={t('timeline.showEarlier')}
          onPress={() => setShowsAll(true)}
        />
      )}
      {shown.map(entry => (
        <Entry key={entry.id} claim={claim} entry={entry} />
      ))}
      {isOpen(claim) && <Ahead claim={claim} />}
    </RowGroup>
  );
}

function Entry({ claim, entry }: { claim: Claim; entry: TimelineEntry }) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const navigation = useNavigation();
  const claimId = claim.id;
  const openStep = (eventId: string) => navigation.navigate('Step', { claimId, eventId });
  const line = {
    text: describeEvent(words, claim, entry),
    when: entry.on === today ? t('common.today') : words.nearDay(entry.on, today),
  };

  if (entry.type === 'CREATED' || isBagEvent(entry)) {
    return (
      <TimelineRow
        {...line}
        mark="done"
        onPress={() => navigation.navigate('Facts', { claimId })}
      />
    );
  }
  if (entry.type === 'CHASE_DUE') {
    const mark = entry.on === chaseDay(claim) ? 'due' : 'done';
    return <TimelineRow {...line} mark={mark} onPress={() => openStep(entry.after)} />;
  }

  const aside = entry.removed ? t('timeline.removed') : formerAirlineOf(words, claim, entry);
  return (
    <TimelineRow
      {...line}
      mark={aside ? 'aside' : markOf(entry)}
      note={aside ?? noteOf(entry)}
      onPress={() => openStep(entry.id)}
    />
  );
}

function markOf(event: ClaimEvent): Mark {
  if (event.type === 'CLOSED') return 'ended';
  if (event.type === 'ON_HOLD' || event.type === 'DOCUMENTS_ASKED') return 'stalled';
  const isSetback =
    event.type === 'REFUSED' ||
    (event.type === 'DECIDED' && !event.won) ||
    (event.type === 'COURT' && ['LOST', 'SET_ASIDE'].includes(event.step.kind));
  return isSetback ? 'setback' : 'done';
}

function Ahead({ claim }: { claim: Claim }) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const willRemind = useAppState(state => remindersOn(state, claim) === 'ON');
  const chaseOn = chaseDay(claim);
  const forum = forumStillOpen(claim, today);
  const opensOn = forum && forumOpensOn(claim, forum);
  const deadline = nextDeadline(deadlinesOf(claim), today);

  const rows = present([
    chaseOn !== null &&
      chaseOn > today && {
        on: chaseOn,
        text: t(willRemind ? 'claim.ahead.reminder' : 'claim.events.CHASE_DUE'),
        when: words.nearDay(chaseOn, today),
      },
    forum &&
      opensOn !== null && {
        on: opensOn,
        text: t(`claim.ahead.${forum.kind}`, { forum: forumName(words, claim, forum) }),
        when: t('claim.ahead.from', { date: words.nearDay(opensOn, today) }),
      },
    deadline && {
      on: deadline.day,
      text: t(`deadlines.${deadline.kind}.label`),
      when: words.day(deadline.day),
    },
  ]);
  return inOrder(rows).map(({ text, when }) => (
    <TimelineRow key={text} mark="ahead" text={text} when={when} />
  ));
}
