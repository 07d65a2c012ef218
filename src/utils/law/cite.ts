import { rulingOf, rulingsUnder, type RulingId } from '../directory/rulings';
import type { Words } from '../i18n/words';
import type { Regime } from '../rules/facts';
import type { Authority } from '../rules/verdict';
import { POINTS, type Point } from './points';

/** "7(1)(a)" as each language's lawyers write it, such as "Art. 7 Abs. 1 Buchst. a". */
export function citeArticle({ t }: Words, reference: string): string {
  const [number = '', paragraph, point] = reference.match(/\w+/g) ?? [];
  if (!paragraph) return t('law.article.whole', { number });
  if (point) return t('law.article.paragraphAndPoint', { number, paragraph, point });
  return /\d/.test(paragraph)
    ? t('law.article.paragraph', { number, paragraph })
    : t('law.article.point', { number, point: paragraph });
}

export function citeRuling({ t }: Words, id: RulingId): string {
  const { name, caseRef } = rulingOf(id);
  const parties = name.replace('and Others', t('law.andOthers')).replace(' v ', t('law.versus'));
  return `${parties}, ${caseRef.replace('and', t('law.and')).replace(' to ', t('law.caseRange'))}`;
}

export function citeAuthority(words: Words, { article, ruling }: Authority): string | undefined {
  if (ruling) return citeRuling(words, ruling);
  return article && citeArticle(words, article);
}

/** A whole sentence that makes the point and names the rulings behind it. */
export function statePoint(words: Words, point: Point, regime: Regime): string {
  const rulings = rulingsUnder(regime, POINTS[point]).map(id => citeRuling(words, id));
  return words.t(`law.points.${point}`, { rulings: rulings.join('; ') });
}
