import { daysBetween } from '../calendar/days';
import { airportOf } from '../directory/airports';
import type { Problem } from '../forms/problems';
import { answered, type Reading } from '../forms/reading';
import { wholeNumber } from '../forms/text';
import type { TypedMoney } from '../forms/readMoney';
import type { Delay, Disruption } from '../flight/rules/facts';
import { endsOf } from '../directory/route';
import { BAND_ENDS_KM } from '../flight/rules/ruleSets';
import type { Answers } from './answers';
import type { GapSetting } from './gap';
import { isConnecting, legMatters, routeToCheck, rulesInPlay, tripOf } from './trip';

/** How the law classes what went wrong. A diversion is a delay or a cancellation. */
export function disruptionType({ trouble, diversion }: Answers): Disruption['type'] {
  if (trouble !== 'DIVERTED') return trouble;
  return diversion === 'NEARBY' ? 'DELAY' : 'CANCEL';
}

/** Which of the fourth step's questions can change the answer. The others are not asked. */
export function questionsFor(answers: Answers) {
  const { trouble, diversion, denial } = answers;
  const ruleSets = rulesInPlay(tripOf(answers));
  const wasMovedEarlier = trouble === 'CANCEL' && answers.movedEarlier;

  const noticeDays = readNotice(answers).value ?? 0;
  const isShortNotice =
    trouble === 'CANCEL' && ruleSets.some(rules => noticeDays < rules.notice.enoughDays);

  const waived =
    trouble === 'DENIED' &&
    denial === 'VOLUNTEERED' &&
    ruleSets.some(rules => rules.volunteers.keepTheSum);
  const wasTurnedAway =
    trouble === 'DENIED' && (denial === 'BUMPED' || denial === 'DOCUMENTS_VALID');
  const neverArrived = trouble === 'DIVERTED' && diversion !== null && diversion !== 'NEARBY';

  const keptTheSum = waived && answers.waived === false;
  const replacement =
    ruleSets.length > 0 && (isShortNotice || wasTurnedAway || neverArrived || keptTheSum);
  const wasOffered = answers.replacement === 'TAKEN' || answers.replacement === 'DECLINED';

  return {
    diversion: trouble === 'DIVERTED',
    travelled: trouble === 'DELAY',
    delay: trouble === 'DELAY' ? answers.travelled : disruptionType(answers) === 'DELAY',
    notice: trouble === 'CANCEL',
    denial: trouble === 'DENIED',
    waived,
    replacement,
    /** The moved flight is its own replacement, so "none" is not an answer. */
    wasMovedEarlier,
    leftEarlier: isShortNotice && wasOffered && !wasMovedEarlier,
    replacementDeparture: isShortNotice && wasOffered && (wasMovedEarlier || answers.leftEarlier),
    replacementArrival: replacement && wasOffered,
    downgradedLeg: trouble === 'DOWNGRADE' && isConnecting(answers) && !legMatters(answers),
    fare: trouble === 'DOWNGRADE',
  };
}
export type Questions = ReturnType<typeof questionsFor>;

/** Where two laws differ we ask for the earlier moment, which overstates the delay under neither. */
export function delayEndsWhen(answers: Answers): NonNullable<Delay['endedWhen']> {
  if (answers.trouble === 'DIVERTED') return 'TRANSFER';
  const byParking = rulesInPlay(tripOf(answers)).some(rules => rules.delay.endsWhen === 'PARKED');
  return byParking ? 'PARKED' : 'DOORS_OPEN';
}

/** Until the passenger chooses, the fare is in the currency of the law that applies. */
export function fareOf(answers: Answers): TypedMoney {
  const currency = rulesInPlay(tripOf(answers))[0]?.sums.currency ?? 'EUR';
  return answers.fare ?? { text: '', currency };
}

export type GapName = 'delay' | 'replacementDeparture' | 'replacementArrival';

export function gapSetting(answers: Answers, name: GapName): GapSetting {
  const { from, via, to } = routeToCheck(answers);
  const flightDate = answered(answers.flightDate);
  const isLong = via.length > 0 || endsOf({ from, to }).distanceKm > BAND_ENDS_KM.B2;
  const journey = isLong ? 'LONG' : 'SHORT';
  switch (name) {
    case 'delay':
      return { flightDate, journey, timeZone: airportOf(to).timeZone, only: 'LATER' };
    case 'replacementDeparture':
      return { flightDate, timeZone: airportOf(from).timeZone, only: 'EARLIER' };
    case 'replacementArrival':
      return { flightDate, journey, timeZone: airportOf(to).timeZone };
  }
}

export function readNotice({ notice, flightDate }: Answers): Reading<number, Problem> {
  if (!notice.byDate) {
    const days = wholeNumber(notice.days);
    return days === undefined ? { problem: 'noticeMissing' } : { value: days };
  }
  if (!notice.toldOn) return { problem: 'toldOnMissing' };
  const days = daysBetween(notice.toldOn, answered(flightDate));
  return days < 0 ? { problem: 'toldAfterFlight' } : { value: days };
}

/** At exactly one or two weeks, hearing later in the day than the flight was due falls short. */
export function noticeTurnsOnTheHour(answers: Answers, days: number): boolean {
  return rulesInPlay(tripOf(answers)).some(({ notice }) => {
    const limits = [notice.enoughDays, ...notice.tiers.map(tier => tier.fromDays)];
    return notice.runsToTheHour && days > 0 && limits.includes(days);
  });
}
