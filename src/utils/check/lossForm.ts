import { object } from 'yup';
import { delayLossMatter, type DelayLossMatter } from '../baggage/matters';
import { returnOf, ticketKindOf, type TicketKind } from '../baggage/questions/ticketKind';
import type { DelayFacts } from '../baggage/rules/facts';
import { minutesLate, wasLeftToFindAWay } from '../baggage/rules/furtherLoss';
import { airportOf } from '../directory/airports';
import { LONGEST_DELAY_MINUTES, type FlightFacts } from '../flight/rules/facts';
import { fieldRule, type Problem } from '../forms/problems';
import type { Reading } from '../forms/reading';
import { EMPTY_GAP, gapOf, readGap, type Gap, type GapSetting } from './gap';
import { journeyLength } from './readings';

/** What a claim for further loss alone needs to know beyond the check. */
export type LossForm = { ticketKind: TicketKind | null; arrival: Gap };

export const EMPTY_LOSS_FORM: LossForm = { ticketKind: null, arrival: EMPTY_GAP };

export function lossFormOf(saved: DelayFacts): LossForm {
  const minutesLater = minutesLate(saved);
  return {
    ticketKind: ticketKindOf(saved),
    arrival: minutesLater ? gapOf({ minutesLater }) : EMPTY_GAP,
  };
}

export function lossRules(facts: FlightFacts) {
  return object({ arrival: fieldRule<LossForm>(form => readArrival(form, facts).problem) });
}

/** It lacks the arrival until the form passes its rules. */
export function lossMatterFrom(form: LossForm, facts: FlightFacts): DelayLossMatter {
  const arrivedLateMinutes = readArrival(form, facts).value ?? undefined;
  return delayLossMatter({ ...facts, ...returnOf(form.ticketKind), arrivedLateMinutes });
}

export function arrivalSetting(facts: FlightFacts): GapSetting {
  const { timeZone } = airportOf(facts.to);
  return { flightDate: facts.flightDate, timeZone, journey: journeyLength(facts), only: 'LATER' };
}

/** Null where the check knows the arrival already. */
function readArrival({ arrival }: LossForm, facts: FlightFacts): Reading<number | null, Problem> {
  if (!wasLeftToFindAWay(facts)) return { value: null };
  const { value, problem } = readGap(arrival, arrivalSetting(facts));
  if (problem) return { problem };
  if (value.minutesLater === 0) return { problem: 'notLate' };
  return { value: Math.min(value.minutesLater, LONGEST_DELAY_MINUTES) };
}
