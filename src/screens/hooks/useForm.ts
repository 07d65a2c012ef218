import { getIn, useFormik } from 'formik';
import { useState } from 'react';
import type { Schema } from 'yup';
import { problemsIn } from '../../utils/forms/problems';
import { useKeptValues, useResumedValues, type Keeping } from './useUnfinished';

type Config<Values> = {
  initialValues: Values;
  schema: Schema;
  /** With this, what is typed survives the app being stopped. */
  keeping?: Keeping<Values>;
  onSubmit(values: Values): void | Promise<unknown>;
};

/** Formik, with the problems worked out during the render so that a button never lags its form. */
export function useForm<Values extends object>({
  initialValues,
  schema,
  keeping,
  onSubmit,
}: Config<Values>) {
  const resumed = useResumedValues(keeping);
  const { values, touched, dirty, setValues, setFieldValue, setFieldTouched } = useFormik<Values>({
    initialValues: resumed ?? initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit,
  });
  const [wasTurnedDown, setWasTurnedDown] = useState(false);
  const problems = problemsIn(schema, values);
  const firstProblem = Object.values(problems)[0];
  const isChanged = dirty || resumed !== undefined;
  const discard = useKeptValues(keeping, values, isChanged);

  /** A field shows its problem once the passenger has left it, or has tried to go on. */
  function field(path: string) {
    const isShown = wasTurnedDown || getIn(touched, path);
    return {
      problem: isShown ? problems[path] : undefined,
      onBlur: () => setFieldTouched(path),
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
      onChangeText: (text: string) => setFieldValue(path, text),
    };
  }

  /** Formik's own `submitForm` would draw the whole form three more times on the way out. */
  async function submit() {
    setWasTurnedDown(firstProblem !== undefined);
    if (firstProblem) return;
    await onSubmit(values);
  }

  return {
    values,
    problems,
    firstProblem,
    wasTurnedDown,
    isChanged,
    discard,
    field,
    textField,
    change: (fields: Partial<Values>) => setValues(others => ({ ...others, ...fields })),
    submit,
  };
}

export type Form<Values extends object> = ReturnType<typeof useForm<Values>>;
