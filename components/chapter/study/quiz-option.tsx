import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { OPTION_LETTERS } from '@/lib/chapter/quiz';

/** `open` can be chosen; the others show the correction. */
export type OptionState = 'open' | 'correct' | 'wrong' | 'other';

type QuizOptionProps = { index: number; text: string; state: OptionState; onPress: () => void };

const TEXT_COLORS = { open: 'text', correct: 'success', wrong: 'danger', other: 'muted' } as const;

export function QuizOption({ index, text, state, onPress }: QuizOptionProps): ReactElement {
  const { t } = useTranslation('study');
  const styles = useStyles();
  const color = TEXT_COLORS[state];
  const isMarked = state === 'correct' || state === 'wrong';
  return (
    <Card
      accessible
      aria-label={isMarked ? t(`quiz.${state}Option`, { text }) : text}
      onPress={state === 'open' ? onPress : undefined}
      style={[styles.option, isMarked && [styles.marked, styles[state]]]}
    >
      <View style={[styles.letter, isMarked && styles.markedLetter]}>
        <AppText
          variant="bodyStrong"
          color={state === 'open' ? 'muted' : color}
          maxFontSizeMultiplier={1.2}
        >
          {OPTION_LETTERS[index]}
        </AppText>
      </View>
      <AppText variant="bodyStrong" color={color} style={styles.text}>
        {text}
      </AppText>
      {isMarked && (
        <Icon
          name={state === 'correct' ? 'checkmark-circle' : 'close-circle'}
          size={22}
          color={color}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 13 },
    marked: { borderWidth: 2, padding: 12 },
    correct: { borderColor: tones.success.foreground, backgroundColor: tones.success.surface },
    wrong: { borderColor: tones.danger.foreground, backgroundColor: tones.danger.surface },
    letter: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 10,
      backgroundColor: colors.background,
    },
    markedLetter: { backgroundColor: colors.card },
    text: { flex: 1 },
  }),
);
