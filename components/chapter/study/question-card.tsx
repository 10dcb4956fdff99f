import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { getCorrectOption } from '@/lib/chapter/quiz';
import { splitStudyText } from '@/lib/chapter/study-text';
import type { QuizQuestion } from '@/lib/chapter/types';

import { QuizExplanation } from './quiz-explanation';
import { StudyText } from './study-text';

type QuestionCardProps = {
  question: QuizQuestion;
  /** The option that the student chose, when it was not the correct one. */
  wrongOption?: string;
  onEdit: () => void;
};

function OptionLine({ text, isCorrect }: { text: string; isCorrect: boolean }): ReactElement {
  const { t } = useTranslation('study');
  const color = isCorrect ? 'success' : 'danger';
  return (
    <View
      accessible
      aria-label={t(isCorrect ? 'quiz.correctOption' : 'quiz.wrongOption', { text })}
      style={styles.row}
    >
      <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} color={color} />
      <AppText variant={isCorrect ? 'bodyStrong' : 'body'} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** A question with its correction. */
export function QuestionCard({ question, wrongOption, onEdit }: QuestionCardProps): ReactElement {
  const { t } = useTranslation('study');
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <StudyText
          parts={splitStudyText(question.prompt)}
          variant="bodyStrong"
          containerStyle={styles.text}
        />
        <IconButton
          variant="plain"
          color="muted"
          icon="pencil-outline"
          label={t('questions.edit')}
          onPress={onEdit}
          style={styles.editButton}
        />
      </View>
      {wrongOption !== undefined && <OptionLine text={wrongOption} isCorrect={false} />}
      <OptionLine text={getCorrectOption(question)} isCorrect />
      <QuizExplanation question={question} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  text: { flex: 1 },
  editButton: { margin: -SPACING.md, marginLeft: 0 },
});
