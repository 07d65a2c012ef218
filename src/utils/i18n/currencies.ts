import type { Language } from './languages';
import { textsIn } from './texts';
import { createNameSearch } from './createNameSearch';

export const COMMON_CURRENCIES = ['EUR', 'GBP', 'USD', 'CHF'];

export function currencyName(code: string, language: Language): string {
  const names: Record<string, string> = textsIn(language).currencies;
  return names[code] ?? code;
}

export const searchCurrencies = createNameSearch('currencies');
