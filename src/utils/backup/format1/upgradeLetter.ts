import { plusDays } from '../../calendar/days';
import { wordsFor } from '../../i18n/words';
import type { DatedLetter1 } from './schema';

/** No letter of format 1 gave the airline longer. */
const MOST_DAYS_TO_REPLY = 30;

/** Format 1 kept a letter's reply day only in its text, where it is the latest day named. */
export function upgradeLetter({ kind, letter, on }: DatedLetter1, intervalDays: number) {
  const words = wordsFor(letter.language);
  const text = letter.blocks.map(block => block.text).join(' ');
  const latestFirst = Array.from(
    { length: MOST_DAYS_TO_REPLY },
    (_, index) => MOST_DAYS_TO_REPLY - index,
  );
  const daysGiven = latestFirst.find(days => text.includes(words.longDay(plusDays(on, days))));
  return {
    kind,
    letter,
    writtenOn: on,
    replyBy: plusDays(on, daysGiven ?? intervalDays),
    asksFor: [],
    enclosures: [],
  };
}
