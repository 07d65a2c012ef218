import { en } from '../../../assets/locales/en';
import type { Language } from './languages';

/** English is the model: a language that lacks one of its keys does not compile. */
export type Texts = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export function textsIn(language: Language): Texts {
  return language ? en : en;
}
