import { getIn, setIn } from 'formik';
import type { Problems } from '../../utils/forms/problems';

export type FormState<Values> = {
  values: Values;
  problems: Problems;
  /** Those that show beside their fields. */
  shownProblems: Problems;
  update(change: (values: Values) => Values): void;
  touch(path: string): void;
};

/** What a form's controls need of it. */
export function fieldsOf<Values extends object>(state: FormState<Values>) {
  const { values, problems, shownProblems, update, touch } = state;

  const field = (path: string) => ({ problem: shownProblems[path], onBlur: () => touch(path) });

  /** Passing through an empty field is not yet a mistake. */
  function textField(path: string) {
    const { problem, onBlur } = field(path);
    const value = String(getIn(values, path));
    return {
      value,
      problem,
      onBlur: value === '' ? undefined : onBlur,
      onChangeText: (text: string) => update(others => setIn(others, path, text)),
    };
  }

  const change = (fields: Partial<Values>) => update(others => ({ ...others, ...fields }));

  return { values, problems, field, textField, change };
}

export type Fields<Values extends object> = ReturnType<typeof fieldsOf<Values>>;
