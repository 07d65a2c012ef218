import { allAirlines, type Airline } from '../../directory/airlines';
import { after, findAll, pageOf, startsWithCapital, within, type Page, type Span } from './page';
import { findPhrases, phraseBookOf, type PhraseBook } from './phrases';

const OPERATED_BY =
  /\b(?:operated by|operating (?:carrier|airline)|(?:durch|aus)gefue?hrt (?:von|durch)|(?:opere|assure|exploite|effectue) par|operado por|(?:operato|effettuato) da)[:\s]{1,3}([a-z][a-z\d '-]{1,40})/g;

/** "Operated by KLM, KL 1824" is the same flight under the operator's number. */
const OWN_FLIGHT_NUMBER = /^(?:, | \(| as )(?:flight )?[A-Z\d]{2} ?\d{1,4}\)?(?=\n|$)/;

let book: PhraseBook<Airline> | undefined;

export function findAirlineNames(page: Page): (Span & { meanings: Airline[] })[] {
  book ??= phraseBookOf(
    allAirlines().flatMap(airline =>
      [airline.name, airline.legalName ?? airline.name, ...airline.aliases].map(
        (name): [string, Airline] => [name, airline],
      ),
    ),
  );
  // "a lot" and "level 2" are no airlines.
  return findPhrases(page, book).filter(name => /[A-Z]|.{7}/.test(within(page.printed, name)));
}

/** The airline whose name the text starts with. */
export function airlineNamed(text: string): Airline | undefined {
  return findAirlineNames(pageOf(text)).find(name => name.start === 0)?.meanings[0];
}

export function findOperators(page: Page): (Span & { name: string })[] {
  return findAll(page.plain, OPERATED_BY).flatMap(({ start, end, parts: [rest = ''] }) => {
    const name = nameAtStartOf(page.printed.slice(end - rest.length, end));
    const span = { start, end: end - rest.length + name.length };
    const [ownNumber = ''] = OWN_FLIGHT_NUMBER.exec(after(page.printed, span)) ?? [];
    return name ? [{ start, end: span.end + ownNumber.length, name }] : [];
  });
}

/** An airline that we know, or else the words that have capitals. */
function nameAtStartOf(text: string): string {
  const [known] = findAirlineNames(pageOf(text));
  if (known?.start === 0) return within(text, known);
  const words = text.trim().split(' ');
  const end = words.findIndex(word => !startsWithCapital(word));
  return (end < 0 ? words : words.slice(0, end)).join(' ');
}
