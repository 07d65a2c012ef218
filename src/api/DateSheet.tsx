import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CalendarDay } from '../utils/calendar/days';
import type { DatePickerProps } from './DatePicker';
import { fromPicker, toPicker } from './pickerDays';

/** iOS's own calendar, in a sheet at the foot of the screen. */
export function DateSheet(props: DatePickerProps) {
  const { earliest, latest, language, labels, appearance, onPick, onDismiss } = props;
  const { dark, surface, text, backdrop } = appearance;
  const [day, setDay] = useState(nearestAllowedDay(props));
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View
        style={[styles.fill, { backgroundColor: backdrop, paddingTop: insets.top }]}
        onAccessibilityEscape={onDismiss}
      >
        <Pressable accessible={false} style={styles.fill} onPress={onDismiss} />
        <View style={[styles.sheet, { backgroundColor: surface, paddingBottom: insets.bottom }]}>
          <ScrollView alwaysBounceVertical={false}>
            <Text role="heading" style={[styles.title, { color: text }]}>
              {labels.title}
            </Text>
            <DateTimePicker
              mode="date"
              display="inline"
              value={toPicker(day)}
              minimumDate={earliest ? toPicker(earliest) : undefined}
              maximumDate={latest ? toPicker(latest) : undefined}
              // Plain "en" would start the week on Sunday.
              locale={language === 'en' ? 'en-GB' : language}
              themeVariant={dark ? 'dark' : 'light'}
              onValueChange={(_event, date) => setDay(fromPicker(date))}
              style={styles.calendar}
            />
          </ScrollView>
          <View style={styles.buttons}>
            <SheetButton label={labels.cancel} color={text} fill={surface} onPress={onDismiss} />
            <SheetButton
              label={labels.confirm}
              color={surface}
              fill={text}
              onPress={() => onPick(day)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

/** The calendar moves a day that is out of range without reporting it. */
function nearestAllowedDay({ value, earliest, latest }: DatePickerProps): CalendarDay {
  if (earliest && value < earliest) return earliest;
  if (latest && value > latest) return latest;
  return value;
}

type SheetButtonProps = { label: string; color: string; fill: string; onPress(): void };

function SheetButton({ label, color, fill, onPress }: SheetButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, { backgroundColor: fill }, pressed && styles.pressed]}
    >
      <Text style={[styles.label, { color }]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: 16, borderTopRightRadius: 16 },
  title: { fontFamily: 'IBMPlexSans-SemiBold', fontSize: 20, padding: 16, paddingBottom: 4 },
  calendar: { alignSelf: 'center' },
  buttons: { flexDirection: 'row', gap: 8, padding: 16 },
  button: { flex: 1, minHeight: 48, justifyContent: 'center', padding: 8, borderRadius: 12 },
  pressed: { opacity: 0.6 },
  label: { fontFamily: 'IBMPlexSans-SemiBold', fontSize: 17, textAlign: 'center' },
});
