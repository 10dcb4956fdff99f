import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimetableActions } from '@/hooks/planner/use-timetable-actions';
import { createSlotForm, toSlotForm } from '@/lib/planner/form-values';
import type { TimetableSlot } from '@/lib/planner/planner-types';

import { SlotSheet } from './slot-sheet';

/** The class to edit, or the weekday on which to add one. */
export type SlotEditorTarget = TimetableSlot | { weekday: number };

type SlotEditorProps = {
  target: SlotEditorTarget;
  slots: readonly TimetableSlot[];
  subjects: readonly string[];
  actions: Pick<TimetableActions, 'createSlot' | 'updateSlot' | 'deleteSlot'>;
  onClose: () => void;
};

/** The sheet that adds a class to the saved timetable, or changes one. */
export function SlotEditor({
  target,
  slots,
  actions,
  ...sheetProps
}: SlotEditorProps): ReactElement {
  const { t } = useTranslation('timetable');
  if ('id' in target) {
    return (
      <SlotSheet
        {...sheetProps}
        title={t('slot.edit')}
        initialValues={toSlotForm(target)}
        onSubmit={(values) => actions.updateSlot(target, values)}
        onDelete={() => void actions.deleteSlot(target)}
      />
    );
  }
  return (
    <SlotSheet
      {...sheetProps}
      title={t('slot.create')}
      submitLabel={t('slot.submit')}
      initialValues={createSlotForm(slots, target.weekday)}
      onSubmit={actions.createSlot}
    />
  );
}
