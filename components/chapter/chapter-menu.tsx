import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { navigateBack } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { runAfterModalDismissal } from '@/components/ui/overlay-modal';
import type { ChapterActions } from '@/hooks/chapter/use-chapter-actions';
import type { Chapter } from '@/lib/chapter/types';

import { ChapterFormSheet } from './chapter-form-sheet';

type ChapterMenuProps = ChapterActions & {
  chapter: Chapter;
  subjects: readonly string[];
  /** Undefined for a chapter without a lesson. */
  onRegenerate: (() => void) | undefined;
};

/** The "more" button of a chapter, with the sheets and the dialog that it opens. */
export function ChapterMenu({
  chapter,
  subjects,
  renameChapter,
  toggleArchived,
  deleteChapter,
  onRegenerate,
}: ChapterMenuProps): ReactElement {
  const { t } = useTranslation(['chapter', 'common']);
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete'>();
  const closeOverlay = (): void => setOverlay(undefined);

  const regenerateActions: MenuAction[] = onRegenerate
    ? [
        {
          label: t('menu.regenerate'),
          description: t('menu.regenerateHint'),
          icon: 'refresh',
          onPress: onRegenerate,
        },
      ]
    : [];
  const actions: MenuAction[] = [
    { label: t('menu.rename'), icon: 'pencil', onPress: () => setOverlay('rename') },
    ...regenerateActions,
    {
      label: t(chapter.is_archived ? 'menu.unarchive' : 'menu.archive'),
      description: chapter.is_archived ? undefined : t('menu.archiveHint'),
      icon: 'archive',
      onPress: () => void toggleArchived(),
    },
    {
      label: t('menu.delete'),
      icon: 'trash',
      destructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  function confirmDeletion(): void {
    closeOverlay();
    runAfterModalDismissal(() => {
      navigateBack();
      void deleteChapter();
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={() => setOverlay('menu')}
      />
      <ActionMenu
        visible={overlay === 'menu'}
        title={chapter.title}
        actions={actions}
        onClose={closeOverlay}
      />
      {overlay === 'rename' && (
        <ChapterFormSheet
          chapter={chapter}
          subjects={subjects}
          onSave={renameChapter}
          onClose={closeOverlay}
        />
      )}
      <ConfirmDialog
        destructive
        visible={overlay === 'delete'}
        icon="trash"
        title={t('menu.deleteTitle')}
        message={t('menu.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={confirmDeletion}
        onCancel={closeOverlay}
      />
    </>
  );
}
