import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { LessonPageCard } from '@/components/chapter/lesson-page-card';
import { PageTextSheet } from '@/components/chapter/page-text-sheet';
import { PhotoViewer } from '@/components/photo/photo-viewer';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { CardRow } from '@/components/ui/list-row';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { useAccount } from '@/contexts/account-context';
import { useOpenChapter } from '@/contexts/chapter-context';
import { useErrorToast } from '@/hooks/api/use-error-toast';
import { useGenerationRequest } from '@/hooks/chapter/use-generation-request';
import { buildRequest } from '@/lib/api/api-request';
import { MAX_PAGE_COUNT } from '@/lib/chapter/limits';
import { listPendingLines } from '@/lib/chapter/line-review';
import type { ChapterPage } from '@/lib/chapter/types';

export default function LessonScreen(): ReactElement {
  const { t } = useTranslation(['chapter', 'common']);
  const { api } = useAccount();
  const showError = useErrorToast();
  const { chapter, studySet, refetch } = useOpenChapter();
  const [imageUrl, setImageUrl] = useState<string>();
  const [editedPage, setEditedPage] = useState<ChapterPage>();
  const [deletedPage, setDeletedPage] = useState<ChapterPage>();
  const replacement = useGenerationRequest(({ id, text }: ChapterPage) =>
    buildRequest('put', '/chapter-pages/{id}', { path: { id }, body: { text } }),
  );
  const deletion = useGenerationRequest(({ id }: ChapterPage) =>
    buildRequest('delete', '/chapter-pages/{id}', { path: { id } }),
  );

  const pendingLineCount = listPendingLines(studySet.pages).length;
  const addAction = {
    label: t('generation.actions.addPages'),
    icon: 'add',
    onPress: () => router.navigate(`/chapters/${chapter.id}/add-pages`),
  } as const;

  function closeEditor(): void {
    setEditedPage(undefined);
    replacement.reset();
  }

  function deletePage(): void {
    if (!deletedPage) return;
    deletion.mutate(deletedPage, {
      onError: showError,
      onSettled: () => setDeletedPage(undefined),
    });
  }

  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader
          title={t('lesson.title')}
          subtitle={chapter.title}
          actions={<IconButton {...addAction} disabled={studySet.pages.length >= MAX_PAGE_COUNT} />}
        />
      }
    >
      <FlatList
        data={studySet.pages}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <LessonPageCard
            page={item}
            pageNumber={index + 1}
            onOpenImage={setImageUrl}
            onEdit={() => setEditedPage(item)}
            onDelete={() => setDeletedPage(item)}
          />
        )}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
        ListHeaderComponent={
          pendingLineCount > 0 ? (
            <CardRow
              icon="alert-circle"
              tone="warning"
              title={t('corrections.count', { count: pendingLineCount })}
              subtitle={t('lesson.pendingHint', { count: pendingLineCount })}
              onPress={() => router.navigate(`/chapters/${chapter.id}/corrections`)}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            illustration="scan"
            title={t('lesson.emptyTitle')}
            message={t('lesson.emptyMessage')}
            action={addAction}
          />
        }
      />
      <PhotoViewer
        source={imageUrl ? api.getMediaSource(imageUrl) : null}
        onClose={() => setImageUrl(undefined)}
      />
      {editedPage && (
        <PageTextSheet
          page={editedPage}
          isSaving={replacement.isPending}
          error={replacement.error}
          onSave={(text) => replacement.mutate({ ...editedPage, text }, { onSuccess: closeEditor })}
          onClose={closeEditor}
        />
      )}
      <ConfirmDialog
        destructive
        visible={deletedPage !== undefined}
        icon="trash"
        title={t('lesson.deleteTitle')}
        message={t('lesson.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        loading={deletion.isPending}
        onConfirm={deletePage}
        onCancel={() => setDeletedPage(undefined)}
      />
    </Screen>
  );
}
