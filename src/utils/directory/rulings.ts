import rulings from '../../../assets/data/rulings.json';

export type RulingId = keyof typeof rulings;
export type Ruling = (typeof rulings)[RulingId];

export const RULING_IDS = Object.keys(rulings) as RulingId[];

export function rulingOf(id: RulingId): Ruling {
  return rulings[id];
}
