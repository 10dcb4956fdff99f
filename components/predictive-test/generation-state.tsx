import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { useTheme } from '@/contexts/theme-context';
import { getErrorCodeText } from '@/lib/i18n/error-text';
import type { PredictiveTest } from '@/lib/predictive-test/predictive-test';

/** What stands in for a paper that is being written, or whose generation failed. */
export function GenerationState({
  test,
  onRetry,
}: {
  test: PredictiveTest;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation(['predictive', 'common']);
  const { colors } = useTheme();
  if (test.failure_code === null) {
    return (
      <EmptyState
        illustration="agenda"
        title={t('generating.title')}
        message={t('generating.message')}
      >
        <ActivityIndicator aria-label={t('generating.title')} size="large" color={colors.primary} />
      </EmptyState>
    );
  }

  const chapterRoute = `/chapters/${test.chapter_id}`;
  const retry = { icon: 'refresh', label: t('common:actions.retry'), onPress: onRetry } as const;
  const remedies: Record<string, { label: string; onPress: () => void }> = {
    past_tests_unreadable: {
      label: t('failed.otherPhotos'),
      onPress: () => router.replace(`${chapterRoute}/predictive-tests/new`),
    },
    lesson_too_short: {
      label: t('failed.addPages'),
      onPress: () => router.navigate(`${chapterRoute}/add-pages`),
    },
  };
  const remedy = remedies[test.failure_code];
  return (
    <EmptyState
      illustration="error"
      title={t('failed.title')}
      message={getErrorCodeText(test.failure_code)}
      action={remedy ?? retry}
      secondaryAction={remedy && retry}
    />
  );
}
