import { getIn, setIn } from 'formik';
import { useState, type SetStateAction } from 'react';
import type { Schema } from 'yup';
import { problemsIn } from '../../utils/forms/problems';

export type Editable<Values> = {
  values: Values;
  schema: Schema;
  setValues(values: SetStateAction<Values>): void;
};

/** What the controls on one page of a form need of it. */
export function useFields<Values extends object>(
  { values, schema, setValues }: Editable<Values>,
  wasTurnedDown = false,
) {
  const [touched, setTouched] = useState({});
  const problems = problemsIn(schema, values);

  /** A field shows its problem once the passenger has left it, or has tried to go on. */
  function field(path: string) {
    return {
      problem: wasTurnedDown || getIn(touched, path) ? problems[path] : undefined,
      onBlur: () => setTouched(others => setIn(others, path, true)),
    };
  }

  /** Passing through an empty field is not yet a mistake. */
  function textField(path: string) {
    const { problem, onBlur } = field(path);
    const value = String(getIn(values, path));
    return {
      value,
      problem,
      onBlur: value === '' ? undefined : onBlur,
      onChangeText: (text: string) => setValues(others => setIn(others, path, text)),
    };
  }

  const change = (fields: Partial<Values>) => setValues(others => ({ ...others, ...fields }));

  return { values, problems, field, textField, change };
}

export type Fields<Values extends object> = ReturnType<typeof useFields<Values>>;
