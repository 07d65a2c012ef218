import { plainWords } from '../../search/spelling';

/** A text twice over, character for character: as printed, and in lower case without accents. */
export type Page = { printed: string; plain: string };

export type Span = { start: number; end: number };

/** Stands where something has been read, so that it is not read again as something else. */
const BLANK = '~';

/** Patterns look only this far around a find, which keeps the time linear. */
const CONTEXT = 60;

const SHORTEST_WRAPPED = 45;

/** A tab stands for a gap between columns, "-" for every dash and ">" for every arrow. */
export function pageOf(text: string): Page {
  const printed = text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff*]|\ufe0f/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u2190-\u21ff\u2708\u2794-\u27ff›►▶]/g, '>')
    .replace(/[‘’]/g, "'")
    .replace(/\S+/g, word => (/\w@\w/.test(word) ? '@' : word.replace(/(https?:|www\.).*/i, '')))
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map((line, at, lines) => withoutQuoteMarks(line, lines[at - 1]).trim())
    .map(line => line.replace(/\s+/g, gap => (gap.length > 2 || gap.includes('\t') ? '\t' : ' ')))
    .map((line, at, lines) => line + (isWrapped(line, lines[at + 1]) ? ' ' : '\n'))
    .join('')
    .replace(/([-=_.])\1{3,}/g, '$1$1')
    .replace(/\n{3,}/g, '\n\n');
  const plain = printed
    .replace(/[\u00c0-\u024f]/g, letter => plainWords(letter)[0]?.[0] ?? ' ')
    .replace(/[A-Z]+/g, capitals => capitals.toLowerCase());
  return { printed, plain };
}

/** After a long line without one, ">" is the arrow of a route. */
function withoutQuoteMarks(line: string, previous = ''): string {
  const isArrow = previous.length >= SHORTEST_WRAPPED && !/^\s*>|:\s?$/.test(previous);
  return isArrow ? line : line.replace(/^[>\s]+/, '');
}

/** Mail programs break a sentence at about seventy characters. */
function isWrapped(line: string, next = ''): boolean {
  if (line.length < SHORTEST_WRAPPED || line.includes('\t') || next === '') return false;
  return / [a-zà>]{1,5}$/.test(line) || /^[a-zà>]+ /.test(next);
}

export function findAll(text: string, pattern: RegExp): (Span & { parts: string[] })[] {
  return [...text.matchAll(pattern)].map(match => ({
    start: match.index,
    end: match.index + match[0].length,
    parts: match.slice(1).map(part => part ?? ''),
  }));
}

export function before(text: string, { start }: Span): string {
  return text.slice(Math.max(0, start - CONTEXT), start);
}

export function after(text: string, { end }: Span): string {
  return text.slice(end, end + CONTEXT);
}

export function within(text: string, { start, end }: Span): string {
  return text.slice(start, end);
}

export function startsWithCapital(text: string): boolean {
  return text.charAt(0) !== text.charAt(0).toLowerCase();
}

/** In order of position. Of two that overlap, the one that starts first stays. */
export function withoutOverlaps<Found extends Span>(finds: Found[]): Found[] {
  const kept: Found[] = [];
  for (const find of [...finds].sort((a, b) => a.start - b.start || b.end - a.end)) {
    if (find.start >= (kept.at(-1)?.end ?? 0)) kept.push(find);
  }
  return kept;
}

export function blankedOut(page: Page, spans: Span[]): Page {
  const ordered = withoutOverlaps(spans);
  const blank = (text: string) =>
    ordered
      .map(({ start, end }, at) => {
        return text.slice(ordered[at - 1]?.end ?? 0, start) + BLANK.repeat(end - start);
      })
      .join('') + text.slice(ordered.at(-1)?.end ?? 0);
  return { printed: blank(page.printed), plain: blank(page.plain) };
}
