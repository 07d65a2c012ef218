import { useWords } from '../../store/hooks';
import { disruptionType } from '../../utils/check/questions';
import { causeMatters } from '../../utils/flight/rules/causes';
import { MOST_PASSENGERS } from '../../utils/flight/rules/facts';
import { REASONS, type Reason } from '../../utils/terms/grounds';
import { IconButton, LinkButton } from '../components/Button';
import { Choices } from '../components/Choices';
import { Field } from '../components/Field';
import { Card, Inline, Spread, Stack } from '../components/Layout';
import { ShortList } from '../components/ShortList';
import { Text } from '../components/Text';
import { FlightHeading, type StepProps } from './StepFrame';

const COMMON_REASONS = 8;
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
      <Passengers form={form} />
      {asksForReason && <ReasonGiven form={form} />}
    </>
  );
}

function Passengers({ form }: StepProps) {
  const { t } = useWords();
  const count = form.values.passengers;
  return (
    <Card gap="xs">
      <Spread>
        <Text aria-live="polite" variant="strong">
          {t('check.passengers.count', { count })}
        </Text>
        <Inline gap="s">
          <IconButton
            icon="minus-circle-outline"
            label={t('check.passengers.fewer')}
            disabled={count === 1}
            onPress={() => form.change({ passengers: count - 1 })}
          />
          <IconButton
            icon="plus-circle-outline"
            label={t('check.passengers.more')}
            disabled={count === MOST_PASSENGERS}
            onPress={() => form.change({ passengers: count + 1 })}
          />
        </Inline>
      </Spread>
      <Text variant="caption" color="muted">
        {t('check.passengers.whoCounts')}
      </Text>
    </Card>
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
