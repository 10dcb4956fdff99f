import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field, useInputStyles } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { CommentComposer } from '@/hooks/library/use-comments';

const MAX_COMMENT_LENGTH = 500;

export function CommentField({ composer }: { composer: CommentComposer }): ReactElement {
  const { t } = useTranslation('library');
  const { colors, scheme } = useTheme();
  const inputStyles = useInputStyles();
  return (
    <Field
      label={composer.isCorrection ? t('comments.correcting') : undefined}
      error={composer.error}
    >
      <View style={styles.row}>
        {composer.isCorrection && (
          <IconButton
            icon="close"
            label={t('comments.cancelCorrection')}
            onPress={composer.clearDraft}
          />
        )}
        <View
          style={[inputStyles.box, styles.box, composer.error !== undefined && inputStyles.invalid]}
        >
          <TextInput
            multiline
            aria-label={t('comments.placeholder')}
            placeholder={t('comments.placeholder')}
            placeholderTextColor={colors.muted}
            keyboardAppearance={scheme}
            maxLength={MAX_COMMENT_LENGTH}
            maxFontSizeMultiplier={2}
            value={composer.text}
            onChangeText={composer.changeText}
            style={[inputStyles.input, styles.input]}
          />
        </View>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('comments.send')}
          disabled={composer.isSending || composer.text.trim() === ''}
          onPress={composer.sendComment}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  box: { flex: 1 },
  input: { maxHeight: 120, alignSelf: 'center' },
});
