import { noonOn, plusDays, type CalendarDay } from '../../src/utils/calendar/days';
import type { Attachment } from '../../src/utils/claims/attachments';
import type { Claim, Details } from '../../src/utils/claims/claim';
import { withCheck } from '../../src/utils/claims/editing';
import type { ClaimStep, Stamp } from '../../src/utils/claims/events';
import { FIXED_SUM } from '../../src/utils/claims/items';
import type { LetterKind } from '../../src/utils/claims/letterKinds';
import { contactOf, type Checked, type Matter } from '../../src/utils/claims/matter';
import { newClaim, type ClaimDraft } from '../../src/utils/claims/newClaim';
import { withStep } from '../../src/utils/claims/steps';
import { carrierOf } from '../../src/utils/directory/airlineContact';
import { findAirline } from '../../src/utils/directory/airlines';
import type { Carrier } from '../../src/utils/directory/carrier';
import type { Leg } from '../../src/utils/directory/route';
import { verdictAfterEdit } from '../../src/utils/flight/recheck';
import { checkFlight } from '../../src/utils/flight/rules/checkFlight';
import type {
  Cancellation,
  Delay,
  DeniedBoarding,
  Downgrade,
  FlightFacts,
} from '../../src/utils/flight/rules/facts';
import { isCovered } from '../../src/utils/flight/rules/verdict';
import { writeVersion } from '../../src/utils/letters/versions';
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

function stampOn(on: CalendarDay): Stamp {
  return { id: nextId(), on, at: noonOn(on).toISOString() };
}

export type Extras = Partial<Omit<Claim, 'details'>> & {
  details?: Partial<Details>;
  flightNumber?: string;
  costsOnly?: boolean;
};

/** A draft made the day after the flight. */
export function buildClaim(changes: Partial<FlightFacts> = {}, extras: Extras = {}): Claim {
  const facts = flight(changes);
  const madeOn = plusDays(facts.flightDate, 1);
  const verdict = checkFlight(facts, madeOn);
  if (!isCovered(verdict)) throw new Error(`No claim can be made: ${verdict.failed}`);

  const { costsOnly = !verdict.eligible, ...others } = extras;
  return claimFor({ kind: 'FLIGHT', facts, verdict, costsOnly }, madeOn, others);
}

export function claimFor(matter: Matter, madeOn: CalendarDay, extras: Extras = {}): Claim {
  const { flightNumber = `${matter.facts.airline.iata} 1331`, ...fields } = extras;
  const details: Details = {
    passengerNames: ['Ana Ruiz'],
    bookingRef: 'K7XQ2M',
    address: '',
    email: '',
    phone: '',
    caseNumber: '',
    account: null,
    ...extras.details,
  };
  const draft: ClaimDraft = {
    id: nextId(),
    checked: { flightNumber, matter },
    details,
    contact: contactOf(matter),
  };
  return { ...newClaim(draft, true, stampOn(madeOn)), ...fields, details };
}

export function cost(kind: CostKind, amount: Money, extras: Partial<Cost> = {}): Cost {
  return { id: nextId(), kind, amount, description: '', paidOn: null, ...extras };
}

export function receipt(fileName: string, { id: costId }: Cost): Attachment {
  return { id: nextId(), fileName, mimeType: 'image/jpeg', kind: 'RECEIPT', costId };
}

export function refusal(ground: Ground, note = ''): ClaimStep {
  return { type: 'REFUSED', ground, note };
}

export function offer(kind: 'VOUCHER' | 'LOWER_SUM', value: Money): ClaimStep {
  return { type: 'OFFERED', offer: { kind, value }, note: '' };
}

export function agreement(amount: Money, covers = [FIXED_SUM]): ClaimStep {
  return { type: 'AGREED', amount, covers, daysToPay: 14, note: '' };
}

export function decision(won: boolean): ClaimStep {
  return { type: 'DECIDED', won, daysToPay: 14, note: '' };
}

export function payment(
  amount: Money,
  covers = [FIXED_SUM],
  settledUpTo: Money[] | null = null,
): ClaimStep {
  return { type: 'PAYMENT', amount, covers, settledUpTo, note: '' };
}

/** Plays a claim's history. A letter's kind stands for writing it in English and sending it. */
export function withHistory(
  claim: Claim,
  ...steps: [CalendarDay, ClaimStep | LetterKind][]
): Claim {
  return steps.reduce((soFar, [date, step]) => {
    if (typeof step !== 'string') return withStep(soFar, step, stampOn(date));
    const version = writeVersion(soFar, step, { language: 'en', date, intervalDays: 14 });
    return withStep(soFar, { type: 'LETTER_SENT', ...version }, stampOn(date));
  }, claim);
}

/** What the wizard hands over when these facts of a claim are changed. */
export function rechecked(claim: Claim, changes: Partial<FlightFacts>): Checked {
  if (claim.matter.kind !== 'FLIGHT') throw new Error('Only a flight claim has these facts');
  const facts = { ...claim.matter.facts, ...changes };
  const verdict = verdictAfterEdit(claim.matter, facts, claim.createdOn);
  if (!isCovered(verdict)) throw new Error(`The edit ends the claim: ${verdict.failed}`);
  return { flightNumber: claim.journey.flightNumber, matter: { ...claim.matter, facts, verdict } };
}

export function withEdit(claim: Claim, changes: Partial<FlightFacts>, on: CalendarDay): Claim {
  return withCheck(claim, rechecked(claim, changes), stampOn(on));
}
