import { useToday, useWords } from '../../store/hooks';
import { bagQuestions, REPORTS } from '../../utils/baggage/questions/bagAnswers';
import { ChoiceField, YesNoField } from '../components/Choices';
import { DayField } from '../components/DayField';
import { TextField } from '../components/Input';
import type { BagFieldsProps } from './HarmFields';

/** What the airline has been told of the bag so far. */
export function ReportFields({ form, trip }: BagFieldsProps) {
  const { t } = useWords();
  const { values, change } = form;
  const asks = bagQuestions(values);
  const days = { earliest: trip.flightDate, latest: useToday() };

  return (
    <>
      <ChoiceField
        {...form.field('report')}
        label={t(asks.bagDueOn ? 'bag.ask.report.ofDelay' : 'bag.ask.report.ofDamage')}
        hint={t('bag.ask.report.hint')}
        value={values.report}
        options={REPORTS.map(value => ({ value, label: t(`bag.ask.report.${value}`) }))}
        onChange={report => change({ report })}
      />
      {asks.reportedOn && (
        <DayField
          {...form.field('reportedOn')}
          {...days}
          label={t('bag.ask.reportedOn')}
          value={values.reportedOn}
          onChange={reportedOn => change({ reportedOn })}
        />
      )}
      {asks.damageReported && (
        <YesNoField
          {...form.field('damageReported')}
          label={t('bag.ask.report.ofDamage')}
          value={values.damageReported}
          onChange={damageReported => change({ damageReported })}
        />
      )}
      {asks.damageReportedOn && (
        <DayField
          {...form.field('damageReportedOn')}
          {...days}
          label={t('bag.ask.damageReportedOn')}
          value={values.damageReportedOn}
          onChange={damageReportedOn => change({ damageReportedOn })}
        />
      )}
      {(['reportNumber', 'bagTag'] as const).map(name => (
        <TextField
          key={name}
          {...form.textField(name)}
          label={t(`bag.ask.${name}.label`)}
          hint={t(`bag.ask.${name}.hint`)}
          autoCapitalize="characters"
        />
      ))}
    </>
  );
}
