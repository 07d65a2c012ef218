import { rulingOf, type RulingId } from '../directory/rulings';
import type { Words } from '../i18n/words';
import type { Authority } from './authority';
import { POINTS, type Point } from './points';
import { bindsUnder, rulingsUnder, type Regime } from './regime';

/** "7(1)(a)" as each language's lawyers write it, such as "Art. 7 Abs. 1 Buchst. a". */
export function citeArticle({ t, texts: { law } }: Words, reference: string): string {
  const [article = '', paragraph, point] = reference.match(/\w+/g) ?? [];
  // An inserted article, such as 6c, is "6 quater" in French, Spanish and Italian.
  const number = article.replace(/b$/, law.article.b).replace(/c$/, law.article.c);
  if (!paragraph) return t('law.article.whole', { number });
  if (point) return t('law.article.paragraphAndPoint', { number, paragraph, point });
  return /\d/.test(paragraph)
    ? t('law.article.paragraph', { number, paragraph })
    : t('law.article.point', { number, point: paragraph });
}

function citeRuling({ texts: { law } }: Words, id: RulingId): string {
  const { name, caseRef } = rulingOf(id);
  return `${name}, ${caseRef}`
    .replace('and Others', law.andOthers)
    .replaceAll(' and ', ` ${law.and} `)
    .replace(' v ', law.versus)
    .replace(' to ', law.caseRange);
}

/** For a line of its own, so it starts with a capital. */
export function citeAuthority(words: Words, { article, ruling }: Authority): string | undefined {
  if (ruling) return citeRuling(words, ruling);
  return article && citeArticle(words, article).replace(/^./, first => first.toUpperCase());
}

/** A whole sentence that makes the point and names the rulings behind it. */
export function statePoint(words: Words, point: Point, regime: Regime): string {
  const rulings = rulingsUnder(regime, POINTS[point]).map(id => citeRuling(words, id));
  const sentence = words.t(`law.points.${point}`, {
    rulings: rulings.join(words.texts.law.betweenRulings),
  });
  return bindsUnder(regime, POINTS[point])
    ? sentence
    : `${sentence} ${words.t('law.mayBeTakenIntoAccount')}`;
}
