import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { FONT_FAMILIES, RADII, SPACING } from '@/constants/theme';
import type { DateTimePickerProps } from '@/contexts/services-context';
import { useTheme } from '@/contexts/theme-context';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function BrowserDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation('sync');
  const { scheme, colors } = useTheme();
  const [pickedValue, setPickedValue] = useState(value);
  const title = t(`picker.${mode}Title`);
  return (
    <BottomSheet
      visible
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t('picker.confirm')}
          disabled={!pickedValue}
          onPress={() => onConfirm(pickedValue)}
        />
      }
    >
      <input
        type={mode}
        aria-label={title}
        data-testid="date-time-picker"
        value={pickedValue}
        onChange={(event) => setPickedValue(event.target.value)}
        style={{
          padding: SPACING.lg,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: RADII.button,
          background: colors.card,
          color: colors.text,
          colorScheme: scheme,
          font: `21px ${FONT_FAMILIES.bold}`,
        }}
      />
    </BottomSheet>
  );
}
