import * as v from 'valibot';
import { fileNameSchema } from '../utils/claims/attachments';
import { REPLY_KINDS } from '../utils/claims/events';
import { LETTER_KINDS } from '../utils/claims/letterKinds';
import { whichStepSchema } from '../utils/court/courtSteps';

const formIdSchema = v.variant('form', [
  v.object({
    form: v.literal('CHECK'),
    claimId: v.optional(v.string()),
    /** A screen after the wizard, whose form ends when the check does. */
    part: v.optional(v.picklist(['RESULT', 'DETAILS'])),
  }),
  v.object({ form: v.literal('COST'), claimId: v.string(), costId: v.optional(v.string()) }),
  v.object({ form: v.literal('OWN_WORDS'), claimId: v.string(), kind: v.picklist(LETTER_KINDS) }),
  v.object({
    form: v.literal('REPLY'),
    claimId: v.string(),
    kind: v.picklist(REPLY_KINDS),
    eventId: v.optional(v.string()),
  }),
  v.object({ form: v.literal('COURT_STEP'), claimId: v.string(), ...whichStepSchema.entries }),
]);
/** Which form, and what it is open on. */
export type FormId = v.InferOutput<typeof formIdSchema>;

/** What was typed and not yet saved, kept in case the phone stops the app. */
export const unfinishedFormSchema = v.object({
  id: formIdSchema,
  /** Each form checks its own values when it takes them back. */
  values: v.unknown(),
  /** Files that only this form names so far, which must not be swept away. */
  fileNames: v.array(fileNameSchema),
});
export type UnfinishedForm = v.InferOutput<typeof unfinishedFormSchema>;

export function keyOfForm(id: FormId): string {
  return JSON.stringify(v.parse(formIdSchema, id));
}

export function withoutForm(forms: UnfinishedForm[], id: FormId): UnfinishedForm[] {
  const key = keyOfForm(id);
  return forms.filter(form => keyOfForm(form.id) !== key && keyOfForm(wholeOf(form.id)) !== key);
}

export function withForm(forms: UnfinishedForm[], form: UnfinishedForm): UnfinishedForm[] {
  return [...forms.filter(({ id }) => keyOfForm(id) !== keyOfForm(form.id)), form];
}

export function isPartOfAnother(id: FormId): boolean {
  return id.form === 'CHECK' && id.part !== undefined;
}

function wholeOf(id: FormId): FormId {
  return id.form === 'CHECK' ? { form: id.form, claimId: id.claimId } : id;
}
