import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/header';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import type { DrillState } from '@/hooks/chapter/use-drill';

import { FlashcardRow } from './flashcard-row';
import { ResultFooter } from './result-footer';
import { ScoreSummary } from './score-summary';

type DrillSummaryProps = {
  drill: DrillState;
  /** The offer to go on with more cards. */
  nextAction: { label: string; onPress: () => void };
};

export function DrillSummary({ drill, nextAction }: DrillSummaryProps): ReactElement {
  const { t } = useTranslation('study');
  const { cardCount, missedCards } = drill;
  const score = cardCount - missedCards.length;
  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader leadingButton="close">
          <Button
            compact
            variant="plain"
            icon="arrow-undo"
            label={t('drill.undoLast')}
            onPress={drill.undoAnswer}
            style={styles.undoButton}
          />
        </StackHeader>
      }
      footer={
        <ResultFooter>
          <Button variant="tinted" {...nextAction} />
        </ResultFooter>
      }
    >
      <FlatList
        data={missedCards}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FlashcardRow card={item} />}
        contentContainerStyle={[SCREEN_CONTENT_STYLE, missedCards.length === 0 && styles.centered]}
        ListHeaderComponent={
          <>
            <ScoreSummary
              score={score}
              total={cardCount}
              message={t('drill.summary', { count: score })}
            />
            {missedCards.length > 0 && <SectionHeader title={t('drill.missed')} />}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  undoButton: { alignSelf: 'flex-end', maxWidth: '100%', paddingHorizontal: 0 },
  centered: { justifyContent: 'center' },
});
