import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useActions, useWords } from '../../store/hooks';
import type { CalendarDay } from '../../utils/calendar/days';
import type { Claim } from '../../utils/claims/claim';
import type { LetterKind } from '../../utils/claims/events';
import { copySentOn } from '../../utils/claims/handedOut';
import { writeLetter } from '../../utils/letters/writeLetter';
import { Button } from '../components/Button';
import { SentDaySheet } from '../components/SentDaySheet';
import { useLetterOptions } from '../hooks/useLetterOptions';
import type { Task } from '../hooks/useTask';
import type { StackNavigation } from '../navigation/routes';

type Props = { claim: Claim; kind: LetterKind; task: Task; look?: 'primary' | 'secondary' };

/** Keeps the letter as it read on the day it went, then shows the claim. */
export function MarkSent({ claim, kind, task, look }: Props) {
  const { t } = useWords();
  const navigation = useNavigation<StackNavigation>();
  const { recordEvent } = useActions();
  const options = useLetterOptions(claim);
  const [isAsking, setIsAsking] = useState(false);

  const markSent = (date: CalendarDay) =>
    task.save(async () => {
      const sent = copySentOn(claim.handedOut, kind, date) ?? {
        kind,
        letter: writeLetter(claim, kind, { ...options, date }),
      };
      await recordEvent(
        claim.id,
        { type: 'LETTER_SENT', kind: sent.kind, letter: sent.letter },
        date,
      );
      navigation.popTo('Claim', { claimId: claim.id });
    });

  return (
    <>
      <Button
        label={t('sending.markSent')}
        look={look}
        busy={task.busy}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <SentDaySheet
          claim={claim}
          kind={kind}
          onConfirm={markSent}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
