import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import type { ChapterOverview } from '@/lib/chapter/chapter-overview';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import { ChapterCard } from './chapter-card';
import { useColumnCount } from './use-column-count';

type ChapterGridProps = Pick<
  FlatListProps<ChapterOverview>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent' | 'refreshControl'
> & {
  overviews: readonly ChapterOverview[];
  today: CalendarDate;
  onOpenChapter: (chapterId: string) => void;
};

export function ChapterGrid({
  overviews,
  today,
  onOpenChapter,
  ...listProps
}: ChapterGridProps): ReactElement {
  const columnCount = useColumnCount();
  const isGrid = columnCount > 1;
  return (
    <FlatList
      // FlatList cannot change its number of columns while it is mounted.
      key={columnCount}
      data={overviews}
      numColumns={columnCount}
      keyExtractor={({ chapter }) => chapter.id}
      renderItem={({ item }) => (
        <View style={isGrid && styles.cell}>
          <ChapterCard
            overview={item}
            today={today}
            onPress={() => onOpenChapter(item.chapter.id)}
          />
        </View>
      )}
      columnWrapperStyle={isGrid ? styles.row : undefined}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.md / 2 },
  cell: { width: '50%', paddingHorizontal: SPACING.md / 2 },
});
