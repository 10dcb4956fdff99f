import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { FormSheet, type FormSheetProps } from '@/components/ui/form-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import {
  MAX_TITLE_LENGTH,
  parseItemForm,
  type ItemFormValues,
  type ItemValues,
} from '@/lib/planner/form-values';
import { findNextClass, sortSubjectsForDate, type Timetable } from '@/lib/planner/timetable';

import { DueDateField } from './due-date-field';
import { SubjectField } from './subject-field';

type ItemSheetProps = FormSheetProps<ItemValues> & {
  initialValues: ItemFormValues;
  subjects: readonly string[];
  timetable: Timetable;
  today: CalendarDate;
  /** Whether choosing a subject replaces the initial date by that subject's next class. */
  proposesDueDate?: boolean;
  /** Hides the choice between homework and test, when a menu has just made it. */
  isTypeFixed?: boolean;
};

/** The form of a homework or a test, saved or not. `children` show above the fields. */
export function ItemSheet({
  initialValues,
  subjects,
  timetable,
  today,
  proposesDueDate = initialValues.due_date === null,
  isTypeFixed = false,
  onSubmit,
  children,
  ...sheetProps
}: ItemSheetProps): ReactElement {
  const { t } = useTranslation('planner');
  const form = useForm<ItemFormValues>({ defaultValues: initialValues });
  const { control } = form;
  const [type, subject] = useWatch({ control, name: ['type', 'subject'] });
  const [isDateChosen, setIsDateChosen] = useState(!proposesDueDate);

  function proposeDueDate(newSubject: string): void {
    if (isDateChosen) return;
    const date = findNextClass(timetable, today, newSubject)?.date ?? initialValues.due_date;
    if (date) form.setValue('due_date', date, { shouldValidate: true });
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={(formValues) => {
        const values = parseItemForm(formValues);
        return values !== null && onSubmit(values);
      }}
    >
      {children}
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t(`form.placeholder.${type}`)}
        autoFocus={initialValues.title === ''}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        rules={{
          validate: (title) => title.trim() !== '' || t('form.titleRequired'),
          maxLength: {
            value: MAX_TITLE_LENGTH,
            message: t('form.tooLong', { count: MAX_TITLE_LENGTH }),
          },
        }}
      />
      <SubjectField
        control={control}
        name="subject"
        subjects={sortSubjectsForDate(subjects, timetable, today)}
        onChange={proposeDueDate}
      />
      <Controller
        control={control}
        name="due_date"
        rules={{ required: t('form.dateRequired') }}
        render={({ field, fieldState }) => (
          <DueDateField
            value={field.value}
            today={today}
            nextClassDate={findNextClass(timetable, today, subject)?.date}
            error={fieldState.error?.message}
            onChange={(date) => {
              setIsDateChosen(true);
              field.onChange(date);
            }}
          />
        )}
      />
      {!isTypeFixed && (
        <ChipGroup
          label={t('form.type')}
          options={[
            { value: 'homework', label: t('type.homework'), icon: 'checkbox-outline' },
            { value: 'test', label: t('type.test'), icon: 'flag', tone: 'danger' },
          ]}
          value={type}
          onChange={(newType) => form.setValue('type', newType, { shouldDirty: true })}
        />
      )}
    </FormSheet>
  );
}
