import { de } from '../../../assets/locales/de';
import { en } from '../../../assets/locales/en';
import { es } from '../../../assets/locales/es';
import { fr } from '../../../assets/locales/fr';
import { it } from '../../../assets/locales/it';
import type { Language } from './languages';

/** English is the model: a language that lacks one of its keys does not compile. */
export type Texts = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

const TEXTS: Record<Language, Texts> = { en, de, fr, es, it };

export function textsIn(language: Language): Texts {
  return TEXTS[language];
}
