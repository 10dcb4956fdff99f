import NativePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import type { DateTimePickerProps } from '@/contexts/services-context';
import { useTheme } from '@/contexts/theme-context';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const MONDAY = 1;

function parseValue({ mode, value }: DateTimePickerProps): Date {
  return parseISO(mode === 'date' ? value : `2000-01-15T${value}`);
}

/** Android's dialog reopens whenever its props change, so the element is created once. */
function AndroidPicker(props: DateTimePickerProps): ReactElement {
  const [dialog] = useState(() => (
    <NativePicker
      mode={props.mode}
      value={parseValue(props)}
      is24Hour
      firstDayOfWeek={MONDAY}
      onChange={(event, date) =>
        event.type === 'set' && date
          ? props.onConfirm(format(date, VALUE_PATTERNS[props.mode]))
          : props.onCancel()
      }
    />
  ));
  return dialog;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { mode, onConfirm, onCancel } = props;
  const { t } = useTranslation('sync');
  const { scheme, colors } = useTheme();
  const [date, setDate] = useState(() => parseValue(props));
  return (
    <BottomSheet
      visible
      title={t(`picker.${mode}Title`)}
      onClose={onCancel}
      footer={
        <Button
          label={t('picker.confirm')}
          onPress={() => onConfirm(format(date, VALUE_PATTERNS[mode]))}
        />
      }
    >
      <NativePicker
        mode={mode}
        value={date}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale="fr-FR"
        themeVariant={scheme}
        accentColor={colors.primary}
        style={styles.picker}
        onChange={(_event, newDate) => newDate && setDate(newDate)}
      />
    </BottomSheet>
  );
}

export function DeviceDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
