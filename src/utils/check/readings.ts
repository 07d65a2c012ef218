import { daysBetween } from '../calendar/days';
import { airportOf, type Airport } from '../directory/airports';
import { endsOf } from '../directory/route';
import type { Delay, Trip } from '../flight/rules/facts';
import { stretchToReplace } from '../flight/rules/replacement';
import { BAND_ENDS_KM } from '../flight/rules/ruleSets';
import type { Problem } from '../forms/problems';
import { answered, type Reading } from '../forms/reading';
import type { TypedMoney } from '../forms/readMoney';
import { wholeNumber } from '../forms/text';
import type { Answers } from './answers';
import { readGap, type GapSetting, type GapValue } from './gap';
import type { GapName } from './story';
import { rulesInPlay, tripOf } from './trip';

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

/** The airport whose clocks show the times of this gap. */
export function gapAirport(answers: Answers, name: GapName): Airport {
  const { from, to } = stretchToReplace(tripOf(answers));
  return airportOf(name === 'replacementDeparture' ? from : to);
}

export function gapSetting(answers: Answers, name: GapName): GapSetting {
  const trip = tripOf(answers);
  const place = { flightDate: trip.flightDate, timeZone: gapAirport(answers, name).timeZone };
  if (name === 'replacementDeparture') {
    return { ...place, journey: trip.disruptedLeg ? 'LONG' : undefined, only: 'EARLIER' };
  }
  const mayBeEarlier =
    name === 'replacementArrival' &&
    answers.trouble !== 'DIVERTED' &&
    answers.change !== 'MOVED_LATER';
  return { ...place, journey: journeyLength(trip), only: mayBeEarlier ? undefined : 'LATER' };
}

export function journeyLength(trip: Trip): GapSetting['journey'] {
  return trip.via.length > 0 || endsOf(trip).distanceKm > BAND_ENDS_KM.B2 ? 'LONG' : 'SHORT';
}

export function readGapNamed(answers: Answers, name: GapName): Reading<GapValue, Problem> {
  return readGap(answers[name], gapSetting(answers, name));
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
  if (answers.trouble !== 'CANCEL') return false;
  return rulesInPlay(tripOf(answers)).some(({ notice }) => {
    const limits = [notice.enoughDays, ...notice.tiers.map(tier => tier.fromDays)];
    return notice.runsToTheHour && days > 0 && limits.includes(days);
  });
}
