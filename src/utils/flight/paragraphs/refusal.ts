import { paragraph, type TextBlock } from '../../documents/document';
import type { Ground } from '../../terms/grounds';
import { assessRefusal, type Assessment } from '../refusals/assessRefusal';
import { earlierStory } from '../refusals/changedStory';
import { rootCauseOf } from '../rules/facts';
import { burdenOfProof, demandForProof, pointsOnTheExcuse, reasonGiven } from './excuse';
import type { FlightBrief } from './flightBrief';
import { whyTheLawApplies } from './whyItIsOwed';

export function answerToRefusal(brief: FlightBrief, ground: Ground): TextBlock[] {
  const { t } = brief;
  const before = earlierStory(brief, ground);
  return [
    ...paragraph(
      before && t('letters.rebuttal.changedStory', { reason: t(`grounds.${before}.phrase`) }),
    ),
    ...answer(brief, assessRefusal(brief, ground)),
  ];
}

/** A complaint answers the cause and the costs in paragraphs of their own. */
export function rulingsAgainstRefusal(brief: FlightBrief, ground: Ground): string[] {
  const madeElsewhere = [...pointsOnTheExcuse(brief), 'CARE_WHATEVER_THE_CAUSE'];
  const { points } = assessRefusal(brief, ground);
  return points.filter(one => !madeElsewhere.includes(one)).map(brief.point);
}

function answer(brief: FlightBrief, assessment: Assessment): TextBlock[] {
  const { facts, rules, t, article, point } = brief;
  const points = assessment.points.map(point);
  switch (assessment.answer) {
    case 'CAUSE':
      return [
        ...paragraph(burdenOfProof(brief), ...points),
        ...demandForProof(brief, assessment.cause),
      ];
    case 'UNEXPLAINED':
      return [
        ...paragraph(
          t('refusal.answers.UNEXPLAINED.letter'),
          reasonGiven(brief),
          burdenOfProof(brief),
          ...points,
        ),
        ...demandForProof(brief, rootCauseOf(facts)),
      ];
    case 'WHOLE_JOURNEY':
      return paragraph(
        whyTheLawApplies(brief),
        t('refusal.answers.WHOLE_JOURNEY.letter'),
        ...points,
      );
    case 'NOTICE_MUST_ARRIVE':
      return paragraph(
        t('refusal.answers.NOTICE_MUST_ARRIVE.letter', {
          article: article(rules.notice.proofArticle),
        }),
        ...points,
      );
    default:
      return paragraph(t(`refusal.answers.${assessment.answer}.letter`), ...points);
  }
}
