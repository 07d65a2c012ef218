import { daysBetween, type CalendarDay } from '../calendar/days';
import { LONGEST_DELAY_MINUTES, MOST_MINUTES_MADE_UP } from '../flight/rules/facts';
import type { Problem } from '../forms/problems';
import { answered } from '../forms/reading';
import { readMiles } from '../forms/readMiles';
import { readMoney } from '../forms/readMoney';
import type { Language } from '../i18n/languages';
import type { Optional } from '../present';
import type { Answers } from './answers';
import { arrivesImpossiblyEarly, minutesLater, questionsFor, type Question } from './questions';
import { fareOf, readGapNamed, readNotice } from './readings';
import type { GapName } from './story';

type Setting = { today: CalendarDay; language: Language };

/** The first of the fourth step's questions that has no usable answer, and why. */
export function firstOpenQuestion(
  answers: Answers,
  setting: Setting,
): { question: Question; problem: Problem } | undefined {
  for (const question of questionsFor(answers)) {
    const problem = problemWith(question, answers, setting);
    if (problem) return { question, problem };
  }
  return undefined;
}

function problemWith(question: Question, answers: Answers, setting: Setting): Optional<Problem> {
  const ifUnanswered = (problem: Problem) => answers[question] === null && problem;
  switch (question) {
    case 'troubleLeg':
      return ifUnanswered('legMissing');
    case 'diversion':
      return ifUnanswered('diversionMissing');
    case 'denial':
      return ifUnanswered('denialMissing');
    case 'waived':
      return ifUnanswered('waiverMissing');
    case 'retimed':
      return ifUnanswered('retimedMissing');
    case 'wish':
      return ifUnanswered('wishMissing');
    case 'paidWith':
      return ifUnanswered('paidWithMissing');
    case 'codeShare':
      return ifUnanswered('codeShareMissing');
    case 'replacement':
    case 'sameAirports':
    case 'replacementFrom':
    case 'replacementTo':
    case 'secondTrouble':
    case 'secondSameAirline':
    case 'secondReason':
      return ifUnanswered('replacementMissing');
    case 'travelled':
    case 'change':
      return undefined;
    case 'delay':
      return delayProblem(answers);
    case 'retimedBy':
      return readGapNamed(answers, question).problem ?? partProblem(answers, question, 'delay');
    case 'secondDelay':
      // Only after a cancellation can the replacement have been timed earlier. That is asked next.
      return (
        readGapNamed(answers, question).problem ??
        (answers.trouble !== 'CANCEL' && partProblem(answers, question, 'replacementArrival'))
      );
    case 'replacementArrival':
    case 'replacementDeparture':
      return readGapNamed(answers, question).problem ?? timesProblem(question, answers);
    case 'leftEarlier':
      return (
        ifUnanswered('replacementMissing') ||
        timesProblem(question, answers) ||
        (!answers.leftEarlier && partProblem(answers, 'secondDelay', 'replacementArrival'))
      );
    case 'notice':
      return noticeProblem(answers, setting.today);
    case 'miles':
      return readMiles(answers.miles).problem;
    case 'fare':
      return readMoney(fareOf(answers), setting.language).problem;
  }
}

function delayProblem(answers: Answers): Optional<Problem> {
  const { value, problem } = readGapNamed(answers, 'delay');
  if (problem) return problem;
  return !answers.delay.byClock && value.minutesLater > LONGEST_DELAY_MINUTES && 'delayOver72Hours';
}

/** One cause of a late arrival cannot have cost much more time than was lost in all. */
function partProblem(answers: Answers, part: GapName, whole: GapName): Optional<Problem> {
  if (!questionsFor(answers).includes(part)) return undefined;
  const madeUp = minutesLater(answers, part) - minutesLater(answers, whole);
  return madeUp > MOST_MINUTES_MADE_UP && 'partOverWhole';
}

const ABOUT_ITS_TIMES: Question[] = ['replacementArrival', 'leftEarlier', 'replacementDeparture'];

/** A departure and an arrival that cannot both be right are queried at whichever is asked last. */
function timesProblem(question: Question, answers: Answers): Optional<Problem> {
  const asked = questionsFor(answers).filter(one => ABOUT_ITS_TIMES.includes(one));
  if (asked.length < 2 || question !== asked.at(-1)) return undefined;
  const leftEarly = asked.includes('replacementDeparture')
    ? -minutesLater(answers, 'replacementDeparture')
    : 0;
  return arrivesImpossiblyEarly(answers, leftEarly) && 'arrivesTooEarly';
}

function noticeProblem(answers: Answers, today: CalendarDay): Optional<Problem> {
  const { value, problem } = readNotice(answers);
  if (problem) return problem;
  // A day less is right for someone who heard later in the day than the flight was due.
  const fewestDays = daysBetween(today, answered(answers.flightDate)) - 1;
  return value < fewestDays && 'noticeStillToCome';
}
