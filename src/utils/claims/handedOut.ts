import * as v from 'valibot';
import { calendarDaySchema, type CalendarDay } from '../calendar/days';
import { letterSchema } from '../documents/document';
import { isDemand, LETTER_KINDS, type LetterKind } from './events';

/** A letter as it was last copied, emailed or shared, kept until it is marked as sent. */
export const handedOutSchema = v.object({
  kind: v.picklist(LETTER_KINDS),
  letter: letterSchema,
  on: calendarDaySchema,
});
export type HandedOut = v.InferOutput<typeof handedOutSchema>;

/** The copy that the passenger had in hand on the day they say they sent this letter. */
export function copySentOn(copies: HandedOut[], kind: LetterKind, day: CalendarDay) {
  return copies.find(copy => isSameLetter(copy.kind, kind) && copy.on <= day);
}

export function withoutCopyOf(copies: HandedOut[], kind: LetterKind): HandedOut[] {
  return copies.filter(copy => !isSameLetter(copy.kind, kind));
}

function isSameLetter(one: LetterKind, other: LetterKind): boolean {
  return one === other || (isDemand(one) && isDemand(other));
}
