import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { toApiError } from '@/lib/api/api-error';
import { getErrorText, type Tone } from '@/lib/i18n/error-text';

export type RequestSubmitOptions<Values extends FieldValues> = {
  sendRequest: (values: Values) => Promise<unknown>;
  /** The field under which each refusal is shown. Any other failure is the form's `root` error. */
  fieldsByErrorCode?: Partial<Record<string, FieldPath<Values>>>;
  tone?: Tone;
};

/** Returns the submit handler of a form that sends one request, and keeps its values on failure. */
export function createRequestSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  { sendRequest, fieldsByErrorCode = {}, tone }: RequestSubmitOptions<Values>,
): () => void {
  const submitForm = form.handleSubmit(async (values) => {
    try {
      await sendRequest(values);
    } catch (error) {
      const field = fieldsByErrorCode[toApiError(error).code] ?? 'root';
      form.setError(field, { message: getErrorText(error, tone) });
    }
  });
  return () => void submitForm();
}
