import moment from 'moment-timezone/moment-timezone';
import clockChanges from '../../../assets/data/clockChanges.json';
import type { CalendarDay } from './days';

// Our own table. Hermes's Intl lacks some airports' zones, and its Date stays in the zone that the
// app was started in.
moment.tz.load(clockChanges);

const MINUTE = 60_000;

export function isKnownZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

/** How far the clocks are behind UTC, in milliseconds. */
export function offsetAt(instant: number, timeZone: string): number {
  const zone = moment.tz.zone(timeZone);
  // A phone can be in a zone newer than the table, or in one with no name: "GMT+02:00".
  return (zone ? zone.utcOffset(instant) : new Date(instant).getTimezoneOffset()) * MINUTE;
}

export function dayIn(timeZone: string, instant: Date): CalendarDay {
  const asIfUtc = instant.getTime() - offsetAt(instant.getTime(), timeZone);
  return new Date(asIfUtc).toISOString().slice(0, 10);
}

/** For a time by day, such as "10:00", which no clock change skips or repeats. */
export function instantIn(timeZone: string, day: CalendarDay, time: string): Date {
  const asIfUtc = Date.parse(`${day}T${time}:00Z`);
  const nearly = asIfUtc + offsetAt(asIfUtc, timeZone);
  return new Date(asIfUtc + offsetAt(nearly, timeZone));
}
