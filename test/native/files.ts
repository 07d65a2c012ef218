import { readdirSync, readFileSync } from 'node:fs';

export const FONT_FILES = readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));

export function read(path: string): string {
  return readFileSync(path, 'utf8');
}

/** The first group of every match. */
export function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1] ?? '');
}

export function pngHeader(path: string) {
  const png = readFileSync(path);
  const colourType = png.readUInt8(25);
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20), alpha: colourType >= 4 };
}
