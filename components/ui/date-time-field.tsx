import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Field, useInputStyles, type FieldProps } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import { useServices } from '@/contexts/services-context';
import { fromLocalDate } from '@/lib/dates/calendar-date';
import { capitalizeFirstLetter, formatLongDate, formatTime } from '@/lib/dates/format-date';

type DateTimeFieldProps = {
  label: string;
  /** `YYYY-MM-DD` for a date, `HH:MM` for a time, or null while nothing is chosen. */
  value: string | null;
  /** Where the picker opens when `value` is null: today or 08:00 by default. */
  initialValue?: string;
  onChange: (value: string) => void;
} & FieldProps;

type PickerFieldProps = {
  mode: 'date' | 'time';
  initialValue: string;
  displayText: string;
} & DateTimeFieldProps;

const DEFAULT_TIME = '08:00';

function PickerField({
  mode,
  value,
  initialValue,
  displayText,
  onChange,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const { DateTimePicker } = useServices();
  const inputStyles = useInputStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmValue(pickedValue: string): void {
    setIsPickerOpen(false);
    onChange(pickedValue);
  }

  return (
    <Field {...fieldProps}>
      <PressableScale
        aria-label={t('field.labelWithValue', { label: fieldProps.label, value: displayText })}
        onPress={openPicker}
        style={[inputStyles.box, Boolean(fieldProps.error) && inputStyles.invalid]}
      >
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} color="primary" />
        <AppText color={value ? 'text' : 'muted'} style={styles.value}>
          {displayText}
        </AppText>
      </PressableScale>
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          value={value ?? initialValue}
          onConfirm={confirmValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

export function DateField({
  initialValue = fromLocalDate(new Date()),
  ...props
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const displayText = props.value
    ? capitalizeFirstLetter(formatLongDate(props.value))
    : t('field.chooseDate');
  return (
    <PickerField {...props} mode="date" initialValue={initialValue} displayText={displayText} />
  );
}

export function TimeField({
  initialValue = DEFAULT_TIME,
  ...props
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <PickerField
      {...props}
      mode="time"
      initialValue={initialValue}
      displayText={props.value ? formatTime(props.value) : t('field.chooseTime')}
    />
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
