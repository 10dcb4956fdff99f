import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useToast } from '@/components/ui/toast';
import { useAccount } from '@/contexts/account-context';
import { useErrorToast } from '@/hooks/api/use-error-toast';
import { formatParentCode } from '@/lib/parent-link/parent-code';

type CodeSharing = {
  copyCode: (code: string) => void;
  shareCode: (code: string) => void;
  mailCode: (linkId: string, email: string) => Promise<void>;
};

export function useCodeSharing(): CodeSharing {
  const { t } = useTranslation('profile');
  const { api } = useAccount();
  const { showToast } = useToast();
  const showError = useErrorToast();
  return {
    copyCode(code) {
      setStringAsync(code).then(() => showToast({ message: t('parents.copied') }), showError);
    },
    shareCode(code) {
      Share.share({ message: t('parents.shareMessage', { code: formatParentCode(code) }) }).catch(
        showError,
      );
    },
    async mailCode(id, email) {
      await api.request('post', '/parent-links/{id}/mail', { path: { id }, body: { email } });
      showToast({ message: t('parents.mailSent') });
    },
  };
}
