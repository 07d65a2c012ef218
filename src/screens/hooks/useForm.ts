import { useFormik } from 'formik';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Schema } from 'yup';
import { useFields } from './useFields';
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
  const { values, dirty, setValues } = useFormik<Values>({
    initialValues: resumed ?? initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit,
  });
  const [wasTurnedDown, setWasTurnedDown] = useState(false);
  const fields = useFields({ values, schema, setValues }, wasTurnedDown);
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
    schema,
    setValues,
    firstProblem,
    wasTurnedDown,
    isChanged,
    discard,
    submit,
  };
}

export type Form<Values extends object> = ReturnType<typeof useForm<Values>>;
