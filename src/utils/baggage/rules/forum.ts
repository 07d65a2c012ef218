import montreal from '../../../../assets/data/montreal.json';
import { airportOf } from '../../directory/airports';
import type { Carrier } from '../../directory/carrier';
import { regulatorOf, type Regulator } from '../../directory/regulators';
import { isInEurope, stateOf } from '../../directory/territories';
import type { Money } from '../../money/money';
import { conciliatorForum, regulatorForum, ukForum } from '../../terms/forums';
import type { Forum } from '../../terms/terms';
import { ticketEnds } from './cover';
import type { Ticket } from './facts';

/**
 * The states whose body is known to take a claim under the Convention. The others enforce only
 * Regulation 261/2004, as Spain's AESA does, or have not been shown to do more.
 */
export const FORUM_STATES = ['GB', 'DE', 'FR', 'NO', 'SE'] as const;
export type ForumState = (typeof FORUM_STATES)[number];

/**
 * We seldom know whether the ticket was a return, so the bodies for which that makes no difference
 * come first: the UK's, which take any flight to or from it, and that of the airline's own state.
 */
export function forumStateOf(ticket: Ticket, airline: Carrier): ForumState | null {
  const states = [ticketEnds(ticket).end, ticket.to, ticket.from].map(airport =>
    stateOf(airportOf(airport).countryCode),
  );
  const airlineHome = stateOf(airline.licenceCountry);
  const surest = ['GB', airlineHome].filter(state => states.includes(state));
  return [...surest, ...states].find(hasMontrealForum) ?? null;
}

export function hasMontrealForum(state: string | null): state is ForumState {
  return FORUM_STATES.some(one => one === state);
}

export function montrealForum(
  state: ForumState,
  airline: Carrier,
  open: Money[],
  passengers: number,
): Forum | null {
  const regulator = regulatorOf(state);
  switch (state) {
    case 'GB':
      return ukForum(airline, regulator);
    case 'DE':
    case 'FR':
      return conciliatorForum(regulator, open, passengers);
    case 'NO':
    case 'SE':
      return regulatorForum(regulator, regulator.power);
  }
}

/** Germany's federal conciliator takes the airlines that have not joined the private one. */
export function secondBodyFor(state: ForumState | null): Regulator['otherBody'] {
  return state === 'DE' ? regulatorOf(state).otherBody : undefined;
}

/** The European Consumer Centres reach airlines of the EU, Iceland and Norway. */
export function consumerCentresFor({ licenceCountry }: Carrier): string | null {
  return isInEurope(licenceCountry) && licenceCountry !== 'CH' ? montreal.consumerCentresUrl : null;
}
