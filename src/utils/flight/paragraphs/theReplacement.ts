import { placesOf } from '../../directory/places';
import { present } from '../../present';
import { airlineAtFault, type Reroute, type Times } from '../rules/facts';
import { declinedOtherAirports, offerOf, wasFlown, type Replaceable } from '../rules/replacement';
import { secondTroubleThatPays } from '../rules/secondSum';
import type { FlightBrief } from './flightBrief';

/** What the airline offered in place of the flight, and what came of it. */
export function theReplacement(brief: FlightBrief, disruption: Replaceable): string[] {
  const { facts, t, count, context } = brief;
  const offer = offerOf(disruption);
  return present([
    offer === 'REFUSED' &&
      t('letters.facts.refusedToReroute', { airline: airlineAtFault(facts).name, count, context }),
    offer === 'NONE' && t('letters.facts.noReplacement'),
    ...(disruption.reroute ? itsTimes(brief, disruption, disruption.reroute) : []),
    itsAirports(brief, disruption),
    ...itsOwnTrouble(brief),
    Boolean(facts.stayedBehind) &&
      t('letters.facts.stayedBehind', { count: facts.stayedBehind, passengers: count }),
  ]);
}

function itsTimes(brief: FlightBrief, disruption: Replaceable, reroute: Reroute): string[] {
  const { facts, journey, words, t } = brief;
  const { departsEarlyMinutes, arrivesLateMinutes, departureTimes, arrivalTimes } = reroute;
  const gap = (minutes: number) => words.duration(Math.abs(minutes), 'long');
  const arrival = { city: words.city(journey.to), gap: gap(arrivesLateMinutes) };
  const sentences =
    `letters.facts.replacement.${wasFlown(disruption) ? 'taken' : 'offered'}` as const;
  const endsElsewhere = (disruption.replacementAirports?.to ?? facts.to) !== facts.to;
  const landedElsewhere = wasFlown(disruption) && endsElsewhere;
  // Nobody knows when a transfer that was never made would have ended.
  const arrivalIsAGuess = endsElsewhere && declinedOtherAirports(disruption);
  // Of a flight moved earlier, the passenger may have told us only the departure.
  const arrivalWasGiven =
    disruption.type !== 'CANCEL' ||
    disruption.form !== 'MOVED_EARLIER' ||
    arrivalTimes !== undefined ||
    arrivesLateMinutes !== -departsEarlyMinutes;
  const onTheArrival = [
    landedElsewhere && arrivesLateMinutes > 0
      ? t('letters.facts.replacement.withTransfer', arrival)
      : arrivalWasGiven && t(`${sentences}.${timing(arrivesLateMinutes)}`, arrival),
    arrivalTimes && t('letters.facts.replacement.arrivalTimes', clockTimes(brief, arrivalTimes)),
  ];
  return present([
    ...(arrivalIsAGuess ? [] : onTheArrival),
    departsEarlyMinutes > 0 &&
      t('letters.facts.replacement.leftEarly', { gap: gap(departsEarlyMinutes) }),
    departureTimes &&
      t('letters.facts.replacement.departureTimes', clockTimes(brief, departureTimes)),
  ]);
}

function timing(minutesLate: number): 'late' | 'early' | 'onTime' {
  if (minutesLate === 0) return 'onTime';
  return minutesLate > 0 ? 'late' : 'early';
}

function itsAirports({ words, t }: FlightBrief, disruption: Replaceable) {
  const { replacementAirports } = disruption;
  if (!replacementAirports) return null;
  const { from, to } = placesOf({ ...replacementAirports, via: [] });
  const sentence = declinedOtherAirports(disruption) ? 'declinedAirports' : 'airports';
  return t(`letters.facts.replacement.${sentence}`, {
    from: words.airport(from),
    to: words.airport(to),
  });
}

function itsOwnTrouble({ facts, rules, words, t }: FlightBrief): string[] {
  const secondTrouble = secondTroubleThatPays(facts, rules);
  if (!secondTrouble) return [];
  const { type, lateMinutes, reason } = secondTrouble;
  return present([
    t(`letters.facts.secondTrouble.${type}`, { gap: words.duration(lateMinutes, 'long') }),
    reason !== 'NONE' &&
      reason !== 'OTHER' &&
      t('letters.facts.secondTrouble.reason', { reason: t(`grounds.${reason}.phrase`) }),
  ]);
}

export function clockTimes({ words }: FlightBrief, { due, actual }: Times) {
  return {
    dueTime: due.time,
    dueDate: words.longDay(due.day),
    time: actual.time,
    date: words.longDay(actual.day),
  };
}
