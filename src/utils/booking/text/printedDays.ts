import { before, findAll, withoutOverlaps, type Page, type Span } from './page';

export type PrintedDay = Span & {
  day: number;
  month: number;
  year?: number;
  /** From 0 for Sunday. */
  weekday?: number;
  /** 03/04, which an American reads as 4 March. */
  mayBeMonthFirst?: boolean;
};

const MONTHS = [
  'january|januar|janner|janvier|enero|gennaio|janv|jan|ene|gen',
  'february|februar|fevrier|febrero|febbraio|fevr|feb|fev',
  'march|maerz|marzo|marz|mars|mar|mrz',
  'aprile|april|avril|abril|apr|avr|abr',
  'maggio|mayo|may|mai|mag',
  'june|junio|juni|juin|giugno|jun|giu',
  'july|julio|juli|juillet|luglio|juil|jul|lug',
  'august|aout|agosto|aug|aou|ago',
  'september|septembre|septiembre|settembre|sept|sett|sep|set',
  'october|oktober|octobre|octubre|ottobre|oct|okt|ott',
  'november|novembre|noviembre|nov',
  'december|dezember|decembre|diciembre|dicembre|dec|dez|dic',
].map(names => names.split('|'));

const WEEKDAYS = [
  'sunday|sonntag|dimanche|domingo|domenica|sun|so|dim|dom',
  'monday|montag|lundi|lunes|lunedi|mon|mo|lun',
  'tuesday|dienstag|mardi|martes|martedi|tues|tue|mar',
  'wednesday|mittwoch|mercredi|miercoles|mercoledi|wed|mi|mer|mie',
  'thursday|donnerstag|jeudi|jueves|giovedi|thurs|thur|thu|do|jeu|jue|gio',
  'friday|freitag|vendredi|viernes|venerdi|fri|fr|ven',
  'saturday|samstag|samedi|sabado|sabato|sat|sa|sam|sab',
].map(names => names.split('|'));

const MONTH = `(${MONTHS.flat().join('|')})(?![a-z])`;
const DAY = '(\\d{1,2})(?:st|nd|rd|th|er|o|°)?';
/** Keeps the 18 of "12 March 18:35" or "12 March 20 kg" from being a year or a day. */
const NUMBER_ENDS = '(?![a-z\\d]|[:.]\\d| ?(?:[ap]m|h|uhr|kg|min)\\b)';
const NUMBER_STARTS = '(?<![a-z\\d]|\\d[:./])';

const DAY_FIRST = new RegExp(
  `${NUMBER_STARTS}${DAY}(\\.?\\s?|[-/]|\\s(?:de|of)\\s)${MONTH}` +
    `(?:(\\.?,?\\s|[-/]|,?\\sdel?\\s|)(20\\d\\d)(?!\\d)|(?:\\.?,? '?|[-/']|)(\\d\\d)${NUMBER_ENDS})?`,
  'g',
);
/** "mar. 12 mai" is a Tuesday in May. */
const MONTH_FIRST = new RegExp(
  `\\b${MONTH}\\.? ?${DAY}${NUMBER_ENDS}(?![/-]\\d|\\.? (?:de )?${MONTH})(?:,?\\s(20\\d\\d)(?!\\d))?`,
  'g',
);
const YEAR_FIRST = new RegExp(
  `${NUMBER_STARTS}(20\\d\\d)(?:[-/.](\\d\\d)[-/.](\\d\\d)(?!\\d)|[- ]${MONTH}[- ](\\d\\d?)${NUMBER_ENDS}(?!,? 20))`,
  'g',
);
const IN_FIGURES = new RegExp(
  `${NUMBER_STARTS}(\\d\\d?)(\\. ?|[/-])(\\d\\d?)\\2(20\\d\\d|\\d\\d)(?![\\d:]|[./]\\d)`,
  'g',
);
/** "14/11" and "14.11.", but not the time in "um 14.10." */
const IN_FIGURES_WITHOUT_YEAR = new RegExp(
  `${NUMBER_STARTS}(?<!\\b(?:at|um|ore|alle|las|now|to|auf) )(\\d\\d?)(?:/(\\d\\d)(?![/a-z])|\\.(\\d\\d?)\\.)(?!\\d)`,
  'g',
);

/** Every date in the text, just as it is written. */
export function findPrintedDays({ plain }: Page): PrintedDay[] {
  const read = (pattern: RegExp, fieldsOf: (parts: string[]) => Omit<PrintedDay, keyof Span>) =>
    findAll(plain, pattern).map(({ parts, ...span }) => ({ ...span, ...fieldsOf(parts) }));

  const days = [
    ...read(DAY_FIRST, ([day, afterDay, month, beforeYear, longYear, shortYear]) => {
      // A travel agent's "10NOV 2025" leaves at 20:25.
      const mayBeTime = !afterDay && beforeYear && Number(longYear) % 5 === 0;
      return fields(day, month, mayBeTime ? '' : longYear || shortYear);
    }),
    ...read(MONTH_FIRST, ([month, day, , year]) => fields(day, month, year)),
    ...read(YEAR_FIRST, ([year, month, day, monthName, dayAfterName]) =>
      fields(day || dayAfterName, month || monthName, year),
    ),
    ...read(IN_FIGURES, ([day, separator, month, year]) => ({
      ...fields(day, month, year),
      mayBeMonthFirst: !separator?.startsWith('.'),
    })),
    ...read(IN_FIGURES_WITHOUT_YEAR, ([day, afterSlash, afterDot]) => ({
      ...fields(day, afterSlash || afterDot),
      mayBeMonthFirst: !afterDot,
    })),
  ];
  return withoutOverlaps(days.filter(isDate)).map(day => ({
    ...day,
    weekday: weekdayEnding(before(plain, day)),
  }));
}

function fields(day = '', month = '', year = '') {
  return {
    day: Number(day),
    month: Number(month) || MONTHS.findIndex(names => names.includes(month)) + 1,
    year: year ? 2000 + (Number(year) % 100) : undefined,
  };
}

function isDate({ day, month, mayBeMonthFirst }: PrintedDay): boolean {
  const fits = (one: number, other: number) => one >= 1 && one <= 31 && other >= 1 && other <= 12;
  return fits(day, month) || (Boolean(mayBeMonthFirst) && fits(month, day));
}

function weekdayEnding(text: string): number | undefined {
  const [, word = ''] = /\b([a-z]+)[., ]{1,3}(?:den |the )?$/.exec(text) ?? [];
  const weekday = WEEKDAYS.findIndex(names => names.includes(word));
  return weekday < 0 ? undefined : weekday;
}
