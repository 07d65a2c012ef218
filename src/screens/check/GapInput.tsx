import { useState } from 'react';
import { useWords } from '../../store/hooks';
import { daysOf, readGap, type Gap, type GapSetting } from '../../utils/check/gap';
import type { gapTexts } from '../../utils/check/wording';
import type { Problem } from '../../utils/forms/problems';
import { LinkButton } from '../components/Button';
import { ChipField } from '../components/Choices';
import { Field } from '../components/Field';
import { Input, type InputProps } from '../components/Input';
import { Inline, Stack } from '../components/Layout';
import { SpokenNotice } from '../components/Notice';
import { Text } from '../components/Text';
import { ClockField } from './ClockField';

/** These wait for a control further down, and the footer already asks for it. */
const STILL_TO_COME: Problem[] = ['timeMissing', 'directionMissing'];

type Props = {
  label: string;
  hint?: string;
  /** Whose clocks show the times. */
  city: string;
  texts: ReturnType<typeof gapTexts>;
  gap: Gap;
  setting: GapSetting;
  problem?: Problem;
  focusNow?: boolean;
  onChange(gap: Gap): void;
  onBlur(): void;
  onDirection?(): void;
};

/** Asks how early or late something was: as hours and minutes, or from two clock times. */
export function GapInput(props: Props) {
  const { label, hint, city, texts, gap, setting, problem, focusNow } = props;
  const { onChange, onBlur, onDirection } = props;
  const words = useWords();
  const { t } = words;
  const [takesTheKeyboard] = useState(focusNow && gap.hours === '' && gap.minutes === '');
  const change = (fields: Partial<Gap>) => onChange({ ...gap, ...fields });

  const days = daysOf(gap, setting);
  const minutesLater = readGap(gap, setting).value?.minutesLater;
  const clock = { timeZone: setting.timeZone, flightDate: setting.flightDate, onBlur };

  return (
    <Stack gap="s">
      <Field
        label={label}
        hint={gap.byClock ? t('check.gap.localTime', { city }) : hint}
        problem={problem && STILL_TO_COME.includes(problem) ? undefined : problem}
      >
        {gap.byClock ? (
          <>
            <ClockField
              {...clock}
              label={t(`${texts}.due`)}
              value={gap.due}
              day={days.due}
              onChange={due => change({ due })}
            />
            <ClockField
              {...clock}
              label={t(`${texts}.actual`)}
              value={gap.actual}
              day={days.actual}
              onChange={actual => change({ actual })}
            />
          </>
        ) : (
          <Inline top>
            <NumberInput
              label={t('check.gap.hours')}
              value={gap.hours}
              focusNow={takesTheKeyboard}
              onChangeText={hours => change({ hours })}
              onBlur={gap.hours ? onBlur : undefined}
            />
            <NumberInput
              label={t('check.gap.minutes')}
              value={gap.minutes}
              onChangeText={minutes => change({ minutes })}
              onBlur={onBlur}
            />
          </Inline>
        )}
      </Field>
      {!gap.byClock && !setting.only && (
        <ChipField
          label={t('check.gap.direction')}
          value={gap.direction}
          options={[
            { value: 'LATER', label: t('check.gap.LATER') },
            { value: 'EARLIER', label: t('check.gap.EARLIER') },
          ]}
          onChange={direction => {
            change({ direction });
            onDirection?.();
          }}
        />
      )}
      {gap.byClock && minutesLater !== undefined && (
        <SpokenNotice
          tone="info"
          text={t(minutesLater < 0 ? 'check.gap.workedEarly' : 'check.gap.workedLate', {
            gap: words.duration(Math.abs(minutesLater)),
          })}
        />
      )}
      <LinkButton
        icon={gap.byClock ? 'keyboard-outline' : 'calculator-variant-outline'}
        label={t(gap.byClock ? 'check.gap.typeInstead' : 'check.gap.workItOut')}
        onPress={() => change({ byClock: !gap.byClock })}
      />
    </Stack>
  );
}

function NumberInput({ label, ...input }: InputProps & { label: string }) {
  return (
    <Stack fill gap="xs">
      <Text variant="small">{label}</Text>
      <Input aria-label={label} inputMode="numeric" maxLength={8} {...input} />
    </Stack>
  );
}
