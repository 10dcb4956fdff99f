import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PredictiveTestRow } from '@/components/predictive-test/predictive-test-row';
import { LoadFallback } from '@/components/sync/load-fallback';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useOpenChapter } from '@/contexts/chapter-context';
import { useProfile } from '@/hooks/account/use-profile';
import { usePredictiveTests } from '@/hooks/predictive-test/use-predictive-tests';

export default function PredictiveTestsRoute(): ReactElement {
  const { t } = useTranslation('predictive');
  const { chapter } = useOpenChapter();
  const { time_zone } = useProfile();
  const tests = usePredictiveTests(chapter.id);
  const route = `/chapters/${chapter.id}/predictive-tests`;
  const createAction = {
    icon: 'sparkles',
    label: t('list.create'),
    onPress: () => router.navigate(`${route}/new`),
  } as const;

  return (
    <Screen
      header={<StackHeader title={t('list.title')} subtitle={chapter.title} />}
      footer={tests.data?.length !== 0 && <Button {...createAction} />}
      onRefresh={tests.refetch}
    >
      {tests.data === undefined && <LoadFallback source={tests} />}
      {tests.data?.length === 0 && (
        <EmptyState
          illustration="agenda"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={createAction}
        />
      )}
      {tests.data?.map((test, index, allTests) => (
        <PredictiveTestRow
          key={test.id}
          test={test}
          number={allTests.length - index}
          timeZone={time_zone}
          onPress={() => router.navigate(`${route}/${test.id}`)}
        />
      ))}
    </Screen>
  );
}
