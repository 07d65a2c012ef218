import type { CalendarDay } from './days';
import { isKnownZone, offsetAt } from './timeZones';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

/** The hour, any minutes, and then any "am", "pm", "h" or "uhr". */
const CLOCK_TIME = /^(\d{1,2})(?:[:.,h]?(\d{2}))?(?:([ap])\.?m\.?|h|uhr)?$/;

/** Reads "21:25", "2125", "21.25", "21h25" or "9:25 pm" as "21:25". */
export function readTime(typed: string): string | undefined {
  const text = typed.toLowerCase().replace(/\s/g, '');
  const parts = CLOCK_TIME.exec(text);
  if (!parts) return undefined;

  const [, typedHour, minute = '00', half] = parts;
  let hour = Number(typedHour);
  if (half) {
    if (hour < 1 || hour > 12) return undefined;
    hour = (hour % 12) + (half === 'p' ? 12 : 0);
  }
  if (hour > 23 || Number(minute) > 59) return undefined;
  return `${String(hour).padStart(2, '0')}:${minute}`;
}

/** A phone's keypad has no colon, so one is put in as the digits come: "212", then "2:125". */
export function withColon(typed: string): string {
  if (!/^(\d{3,4}|\d:\d{3})$/.test(typed)) return typed;
  const digits = typed.replace(':', '');
  return `${digits.slice(0, -2)}:${digits.slice(-2)}`;
}

/**
 * When an airport's clocks showed this time, in minutes since 1970. There are two answers on the
 * night the clocks go back, and none for the hour that they skip.
 */
export function momentsShowing(day: CalendarDay, time: string, timeZone: string): number[] {
  if (!isKnownZone(timeZone)) throw new Error(`Unknown time zone ${timeZone}`);

  const asIfUtc = Date.parse(`${day}T${time}:00Z`);
  const offsetsAround = new Set([
    offsetAt(asIfUtc - DAY, timeZone),
    offsetAt(asIfUtc + DAY, timeZone),
  ]);
  return [...offsetsAround]
    .filter(offset => offsetAt(asIfUtc + offset, timeZone) === offset)
    .map(offset => (asIfUtc + offset) / MINUTE);
}
