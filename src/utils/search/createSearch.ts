import { plainWords } from './spelling';

export type Description = { codes: string[]; names: string[] };
export type Search<T> = (query: string) => T[];

const MAX_RESULTS = 8;

/** Makes a search over `items`, which come likeliest first. */
export function createSearch<T>(items: T[], describe: (item: T) => Description): Search<T> {
  const entries = items.map(item => {
    const { codes, names } = describe(item);
    return { item, codes: plainWords(codes.join(' ')), words: plainWords(names.join(' ')) };
  });
  return query => {
    const typed = plainWords(query);
    if (typed.length === 0) return [];
    const byCode = entries.filter(({ codes }) => codes.includes(typed.join('')));
    const byName = entries.filter(({ words }) =>
      typed.every(start => words.some(word => word.startsWith(start))),
    );
    return [...new Set([...byCode, ...byName])].slice(0, MAX_RESULTS).map(({ item }) => item);
  };
}
