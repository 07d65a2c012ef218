import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices, useToday, useWords } from '../../store/hooks';
import { earlierOf, type CalendarDay } from '../../utils/calendar/days';
import { useColors, useIsDark } from '../theme/colors';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './Input';

type Props = {
  label: string;
  value: CalendarDay | null;
  /** Where the calendar opens while there is no value. Today, unless given. */
  opensOn?: CalendarDay;
  earliest?: CalendarDay;
  latest?: CalendarDay;
  onChange(day: CalendarDay): void;
};

export function DayField({ hint, problem, ...picker }: Props & FieldProps) {
  return (
    <Field label={picker.label} hint={hint} problem={problem}>
      <DayPicker {...picker} />
    </Field>
  );
}

export function DayPicker({ label, value, opensOn, earliest, latest, onChange }: Props) {
  const { DatePicker } = useServices();
  const words = useWords();
  const { t } = words;
  const colors = useColors();
  const dark = useIsDark();
  const today = useToday();
  const isInFront = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerBox
        label={label}
        value={value && words.day(value)}
        placeholder={t('common.chooseDay')}
        icon="calendar-blank-outline"
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && isInFront && (
        <DatePicker
          value={value ?? opensOn ?? today}
          // A phone whose clock was set back can put the earliest day after the latest.
          earliest={earliest && latest ? earlierOf(earliest, latest) : earliest}
          latest={latest}
          language={words.language}
          labels={{ title: label, confirm: t('common.done'), cancel: t('common.cancel') }}
          appearance={{ dark, surface: colors.card, text: colors.text, backdrop: colors.backdrop }}
          onPick={day => {
            setIsOpen(false);
            onChange(day);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
