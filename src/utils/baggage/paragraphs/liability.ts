import { paragraph, type TextBlock } from '../../documents/document';
import { Words } from '../../i18n/words';
import { citeArticle, statePoint } from '../../law/cite';
import { present, type Optional } from '../../present';
import { totalOf, type Cost } from '../../terms/costs';
import type { Writing } from '../../terms/pleading';
import { airlineLiable, type DelayLossMatter, type MontrealMatter } from '../matters';
import { wasDamaged } from '../rules/facts';
import type { MontrealLimits } from '../rules/limits';
import { isLost, noticesOf } from '../rules/notices';
import type { BagBrief } from './whatHappenedToTheBag';

export function whyTheConventionApplies(brief: MontrealMatter & Writing): string {
  const { limits, words } = brief;
  const basis = limits.cover === 'MONTREAL' ? limits.basis : limits.cover;
  return words.t(`montreal.basis.${basis}`, { airline: airlineLiable(brief).name });
}

export function liabilityForTheBag(brief: BagBrief): TextBlock[] {
  const { facts, limits, regime, words } = brief;
  const { t } = words;
  if (limits.cover === 'UNCONFIRMED') return paragraph(whyTheConventionApplies(brief));

  return [
    ...paragraph(
      whyTheConventionApplies(brief),
      claimsForTheBag(brief) && t('montreal.liability.damage'),
      whyItIsLost(brief),
      claimsForTheWait(brief) && t('montreal.liability.delay'),
    ),
    ...paragraph(
      ...noticeWasGiven(brief),
      theCap(words, '22(2)', limits),
      facts.passengers > 1 && statePoint(words, 'SHARED_BAG', regime),
    ),
  ];
}

export function liabilityForTheDelay(brief: DelayLossMatter & Writing): TextBlock[] {
  const { limits, words } = brief;
  if (limits.cover === 'UNCONFIRMED') return paragraph(whyTheConventionApplies(brief));
  return paragraph(
    whyTheConventionApplies(brief),
    words.t('montreal.liability.delay'),
    theCap(words, '22(1)', limits),
  );
}

export function articlesOnTheBag(brief: BagBrief): string[] {
  return present([claimsForTheBag(brief) && '17(2)', claimsForTheWait(brief) && '19']);
}

export function damagesInShort(
  { limits, words }: MontrealMatter & Writing,
  costs: Cost[],
  articles: string[],
): string[] {
  if (costs.length === 0) return [];
  return [
    words.t(`montreal.costs.inShort.${limits.cover}`, {
      sum: words.sums(totalOf(costs)),
      articles: words.list(articles.map(article => citeArticle(words, article))),
    }),
  ];
}

export function whyItIsLost({ facts, today, words }: BagBrief): Optional<string> {
  const why = facts.lossAdmitted ? 'lostByAdmission' : 'lostByWaiting';
  return isLost(facts, today) && words.t(`montreal.liability.${why}`);
}

function claimsForTheBag({ facts, today }: BagBrief): boolean {
  return isLost(facts, today) || wasDamaged(facts);
}

function claimsForTheWait({ facts, today, openCosts }: BagBrief): boolean {
  if (isLost(facts, today)) return openCosts.some(cost => cost.kind === 'PURCHASES');
  return facts.harms.includes('LATE');
}

function noticeWasGiven({ facts, regime, complaintsSent, words }: BagBrief): string[] {
  return noticesOf(facts, complaintsSent).flatMap(({ of, givenOn }) => {
    if (!givenOn) return [];
    const cameBeforeTheBag = facts.receivedOn !== null && givenOn < facts.receivedOn;
    return present([
      words.t(`montreal.liability.inTime.${of}`, { date: words.longDay(givenOn) }),
      cameBeforeTheBag && statePoint(words, 'EARLY_COMPLAINT', regime),
    ]);
  });
}

function theCap(words: Words, article: string, { capSdr }: MontrealLimits): string {
  return words.t('montreal.liability.cap', {
    article: citeArticle(words, article),
    sdr: words.number(capSdr),
  });
}
