import type { CalendarDay } from '../calendar/days';
import { present } from '../present';
import { readBarcode, startsLikeBarcode } from './barcode';
import { mergeBookings, type Booking } from './booking';
import { readItinerary } from './text/readItinerary';

/** Reads a barcode's string, or the text of an email, message or PDF. Null when it names no flight. */
export function readBooking(text: string, today: CalendarDay): Booking | null {
  const passes = present(text.split(/[\r\n]/).map(line => readBarcode(line, today)));
  if (passes.length > 0) return mergeBookings(passes);
  // An airline's own part of a barcode may hold a line break.
  return startsLikeBarcode(text) ? readBarcode(text, today) : readItinerary(text, today);
}
