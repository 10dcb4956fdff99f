import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { FlashcardEditSheet } from '@/components/chapter/study/flashcard-edit-sheet';
import { FlashcardFormSheet } from '@/components/chapter/study/flashcard-form-sheet';
import { FlashcardRow } from '@/components/chapter/study/flashcard-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { useOpenChapter } from '@/contexts/chapter-context';
import { useFlashcardActions } from '@/hooks/chapter/use-flashcard-actions';
import { useToday } from '@/hooks/dates/use-now';
import { formatCardSchedule } from '@/lib/chapter/chapter-labels';
import { MAX_FLASHCARD_COUNT } from '@/lib/chapter/limits';
import type { Flashcard } from '@/lib/chapter/types';

export default function CardListScreen(): ReactElement {
  const { t } = useTranslation(['study', 'chapter']);
  const today = useToday();
  const { chapter, studySet, refetch } = useOpenChapter();
  const { addCards } = useFlashcardActions();
  const [isAdding, setIsAdding] = useState(false);
  const [editedCard, setEditedCard] = useState<Flashcard>();
  const cards = studySet.flashcards;
  const isFull = cards.length >= MAX_FLASHCARD_COUNT;

  const addAction = {
    label: t('cards.add'),
    icon: 'add',
    onPress: () => setIsAdding(true),
  } as const;
  const pasteAction = {
    label: t('paste.title'),
    icon: 'clipboard-outline',
    onPress: () => router.navigate(`/chapters/${chapter.id}/paste`),
  } as const;

  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader
          title={t('chapter:detail.cards')}
          subtitle={chapter.title}
          actions={
            cards.length > 0 && (
              <>
                <IconButton {...pasteAction} disabled={isFull} />
                <IconButton {...addAction} disabled={isFull} />
              </>
            )
          }
        />
      }
      footer={
        cards.length > 0 && (
          <Button
            icon="play"
            label={t('drill.reviewAll')}
            onPress={() => router.navigate(`/chapters/${chapter.id}/flashcards?scope=all`)}
          />
        )
      }
    >
      <FlatList
        data={cards}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <FlashcardRow
            card={item}
            caption={formatCardSchedule(item, today)}
            onPress={() => setEditedCard(item)}
          />
        )}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
        ListHeaderComponent={
          isFull ? <Notice message={t('cards.full', { count: MAX_FLASHCARD_COUNT })} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            illustration="chapters"
            title={t('cards.emptyTitle')}
            message={t('cards.emptyMessage')}
            action={addAction}
            secondaryAction={pasteAction}
          />
        }
      />
      {isAdding && !isFull && (
        <FlashcardFormSheet
          onSave={(text) => addCards(chapter.id, [text])}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedCard && (
        <FlashcardEditSheet card={editedCard} onClose={() => setEditedCard(undefined)} />
      )}
    </Screen>
  );
}
