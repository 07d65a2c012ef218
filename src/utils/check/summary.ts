import { plusDays } from '../calendar/days';
import { airportOf } from '../directory/airports';
import { stopsOf } from '../directory/route';
import { causeMatters } from '../flight/rules/causes';
import type { FlightFacts, Trip } from '../flight/rules/facts';
import { isStillToCome } from '../flight/rules/replacement';
import { answered } from '../forms/reading';
import { readMiles } from '../forms/readMiles';
import { readMoney } from '../forms/readMoney';
import { Words } from '../i18n/words';
import { present } from '../present';
import type { Answers, Step } from './answers';
import { answersFromClaim } from './answersFromClaim';
import {
  mayWantARefund,
  minutesLater,
  partyMayHaveSplit,
  questionsFor,
  type Question,
} from './questions';
import { fareOf, gapSetting, readNotice } from './readings';
import { disruptionType } from './trip';
import { choicesOf, isChoice, wordingOf } from './wording';

/** Where in the wizard an answer is given. */
export type Spot = { step: Step; question?: Question };

export type Answered = Spot & { label: string; answer: string };

/** Every answer that a result rests on, in the wizard's order. */
export function summaryOf(facts: FlightFacts, flightNumber: string, words: Words): Answered[] {
  const { t, language } = words;
  const answeredBy = plusDays(facts.flightDate, isStillToCome(facts.disruption) ? -1 : 0);
  const answers = answersFromClaim({ facts, flightNumber }, language, answeredBy);
  return [
    ...tripSummary(facts, flightNumber, words),
    {
      step: 'trouble',
      label: t('check.trouble.title'),
      answer: t(`check.trouble.${answers.trouble}.label`),
    },
    ...questionsFor(answers).map(question => describeAnswer(question, answers, words)),
    ...lastStepAnswers(answers, words).map(one => ({ ...one, step: 'reason' as const })),
  ];
}

/** The answers of the first two steps. */
export function tripSummary(trip: Trip, flightNumber: string, words: Words): Answered[] {
  const { t } = words;
  const stops = stopsOf(trip).map(iata => words.airport(airportOf(iata)));
  const airlines = (trip.legAirlines ?? [trip.airline]).map(({ name }) => name);
  return [
    { step: 'route', label: t('check.summary.route'), answer: stops.join(' – ') },
    { step: 'flight', label: t('check.summary.operator'), answer: words.list(airlines) },
    {
      step: 'flight',
      label: t('check.summary.flight'),
      answer: `${flightNumber} · ${words.day(trip.flightDate)}`,
    },
  ];
}

/** The question must have a usable answer. */
export function describeAnswer(question: Question, answers: Answers, words: Words): Answered {
  const { label } = wordingOf(question, answers, words);
  return { step: 'details', question, label, answer: answerTo(question, answers, words) };
}

function answerTo(question: Question, answers: Answers, words: Words): string {
  if (isChoice(question)) {
    const choices = choicesOf(question, answers, words);
    return answered(choices.find(({ value }) => value === answers[question])).label;
  }
  switch (question) {
    case 'notice':
      return answers.notice.byDate
        ? words.day(answered(answers.notice.toldOn))
        : words.number(answered(readNotice(answers).value));
    case 'miles':
      return words.number(answered(readMiles(answers.miles).value));
    case 'fare':
      return words.money(answered(readMoney(fareOf(answers), words.language).value));
    case 'replacementFrom':
    case 'replacementTo':
      return words.airport(airportOf(answered(answers[question])));
    default: {
      const minutes = minutesLater(answers, question);
      const gap = words.duration(Math.abs(minutes));
      if (minutes === 0 || gapSetting(answers, question).only) return gap;
      return words.t(minutes < 0 ? 'check.summary.earlier' : 'check.summary.later', { gap });
    }
  }
}

function lastStepAnswers(answers: Answers, { t }: Words) {
  const { passengers, stayedBehind, packageHoliday, earlierFlightReason: earlier } = answers;
  const reason = causeMatters(disruptionType(answers)) && answers.reason;
  return present<{ label: string; answer: string }>([
    { label: t('check.summary.passengers'), answer: String(passengers) },
    partyMayHaveSplit(answers) && {
      label: t('check.passengers.stayedBehind'),
      answer: String(stayedBehind),
    },
    mayWantARefund(answers) && {
      label: t('check.packageHoliday'),
      answer: t(packageHoliday ? 'common.yes' : 'common.no'),
    },
    reason && { label: t('check.reason.label'), answer: t(`grounds.${reason}.label`) },
    reason === 'KNOCK_ON' && {
      label: t('check.reason.earlier'),
      answer: t(earlier === 'NONE' ? 'check.reason.unknown' : `grounds.${earlier}.label`),
    },
  ]);
}
