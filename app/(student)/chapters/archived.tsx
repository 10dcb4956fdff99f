import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { LoadFallback } from '@/components/sync/load-fallback';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { SubjectTile } from '@/components/ui/icon-tile';
import { CardRow } from '@/components/ui/list-row';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { getSubjectAppearance } from '@/constants/subjects';
import { useCollection } from '@/hooks/sync/use-collection';
import { chaptersCollection } from '@/lib/chapter/collections';

export default function ArchivedChaptersScreen(): ReactElement {
  const { t } = useTranslation('chapter');
  const chapters = useCollection(chaptersCollection);
  return (
    <Screen scrollable={false} header={<StackHeader title={t('archive.title')} />}>
      <FlatList
        data={chapters.data?.filter((chapter) => chapter.is_archived)}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, title, subject } }) => (
          <CardRow
            leading={<SubjectTile subject={subject} />}
            title={title}
            subtitle={getSubjectAppearance(subject).label}
            onPress={() => router.navigate(`/chapters/${id}`)}
          />
        )}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        refreshControl={<PullToRefresh onRefresh={chapters.refetch} />}
        ListEmptyComponent={
          chapters.data ? (
            <EmptyState
              illustration="library"
              title={t('archive.emptyTitle')}
              message={t('archive.emptyMessage')}
            />
          ) : (
            <LoadFallback source={chapters} />
          )
        }
      />
    </Screen>
  );
}
