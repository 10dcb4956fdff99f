import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { CheckMark } from '@/components/ui/checkbox';
import { ChipGroup } from '@/components/ui/chip-group';
import { Field } from '@/components/ui/field';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { getMonday, type CalendarDate } from '@/lib/dates/calendar-date';
import { formatDayAndMonth } from '@/lib/dates/format-date';
import type { WeekRotation } from '@/lib/planner/planner-types';
import type { ConfirmationAnswers, ConfirmationQuestions } from '@/lib/scan/confirmation-questions';

type ConfirmationSheetProps = {
  questions: ConfirmationQuestions;
  answers: ConfirmationAnswers;
  today: CalendarDate;
  /** The confirm button, with the reason why it last failed. */
  footer: ReactElement;
  onChange: (answers: ConfirmationAnswers) => void;
  onCompleteRows: () => void;
  onClose: () => void;
};

const TIMETABLE_MODES = [
  { mode: 'replace', icon: 'swap-horizontal' },
  { mode: 'merge', icon: 'git-merge' },
] as const;

/** What only the student can say before the rows are saved. */
export function ConfirmationSheet({
  questions,
  answers,
  today,
  footer,
  onChange,
  onCompleteRows,
  onClose,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation('scan');
  return (
    <BottomSheet visible title={t('confirmation.title')} footer={footer} onClose={onClose}>
      {questions.incompleteRowCount > 0 && (
        <>
          <Notice
            tone="warning"
            message={t('confirmation.incomplete', { count: questions.incompleteRowCount })}
          />
          <Button
            compact
            variant="tinted"
            icon="pencil"
            label={t('confirmation.completeRows', { count: questions.incompleteRowCount })}
            onPress={onCompleteRows}
          />
        </>
      )}
      {questions.replaceableSlotCount > 0 && (
        <Field label={t('confirmation.modeLabel')}>
          <ListGroup>
            {TIMETABLE_MODES.map(({ mode, icon }) => (
              <ListRow
                key={mode}
                role="radio"
                aria-checked={mode === answers.timetableMode}
                icon={icon}
                title={t(`confirmation.${mode}.title`)}
                subtitle={t(`confirmation.${mode}.description`, {
                  count: questions.replaceableSlotCount,
                })}
                trailing={<CheckMark checked={mode === answers.timetableMode} />}
                onPress={() => onChange({ ...answers, timetableMode: mode })}
              />
            ))}
          </ListGroup>
        </Field>
      )}
      {questions.hasRotatingSlots && (
        <ChipGroup<WeekRotation | null>
          label={t('confirmation.weekLabel', { date: formatDayAndMonth(getMonday(today)) })}
          options={[
            { value: 'A', label: t('row.week', { rotation: 'A' }) },
            { value: 'B', label: t('row.week', { rotation: 'B' }) },
            { value: null, label: t('confirmation.weekUnknown') },
          ]}
          value={answers.currentWeek}
          onChange={(currentWeek) => onChange({ ...answers, currentWeek })}
        />
      )}
    </BottomSheet>
  );
}
