import { Words } from '../../utils/i18n/words';
import type { Money } from '../../utils/money/money';
import type { Doubt } from './useDoubleCheck';

export function doubtAboutAmount(
  words: Words,
  suspect: { amount: Money; owed: Money[] } | null,
): Doubt | null {
  if (!suspect) return null;
  const { t } = words;
  const owed = words.sums(suspect.owed);
  return {
    title: t('doubts.amount.title', { sum: words.money(suspect.amount) }),
    body: owed ? t('doubts.amount.moreThanOwed', { owed }) : t('doubts.amount.nothingOwed'),
  };
}
