import { citeAuthority } from '../../law/cite';
import { present } from '../../present';
import type { Ground } from '../../terms/grounds';
import type { Advice } from '../../terms/pleading';
import type { FlightBrief } from '../paragraphs/flightBrief';
import { causeAuthority } from '../rules/causes';
import { answerText } from './answerText';
import { assessRefusal } from './assessRefusal';
import { earlierStory } from './changedStory';
import { needsASecondExcuse } from './secondExcuse';
import { whatWasSeen } from './whatWasSeen';

export function adviceOnRefusal(brief: FlightBrief, ground: Ground): Advice {
  const { facts, rules, words, t, point } = brief;
  const assessment = assessRefusal(brief, ground);
  const advice = {
    holds: assessment.holds,
    whatToDo: t(`refusal.holds.${assessment.holds}.next`),
    earlierStory: earlierStory(brief, ground),
    rulings: assessment.points.map(point),
  };
  if (assessment.answer !== 'CAUSE') {
    return {
      ...advice,
      text: answerText(brief, assessment.answer, 'advice'),
      source: citeAuthority(words, { ruling: assessment.against }),
    };
  }
  return {
    ...advice,
    text: present([
      t(`grounds.${assessment.cause}.advice`),
      ...whatWasSeen(brief, assessment.cause).map(sight => t(`refusal.onTheDay.${sight}.advice`)),
      needsASecondExcuse(brief) && t('refusal.secondExcuse.advice'),
    ]).join(' '),
    source: citeAuthority(words, causeAuthority(assessment.cause, facts.disruption, rules)),
  };
}
