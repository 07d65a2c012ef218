import { useEffect, useEffectEvent, useState } from 'react';
import * as v from 'valibot';
import { useActions } from '../../store/hooks';
import type { FormId } from '../../store/unfinishedForms';

/** How a form is kept on the phone until it is saved or discarded. */
export type Keeping<Values> = {
  id: FormId;
  schema: v.GenericSchema<unknown, Values>;
  fileNamesIn?(values: Values): string[];
};

/** What the form held when the app was stopped. Values that no longer fit it are left behind. */
export function useResumedValues<Values>(keeping: Keeping<Values> | undefined): Values | undefined {
  const { unfinishedValues } = useActions();
  const [values] = useState(() => {
    const parsed = keeping && v.safeParse(keeping.schema, unfinishedValues(keeping.id));
    return parsed?.success ? parsed.output : undefined;
  });
  return values;
}

/** Keeps the values for as long as they differ from what is saved. Returns the way to drop them. */
export function useKeptValues<Values>(
  keeping: Keeping<Values> | undefined,
  values: Values,
  isChanged: boolean,
) {
  const { keepForm, dropForm } = useActions();

  const follow = useEffectEvent(() => {
    if (!keeping) return;
    if (isChanged)
      keepForm({ id: keeping.id, values, fileNames: keeping.fileNamesIn?.(values) ?? [] });
    else dropForm(keeping.id);
  });
  useEffect(() => follow(), [values]);

  return () => {
    if (keeping) dropForm(keeping.id);
  };
}
