import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { splitStudyText } from '@/lib/chapter/study-text';
import type { Flashcard } from '@/lib/chapter/types';

import { StudyText } from './study-text';

type FlashcardContentProps = { card: Flashcard; isFlipped: boolean; onFlip: () => void };

/** Longer texts are set smaller, so that a whole side fits a 320-point screen. */
const MAX_SHORT_TEXT_LENGTH = 110;
const MAX_MEDIUM_TEXT_LENGTH = 220;

function getTextStyleName({ length }: string): 'shortText' | 'mediumText' | 'longText' {
  if (length <= MAX_SHORT_TEXT_LENGTH) return 'shortText';
  return length <= MAX_MEDIUM_TEXT_LENGTH ? 'mediumText' : 'longText';
}

/**
 * The front, or the back under a reminder of the front. The back is not rendered until the flip,
 * so that a screen reader cannot give it away.
 */
export function FlashcardContent({ card, isFlipped, onFlip }: FlashcardContentProps): ReactElement {
  const { t } = useTranslation('study');
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const mainTextTop = useRef(0);
  const reminder = splitStudyText(card.front).main;
  const side = splitStudyText(isFlipped ? card.back : card.front);

  /** When the card overflows, the reminder scrolls out of view rather than the answer. */
  function revealMainText(): void {
    scrollView.current?.scrollTo({ y: mainTextTop.current - SPACING.md, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      persistentScrollbar
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
      onContentSizeChange={() => {
        revealMainText();
        scrollView.current?.flashScrollIndicators();
      }}
    >
      <Pressable
        role="button"
        accessibilityHint={t('drill.flipHint')}
        onPress={onFlip}
        style={styles.texts}
      >
        {isFlipped && (
          <>
            <AppText
              color="muted"
              align="center"
              style={
                reminder.length > MAX_SHORT_TEXT_LENGTH ? styles.longReminder : styles.reminder
              }
            >
              {reminder}
            </AppText>
            <View style={styles.divider} />
          </>
        )}
        <StudyText
          parts={side}
          variant="hero"
          align="center"
          style={styles[getTextStyleName(side.main + side.note)]}
          onLayout={({ nativeEvent }) => {
            mainTextTop.current = nativeEvent.layout.y;
            revealMainText();
          }}
        />
      </Pressable>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    scrollView: { marginTop: SPACING.sm },
    scrollContent: { flexGrow: 1 },
    texts: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.lg,
      paddingVertical: SPACING.md,
    },
    reminder: { fontSize: 17, lineHeight: 24 },
    longReminder: { fontSize: 14, lineHeight: 20 },
    divider: { width: 44, height: 2, borderRadius: RADII.pill, backgroundColor: colors.divider },
    shortText: { fontSize: 24, lineHeight: 32 },
    mediumText: { fontSize: 18, lineHeight: 26 },
    longText: { fontSize: 16, lineHeight: 22 },
  }),
);
