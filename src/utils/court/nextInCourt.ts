import { plusDays, type CalendarDay } from '../calendar/days';
import { plusPeriod } from '../calendar/periods';
import { procedureIn, type CourtCase } from './courtCase';

/** Our own choice of when to ask for news, where the court has set no day. */
const DAYS_WITHOUT_NEWS = { FILED: 14, LATER: 28 };

export type NextInCourt =
  | {
      kind: 'AWAIT_DEFENCE' | 'MEDIATION' | 'HEARING' | 'AWAIT_JUDGMENT_SUM';
      until: CalendarDay;
    }
  | {
      kind:
        | 'AWAIT_SERVICE'
        | 'ASK_FOR_JUDGMENT'
        | 'AWAIT_COURT'
        | 'AWAIT_JUDGMENT'
        | 'ENFORCE_JUDGMENT'
        | 'AWAIT_ENFORCEMENT'
        | 'LOST_IN_COURT';
    };

/** The airline has the whole of its last day, to answer or to pay. */
export function nextInCourt(courtCase: CourtCase, today: CalendarDay): NextInCourt {
  const { phase, sitting } = courtCase;
  if (sitting && today <= sitting.day) return { kind: sitting.kind, until: sitting.day };
  if (phase.name === 'WON') {
    return today <= phase.payBy
      ? { kind: 'AWAIT_JUDGMENT_SUM', until: phase.payBy }
      : { kind: 'ENFORCE_JUDGMENT' };
  }
  if (phase.name === 'ENFORCEMENT') return { kind: 'AWAIT_ENFORCEMENT' };
  if (phase.name === 'LOST') return { kind: 'LOST_IN_COURT' };
  if (sitting) return { kind: sitting.kind === 'HEARING' ? 'AWAIT_JUDGMENT' : 'AWAIT_COURT' };

  switch (phase.name) {
    case 'FILED':
      return { kind: 'AWAIT_SERVICE' };
    case 'DEFENDED':
      return { kind: 'AWAIT_COURT' };
    case 'JUDGMENT_ASKED':
      return { kind: 'AWAIT_JUDGMENT' };
    case 'SERVED':
      if (!phase.answerBy) return { kind: 'AWAIT_COURT' };
      if (today <= phase.answerBy) return { kind: 'AWAIT_DEFENCE', until: phase.answerBy };
      return {
        kind: procedureIn(courtCase)?.decidesUnasked ? 'AWAIT_JUDGMENT' : 'ASK_FOR_JUDGMENT',
      };
  }
}

/** Null unless the case would lapse if the passenger did not act on the airline's silence. */
export function lastDayToAskForJudgment(courtCase: CourtCase): CalendarDay | null {
  const { phase, servedOn, sitting } = courtCase;
  const limit = procedureIn(courtCase)?.askForJudgment;
  if (!limit || sitting || phase.name !== 'SERVED') return null;
  const start = limit.from === 'SERVICE' ? servedOn : phase.answerBy;
  return start ? plusPeriod(start, limit.within) : null;
}

export type CourtDay = {
  about: 'MEDIATION' | 'HEARING' | 'NO_DEFENCE' | 'JUDGMENT_UNPAID' | 'COURT_NEWS';
  day: CalendarDay;
};

/** The days on which the case needs the passenger. */
export function courtDaysOf(courtCase: CourtCase): CourtDay[] {
  const { sitting } = courtCase;
  const sittings = sitting ? [{ about: sitting.kind, day: sitting.day }] : [];
  return courtCase.phase.name === 'LOST' ? sittings : [...sittings, dayToFollowUp(courtCase)];
}

function dayToFollowUp({ phase, sitting, lastStepOn }: CourtCase): CourtDay {
  if (phase.name === 'WON') return { about: 'JUDGMENT_UNPAID', day: plusDays(phase.payBy, 1) };
  if (sitting && sitting.day >= lastStepOn)
    return { about: 'COURT_NEWS', day: plusDays(sitting.day, 1) };
  if (phase.name === 'SERVED' && phase.answerBy) {
    return { about: 'NO_DEFENCE', day: plusDays(phase.answerBy, 1) };
  }
  const wait = phase.name === 'FILED' ? DAYS_WITHOUT_NEWS.FILED : DAYS_WITHOUT_NEWS.LATER;
  return { about: 'COURT_NEWS', day: plusDays(lastStepOn, wait) };
}
