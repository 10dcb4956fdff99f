import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { SheetCard, SheetCardsSkeleton, SheetCounters } from '@/components/library/sheet-card';
import { SheetStatusBadge, SheetStatusNotice } from '@/components/library/sheet-status';
import { LoadFallback } from '@/components/sync/load-fallback';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { useNow } from '@/hooks/dates/use-now';
import { useOwnSheets } from '@/hooks/library/use-sheet';
import { useDraft } from '@/hooks/sync/use-draft';
import { formatAge } from '@/lib/library/format-age';
import { NEW_SHEET_DRAFT, type SheetDraft } from '@/lib/library/sheet-draft';

function openNewSheet(): void {
  router.navigate('/sheets/edit');
}

export default function OwnSheetsRoute(): ReactElement {
  const { t } = useTranslation('library');
  const sheets = useOwnSheets();
  const now = useNow();
  const [localDraft] = useDraft<SheetDraft>(NEW_SHEET_DRAFT);

  function renderEmptyList(): ReactElement | null {
    if (!sheets.data) return <LoadFallback source={sheets} skeleton={<SheetCardsSkeleton />} />;
    if (localDraft) return null;
    return (
      <EmptyState
        illustration="library"
        title={t('mine.emptyTitle')}
        message={t('mine.emptyMessage')}
        action={{ icon: 'create', label: t('mine.write'), onPress: openNewSheet }}
      />
    );
  }

  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader
          title={t('mine.title')}
          actions={<IconButton icon="add" label={t('mine.write')} onPress={openNewSheet} />}
        />
      }
    >
      <FlatList
        data={sheets.data}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        refreshControl={<PullToRefresh onRefresh={sheets.refetch} />}
        ListHeaderComponent={
          localDraft && (
            <SheetCard
              sheet={{ ...localDraft, title: localDraft.title || t('mine.untitled'), excerpt: '' }}
              badge={<SheetStatusBadge status="draft" />}
              caption={t('mine.onThisPhone')}
              onPress={openNewSheet}
            />
          )
        }
        renderItem={({ item }) => (
          <SheetCard
            sheet={item}
            badge={<SheetStatusBadge status={item.status} />}
            caption={t('mine.savedAt', { age: formatAge(item.saved_at, now) })}
            counters={item.status === 'published' && <SheetCounters sheet={item} />}
            onPress={() => router.navigate(`/sheets/${item.id}`)}
          >
            {item.status === 'rejected' && <SheetStatusNotice sheet={item} />}
          </SheetCard>
        )}
        ListEmptyComponent={renderEmptyList()}
      />
    </Screen>
  );
}
