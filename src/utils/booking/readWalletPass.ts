import * as v from 'valibot';
import { daysBetween, plusDays, type CalendarDay } from '../calendar/days';
import type { Reading } from '../forms/reading';
import { present } from '../present';
import { readBarcode } from './barcode';
import { mergeBookings, type Booking, type Leg } from './booking';
import { isSamePerson } from './names';
import { firstDayIn, readFace, type Face } from './wallet/face';
import { walletPassSchema, type WalletPass } from './wallet/pass';
import { unpackPasses } from './wallet/unpack';

export type WalletProblem = 'DAMAGED' | 'UNPACKS_TOO_LARGE' | 'UNKNOWN_FORMAT' | 'NO_FLIGHT';

/** Nine passengers on four flights. */
const MOST_PASSES = 36;

/** `relevantDate` is often the boarding time in the issuer's own zone, and a pass expires later still. */
const DAYS_ADRIFT = 3;

/** Reads a .pkpass or .pkpasses file. Null when it holds no flight, whatever the cause. */
export function readWalletPass(bytes: Uint8Array, today: CalendarDay): Booking | null {
  return openWalletFile(bytes, today).value ?? null;
}

export function openWalletFile(
  bytes: Uint8Array,
  today: CalendarDay,
): Reading<Booking, WalletProblem> {
  const { value: files, problem } = unpackPasses(bytes);
  if (problem) return { problem };
  if (files.length === 0) return { problem: 'UNKNOWN_FORMAT' };
  if (files.length > MOST_PASSES) return { problem: 'UNPACKS_TOO_LARGE' };

  const passes = v.safeParse(v.array(walletPassSchema), files);
  if (!passes.success) return { problem: 'DAMAGED' };
  const booking = mergeBookings(present(passes.output.map(pass => readPass(pass, today))));
  return booking ? { value: booking } : { problem: 'NO_FLIGHT' };
}

function readPass(pass: WalletPass, today: CalendarDay): Booking | null {
  const stamps = [pass.relevantDate, pass.expirationDate].map(stamp => firstDayIn(stamp, today));
  const around = [readFace(pass, today).leg, ...stamps].find(
    day => day?.date && !day.yearAssumed,
  )?.date;

  // A day without a year is the latest such day, so we read the pass as of just after its own date.
  const asOf = around ? plusDays(around, 30) : today;
  const face = readFace(pass, asOf);
  const [scanned] = present(
    [...pass.barcodes, pass.barcode].map(({ message }) => readBarcode(message, asOf)),
  );
  const booking = scanned ? withFace(scanned, face) : fromFaceAlone(pass, face, stamps[0]?.date);
  return booking && { ...booking, legs: booking.legs.map(leg => withYearConfirmed(leg, around)) };
}

/** The barcode is the surer source, but it has no operator, and it shortens the name. */
function withFace(scanned: Booking, { name, bookingReference, leg: printed }: Face): Booking {
  const isRespelled = name && scanned.name && isSamePerson(name, scanned.name);
  return {
    name: isRespelled || !scanned.name ? name : scanned.name,
    bookingReference: scanned.bookingReference ?? bookingReference,
    legs: scanned.legs.map(leg =>
      leg.from === printed.from ? { ...leg, operatedBy: printed.operatedBy } : leg,
    ),
  };
}

function fromFaceAlone(
  pass: WalletPass,
  { leg, ...rest }: Face,
  boardingDay?: CalendarDay,
): Booking | null {
  const isFlight = pass.boardingPass?.transitType === 'PKTransitTypeAir';
  if (!isFlight || !(leg.number || leg.from || leg.to)) return null;
  return { ...rest, legs: [{ ...leg, date: leg.date ?? boardingDay }] };
}

function withYearConfirmed(leg: Leg, around: CalendarDay | undefined): Leg {
  const agrees = leg.date && around && Math.abs(daysBetween(leg.date, around)) <= DAYS_ADRIFT;
  return agrees ? { ...leg, yearAssumed: false } : leg;
}
