import { useState } from 'react';
import { useActions, useWords } from '../../store/hooks';
import type { CalendarDay } from '../../utils/calendar/days';
import { describeEvent, formerAirlineOf, noteOf } from '../../utils/claims/describe';
import { isReply } from '../../utils/claims/events';
import { present } from '../../utils/present';
import { Button } from '../components/Button';
import { DaySheet } from '../components/DaySheet';
import { Card, Stack } from '../components/Layout';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Heading, Text } from '../components/Text';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { Gone } from '../navigation/withClaim';
import { StepParticulars } from './StepParticulars';

/** One step of a claim in full, with the ways to correct it, remove it and bring it back. */
export function StepScreen({ claim, navigation, route }: ClaimScreenProps<'Step'>) {
  const words = useWords();
  const { t } = words;
  const actions = useActions();
  const task = useTask();
  const [day, setDay] = useState<CalendarDay | null>(null);
  const { claimId, eventId } = route.params;
  const event = claim.events.find(({ id }) => id === eventId);
  if (!event) return <Gone />;

  async function thenShowClaim(change: Promise<void>) {
    await change;
    navigation.popTo('Claim', { claimId });
  }

  const hasAForm = isReply(event) || event.type === 'COURT';
  const correct = () => {
    if (isReply(event)) navigation.navigate('Reply', { claimId, kind: event.type, eventId });
    else if (event.type === 'COURT')
      navigation.navigate('CourtStep', { claimId, kind: event.step.kind, eventId });
    else setDay(event.on);
  };

  const footer = event.removed ? (
    <Button
      label={t('timeline.restore')}
      busy={task.busy}
      onPress={() => task.save(() => thenShowClaim(actions.restoreStep(claimId, eventId)))}
    />
  ) : (
    <>
      <Button label={t(hasAForm ? 'timeline.correct' : 'timeline.correctDay')} onPress={correct} />
      <Button
        label={t('timeline.remove')}
        look="secondary"
        busy={task.busy}
        onPress={() => task.save(() => thenShowClaim(actions.removeStep(claimId, eventId)))}
      />
    </>
  );

  return (
    <Screen title={words.route(claim.journey)} message={task.message} footer={footer}>
      <Stack gap="xs">
        <Heading variant="heading">{describeEvent(words, claim, event)}</Heading>
        <Text color="muted">
          {present([words.longDay(event.on), formerAirlineOf(words, claim, event)]).join(' · ')}
        </Text>
      </Stack>
      {event.removed && <Notice tone="info" text={t('timeline.removedNotice')} />}
      <StepParticulars claim={claim} event={event} />
      {noteOf(event) !== '' && (
        <Card>
          <Text selectable>{noteOf(event)}</Text>
        </Card>
      )}
      {day && (
        <DaySheet
          claim={claim}
          title={t('timeline.dayTitle')}
          label={t('timeline.day')}
          day={day}
          onChange={setDay}
          onSave={() => thenShowClaim(actions.correctStep(claimId, eventId, event, day))}
          onClose={() => setDay(null)}
        />
      )}
    </Screen>
  );
}
