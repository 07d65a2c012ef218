import * as v from 'valibot';
import { object } from 'yup';
import { calendarDaySchema, type CalendarDay } from '../../calendar/days';
import type { CourtStep, CourtStepKind } from '../../court/courtSteps';
import { fieldRule } from '../../forms/problems';
import { answered, type Reading } from '../../forms/reading';
import {
  asTyped,
  readMoney,
  typedMoneySchema,
  type MoneyProblem,
  type TypedMoney,
} from '../../forms/readMoney';
import { oneLine, textUpTo } from '../../forms/text';
import type { Language } from '../../i18n/languages';
import { remaining, times, type Money } from '../../money/money';
import { expectedOf, type CourtStepSetting } from './expected';

const amountField = v.nullable(typedMoneySchema);

/** A null field shows what we expect for the day chosen, until the passenger changes it. */
export const courtStepFormSchema = v.object({
  on: calendarDaySchema,
  courtName: v.string(),
  number: v.string(),
  fee: amountField,
  interest: amountField,
  sum: amountField,
  /** The day that the step sets: to answer by, to meet on, or to pay by. */
  day: v.nullable(calendarDaySchema),
});
export type CourtStepForm = v.InferOutput<typeof courtStepFormSchema>;

type Field = Exclude<keyof CourtStepForm, 'on'>;

export const FIELDS_OF_STEP: Record<CourtStepKind, Field[]> = {
  FILED: ['courtName', 'number', 'fee', 'interest'],
  SERVED: ['day'],
  MORE_TIME: ['day'],
  DEFENDED: ['fee'],
  JUDGMENT_ASKED: [],
  MEDIATION: ['day'],
  HEARING: ['day', 'fee'],
  WON: ['sum', 'day'],
  LOST: [],
  ENFORCEMENT: ['fee'],
  SET_ASIDE: [],
  ENDED: [],
};

export function courtStepForm(setting: CourtStepSetting, today: CalendarDay): CourtStepForm {
  const { choice, saved, language } = setting;
  const untouched = { number: '', fee: null, interest: null, sum: null, day: null };
  const form: CourtStepForm = { ...untouched, on: today, courtName: choice?.courtName ?? '' };
  if (!saved) return form;

  const { step, on } = saved;
  const { currency } = expectedOf(setting, on);
  const typed = (amount: Money | null) => typedOrEmpty(amount, currency, language);
  return {
    ...form,
    on,
    ...(step.kind === 'FILED' && {
      courtName: step.courtName,
      number: step.number,
      interest: typed(step.interest),
    }),
    ...(step.kind === 'WON' && { sum: typed(step.sum), day: step.payBy }),
    ...('fee' in step && { fee: typed(step.fee) }),
    ...('answerBy' in step && { day: step.answerBy }),
    ...('day' in step && { day: step.day }),
  };
}

/** The form as the passenger sees it. */
export function asShown(form: CourtStepForm, setting: CourtStepSetting) {
  const expected = expectedOf(setting, form.on);
  const typed = (amount: Money | null) => typedOrEmpty(amount, expected.currency, setting.language);
  return {
    fee: form.fee ?? typed(expected.fee?.amount ?? null),
    interest: form.interest ?? typed(expected.interest),
    sum: form.sum ?? typed(null),
    day: form.day ?? expected.day,
    expected,
  };
}

export function courtStepRules(setting: CourtStepSetting) {
  const { kind, language } = setting;
  const rule = fieldRule<CourtStepForm>;
  return object({
    courtName: textUpTo(80),
    number: textUpTo(30),
    fee: rule(({ fee }) => fee !== null && readIfAny(fee, language).problem),
    interest: rule(({ interest }) => interest !== null && readIfAny(interest, language).problem),
    sum: rule(form => kind === 'WON' && readMoney(asShown(form, setting).sum, language).problem),
    day: rule(({ on, day }) => {
      if (kind === 'MEDIATION' || kind === 'HEARING') return !day && 'courtDayMissing';
      return kind !== 'MORE_TIME' && day !== null && day < on && 'courtDayTooEarly';
    }),
  });
}

/** The form must have passed its rules. */
export function readCourtStep(form: CourtStepForm, setting: CourtStepSetting): CourtStep {
  const { kind, language } = setting;
  const { day, expected, ...amounts } = asShown(form, setting);
  const fee = readIfAny(amounts.fee, language).value ?? null;
  switch (kind) {
    case 'FILED': {
      const { venue, procedure } = answered(expected.court);
      const interest = readIfAny(amounts.interest, language).value ?? null;
      const names = { courtName: oneLine(form.courtName), number: oneLine(form.number) };
      return { kind, venue, procedure, ...names, fee, interest };
    }
    case 'SERVED':
    case 'MORE_TIME':
      return { kind, answerBy: day };
    case 'MEDIATION':
    case 'HEARING':
      return { kind, day: answered(day), fee };
    case 'WON':
      return { kind, sum: answered(readMoney(amounts.sum, language).value), payBy: answered(day) };
    case 'DEFENDED':
    case 'ENFORCEMENT':
      return { kind, fee };
    case 'JUDGMENT_ASKED':
    case 'LOST':
    case 'SET_ASIDE':
    case 'ENDED':
      return { kind };
  }
}

/** A judgment's sum with what was owed, when it is over twice as much and a digit may have slipped. */
export function suspectJudgment(form: CourtStepForm, setting: CourtStepSetting) {
  const step = readCourtStep(form, setting);
  if (step.kind !== 'WON') return null;
  const { owed } = expectedOf(setting, form.on);
  const isOneCurrency = owed.every(({ currency }) => currency === step.sum.currency);
  const isFarMore =
    remaining(
      [step.sum],
      owed.map(sum => times(sum, 2)),
    ).length > 0;
  return isOneCurrency && isFarMore ? { amount: step.sum, owed } : null;
}

function typedOrEmpty(amount: Money | null, currency: string, language: Language): TypedMoney {
  return amount && amount.minorUnits > 0 ? asTyped(amount, language) : { text: '', currency };
}

function readIfAny(typed: TypedMoney, language: Language): Reading<Money | null, MoneyProblem> {
  const reading = readMoney(typed, language);
  return reading.problem === 'amountMissing' || reading.problem === 'amountZero'
    ? { value: null }
    : reading;
}
