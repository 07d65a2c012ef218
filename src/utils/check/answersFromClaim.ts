import type { CalendarDay } from '../calendar/days';
import { legsOf } from '../directory/route';
import { causeMatters } from '../flight/rules/causes';
import {
  airlineAtFault,
  type Delay,
  type DeniedBoarding,
  type Downgrade,
  type FlightFacts,
  type Reroute,
  type Trip,
} from '../flight/rules/facts';
import { offerOf, type Replaceable } from '../flight/rules/replacement';
import { asTyped } from '../forms/readMoney';
import type { Language } from '../i18n/languages';
import { NO_ANSWERS, type Answers } from './answers';
import { gapOf } from './gap';
import { withOperator } from './operator';
import { onlyWhatIsAsked } from './questions';
import { NO_STORY } from './story';

/** Fills in the wizard for editing a claim. */
export function answersFromClaim(
  { facts, flightNumber }: { facts: FlightFacts; flightNumber: string },
  language: Language,
  today: CalendarDay,
): Answers {
  const isAhead = facts.flightDate > today;
  const answers: Answers = {
    ...answersAboutTrip(facts, flightNumber),
    isAhead: isAhead || null,
    trouble: facts.disruption.type,
    troubleLeg: facts.disruptedLeg ?? null,
    codeShare: facts.codeShare ?? null,
    stayedBehind: facts.stayedBehind ?? 0,
    reason: causeMatters(facts.disruption.type) ? facts.reason : null,
    earlierFlightReason: facts.earlierFlightReason ?? 'NONE',
    passengers: facts.passengers,
    packageHoliday: facts.packageHoliday ?? false,
    ...disruptionAnswers(facts, language, isAhead),
  };
  return onlyWhatIsAsked(withOperator(answers, airlineAtFault(facts)));
}

/** The first two steps, but for who flew. */
export function answersAboutTrip(trip: Trip, flightNumber: string): Answers {
  return {
    ...NO_ANSWERS,
    from: trip.from,
    to: trip.to,
    via: trip.via,
    oneBooking: trip.via.length > 0 ? true : null,
    leg: trip.disruptedLeg ?? null,
    airline: trip.airline,
    sameAirline: trip.via.length > 0 ? !trip.legAirlines : null,
    laterAirlines: trip.legAirlines?.slice(1) ?? [],
    flightNumber,
    flightDate: trip.flightDate,
  };
}

function disruptionAnswers(
  facts: FlightFacts,
  language: Language,
  isAhead: boolean,
): Partial<Answers> {
  const { disruption } = facts;
  switch (disruption.type) {
    case 'DELAY':
      return delayAnswers(disruption);
    case 'CANCEL': {
      const { form, noticeDays, toldOn = null, wish = null } = disruption;
      const wasInTheAir = form === 'DIVERTED' || form === 'TURNED_BACK';
      // How things stood before the day says nothing of how they turned out.
      const isOutOfDate = wish !== null && !isAhead;
      return {
        notice: { byDate: toldOn !== null, days: String(noticeDays), toldOn },
        ...(wasInTheAir
          ? { trouble: 'DIVERTED', diversion: form }
          : { change: form ?? 'CANCELLED' }),
        ...(!isOutOfDate && { ...replacementAnswers(disruption), wish }),
        ...(isOutOfDate && wish !== 'REFUND' && { packageHoliday: null }),
      };
    }
    case 'DENIED':
      return {
        denial: denialOf(disruption),
        waived: disruption.waivedInWriting ?? null,
        ...replacementAnswers(disruption),
      };
    case 'DOWNGRADE': {
      const leg = legsOf(facts).findIndex(({ from }) => from === disruption.leg?.from);
      return { ...fareAnswers(disruption, language), ...(leg >= 0 && { leg, troubleLeg: leg }) };
    }
  }
}

function delayAnswers(delay: Delay): Partial<Answers> {
  const { retimed } = delay;
  const otherwise = delay.madeOwnWay ? 'OWN_WAY' : 'GAVE_UP';
  return {
    travelled: delay.travelled ? 'FLEW' : otherwise,
    delay: gapOf({ minutesLater: delay.delayMinutes, times: delay.arrivalTimes }),
    retimed: retimed !== undefined,
    ...(retimed && {
      retimedBy: gapOf({ minutesLater: retimed.laterByMinutes }),
      notice: { ...NO_STORY.notice, days: String(retimed.noticeDays) },
    }),
    ...(delay.divertedNearby && { trouble: 'DIVERTED', diversion: 'NEARBY' }),
  };
}

function denialOf(denied: DeniedBoarding): Answers['denial'] {
  if (denied.justified) return 'JUSTIFIED';
  if (denied.volunteered) return 'VOLUNTEERED';
  return denied.documentsWereValid ? 'DOCUMENTS_VALID' : 'BUMPED';
}

function replacementAnswers(disruption: Replaceable): Partial<Answers> {
  const { reroute, replacementAirports, secondTrouble } = disruption;
  return {
    replacement: offerOf(disruption) ?? null,
    ...(reroute && timesAnswers(reroute)),
    sameAirports: !replacementAirports,
    replacementFrom: replacementAirports?.from ?? null,
    replacementTo: replacementAirports?.to ?? null,
    secondTrouble: secondTrouble?.type ?? 'NONE',
    ...(secondTrouble && {
      secondDelay: gapOf({ minutesLater: secondTrouble.lateMinutes }),
      secondSameAirline: secondTrouble.sameAirline,
      secondReason: secondTrouble.reason,
    }),
  };
}

function timesAnswers(reroute: Reroute): Partial<Answers> {
  const { departsEarlyMinutes, departureTimes, arrivesLateMinutes, arrivalTimes } = reroute;
  return {
    leftEarlier: departsEarlyMinutes > 0 || departureTimes !== undefined,
    replacementDeparture: gapOf({ minutesLater: -departsEarlyMinutes, times: departureTimes }),
    replacementArrival: gapOf({ minutesLater: arrivesLateMinutes, times: arrivalTimes }),
  };
}

function fareAnswers({ fare, miles }: Downgrade, language: Language): Partial<Answers> {
  const withMiles = fare.minorUnits > 0 ? 'BOTH' : 'MILES';
  return {
    paidWith: miles ? withMiles : 'MONEY',
    miles: String(miles ?? ''),
    fare: asTyped(fare, language),
  };
}
