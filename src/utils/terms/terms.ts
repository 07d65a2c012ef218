import { compareDays, type CalendarDay } from '../calendar/days';
import type { Period } from '../calendar/periods';
import type { ComplaintWindow, Power, RegulatorId, UkScheme } from '../directory/regulators';
import type { Language } from '../i18n/languages';
import type { Money } from '../money/money';
import { present, type Optional } from '../present';
import type { CostKind } from './costs';
import type { Ground } from './grounds';

/** A last day: to tell the airline, to ask it for the fixed sum, to refer the claim, or to sue. */
export type Deadline = { kind: 'NOTIFY' | 'ASK' | 'FORUM' | 'COURT'; day: CalendarDay };

/** The body that takes a claim. UNKNOWN_SCHEME leads to the CAA's list of members. */
export type Forum = {
  url: string;
  /** How long the airline may stay silent before the forum steps in. */
  wait: Period;
  windows: ComplaintWindow[];
} & (
  | { kind: 'REGULATOR'; power: Power }
  | { kind: 'SCHEME'; power: Power; name: string; ukSchemeId?: UkScheme['id'] }
  | { kind: 'UNKNOWN_SCHEME' }
);

/** All that the pursuit of a claim knows of the law behind it. */
export type Terms = {
  /** For all passengers together. Null when only costs are claimed. */
  fixedSum: Money | null;
  /** The law's own currency, in which an amount field starts. */
  currency: string;
  /** The language that the law calls for, if any. */
  language: Language | null;
  courtDeadline: CalendarDay;
  /** Those that the law sets, earliest first. A forum's depends on the claim's history. */
  deadlines: Deadline[];
  /** The least time that the law gives the airline to answer a demand. */
  daysToReply: number;
  costKinds: CostKind[];
  /** No cost or step belongs before this day. */
  troubleBeganOn: CalendarDay;
  grounds: { causes: Ground[]; objections: Ground[] };
  regulatorId: RegulatorId;
  /** Null where no body takes a claim for these sums, which leaves the courts. */
  forumFor(open: Money[]): Forum | null;
};

export function earliestFirst(deadlines: Optional<Deadline>[]): Deadline[] {
  return present(deadlines).sort((one, other) => compareDays(one.day, other.day));
}
