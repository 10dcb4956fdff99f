import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HolidayCard } from '@/components/timetable/holiday-card';
import { HolidaySheet } from '@/components/timetable/holiday-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useProfile } from '@/hooks/account/use-profile';
import { useToday } from '@/hooks/dates/use-now';
import { useTimetableActions } from '@/hooks/planner/use-timetable-actions';
import { MAX_HOLIDAY_COUNT } from '@/lib/planner/form-values';
import type { Holiday } from '@/lib/planner/planner-types';
import { addHoliday, removeHoliday } from '@/lib/planner/timetable';

export default function HolidaysScreen(): ReactElement {
  const { t } = useTranslation('timetable');
  const { holidays } = useProfile();
  const today = useToday();
  const { setHolidays } = useTimetableActions();
  const [isAdding, setIsAdding] = useState(false);
  const [editedHoliday, setEditedHoliday] = useState<Holiday | null>(null);

  return (
    <Screen
      header={<StackHeader title={t('holidays.title')} subtitle={t('holidays.subtitle')} />}
      footer={
        holidays.length < MAX_HOLIDAY_COUNT ? (
          <Button icon="add" label={t('holidays.add')} onPress={() => setIsAdding(true)} />
        ) : (
          <Notice tone="warning" message={t('holidays.limit', { count: MAX_HOLIDAY_COUNT })} />
        )
      }
    >
      {holidays.length === 0 && (
        <EmptyState
          illustration="agenda"
          title={t('holidays.emptyTitle')}
          message={t('holidays.emptyMessage')}
        />
      )}
      {holidays.map((holiday, index) => (
        <HolidayCard
          key={index}
          holiday={holiday}
          today={today}
          onPress={() => setEditedHoliday(holiday)}
        />
      ))}
      {isAdding && (
        <HolidaySheet
          title={t('holidays.create')}
          initialValues={{ name: '', start_date: today, end_date: today }}
          onSubmit={(holiday) => setHolidays(addHoliday(holidays, holiday))}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedHoliday && (
        <HolidaySheet
          title={t('holidays.edit')}
          initialValues={editedHoliday}
          onSubmit={(holiday) =>
            setHolidays(addHoliday(removeHoliday(holidays, editedHoliday), holiday))
          }
          onDelete={() =>
            void setHolidays(removeHoliday(holidays, editedHoliday), t('holidays.deleted'))
          }
          onClose={() => setEditedHoliday(null)}
        />
      )}
    </Screen>
  );
}
