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
export const VAGUE_GROUNDS = ['EXTRAORDINARY', 'OPERATIONAL'] as const;
export const OBJECTIONS = [
  'UNDER_THREE_HOURS',
  'TOLD_AGENT',
  'OTHER_AIRLINE',
  'OUTSIDE_EUROPE',
  'TOO_LATE',
  'NO_BOARDING_PASS',
] as const;
export const GROUNDS = [...VAGUE_GROUNDS, ...REASONS, ...OBJECTIONS] as const;
export type Ground = (typeof GROUNDS)[number];
