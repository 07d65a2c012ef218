import * as v from 'valibot';
import { calendarDaySchema } from '../../calendar/days';
import { carrierSchema } from '../../directory/carrier';
import { REGULATOR_IDS } from '../../directory/regulators';
import { authoritySchema, type Authority } from '../../law/authority';
import { REGIMES } from '../../law/regime';
import { STRENGTHS } from '../../law/strength';
import { moneySchema, type Money } from '../../money/money';
import { present } from '../../present';
import { BANDS, RULE_SET_IDS } from './ruleSets';

const findingSchema = v.object({
  ...authoritySchema.entries,
  code: v.picklist([
    'LONG_DELAY',
    'SHORT_NOTICE',
    'DENIED_AGAINST_WILL',
    'VOLUNTEER_KEPT_RIGHT',
    'DOWNGRADED',
    'CAUSE',
    'CAUSE_IRRELEVANT',
    'PUT_BACK',
    'OWN_WAY',
    'OTHER_AIRPORTS',
    'TIMETABLE_CHANGED',
    'SECOND_SUM',
    'RULING_DOES_NOT_BIND',
    'ANSWERS_FOR_PARTNER',
    'NO_CODE_SHARE',
    'SWISS_DELAY',
    'SAINT_BARTHELEMY',
    'UK_COVER_DOUBTFUL',
    'DEADLINE_NEAR',
    'DEADLINE_PASSED',
    'NO_CONTACT',
  ]),
  rating: v.picklist(STRENGTHS),
});
export type Finding = v.InferOutput<typeof findingSchema>;

/** What any claim on this flight rests on, whether or not a fixed sum is due. */
const basisSchema = v.object({
  regime: v.picklist(REGIMES),
  ruleSet: v.picklist(RULE_SET_IDS),
  coveredBy: v.picklist(['DEPARTURE', 'ARRIVAL']),
  /** Whom to claim from. */
  airline: carrierSchema,
  answersForPartner: v.boolean(),
  distanceKm: v.number(),
  band: v.picklist(BANDS),
  regulatorId: v.picklist(REGULATOR_IDS),
  /** The last day on which a court case is safely in time. */
  courtDeadline: calendarDaySchema,
});
export type Basis = v.InferOutput<typeof basisSchema>;

const reductionSchema = v.object({
  code: v.picklist(['SHORT_DELAY', 'PROMPT_REPLACEMENT', 'EARLIER_REPLACEMENT']),
  percent: v.number(),
  article: v.string(),
});
export type Reduction = v.InferOutput<typeof reductionSchema>;

const eligibleSchema = v.object({
  ...basisSchema.entries,
  eligible: v.literal(true),
  /** What every passenger gets, with any `secondSum` that all of them earned. */
  perPassenger: moneySchema,
  total: moneySchema,
  /** Each passenger's sum for a replacement that went wrong in its turn. */
  secondSum: v.optional(moneySchema),
  /** The share of a fare that was paid in miles. */
  miles: v.optional(v.object({ perPassenger: moneySchema, total: moneySchema })),
  reduction: v.nullable(reductionSchema),
  strength: v.picklist(STRENGTHS),
  reasons: v.array(findingSchema),
  /** The day to claim by: the earlier of `askBy` and `courtDeadline`. */
  deadline: calendarDaySchema,
  /** The last day to ask the airline for the fixed sum, where the law sets one. */
  askBy: v.nullable(calendarDaySchema),
  notifyAirlineBy: v.nullable(calendarDaySchema),
  /** Countries whose longest time limit has not passed. */
  stillOpenIn: v.array(v.picklist(REGULATOR_IDS)),
  /** The sum each across the band's edge, when the distance is close to it. */
  acrossBandEdge: v.nullable(moneySchema),
  otherLaw: v.nullable(
    v.object({ regime: v.picklist(REGIMES), total: moneySchema, miles: v.optional(moneySchema) }),
  ),
});
export type EligibleVerdict = v.InferOutput<typeof eligibleSchema>;

const failureSchema = v.object({
  ...authoritySchema.entries,
  failed: v.picklist([
    'DID_NOT_TRAVEL',
    'DELAY_TOO_SHORT',
    'MOVED_TOO_LITTLE',
    'ENOUGH_NOTICE',
    'CLOSE_REPLACEMENT',
    'JUSTIFIED_REFUSAL',
    'VOLUNTEERED',
    'WAIVED',
    'GREENLAND_CONNECTION',
    'ASKED_TOO_LATE',
  ]),
});
export type Failure = v.InferOutput<typeof failureSchema>;

const noFixedSumSchema = v.object({
  ...basisSchema.entries,
  ...failureSchema.entries,
  eligible: v.literal(false),
});

/** The law covers the flight. With no fixed sum due, costs may still be. */
export const coveredVerdictSchema = v.variant('eligible', [eligibleSchema, noFixedSumSchema]);
export type CoveredVerdict = v.InferOutput<typeof coveredVerdictSchema>;

export type UncoveredVerdict = Authority & {
  eligible: false;
  failed:
    | 'US_DOMESTIC'
    | 'OUTSIDE_EUROPE'
    | 'FOREIGN_AIRLINE_INBOUND'
    | 'BEFORE_REGULATION'
    | 'TIME_LIMIT';
};

export type Verdict = CoveredVerdict | UncoveredVerdict;

export function isCovered(verdict: Verdict): verdict is CoveredVerdict {
  return 'regime' in verdict;
}

/** What each passenger and all together are owed: money, miles or both. */
export function sumsOwed({ perPassenger, total, miles }: EligibleVerdict) {
  return {
    each: withMiles(perPassenger, miles?.perPassenger),
    total: withMiles(total, miles?.total),
  };
}

export function withMiles(money: Money, miles: Money | undefined): Money[] {
  const isMilesAlone = miles !== undefined && money.minorUnits === 0;
  return present([miles, !isMilesAlone && money]);
}

export function hasLikelyExcuse({ reasons }: EligibleVerdict): boolean {
  return reasons.some(({ code, rating }) => code === 'CAUSE' && rating === 'WEAK');
}
