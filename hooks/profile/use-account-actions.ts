import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/toast';
import { useAccount } from '@/contexts/account-context';
import { useAuthSession } from '@/contexts/auth-context';
import { useServices } from '@/contexts/services-context';
import { useErrorToast } from '@/hooks/api/use-error-toast';
import { useToday } from '@/hooks/dates/use-now';
import type { Schema } from '@/lib/api/api-request';

type AccountActions = {
  changePassword: (body: Schema<'PasswordChangeRequest'>) => Promise<void>;
  /** Closes the account on the server, then removes it from the phone. */
  deleteAccount: (body: Schema<'DeletionRequest'>) => Promise<void>;
  dataExport: UseMutationResult<void, unknown, void>;
};

const JSON_INDENT = 2;

export function useAccountActions(tone?: 'formal'): AccountActions {
  const { t } = useTranslation('account');
  const session = useAuthSession();
  const account = useAccount();
  const { fileStore } = useServices();
  const { showToast } = useToast();
  const today = useToday();

  const dataExport = useMutation({
    async mutationFn() {
      const document = await account.api.request('get', '/me/export');
      await fileStore.shareJsonFile(
        t('export.fileName', { date: today }),
        JSON.stringify(document, null, JSON_INDENT),
      );
    },
    onError: useErrorToast(tone),
  });

  return {
    dataExport,
    async changePassword(body) {
      await account.api.request('post', '/me/password', { body });
      showToast({ message: t('passwordChange.done') });
    },
    async deleteAccount(body) {
      await account.api.request('post', '/me/deletion', { body });
      await Promise.all([
        session.forgetAccount(account),
        fileStore.deleteAccountFiles(account.accountId),
      ]);
      showToast({ message: t('deletion.done', { context: tone }) });
    },
  };
}
