import { Platform } from 'react-native';
import type { CalendarDay } from '../utils/calendar/days';
import type { Language } from '../utils/i18n/languages';
import { DateDialog } from './DateDialog';
import { DateSheet } from './DateSheet';

/** The picker covers the screen for as long as it is mounted. */
export type DatePickerProps = {
  value: CalendarDay;
  earliest?: CalendarDay;
  latest?: CalendarDay;
  language: Language;
  labels: { title: string; confirm: string; cancel: string };
  appearance: { dark: boolean; surface: string; text: string; backdrop: string };
  onPick(day: CalendarDay): void;
  onDismiss(): void;
};

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'ios' ? <DateSheet {...props} /> : <DateDialog {...props} />;
}
