import * as v from 'valibot';
import { calendarDaySchema, type CalendarDay } from '../calendar/days';
import { Words } from '../i18n/words';
import { moneySchema } from '../money/money';
import { PROCEDURE_IDS } from './procedures';

/** What the passenger paid for the step. Null when it was free. */
const fee = v.nullable(moneySchema);

const COURT_STEP_KINDS = [
  'FILED',
  'SERVED',
  'MORE_TIME',
  'DEFENDED',
  'JUDGMENT_ASKED',
  'MEDIATION',
  'HEARING',
  'WON',
  'LOST',
  'ENFORCEMENT',
  'SET_ASIDE',
  'ENDED',
] as const;

const chosenCourtSchema = v.object({
  venue: v.string(),
  /** Null where we know none that takes the claim. */
  procedure: v.nullable(v.picklist(PROCEDURE_IDS)),
  /** Empty when not given. */
  courtName: v.string(),
});

/** Which step a form is for. `choice` comes with a new filing, and `eventId` with a correction. */
export const whichStepSchema = v.object({
  kind: v.picklist(COURT_STEP_KINDS),
  choice: v.optional(chosenCourtSchema),
  eventId: v.optional(v.string()),
});
export type WhichStep = v.InferOutput<typeof whichStepSchema>;

export const courtStepSchema = v.variant('kind', [
  v.object({
    kind: v.literal('FILED'),
    ...chosenCourtSchema.entries,
    /** Empty when not given. */
    number: v.string(),
    fee,
    /** Up to the day of filing. Null when it was asked for without a figure. */
    interest: v.nullable(moneySchema),
  }),
  v.object({ kind: v.picklist(['SERVED', 'MORE_TIME']), answerBy: v.nullable(calendarDaySchema) }),
  v.object({ kind: v.picklist(['MEDIATION', 'HEARING']), day: calendarDaySchema, fee }),
  /** `sum` is all that the judgment leaves to pay, with its interest and costs. */
  v.object({ kind: v.literal('WON'), sum: moneySchema, payBy: calendarDaySchema }),
  v.object({ kind: v.picklist(['DEFENDED', 'ENFORCEMENT']), fee }),
  v.object({ kind: v.picklist(['JUDGMENT_ASKED', 'LOST', 'SET_ASIDE', 'ENDED']) }),
]);
export type CourtStep = v.InferOutput<typeof courtStepSchema>;
export type CourtStepKind = CourtStep['kind'];

export type Filing = Extract<CourtStep, { kind: 'FILED' }> & { id: string; on: CalendarDay };

/** One line for the timeline and the case file's chronology. */
export function describeCourtStep(words: Words, step: CourtStep): string {
  const name = words.t(`court.steps.${step.kind}`);
  const withDetail = (detail: string) => words.t('court.stepWith', { step: name, detail });
  if ('day' in step) return withDetail(words.day(step.day));
  return 'sum' in step ? withDetail(words.money(step.sum)) : name;
}
