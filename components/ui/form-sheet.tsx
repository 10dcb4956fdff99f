import { useState, type PropsWithChildren, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

export type FormSheetProps<Values> = PropsWithChildren<{
  title: string;
  /** "Enregistrer" by default. */
  submitLabel?: string;
  /** The sheet closes unless this returns false, which means that nothing was saved. */
  onSubmit: (values: Values) => Promise<boolean> | boolean | void;
  onClose: () => void;
}>;

/** A sheet that validates and submits `form`. It is open while it is mounted. */
export function FormSheet<Values extends FieldValues>({
  form,
  title,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values> & { form: UseFormReturn<Values> }): ReactElement {
  const { t } = useTranslation(['common', 'sync']);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (values) => {
    if ((await onSubmit(values)) === false) setHasSaveFailed(true);
    else onClose();
  });

  return (
    <BottomSheet
      visible
      title={title}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={
        <>
          {hasSaveFailed && <Notice tone="danger" message={t('sync:storageFailed')} />}
          <Button
            label={submitLabel ?? t('actions.save')}
            loading={isSubmitting}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {children}
    </BottomSheet>
  );
}
