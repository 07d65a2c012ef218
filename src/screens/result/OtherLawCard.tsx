import { useWords } from '../../store/hooks';
import { withMiles, type EligibleVerdict } from '../../utils/flight/rules/verdict';
import type { Regime } from '../../utils/law/regime';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { Topic } from '../components/Topic';

type Props = { other: NonNullable<EligibleVerdict['otherLaw']>; onSwitch(regime: Regime): void };

export function OtherLawCard({ other: { regime, total, miles }, onSwitch }: Props) {
  const words = useWords();
  const { t } = words;
  return (
    <Topic icon="scale-balance" title={t(`result.otherLaw.${regime}.title`)}>
      <Text variant="small">
        {t(`result.otherLaw.${regime}.body`, { sum: words.sums(withMiles(total, miles)) })}
      </Text>
      <Button
        label={t(`result.otherLaw.${regime}.switch`)}
        look="secondary"
        onPress={() => onSwitch(regime)}
      />
    </Topic>
  );
}
