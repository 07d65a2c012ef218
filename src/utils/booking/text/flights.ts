import { findAirlineByCode, type Airline } from '../../directory/airlines';
import { after, before, findAll, within, type Page, type Span } from './page';

export type Flight = Span & {
  airline: string;
  number: string;
  /** LABELLED follows the word "flight". LISTED has the code of an airline in our table. */
  sign: 'LABELLED' | 'LISTED' | 'SHAPE_ONLY';
};

export const FLIGHT_WORDS = 'flights?|flt|[a-z]{0,10}flug(?:es|s|nummer|nr)?|vols?|vuelos?|vol[oi]';

const CODE_AND_NUMBER =
  /(?<![a-z\d])([a-z]{2,3}|[a-z]\d|\d[a-z])([ \t-]?)(\d{1,4})(?![a-z\d]|[:.,]\d)/g;
const LABEL = new RegExp(
  `\\b(?:${FLIGHT_WORDS})(?:[ -](?:number|numero|num|code|no|nr|n))?(?: is)?[^a-z\\d]*$`,
);
const NUMBER_ALONE = new RegExp(
  `^,? (?:${FLIGHT_WORDS}) (?:no\\.? |nr\\.? |#)?(0*[1-9]\\d{1,3})(?![a-z\\d]|[:.,/]\\d)`,
);

/** Codes that are also words, units, trains or laws, and so often stand before a number. */
const ORDINARY_WORDS = new Set(
  `ab al am an as at be by ca ci da de di du ec ce eg el en es et eu ue uk gb id if il in is it la le lo
   me mi ms no nr of on or pc po sr to tu um un up ice ram tom may sat lot tap fin mas log des del tra
   the and for was has von vom per con est les las los nos ref tel fax pdf eur gbp usd chf`.split(
    /\s+/,
  ),
);
const AIRBUS = /^a3[0-8]\d$/;
const UNIT = /^ ?(?:kg|km|cm|min|eur|gbp|[€£%]|\/ ?(?:20)?04\b)/;

/** `named` are the airlines that the text mentions by name. */
export function findFlights(page: Page, named: Set<Airline>): Flight[] {
  return findAll(page.plain, CODE_AND_NUMBER).flatMap(({ parts, ...span }) => {
    const [code = '', gap = '', digits = ''] = parts;
    if (Number(digits) === 0 || UNIT.test(after(page.plain, span))) return [];

    const airline = code.toUpperCase();
    const listed = findAirlineByCode(airline);
    const isLabelled = LABEL.test(before(page.plain, span));
    const inCapitals = within(page.printed, span).startsWith(airline);
    const isOrdinary =
      AIRBUS.test(within(page.plain, span)) || (ORDINARY_WORDS.has(code) && (gap || !listed));
    const flight = (sign: Flight['sign']) => [
      { ...span, airline, number: String(Number(digits)), sign },
    ];

    if (!listed) {
      if (!inCapitals || isOrdinary || digits.length < 2) return [];
      return flight(isLabelled ? 'LABELLED' : 'SHAPE_ONLY');
    }
    if (isOrdinary) {
      const isVouchedFor = isLabelled || named.has(listed);
      if (!inCapitals || !isVouchedFor || digits.length < 3 || digits === '261') return [];
    }
    if (isLabelled) return flight('LABELLED');
    // A travel agent's "TK1" says that one seat is confirmed.
    if (digits.length === 1 && !gap && !named.has(listed)) return [];
    return inCapitals || (!gap && digits.length > 2) ? flight('LISTED') : [];
  });
}

/** "Delta Air Lines flight 47". */
export function findNumbersAfterNames(
  page: Page,
  names: (Span & { meanings: Airline[] })[],
): Flight[] {
  return names.flatMap(({ meanings: [airline], ...name }) => {
    const [text, digits] = NUMBER_ALONE.exec(after(page.plain, name)) ?? [];
    if (!airline || !text) return [];
    const span = { start: name.start, end: name.end + text.length };
    return [{ ...span, airline: airline.iata, number: String(Number(digits)), sign: 'LABELLED' }];
  });
}
