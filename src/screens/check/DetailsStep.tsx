import { useWords } from '../../store/hooks';
import { DENIALS, DIVERSIONS } from '../../utils/check/answers';
import { fareOf, questionsFor } from '../../utils/check/questions';
import { ChoiceField, YesNoField } from '../components/Choices';
import { MoneyField } from '../components/MoneyField';
import { GapField } from './GapField';
import { LegField } from './LegField';
import { NoticeQuestions } from './NoticeQuestions';
import { ReplacementQuestions } from './ReplacementQuestions';
import { FlightHeading, type StepProps } from './StepFrame';

export function DetailsStep({ form }: StepProps) {
  const { t } = useWords();
  const { values, change } = form;
  const asks = questionsFor(values);

  return (
    <>
      <FlightHeading title={t(`check.trouble.${values.trouble}.detailsTitle`)} answers={values} />
      {asks.diversion && (
        <ChoiceField
          label={t('check.diversion.label')}
          value={values.diversion}
          options={DIVERSIONS.map(value => ({
            value,
            label: t(`check.diversion.${value}.label`),
            detail: t(`check.diversion.${value}.detail`),
          }))}
          onChange={diversion => change({ diversion })}
        />
      )}
      {asks.delay && <GapField name="delay" form={form} />}
      {asks.travelled && (
        <YesNoField
          label={t('check.travelled')}
          hint={t('check.travelledHint')}
          value={values.travelled}
          onChange={travelled => change({ travelled })}
        />
      )}
      {asks.notice && <NoticeQuestions form={form} />}
      {asks.denial && (
        <ChoiceField
          label={t('check.denial.label')}
          value={values.denial}
          options={DENIALS.map(value => ({
            value,
            label: t(`check.denial.${value}.label`),
            detail: t(`check.denial.${value}.detail`),
          }))}
          onChange={denial => change({ denial })}
        />
      )}
      {asks.waived && (
        <YesNoField
          label={t('check.waived')}
          value={values.waived}
          onChange={waived => change({ waived })}
        />
      )}
      {asks.replacement && <ReplacementQuestions form={form} asks={asks} />}
      {asks.downgradedLeg && <LegField label={t('check.downgradedLeg')} form={form} />}
      {asks.fare && (
        <MoneyField
          {...form.field('fare')}
          label={t('check.fare')}
          hint={t('check.fareHint')}
          value={fareOf(values)}
          onChange={fare => change({ fare })}
        />
      )}
    </>
  );
}
