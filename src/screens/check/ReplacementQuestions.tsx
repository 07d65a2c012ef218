import { useWords } from '../../store/hooks';
import { REPLACEMENTS } from '../../utils/check/answers';
import type { Questions } from '../../utils/check/questions';
import { ChipField, ChoiceField, YesNoField } from '../components/Choices';
import { GapField } from './GapField';
import type { StepProps } from './StepFrame';

export function ReplacementQuestions({ form, asks }: StepProps & { asks: Questions }) {
  const { t } = useWords();
  const { values, change } = form;
  return (
    <>
      {asks.wasMovedEarlier ? (
        <ChipField
          label={t('check.replacement.tookEarlier')}
          value={values.replacement}
          options={[
            { value: 'TAKEN', label: t('common.yes') },
            { value: 'DECLINED', label: t('common.no') },
          ]}
          onChange={replacement => change({ replacement })}
        />
      ) : (
        <ChoiceField
          label={t('check.replacement.label')}
          value={values.replacement}
          options={REPLACEMENTS.map(value => ({ value, label: t(`check.replacement.${value}`) }))}
          onChange={replacement => change({ replacement })}
        />
      )}
      {asks.leftEarlier && (
        <YesNoField
          label={t('check.replacement.leftEarlier')}
          value={values.leftEarlier}
          onChange={leftEarlier => change({ leftEarlier })}
        />
      )}
      {asks.replacementDeparture && <GapField name="replacementDeparture" form={form} />}
      {asks.replacementArrival && <GapField name="replacementArrival" form={form} />}
    </>
  );
}
