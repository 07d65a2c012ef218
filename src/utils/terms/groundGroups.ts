import type { Ground } from './grounds';

export const COMMON_GROUNDS: Ground[] = ['TECHNICAL', 'WEATHER', 'ATC', 'EXTRAORDINARY'];

const GROUPS = ['NO_REASON', 'CAUSE', 'TIMES', 'PASSENGER', 'LAW', 'COSTS', 'UNLISTED'] as const;
type Group = (typeof GROUPS)[number];

/** The groups that have any of these grounds. */
export function inGroups(grounds: Ground[]): { group: Group; grounds: Ground[] }[] {
  return GROUPS.map(group => ({
    group,
    grounds: grounds.filter(ground => groupOf(ground) === group),
  })).filter(one => one.grounds.length > 0);
}

/** Whether the airline has said why it refuses, and never blamed what caused the trouble. */
export function leavesTheCauseAside(grounds: Ground[]): boolean {
  const stated = grounds.filter(ground => ground !== 'NONE' && ground !== 'UNCHANGED');
  return stated.length > 0 && !stated.some(blamesTheCause);
}

function blamesTheCause(ground: Ground): boolean {
  return groupOf(ground) === 'CAUSE' || ground === 'OPERATIONAL' || ground === 'PART_OF_DELAY';
}

function groupOf(ground: Ground): Group {
  switch (ground) {
    case 'UNCHANGED':
    case 'OPERATIONAL':
    case 'NONE':
      return 'NO_REASON';
    case 'UNDER_THREE_HOURS':
    case 'PART_OF_DELAY':
    case 'SCHEDULE_CHANGE':
    case 'TOLD_AGENT':
      return 'TIMES';
    case 'DID_NOT_TRAVEL':
    case 'NO_BOARDING_PASS':
    case 'NO_AIRPORT_REPORT':
    case 'INFANT':
    case 'TOO_LATE':
      return 'PASSENGER';
    case 'OTHER_AIRLINE':
    case 'ASK_INSURER':
    case 'OUTSIDE_EUROPE':
    case 'PAID_ABROAD':
    case 'SWISS_RULINGS':
      return 'LAW';
    case 'NO_RECEIPTS':
    case 'TOO_EXPENSIVE':
    case 'LOSS_EXCLUDED':
    case 'VALUABLES_EXCLUDED':
    case 'OWN_LIMIT':
      return 'COSTS';
    case 'OTHER':
      return 'UNLISTED';
    case 'EXTRAORDINARY':
    case 'TECHNICAL':
    case 'KNOCK_ON':
    case 'CREW':
    case 'WEATHER':
    case 'ATC':
    case 'STRIKE_STAFF':
    case 'STRIKE_EXTERNAL':
    case 'SECURITY':
    case 'AIRLINE_IT':
    case 'GROUND_HANDLING':
    case 'AIRPORT':
    case 'BIRD_STRIKE':
    case 'LIGHTNING':
    case 'DESIGN_DEFECT':
    case 'PASSENGER':
    case 'AIRCRAFT_DAMAGE':
    case 'HANDLER':
    case 'WEAR_AND_TEAR':
      return 'CAUSE';
  }
}
