import { describeDelay } from '../describeDelay';
import type { FlightBrief } from '../paragraphs/flightBrief';
import type { Answer } from './assessment';
import { airportWithOwnCourts } from './onTheCover';
import { minutesToSpare } from './onTheTimes';
/** Each answer's texts use only some of these values. */
export function answerText(brief: FlightBrief, answer: Answer, part: 'advice' | 'letter'): string {
  const { rules, words, t, article } = brief;
  const airport = answer === 'COURT_ELSEWHERE' && airportWithOwnCourts(brief);
  return t(`refusal.answers.${answer}.${part}`, {
    article: article(rules.notice.proofArticle),
    margin: describeDelay(words, minutesToSpare(brief), 'long'),
    airport: airport && words.airport(airport),
  });
}
