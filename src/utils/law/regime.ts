import { rulingOf, type RulingId } from '../directory/rulings';

export const REGIMES = ['EU', 'UK'] as const;
export type Regime = (typeof REGIMES)[number];

/** EU claims leave out UK courts. UK claims lead with the rulings that bind UK courts. */
export function rulingsUnder(regime: Regime, ids: readonly RulingId[]): RulingId[] {
  if (regime === 'EU') return ids.filter(id => rulingOf(id).court === 'EU');
  return [...ids.filter(id => rulingOf(id).bindsUk), ...ids.filter(id => !rulingOf(id).bindsUk)];
}

/** Whether the courts of this regime must follow at least one of these rulings. */
export function bindsUnder(regime: Regime, ids: readonly RulingId[]): boolean {
  return regime === 'EU' || ids.some(id => rulingOf(id).bindsUk);
}
