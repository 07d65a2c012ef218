/** EFTA stands for Iceland, Norway and Switzerland, which apply the EU's rules by treaty. */
export type Region = 'EU' | 'EFTA' | 'UK' | 'OTHER';

const MEMBER_STATES =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' ');
const EFTA_STATES = ['IS', 'NO', 'CH'];

export const FRENCH_OVERSEAS_DEPARTMENTS = ['GP', 'MQ', 'GF', 'RE', 'YT'];
export const CHANNEL_ISLANDS = ['GG', 'JE'];
/** Sources conflict on whether it is inside the EU. It counts as inside, with a warning. */
export const SAINT_BARTHELEMY = 'BL';
const SAINT_MARTIN = 'MF';
const ALAND = 'AX';

export function isFrenchOverseas(territory: string): boolean {
  return [...FRENCH_OVERSEAS_DEPARTMENTS, SAINT_MARTIN, SAINT_BARTHELEMY].includes(territory);
}

/** The state whose regulator and time limit serve a territory. */
export function stateOf(territory: string): string {
  if (territory === ALAND) return 'FI';
  return isFrenchOverseas(territory) ? 'FR' : territory;
}

export function regionOf(territory: string): Region {
  const state = stateOf(territory);
  if (MEMBER_STATES.includes(state)) return 'EU';
  if (EFTA_STATES.includes(state)) return 'EFTA';
  return state === 'GB' ? 'UK' : 'OTHER';
}

/** Where EU261 is in force: the EU, Iceland, Norway and Switzerland. */
export function isInEurope(territory: string): boolean {
  const region = regionOf(territory);
  return region === 'EU' || region === 'EFTA';
}
