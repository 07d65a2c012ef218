import { paragraph, type TextBlock } from '../../documents/document';
import { POINTS, type Point } from '../../law/points';
import { leavesTheCauseAside } from '../../terms/groundGroups';
import type { Reason } from '../../terms/grounds';
import { causeMatters, CAUSES, excuseArticle, pointsOnTheCause } from '../rules/causes';
import { rootCauseOf } from '../rules/facts';
import type { FlightBrief } from './flightBrief';

/** Answers the reason given on the day, and asks for proof of one that might excuse the airline. */
export function answerToTheExcuse(brief: FlightBrief): TextBlock[] {
  const { facts, verdict } = brief;
  const answer = whyItIsNoExcuse(brief);
  const cause = rootCauseOf(facts);
  const isInDoubt =
    CAUSES[cause].rating !== 'STRONG' || (verdict.eligible && verdict.strength === 'WEAK');
  return answer.length > 0 && isInDoubt ? [...answer, ...demandForProof(brief, cause)] : answer;
}

export function whyItIsNoExcuse(brief: FlightBrief): TextBlock[] {
  const points = pointsOnTheExcuse(brief);
  if (points.length === 0) return [];
  return paragraph(reasonGiven(brief), burdenOfProof(brief), ...points.map(brief.point));
}

/** Empty where no cause could defeat what is still claimed, or the airline refuses on other grounds. */
export function pointsOnTheExcuse(brief: FlightBrief): Point[] {
  const { facts, rules, isFixedSumOpen, groundsGiven } = brief;
  const causeCounts =
    isFixedSumOpen && causeMatters(facts.disruption.type) && !leavesTheCauseAside(groundsGiven);
  return causeCounts ? pointsOnTheCause(facts, rules.regime) : [];
}

/** "None" also stands for "I don't know", so the letter says nothing about it. */
export function reasonGiven({ facts, t }: FlightBrief): string | undefined {
  const cause = rootCauseOf(facts);
  if (cause === 'NONE' || cause === 'OTHER') return undefined;
  const sentence = cause === facts.reason ? 'reasonGiven' : 'knockOnGiven';
  return t(`letters.excuse.${sentence}`, { reason: t(`grounds.${cause}.phrase`) });
}

export function burdenOfProof({ facts, rules, t, article }: FlightBrief): string {
  return t('letters.excuse.burden', {
    article: article(excuseArticle(facts.disruption, rules)),
  });
}

export function demandForProof(
  { rules, t, article, point }: FlightBrief,
  cause: Reason,
): TextBlock[] {
  const helpsTheAirline = POINTS.SEATS_ON_OTHER_AIRLINES.some(id =>
    CAUSES[cause].against?.includes(id),
  );
  return paragraph(
    t('letters.excuse.proveIt'),
    cause === 'ATC' && t('letters.excuse.theDecision'),
    rules.request && t('letters.excuse.nameIt', { article: article(rules.request.article) }),
    !helpsTheAirline && point('SEATS_ON_OTHER_AIRLINES'),
  );
}
