import { useWords } from '../../store/hooks';
import type { DelayLossMatter } from '../../utils/baggage/matters';
import { Fact } from '../components/Row';
import { Text } from '../components/Text';
import { Topic } from '../components/Topic';

type Props = { matter: DelayLossMatter; joinsFixedSum: boolean };

/** On a flight's result: what arriving late cost can be claimed too, or instead. */
export function FurtherLossCard({ matter, joinsFixedSum }: Props) {
  const words = useWords();
  const { t } = words;
  const { limits } = matter;
  return (
    <Topic icon="cash-clock" title={t('furtherLoss.title')}>
      <Text variant="small">{t(joinsFixedSum ? 'furtherLoss.onTop' : 'furtherLoss.alone')}</Text>
      {limits.cover === 'MONTREAL' && (
        <Fact label={t('bag.dates.sue')} value={words.day(limits.sueBy)} />
      )}
    </Topic>
  );
}
