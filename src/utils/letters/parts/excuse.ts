import { paragraph, type TextBlock } from '../../documents/document';
import { causeMatters, CAUSES, excuseArticle } from '../../law/causes';
import { rootCauseOf } from '../../rules/facts';
import type { Brief } from '../brief';

/** Answers the reason given on the day, before the airline can rely on it. */
export function answerToTheExcuse(brief: Brief): TextBlock[] {
  const { claim, point } = brief;
  if (claim.costsOnly || !causeMatters(claim.facts.disruption.type)) return [];

  const cause = rootCauseOf(claim.facts);
  const { rating, points } = CAUSES[cause];
  const mayExcuse = rating !== 'STRONG';
  const isWeakClaim = claim.verdict.eligible && claim.verdict.strength === 'WEAK';
  return [
    ...paragraph(
      reasonGiven(brief),
      burdenOfProof(brief),
      ...points.map(point),
      mayExcuse && cause !== claim.facts.reason && point('DIRECT_LINK'),
    ),
    ...(mayExcuse || isWeakClaim ? demandForProof(brief) : []),
  ];
}

/** "None" also stands for "I don't know", so the letter says nothing about it. */
export function reasonGiven({ claim: { facts }, t }: Brief): string | undefined {
  const cause = rootCauseOf(facts);
  if (cause === 'NONE' || cause === 'OTHER') return undefined;
  const sentence = cause === facts.reason ? 'reasonGiven' : 'knockOnGiven';
  return t(`letters.excuse.${sentence}`, { reason: t(`grounds.${cause}.phrase`) });
}

export function burdenOfProof({ claim, rules, t, article }: Brief): string {
  return t('letters.excuse.burden', {
    article: article(excuseArticle(claim.facts.disruption, rules)),
  });
}

export function demandForProof({ rules, t, article, point }: Brief): TextBlock[] {
  return paragraph(
    t('letters.excuse.proveIt'),
    rules.request && t('letters.excuse.nameIt', { article: article(rules.request.article) }),
    point('SEATS_ON_OTHER_AIRLINES'),
  );
}
