import { noonOn, plusDays, type CalendarDay } from '../../calendar/days';
import { present } from '../../present';
import { calendarDay, firstFrom, latestUpTo, yearOf, type YearlessDay } from '../years';
import { after, before, type Page, type Span } from './page';
import type { PrintedDay } from './printedDays';

export type TravelDay = Span & { date: CalendarDay; yearAssumed: boolean };

/** What a date can be besides the day that the flight was due to leave. */
const OTHER_LABELS = [
  // Booked, issued, paid, sent or born
  'booked|(?:booking|order|purchase|issue|invoice|payment|ticketing) date|date of (?:booking|change|issue|purchase|birth)|issued|purchased|paid|printed|sent|made on|updated',
  'gebucht|(?:buchungs|ausstellungs|rechnungs|geburts|kauf)datum|buchung vom|ausgestellt|gesendet|stand',
  "reservee? le|date d(?:e reservation|e naissance|'emission|'achat)|emise?|effectuee|achete|envoye",
  'fecha de (?:la )?(?:reserva|emision|compra|nacimiento)|reservado|realizada|emitido|enviado',
  "data (?:di |della |d')?(?:prenotazione|emissione|acquisto|nascita)|prenotato|effettuata|emesso|acquistato|inviato",
  // A limit
  "until|before|opens|expires|bis(?: zum)?|jusqu'au|avant|a partir d(?:u|el)|hasta|antes del|entro|fino al|a partire dal",
  // The landing
  'arriv(?:al|es|ing|ee|e|o)|ankunft|llegada',
  // A changed schedule
  'new (?:[a-z]+ )?(?:departure|date|time)|now (?:[a-z]+ ){0,2}(?:departs?|leaves?|departing)|(?:moved|rescheduled|delayed|postponed) (?:to|for)',
  'neue[rs]? (?:abflug[a-z]*|datum)|(?:verschoben )?auf den|nouve(?:l horaire|au depart|lle (?:date|heure)(?: de depart)?)|reporte au',
  'nuev[ao] (?:salida|fecha|hora(?:rio)?)(?: de salida)?|aplazado al|nuov[ao] (?:partenza|data|orario)(?: di partenza)?|(?:posticipato|spostato) al',
];
const LITTLE_WORDS = 'on|at|is|time|date|am|um|uhr|le|a|h|est|el|las|es|il|del|alle|e';
const OTHER_LABEL = new RegExp(
  `\\b(?:${OTHER_LABELS.join('|')})\\b(?::?\\n)?(?:[^a-z\\n]|\\b(?:${LITTLE_WORDS})\\b)*$`,
);
const WEEKDAY_AT_END = /[a-z]+[., ]{1,3}(?:den |the )?$/;
/** "Departure  Arrival" above a table says nothing about the date in its first column. */
const COLUMN_HEADS = /[a-z][ \t|]+(?:arriv[a-z]+|ankunft|llegada)\n[^\n]*$/;

const MAIL_HEADER = /(?:^|\n)(?:from|von|de|da) ?:[^\n]*@\n[a-z]+ ?:[^\n]*$/;
const ABOVE_SUBJECT = /^[^\n]*\n(?:subject|betreff|objet|asunto|oggetto) ?:/;

const CHANGE_OF_PLAN = /cancell?ed|annulliert|gestrichen|storniert|annule|cancelado|cancellato/;
/** A cancellation can be announced well ahead. Any other trouble is behind the passenger. */
const DAYS_OF_NOTICE = 60;

const OLDEST_YEARS = 30;
const NEWEST_YEARS = 10;

/** The dates on which a flight may have been due to leave, each with its year settled. */
export function travelDaysOf(page: Page, printed: PrintedDay[], today: CalendarDay): TravelDay[] {
  const order = orderOfFigures(page, printed);
  const days = present(printed.map(day => inTheRightOrder(withoutOddYear(day, today), order)));
  const limit = plusDays(today, CHANGE_OF_PLAN.test(page.plain) ? DAYS_OF_NOTICE : 1);

  const travelDays: TravelDay[] = [];
  let lastFullDate: CalendarDay | undefined;
  for (const day of days) {
    const start = lastFullDate ?? travelDays[0]?.date;
    const date = day.year ? calendarDay(day.year, day.month, day.day) : dateOf(day, start, limit);
    if (day.year) lastFullDate = date;
    if (date && !isAboutSomethingElse(page, day)) {
      travelDays.push({ start: day.start, end: day.end, date, yearAssumed: !day.year });
    }
  }
  return travelDays;
}

function withoutOddYear(day: PrintedDay, today: CalendarDay): PrintedDay {
  const age = yearOf(today) - (day.year ?? 0);
  return age > OLDEST_YEARS || age < -NEWEST_YEARS ? { ...day, year: undefined } : day;
}

/** The first such day after the date printed above it, or else the latest. A weekday narrows both. */
function dateOf(printed: PrintedDay, start: CalendarDay | undefined, limit: CalendarDay) {
  const dayIn: YearlessDay = year =>
    fitsWeekday({ ...printed, year }) ? calendarDay(year, printed.month, printed.day) : undefined;
  // The date above may be that of an apology, sent some days after the flight.
  const next = start && firstFrom(plusDays(start, -30), dayIn);
  return next ?? latestUpTo(printed.weekday === undefined ? limit : plusDays(limit, 330), dayIn);
}

function fitsWeekday({ year = 0, month, day, weekday }: PrintedDay): boolean {
  const date = calendarDay(year, month, day);
  return date !== undefined && (weekday === undefined || noonOn(date).getDay() === weekday);
}

type Order = 'DAY_FIRST' | 'MONTH_FIRST' | 'UNKNOWN';

/** Europe puts the day first. Only a text with American clock times or prices leaves a doubt. */
function orderOfFigures({ plain }: Page, days: PrintedDay[]): Order {
  const inFigures = days.filter(day => day.mayBeMonthFirst);
  if (inFigures.some(({ day }) => day > 12)) return 'DAY_FIRST';
  if (inFigures.some(({ month, year }) => month > 12 && year)) return 'MONTH_FIRST';
  return /:\d\d ?(?:pm\b|am\b(?! \d))|\busd\b|\$/.test(plain) ? 'UNKNOWN' : 'DAY_FIRST';
}

/** Undefined where 03/04 could be either day. */
function inTheRightOrder(printed: PrintedDay, order: Order): PrintedDay | undefined {
  const { day, month, mayBeMonthFirst } = printed;
  if (!mayBeMonthFirst || day > 12 || day === month) return printed;
  const swapped = { ...printed, day: month, month: day };
  if (month > 12) return printed.year || order !== 'DAY_FIRST' ? swapped : undefined;

  const [fitting, alsoFitting] = [printed, swapped].filter(fitsWeekday);
  if (fitting && !alsoFitting) return fitting;
  if (order === 'UNKNOWN') return undefined;
  return order === 'DAY_FIRST' ? printed : swapped;
}

function isAboutSomethingElse({ plain }: Page, day: PrintedDay): boolean {
  const lead = before(plain, day);
  const label = day.weekday === undefined ? lead : lead.replace(WEEKDAY_AT_END, '');
  if (OTHER_LABEL.test(label) && !COLUMN_HEADS.test(label)) return true;
  return MAIL_HEADER.test(lead) || ABOVE_SUBJECT.test(after(plain, day));
}
