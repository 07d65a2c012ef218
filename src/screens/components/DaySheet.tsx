import type { ReactNode } from 'react';
import { useToday, useWords } from '../../store/hooks';
import type { CalendarDay } from '../../utils/calendar/days';
import type { Claim } from '../../utils/claims/claim';
import { termsOf } from '../../utils/claims/matter';
import { dayForNewStep } from '../../utils/claims/steps';
import type { Optional } from '../../utils/present';
import { useTask } from '../hooks/useTask';
import { DayField } from './DayField';
import { SpokenNotice, type Message } from './Notice';
import { QuestionSheet } from './Sheet';

type Props = {
  claim: Claim;
  title: string;
  label: string;
  day: CalendarDay;
  /** Why this day looks like a slip. It can be saved all the same. */
  doubt?: Optional<string>;
  /** In place of Save and Cancel. */
  answers?: { yes: string; no: string };
  onChange(day: CalendarDay): void;
  /** It may return the reason why this cannot be saved. */
  onSave(): Promise<Message | void>;
  onClose(): void;
  children?: ReactNode;
};

/** Asks for the day of a step. It stays open, with that day, until the save has worked. */
export function DaySheet(props: Props) {
  const { claim, title, doubt, answers, onSave, onClose, children, day, ...field } = props;
  const { t } = useWords();
  const today = useToday();
  const task = useTask();
  return (
    <QuestionSheet
      title={title}
      confirmLabel={answers?.yes ?? t(doubt ? 'doubts.saveAnyway' : 'common.save')}
      cancelLabel={answers?.no}
      onConfirm={() => task.save(async () => (await onSave()) ?? onClose())}
      onCancel={onClose}
    >
      {children}
      <DayField
        {...field}
        value={day}
        earliest={termsOf(claim).troubleBeganOn}
        latest={dayForNewStep(claim, today)}
      />
      {doubt ? <SpokenNotice tone="warning" text={doubt} /> : null}
      {task.message && <SpokenNotice {...task.message} />}
    </QuestionSheet>
  );
}
