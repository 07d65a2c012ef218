import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, TextInput, View } from 'react-native';
import * as v from 'valibot';
import type { DatePickerProps } from '../../src/api/DatePicker';
import { calendarDaySchema, type CalendarDay } from '../../src/utils/calendar/days';
import { MonthCalendar } from './MonthCalendar';

/** A month calendar, under a field in which the day can be typed instead. */
export function FakeDatePicker(props: DatePickerProps) {
  const { value, earliest, latest, language, labels, appearance, onPick, onDismiss } = props;
  const [typed, setTyped] = useState(value);
  const [dayInView, setDayInView] = useState(value);

  const isAllowed = (day: CalendarDay) => day >= (earliest ?? day) && day <= (latest ?? day);
  const canConfirm = v.is(calendarDaySchema, typed) && isAllowed(typed);
  const ink = { color: appearance.text };

  function choose(text: string) {
    setTyped(text);
    if (v.is(calendarDaySchema, text)) {
      setDayInView(text);
    }
  }

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={[styles.backdrop, { backgroundColor: appearance.backdrop }]}>
        <View style={[styles.sheet, { backgroundColor: appearance.surface }]}>
          <Text accessibilityRole="header" style={[styles.title, ink]}>
            {labels.title}
          </Text>
          <TextInput
            accessibilityLabel="YYYY-MM-DD"
            placeholder="YYYY-MM-DD"
            value={typed}
            onChangeText={choose}
            style={[styles.input, ink]}
          />
          <MonthCalendar
            dayInView={dayInView}
            selected={typed}
            language={language}
            color={appearance.text}
            isAllowed={isAllowed}
            onTurn={setDayInView}
            onSelect={choose}
          />
          <View style={styles.buttons}>
            <Pressable accessibilityRole="button" onPress={() => onDismiss()} style={styles.button}>
              <Text style={[styles.buttonLabel, ink]}>{labels.cancel}</Text>
            </Pressable>
            <Pressable
              accessibilityRole="button"
              disabled={!canConfirm}
              onPress={() => onPick(typed)}
              style={[
                styles.button,
                { backgroundColor: appearance.text },
                !canConfirm && styles.disabled,
              ]}
            >
              <Text style={[styles.buttonLabel, { color: appearance.surface }]}>
                {labels.confirm}
              </Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    gap: 12,
    padding: 16,
    paddingTop: 20,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  title: { fontFamily: 'IBMPlexSans-Bold', fontSize: 20 },
  input: {
    minHeight: 48,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: '#7D879C',
    borderRadius: 12,
    fontFamily: 'IBMPlexSans-Regular',
    fontSize: 17,
  },
  buttons: { flexDirection: 'row', gap: 12 },
  button: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
  buttonLabel: { fontFamily: 'IBMPlexSans-SemiBold', fontSize: 16 },
  disabled: { opacity: 0.35 },
});
