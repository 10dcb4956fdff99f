import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import type { FlashcardText } from '@/lib/chapter/types';

type FlashcardRowProps = { card: FlashcardText; caption?: string; onPress?: () => void };

/** Both sides of a card, in a list. */
export function FlashcardRow({ card, caption, onPress }: FlashcardRowProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <AppText variant="bodyStrong">{card.front}</AppText>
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
  caption: { marginTop: SPACING.xs },
});
