import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-time-field';
import { FormSheet, type FormSheetProps } from '@/components/ui/form-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { MAX_HOLIDAY_NAME_LENGTH } from '@/lib/planner/form-values';
import type { Holiday } from '@/lib/planner/planner-types';

type HolidaySheetProps = FormSheetProps<Holiday> & {
  initialValues: Holiday;
  /** Adds a button that closes the sheet and deletes the holiday. */
  onDelete?: () => void;
};

export function HolidaySheet({
  initialValues,
  onSubmit,
  onDelete,
  ...sheetProps
}: HolidaySheetProps): ReactElement {
  const { t } = useTranslation('timetable');
  const form = useForm<Holiday>({ defaultValues: initialValues });
  const { control } = form;
  const start = useController({ control, name: 'start_date' });
  const end = useController({
    control,
    name: 'end_date',
    rules: {
      validate: (endDate, { start_date }) => endDate >= start_date || t('holidays.endBeforeStart'),
    },
  });

  function moveStart(startDate: CalendarDate): void {
    start.field.onChange(startDate);
    end.field.onChange(end.field.value < startDate ? startDate : end.field.value);
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={(holiday) => onSubmit({ ...holiday, name: holiday.name.trim() })}
    >
      <FormTextField
        control={control}
        name="name"
        optional
        label={t('holidays.name')}
        placeholder={t('holidays.namePlaceholder')}
        maxLength={MAX_HOLIDAY_NAME_LENGTH}
      />
      <DateField label={t('holidays.start')} value={start.field.value} onChange={moveStart} />
      <DateField
        label={t('holidays.end')}
        value={end.field.value}
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
      {onDelete && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('holidays.remove')}
          onPress={() => {
            sheetProps.onClose();
            onDelete();
          }}
        />
      )}
    </FormSheet>
  );
}
