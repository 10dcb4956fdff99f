import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardGridSkeleton } from '@/components/chapter/chapter-card';
import { ChapterGrid } from '@/components/chapter/chapter-grid';
import { DueCardsBanner } from '@/components/chapter/due-cards-banner';
import { LoadFallback } from '@/components/sync/load-fallback';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SPACING } from '@/constants/theme';
import { useChapterOverviews } from '@/hooks/chapter/use-chapter-overviews';
import { useToday } from '@/hooks/dates/use-now';
import { matchesQuery } from '@/lib/chapter/chapter-overview';

/** With more chapters than one screen shows, the list gets a search field. */
const MAX_UNSEARCHABLE_COUNT = 8;

function openNewChapter(): void {
  router.navigate('/chapters/new');
}

export default function WorkshopsScreen(): ReactElement {
  const { t } = useTranslation('chapter');
  const today = useToday();
  const source = useChapterOverviews();
  const [query, setQuery] = useState('');
  const overviews = source.data ?? [];
  const dueCount = overviews.reduce((sum, overview) => sum + overview.dueCount, 0);
  const hasCards = overviews.some(({ flashcards = [] }) => flashcards.length > 0);
  const hasSearch = overviews.length > MAX_UNSEARCHABLE_COUNT || query !== '';

  function renderEmptyList(): ReactElement {
    if (!source.data) return <LoadFallback source={source} skeleton={<CardGridSkeleton />} />;
    if (query !== '') {
      return (
        <EmptyState
          compact
          illustration="noResults"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      );
    }
    return (
      <EmptyState
        illustration="chapters"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{ label: t('list.create'), icon: 'add', onPress: openNewChapter }}
      />
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <TabHeader
          title={t('list.title')}
          subtitle={
            overviews.length > 0
              ? t('count.chapters', { count: overviews.length })
              : t('list.subtitle')
          }
          actions={<IconButton icon="add" label={t('form.newTitle')} onPress={openNewChapter} />}
        />
      }
    >
      <ChapterGrid
        overviews={overviews.filter(({ chapter }) =>
          matchesQuery([chapter.title, chapter.subject], query),
        )}
        today={today}
        onOpenChapter={(id) => router.navigate(`/chapters/${id}`)}
        refreshControl={<PullToRefresh onRefresh={source.refetch} />}
        ListHeaderComponent={
          hasCards || hasSearch ? (
            <View style={styles.listHeader}>
              {hasCards && (
                <DueCardsBanner
                  dueCount={dueCount}
                  onReview={() => router.navigate('/chapters/due')}
                />
              )}
              {hasSearch && (
                <SearchField
                  placeholder={t('search.placeholder')}
                  value={query}
                  onChangeText={setQuery}
                />
              )}
            </View>
          ) : null
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          source.archivedCount > 0 ? (
            <Button
              compact
              variant="plain"
              icon="archive-outline"
              label={t('archive.count', { count: source.archivedCount })}
              onPress={() => router.navigate('/chapters/archived')}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: SPACING.md } });
