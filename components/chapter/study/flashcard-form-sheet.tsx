import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { MAX_STUDY_TEXT_LENGTH } from '@/lib/chapter/limits';
import { requireText } from '@/lib/chapter/text-rules';
import type { FlashcardText } from '@/lib/chapter/types';

type FlashcardFormSheetProps = {
  /** Without a card, the sheet adds cards one after another and stays open. */
  card?: FlashcardText;
  onSave: (text: FlashcardText) => Promise<boolean>;
  onDelete?: () => Promise<boolean>;
  onClose: () => void;
};

export function FlashcardFormSheet({
  card,
  onSave,
  onDelete,
  onClose,
}: FlashcardFormSheetProps): ReactElement {
  const { t } = useTranslation(['study', 'common', 'sync']);
  const [addedCount, setAddedCount] = useState(0);
  const { control, handleSubmit, formState, reset, setError, setFocus } = useForm<FlashcardText>({
    defaultValues: { front: card?.front ?? '', back: card?.back ?? '' },
  });

  const submitForm = handleSubmit(async ({ front, back }) => {
    if (!(await onSave({ front: front.trim(), back: back.trim() }))) {
      return setError('root', { message: t('sync:storageFailed') });
    }
    if (card) return onClose();
    setFocus('front');
    reset();
    setAddedCount(addedCount + 1);
  });

  return (
    <BottomSheet
      visible
      title={t(card ? 'cards.editTitle' : 'cards.add')}
      subtitle={addedCount > 0 ? t('cards.added', { count: addedCount }) : undefined}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t(card ? 'common:actions.save' : 'common:actions.add')}
          loading={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      {formState.errors.root?.message && (
        <Notice tone="danger" message={formState.errors.root.message} />
      )}
      <FormTextField
        autoFocus
        multiline
        control={control}
        name="front"
        label={t('cards.front')}
        placeholder={t('cards.frontPlaceholder')}
        maxLength={MAX_STUDY_TEXT_LENGTH}
        rules={requireText(t('cards.frontRequired'))}
        style={styles.input}
      />
      <FormTextField
        multiline
        control={control}
        name="back"
        label={t('cards.back')}
        placeholder={t('cards.backPlaceholder')}
        maxLength={MAX_STUDY_TEXT_LENGTH}
        rules={requireText(t('cards.backRequired'))}
        style={styles.input}
      />
      {onDelete && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('cards.delete')}
          onPress={() => void onDelete().then(onClose)}
        />
      )}
    </BottomSheet>
  );
}

/** Low enough for both sides to fit above the keyboard. */
const styles = StyleSheet.create({ input: { minHeight: 72 } });
