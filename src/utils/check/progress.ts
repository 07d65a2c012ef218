import * as v from 'valibot';
import { mixed, type Schema } from 'yup';
import type { CalendarDay } from '../calendar/days';
import { problemsIn } from '../forms/problems';
import { answered } from '../forms/reading';
import type { Language } from '../i18n/languages';
import { answersSchema, STEPS, type Answers, type Step } from './answers';
import { stepSchema } from './stepSchemas';

/** `claimedOn` is set when editing a claim. */
export type Setting = { today: CalendarDay; language: Language; claimedOn?: CalendarDay };

export function currentStepSchema({ today, language, claimedOn }: Setting): Schema {
  return mixed().when('.', ([answers]: Answers[]) =>
    stepSchema(answered(answers).step, today, language, claimedOn),
  );
}

/** Undefined once every step is complete. */
export function firstOpenStep(
  answers: Answers,
  { today, language, claimedOn }: Setting,
): Step | undefined {
  return STEPS.find(step => {
    const problems = problemsIn(stepSchema(step, today, language, claimedOn), answers);
    return Object.keys(problems).length > 0;
  });
}

/** A pass answers the first two steps, unless it has left a blank in one of them. */
export function stepAfterPasses(answers: Answers, setting: Setting): Step {
  const open = firstOpenStep(answers, setting);
  return open === 'route' || open === 'flight' ? open : 'trouble';
}

/** Takes back a kept check, which the days since may have overtaken. It never resumes past an open step. */
export function keptAnswersSchema(setting: Setting) {
  return v.pipe(
    answersSchema,
    v.transform((kept): Answers => {
      const isStillAhead = kept.flightDate !== null && kept.flightDate > setting.today;
      const answers = { ...kept, isAhead: isStillAhead ? kept.isAhead : null };
      const open = firstOpenStep(answers, setting) ?? kept.step;
      return {
        ...answers,
        step: STEPS.indexOf(open) < STEPS.indexOf(kept.step) ? open : kept.step,
      };
    }),
  );
}

export function saySomethingElse(answers: Answers, others: Answers): boolean {
  const said = (some: Answers) =>
    JSON.stringify(v.parse(answersSchema, { ...some, step: 'route' }));
  return said(answers) !== said(others);
}
