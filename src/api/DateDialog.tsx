import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from './DatePicker';
import { errors } from './errors';
import { fromPicker, toPicker } from './pickerDays';

/** Android's own date dialog. Its colours and month names are the phone's. */
export function DateDialog({
  value,
  earliest,
  latest,
  labels,
  onPick,
  onDismiss,
}: DatePickerProps) {
  const pick = useEffectEvent((date: Date) => onPick(fromPicker(date)));
  const dismiss = useEffectEvent(() => onDismiss());
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPicker(value),
      minimumDate: earliest ? toPicker(earliest) : undefined,
      maximumDate: latest ? toPicker(latest) : undefined,
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.cancel },
      onValueChange: (_event, date) => pick(date),
      onDismiss: () => dismiss(),
      onError: error => {
        errors.report('DATE_PICKER', error);
        dismiss();
      },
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
