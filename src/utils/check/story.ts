import * as v from 'valibot';
import { calendarDaySchema } from '../calendar/days';
import { findAirport } from '../directory/airports';
import { OFFERS, WISHES } from '../flight/rules/facts';
import { typedMoneySchema } from '../forms/readMoney';
import { REASONS } from '../terms/grounds';
import { EMPTY_GAP, gapSchema } from './gap';

export const WAYS_THERE = ['FLEW', 'OWN_WAY', 'GAVE_UP'] as const;
export const CHANGES = ['CANCELLED', 'MOVED_EARLIER', 'MOVED_LATER'] as const;
export const DIVERSIONS = ['NEARBY', 'DIVERTED', 'TURNED_BACK'] as const;
export const DENIALS = ['BUMPED', 'DOCUMENTS_VALID', 'VOLUNTEERED', 'JUSTIFIED'] as const;
export const SECOND_TROUBLES = ['NONE', 'DELAY', 'CANCEL', 'DENIED'] as const;
export const WAYS_TO_PAY = ['MONEY', 'MILES', 'BOTH'] as const;

export const GAP_NAMES = [
  'delay',
  'retimedBy',
  'replacementDeparture',
  'replacementArrival',
  'secondDelay',
] as const;
export type GapName = (typeof GAP_NAMES)[number];

export const airportAnswerSchema = v.pipe(
  v.string(),
  v.check(iata => findAirport(iata) !== undefined),
);

const yesOrNo = v.nullable(v.boolean());

/** The answers that belong to one kind of trouble. */
export const storySchema = v.object({
  /** The flight of a connection that it befell, where the second step had no need to ask. */
  troubleLeg: v.nullable(v.number()),
  travelled: v.picklist(WAYS_THERE),
  delay: gapSchema,
  retimed: yesOrNo,
  retimedBy: gapSchema,
  change: v.picklist(CHANGES),
  notice: v.object({
    byDate: v.boolean(),
    days: v.string(),
    toldOn: v.nullable(calendarDaySchema),
  }),
  diversion: v.nullable(v.picklist(DIVERSIONS)),
  denial: v.nullable(v.picklist(DENIALS)),
  waived: yesOrNo,

  replacement: v.nullable(v.picklist(OFFERS)),
  replacementArrival: gapSchema,
  leftEarlier: yesOrNo,
  replacementDeparture: gapSchema,
  sameAirports: yesOrNo,
  replacementFrom: v.nullable(airportAnswerSchema),
  replacementTo: v.nullable(airportAnswerSchema),
  secondTrouble: v.nullable(v.picklist(SECOND_TROUBLES)),
  secondDelay: gapSchema,
  secondSameAirline: yesOrNo,
  secondReason: v.nullable(v.picklist(REASONS)),
  wish: v.nullable(v.picklist(WISHES)),

  paidWith: v.nullable(v.picklist(WAYS_TO_PAY)),
  miles: v.string(),
  fare: v.nullable(typedMoneySchema),

  codeShare: yesOrNo,
  stayedBehind: v.number(),
});
export type Story = v.InferOutput<typeof storySchema>;

/** The two answers filled in repeat what the passenger chose on the third step, and head the fourth. */
export const NO_STORY: Story = {
  troubleLeg: null,
  travelled: 'FLEW',
  delay: EMPTY_GAP,
  retimed: null,
  retimedBy: EMPTY_GAP,
  change: 'CANCELLED',
  notice: { byDate: false, days: '', toldOn: null },
  diversion: null,
  denial: null,
  waived: null,
  replacement: null,
  replacementArrival: EMPTY_GAP,
  leftEarlier: null,
  replacementDeparture: EMPTY_GAP,
  sameAirports: null,
  replacementFrom: null,
  replacementTo: null,
  secondTrouble: null,
  secondDelay: EMPTY_GAP,
  secondSameAirline: null,
  secondReason: null,
  wish: null,
  paidWith: null,
  miles: '',
  fare: null,
  codeShare: null,
  stayedBehind: 0,
};
