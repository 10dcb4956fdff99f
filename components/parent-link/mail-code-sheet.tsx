import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VERBATIM_INPUT_PROPS } from '@/components/account/account-fields';
import { RequestSheet } from '@/components/profile/request-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { MAX_LOGIN_LENGTH, validateRecoveryEmail } from '@/lib/account/account-rules';

type MailCodeSheetProps = { onSend: (email: string) => Promise<void>; onClose: () => void };

export function MailCodeSheet({ onSend, onClose }: MailCodeSheetProps): ReactElement {
  const { t } = useTranslation(['profile', 'account']);
  const form = useForm({ defaultValues: { email: '' } });
  return (
    <RequestSheet
      form={form}
      title={t('parents.mailTitle')}
      submitLabel={t('parents.mailSubmit')}
      sendRequest={({ email }) => onSend(email.trim())}
      onClose={onClose}
    >
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        autoFocus
        control={form.control}
        name="email"
        label={t('parents.mailLabel')}
        hint={t('parents.mailHint')}
        rules={{
          validate: (email) =>
            (email.trim() !== '' && validateRecoveryEmail(email) === null) ||
            t('account:errors.email_invalid'),
        }}
        maxLength={MAX_LOGIN_LENGTH}
        inputMode="email"
      />
    </RequestSheet>
  );
}
