import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAuthSession } from '@/contexts/auth-context';
import { getRoleTone } from '@/lib/account/role-tone';
import {
  buildSignUpRequest,
  FIELDS_BY_ERROR_CODE,
  SIGN_UP_STEPS,
  type SignUpRole,
  type SignUpStep,
  type SignUpValues,
} from '@/lib/account/sign-up';
import { toApiError } from '@/lib/api/api-error';
import { getDeviceTimeZone } from '@/lib/device/device-time-zone';
import { getErrorText } from '@/lib/i18n/error-text';

type SignUpForm = {
  form: UseFormReturn<SignUpValues>;
  step: SignUpStep;
  stepIndex: number;
  stepCount: number;
  /** Validates the step, then shows the next one or creates the account. */
  submitStep: () => void;
  /** Undefined on the first step. */
  showPreviousStep: (() => void) | undefined;
};

const DEFAULT_VALUES: SignUpValues = {
  login: '',
  password: '',
  recovery_email: '',
  display_name: '',
  grade: undefined,
  subjects: [],
};

export function useSignUpForm(role: SignUpRole): SignUpForm {
  const session = useAuthSession();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const [stepIndex, setStepIndex] = useState(0);
  const steps = SIGN_UP_STEPS[role];

  /** Returns to the step of the refused field, with everything that was typed. */
  function showFailure(error: unknown): void {
    const message = getErrorText(error, getRoleTone(role));
    const field = FIELDS_BY_ERROR_CODE[toApiError(error).code];
    form.setError(field ?? 'root', { message });
    if (field) setStepIndex(steps.findIndex(({ fields }) => fields.includes(field)));
  }

  async function completeStep(values: SignUpValues): Promise<void> {
    if (stepIndex < steps.length - 1) setStepIndex(stepIndex + 1);
    else
      await session
        .signUp(buildSignUpRequest(role, values, getDeviceTimeZone()))
        .catch(showFailure);
  }

  return {
    form,
    step: steps[stepIndex] ?? steps[0],
    stepIndex,
    stepCount: steps.length,
    // Only mounted fields are validated, which are those of the current step.
    submitStep: () => void form.handleSubmit(completeStep)(),
    showPreviousStep: stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined,
  };
}
