import { getTimeZone } from 'react-native-localize';
import type { CalendarDay } from '../utils/calendar/days';
import { dayIn, instantIn } from '../utils/calendar/timeZones';

/** The phone's picker takes and gives instants, and shows them in the zone that it is in now. */
export function toPicker(day: CalendarDay): Date {
  return instantIn(getTimeZone(), day, '12:00');
}

export function fromPicker(instant: Date): CalendarDay {
  return dayIn(getTimeZone(), instant);
}
