import { useWords } from '../../store/hooks';
import { MOST_PASSENGERS } from '../../utils/flight/rules/facts';
import { Counter } from '../components/Counter';
import { Card } from '../components/Layout';
import { Text } from '../components/Text';
import type { StepProps } from './StepFrame';

export function Passengers({ form: { values, change }, hint }: StepProps & { hint: string }) {
  const { t } = useWords();
  const { passengers, stayedBehind } = values;
  return (
    <Card gap="xs">
      <Counter
        label={t('check.passengers.count', { count: passengers })}
        fewerLabel={t('check.passengers.fewer')}
        moreLabel={t('check.passengers.more')}
        value={passengers}
        least={1}
        most={MOST_PASSENGERS}
        onChange={count =>
          change({ passengers: count, stayedBehind: Math.min(stayedBehind, count - 1) })
        }
      />
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    </Card>
  );
}

export function StayedBehind({ form: { values, change } }: StepProps) {
  const { t } = useWords();
  const { passengers, stayedBehind } = values;
  return (
    <Card gap="xs">
      <Counter
        label={t('check.passengers.stayedBehindCount', { number: stayedBehind })}
        fewerLabel={t('check.passengers.fewerStayed')}
        moreLabel={t('check.passengers.moreStayed')}
        value={stayedBehind}
        least={0}
        most={passengers - 1}
        onChange={count => change({ stayedBehind: count })}
      />
      <Text variant="caption" color="muted">
        {t('check.passengers.splitHint')}
      </Text>
    </Card>
  );
}
