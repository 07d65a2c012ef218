import { useWords } from '../../store/hooks';
import { isConnecting } from '../../utils/check/connections';
import { legNames } from '../../utils/check/wording';
import { present } from '../../utils/present';
import { ChoiceField } from '../components/Choices';
import type { StepProps } from './StepFrame';

export function LegField({ form }: StepProps) {
  const words = useWords();
  return (
    <ChoiceField
      label={words.t('check.whichLeg')}
      hint={present([
        words.t('check.whichLegHint'),
        isConnecting(form.values) && words.t('bagCheck.whichLeg'),
      ]).join(' ')}
      options={legNames(form.values, words).map((label, value) => ({ value, label }))}
      value={form.values.leg}
      onChange={leg => form.change({ leg })}
    />
  );
}
