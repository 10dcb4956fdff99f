import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack } from '@/components/ui/header';

/** Says that what a screen was opened for no longer exists, and offers to leave it. */
export function MissingState(text: { title: string; message: string }): ReactElement {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      {...text}
      illustration="noResults"
      action={{ label: t('actions.close'), onPress: navigateBack }}
    />
  );
}
