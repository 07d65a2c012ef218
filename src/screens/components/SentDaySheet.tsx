import { useState } from 'react';
import { useToday, useWords } from '../../store/hooks';
import type { CalendarDay } from '../../utils/calendar/days';
import type { Claim } from '../../utils/claims/claim';
import { earliestDayForNextMove } from '../../utils/claims/dates';
import type { LetterKind } from '../../utils/claims/events';
import { DayField } from './DayField';
import { QuestionSheet } from './Sheet';

type Props = {
  claim: Claim;
  kind?: LetterKind;
  onConfirm(day: CalendarDay): void;
  onClose(): void;
};

export function SentDaySheet({ claim, kind, onConfirm, onClose }: Props) {
  const { t } = useWords();
  const today = useToday();
  const [day, setDay] = useState(today);
  return (
    <QuestionSheet
      title={t('sending.sentDay.title')}
      confirmLabel={t('common.save')}
      onConfirm={() => {
        onClose();
        onConfirm(day);
      }}
      onCancel={onClose}
    >
      <DayField
        label={t('sending.sentDay.label')}
        value={day}
        earliest={earliestDayForNextMove(claim, kind)}
        latest={today}
        onChange={setDay}
      />
    </QuestionSheet>
  );
}
