/** Reads our own tables, which sit beside this file. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Airport } from '../../src/utils/directory/airports';

type Names = Partial<Pick<Airport, 'city' | 'name' | 'aliases'>>;

/** By IATA code. An empty cell keeps what the packages say. */
export function readNames(): Map<string, Names> {
  return new Map(
    readRows('names.csv').map(({ iata = '', city, name, aliases }) => [
      iata,
      { city, name, aliases: aliases?.split('|') },
    ]),
  );
}

/** By country and English name, as in "GB London". An empty cell means the English name. */
export function readCityNames(): Map<string, Airport['cityNames']> {
  return new Map(
    readRows('cityNames.csv').map(({ country, city, ...names }) => [`${country} ${city}`, names]),
  );
}

/** IATA codes, the likeliest for a European passenger first. */
export function readRanking(): string[] {
  return readLines('ranking.txt').flatMap(line => line.split(' '));
}

/** The filled cells of each row, by heading. No cell is quoted, so none may hold a comma. */
function readRows(file: string): Record<string, string | undefined>[] {
  const [headings = [], ...rows] = readLines(file).map(line => line.split(','));
  return rows.map(cells => {
    if (cells.length !== headings.length) {
      throw new Error(`${file}: expected ${headings.length} cells in "${cells.join(',')}"`);
    }
    const pairs = headings.map((heading, column) => [heading, cells[column]]);
    return Object.fromEntries(pairs.filter(([, cell]) => cell));
  });
}

function readLines(file: string): string[] {
  return readFileSync(join(__dirname, file), 'utf8')
    .split(/\r?\n/)
    .filter(line => line !== '' && !line.startsWith('#'));
}
