import { compareDays, type CalendarDay } from '../calendar/days';
import type { Period } from '../calendar/periods';
import type { ComplaintWindow, Power, RegulatorId, UkScheme } from '../directory/regulators';
import type { Language } from '../i18n/languages';
import type { Money } from '../money/money';
import { present, type Optional } from '../present';
import type { CostKind } from './costs';
import type { Ground } from './grounds';

/**
 * A last day: to tell the airline, to ask it for the fixed sum, to complain of a bag, to refer the
 * claim, or to sue, for all of it or for a late passenger's further loss. In court, to ask for judgment.
 */
export type Deadline = {
  kind:
    'NOTIFY' | 'ASK' | 'BAG_DAMAGE' | 'BAG_DELAY' | 'FORUM' | 'COURT' | 'FURTHER_LOSS' | 'JUDGMENT';
  day: CalendarDay;
  /** It has probably been met already, so it is worth a letter but no alarm once it has passed. */
  isPrecaution?: boolean;
  /** The law can be read to give longer, and this is the shortest reading. */
  isCautious?: boolean;
};

/** The body that takes a claim. UNKNOWN_SCHEME leads to the CAA's list of members. */
export type Forum = {
  url: string;
  /** How long the airline may stay silent before the forum steps in. */
  wait: Period;
  windows: ComplaintWindow[];
  takesOnlyPrivateTrips?: boolean;
  /** Set where it takes only its member airlines, with the body for the others if we know it. */
  membersOnly?: { otherwise: string | undefined };
} & (
  | { kind: 'REGULATOR'; power: Power }
  | { kind: 'SCHEME'; power: Power; name: string; ukSchemeId?: UkScheme['id'] }
  | { kind: 'UNKNOWN_SCHEME' }
);

/** What the airline may say in refusing. */
export type Grounds = { causes: Ground[]; objections: Ground[] };

/** All that the pursuit of a claim knows of the law behind it. */
export type Terms = {
  /** For all passengers together. Null when only costs are claimed. */
  fixedSum: Money | null;
  /** What is owed in miles beside it, or in its place. */
  miles?: Money;
  /** The law's own currency, in which an amount field starts. */
  currency: string;
  /** The language that the law calls for, if any. */
  language: Language | null;
  /** Null where we cannot confirm which law applies. */
  courtDeadline: CalendarDay | null;
  /** Those that the law sets, earliest first. A forum's depends on the claim's history. */
  deadlines: Deadline[];
  /** The least time that the law gives the airline to answer a demand. */
  daysToReply: number;
  costKinds: CostKind[];
  /** Some went on and some went home, so one claim can hold both a refund and other tickets. */
  isPartySplit?: boolean;
  /** No cost or step belongs before this day. */
  troubleBeganOn: CalendarDay;
  /** Worked out on request, since it may load the airport table, which Home never does. */
  grounds(): Grounds;
  /** The country whose bodies serve the claim. Null where none does. */
  regulatorId: RegulatorId | null;
  /** Whether that country's regulator polices this law, even where another body takes the claim. */
  regulatorTakesReports: boolean;
  /** Null where no body takes a claim for these sums, which leaves the courts. */
  forumFor(open: Money[]): Forum | null;
};

export function earliestFirst(deadlines: Optional<Deadline>[]): Deadline[] {
  return present(deadlines).sort((one, other) => compareDays(one.day, other.day));
}

export function isBagNotice({ kind }: Deadline): boolean {
  return kind === 'BAG_DAMAGE' || kind === 'BAG_DELAY';
}

export function isConciliator(forum: Forum | null): boolean {
  return forum?.kind === 'SCHEME' && forum.power === 'CONCILIATION';
}
