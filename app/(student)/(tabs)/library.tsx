import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { createPageLoader, NextPageFooter } from '@/components/library/next-page-footer';
import { SheetCard, SheetCardsSkeleton, SheetCounters } from '@/components/library/sheet-card';
import { SheetFilterBar } from '@/components/library/sheet-filter-bar';
import { LoadFallback } from '@/components/sync/load-fallback';
import { EmptyState } from '@/components/ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/floating-button';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SPACING } from '@/constants/theme';
import { useProfile } from '@/hooks/account/use-profile';
import { useSheetSearch, type SheetFilters } from '@/hooks/library/use-sheet-search';

const MAX_QUERY_LENGTH = 100;

export default function LibraryRoute(): ReactElement {
  const { t } = useTranslation('library');
  const profile = useProfile();
  const [text, setText] = useState('');
  const [chosenFilters, setFilters] = useState<SheetFilters>();
  const filters = chosenFilters ?? { grade: profile.grade ?? undefined, sort: 'most_liked' };
  const search = useSheetSearch(text, filters);
  const isFiltered = filters.grade !== undefined || filters.subject !== undefined;
  const publishAction = {
    icon: 'create',
    label: t('publish'),
    onPress: () => router.navigate('/sheets/edit'),
  } as const;
  const clearFiltersAction = {
    label: t('filters.clear'),
    onPress: () => setFilters({ sort: filters.sort }),
  };

  function renderEmptyList(): ReactElement {
    if (!search.data) return <LoadFallback source={search} skeleton={<SheetCardsSkeleton />} />;
    if (text.trim() !== '' || filters.subject !== undefined) {
      const action = isFiltered
        ? clearFiltersAction
        : { label: t('clearSearch'), onPress: () => setText('') };
      return (
        <EmptyState
          illustration="noResults"
          title={t('noResults.title')}
          message={t('noResults.message')}
          action={action}
        />
      );
    }
    return (
      <EmptyState
        illustration="library"
        title={t('empty.title')}
        message={t('empty.message')}
        action={publishAction}
        secondaryAction={isFiltered ? clearFiltersAction : undefined}
      />
    );
  }

  const hasSheets = Boolean(search.data?.length);
  return (
    <Screen
      scrollable={false}
      header={
        <TabHeader
          title={t('title')}
          subtitle={t('subtitle')}
          actions={
            <IconButton
              icon="bookmarks-outline"
              label={t('mine.title')}
              onPress={() => router.navigate('/sheets/mine')}
            />
          }
        />
      }
      floatingButton={hasSheets && <FloatingButton extended {...publishAction} />}
    >
      <FlatList
        data={search.data}
        renderItem={({ item }) => (
          <SheetCard
            sheet={item}
            caption={item.author.display_name}
            counters={<SheetCounters sheet={item} />}
            onPress={() => router.navigate(`/sheets/${item.id}`)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[SCREEN_CONTENT_STYLE, hasSheets && styles.clearance]}
        refreshControl={<PullToRefresh onRefresh={search.refetch} />}
        onEndReached={createPageLoader(search)}
        ListHeaderComponent={
          <View style={styles.controls}>
            <SearchField
              placeholder={t('searchPlaceholder')}
              maxLength={MAX_QUERY_LENGTH}
              value={text}
              onChangeText={setText}
            />
            <SheetFilterBar filters={filters} subjects={profile.subjects} onChange={setFilters} />
          </View>
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={<NextPageFooter query={search} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md },
  clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
