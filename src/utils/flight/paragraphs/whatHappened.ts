import { legsOf, type Leg } from '../../directory/route';
import { paragraph, type TextBlock } from '../../documents/document';
import { present } from '../../present';
import { describeBooking } from '../../terms/journey';
import { describeDelay } from '../describeDelay';
import {
  gotThere,
  type Cancellation,
  type Delay,
  type DeniedBoarding,
  type Downgrade,
} from '../rules/facts';
import { endedInTheAir } from '../rules/replacement';
import { pricePaid } from '../rules/sums';
import type { FlightBrief } from './flightBrief';
import { clockTimes, theReplacement } from './theReplacement';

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
      return [...cancellation(brief, facts), ...theReplacement(brief, facts)];
    case 'DENIED':
      return [deniedBoarding(brief, facts), ...theReplacement(brief, facts)];
    case 'DOWNGRADE':
      return [downgrade(brief, facts)];
  }
}

function whoFlew(brief: FlightBrief): string[] {
  const { facts, verdict, t } = brief;
  const legs = legsOf(facts).map((leg, index) => {
    const values = {
      ...legNames(brief, leg),
      airline: (facts.legAirlines?.[index] ?? facts.airline).name,
    };
    if (index === facts.disruptedLeg) return t('letters.facts.disruptedLegAirline', values);
    return facts.legAirlines && t('letters.facts.legAirline', values);
  });
  return present([
    ...legs,
    verdict.answersForPartner &&
      facts.codeShare &&
      t('letters.facts.codeShare', { airline: verdict.airline.name }),
  ]);
}

function delay(brief: FlightBrief, facts: Delay): string[] {
  const { journey, rules, words, t, count, context } = brief;
  const city = words.city(journey.to);
  const length = describeDelay(words, facts.delayMinutes, 'long');
  const end = facts.madeOwnWay ? 'OWN_WAY' : (facts.endedWhen ?? rules.delay.endsWhen);
  const waitMinutes = facts.waitMinutes ?? 0;
  return present([
    facts.divertedNearby && t('letters.facts.divertedNearby'),
    facts.madeOwnWay && t('letters.facts.ownWay', { count, context }),
    gotThere(facts)
      ? t('letters.facts.arrivedLate', { city, delay: length, count, context })
      : t('letters.facts.gaveUp', { count, context }),
    facts.arrivalTimes &&
      t(`letters.facts.arrivalTimes.${end}`, clockTimes(brief, facts.arrivalTimes)),
    facts.retimed &&
      t('letters.facts.retimed', { gap: words.duration(facts.retimed.laterByMinutes, 'long') }),
    waitMinutes > 0 && t('letters.facts.waited', { wait: words.duration(waitMinutes, 'long') }),
  ]);
}

function cancellation({ words, t }: FlightBrief, facts: Cancellation): string[] {
  const { form, noticeDays, toldOn } = facts;
  const what = t(`letters.facts.cancelled.${form ?? 'CANCELLED'}`);
  if (endedInTheAir(facts)) return [what];
  if (noticeDays === 0) return [what, t('letters.facts.noNotice')];
  return [
    what,
    toldOn
      ? t('letters.facts.noticeOn', { date: words.longDay(toldOn), count: noticeDays })
      : t('letters.facts.notice', { count: noticeDays }),
  ];
}

function deniedBoarding({ t, count, context }: FlightBrief, facts: DeniedBoarding): string {
  if (facts.volunteered) return t('letters.facts.volunteered', { count, context });
  return facts.documentsWereValid
    ? t('letters.facts.deniedOverDocuments', { count, context })
    : t('letters.facts.denied', { count, context });
}

function downgrade(brief: FlightBrief, facts: Downgrade): string {
  const { words, t, count, context } = brief;
  return t('letters.facts.downgraded', {
    ...legNames(brief, facts.leg ?? brief.facts),
    fare: words.sums(pricePaid(facts)),
    count,
    context,
  });
}

function legNames({ journey, words }: FlightBrief, leg: Leg) {
  const nameOf = (iata: string) => {
    const place = [journey.from, ...journey.via, journey.to].find(stop => stop.iata === iata);
    return place ? words.airport(place) : iata;
  };
  return { from: nameOf(leg.from), to: nameOf(leg.to) };
}
