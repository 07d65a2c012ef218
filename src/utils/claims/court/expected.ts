import type { CalendarDay } from '../../calendar/days';
import { plusPeriod, type Period } from '../../calendar/periods';
import type { WhichStep } from '../../court/courtSteps';
import { feeFor, type Fee } from '../../court/fees';
import { procedureOf } from '../../court/procedures';
import { currencyAt, rulesAt, venueOfAirline } from '../../court/venues';
import type { Language } from '../../i18n/languages';
import { totalIn, type Money } from '../../money/money';
import { outstanding } from '../balances';
import type { Claim } from '../claim';
import type { EventOf } from '../events';
import { termsOf } from '../matter';
import { movesOf } from '../moves';
import { progressOf } from '../progress';
import { claimBefore } from '../steps';
import { planAt, type CourtChoice } from './plan';

/** Our own allowance, where we know of no rule. The passenger enters the judgment's day instead. */
const USUAL_TIME_TO_PAY: Period = { count: 14, unit: 'DAYS' };

/** What the court's rules lead us to expect of a step. Null where they say nothing. */
type Expected = {
  court: CourtChoice | undefined;
  currency: string;
  fee: Fee | null;
  interest: Money | null;
  day: CalendarDay | null;
  /** What was open before the step. */
  owed: Money[];
};

/** What a step is entered against. `saved` is the one being corrected. */
export type CourtStepSetting = Pick<WhichStep, 'kind' | 'choice'> & {
  claim: Claim;
  saved: EventOf<'COURT'> | undefined;
  language: Language;
};

export function expectedOf(
  { claim, kind, choice, saved }: CourtStepSetting,
  on: CalendarDay,
): Expected {
  const before = claimBefore(claim, on, saved?.id);
  const { courtCase } = progressOf(before);
  const court = saved?.step.kind === 'FILED' ? saved.step : (choice ?? courtCase?.filing);
  const rules = court?.procedure ? procedureOf(court.procedure) : undefined;
  const currency = court?.procedure ? currencyAt(court.venue) : termsOf(claim).currency;
  const usual = {
    court,
    currency,
    fee: null,
    interest: null,
    day: null,
    owed: outstanding(before),
  };
  const after = (day?: CalendarDay, period?: Period) =>
    day && period ? plusPeriod(day, period) : null;

  switch (kind) {
    case 'FILED': {
      const quote = court && planAt(before, court, on)?.quote;
      return { ...usual, fee: quote?.fee ?? null, interest: quote?.interest?.amount ?? null };
    }
    case 'SERVED': {
      const isAbroad = court?.venue !== venueOfAirline(claim.airline);
      return {
        ...usual,
        day: after(on, (isAbroad && rules?.answerFromAbroad) || rules?.answerWithin),
      };
    }
    case 'MORE_TIME':
      return { ...usual, day: after(courtCase?.servedOn, rules?.answerIfAcknowledged) };
    case 'WON': {
      const wait = court && rulesAt(court.venue).enforcement?.wait;
      return { ...usual, day: after(on, wait ?? USUAL_TIME_TO_PAY) };
    }
    case 'ENFORCEMENT':
      return { ...usual, fee: enforcementFee(before, on) };
    case 'DEFENDED':
    case 'JUDGMENT_ASKED':
    case 'MEDIATION':
    case 'HEARING':
    case 'LOST':
    case 'SET_ASIDE':
    case 'ENDED':
      return usual;
  }
}

export function enforcementFee(claim: Claim, day: CalendarDay): Fee | null {
  const venue = progressOf(claim).courtCase?.filing?.venue;
  if (!venue) return null;
  return feeFor(
    rulesAt(venue).enforcement?.fee,
    totalIn(currencyAt(venue), outstanding(claim)),
    day,
  );
}

/** A filing comes before the other steps of its case. */
export function daysOpenTo({ claim, kind, saved }: CourtStepSetting, today: CalendarDay) {
  const steps = movesOf(claim, 'COURT');
  const { troubleBeganOn } = termsOf(claim);
  if (kind !== 'FILED') {
    return {
      earliest: steps.find(({ step }) => step.kind === 'FILED')?.on ?? troubleBeganOn,
      latest: today,
    };
  }
  const place = steps.findIndex(({ id }) => id === saved?.id);
  const previous = place < 0 ? steps.at(-1) : steps[place - 1];
  const next = place < 0 ? undefined : steps[place + 1];
  return { earliest: previous?.on ?? troubleBeganOn, latest: next?.on ?? today };
}
