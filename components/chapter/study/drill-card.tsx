import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { playHaptic } from '@/components/ui/haptics';
import { SIZES, SPACING } from '@/constants/theme';
import type { DrillState } from '@/hooks/chapter/use-drill';
import type { Flashcard } from '@/lib/chapter/types';

import { AnswerButtons } from './answer-buttons';
import { FlashcardFace } from './flashcard-face';
import { SwipeableCard } from './swipeable-card';

type DrillCardProps = { drill: DrillState; card: Flashcard; subject: string; onEdit: () => void };

/** One card and its buttons. Remount it for each step, so that a card starts on its front. */
export function DrillCard({ drill, card, subject, onEdit }: DrillCardProps): ReactElement {
  const { t } = useTranslation('study');
  const [isFlipped, setIsFlipped] = useState(false);

  function flipCard(): void {
    playHaptic('light');
    AccessibilityInfo.announceForAccessibility(isFlipped ? card.front : card.back);
    setIsFlipped(!isFlipped);
  }

  return (
    <View style={styles.content}>
      <View style={styles.deckArea}>
        <SwipeableCard
          isFlipped={isFlipped}
          remainingCount={drill.pendingCount - 1}
          onAnswer={drill.answerCard}
        >
          <FlashcardFace
            card={card}
            subject={subject}
            isFlipped={isFlipped}
            canUndo={drill.stepCount > 0}
            onFlip={flipCard}
            onUndo={drill.undoAnswer}
            onEdit={onEdit}
          />
        </SwipeableCard>
      </View>
      <AppText variant="supporting" color="muted" align="center" maxFontSizeMultiplier={1.1}>
        {t(isFlipped ? 'drill.swipeHint' : 'drill.thinkHint')}
      </AppText>
      {isFlipped ? (
        <AnswerButtons
          redoLabel={t('drill.unknown')}
          successLabel={t('drill.known')}
          onRedo={() => drill.answerCard('unknown')}
          onSuccess={() => drill.answerCard('known')}
        />
      ) : (
        <Button icon="sync" label={t('drill.flip')} onPress={flipCard} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SIZES.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  deckArea: { flex: 1, justifyContent: 'center' },
});
