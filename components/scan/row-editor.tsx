import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoRegion } from '@/components/photo/photo-region';
import { PhotoViewer } from '@/components/photo/photo-viewer';
import { ItemSheet } from '@/components/planner/item-sheet';
import { SlotSheet } from '@/components/timetable/slot-sheet';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/dates/use-now';
import { useTimetable } from '@/hooks/planner/use-timetable';
import { toSlotForm } from '@/lib/planner/form-values';
import { isRowFlagged, type ReviewRow } from '@/lib/scan/review-row';

type RowEditorProps = {
  /** One of `rows`, or a new row. */
  row: ReviewRow;
  rows: readonly ReviewRow[];
  /** The photo that the row was read from. */
  photoUri: string | undefined;
  onSave: (row: ReviewRow) => void;
  onDelete: (row: ReviewRow) => void;
  onClose: () => void;
};

/** The writing that a row was read from, and the tap equivalent of its Delete swipe. */
function RowSource({
  row,
  photoUri,
  onDelete,
}: Pick<RowEditorProps, 'row' | 'photoUri'> & { onDelete: () => void }): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const [isViewingPhoto, setIsViewingPhoto] = useState(false);
  const photo = photoUri === undefined ? null : { uri: photoUri };
  return (
    <View style={styles.source}>
      {photo && row.source && (
        <PhotoRegion source={photo} box={row.source.box} label={t('row.crop')} />
      )}
      <View style={styles.actions}>
        {photo && (
          <Button
            compact
            variant="tinted"
            icon="expand"
            label={t('editor.viewPhoto')}
            onPress={() => setIsViewingPhoto(true)}
            style={styles.action}
          />
        )}
        <Button
          compact
          variant="danger"
          icon="trash"
          label={t('common:actions.delete')}
          onPress={onDelete}
          style={styles.action}
        />
      </View>
      <PhotoViewer
        source={isViewingPhoto ? photo : null}
        onClose={() => setIsViewingPhoto(false)}
      />
    </View>
  );
}

/** Edits a row in the planner's own form. Saving marks the row as verified. */
export function RowEditor({
  row,
  rows,
  photoUri,
  onSave,
  onDelete,
  onClose,
}: RowEditorProps): ReactElement {
  const { t } = useTranslation('scan');
  const { timetable, subjects } = useTimetable();
  const today = useToday();
  const [isNew] = useState(() => !rows.some(({ id }) => id === row.id));
  const scannedSubjects = rows
    .filter((other) => !isRowFlagged(other))
    .map(({ values }) => values.subject);

  function deleteRow(): void {
    onClose();
    onDelete(row);
  }

  const sheetProps = {
    title: isNew ? t('editor.createTitle') : t('editor.editTitle'),
    submitLabel: t('editor.save'),
    subjects: [...subjects, ...scannedSubjects],
    children: !isNew && <RowSource row={row} photoUri={photoUri} onDelete={deleteRow} />,
    onClose,
  };

  if (row.kind === 'slot') {
    return (
      <SlotSheet
        {...sheetProps}
        initialValues={row.values}
        onSubmit={(values) => onSave({ ...row, values: toSlotForm(values), isVerified: true })}
      />
    );
  }
  return (
    <ItemSheet
      {...sheetProps}
      initialValues={row.values}
      timetable={timetable}
      today={today}
      onSubmit={(values) => onSave({ ...row, values, isVerified: true })}
    />
  );
}

const styles = StyleSheet.create({
  source: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
