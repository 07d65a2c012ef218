import rulings from '../../../assets/data/rulings.json';
import type { Regime } from '../rules/facts';

export type RulingId = keyof typeof rulings;
export type Ruling = (typeof rulings)[RulingId];

export const RULING_IDS = Object.keys(rulings) as RulingId[];

export function rulingOf(id: RulingId): Ruling {
  return rulings[id];
}

/** EU claims leave out UK courts. UK claims lead with the rulings that bind UK courts. */
export function rulingsUnder(regime: Regime, ids: readonly RulingId[]): RulingId[] {
  if (regime === 'EU') return ids.filter(id => rulings[id].court === 'EU');
  return [...ids.filter(id => rulings[id].bindsUk), ...ids.filter(id => !rulings[id].bindsUk)];
}
