import { present } from '../../present';
import { plainWords } from '../../search/spelling';
import { distinctNames, givenNameFirst, TITLES } from '../names';
import { after, findAll, startsWithCapital, within, type Page, type Span } from './page';

export const PASSENGER_WORDS =
  'passengers?|travell?ers?|guests?|passagiere?|fluggast|fluggaste|reisender?|(?:reise)?teilnehmer|passagers?|passagere|voyageurs?|pasajer[oa]s?|viajeros?|passegger[oia]|viaggiator[ei]';

const PASSENGER = `(?:${PASSENGER_WORDS})(?:\\([a-z]+\\)|/[a-z])?(?: names?| details| information)?(?: ?\\(?\\d\\b\\)?)?`;
/** With a colon or as a heading, and not as a word of the small print. */
const LABEL = new RegExp(
  [
    `\\b(?:${PASSENGER}|reisende person|(?:adult[eo]?|erwachsener) \\d) ?:\\s*`,
    `(?:^|\\t)(?:\\S{1,14} ){0,3}${PASSENGER}[\\n\\t]+`,
    `(?:^|\\t)(?:names?|nom|nombre|nome)(?: ?:\\s*|[\\n\\t]+)`,
    `^${PASSENGER} (?=.{1,30}$)`,
    '\\b(?:in the name of|auf den namen|au nom de|a nombre de|intestat[ao] a|a nome di) ',
    '\\b(?:ticket|pass) for (?=[a-z-]{4,30}/)',
  ].join('|'),
  'gm',
);
/** A table with columns for the title, the given name and the family name. */
const IN_COLUMNS = new RegExp(`^(?:${TITLES})\\.?\\t[^\\t\\n]{1,30}\\t[^\\t\\n]{1,30}`, 'gm');
const WITH_AGE_GROUP =
  /^(?:\d[.)] ?)?([a-z][a-z.'-]{0,30}(?: [a-z'-]{1,30}){1,4}) ?\((?:adult[eo]?|adt|child|erwachsener?|kind|enfant|nino|bambino)\)/gm;
const GREETING =
  /\b(?:dear|hello|hi|hallo|guten tag|liebe[r]?|geehrte[r]?|bonjour|chere?|hola|estimad[oa](?:\/a)?|gentile|ciao|buongiorno),? /g;
const BEFORE_A_TITLE = new RegExp(`(?<![a-z] ?)(?=(?:${TITLES})\\.? )`, 'g');
/** A travel agent's "HALE/NORA MS". */
const AGENTS_FORM =
  /(?<![A-Z-])[A-Z][A-Z-]{1,30}\/[A-Z][A-Z ]{1,30}?(?:MRS|MR|MS|MISS|MSTR)\b|^[A-Z-]{3,30}\/[A-Z]{4,30}$/gm;

const TITLE = new RegExp(`^(?:${TITLES}|m|ra|ssa)$`);
const PARTICLE = /^(?:de|del|della|di|da|dos|du|la|le|van|von|der|den|y|d'.+)$/;
/** A word before a colon is the next label. */
const NAME_ENDS = /[\t(;|!\d~@]|\S+ ?:| - |(?<=[^\s.]{5})\.|\.$/;
/** The comma of "Nora Hale, adult" ends the name. That of "Hale, Nora" does not. */
const AFTER_A_FULL_NAME = /^([^,]+[ /][^,]+),.*/;
/** A travel agent's "Hale Nora Ms". */
const TITLE_LAST = /^([^ /,]+) ([^/,]+) (?:mr|mrs|ms|miss)$/i;
const LIST_MARK = /^(?:\d{1,2}[.)]?|[-•·])\s*/;
const AND = / (?:and|und|et|e|&) |, (?=\S+ \S)/;

/** Words of the headings and columns that stand where a name might. */
const NOT_NAMES = new Set(
  `passenger passengers name names information details rights flight flights seat seats booking ticket
   reference number class date from to gate itinerary receipt loyalty card adult adults child baggage
   bag bags customer service services type total frequent flyer boarding pass economy contact the your
   and or of is are must airport airlines air terminal departure traveller traveler guest sir madam
   check fare member team passagier fluggast flug sitzplatz sitz buchungscode erwachsener gepack kunde
   kundin damen herren datum ihr ihre passager vol siege adulte billet client cliente nom prenom votre
   pasajero vuelo asiento adulto billete nombre apellidos equipaje passeggero volo posto biglietto nome
   cognome bagaglio reserva reservation prenotazione outbound return hinflug aller ida andata`.split(
    /\s+/,
  ),
);

/** Room for nine names, each on a line with a seat and a ticket number. */
const LONGEST_LIST = 600;

/** Given name first. Whoever a message greets may only have paid, so a list of passengers wins. */
export function findPassengers(page: Page): string[] {
  const linesAfter = ({ end }: Span) => page.printed.slice(end, end + LONGEST_LIST).split(/\n+/);
  const nameAfter = (span: Span, end: RegExp) =>
    nameIn(after(page.printed, span).split(end)[0] ?? '');

  const listed = [
    ...findAll(page.plain, LABEL).flatMap(label => namesListedIn(linesAfter(label))),
    ...present((page.printed.match(AGENTS_FORM) ?? []).map(nameIn)),
    ...present(
      findAll(page.plain, IN_COLUMNS).map(row =>
        nameIn(within(page.printed, row).replace(/\t/g, ' ')),
      ),
    ),
    ...findAll(page.plain, WITH_AGE_GROUP)
      .map(entry =>
        within(page.printed, entry)
          .replace(LIST_MARK, '')
          .replace(/ ?\(.*/, ''),
      )
      .filter(name => name.split(' ').every(isPartOfAName)),
    ...present(findAll(page.plain, BEFORE_A_TITLE).map(span => nameAfter(span, /[\n,]/))),
  ];
  const greeted = () =>
    present(findAll(page.plain, GREETING).map(span => nameAfter(span, /[\n,:]/)));
  return distinctNames(listed.length > 0 ? listed : greeted());
}

function namesListedIn(lines: string[]): string[] {
  const names: string[] = [];
  for (const line of lines) {
    const entry = line.replace(LIST_MARK, '');
    // Further down, a number in the same column means that the list has ended.
    if (names.length > 0 && /^[^\t(:]*\d/.test(entry)) break;
    const isFamilyNameFirst = /^\S+, /.test(entry);
    const found = present((isFamilyNameFirst ? [entry] : entry.split(AND)).map(nameIn));
    if (found.length === 0) break;
    names.push(...found);
  }
  return names;
}

/** The name with which the text starts: two to five words with capitals, besides any title. */
function nameIn(text: string): string | undefined {
  const [cell = ''] = text.split(NAME_ENDS);
  const words = cell.replace(AFTER_A_FULL_NAME, '$1').trim().split(' ');
  const startsAnother = (word: string, at: number) =>
    at > 2 && at < words.length - 1 && TITLE.test(word.toLowerCase());
  const end = words.findIndex((word, at) => !isPartOfAName(word) || startsAnother(word, at));
  const taken = end < 0 ? words : words.slice(0, end);
  while (/^[a-z]+$/.test(taken.at(-1) ?? '')) taken.pop();

  const name = givenNameFirst(taken.join(' ').replace(TITLE_LAST, '$1/$2'));
  const parts = plainWords(name).filter(word => !TITLE.test(word));
  const isName = parts.length >= 2 && parts.length <= 6 && !parts.some(word => NOT_NAMES.has(word));
  return isName ? name : undefined;
}

function isPartOfAName(word: string): boolean {
  return startsWithCapital(word) || PARTICLE.test(word) || word === '/';
}
