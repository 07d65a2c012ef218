import type { CalendarDay } from '../utils/calendar/days';
import type { Language } from '../utils/i18n/languages';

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
