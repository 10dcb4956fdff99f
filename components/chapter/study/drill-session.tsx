import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useDrill } from '@/hooks/chapter/use-drill';
import { useToday } from '@/hooks/dates/use-now';
import { useSwipeBackLock } from '@/hooks/navigation/use-swipe-back-lock';
import { selectDrillCards, type DrillScope } from '@/lib/chapter/flashcard-schedule';
import type { Chapter, Flashcard } from '@/lib/chapter/types';
import { findRow } from '@/lib/sync/rows';

import { DrillCard } from './drill-card';
import { DrillSummary } from './drill-summary';
import { FlashcardEditSheet } from './flashcard-edit-sheet';
import { StudyHeader } from './study-header';

type DrillSessionProps = {
  chapters: readonly Chapter[];
  cards: readonly Flashcard[];
  scope: DrillScope;
};

/** A whole flashcard session, over one chapter or several, from the first card to the summary. */
export function DrillSession({ chapters, cards, scope }: DrillSessionProps): ReactElement {
  const { t } = useTranslation('study');
  const today = useToday();
  const [editedCard, setEditedCard] = useState<Flashcard>();
  const drill = useDrill(cards, selectDrillCards(cards, scope, today));
  const { currentCard, cardCount, pendingCount } = drill;
  // A swipe to the right answers the card, so it must not go back as well.
  useSwipeBackLock(currentCard !== undefined);
  const dueCards = selectDrillCards(cards, 'due', today);

  const reviewAllAction = {
    label: t('drill.reviewAll'),
    onPress: () => drill.restartDrill(selectDrillCards(cards, 'all', today)),
  };
  const continueAction = {
    label: t('drill.continue', { count: dueCards.length }),
    onPress: () => drill.restartDrill(dueCards),
  };

  if (cardCount === 0) {
    return (
      <Screen header={<StackHeader leadingButton="close" />}>
        <EmptyState
          illustration="success"
          title={t('drill.upToDateTitle')}
          message={t('drill.upToDateMessage')}
          action={cards.length > 0 ? reviewAllAction : undefined}
        />
      </Screen>
    );
  }
  if (!currentCard) {
    return (
      <DrillSummary
        drill={drill}
        nextAction={dueCards.length > 0 ? continueAction : reviewAllAction}
      />
    );
  }

  const knownCount = cardCount - pendingCount;
  return (
    <Screen
      scrollable={false}
      header={
        <StudyHeader position={knownCount + 1} completedCount={knownCount} total={cardCount} />
      }
    >
      <DrillCard
        key={`${currentCard.id}.${drill.stepCount}`}
        drill={drill}
        card={currentCard}
        subject={findRow(chapters, currentCard.chapter_id)?.subject ?? ''}
        onEdit={() => setEditedCard(currentCard)}
      />
      {editedCard && (
        <FlashcardEditSheet card={editedCard} onClose={() => setEditedCard(undefined)} />
      )}
    </Screen>
  );
}
