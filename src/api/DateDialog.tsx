import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { dayOf, noonOn } from '../utils/calendar/days';
import type { DatePickerProps } from './DatePicker';

/** Android's own date dialog. Its colours and month names are the phone's. */
export function DateDialog({
  value,
  earliest,
  latest,
  labels,
  onPick,
  onDismiss,
}: DatePickerProps) {
  const pick = useEffectEvent((date: Date) => onPick(dayOf(date)));
  const dismiss = useEffectEvent(() => onDismiss());
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: noonOn(value),
      minimumDate: earliest ? noonOn(earliest) : undefined,
      maximumDate: latest ? noonOn(latest) : undefined,
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onValueChange: (_event, date) => pick(date),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    }),
  );

  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
