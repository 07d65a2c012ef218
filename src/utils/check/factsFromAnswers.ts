import { legsOf } from '../directory/route';
import { causeMatters } from '../flight/rules/causes';
import {
  LONGEST_DELAY_MINUTES,
  type Cancellation,
  type Delay,
  type Disruption,
  type FlightFacts,
  type Reroute,
} from '../flight/rules/facts';
import { answered } from '../forms/reading';
import { readMoney } from '../forms/readMoney';
import type { Language } from '../i18n/languages';
import type { Answers } from './answers';
import { readGap, type GapValue } from './gap';
import {
  delayEndsWhen,
  disruptionType,
  fareOf,
  gapSetting,
  questionsFor,
  readNotice,
  type GapName,
} from './questions';
import { isConnecting, routeToCheck, tripOf } from './trip';

/** Every step must have passed its schema. */
export function factsFromAnswers(answers: Answers, language: Language): FlightFacts {
  const reason = causeMatters(disruptionType(answers)) ? answered(answers.reason) : 'NONE';
  return {
    ...tripOf(answers),
    passengers: answers.passengers,
    reason,
    earlierFlightReason: reason === 'KNOCK_ON' ? answers.earlierFlightReason : undefined,
    disruption: disruptionOf(answers, language),
  };
}

function disruptionOf(answers: Answers, language: Language): Disruption {
  const type = disruptionType(answers);
  switch (type) {
    case 'DELAY':
      return delayOf(answers);
    case 'CANCEL':
      return cancellationOf(answers);
    case 'DENIED':
      return {
        type,
        volunteered: answers.denial === 'VOLUNTEERED',
        justified: answers.denial === 'JUSTIFIED',
        documentsWereValid: answers.denial === 'DOCUMENTS_VALID',
        waivedInWriting: questionsFor(answers).waived ? answered(answers.waived) : undefined,
        reroute: rerouteOf(answers),
      };
    case 'DOWNGRADE':
      return {
        type,
        fare: answered(readMoney(fareOf(answers), language).value),
        leg: isConnecting(answers)
          ? legsOf(routeToCheck(answers))[answered(answers.leg)]
          : undefined,
      };
  }
}

function delayOf(answers: Answers): Delay {
  const { minutesLater, times } = gapIfAsked(answers, 'delay');
  const divertedNearby = answers.trouble === 'DIVERTED';
  return {
    type: 'DELAY',
    delayMinutes: Math.min(minutesLater, LONGEST_DELAY_MINUTES),
    travelled: divertedNearby || answers.travelled,
    arrivalTimes: times,
    endedWhen: delayEndsWhen(answers),
    divertedNearby,
  };
}

function cancellationOf(answers: Answers): Cancellation {
  const reroute = rerouteOf(answers);
  if (answers.trouble === 'DIVERTED') {
    const form = answers.diversion === 'TURNED_BACK' ? 'TURNED_BACK' : 'DIVERTED';
    return { type: 'CANCEL', noticeDays: 0, reroute, form };
  }
  return {
    type: 'CANCEL',
    noticeDays: answered(readNotice(answers).value),
    toldOn: answers.notice.byDate ? answered(answers.notice.toldOn) : undefined,
    form: answers.movedEarlier ? 'MOVED_EARLIER' : undefined,
    reroute,
  };
}

function rerouteOf(answers: Answers): Reroute | null {
  if (!questionsFor(answers).replacementArrival) return null;
  const departure = gapIfAsked(answers, 'replacementDeparture');
  const arrival = gapIfAsked(answers, 'replacementArrival');
  return {
    departsEarlyMinutes: Math.abs(departure.minutesLater),
    arrivesLateMinutes: arrival.minutesLater,
    taken: answers.replacement === 'TAKEN',
    departureTimes: departure.times,
    arrivalTimes: arrival.times,
  };
}

function gapIfAsked(answers: Answers, name: GapName): GapValue {
  if (!questionsFor(answers)[name]) return { minutesLater: 0 };
  return answered(readGap(answers[name], gapSetting(answers, name)).value);
}
