import { useWords } from '../../store/hooks';
import { Point } from '../components/Notice';
import { Text } from '../components/Text';
import { Topic } from '../components/Topic';

export function BagGuide() {
  const { t } = useWords();
  return (
    <Topic icon="bag-suitcase-off-outline" title={t('bag.guide.title')}>
      <Point tone="good" text={t('bag.guide.report')} />
      <Point tone="good" text={t('bag.guide.buy')} />
      <Point tone="warning" text={t('bag.guide.write')} />
      <Text variant="small">{t('bag.guide.lost')}</Text>
    </Topic>
  );
}
