import type { ReactElement } from 'react';
import { Controller, useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SubjectField } from '@/components/planner/subject-field';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { TimeField } from '@/components/ui/date-time-field';
import { Field } from '@/components/ui/field';
import { FormSheet, type FormSheetProps } from '@/components/ui/form-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { SPACING } from '@/constants/theme';
import {
  computeEndTime,
  MAX_ROOM_LENGTH,
  parseSlotForm,
  type SlotFormValues,
  type SlotValues,
} from '@/lib/planner/form-values';
import { WEEK_ROTATIONS } from '@/lib/planner/timetable';

import { WeekdayPicker } from './weekday-picker';

type SlotSheetProps = FormSheetProps<SlotValues> & {
  initialValues: SlotFormValues;
  subjects: readonly string[];
  /** Adds a button that closes the sheet and deletes the class. */
  onDelete?: () => void;
};

function TimeRangeFields({ form }: { form: UseFormReturn<SlotFormValues> }): ReactElement {
  const { t } = useTranslation('timetable');
  const { control } = form;
  const required = t('slot.timeRequired');
  const start = useController({ control, name: 'start_time', rules: { required } });
  const end = useController({
    control,
    name: 'end_time',
    rules: {
      required,
      validate: (endTime, { start_time }) =>
        (endTime ?? '') > (start_time ?? '') || t('slot.endBeforeStart'),
    },
  });

  function moveStart(startTime: string): void {
    const endTime = computeEndTime(form.getValues(), startTime);
    start.field.onChange(startTime);
    end.field.onChange(endTime);
  }

  return (
    <View style={styles.times}>
      <View style={styles.time}>
        <TimeField
          label={t('slot.start')}
          value={start.field.value}
          error={start.fieldState.error?.message}
          onChange={moveStart}
        />
      </View>
      <View style={styles.time}>
        <TimeField
          label={t('slot.end')}
          value={end.field.value}
          error={end.fieldState.error?.message}
          onChange={end.field.onChange}
        />
      </View>
    </View>
  );
}

/** The form of a class, saved or not. `children` show above the fields. */
export function SlotSheet({
  initialValues,
  subjects,
  onSubmit,
  onDelete,
  children,
  ...sheetProps
}: SlotSheetProps): ReactElement {
  const { t } = useTranslation(['timetable', 'planner']);
  const form = useForm<SlotFormValues>({ defaultValues: initialValues });
  const { control } = form;
  const rotationOptions = [null, ...WEEK_ROTATIONS].map((rotation) => ({
    value: rotation,
    label: rotation ? t('planner:week.rotation', { rotation }) : t('rotation.everyWeek'),
  }));

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={(formValues) => {
        const values = parseSlotForm(formValues);
        return values !== null && onSubmit(values);
      }}
    >
      {children}
      <SubjectField control={control} name="subject" subjects={subjects} />
      <Controller
        control={control}
        name="weekday"
        rules={{ required: t('slot.weekdayRequired') }}
        render={({ field, fieldState }) => (
          <Field label={t('slot.weekday')} error={fieldState.error?.message}>
            <WeekdayPicker value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <TimeRangeFields form={form} />
      <Controller
        control={control}
        name="week_rotation"
        render={({ field: { value, onChange } }) => (
          <ChipGroup
            label={t('slot.rotation')}
            options={rotationOptions}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="room"
        optional
        label={t('slot.room')}
        placeholder={t('slot.roomPlaceholder')}
        maxLength={MAX_ROOM_LENGTH}
        rules={{
          maxLength: {
            value: MAX_ROOM_LENGTH,
            message: t('planner:form.tooLong', { count: MAX_ROOM_LENGTH }),
          },
        }}
      />
      {onDelete && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('slot.remove')}
          onPress={() => {
            sheetProps.onClose();
            onDelete();
          }}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: SPACING.md },
  time: { flex: 1 },
});
