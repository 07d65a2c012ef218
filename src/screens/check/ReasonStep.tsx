import { useWords } from '../../store/hooks';
import { mayWantARefund, partyMayHaveSplit } from '../../utils/check/questions';
import { disruptionType } from '../../utils/check/trip';
import { causeMatters } from '../../utils/flight/rules/causes';
import { REASONS, type Reason } from '../../utils/terms/grounds';
import { LinkButton } from '../components/Button';
import { Choices, YesNoField } from '../components/Choices';
import { Field } from '../components/Field';
import { Stack } from '../components/Layout';
import { ShortList } from '../components/ShortList';
import { Passengers, StayedBehind } from './Passengers';
import { FlightHeading, type StepProps } from './StepFrame';

export const COMMON_REASONS = 8;
const EARLIER_CAUSES = REASONS.filter(reason => reason !== 'NONE' && reason !== 'KNOCK_ON');

export function ReasonStep({ form }: StepProps) {
  const { t } = useWords();
  const asksForReason = causeMatters(disruptionType(form.values));
  return (
    <>
      <FlightHeading
        title={t(asksForReason ? 'check.reason.title' : 'check.passengers.title')}
        answers={form.values}
      />
      <Passengers form={form} hint={t('check.passengers.whoCounts')} />
      {partyMayHaveSplit(form.values) && <StayedBehind form={form} />}
      {mayWantARefund(form.values) && (
        <YesNoField
          label={t('check.packageHoliday')}
          value={form.values.packageHoliday}
          onChange={packageHoliday => form.change({ packageHoliday })}
        />
      )}
      {asksForReason && <ReasonGiven form={form} />}
    </>
  );
}

/** A knock-on folds the list away, so that the question it leads to is in view. */
function ReasonGiven({ form }: StepProps) {
  const { t } = useWords();
  const { values, change } = form;
  const optionFor = (value: Reason) => ({ value, label: t(`grounds.${value}.label`) });
  const list = { common: COMMON_REASONS, moreLabel: t('check.reason.more') };
  const given = {
    label: t('check.reason.label'),
    value: values.reason,
    onChange: (reason: Reason) => change({ reason }),
  };

  if (values.reason !== 'KNOCK_ON') {
    return (
      <Field label={given.label}>
        <ShortList {...list} {...given} options={REASONS.map(optionFor)} />
      </Field>
    );
  }
  return (
    <Stack gap="s">
      <Field label={given.label}>
        <Choices {...given} options={[optionFor('KNOCK_ON')]} />
      </Field>
      <LinkButton label={t('check.reason.another')} onPress={() => change({ reason: null })} />
      <Field label={t('check.reason.earlier')}>
        <ShortList<Reason>
          {...list}
          label={t('check.reason.earlier')}
          value={values.earlierFlightReason}
          options={[
            { value: 'NONE', label: t('check.reason.unknown') },
            ...EARLIER_CAUSES.map(optionFor),
          ]}
          onChange={earlierFlightReason => change({ earlierFlightReason })}
        />
      </Field>
    </Stack>
  );
}
