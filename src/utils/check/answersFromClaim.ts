import type { CheckedFlight } from '../claims/claim';
import { legsOf } from '../directory/route';
import type { DeniedBoarding, FlightFacts, Reroute } from '../flight/rules/facts';
import { asTyped } from '../forms/readMoney';
import type { Language } from '../i18n/languages';
import { NO_ANSWERS, type Answers } from './answers';
import { gapOf } from './gap';
import { questionsFor } from './questions';

/** Fills in the wizard for editing a claim. */
export function answersFromClaim(
  { facts, flightNumber }: CheckedFlight,
  language: Language,
): Answers {
  const answers: Answers = {
    ...NO_ANSWERS,
    from: facts.from,
    to: facts.to,
    via: facts.via,
    oneBooking: facts.via.length > 0 ? true : null,
    leg: facts.disruptedLeg ?? null,
    airline: facts.airline,
    sameAirline: !facts.legAirlines,
    laterAirlines: facts.legAirlines?.slice(1) ?? [],
    flightNumber,
    flightDate: facts.flightDate,
    trouble: facts.disruption.type,
    reason: facts.reason,
    earlierFlightReason: facts.earlierFlightReason ?? 'NONE',
    passengers: facts.passengers,
    ...disruptionAnswers(facts, language),
  };
  // The facts hold "no replacement" both when none was offered and when we never asked.
  return questionsFor(answers).replacement ? answers : { ...answers, replacement: null };
}

function disruptionAnswers(facts: FlightFacts, language: Language): Partial<Answers> {
  const { disruption } = facts;
  switch (disruption.type) {
    case 'DELAY':
      return {
        travelled: disruption.travelled,
        delay: gapOf({ minutesLater: disruption.delayMinutes, times: disruption.arrivalTimes }),
        ...(disruption.divertedNearby && { trouble: 'DIVERTED', diversion: 'NEARBY' }),
      };
    case 'CANCEL': {
      const { form, noticeDays, toldOn = null, reroute } = disruption;
      const wasInTheAir = form === 'DIVERTED' || form === 'TURNED_BACK';
      return {
        movedEarlier: form === 'MOVED_EARLIER',
        notice: { byDate: toldOn !== null, days: String(noticeDays), toldOn },
        ...(wasInTheAir && { trouble: 'DIVERTED', diversion: form }),
        ...replacementAnswers(reroute),
      };
    }
    case 'DENIED':
      return {
        denial: denialOf(disruption),
        waived: disruption.waivedInWriting ?? null,
        ...replacementAnswers(disruption.reroute),
      };
    case 'DOWNGRADE': {
      const leg = legsOf(facts).findIndex(({ from }) => from === disruption.leg?.from);
      return { fare: asTyped(disruption.fare, language), leg: leg < 0 ? null : leg };
    }
  }
}

function denialOf(denied: DeniedBoarding): Answers['denial'] {
  if (denied.justified) return 'JUSTIFIED';
  if (denied.volunteered) return 'VOLUNTEERED';
  return denied.documentsWereValid ? 'DOCUMENTS_VALID' : 'BUMPED';
}

function replacementAnswers(reroute: Reroute | null): Partial<Answers> {
  if (!reroute) return { replacement: 'NONE' };
  const { departsEarlyMinutes, departureTimes, arrivesLateMinutes, arrivalTimes } = reroute;
  return {
    replacement: reroute.taken ? 'TAKEN' : 'DECLINED',
    leftEarlier: departsEarlyMinutes > 0 || departureTimes !== undefined,
    replacementDeparture: gapOf({ minutesLater: -departsEarlyMinutes, times: departureTimes }),
    replacementArrival: gapOf({ minutesLater: arrivesLateMinutes, times: arrivalTimes }),
  };
}
