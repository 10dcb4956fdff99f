import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SubjectBadge } from '@/components/ui/badge';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { splitStudyText } from '@/lib/chapter/study-text';
import type { QuizAnswer, QuizQuestion } from '@/lib/chapter/types';

import { QuizFeedback } from './quiz-feedback';
import { QuizOption, type OptionState } from './quiz-option';
import { StudyText } from './study-text';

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
  const visibleHeight = useRef(0);
  const correctOptionLayout = useRef({ y: 0, height: 0 });
  const prompt = splitStudyText(question.prompt);

  function getOptionState(index: number): OptionState {
    if (!answer) return 'open';
    if (index === question.correct_index) return 'correct';
    return index === answer.selected_index ? 'wrong' : 'other';
  }

  /**
   * The feedback panel shrinks the list, which could otherwise hide the correct option. An option
   * that is taller than the list shows its first lines.
   */
  function revealCorrectOption(): void {
    if (!answer) return;
    const { y: top, height } = correctOptionLayout.current;
    const bottomAlignedOffset = top + height + SPACING.md - visibleHeight.current;
    scrollView.current?.scrollTo({ y: Math.max(0, Math.min(top, bottomAlignedOffset)) });
  }

  return (
    <>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
        onLayout={({ nativeEvent }) => {
          visibleHeight.current = nativeEvent.layout.height;
          revealCorrectOption();
        }}
      >
        <SubjectBadge subject={subject} style={styles.badge} />
        <StudyText
          parts={prompt}
          role="heading"
          variant="hero"
          style={[
            styles.prompt,
            prompt.main.length <= MAX_LARGE_PROMPT_LENGTH && styles.largePrompt,
          ]}
        />
        {question.options.map((text, index) => (
          <View
            key={index}
            onLayout={({ nativeEvent: { layout } }) => {
              if (index !== question.correct_index) return;
              correctOptionLayout.current = layout;
              revealCorrectOption();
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
