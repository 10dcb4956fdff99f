import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import { splitStudyText } from '@/lib/chapter/study-text';
import type { FlashcardText } from '@/lib/chapter/types';

import { StudyText } from './study-text';

type FlashcardRowProps = { card: FlashcardText; caption?: string; onPress?: () => void };

/** Both sides of a card, in a list. */
export function FlashcardRow({ card, caption, onPress }: FlashcardRowProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <StudyText
        parts={splitStudyText(card.front)}
        variant="bodyStrong"
        containerStyle={styles.front}
      />
      <AppText color="muted">{card.back}</AppText>
      {caption !== undefined && (
        <AppText variant="chip" color="primary" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 14 },
  front: { gap: 2 },
  caption: { marginTop: SPACING.xs },
});
