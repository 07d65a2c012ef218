import { getIn, useFormik } from 'formik';
import type { Schema } from 'yup';
import { problemsIn } from '../../utils/forms/problems';
import { useKeptValues, useResumedValues, type Keeping } from './useUnfinished';

type Config<Values> = {
  initialValues: Values;
  schema: Schema;
  /** With this, what is typed survives the app being stopped. */
  keeping?: Keeping<Values>;
  onSubmit(values: Values): unknown;
};

/** Formik, with the problems worked out during the render so that a button never lags its form. */
export function useForm<Values extends object>({
  initialValues,
  schema,
  keeping,
  onSubmit,
}: Config<Values>) {
  const resumed = useResumedValues(keeping);
  const formik = useFormik<Values>({
    initialValues: resumed ?? initialValues,
    validate: values => problemsIn(schema, values),
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: async (values, { setTouched }) => {
      // Submitting marks every field as visited, including those on a wizard's later steps.
      setTouched({});
      await onSubmit(values);
    },
  });
  const problems = problemsIn(schema, formik.values);
  // Formik validates only on submit, so it holds errors only after a submit that was turned down.
  const wasTurnedDown = !formik.isValid;
  const isChanged = formik.dirty || resumed !== undefined;
  const discard = useKeptValues(keeping, formik.values, isChanged);

  /** A field shows its problem once the passenger has left it, or has tried to go on. */
  function field(path: string) {
    const isShown = wasTurnedDown || getIn(formik.touched, path);
    return {
      problem: isShown ? problems[path] : undefined,
      onBlur: () => formik.setFieldTouched(path),
    };
  }

  /** Passing through an empty field is not yet a mistake. */
  function textField(path: string) {
    const { problem, onBlur } = field(path);
    const value = String(getIn(formik.values, path));
    return {
      value,
      problem,
      onBlur: value === '' ? undefined : onBlur,
      onChangeText: (text: string) => formik.setFieldValue(path, text),
    };
  }

  return {
    values: formik.values,
    problems,
    firstProblem: Object.values(problems)[0],
    wasTurnedDown,
    isChanged,
    discard,
    field,
    textField,
    change: (fields: Partial<Values>) => formik.setValues(values => ({ ...values, ...fields })),
    submit: formik.submitForm,
  };
}

export type Form<Values extends object> = ReturnType<typeof useForm<Values>>;
