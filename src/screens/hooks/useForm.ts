import { getIn, useFormik } from 'formik';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Schema } from 'yup';
import { problemsIn, problemsWhere } from '../../utils/forms/problems';
import { fieldsOf, type FormState } from './fields';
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
  const { values, touched, dirty, setFormikState, setFieldTouched } = useFormik<Values>({
    initialValues: resumed ?? initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit,
  });
  const [wasTurnedDown, setWasTurnedDown] = useState(false);

  /** Autofill changes several fields before a render, and `setValues` would keep only the last. */
  function update(change: (latest: Values) => Values) {
    setFormikState(state => ({ ...state, values: change(state.values) }));
  }

  /** A field shows its problem once the passenger has left it, or has tried to go on. */
  function stateWith(some: Values): FormState<Values> {
    const problems = problemsIn(schema, some);
    const shownProblems = problemsWhere(problems, path => wasTurnedDown || getIn(touched, path));
    return { values: some, problems, shownProblems, update, touch: setFieldTouched };
  }

  const fields = fieldsOf(stateWith(values));
  const firstProblem = Object.values(fields.problems)[0];
  const isChanged = dirty || resumed !== undefined;
  const discard = useKeptValues(keeping, values, isChanged);

  /** Formik's own `submitForm` would draw the whole form three more times on the way out. */
  const submit = useLatestCallback(async () => {
    setWasTurnedDown(firstProblem !== undefined);
    if (firstProblem) return;
    await onSubmit(values);
  });

  return {
    ...fields,
    update,
    stateWith,
    firstProblem,
    wasTurnedDown,
    isChanged,
    discard,
    submit,
  };
}

export type Form<Values extends object> = ReturnType<typeof useForm<Values>>;
