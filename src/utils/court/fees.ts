import scales from '../../../assets/data/courtFees.json';
import type { CalendarDay } from '../calendar/days';
import { majorUnitsOf, moneyOf, type Money } from '../money/money';

export type FeeScale = keyof typeof scales;

export type Fee = { amount: Money; trueOn: CalendarDay };

/** A band includes its upper figure. Null has no upper figure. */
type Edition = { trueOn: CalendarDay; bands: { upTo: number | null; fee: number }[] };

/** Null where we have no scale, or no band for a sum this large. */
export function feeFor(scale: FeeScale | undefined, sum: Money, day: CalendarDay): Fee | null {
  const editions: Edition[] = scale ? scales[scale] : [];
  const edition = editions.filter(({ trueOn }) => trueOn <= day).at(-1) ?? editions[0];
  const band = edition?.bands.find(({ upTo }) => upTo === null || majorUnitsOf(sum) <= upTo);
  if (!edition || !band) return null;
  return { amount: moneyOf(band.fee, sum.currency), trueOn: edition.trueOn };
}
