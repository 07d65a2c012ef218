import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useActions, useWords } from '../../store/hooks';
import type { CalendarDay } from '../../utils/calendar/days';
import type { Claim } from '../../utils/claims/claim';
import type { LetterKind } from '../../utils/claims/letterKinds';
import { dayForNewStep } from '../../utils/claims/steps';
import { versionOn, versionsThatLeft } from '../../utils/letters/versions';
import { LinkButton } from '../components/Button';
import { DaySheet } from '../components/DaySheet';
import type { Message } from '../components/Notice';
import { doubtAboutReferral } from '../hooks/doubtAboutReferral';
import { useLetterOptions } from '../hooks/useLetterOptions';
import type { StackNavigation } from '../navigation/routes';
import { VersionField, type VersionChoice } from './VersionField';

type Props = { claim: Claim; kind: LetterKind };

/** It sends nothing, so it is never a screen's main button. */
export function MarkSent({ onOpen, ...letter }: Props & { onOpen?(): void }) {
  const { t } = useWords();
  const [isAsking, setIsAsking] = useState(false);

  function open() {
    onOpen?.();
    setIsAsking(true);
  }

  return (
    <>
      <LinkButton centred label={t('sending.markSent')} onPress={open} />
      {isAsking && <MarkSentSheet {...letter} onClose={() => setIsAsking(false)} />}
    </>
  );
}

type SheetProps = Props & {
  /** The app brought it up, and not the passenger. */
  isAQuestion?: boolean;
  onClose(): void;
};

/** Keeps the text that really went, on the day it went, and then shows the claim. */
export function MarkSentSheet({ claim, kind, isAQuestion, onClose }: SheetProps) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation<StackNavigation>();
  const { recordStep } = useActions();
  const options = useLetterOptions(claim);
  const [{ versions, isInDoubt }] = useState(() => versionsThatLeft(claim, kind));
  const [choice, setChoice] = useState<VersionChoice | null>(
    isInDoubt ? null : (versions[0] ?? 'CURRENT'),
  );
  const [chosenDay, setChosenDay] = useState<CalendarDay | null>(null);
  const copy = choice === 'CURRENT' ? null : choice;
  const day = chosenDay ?? copy?.writtenOn ?? dayForNewStep(claim, options.date);

  async function save(): Promise<Message | void> {
    if (!choice) return { tone: 'danger', text: t('sending.versions.missing') };
    const version = copy ?? versionOn(day, claim, kind, options);
    if (!version) return { tone: 'danger', text: t('sending.sentDay.tooEarly') };

    await recordStep(claim.id, { type: 'LETTER_SENT', ...version }, day);
    navigation.popTo('Claim', { claimId: claim.id });
  }

  return (
    <DaySheet
      claim={claim}
      title={t(isAQuestion ? 'sending.didYou.title' : 'sending.sentDay.title')}
      answers={
        isAQuestion ? { yes: t('sending.didYou.yes'), no: t('sending.didYou.no') } : undefined
      }
      label={t('sending.sentDay.label')}
      day={day}
      doubt={kind === 'COMPLAINT' && doubtAboutReferral(words, claim, day)}
      onChange={setChosenDay}
      onSave={save}
      onClose={onClose}
    >
      {isInDoubt && <VersionField versions={versions} value={choice} onChange={setChoice} />}
    </DaySheet>
  );
}
