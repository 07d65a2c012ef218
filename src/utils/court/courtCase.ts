import type { CalendarDay } from '../calendar/days';
import type { CourtStep, CourtStepKind, Filing } from './courtSteps';
import { procedureOf, type Procedure } from './procedures';

type Phase =
  | { name: 'FILED' | 'DEFENDED' | 'JUDGMENT_ASKED' | 'LOST' | 'ENFORCEMENT' }
  | { name: 'SERVED'; answerBy: CalendarDay | null }
  | { name: 'WON'; payBy: CalendarDay };

export type Sitting = { kind: 'MEDIATION' | 'HEARING'; day: CalendarDay };

export type CourtCase = {
  /** Missing where a regulator's decision is enforced, or the filing was removed. */
  filing?: Filing;
  servedOn?: CalendarDay;
  phase: Phase;
  /** The latest to be fixed, until there is a judgment. */
  sitting?: Sitting;
  lastStepOn: CalendarDay;
};

/** Steps can be corrected and removed one by one, so any may follow any other. */
export function caseAfter(
  before: CourtCase | undefined,
  { id, on, step }: { id: string; on: CalendarDay; step: CourtStep },
): CourtCase | undefined {
  const begun: CourtCase = { phase: { name: 'FILED' }, lastStepOn: on };
  const soFar = { ...(before ?? begun), lastStepOn: on };
  switch (step.kind) {
    case 'FILED':
      return { ...(before?.filing ? begun : soFar), filing: { ...step, id, on } };
    case 'SERVED':
      return { ...soFar, servedOn: on, phase: { name: 'SERVED', answerBy: step.answerBy } };
    case 'MORE_TIME':
      return { ...soFar, phase: { name: 'SERVED', answerBy: step.answerBy } };
    case 'DEFENDED':
    case 'SET_ASIDE':
      return { ...soFar, phase: { name: 'DEFENDED' } };
    case 'JUDGMENT_ASKED':
    case 'ENFORCEMENT':
      return { ...soFar, phase: { name: step.kind } };
    case 'MEDIATION':
    case 'HEARING':
      return { ...soFar, sitting: { kind: step.kind, day: step.day } };
    case 'WON':
      return { ...soFar, sitting: undefined, phase: { name: 'WON', payBy: step.payBy } };
    case 'LOST':
      return { ...soFar, sitting: undefined, phase: { name: 'LOST' } };
    case 'ENDED':
      return undefined;
  }
}

export function procedureIn({ filing }: CourtCase): Procedure | undefined {
  return filing?.procedure ? procedureOf(filing.procedure) : undefined;
}

/** What can happen next, the likeliest first. */
export function stepsThatCanFollow({ phase }: CourtCase): CourtStepKind[] {
  const inAnyCase: CourtStepKind[] = ['MEDIATION', 'HEARING', 'WON', 'LOST', 'ENDED'];
  switch (phase.name) {
    case 'FILED':
      return ['SERVED', 'DEFENDED', ...inAnyCase];
    case 'SERVED':
      return ['JUDGMENT_ASKED', 'MORE_TIME', 'DEFENDED', ...inAnyCase];
    case 'JUDGMENT_ASKED':
      return ['WON', 'DEFENDED', 'HEARING', 'LOST', 'ENDED'];
    case 'DEFENDED':
      return inAnyCase;
    case 'WON':
    case 'ENFORCEMENT':
      return ['ENFORCEMENT', 'HEARING', 'SET_ASIDE'];
    case 'LOST':
      return ['HEARING', 'SET_ASIDE', 'WON'];
  }
}

export function outcomeOf({ phase }: CourtCase): 'WON' | 'LOST' | null {
  if (phase.name === 'WON' || phase.name === 'ENFORCEMENT') return 'WON';
  return phase.name === 'LOST' ? 'LOST' : null;
}
