import { allAirports, type Airport } from '../../directory/airports';
import { plainWords } from '../../search/spelling';
import { after, findAll, startsWithCapital, within, type Page, type Span } from './page';
import { findPhrases, phraseBookOf, type PhraseBook } from './phrases';

export type Naming = Span & {
  kind: 'CODE' | 'CITY' | 'AIRPORT';
  /** Every airport that it could mean: for "Barcelona", also Girona and the one in Venezuela. */
  possible: string[];
  /** Those that it is likely to mean: for "Barcelona" one, and for "London" six. */
  likely: string[];
  /** An everyday word or a far-off airstrip, which needs more to go on. */
  doubtful: boolean;
  /** Three capitals that are neither in our table nor an everyday word. */
  unlisted?: boolean;
};

type Meaning = { airport: Airport; rank: number; by: 'CITY' | 'AIRPORT' | 'ALIAS' };

/** The table lists the airports that Europeans use most, then the rest of Europe, then the world. */
const BUSY_RANKS = 400;
const FAMILIAR_RANKS = 1200;

/** The table gives these names to their successor, but an old booking means the old airport. */
const CLOSED_AIRPORTS = { TXL: 'Tegel', SXF: 'Schönefeld' };

const EVERYDAY_WORDS = new Set(
  `the and for you are not new now all any but can has had her his its may one our out per see two was
   way who why yes add air app bag bus car day end fee fly get low max min net non off pay pet ref row
   tax tel top use via web arr dep eta etd std sta pnr pdf sms faq vat iva tva ttc adt chd inf mrs pax
   seq eco utc gmt cet bst eur gbp usd chf sek nok dkk pln mon tue wed thu fri sat sun der die das den
   dem des und von vom mit ist bis auf aus ihr sie wir uhr les est sur par une vol aux vos mme del los
   las con por que una sus ida sin dal tuo suo ore sig usa ltd side van alta sal mayo male tours mora
   mobile nelson natal victoria holland monaco`.split(/\s+/),
);

const NO_NAME_ALONE = /^\W*(?:North|South|East|West|City|Capital|International)$/;

let book: PhraseBook<Meaning> | undefined;
let meaningsByCode: Map<string, Meaning[]> | undefined;

export function findAirportNames(page: Page): Naming[] {
  book ??= phraseBookOf(allAirports().flatMap(namesOf));
  const usesCapitals = /[A-Z]/.test(page.printed);
  return findPhrases(page, book)
    .filter(found => !usesCapitals || startsWithCapital(within(page.printed, found)))
    .map(({ meanings, ...span }) => {
      const [nextWord = ''] = /^[ -][a-z]{4,}/.exec(after(page.plain, span)) ?? [];
      const continued = meanings.filter(meaning => isCutShort(meaning.airport, nextWord.slice(1)));
      const likely = likeliest(continued.length > 0 ? continued : meanings);
      const closed = closedAirport(within(page.printed, span));
      const possible = codesOf(meanings);
      return {
        start: span.start,
        end: span.end + (continued.length > 0 ? nextWord.length : 0),
        kind: likely[0]?.by === 'CITY' ? 'CITY' : 'AIRPORT',
        possible: closed ? [closed, ...possible] : possible,
        likely: closed ? [closed] : codesOf(likely),
        doubtful: isDoubtful(within(page.plain, span), likely),
      };
    });
}

/** Three capitals, or the six of a travel agent's "LHRJFK". */
export function findAirportCodes({ printed, plain }: Page): Naming[] {
  const codeAt = (start: number): Naming => {
    const span = { start, end: start + 3 };
    const code = within(printed, span);
    const meanings = meaningsOfCode(code);
    const likely = meanings[0]?.by === 'CITY' ? codesOf(meanings) : [code];
    return {
      ...span,
      kind: 'CODE',
      possible: [code, ...codesOf(meanings)],
      likely,
      doubtful: isDoubtful(within(plain, span), meanings),
      unlisted: meanings.length === 0 && !EVERYDAY_WORDS.has(within(plain, span)),
    };
  };
  return findAll(plain, /(?<![a-z]|[a-z]\d{1,4})[a-z]{3}([a-z]{3})?(?![a-z]|\d(?!\d?:))/g)
    .filter(word => /^[A-Z]+$/.test(within(printed, word)))
    .flatMap(({ start, parts: [second] }) => {
      if (!second) return [codeAt(start)];
      const pair = [codeAt(start), codeAt(start + 3)];
      const isBesideFlight = /~[^a-z\n]*(?:[a-z]\s)?$/.test(
        plain.slice(Math.max(0, start - 8), start),
      );
      const areListed = pair.every(code => meaningsOfCode(within(printed, code)).length > 0);
      return isBesideFlight && areListed && pair.some(code => !code.doubtful) ? pair : [];
    });
}

function namesOf(airport: Airport, rank: number): [string, Meaning][] {
  const named = (by: Meaning['by'], names: string[]) =>
    names.map((name): [string, Meaning] => [name, { airport, rank, by }]);
  const { city, cityNames = {}, name, aliases = [] } = airport;
  const ownNames = name === city ? [] : [name, name.replace(city, '').replace(NO_NAME_ALONE, '')];
  return [
    ...named('CITY', [city, ...Object.values(cityNames)]),
    ...named('AIRPORT', rank < FAMILIAR_RANKS ? ownNames : []),
    ...named(
      'ALIAS',
      aliases.filter(alias => alias !== alias.toUpperCase()),
    ),
  ];
}

function meaningsOfCode(code: string): Meaning[] {
  meaningsByCode ??= phraseBookOf([
    ...allAirports().flatMap((airport, rank) =>
      [airport.iata, ...(airport.formerCodes ?? [])].map((own): [string, Meaning] => [
        own,
        { airport, rank, by: 'AIRPORT' },
      ]),
    ),
    ...allAirports().flatMap((airport, rank): [string, Meaning][] =>
      airport.cityCode ? [[airport.cityCode, { airport, rank, by: 'CITY' }]] : [],
    ),
  ]);
  return meaningsByCode.get(code.toLowerCase()) ?? [];
}

/** A narrow column cuts "Stockholm Arlanda" down to "STOCKHOLM ARLAN". */
function isCutShort({ name, city }: Airport, start: string): boolean {
  if (start === '' || book?.has(start)) return false;
  return plainWords(name.replace(city, '')).some(word => word.startsWith(start));
}

/** A busy airport before a quiet one, and its own name before an alias. */
function likeliest(meanings: Meaning[]): Meaning[] {
  const preferring = (all: Meaning[], test: (meaning: Meaning) => boolean) =>
    all.some(test) ? all.filter(test) : all;
  const familiar = preferring(meanings, ({ rank }) => rank < FAMILIAR_RANKS);
  const busy = preferring(familiar, ({ rank }) => rank < BUSY_RANKS);
  return preferring(busy, ({ by }) => by !== 'ALIAS');
}

function closedAirport(name: string): string | undefined {
  const spelling = plainWords(name).join().replace('oe', 'o');
  return Object.entries(CLOSED_AIRPORTS).find(
    ([, old]) => plainWords(old).join() === spelling,
  )?.[0];
}

function isDoubtful(word: string, meanings: Meaning[]): boolean {
  return EVERYDAY_WORDS.has(word) || meanings.every(({ rank }) => rank >= FAMILIAR_RANKS);
}

function codesOf(meanings: Meaning[]): string[] {
  return [...new Set(meanings.map(({ airport }) => airport.iata))];
}
