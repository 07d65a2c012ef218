import type { CalendarDay } from '../calendar/days';
import { present } from '../present';
import { readBarcode } from './barcode';
import { mergeBookings, type Booking, type Leg } from './booking';
import { readBooking } from './readBooking';
import { dateIn, yearOf } from './years';

/** About fifteen pages. The flights are near the top, and the rest is small print. */
export const MOST_CHARACTERS = 50_000;

/** A picture or PDF. Its barcodes are the surer source, and its text fills in what they lack. */
export function readScan(
  { barcodes, text }: { barcodes: string[]; text: string },
  today: CalendarDay,
): Booking | null {
  const scanned = mergeBookings(present(barcodes.map(barcode => readBarcode(barcode, today))));
  const printed = readBooking(text.slice(0, MOST_CHARACTERS), today);
  if (!scanned || !printed) return scanned ?? printed;

  const isScanned = (leg: Leg) =>
    scanned.legs.some(
      ({ number, from, to }) => number === leg.number || (from === leg.from && to === leg.to),
    );
  const otherFlights = printed.legs.filter(
    leg => leg.from && leg.to && leg.number && leg.date && !isScanned(leg),
  );
  return {
    ...scanned,
    bookingReference: scanned.bookingReference ?? printed.bookingReference,
    legs: [...scanned.legs.map(leg => withPrinted(leg, printed.legs)), ...otherFlights],
  };
}

function withPrinted(leg: Leg, printed: Leg[]): Leg {
  const { operatedBy, date, yearAssumed } =
    printed.find(({ number }) => number === leg.number) ?? {};
  const givesTheYear = date && !yearAssumed && dateIn(yearOf(date), leg) === date;
  return { ...leg, operatedBy, ...(givesTheYear && { date, yearAssumed }) };
}
