import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SessionBlock } from '@/components/review-session/session-block';
import { SlotBlock } from '@/components/timetable/slot-block';
import { TimeGrid, type GridColumn } from '@/components/timetable/time-grid';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { getWeekday, type CalendarDate } from '@/lib/dates/calendar-date';
import type { WallClockDateTime } from '@/lib/dates/time-zone';
import { formatHoliday } from '@/lib/planner/day-labels';
import { getSessionRange, getSlotRange } from '@/lib/planner/overlap-layout';
import type { TimetableSlot } from '@/lib/planner/planner-types';
import {
  buildWeekAgenda,
  listOverdueHomework,
  type DayAgenda,
  type PlannerData,
} from '@/lib/planner/week-agenda';

import { AgendaList, type AgendaHandlers, type AgendaSection } from './agenda-list';
import { WeekDayHeader } from './week-day-header';

type WeekViewProps = AgendaHandlers & {
  data: PlannerData;
  date: CalendarDate;
  clock: WallClockDateTime;
  onOpenDay: (date: CalendarDate) => void;
  onOpenSlot: (slot: TimetableSlot) => void;
};

const HOUR_HEIGHT = 46;
const LAST_SCHOOL_WEEKDAY = 5;
const FREE_WEEKEND_WIDTH_RATIO = 0.72;

export function WeekView({ data, date, clock, ...handlers }: WeekViewProps): ReactElement {
  const { t } = useTranslation('planner');
  const today = clock.date;
  const days = buildWeekAgenda(data, date);
  const holidays = [...new Set(days.flatMap((day) => day.holiday ?? []))];
  const isCurrentWeek = days.some((day) => day.date === today);

  function buildColumn(day: DayAgenda): GridColumn {
    const isFreeWeekend = getWeekday(day.date) > LAST_SCHOOL_WEEKDAY && day.slots.length === 0;
    const slotBlocks = day.slots.map((slot) => ({
      key: slot.id,
      ...getSlotRange(slot),
      content: <SlotBlock slot={slot} variant="compact" onOpen={handlers.onOpenSlot} />,
    }));
    const sessionBlocks = day.sessions.map((scheduled) => ({
      key: scheduled.session.id,
      ...getSessionRange(scheduled),
      content: <SessionBlock scheduled={scheduled} onOpen={handlers.onOpenSession} />,
    }));
    return {
      key: day.date,
      header: <WeekDayHeader day={day} onPress={() => handlers.onOpenDay(day.date)} />,
      widthRatio: isFreeWeekend ? FREE_WEEKEND_WIDTH_RATIO : 1,
      currentTime: day.date === today ? clock.time : undefined,
      blocks: [...slotBlocks, ...sessionBlocks],
    };
  }

  const sections: AgendaSection[] = [
    {
      title: t('sections.overdue'),
      color: 'danger',
      entries: isCurrentWeek ? listOverdueHomework(data.items, days[0]?.date ?? today) : [],
    },
    {
      title: t('sections.toDo'),
      entries: days.flatMap((day) => day.items),
      emptyMessage: t('empty.noWorkWeek'),
    },
  ];

  const header = (
    <>
      {holidays.map((holiday, index) => (
        <Notice key={index} tone="ochre" icon="sunny" message={formatHoliday(holiday)} />
      ))}
      <View style={styles.grid}>
        <TimeGrid columns={days.map(buildColumn)} hourHeight={HOUR_HEIGHT} />
      </View>
    </>
  );

  return <AgendaList header={header} sections={sections} today={today} {...handlers} />;
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACING.md },
});
