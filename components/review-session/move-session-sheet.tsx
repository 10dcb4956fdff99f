import type { ReactElement } from 'react';
import { Controller, useForm, type Validate } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, TimeField } from '@/components/ui/date-time-field';
import { FormSheet, type FormSheetProps } from '@/components/ui/form-sheet';
import type { WallClockDateTime } from '@/lib/dates/time-zone';
import { findMoveProblem, type MoveProblem } from '@/lib/planner/review-schedule';
import type { ScheduledSession } from '@/lib/planner/scheduled-sessions';

type MoveSessionSheetProps = Pick<FormSheetProps<WallClockDateTime>, 'onSubmit' | 'onClose'> & {
  scheduled: ScheduledSession;
  clock: WallClockDateTime;
};

export function MoveSessionSheet({
  scheduled: { date, time, test },
  clock,
  ...sheetProps
}: MoveSessionSheetProps): ReactElement {
  const { t } = useTranslation('session');
  const form = useForm<WallClockDateTime>({
    defaultValues: { date: date < clock.date ? clock.date : date, time },
  });

  function createValidator(...fieldProblems: MoveProblem[]): Validate<string, WallClockDateTime> {
    return (_value, start) => {
      const problem = findMoveProblem(start, test.due_date, clock);
      return problem && fieldProblems.includes(problem) ? t(`move.${problem}`) : true;
    };
  }

  return (
    <FormSheet {...sheetProps} form={form} title={t('move.title')} submitLabel={t('actions.move')}>
      <Controller
        control={form.control}
        name="date"
        rules={{ deps: 'time', validate: createValidator('pastDay', 'afterTest') }}
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DateField
            label={t('move.date')}
            value={value}
            error={error?.message}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="time"
        rules={{ validate: createValidator('pastTime') }}
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <TimeField
            label={t('move.time')}
            value={value}
            error={error?.message}
            onChange={onChange}
          />
        )}
      />
    </FormSheet>
  );
}
