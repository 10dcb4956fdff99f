import type { PropsWithChildren, ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { SubmitFooter } from '@/components/account/submit-footer';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { createRequestSubmit, type RequestSubmitOptions } from '@/lib/account/request-submit';

type RequestSheetProps<Values extends FieldValues> = PropsWithChildren<
  RequestSubmitOptions<Values> & {
    form: UseFormReturn<Values>;
    title: string;
    submitLabel: string;
    destructive?: boolean;
    onClose: () => void;
  }
>;

/** A form that needs a connection. It closes once its request succeeds. */
export function RequestSheet<Values extends FieldValues>({
  form,
  title,
  submitLabel,
  destructive,
  sendRequest,
  onClose,
  children,
  ...submitOptions
}: RequestSheetProps<Values>): ReactElement {
  const submitForm = createRequestSubmit(form, {
    ...submitOptions,
    sendRequest: (values) => sendRequest(values).then(onClose),
  });
  return (
    <BottomSheet
      visible
      title={title}
      hasUnsavedChanges={form.formState.isDirty && !destructive}
      onClose={onClose}
      footer={
        <SubmitFooter
          control={form.control}
          label={submitLabel}
          destructive={destructive}
          onSubmit={submitForm}
        />
      }
    >
      {children}
    </BottomSheet>
  );
}
