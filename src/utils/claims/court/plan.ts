import type { CalendarDay } from '../../calendar/days';
import { openInCurrency } from '../../court/courtAnswers';
import { interestOn } from '../../court/interest';
import type { OpenCourt } from '../../court/openCourts';
import { procedureOf, type ProcedureId } from '../../court/procedures';
import { proceduresFor, quoteFor, type Quote } from '../../court/quote';
import { currencyAt, type Venue } from '../../court/venues';
import { MILES, totalByCurrency, totalIn, type Money } from '../../money/money';
import { present } from '../../present';
import { openItems } from '../balances';
import type { Claim } from '../claim';
import { isCourtItem, type Item } from '../items';
import { progressOf } from '../progress';
import { interestRunsFrom } from './attempts';
import { courtsFor } from './dispute';

/** A claim as it would go to one court on one day. */
export type Plan = {
  court: OpenCourt;
  /** Those that take this sum, the easiest first. */
  procedures: ProcedureId[];
  /** Null where we know none. The claim then keeps its own currencies, and only miles need a price. */
  procedure: ProcedureId | null;
  /** Open items in another currency than the court's, with their worth in it once that is given. */
  foreign: { item: Item; worth: Money | null }[];
  sums: Money[];
  interestFrom: CalendarDay;
  /** Null without a procedure, and until every item has its worth. */
  quote: Quote | null;
};

export function planFor(
  claim: Claim,
  court: OpenCourt,
  chosen: ProcedureId | null,
  day: CalendarDay,
): Plan {
  const { venue } = court;
  const currency = currencyAt(venue);
  const priced = openItems(claim).map(item => ({
    item,
    worth: openInCurrency(item, currency, claim.courtAnswers.charges),
  }));
  const sum = totalIn(currency, present(priced.map(({ worth }) => worth)));
  const procedures = proceduresFor(court, sum);
  const procedure = procedures.find(id => id === chosen) ?? procedures[0] ?? null;
  const interestFrom = interestRunsFrom(claim, venue, day);
  const foreign = priced.filter(({ item: { open } }) =>
    procedure ? open.currency !== currency : open.currency === MILES,
  );
  const sums = totalByCurrency(
    priced.map(one => (foreign.includes(one) && one.worth ? one.worth : one.item.open)),
  );

  const plan = { court, procedures, procedure, foreign, sums, interestFrom };
  if (!procedure || lacksCharges(plan)) return { ...plan, quote: null };
  return { ...plan, quote: quoteFor({ venue, procedure, sum, interestFrom }, day) };
}

export type CourtChoice = { venue: Venue; procedure: ProcedureId | null };

/** Null once an edit of the claim has closed that court. */
export function planAt(
  claim: Claim,
  { venue, procedure }: CourtChoice,
  day: CalendarDay,
): Plan | null {
  const court = courtsFor(claim, day).find(open => open.venue === venue);
  return court ? planFor(claim, court, procedure, day) : null;
}

export function lacksCharges({ foreign }: Pick<Plan, 'foreign'>): boolean {
  return foreign.some(({ worth }) => worth === null);
}

/** With the interest and the fee, as far as they are known and can be won back. */
export function totalToAskFor({ sums, procedure, quote }: Plan): Money[] {
  const winsFeeBack = procedure !== null && !procedureOf(procedure).feeIsLost;
  return totalByCurrency(
    present([...sums, quote?.interest?.amount, winsFeeBack && quote?.fee?.amount]),
  );
}

/** What to add when asking for judgment. Null where there is no figure. */
export function interestSinceFiling(claim: Claim, today: CalendarDay): Money | null {
  const filing = progressOf(claim).courtCase?.filing;
  if (!filing?.interest) return null;
  const { currency } = filing.interest;
  const worths = openItems(claim)
    .filter(item => !isCourtItem(item))
    .map(item => openInCurrency(item, currency, claim.courtAnswers.charges));
  const interest = interestOn(totalIn(currency, present(worths)), filing.venue, filing.on, today);
  return interest && interest.amount.minorUnits > 0 ? interest.amount : null;
}
