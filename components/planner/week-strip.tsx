import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CalendarProvider, WeekCalendar, type DateData } from 'react-native-calendars';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { PressableScale } from '@/components/ui/pressable-scale';
import { getSubjectAppearance } from '@/constants/subjects';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/theme-context';
import { addDays, DAYS_PER_WEEK, getMonday, type CalendarDate } from '@/lib/dates/calendar-date';
import { formatDate, formatLongDate } from '@/lib/dates/format-date';
import { describeDay } from '@/lib/planner/day-labels';
import { countWeeksBetween } from '@/lib/planner/timetable';
import { buildWeekAgenda, type DayAgenda, type PlannerData } from '@/lib/planner/week-agenda';

import { WeekNavigator, type DateSelection } from './week-navigator';

type DayMarking = {
  selected?: boolean;
  today?: boolean;
  dots?: { key?: string; color: string }[];
  accessibilityLabel?: string;
};

type DayCellProps = { date?: DateData; marking?: DayMarking; onPress?: (date?: DateData) => void };

const DAY_HEIGHT = 58;
const MAX_DOT_COUNT = 3;
const MAX_DAY_FONT_SCALE = 1.15;
/** The card's border and padding, on each side. */
const CARD_INSET = 1 + SPACING.xs;
/** `WeekCalendar` holds 50 pages on each side of its first week, so it is remounted this often. */
const WEEKS_PER_MOUNT = 26;
const CALENDAR_THEME = { calendarBackground: 'transparent' };

function DayCell({ date, marking = {}, onPress }: DayCellProps): ReactElement | null {
  const { colors } = useTheme();
  const styles = useStyles();
  if (!date) return null;
  const { selected = false, today, dots = [], accessibilityLabel } = marking;
  const accentColor = selected ? 'onPrimary' : today && 'primary';

  return (
    <PressableScale
      aria-label={accessibilityLabel ?? formatLongDate(date.dateString)}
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

function listDaySubjects({ items, sessions }: DayAgenda): string[] {
  const subjects = [...items, ...sessions.map(({ test }) => test)].map(({ subject }) => subject);
  return [...new Set(subjects)].slice(0, MAX_DOT_COUNT);
}

export function WeekStrip({
  data,
  ...selection
}: DateSelection & { data: PlannerData }): ReactElement {
  const { date, today, onSelectDate } = selection;
  const { tones } = useTheme();
  const styles = useStyles();
  const contentWidth = Math.min(useWindowDimensions().width, SIZES.maxContentWidth);
  const calendarWidth = Math.floor(contentWidth - 2 * (SIZES.gutter + CARD_INSET));
  const monday = getMonday(date);

  // The neighbouring weeks are marked too, since a swipe shows them before it ends.
  const days = useMemo(
    () =>
      [-DAYS_PER_WEEK, 0, DAYS_PER_WEEK].flatMap((offset) =>
        buildWeekAgenda(data, addDays(monday, offset)),
      ),
    [data, monday],
  );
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

  const handleDateChange = useCallback(
    (newDate: CalendarDate, updateSource: string) => {
      if (updateSource === 'propUpdate') return;
      const isSwipeToThisWeek =
        updateSource === 'weekScroll' && getMonday(newDate) === getMonday(today);
      onSelectDate(isSwipeToThisWeek ? today : newDate);
    },
    [onSelectDate, today],
  );
  const mountIndex = Math.round(countWeeksBetween(today, date) / WEEKS_PER_MOUNT);

  return (
    <Card style={styles.card}>
      <View style={styles.navigator}>
        <WeekNavigator {...selection} />
      </View>
      <CalendarProvider
        key={`${today}/${calendarWidth}/${mountIndex}`}
        date={date}
        onDateChanged={handleDateChange}
        style={styles.calendar}
      >
        <WeekCalendar
          firstDay={1}
          hideDayNames
          allowShadow={false}
          calendarWidth={calendarWidth}
          calendarHeight={DAY_HEIGHT}
          dayComponent={DayCell}
          markedDates={Object.fromEntries(markings)}
          theme={CALENDAR_THEME}
          style={styles.week}
        />
      </CalendarProvider>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { padding: SPACING.xs, paddingTop: 0 },
    navigator: { paddingLeft: SPACING.md, marginVertical: -2 },
    calendar: { flexGrow: 0, flexBasis: DAY_HEIGHT, height: DAY_HEIGHT },
    week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
    day: {
      height: DAY_HEIGHT,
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
