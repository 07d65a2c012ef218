import { mixed, ValidationError, type Schema } from 'yup';
import type problemTexts from '../../../assets/locales/en/problems.json';
import { oncePer } from '../oncePer';

/** What is wrong with a field. The message for each is in the locale files. */
export type Problem = keyof typeof problemTexts;

/** By field path, in the order that the schema lists the fields. */
export type Problems = Partial<Record<string, Problem>>;

const problemsUnder = oncePer((schema: Schema) => oncePer(values => validate(schema, values)));

/** A form's values are never changed in place, so each schema reads them once. */
export function problemsIn(schema: Schema, values: object): Problems {
  return problemsUnder(schema)(values);
}

const NO_PROBLEMS: Problems = {};

/** Finding none always gives the same object, so that nothing is drawn again for it. */
export function problemsWhere(problems: Problems, isWanted: (path: string) => boolean): Problems {
  const wanted = Object.entries(problems).filter(([path]) => isWanted(path));
  return wanted.length > 0 ? Object.fromEntries(wanted) : NO_PROBLEMS;
}

function validate(schema: Schema, values: object): Problems {
  try {
    schema.validateSync(values, { abortEarly: false, strict: true, disableStackTrace: true });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems: Problems = {};
    for (const { path = '', message } of error.inner) problems[path] ??= message as Problem;
    return problems;
  }
}

/** A field whose rule depends on the other answers in the form. */
export function fieldRule<Values>(findProblem: (values: Values) => Problem | false | undefined) {
  return mixed()
    .nullable()
    .test((_, context) => {
      const message = findProblem(context.parent);
      return message ? context.createError({ message }) : true;
    });
}
