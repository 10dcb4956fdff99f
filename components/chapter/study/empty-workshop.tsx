import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

type EmptyWorkshopProps = { workshop: 'quiz' | 'exercises'; chapterId: string };

/** The screen of a workshop for which the lesson gave nothing. */
export function EmptyWorkshop({ workshop, chapterId }: EmptyWorkshopProps): ReactElement {
  const { t } = useTranslation(['study', 'chapter']);
  return (
    <Screen header={<StackHeader leadingButton="close" />}>
      <EmptyState
        illustration="chapters"
        title={t(`${workshop}.emptyTitle`)}
        message={t(`${workshop}.emptyMessage`)}
        action={{
          label: t('chapter:generation.actions.addPages'),
          icon: 'camera-outline',
          onPress: () => router.navigate(`/chapters/${chapterId}/add-pages`),
        }}
      />
    </Screen>
  );
}
