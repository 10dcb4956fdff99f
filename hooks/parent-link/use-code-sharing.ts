import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useToast } from '@/components/ui/toast';
import { useAccount } from '@/contexts/account-context';
import { useErrorToast } from '@/hooks/api/use-error-toast';
import { formatParentCode } from '@/lib/parent-link/parent-code';

type CodeSharing = {
  copyCode: (code: string) => void;
  /** Copies the code instead when the share sheet cannot open. */
  shareCode: (code: string) => void;
  mailCode: (linkId: string, email: string) => Promise<void>;
};

export function useCodeSharing(): CodeSharing {
  const { t } = useTranslation('profile');
  const { api } = useAccount();
  const { showToast } = useToast();
  const showError = useErrorToast();

  function copyCode(code: string): void {
    setStringAsync(code).then(() => showToast({ message: t('parents.copied') }), showError);
  }

  return {
    copyCode,
    shareCode(code) {
      const message = t('parents.shareMessage', { code: formatParentCode(code) });
      Share.share({ message }).catch(() => copyCode(code));
    },
    async mailCode(id, email) {
      await api.request('post', '/parent-links/{id}/mail', { path: { id }, body: { email } });
      showToast({ message: t('parents.mailSent') });
    },
  };
}
