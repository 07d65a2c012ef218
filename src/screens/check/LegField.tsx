import { useWords } from '../../store/hooks';
import { legNames } from '../../utils/check/wording';
import { ChoiceField } from '../components/Choices';
import type { StepProps } from './StepFrame';

export function LegField({ form }: StepProps) {
  const words = useWords();
  return (
    <ChoiceField
      label={words.t('check.whichLeg')}
      hint={words.t('check.whichLegHint')}
      options={legNames(form.values, words).map((label, value) => ({ value, label }))}
      value={form.values.leg}
      onChange={leg => form.change({ leg })}
    />
  );
}
