import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SubjectBadge } from '@/components/ui/badge';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import type { QuizAnswer, QuizQuestion } from '@/lib/chapter/types';

import { QuizFeedback } from './quiz-feedback';
import { QuizOption, type OptionState } from './quiz-option';

type QuizQuestionViewProps = {
  question: QuizQuestion;
  subject: string;
  answer: QuizAnswer | undefined;
  isLast: boolean;
  onSelect: (optionIndex: number) => void;
  onContinue: () => void;
};

/** A prompt longer than this is set smaller, so that the options stay in view. */
const MAX_LARGE_PROMPT_LENGTH = 80;

export function QuizQuestionView({
  question,
  subject,
  answer,
  isLast,
  onSelect,
  onContinue,
}: QuizQuestionViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const correctOptionBottom = useRef(0);

  function getOptionState(index: number): OptionState {
    if (!answer) return 'open';
    if (index === question.correct_index) return 'correct';
    return index === answer.selected_index ? 'wrong' : 'other';
  }

  /** The feedback panel shrinks the list, which could otherwise hide the correct option. */
  function revealCorrectOption(visibleHeight: number): void {
    const y = Math.max(0, correctOptionBottom.current + SPACING.md - visibleHeight);
    if (answer) scrollView.current?.scrollTo({ y });
  }

  return (
    <>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
        onLayout={({ nativeEvent }) => revealCorrectOption(nativeEvent.layout.height)}
      >
        <SubjectBadge subject={subject} style={styles.badge} />
        <AppText
          role="heading"
          variant="hero"
          style={[
            styles.prompt,
            question.prompt.length <= MAX_LARGE_PROMPT_LENGTH && styles.largePrompt,
          ]}
        >
          {question.prompt}
        </AppText>
        {question.options.map((text, index) => (
          <View
            key={index}
            onLayout={({ nativeEvent: { layout } }) => {
              if (index === question.correct_index)
                correctOptionBottom.current = layout.y + layout.height;
            }}
          >
            <QuizOption
              index={index}
              text={text}
              state={getOptionState(index)}
              onPress={() => onSelect(index)}
            />
          </View>
        ))}
      </ScrollView>
      {answer && (
        <QuizFeedback
          question={question}
          isCorrect={answer.is_correct}
          isLast={isLast}
          onContinue={onContinue}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingTop: SPACING.md },
  badge: { alignSelf: 'flex-start' },
  prompt: { marginBottom: SPACING.xs, fontSize: 19 },
  largePrompt: { fontSize: 24, lineHeight: 31 },
});
