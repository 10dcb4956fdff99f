import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useInputStyles } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useTheme } from '@/contexts/theme-context';

type SearchFieldProps = {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
} & TextInputProps;

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors, shadows, scheme } = useTheme();
  const styles = useInputStyles();
  return (
    <View style={[styles.box, { borderColor: colors.divider, boxShadow: shadows.card }]}>
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          color="muted"
          icon="close-circle"
          label={t('field.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          style={styles.trailingButton}
        />
      )}
    </View>
  );
}
