import type { CalendarDay } from '../calendar/days';
import { majorUnitsOf, moneyOf, type Money } from '../money/money';
import { feeFor, type Fee } from './fees';
import { interestOn, type InterestFigure } from './interest';
import type { OpenCourt } from './openCourts';
import { procedureOf, type ProcedureId } from './procedures';
import { rulesAt, type Venue } from './venues';

/** Below this many pounds or euros, even a free procedure is hardly worth the trouble. */
const SMALLEST_WORTHWHILE = 50;

export type Suit = { venue: Venue; procedure: ProcedureId; sum: Money; interestFrom: CalendarDay };

/** What suing costs and brings. A null fee or interest is a figure that we do not have. */
export type Quote = {
  interest: InterestFigure | null;
  fee: Fee | null;
  hearingFee: Fee | null;
  /** The limit for acting alone, where this sum is over it. */
  lawyerAbove: Money | null;
  isTooSmall: boolean;
};

export function proceduresFor(court: OpenCourt, sum: Money): ProcedureId[] {
  return court.procedures.filter(id => majorUnitsOf(sum) <= procedureOf(id).upTo);
}

export function quoteFor({ venue, procedure, sum, interestFrom }: Suit, day: CalendarDay): Quote {
  const { aloneUpTo, feeCountsInterest, ...scales } = procedureOf(procedure);
  const interest = interestOn(sum, venue, interestFrom, day);
  const counted = (feeCountsInterest && interest?.amount.minorUnits) || 0;
  const value = { ...sum, minorUnits: sum.minorUnits + counted };
  const fee = feeFor(procedure === 'EUROPEAN' ? rulesAt(venue).usualFee : scales.fee, value, day);
  const isFeeOverHalf = fee !== null && fee.amount.minorUnits * 2 > sum.minorUnits;
  return {
    interest,
    fee,
    hearingFee: feeFor(scales.hearingFee, value, day),
    lawyerAbove:
      aloneUpTo && majorUnitsOf(sum) > aloneUpTo ? moneyOf(aloneUpTo, sum.currency) : null,
    isTooSmall: isFeeOverHalf || majorUnitsOf(sum) < SMALLEST_WORTHWHILE,
  };
}
