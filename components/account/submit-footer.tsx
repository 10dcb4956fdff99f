import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

type SubmitFooterProps<Values extends FieldValues> = {
  control: Control<Values>;
  label: string;
  destructive?: boolean;
  onSubmit: () => void;
};

/** A form's submit button, under its `root` error. */
export function SubmitFooter<Values extends FieldValues>({
  control,
  label,
  destructive,
  onSubmit,
}: SubmitFooterProps<Values>): ReactElement {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={label}
        loading={isSubmitting}
        onPress={onSubmit}
      />
    </>
  );
}
