import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/form-sheet';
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
  const { t } = useTranslation('chapter');
  const form = useForm<ChapterValues>({
    defaultValues: { title: chapter.title, subject: chapter.subject },
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={t('menu.rename')}
      onSubmit={({ title, subject }) => onSave({ title: title.trim(), subject: subject.trim() })}
      onClose={onClose}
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
    </FormSheet>
  );
}
