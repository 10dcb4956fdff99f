import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { FormSheet } from '@/components/ui/form-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import type { QuestionActions } from '@/hooks/chapter/use-question-actions';
import { MAX_EXPLANATION_LENGTH, MAX_STUDY_TEXT_LENGTH } from '@/lib/chapter/limits';
import type { QuestionValues } from '@/lib/chapter/question-patch';
import { OPTION_LETTERS } from '@/lib/chapter/quiz';
import { requireText } from '@/lib/chapter/text-rules';
import type { QuizQuestion } from '@/lib/chapter/types';

type QuestionFormSheetProps = QuestionActions & { question: QuizQuestion; onClose: () => void };

function isRepeatedOption(options: readonly string[], index: number): boolean {
  return options.slice(0, index).some((option) => option.trim() === options[index]?.trim());
}

export function QuestionFormSheet({
  question,
  editQuestion,
  deleteQuestion,
  onClose,
}: QuestionFormSheetProps): ReactElement {
  const { t } = useTranslation('study');
  const { prompt, options, correct_index, explanation } = question;
  const form = useForm<QuestionValues>({
    defaultValues: { prompt, options, correct_index, explanation },
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={t('questions.edit')}
      onSubmit={(values) => editQuestion(question, values)}
      onClose={onClose}
    >
      <FormTextField
        multiline
        control={control}
        name="prompt"
        label={t('questions.prompt')}
        maxLength={MAX_STUDY_TEXT_LENGTH}
        rules={requireText(t('cards.frontRequired'))}
      />
      {OPTION_LETTERS.map((letter, index) => (
        <FormTextField
          key={letter}
          multiline
          submitBehavior="blurAndSubmit"
          control={control}
          name={`options.${index}`}
          label={t('questions.option', { letter })}
          maxLength={MAX_STUDY_TEXT_LENGTH}
          rules={{
            ...requireText(t('cards.backRequired')),
            validate: (_, values) =>
              !isRepeatedOption(values.options, index) || t('questions.repeatedOption'),
          }}
          style={styles.option}
        />
      ))}
      <Controller
        control={control}
        name="correct_index"
        render={({ field }) => (
          <ChipGroup
            label={t('questions.correctOption')}
            options={OPTION_LETTERS.map((label, value) => ({ label, value }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        multiline
        optional
        control={control}
        name="explanation"
        label={t('questions.explanation')}
        maxLength={MAX_EXPLANATION_LENGTH}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('questions.delete')}
        onPress={() => void deleteQuestion(question).then(onClose)}
      />
    </FormSheet>
  );
}

/** One line high, and taller when the option wraps. */
const styles = StyleSheet.create({ option: { minHeight: 0 } });
