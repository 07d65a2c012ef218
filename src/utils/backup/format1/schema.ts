import * as v from 'valibot';
import { calendarDaySchema, instantSchema } from '../../calendar/days';

// Format 1 is released, so this never changes. It names only what the upgrade reads. The rest
// passes through, and today's schema checks the result.

const money = v.object({ currency: v.string(), minorUnits: v.number() });

const letter = v.looseObject({
  language: v.picklist(['en', 'de', 'fr', 'es', 'it']),
  blocks: v.array(
    v.looseObject({ text: v.optional(v.string()), lines: v.optional(v.array(v.string())) }),
  ),
});

const happening = v.variant('type', [
  v.object({ type: v.literal('LETTER_SENT'), kind: v.string(), letter }),
  v.object({ type: v.literal('AGREED'), amount: money, note: v.string() }),
  v.object({
    type: v.literal('PAYMENT'),
    towards: v.picklist(['COMPENSATION', 'COSTS']),
    amount: money,
    clears: v.array(money),
    note: v.string(),
  }),
  v.object({ type: v.literal('UNDONE'), eventIds: v.array(v.string()) }),
  v.looseObject({
    type: v.picklist([
      'CREATED',
      'CHASE_DUE',
      'REFUSED',
      'OFFERED',
      'REFERRED',
      'DECIDED',
      'SETTLED',
      'CLOSED',
      'REOPENED',
      'AIRLINE_CHANGED',
    ]),
  }),
]);

export const claim1Schema = v.looseObject({
  flightNumber: v.string(),
  facts: v.looseObject({
    flightDate: v.string(),
    passengers: v.number(),
    disruption: v.looseObject({ type: v.string() }),
  }),
  verdict: v.looseObject({
    eligible: v.boolean(),
    ruleSet: v.string(),
    airline: v.looseObject({ iata: v.string(), name: v.string(), licenceCountry: v.string() }),
    courtDeadline: v.string(),
    deadline: v.optional(v.string()),
    total: v.optional(money),
  }),
  costsOnly: v.boolean(),
  places: v.looseObject({}),
  details: v.looseObject({}),
  costs: v.array(v.looseObject({ id: v.string(), amount: money, receipts: v.array(v.string()) })),
  events: v.array(
    v.object({ id: v.string(), at: instantSchema, on: calendarDaySchema, what: happening }),
  ),
  handedOut: v.array(v.object({ kind: v.string(), letter, on: calendarDaySchema })),
});
export type Claim1 = v.InferOutput<typeof claim1Schema>;
export type Event1 = Claim1['events'][number];
export type DatedLetter1 = Claim1['handedOut'][number];
