import type { Core } from './core';
import {
  keyOfForm,
  withForm,
  withoutForm,
  type FormId,
  type UnfinishedForm,
} from './unfinishedForms';

/** Neither rejects: the form on the screen still holds what was typed. */
export function createFormActions(core: Core) {
  const { services, store, inTurn, save } = core;
  /** Typing can outrun the disk, and then only each form's latest values are written. */
  const waiting = new Map<string, UnfinishedForm | null>();

  function write(id: FormId, form: UnfinishedForm | null): Promise<void> {
    const key = keyOfForm(id);
    waiting.set(key, form);
    return inTurn(async () => {
      if (waiting.get(key) !== form) return;
      const { unfinished } = store.getState();
      const others = withoutForm(unfinished, id);
      if (form || others.length < unfinished.length)
        await save({ unfinished: form ? withForm(unfinished, form) : others });
    }).catch(error => services.errors.report('UNFINISHED_FORM', error));
  }

  return {
    keepForm: (form: UnfinishedForm) => write(form.id, form),
    dropForm: (id: FormId) => write(id, null),
    unfinishedValues: (id: FormId) =>
      store.getState().unfinished.find(form => keyOfForm(form.id) === keyOfForm(id))?.values,
  };
}
