import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { playHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/notice';
import { useToast } from '@/components/ui/toast';
import { useToday } from '@/hooks/dates/use-now';
import { useTimetable } from '@/hooks/planner/use-timetable';
import { useConfirmScan } from '@/hooks/scan/use-confirm-scan';
import { getErrorText } from '@/lib/i18n/error-text';
import {
  createDefaultAnswers,
  hasQuestions,
  listConfirmationQuestions,
  resolveWeekAMonday,
  type ConfirmationAnswers,
} from '@/lib/scan/confirmation-questions';
import type { ReviewRow } from '@/lib/scan/review-row';

import { ConfirmationSheet } from './confirmation-sheet';

type ConfirmFooterProps = {
  draftId: string;
  selectedRows: readonly ReviewRow[];
  onCompleteRows: () => void;
  onFinish: () => void;
};

/** The review's main button. It first asks its questions, when there are any. */
export function ConfirmFooter({
  draftId,
  selectedRows,
  onCompleteRows,
  onFinish,
}: ConfirmFooterProps): ReactElement {
  const { t } = useTranslation('scan');
  const { showToast } = useToast();
  const { timetable } = useTimetable();
  const today = useToday();
  // Null while the sheet is closed.
  const [answers, setAnswers] = useState<ConfirmationAnswers | null>(null);
  const questions = listConfirmationQuestions(selectedRows, timetable);
  const completeRowCount = selectedRows.length - questions.incompleteRowCount;

  function finishScan(): void {
    setAnswers(null);
    onFinish();
  }

  const confirmation = useConfirmScan(() => {
    playHaptic('success');
    showToast({ message: t('review.saved', { count: completeRowCount }) });
    finishScan();
  });

  function saveRows({ timetableMode, currentWeek }: ConfirmationAnswers): void {
    if (completeRowCount === 0) return finishScan();
    const weekAMonday = resolveWeekAMonday(currentWeek, timetable, today);
    confirmation.mutate({ id: draftId, rows: selectedRows, timetableMode, weekAMonday });
  }

  function startConfirmation(): void {
    const defaultAnswers = createDefaultAnswers(questions, timetable, today);
    if (hasQuestions(questions)) setAnswers(defaultAnswers);
    else saveRows(defaultAnswers);
  }

  const renderButton = (rowCount: number, onPress: () => void): ReactElement => (
    <>
      {confirmation.error && <Notice tone="danger" message={getErrorText(confirmation.error)} />}
      <Button
        label={t('review.confirm', { count: rowCount })}
        loading={confirmation.isPending}
        onPress={onPress}
      />
    </>
  );

  return (
    <>
      {renderButton(selectedRows.length, startConfirmation)}
      {answers && (
        <ConfirmationSheet
          questions={questions}
          answers={answers}
          today={today}
          footer={renderButton(completeRowCount, () => saveRows(answers))}
          onChange={setAnswers}
          onCompleteRows={() => {
            setAnswers(null);
            onCompleteRows();
          }}
          onClose={() => setAnswers(null)}
        />
      )}
    </>
  );
}
