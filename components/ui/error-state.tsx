import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

type ErrorStateProps = {
  /** What happened, in the user's words. */
  message: string;
  title?: string;
  offline?: boolean;
  compact?: boolean;
  onRetry: () => void;
};

export function ErrorState({
  message,
  title,
  offline = false,
  compact,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      illustration={offline ? 'offline' : 'error'}
      title={title ?? (offline ? t('error.offlineTitle') : t('error.title'))}
      message={message}
      compact={compact}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
