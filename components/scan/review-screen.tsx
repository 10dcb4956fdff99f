import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { useReviewRows } from '@/hooks/scan/use-review-rows';
import type { ScanDraftControls } from '@/hooks/scan/use-scan-draft';
import { createEmptyRow, isRowComplete, type ReviewRow } from '@/lib/scan/review-row';
import { buildReviewSections, chooseInitialKind } from '@/lib/scan/review-sections';
import { findRowPhoto, listUnreadablePhotos } from '@/lib/scan/scan-draft';

import { ConfirmFooter } from './confirm-footer';
import { ReviewList } from './review-list';
import { ReviewTabs } from './review-tabs';
import { RowEditor } from './row-editor';

type ReviewScreenProps = { scan: ScanDraftControls; header: ReactNode; onFinish: () => void };

/** Step 3 of a scan: checking and correcting the rows. Nothing is saved before Confirm. */
export function ReviewScreen({ scan, header, onFinish }: ReviewScreenProps): ReactElement {
  const { t } = useTranslation('scan');
  const { ResultNotice } = useServices();
  const { rows, id: draftId, photos } = scan.draft;
  const { duplicateIds, selectedRows, countSessions, changeRow, deleteRow } = useReviewRows(scan);
  const [kind, setKind] = useState(() => chooseInitialKind(scan.draft));
  const [editedRow, setEditedRow] = useState<ReviewRow | null>(null);
  const unreadablePhotos = listUnreadablePhotos(scan.draft);
  const addRow = (): void => setEditedRow(createEmptyRow(kind, randomUUID()));

  function retakePhotos(): void {
    scan.discardPhotos(unreadablePhotos);
    scan.showStep(unreadablePhotos[0]?.documentType ?? 'homework');
  }

  const editor = editedRow && (
    <RowEditor
      row={editedRow}
      photoUri={findRowPhoto(photos, editedRow)?.uri}
      rows={rows}
      onSave={changeRow}
      onDelete={deleteRow}
      onClose={() => setEditedRow(null)}
    />
  );

  if (rows.length === 0 && unreadablePhotos.length === photos.length) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="noResults"
          title={t('unreadable.title')}
          message={t('unreadable.message')}
          action={{ label: t('unreadable.retake'), icon: 'camera', onPress: retakePhotos }}
          secondaryAction={{ label: t('unreadable.addByHand'), onPress: addRow }}
        />
        {editor}
      </Screen>
    );
  }

  const footer = (
    <ConfirmFooter
      draftId={draftId}
      selectedRows={selectedRows}
      onCompleteRows={() => setKind(selectedRows.find((row) => !isRowComplete(row))?.kind ?? kind)}
      onFinish={onFinish}
    />
  );
  const notices = (
    <View style={styles.notices}>
      {ResultNotice && <ResultNotice />}
      {unreadablePhotos.length > 0 && (
        <Notice
          tone="warning"
          message={t('review.unreadablePhotos', { count: unreadablePhotos.length })}
        >
          <Chip
            icon="camera"
            label={t('unreadable.retake')}
            onPress={retakePhotos}
            style={styles.retakeChip}
          />
        </Notice>
      )}
    </View>
  );

  return (
    <Screen scrollable={false} header={header} footer={footer}>
      <ReviewTabs rows={rows} duplicateIds={duplicateIds} selectedKind={kind} onSelect={setKind} />
      <ReviewList
        key={kind}
        kind={kind}
        sections={buildReviewSections(rows, kind, duplicateIds)}
        photos={photos}
        notices={notices}
        countSessions={countSessions}
        onAdd={addRow}
        onEdit={setEditedRow}
        onChange={changeRow}
        onDelete={deleteRow}
      />
      {editor}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm },
  retakeChip: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
