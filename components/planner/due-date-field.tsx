import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, type ChipOption } from '@/components/ui/chip-group';
import { DateField } from '@/components/ui/date-time-field';
import { SPACING } from '@/constants/theme';
import { addDays, DAYS_PER_WEEK, type CalendarDate } from '@/lib/dates/calendar-date';
import { capitalizeFirstLetter } from '@/lib/dates/format-date';
import { formatShortDay } from '@/lib/planner/day-labels';

type DueDateFieldProps = {
  value: CalendarDate | null;
  today: CalendarDate;
  nextClassDate: CalendarDate | undefined;
  error?: string;
  onChange: (date: CalendarDate) => void;
};

/** Any date through the picker, and the likely ones as chips. */
export function DueDateField({
  value,
  today,
  nextClassDate,
  error,
  onChange,
}: DueDateFieldProps): ReactElement {
  const { t } = useTranslation('planner');
  const options = Array.from({ length: DAYS_PER_WEEK }, (_, index): ChipOption<CalendarDate> => {
    const date = addDays(today, index + 1);
    const label = index === 0 ? capitalizeFirstLetter(t('day.tomorrow')) : formatShortDay(date);
    return { value: date, label };
  }).filter((option) => option.value !== nextClassDate);
  if (nextClassDate) {
    const label = t('form.nextClass', { day: formatShortDay(nextClassDate).toLowerCase() });
    options.unshift({ value: nextClassDate, label, icon: 'school' });
  }

  return (
    <View style={styles.field}>
      <DateField
        label={t('form.dueDate')}
        value={value}
        initialValue={today}
        error={error}
        onChange={onChange}
      />
      <ChipGroup scrollable options={options} value={value ?? undefined} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
