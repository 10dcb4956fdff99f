import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { LoadFallback } from '@/components/sync/load-fallback';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { navigateBack, StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonList } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import { useProfile } from '@/hooks/account/use-profile';
import { useNow } from '@/hooks/dates/use-now';
import {
  useCommentComposer,
  useComments,
  useDeleteComment,
  type Comment,
} from '@/hooks/library/use-comments';
import { useDeleteSheet } from '@/hooks/library/use-sheet-actions';
import { formatAge } from '@/lib/library/format-age';
import type { Sheet } from '@/lib/library/sheet-draft';
import { parseSheetHtml } from '@/lib/library/sheet-html';

import { CommentField } from './comment-field';
import { CommentRow } from './comment-row';
import { ContentMenu, type MenuTarget } from './content-menu';
import { createPageLoader, NextPageFooter } from './next-page-footer';
import { SheetArticle } from './sheet-article';
import { SheetButtons } from './sheet-buttons';
import { SheetStatusNotice } from './sheet-status';

export function SheetPage({
  sheet,
  onRefresh,
}: {
  sheet: Sheet;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { summary } = sheet;
  const profile = useProfile();
  const now = useNow();
  const isPublished = summary.status === 'published';
  const comments = useComments(summary.id, isPublished);
  const composer = useCommentComposer(summary.id);
  const deleteComment = useDeleteComment();
  const deleteSheet = useDeleteSheet();
  const [menuTarget, setMenuTarget] = useState<MenuTarget>();
  const blocks = useMemo(() => parseSheetHtml(sheet.body_html), [sheet.body_html]);
  const openEditor = (): void => router.navigate(`/sheets/edit?id=${summary.id}`);

  function openSheetMenu(): void {
    setMenuTarget({
      kind: 'sheet',
      id: summary.id,
      author: summary.author,
      isReported: sheet.reported,
      onEdit: openEditor,
      onDelete: () => deleteSheet.mutate(summary.id, { onSuccess: navigateBack }),
      onBlocked: navigateBack,
    });
  }

  function openCommentMenu(comment: Comment): void {
    setMenuTarget({
      kind: 'comment',
      id: comment.id,
      author: comment.author,
      isReported: comment.reported,
      onEdit: () => composer.startCorrection(comment),
      onDelete: () => deleteComment.mutate(comment.id),
      onBlocked: comment.author.id === summary.author.id ? navigateBack : undefined,
    });
  }

  function renderFooter(): ReactElement {
    if (!isPublished)
      return <Button variant="tinted" icon="pencil" label={t('sheet.edit')} onPress={openEditor} />;
    if (profile.suspended) return <Notice tone="warning" message={t('errors.account_suspended')} />;
    return <CommentField composer={composer} />;
  }

  const noComments = comments.data ? (
    <AppText color="muted">{t('comments.empty')}</AppText>
  ) : (
    <LoadFallback compact source={comments} skeleton={<SkeletonList rowCount={2} />} />
  );

  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader
          actions={
            <IconButton
              icon="ellipsis-horizontal"
              label={t('sheet.options')}
              onPress={openSheetMenu}
            />
          }
        />
      }
      footer={renderFooter()}
    >
      <FlatList
        data={isPublished ? comments.data : []}
        renderItem={({ item }) => (
          <CommentRow comment={item} now={now} onOpenMenu={() => openCommentMenu(item)} />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        refreshControl={
          <PullToRefresh
            onRefresh={() => Promise.all([onRefresh(), isPublished && comments.refetch()])}
          />
        }
        onEndReached={createPageLoader(comments)}
        ListHeaderComponent={
          <View style={styles.article}>
            <SheetStatusNotice sheet={summary} />
            <SheetArticle
              {...summary}
              blocks={blocks}
              byline={t('byline', {
                name: summary.author.display_name,
                age: formatAge(summary.published_at ?? summary.saved_at, now),
              })}
              actions={<SheetButtons sheet={sheet} isOwn={summary.author.id === profile.id} />}
            />
            {isPublished && <SectionHeader title={t('comments.title')} />}
          </View>
        }
        ListEmptyComponent={isPublished ? noComments : null}
        ListFooterComponent={<NextPageFooter query={comments} />}
      />
      <ContentMenu target={menuTarget} onClose={() => setMenuTarget(undefined)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  article: { gap: SPACING.md },
});
