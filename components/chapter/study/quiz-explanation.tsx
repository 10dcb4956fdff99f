import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { getCorrectOption, highlightTerm, parseExplanation } from '@/lib/chapter/quiz';
import type { QuizQuestion } from '@/lib/chapter/types';

/** The remark, then the lesson's sentence with the correct option in bold. */
export function QuizExplanation({ question }: { question: QuizQuestion }): ReactElement {
  const { t } = useTranslation('study');
  const styles = useStyles();
  const { remark, quote } = parseExplanation(question.explanation);
  const segments = highlightTerm(quote, getCorrectOption(question));
  return (
    <>
      {remark !== '' && <AppText>{remark}</AppText>}
      {quote !== '' && (
        <View style={styles.quote}>
          <AppText variant="overline" color="muted">
            {t('quiz.inLesson')}
          </AppText>
          <AppText>
            {segments.map(({ text, isHighlighted }, index) => (
              <AppText key={index} variant={isHighlighted ? 'bodyStrong' : 'body'}>
                {text}
              </AppText>
            ))}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    quote: { padding: SPACING.md, borderRadius: RADII.tile, backgroundColor: colors.background },
  }),
);
