import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import {
  dayOf,
  noonOn,
  plusDays,
  plusMonths,
  type CalendarDay,
} from '../../src/utils/calendar/days';
import type { Language } from '../../src/utils/i18n/languages';
import { DATE_LOCALES } from '../../src/utils/i18n/words';

type Props = {
  dayInView: CalendarDay;
  selected: string;
  language: Language;
  color: string;
  isAllowed(day: CalendarDay): boolean;
  onTurn(dayInView: CalendarDay): void;
  onSelect(day: CalendarDay): void;
};

const monthOf = (day: CalendarDay) => day.slice(0, 7);
const weekFrom = (monday: CalendarDay) => Array.from({ length: 7 }, (_, n) => plusDays(monday, n));

export function MonthCalendar(props: Props) {
  const { dayInView, selected, language, color, isAllowed, onTurn, onSelect } = props;
  const firstMonday = dayOf(startOfISOWeek(noonOn(`${monthOf(dayInView)}-01`)));
  // Always six weeks, so that the arrows stay in place from month to month.
  const mondays = Array.from({ length: 6 }, (_, week) => plusDays(firstMonday, week * 7));

  const inWords = (day: CalendarDay, pattern: string) =>
    format(noonOn(day), pattern, { locale: DATE_LOCALES[language] });

  function renderArrow(icon: 'chevron-left' | 'chevron-right', target: CalendarDay) {
    return (
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={inWords(target, 'LLLL yyyy')}
        onPress={() => onTurn(target)}
        style={styles.cell}
      >
        <MaterialDesignIcons name={icon} size={26} color={color} />
      </Pressable>
    );
  }

  function renderDay(day: CalendarDay) {
    if (monthOf(day) !== monthOf(dayInView)) {
      return <View key={day} style={styles.cell} />;
    }
    const isSelected = day === selected;
    return (
      <Pressable
        key={day}
        accessibilityRole="button"
        accessibilityLabel={inWords(day, 'PPP')}
        aria-selected={isSelected}
        disabled={!isAllowed(day)}
        onPress={() => onSelect(day)}
        style={[styles.cell, isSelected && styles.selected, !isAllowed(day) && styles.disabled]}
      >
        <Text style={[styles.day, { color }, isSelected && styles.selectedDay]}>
          {inWords(day, 'd')}
        </Text>
      </Pressable>
    );
  }

  return (
    <View>
      <View style={styles.row}>
        {renderArrow('chevron-left', plusMonths(dayInView, -1))}
        <Text style={[styles.month, { color }]}>{inWords(dayInView, 'LLLL yyyy')}</Text>
        {renderArrow('chevron-right', plusMonths(dayInView, 1))}
      </View>
      <View style={styles.row} aria-hidden>
        {weekFrom(firstMonday).map(day => (
          <Text key={day} style={[styles.weekday, { color }]}>
            {inWords(day, 'EEEEEE')}
          </Text>
        ))}
      </View>
      {mondays.map(monday => (
        <View key={monday} style={styles.row}>
          {weekFrom(monday).map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
  month: { flex: 5, textAlign: 'center', fontFamily: 'IBMPlexSans-SemiBold', fontSize: 17 },
  weekday: {
    flex: 1,
    paddingVertical: 4,
    textAlign: 'center',
    fontFamily: 'IBMPlexSans-Regular',
    fontSize: 13,
    opacity: 0.7,
  },
  day: { fontFamily: 'IBMPlexSans-Regular', fontSize: 16 },
  selected: { backgroundColor: '#FFB627' },
  selectedDay: { fontFamily: 'IBMPlexSans-Bold', color: '#12203B' },
  disabled: { opacity: 0.35 },
});
