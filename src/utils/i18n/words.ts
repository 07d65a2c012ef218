import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { createInstance, type TFunction } from 'i18next';
import { noonOn, type CalendarDay } from '../calendar/days';
import { decimalsOf, majorUnitsOf, MILES, type Money } from '../money/money';
import type { Language } from './languages';
import type { Place } from './place';
import { textsIn, type Texts } from './texts';

export const DATE_LOCALES = { en: enGB, de, fr, es, it };

export type DurationStyle = 'short' | 'long';

/** Everything needed to write in one language. A screen and its letter may each have their own. */
export class Words {
  readonly t: TFunction;
  /** For patterns and tables, which have nothing to fill in and so no need of `t`. */
  readonly texts: Texts;
  private readonly moneyFormats = new Map<string, Intl.NumberFormat>();
  private readonly numberFormat: Intl.NumberFormat;

  constructor(readonly language: Language) {
    this.texts = textsIn(language);
    const i18n = createInstance();
    i18n.init({
      lng: language,
      resources: { [language]: { translation: this.texts } },
      initAsync: false,
      // Texts stay plain here. They are escaped once, where HTML is written.
      interpolation: { escapeValue: false },
    });
    this.t = i18n.t;
    this.numberFormat = new Intl.NumberFormat(DATE_LOCALES[language].code);
  }

  number(value: number): string {
    return this.numberFormat.format(value);
  }

  /** Whole sums have no decimals: €250, but €187.50. */
  money(amount: Money): string {
    const units = majorUnitsOf(amount);
    if (amount.currency === MILES) return this.t('common.miles', { miles: this.number(units) });
    const decimals = Number.isInteger(units) ? 0 : decimalsOf(amount.currency);
    return this.moneyFormat(amount.currency, decimals).format(units);
  }

  sums(amounts: Money[]): string {
    return this.list(amounts.map(amount => this.money(amount)));
  }

  list(items: string[]): string {
    const last = items.at(-1) ?? '';
    if (items.length < 2) return last;
    // Spanish turns "y" into "e" before the sound of an i.
    const key = /^h?[ií](?![aeou])/i.test(last) ? 'common.listBeforeI' : 'common.list';
    return this.t(key, { first: items.slice(0, -1).join(', '), last });
  }

  /** "14 Nov 2026" */
  day(day: CalendarDay): string {
    return this.formatDay(day, 'medium');
  }

  /** "14 November 2026". French and Italian write the first of the month as an ordinal. */
  longDay(day: CalendarDay): string {
    return this.formatDay(day, day.endsWith('-01') ? 'longFirstOfMonth' : 'long');
  }

  /** "14 Nov", with the year only when it is not this one. */
  nearDay(day: CalendarDay, today: CalendarDay): string {
    const isThisYear = day.slice(0, 4) === today.slice(0, 4);
    return isThisYear ? this.formatDay(day, 'short') : this.day(day);
  }

  duration(totalMinutes: number, style: DurationStyle = 'short'): string {
    const hourCount = Math.floor(totalMinutes / 60);
    const minuteCount = totalMinutes % 60;
    const hours = this.t(`common.duration.${style}.hours`, { count: hourCount });
    const minutes = this.t(`common.duration.${style}.minutes`, { count: minuteCount });
    if (hourCount === 0) return minutes;
    return minuteCount === 0 ? hours : this.t(`common.duration.${style}.both`, { hours, minutes });
  }

  city(place: Place): string {
    return place.cityNames?.[this.language] ?? place.city;
  }

  /** "London (LHR)" */
  airport(place: Place): string {
    return `${this.city(place)} (${place.iata})`;
  }

  route({ from, to }: { from: Place; to: Place }): string {
    return this.t('common.route', { from: this.city(from), to: this.city(to) });
  }

  country(code: string): string {
    const names: Record<string, string> = this.texts.countries;
    return names[code] ?? code;
  }

  private formatDay(day: CalendarDay, style: keyof Texts['common']['datePattern']): string {
    const pattern = this.texts.common.datePattern[style];
    return format(noonOn(day), pattern, { locale: DATE_LOCALES[this.language] });
  }

  /** Making a format is slow on Hermes, so each is kept. */
  private moneyFormat(currency: string, decimals: number): Intl.NumberFormat {
    const key = `${currency} ${decimals}`;
    const moneyFormat =
      this.moneyFormats.get(key) ??
      new Intl.NumberFormat(DATE_LOCALES[this.language].code, {
        style: 'currency',
        currency,
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      });
    this.moneyFormats.set(key, moneyFormat);
    return moneyFormat;
  }
}

const wordsByLanguage: Partial<Record<Language, Words>> = {};

export function wordsFor(language: Language): Words {
  return (wordsByLanguage[language] ??= new Words(language));
}
