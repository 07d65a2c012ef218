import * as v from 'valibot';

/** The common ones come first, in the order that the wizard shows them. */
export const REASONS = [
  'TECHNICAL',
  'NONE',
  'KNOCK_ON',
  'CREW',
  'WEATHER',
  'ATC',
  'STRIKE_STAFF',
  'STRIKE_EXTERNAL',
  'SECURITY',
  'AIRLINE_IT',
  'GROUND_HANDLING',
  'AIRPORT',
  'BIRD_STRIKE',
  'LIGHTNING',
  'DESIGN_DEFECT',
  'PASSENGER',
  'OTHER',
] as const;
export type Reason = (typeof REASONS)[number];

/** What an airline says when it refuses: no real cause, a cause, or an objection of law. */
export const VAGUE_GROUNDS = ['EXTRAORDINARY', 'OPERATIONAL', 'UNCHANGED'] as const;
export const OBJECTIONS = [
  'UNDER_THREE_HOURS',
  'TOLD_AGENT',
  'OTHER_AIRLINE',
  'OUTSIDE_EUROPE',
  'TOO_LATE',
  'NO_BOARDING_PASS',
  'AIRCRAFT_DAMAGE',
  'PART_OF_DELAY',
  'SCHEDULE_CHANGE',
  'DID_NOT_TRAVEL',
  'INFANT',
  'PAID_ABROAD',
  'SWISS_RULINGS',
  'NO_RECEIPTS',
  'TOO_EXPENSIVE',
] as const;
/** Raised only against a claim for a bag or for what a delay cost. */
const MONTREAL_GROUNDS = [
  'HANDLER',
  'NO_AIRPORT_REPORT',
  'OWN_LIMIT',
  'VALUABLES_EXCLUDED',
  'WEAR_AND_TEAR',
  'ASK_INSURER',
  'LOSS_EXCLUDED',
] as const;
export const GROUNDS = [...VAGUE_GROUNDS, ...REASONS, ...OBJECTIONS, ...MONTREAL_GROUNDS] as const;
export type Ground = (typeof GROUNDS)[number];

export function isMontrealGround(ground: Ground): ground is (typeof MONTREAL_GROUNDS)[number] {
  return MONTREAL_GROUNDS.some(one => one === ground);
}

/** What the passenger saw that tests the weather or air traffic control as an excuse. Null: not sure. */
export const seenOnTheDaySchema = v.object({
  othersLeft: v.nullable(v.boolean()),
  earlierSeat: v.nullable(v.boolean()),
});
export type SeenOnTheDay = v.InferOutput<typeof seenOnTheDaySchema>;

export function isTestedOnTheDay(ground: Ground | null): ground is 'WEATHER' | 'ATC' {
  return ground === 'WEATHER' || ground === 'ATC';
}
