import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { SubjectPicker } from '@/components/ui/subject-picker';
import { MAX_TITLE_LENGTH } from '@/lib/chapter/limits';
import { requireText } from '@/lib/chapter/text-rules';
import type { Chapter } from '@/lib/chapter/types';

type ChapterValues = Pick<Chapter, 'title' | 'subject'>;

type ChapterFormSheetProps = {
  chapter: Chapter;
  subjects: readonly string[];
  onSave: (values: ChapterValues) => Promise<boolean>;
  onClose: () => void;
};

export function ChapterFormSheet({
  chapter,
  subjects,
  onSave,
  onClose,
}: ChapterFormSheetProps): ReactElement {
  const { t } = useTranslation(['chapter', 'common']);
  const { control, handleSubmit, formState } = useForm<ChapterValues>({
    defaultValues: { title: chapter.title, subject: chapter.subject },
  });
  const submitForm = handleSubmit(async ({ title, subject }) => {
    if (await onSave({ title: title.trim(), subject: subject.trim() })) onClose();
  });

  return (
    <BottomSheet
      visible
      title={t('menu.rename')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common:actions.save')} onPress={() => void submitForm()} />}
    >
      <FormTextField
        autoFocus
        control={control}
        name="title"
        label={t('form.title')}
        maxLength={MAX_TITLE_LENGTH}
        rules={requireText(t('form.titleRequired'))}
      />
      <Controller
        control={control}
        name="subject"
        rules={requireText(t('form.subjectRequired'))}
        render={({ field, fieldState }) => (
          <SubjectPicker
            subjects={subjects}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </BottomSheet>
  );
}
