import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { MAX_LESSON_LENGTH } from '@/lib/chapter/limits';
import { requireText } from '@/lib/chapter/text-rules';
import type { ChapterPage } from '@/lib/chapter/types';
import { getErrorText } from '@/lib/i18n/error-text';

type PageTextSheetProps = {
  page: ChapterPage;
  isSaving: boolean;
  error: Error | null;
  onSave: (text: string) => void;
  onClose: () => void;
};

export function PageTextSheet({
  page,
  isSaving,
  error,
  onSave,
  onClose,
}: PageTextSheetProps): ReactElement {
  const { t } = useTranslation(['chapter', 'common']);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { text: page.text } });
  const submitForm = handleSubmit(({ text }) => onSave(text));
  const uncertainCount = page.uncertain_lines.length;

  return (
    <BottomSheet
      visible
      title={t('lesson.editTitle')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="danger" message={getErrorText(error)} />}
          <Button
            label={t('common:actions.save')}
            loading={isSaving}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {uncertainCount > 0 && (
        <Notice tone="warning" message={t('lesson.editDropsLines', { count: uncertainCount })} />
      )}
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('material.text')}
        hint={t('lesson.editHint')}
        rules={{
          ...requireText(t('lesson.textRequired')),
          maxLength: { value: MAX_LESSON_LENGTH, message: t('errors.lesson_too_long') },
        }}
        style={styles.text}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ text: { height: 280 } });
