import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SIZES, SPACING } from '@/constants/theme';
import { getMonday, type CalendarDate } from '@/lib/dates/calendar-date';
import { countWeeksBetween } from '@/lib/planner/timetable';
import type { PlannerData } from '@/lib/planner/week-agenda';

import { WeekDays } from './week-days';
import { WeekNavigator, type DateSelection } from './week-navigator';
import { PAGES_PER_SIDE, WeekPager } from './week-pager';

/** The card's border and padding, on each side. */
const CARD_INSET = 1 + SPACING.xs;
/** The pager is remounted this often, so that the selected week stays far from its last page. */
const WEEKS_PER_MOUNT = PAGES_PER_SIDE / 2;

export function WeekStrip({
  data,
  ...selection
}: DateSelection & { data: PlannerData }): ReactElement {
  const { date, today, onSelectDate } = selection;
  const contentWidth = Math.min(useWindowDimensions().width, SIZES.maxContentWidth);
  const pageWidth = Math.floor(contentWidth - 2 * (SIZES.gutter + CARD_INSET));
  const mountIndex = Math.round(countWeeksBetween(today, date) / WEEKS_PER_MOUNT);

  function selectWeek(monday: CalendarDate): void {
    onSelectDate(monday === getMonday(today) ? today : monday);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.navigator}>
        <WeekNavigator {...selection} />
      </View>
      <WeekPager
        key={`${today}/${pageWidth}/${mountIndex}`}
        monday={getMonday(date)}
        pageWidth={pageWidth}
        renderWeek={(monday) => <WeekDays data={data} monday={monday} {...selection} />}
        onChangeWeek={selectWeek}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, paddingTop: 0 },
  navigator: { paddingLeft: SPACING.md, marginVertical: -2 },
});
