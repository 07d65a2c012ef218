import { legsOf, type Leg } from '../../directory/route';
import { paragraph, type TextBlock } from '../../documents/document';
import { present } from '../../present';
import { describeBooking } from '../../terms/journey';
import { describeDelay } from '../describeDelay';
import type {
  Cancellation,
  Delay,
  DeniedBoarding,
  Downgrade,
  Reroute,
  Times,
} from '../rules/facts';
import type { FlightBrief } from './flightBrief';

/** The booking and what went wrong, using only what the passenger told us. */
export function whatHappened(brief: FlightBrief): TextBlock[] {
  return paragraph(describeBooking(brief), ...whoFlew(brief), ...whatWentWrong(brief));
}

export function whatWentWrong(brief: FlightBrief): string[] {
  const { disruption: facts } = brief.facts;
  switch (facts.type) {
    case 'DELAY':
      return delay(brief, facts);
    case 'CANCEL':
      return [...cancellation(brief, facts), ...replacement(brief, facts.reroute)];
    case 'DENIED':
      return [deniedBoarding(brief, facts), ...replacement(brief, facts.reroute)];
    case 'DOWNGRADE':
      return [downgrade(brief, facts)];
  }
}

function whoFlew(brief: FlightBrief): string[] {
  const { facts } = brief;
  return legsOf(facts).flatMap((leg, index) => {
    const airline = facts.legAirlines?.[index]?.name;
    if (!airline) return [];
    const sentence = index === facts.disruptedLeg ? 'disruptedLegAirline' : 'legAirline';
    return brief.t(`letters.facts.${sentence}`, { ...legNames(brief, leg), airline });
  });
}

function delay(brief: FlightBrief, facts: Delay): string[] {
  const { journey, rules, words, t, count } = brief;
  const city = words.city(journey.to);
  const length = describeDelay(words, facts.delayMinutes, 'long');
  const end = facts.endedWhen ?? rules.delay.endsWhen;
  const waitMinutes = facts.waitMinutes ?? 0;
  return present([
    facts.divertedNearby && t('letters.facts.divertedNearby'),
    facts.travelled
      ? t('letters.facts.arrivedLate', { city, delay: length, count })
      : t('letters.facts.gaveUp', { count }),
    facts.arrivalTimes &&
      t(`letters.facts.arrivalTimes.${end}`, clockTimes(brief, facts.arrivalTimes)),
    waitMinutes > 0 && t('letters.facts.waited', { wait: words.duration(waitMinutes, 'long') }),
  ]);
}

function cancellation({ words, t }: FlightBrief, facts: Cancellation): string[] {
  const { form, noticeDays, toldOn } = facts;
  const what = t(`letters.facts.cancelled.${form ?? 'CANCELLED'}`);
  if (form === 'DIVERTED' || form === 'TURNED_BACK') return [what];
  if (noticeDays === 0) return [what, t('letters.facts.noNotice')];
  return [
    what,
    toldOn
      ? t('letters.facts.noticeOn', { date: words.longDay(toldOn), count: noticeDays })
      : t('letters.facts.notice', { count: noticeDays }),
  ];
}

function deniedBoarding({ t, count }: FlightBrief, facts: DeniedBoarding): string {
  if (facts.volunteered) return t('letters.facts.volunteered', { count });
  return facts.documentsWereValid
    ? t('letters.facts.deniedOverDocuments', { count })
    : t('letters.facts.denied', { count });
}

function replacement(brief: FlightBrief, reroute: Reroute | null): string[] {
  const { verdict, journey, words, t } = brief;
  // Where no fixed sum can be due, the wizard does not ask about a replacement.
  if (!reroute) return verdict.eligible ? [t('letters.facts.noReplacement')] : [];

  const { departsEarlyMinutes, arrivesLateMinutes, departureTimes, arrivalTimes } = reroute;
  const sentences = `letters.facts.replacement.${reroute.taken ? 'taken' : 'offered'}` as const;
  const city = words.city(journey.to);
  const gap = (minutes: number) => words.duration(Math.abs(minutes), 'long');
  return present([
    t(`${sentences}.${timing(arrivesLateMinutes)}`, { city, gap: gap(arrivesLateMinutes) }),
    arrivalTimes && t('letters.facts.replacement.arrivalTimes', clockTimes(brief, arrivalTimes)),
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

function downgrade(brief: FlightBrief, facts: Downgrade): string {
  const { words, t, count } = brief;
  return t('letters.facts.downgraded', {
    ...legNames(brief, facts.leg ?? brief.facts),
    fare: words.money(facts.fare),
    count,
  });
}

function legNames({ journey, words }: FlightBrief, leg: Leg) {
  const nameOf = (iata: string) => {
    const place = [journey.from, ...journey.via, journey.to].find(stop => stop.iata === iata);
    return place ? words.airport(place) : iata;
  };
  return { from: nameOf(leg.from), to: nameOf(leg.to) };
}

function clockTimes({ words }: FlightBrief, { due, actual }: Times) {
  return {
    dueTime: due.time,
    dueDate: words.longDay(due.day),
    time: actual.time,
    date: words.longDay(actual.day),
  };
}
