import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Field, useInputStyles, type FieldProps } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { useTheme } from '@/contexts/theme-context';

export type TextFieldProps = {
  label: string;
  /** Shows the length of `value` against `maxLength`. */
  showCounter?: boolean;
  ref?: Ref<TextInput>;
} & TextInputProps &
  FieldProps;

/** A labelled text input. `secureTextEntry` adds a button that reveals the password. */
export function TextField({
  label,
  optional,
  hint,
  error,
  showCounter = false,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors, scheme } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const counter = showCounter
    ? `${inputProps.value?.length ?? 0}/${inputProps.maxLength}`
    : undefined;

  return (
    <Field label={label} optional={optional} hint={hint} error={error} counter={counter}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            color="muted"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? t('field.hidePassword') : t('field.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.trailingButton}
          />
        )}
      </View>
    </Field>
  );
}
