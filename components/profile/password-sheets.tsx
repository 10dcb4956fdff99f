import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CurrentPasswordField, NewPasswordField } from '@/components/account/account-fields';
import { Notice } from '@/components/ui/notice';
import type { Schema } from '@/lib/api/api-request';

import { RequestSheet } from './request-sheet';

type PasswordSheetProps<Body> = {
  tone?: 'formal';
  sendRequest: (body: Body) => Promise<void>;
  onClose: () => void;
};

export function PasswordChangeSheet(
  sheetProps: PasswordSheetProps<Schema<'PasswordChangeRequest'>>,
): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const form = useForm({ defaultValues: { current_password: '', new_password: '' } });
  const fieldProps = { control: form.control, tone: sheetProps.tone };
  return (
    <RequestSheet
      {...sheetProps}
      form={form}
      title={t('passwordChange.title')}
      submitLabel={t('common:actions.save')}
      fieldsByErrorCode={{ wrong_password: 'current_password' }}
    >
      <CurrentPasswordField
        {...fieldProps}
        autoFocus
        name="current_password"
        label={t('passwordChange.current')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('new_password')}
      />
      <NewPasswordField {...fieldProps} name="new_password" label={t('passwordChange.new')} />
    </RequestSheet>
  );
}

export function DeletionSheet(
  sheetProps: PasswordSheetProps<Schema<'DeletionRequest'>>,
): ReactElement {
  const { t } = useTranslation('account');
  const form = useForm({ defaultValues: { password: '' } });
  const { tone } = sheetProps;
  return (
    <RequestSheet
      {...sheetProps}
      destructive
      form={form}
      title={t('deletion.title')}
      submitLabel={t('deletion.submit')}
      fieldsByErrorCode={{ wrong_password: 'password' }}
    >
      <Notice
        tone="danger"
        title={t('deletion.warningTitle')}
        message={t('deletion.warning', { context: tone })}
      />
      <CurrentPasswordField control={form.control} name="password" tone={tone} />
    </RequestSheet>
  );
}
