import * as v from 'valibot';
import { bagAnswersSchema, NO_BAG_ANSWERS } from '../baggage/questions/bagAnswers';
import { calendarDaySchema, daysBetween, type CalendarDay } from '../calendar/days';
import { carrierSchema } from '../directory/carrier';
import { REASONS } from '../terms/grounds';
import { movedByDays } from './gap';
import { passSchema } from './passes';
import { airportAnswerSchema, GAP_NAMES, NO_STORY, storySchema, type Story } from './story';

export const STEPS = ['route', 'flight', 'trouble', 'details', 'reason'] as const;
export type Step = (typeof STEPS)[number];

export const MOST_CONNECTIONS = 3;

export const TROUBLES = ['DELAY', 'CANCEL', 'DENIED', 'DIVERTED', 'DOWNGRADE'] as const;

/** The wizard's form. Null is a question that the passenger has not answered. */
export const answersSchema = v.object({
  step: v.picklist(STEPS),

  from: v.nullable(airportAnswerSchema),
  to: v.nullable(airportAnswerSchema),
  via: v.array(airportAnswerSchema),
  isAddingConnection: v.boolean(),
  oneBooking: v.nullable(v.boolean()),
  /** The flight that went wrong, counted from zero. */
  leg: v.nullable(v.number()),

  /** As the passenger knows it, which may be a brand. `operatorOf` gives the company. */
  airline: v.nullable(carrierSchema),
  sameAirline: v.nullable(v.boolean()),
  /** The airlines of the second flight onwards. */
  laterAirlines: v.array(v.nullable(carrierSchema)),
  flightNumber: v.string(),
  /** Who flew, with the airline and flight code that raised the question. It lapses with either. */
  operator: v.nullable(
    v.object({ company: carrierSchema, airline: v.string(), code: v.nullable(v.string()) }),
  ),
  flightDate: v.nullable(calendarDaySchema),
  /** Whether a flight that is still to come has already been cancelled or moved. */
  isAhead: v.nullable(v.boolean()),

  trouble: v.picklist(TROUBLES),
  ...storySchema.entries,
  /** When true, the last two steps ask about the bag, and `trouble` counts for nothing. */
  isAboutBag: v.boolean(),
  ...bagAnswersSchema.entries,

  reason: v.nullable(v.picklist(REASONS)),
  earlierFlightReason: v.picklist(REASONS),
  passengers: v.number(),
  packageHoliday: v.nullable(v.boolean()),
  passes: v.array(passSchema),
});
export type Answers = v.InferOutput<typeof answersSchema>;

export const NO_ANSWERS: Answers = {
  step: 'route',
  from: null,
  to: null,
  via: [],
  isAddingConnection: false,
  oneBooking: null,
  leg: null,
  airline: null,
  sameAirline: null,
  laterAirlines: [],
  flightNumber: '',
  operator: null,
  flightDate: null,
  isAhead: null,
  trouble: 'DELAY',
  ...NO_STORY,
  isAboutBag: false,
  ...NO_BAG_ANSWERS,
  reason: null,
  earlierFlightReason: 'NONE',
  passengers: 1,
  packageHoliday: null,
  passes: [],
};

/** Clock times belong to the flight, so their days move with it. */
export function withFlightDate(answers: Answers, flightDate: CalendarDay): Answers {
  if (flightDate === answers.flightDate) return answers;
  const days = daysBetween(answers.flightDate ?? flightDate, flightDate);
  const gaps = GAP_NAMES.map(name => [name, movedByDays(answers[name], days)]);
  return { ...answers, ...Object.fromEntries(gaps), flightDate, isAhead: null };
}

/** What was said about one kind of trouble is no answer about another. */
export function withTrouble(answers: Answers, trouble: Answers['trouble']): Answers {
  return { ...answers, ...(trouble !== answers.trouble && NO_STORY), trouble, isAboutBag: false };
}

/** The same goes for the kinds of cancellation, diversion and denied boarding. */
export function withChoice<Name extends keyof Story>(
  answers: Answers,
  name: Name,
  choice: Story[Name],
): Answers {
  const { notice, troubleLeg } = answers;
  const isAnotherKind =
    ['change', 'diversion', 'denial'].includes(name) && choice !== answers[name];
  return { ...answers, ...(isAnotherKind && { ...NO_STORY, notice, troubleLeg }), [name]: choice };
}
