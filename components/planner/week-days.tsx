import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { AppText } from '@/components/ui/app-text';
import { PressableScale } from '@/components/ui/pressable-scale';
import { getSubjectAppearance } from '@/constants/subjects';
import { RADII } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/theme-context';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/format-date';
import { describeDay } from '@/lib/planner/day-labels';
import { buildWeekAgenda, type DayAgenda, type PlannerData } from '@/lib/planner/week-agenda';

import type { DateSelection } from './week-navigator';

type WeekDaysProps = DateSelection & { data: PlannerData; monday: CalendarDate };

type DayMarking = {
  selected?: boolean;
  today?: boolean;
  dots?: { key?: string; color: string }[];
  accessibilityLabel?: string;
};

type DayCellProps = { date?: DateData; marking?: DayMarking; onPress?: (date?: DateData) => void };

const MIN_DAY_HEIGHT = 58;
const MAX_DOT_COUNT = 3;
/** The largest scale at which a weekday's name fits a seventh of a 320-point screen. */
const MAX_DAY_FONT_SCALE = 1.3;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** `Calendar` lays out a whole month, in which only the days of the week have a marking. */
function DayCell({ date, marking, onPress }: DayCellProps): ReactElement | null {
  const { colors } = useTheme();
  const styles = useStyles();
  if (!date || !marking) return null;
  const { selected = false, today, dots = [], accessibilityLabel } = marking;
  const accentColor = selected ? 'onPrimary' : today && 'primary';

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-selected={selected}
      haptic="selection"
      onPress={() => onPress?.(date)}
      style={[styles.day, today && styles.today, selected && styles.selectedDay]}
    >
      <AppText
        variant="supporting"
        color={accentColor || 'muted'}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {formatDate(date.dateString, 'EEE').replace('.', '')}
      </AppText>
      <AppText
        variant="button"
        color={accentColor || 'text'}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {date.day}
      </AppText>
      <View style={styles.dots}>
        {dots.map(({ key, color }) => (
          <View
            key={key}
            style={[styles.dot, { backgroundColor: selected ? colors.onPrimary : color }]}
          />
        ))}
      </View>
    </PressableScale>
  );
}

function EmptyHeader(): null {
  return null;
}

function listDaySubjects({ items, sessions }: DayAgenda): string[] {
  const subjects = [...items, ...sessions.map(({ test }) => test)].map(({ subject }) => subject);
  return [...new Set(subjects)].slice(0, MAX_DOT_COUNT);
}

/** The seven days from `monday`, each with a dot for the subjects that have work on it. */
export function WeekDays({ data, monday, date, today, onSelectDate }: WeekDaysProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const days = useMemo(() => buildWeekAgenda(data, monday), [data, monday]);
  const markings = days.map((day): [CalendarDate, DayMarking] => [
    day.date,
    {
      selected: day.date === date,
      today: day.date === today,
      accessibilityLabel: describeDay(day),
      dots: listDaySubjects(day).map((subject) => ({
        key: subject,
        color: tones[getSubjectAppearance(subject).tone].foreground,
      })),
    },
  ]);

  return (
    <Calendar
      current={monday}
      firstDay={1}
      disableMonthChange
      customHeader={EmptyHeader}
      dayComponent={DayCell}
      markedDates={Object.fromEntries(markings)}
      onDayPress={({ dateString }) => onSelectDate(dateString)}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    calendar: { paddingLeft: 0, paddingRight: 0 },
    day: {
      minHeight: MIN_DAY_HEIGHT,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.tile,
    },
    today: { backgroundColor: colors.tint },
    selectedDay: { backgroundColor: colors.primary },
    dots: { height: 7, flexDirection: 'row', gap: 3 },
    dot: { width: 5, height: 5, borderRadius: RADII.pill },
  }),
);
