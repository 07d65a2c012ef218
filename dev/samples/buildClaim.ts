import { noonOn, plusDays, type CalendarDay } from '../../src/utils/calendar/days';
import type { Claim, Details } from '../../src/utils/claims/claim';
import type { BalanceKind, Happening, LetterKind, Stamp } from '../../src/utils/claims/events';
import { newClaim } from '../../src/utils/claims/newClaim';
import { record } from '../../src/utils/claims/transitions';
import { carrierOf, contactFor } from '../../src/utils/directory/airlineContact';
import { findAirline } from '../../src/utils/directory/airlines';
import type { Carrier } from '../../src/utils/directory/carrier';
import type { Leg } from '../../src/utils/directory/route';
import { checkFlight } from '../../src/utils/flight/rules/checkFlight';
import type {
  Cancellation,
  Delay,
  DeniedBoarding,
  Downgrade,
  FlightFacts,
} from '../../src/utils/flight/rules/facts';
import { isCovered } from '../../src/utils/flight/rules/verdict';
import { writeLetter } from '../../src/utils/letters/writeLetter';
import { moneyOf, type Money } from '../../src/utils/money/money';
import type { Cost, CostKind } from '../../src/utils/terms/costs';
import type { Ground } from '../../src/utils/terms/grounds';

let idCount = 0;
const nextId = () => `sample-${++idCount}`;

export const euros = (units: number) => moneyOf(units, 'EUR');
export const pounds = (units: number) => moneyOf(units, 'GBP');

export function carrier(iata: string): Carrier {
  const airline = findAirline(iata);
  if (!airline) throw new Error(`No airline ${iata}`);
  return carrierOf(airline);
}

export function lateBy(delayMinutes: number): Delay {
  return { type: 'DELAY', delayMinutes, travelled: true };
}

export function cancelled(changes: Partial<Cancellation> = {}): Cancellation {
  return { type: 'CANCEL', noticeDays: 0, reroute: null, ...changes };
}

export function denied(changes: Partial<DeniedBoarding> = {}): DeniedBoarding {
  return { type: 'DENIED', volunteered: false, justified: false, reroute: null, ...changes };
}

export function downgraded(fare: Money, leg?: Leg): Downgrade {
  return { type: 'DOWNGRADE', fare, leg };
}

/** Madrid to Frankfurt on Iberia, 3 h 20 late with a technical fault, unless told otherwise. */
export function flight(facts: Partial<FlightFacts> = {}): FlightFacts {
  return {
    from: 'MAD',
    to: 'FRA',
    via: [],
    airline: carrier('IB'),
    flightDate: '2026-11-14',
    passengers: 1,
    reason: 'TECHNICAL',
    disruption: lateBy(200),
    ...facts,
  };
}

export function stampOn(on: CalendarDay): Stamp {
  return { id: nextId(), on, at: noonOn(on).toISOString() };
}

type Extras = Partial<Omit<Claim, 'details'>> & { details?: Partial<Details> };

/** A draft made the day after the flight. */
export function buildClaim(changes: Partial<FlightFacts> = {}, extras: Extras = {}): Claim {
  const facts = flight(changes);
  const madeOn = plusDays(facts.flightDate, 1);
  const verdict = checkFlight(facts, madeOn);
  if (!isCovered(verdict)) throw new Error(`No claim can be made: ${verdict.failed}`);

  const details: Details = {
    passengerNames: ['Ana Ruiz'],
    bookingRef: 'K7XQ2M',
    address: '',
    caseNumber: '',
    ...extras.details,
  };
  const flightNumber = `${facts.airline.iata} 1331`;
  const draft = {
    id: nextId(),
    flight: { facts, flightNumber, verdict, costsOnly: !verdict.eligible },
    details,
    contact: contactFor(verdict.airline),
  };
  return { ...newClaim(draft, true, stampOn(madeOn)), ...extras, details };
}

export function cost(kind: CostKind, amount: Money, extras: Partial<Cost> = {}): Cost {
  return { id: nextId(), kind, amount, description: '', paidOn: null, receipts: [], ...extras };
}

export function refusal(ground: Ground, note = ''): Happening {
  return { type: 'REFUSED', ground, note };
}

export function offer(kind: 'VOUCHER' | 'LOWER_SUM', value: Money): Happening {
  return { type: 'OFFERED', offer: { kind, value }, note: '' };
}

export function agreement(amount: Money): Happening {
  return { type: 'AGREED', amount, note: '' };
}

export function decision(won: boolean): Happening {
  return { type: 'DECIDED', won, note: '' };
}

export function payment(amount: Money, towards: BalanceKind = 'COMPENSATION'): Happening {
  return { type: 'PAYMENT', towards, amount, clears: [amount], note: '' };
}

/** Plays a claim's history. A letter's kind stands for writing it in English and sending it. */
export function withHistory(
  claim: Claim,
  ...steps: [CalendarDay, Happening | LetterKind][]
): Claim {
  return steps.reduce((soFar, [date, step]) => {
    if (typeof step !== 'string') return record(soFar, step, stampOn(date));
    const letter = writeLetter(soFar, step, { language: 'en', date, intervalDays: 14 });
    return record(soFar, { type: 'LETTER_SENT', kind: step, letter }, stampOn(date));
  }, claim);
}
