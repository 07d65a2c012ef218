export const LANGUAGES = ['en', 'de', 'fr', 'es', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language in its own words, so that anyone can find theirs. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

/** The first of the phone's language codes that the app speaks, or English. */
export function bestLanguage(preferred: string[]): Language {
  return preferred.find(isLanguage) ?? 'en';
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}
