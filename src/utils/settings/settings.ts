import * as v from 'valibot';
import { LANGUAGES } from '../i18n/languages';
import { REGIMES } from '../law/regime';

export const REMINDER_INTERVALS = [7, 14, 21] as const;

export const settingsSchema = v.object({
  intervalDays: v.picklist(REMINDER_INTERVALS),
  /** Null leaves the choice to the rules, the phone's language and the app's language in turn. */
  preferredLaw: v.nullable(v.picklist(REGIMES)),
  language: v.nullable(v.picklist(LANGUAGES)),
  letterLanguage: v.nullable(v.picklist(LANGUAGES)),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  intervalDays: 14,
  preferredLaw: null,
  language: null,
  letterLanguage: null,
};

export function areSameSettings(one: Settings, other: Settings): boolean {
  const inSchemaOrder = (settings: Settings) => JSON.stringify(v.parse(settingsSchema, settings));
  return inSchemaOrder(one) === inSchemaOrder(other);
}
