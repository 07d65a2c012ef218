import { legsOf, stopsOf, type Leg } from '../directory/route';
import { causeMatters } from '../flight/rules/causes';
import {
  LONGEST_DELAY_MINUTES,
  type Cancellation,
  type Delay,
  type Disruption,
  type Downgrade,
  type FlightFacts,
  type Reroute,
} from '../flight/rules/facts';
import { ENOUGH_NOTICE_DAYS } from '../flight/rules/ruleSets';
import { answered } from '../forms/reading';
import { readMiles } from '../forms/readMiles';
import { readMoney } from '../forms/readMoney';
import type { Language } from '../i18n/languages';
import { moneyOf } from '../money/money';
import type { Answers } from './answers';
import { minutesLater, onlyWhatIsAsked } from './questions';
import { delayEndsWhen, fareOf, readGapNamed, readNotice } from './readings';
import { disruptionType, tripOf } from './trip';

/** Every step must have passed its schema. */
export function factsFromAnswers(form: Answers, language: Language): FlightFacts {
  const answers = onlyWhatIsAsked(form);
  const reason = causeMatters(disruptionType(answers)) ? answered(answers.reason) : 'NONE';
  return {
    ...tripOf(answers),
    codeShare: answers.codeShare ?? undefined,
    passengers: answers.passengers,
    stayedBehind: answers.stayedBehind || undefined,
    packageHoliday: answers.packageHoliday || undefined,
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
        waivedInWriting: answers.waived ?? undefined,
        ...replacementOf(answers),
      };
    case 'DOWNGRADE':
      return downgradeOf(answers, language);
  }
}

function delayOf(answers: Answers): Delay {
  const delay = readGapNamed(answers, 'delay').value;
  const retimedBy = readGapNamed(answers, 'retimedBy').value;
  return {
    type: 'DELAY',
    delayMinutes: Math.min(delay?.minutesLater ?? 0, LONGEST_DELAY_MINUTES),
    travelled: answers.travelled === 'FLEW',
    madeOwnWay: answers.travelled === 'OWN_WAY' || undefined,
    retimed: retimedBy && {
      laterByMinutes: retimedBy.minutesLater,
      noticeDays: answered(readNotice(answers).value),
    },
    arrivalTimes: delay?.times,
    endedWhen: delayEndsWhen(answers),
    divertedNearby: answers.trouble === 'DIVERTED',
  };
}

function cancellationOf(answers: Answers): Cancellation {
  const { change, notice } = answers;
  if (answers.trouble === 'DIVERTED') {
    const form = answers.diversion === 'TURNED_BACK' ? 'TURNED_BACK' : 'DIVERTED';
    return { type: 'CANCEL', noticeDays: 0, form, ...replacementOf(answers) };
  }
  return {
    type: 'CANCEL',
    noticeDays: answered(readNotice(answers).value),
    toldOn: notice.byDate ? answered(notice.toldOn) : undefined,
    form: change === 'CANCELLED' ? undefined : change,
    wish: answers.isAhead ? (answers.wish ?? 'ARRANGED') : undefined,
    ...replacementOf(answers),
  };
}

function replacementOf(answers: Answers) {
  const { replacement, secondTrouble } = answers;
  const reroute = rerouteOf(answers);
  const hadLongNotice = (readNotice(answers).value ?? 0) >= ENOUGH_NOTICE_DAYS;
  const rerouteTellsIt = reroute !== null || (replacement === 'NONE' && !hadLongNotice);
  return {
    reroute,
    offer: rerouteTellsIt ? undefined : (replacement ?? undefined),
    replacementAirports: otherAirportsOf(answers),
    secondTrouble:
      secondTrouble && secondTrouble !== 'NONE'
        ? {
            type: secondTrouble,
            lateMinutes: minutesLater(answers, 'secondDelay'),
            sameAirline: answered(answers.secondSameAirline),
            reason: answers.secondReason ?? 'NONE',
          }
        : undefined,
  };
}

/** When a later flight fails, the airline may replace the whole journey, from its first airport. */
function otherAirportsOf(answers: Answers): Leg | undefined {
  const { replacementFrom: from, replacementTo: to } = answers;
  if (!from || !to) return undefined;
  const trip = tripOf(answers);
  const bookedStarts = stopsOf(trip).slice(0, (trip.disruptedLeg ?? 0) + 1);
  return bookedStarts.includes(from) && to === trip.to ? undefined : { from, to };
}

/** Of a flight that was only moved earlier, the arrival moves with the departure. */
function rerouteOf(answers: Answers): Reroute | null {
  const departure = readGapNamed(answers, 'replacementDeparture').value;
  const arrival = readGapNamed(answers, 'replacementArrival').value;
  const arrivesLateMinutes = (arrival ?? departure)?.minutesLater;
  if (arrivesLateMinutes === undefined) return null;
  return {
    departsEarlyMinutes: Math.abs(departure?.minutesLater ?? 0),
    arrivesLateMinutes,
    taken: answers.replacement === 'TAKEN',
    departureTimes: departure?.times,
    arrivalTimes: arrival?.times,
  };
}

function downgradeOf(answers: Answers, language: Language): Downgrade {
  const trip = tripOf(answers);
  const fare = fareOf(answers);
  return {
    type: 'DOWNGRADE',
    fare: readMoney(fare, language).value ?? moneyOf(0, fare.currency),
    miles: readMiles(answers.miles).value,
    leg: trip.disruptedLeg === undefined ? undefined : legsOf(trip)[trip.disruptedLeg],
  };
}
