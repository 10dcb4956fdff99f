import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/list-row';
import { addDays, type CalendarDate } from '@/lib/dates/calendar-date';
import { capitalizeFirstLetter, formatLongDate } from '@/lib/dates/format-date';
import { formatRoom, formatSlotTimes, joinDetails } from '@/lib/planner/day-labels';
import type { PlannerItem } from '@/lib/planner/planner-types';
import { findNextClass, type Timetable } from '@/lib/planner/timetable';

type HomeworkDetailsProps = {
  homework: PlannerItem;
  timetable: Timetable;
  today: CalendarDate;
  onPostpone: (dueDate: CalendarDate) => void;
  onConvertToTest: () => void;
};

/** The class at which a homework is due, and the two usual corrections. */
export function HomeworkDetails({
  homework: { subject, due_date, done },
  timetable,
  today,
  onPostpone,
  onConvertToTest,
}: HomeworkDetailsProps): ReactElement | null {
  const { t } = useTranslation('planner');
  const dueClass = findNextClass(timetable, addDays(due_date, -1), subject);
  const slot = dueClass?.date === due_date ? dueClass.slot : undefined;
  const lastDate = due_date > today ? due_date : today;
  const followingClass = findNextClass(timetable, lastDate, subject);
  const laterDate = followingClass?.date ?? addDays(lastDate, 1);
  if (done && !slot) return null;

  return (
    <ListGroup>
      {slot && (
        <ListRow
          icon="school"
          title={t('homework.dueInClass')}
          subtitle={joinDetails(formatSlotTimes(slot), slot.room && formatRoom(slot.room))}
        />
      )}
      {!done && (
        <ListRow
          icon="arrow-redo"
          title={t(followingClass ? 'homework.postponeToClass' : 'homework.postpone')}
          subtitle={capitalizeFirstLetter(formatLongDate(laterDate))}
          onPress={() => onPostpone(laterDate)}
        />
      )}
      {!done && (
        <ListRow
          icon="flag"
          title={t('homework.convertToTest')}
          subtitle={t('menu.testHint')}
          onPress={onConvertToTest}
        />
      )}
    </ListGroup>
  );
}
