import { string } from 'yup';
import type { Problem } from './problems';

/** Control characters, halves of a cut emoji, and the invisible marks that come with a paste. */
const INVISIBLE = /[\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;

export function oneLine(text: string): string {
  return text.replace(/\s/g, ' ').replace(INVISIBLE, '').replace(/ +/g, ' ').trim();
}

export function tidyLines(text: string): string {
  return text
    .split(/[\r\n]/)
    .map(oneLine)
    .filter(line => line !== '')
    .join('\n');
}

export function isFilledIn(text: string): boolean {
  return oneLine(text) !== '';
}

type Limit = 30 | 80 | 300 | 4000;

export function textUpTo(characters: Limit) {
  return string()
    .defined()
    .test({
      message: `over${characters}Characters` satisfies Problem,
      test: text => text.trim().length <= characters,
    });
}

export function requiredText(characters: Limit, ifMissing: Problem) {
  return textUpTo(characters).test({ message: ifMissing, test: isFilledIn });
}

/** Undefined unless the text is digits alone. */
export function wholeNumber(text: string): number | undefined {
  return /^\d{1,9}$/.test(text.trim()) ? Number(text) : undefined;
}
