import { list, paragraph, type TextBlock } from '../../documents/document';
import { isTestedOnTheDay, type Ground, type Reason } from '../../terms/grounds';
import { answerText } from '../refusals/answerText';
import type { Assessment } from '../refusals/assessment';
import { assessRefusal } from '../refusals/assessRefusal';
import { earlierStory } from '../refusals/changedStory';
import { needsASecondExcuse } from '../refusals/secondExcuse';
import { whatWasSeen } from '../refusals/whatWasSeen';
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
  return [
    ...whatWasSeen(brief, ground).map(sight => brief.t(`refusal.onTheDay.${sight}.fact`)),
    ...points.filter(one => !madeElsewhere.includes(one)).map(brief.point),
  ];
}

function answer(brief: FlightBrief, assessment: Assessment): TextBlock[] {
  const { facts, t, point } = brief;
  const points = assessment.points.map(point);
  switch (assessment.answer) {
    case 'CAUSE':
      return [
        ...paragraph(burdenOfProof(brief), ...points),
        ...paragraph(needsASecondExcuse(brief) && t('refusal.secondExcuse.letter')),
        ...paragraph(
          ...whatWasSeen(brief, assessment.cause).flatMap(sight => [
            t(`refusal.onTheDay.${sight}.fact`),
            t(`refusal.onTheDay.${sight}.request`),
          ]),
        ),
        ...demandForProof(brief, assessment.cause),
        ...recordsToSend(brief, assessment.cause),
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
        ...recordsToSend(brief, rootCauseOf(facts)),
      ];
    case 'WHOLE_JOURNEY':
      return paragraph(
        whyTheLawApplies(brief),
        t('refusal.answers.WHOLE_JOURNEY.letter'),
        ...points,
      );
    case 'DAMAGE':
      return paragraph(burdenOfProof(brief), ...points, answerText(brief, 'DAMAGE', 'letter'));
    default:
      return paragraph(answerText(brief, assessment.answer, 'letter'), ...points);
  }
}

function recordsToSend({ t }: FlightBrief, cause: Reason): TextBlock[] {
  if (!isTestedOnTheDay(cause)) return [];
  return [
    ...paragraph(t('refusal.records.intro')),
    ...list(t(`refusal.records.${cause}`), t('refusal.records.log'), t('refusal.records.search')),
  ];
}
