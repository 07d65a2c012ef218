import { useWords } from '../../store/hooks';
import { describeItem } from '../../utils/claims/describe';
import { isItemOpen, UNLISTED_COSTS, type Item } from '../../utils/claims/items';
import { termsOf } from '../../utils/claims/matter';
import { coverageOf } from '../../utils/claims/replies/coverage';
import { ChoiceCard } from '../components/Choices';
import { Field } from '../components/Field';
import type { ReplyFieldsProps } from './MoneyFields';

/** Which of the claim's items a payment or an agreement is for. */
export function CoversField({ setting, form }: ReplyFieldsProps) {
  const words = useWords();
  const { t } = words;
  const { items, covers } = coverageOf(form.values, setting);
  const openIds = items.filter(isItemOpen).map(item => item.id);
  const takesCosts = termsOf(setting.claim).costKinds.length > 0;
  if (
    items.length === 1 &&
    covers[0] === items[0]?.id &&
    (!takesCosts || setting.kind === 'AGREED')
  )
    return null;

  function tickFor(ids: string[]) {
    const checked = ids.every(id => covers.includes(id));
    const others = covers.filter(id => !ids.includes(id));
    const onPress = () => form.change({ covers: checked ? others : [...others, ...ids] });
    return { role: 'checkbox', checked, onPress } as const;
  }

  const detailOf = (item: Item) =>
    isItemOpen(item)
      ? t('reply.covers.open', { sum: words.money(item.open) })
      : t('reply.covers.paid');

  return (
    <Field label={t('reply.covers.label')} problem={form.field('covers').problem}>
      {openIds.length > 2 && (
        <ChoiceCard {...tickFor(openIds)} label={t('reply.covers.everything')} />
      )}
      {items.map(item => (
        <ChoiceCard
          key={item.id}
          {...tickFor([item.id])}
          label={describeItem(words, item)}
          detail={detailOf(item)}
        />
      ))}
      {takesCosts && (
        <ChoiceCard {...tickFor([UNLISTED_COSTS])} label={t('reply.covers.unlisted')} />
      )}
    </Field>
  );
}
