/** Lowest first. */
export const STRENGTHS = ['WEAK', 'MODERATE', 'STRONG'] as const;
export type Strength = (typeof STRENGTHS)[number];
