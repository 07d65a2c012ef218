import * as v from 'valibot';
import { bookingSchema, mergeBookings, namesOn, type Leg } from '../booking/booking';
import { directionsOf, type Direction } from '../booking/directions';
import { distinctNames, tidyName } from '../booking/names';
import { dateIn, yearOf } from '../booking/years';
import { daysBetween, type CalendarDay } from '../calendar/days';
import { attachmentSchema, MOST_ATTACHMENTS, type Attachment } from '../claims/attachments';
import { findAirport } from '../directory/airports';
import { legsOf, type Route } from '../directory/route';
import { present } from '../present';
import { readFlightNumberParts } from './flightNumber';

/** A boarding pass or booking that has been read. Pasted text has no file. */
export const passSchema = v.object({ booking: bookingSchema, file: v.nullable(attachmentSchema) });
export type Pass = v.InferOutput<typeof passSchema>;

/** The passenger sees the names and the reference in a form before any letter uses them. */
export type FromPasses = {
  passengerNames: string[];
  bookingRef: string;
  attachments: Attachment[];
};

/** The flights of one journey leave within this many days of each other. */
const DAYS_OF_A_JOURNEY = 3;

/** The same pass read again takes the place of the first reading. */
export function withPass(passes: Pass[], { booking, file }: Pass): Pass[] {
  const written = (read: Pass['booking']) => JSON.stringify(v.parse(bookingSchema, read));
  const same = passes.find(pass => written(pass.booking) === written(booking));
  return [...passes.filter(pass => pass !== same), { booking, file: file ?? same?.file ?? null }];
}

export function filesOf(passes: Pass[]): Attachment[] {
  return present(passes.map(pass => pass.file));
}

export function directionsOn(passes: Pass[]): Direction[] {
  return directionsOf(mergeBookings(passes.map(pass => pass.booking))?.legs ?? []);
}

export function passengersOn(flights: Leg[], passes: Pass[]): string[] {
  return distinctNames(passesFor(flights, passes).flatMap(pass => namesOn(pass.booking))).map(
    tidyName,
  );
}

/** Each airline of a journey may have a reference of its own, so the first flight given counts most. */
export function referenceFor(flights: Leg[], passes: Pass[]): string | undefined {
  const referencesOn = (flight: Leg, { booking }: Pass) =>
    booking.legs
      .filter(leg => shows(leg, flight))
      .map(leg => leg.bookingReference ?? booking.bookingReference);
  return present(flights.flatMap(flight => passes.flatMap(pass => referencesOn(flight, pass))))[0];
}

/** A pass for another flight than the one that was checked in the end brings nothing. */
export function broughtByPasses(
  passes: Pass[],
  trip: Route & { flightDate: CalendarDay },
  flightNumber: string,
): FromPasses {
  const number = readFlightNumberParts(flightNumber).value?.number;
  const flights = [{ number }, ...legsOf(trip)].map(leg => ({ ...leg, date: trip.flightDate }));
  return {
    passengerNames: passengersOn(flights, passes),
    bookingRef: referenceFor(flights, passes) ?? '',
    attachments: filesOf(passesFor(flights, passes)).slice(0, MOST_ATTACHMENTS),
  };
}

function passesFor(flights: Leg[], passes: Pass[]): Pass[] {
  return passes.filter(({ booking }) =>
    booking.legs.some(leg => flights.some(flight => shows(leg, flight))),
  );
}

function shows(leg: Leg, { from, to, number, date }: Leg): boolean {
  const isSameAirport = (one?: string, other?: string) =>
    one && other && (findAirport(one) ?? one) === (findAirport(other) ?? other);
  const isSameFlight =
    (number && number === leg.number) ||
    (isSameAirport(from, leg.from) && isSameAirport(to, leg.to));
  return Boolean(isSameFlight) && (!date || !leg.date || leavesAround(date, leg));
}

/** In any year, since the passenger may have corrected that. */
function leavesAround(day: CalendarDay, leg: Leg): boolean {
  const dates = present([-1, 0, 1].map(shift => dateIn(yearOf(day) + shift, leg)));
  return dates.some(date => Math.abs(daysBetween(date, day)) <= DAYS_OF_A_JOURNEY);
}
