import * as v from 'valibot';
import { calendarDaySchema } from '../calendar/days';
import { findAirline, type Airline } from './airlines';
import type { Carrier } from './carrier';

const webAddress = v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/));

export const airlineContactSchema = v.object({
  legalName: v.string(),
  /** The related airline whose address stands in for a missing one. */
  careOf: v.nullable(v.string()),
  /** Empty when unknown, as is `email`. */
  address: v.string(),
  email: v.string(),
  emailRefused: v.boolean(),
  link: v.nullable(
    v.object({
      url: webAddress,
      kind: v.picklist([
        'CLAIM_FORM',
        'RIGHTS_PAGE',
        'CONTACT_PAGE',
        'BAGGAGE_FORM',
        'BAGGAGE_PAGE',
      ]),
      checkedOn: v.nullable(calendarDaySchema),
      alternateUrl: v.nullable(webAddress),
    }),
  ),
});
export type AirlineContact = v.InferOutput<typeof airlineContactSchema>;

export function listedAirline(carrier: Carrier): Airline | undefined {
  return carrier.unlisted ? undefined : findAirline(carrier.iata);
}

/** The code of the airline that handles this one's claims, which is usually its own. */
export function brandOf(carrier: Carrier): string {
  return listedAirline(carrier)?.claimsHandledBy ?? carrier.iata;
}

export function carrierOf({ iata, name, licenceCountry }: Airline): Carrier {
  return { iata, name, licenceCountry };
}

/** A subsidiary borrows the link, email and address of the airline that handles its claims. */
export function contactFor(carrier: Carrier): AirlineContact {
  const airline = listedAirline(carrier);
  const handler = airline?.claimsHandledBy ? findAirline(airline.claimsHandledBy) : undefined;
  const borrowsAddress = !airline?.address && handler?.address;
  return {
    legalName: airline?.legalName ?? carrier.name,
    careOf: borrowsAddress ? (handler.legalName ?? handler.name) : null,
    address: airline?.address ?? handler?.address ?? '',
    email: airline?.email ?? handler?.email ?? '',
    emailRefused: Boolean(airline?.emailRefused || handler?.emailRefused),
    link: airline?.link ?? handler?.link ?? null,
  };
}
