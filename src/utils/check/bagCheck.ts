import { NO_BAG_ANSWERS } from '../baggage/questions/bagAnswers';
import { bagAnswersFrom, bagFactsFrom } from '../baggage/questions/bagFacts';
import { lastAirline, type BaggageFacts } from '../baggage/rules/facts';
import type { CalendarDay } from '../calendar/days';
import type { Claim } from '../claims/claim';
import type { Trip } from '../flight/rules/facts';
import type { Language } from '../i18n/languages';
import type { Answers } from './answers';
import { answersAboutTrip, answersFromClaim } from './answersFromClaim';
import { withOperator } from './operator';
import { tripOf } from './trip';

/** The wizard for a bag on this trip. The last airline answers for it, so its flight is the one chosen. */
export function answersForBag(
  trip: Trip & { passengers: number },
  flightNumber: string,
  bag = NO_BAG_ANSWERS,
): Answers {
  const disruptedLeg = trip.via.length > 0 ? trip.via.length : undefined;
  return {
    ...withOperator(answersAboutTrip({ ...trip, disruptedLeg }, flightNumber), lastAirline(trip)),
    ...bag,
    isAboutBag: true,
    passengers: trip.passengers,
  };
}

/** The wizard for editing any kind of claim. */
export function answersToEdit(
  { matter, journey: { flightNumber } }: Claim,
  language: Language,
  today: CalendarDay,
): Answers {
  return matter.kind === 'BAGGAGE'
    ? answersForBag(matter.facts, flightNumber, bagAnswersFrom(matter.facts))
    : answersFromClaim({ facts: matter.facts, flightNumber }, language, today);
}

/** Every step must have passed its schema. */
export function bagFromAnswers(answers: Answers): BaggageFacts {
  return bagFactsFrom(answers, tripOf(answers), answers.passengers);
}
