import type { Language } from '../i18n/languages';
import { textsIn } from '../i18n/texts';
import { createNameSearch } from '../search/createNameSearch';

export const COMMON_CURRENCIES = ['EUR', 'GBP', 'USD', 'CHF'];

export function currencyName(code: string, language: Language): string {
  const names: Record<string, string> = textsIn(language).currencies;
  return names[code] ?? code;
}

export const searchCurrencies = createNameSearch('currencies');
