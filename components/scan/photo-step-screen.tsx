import { randomUUID } from 'expo-crypto';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { usePhotoCapture } from '@/hooks/photo/use-photo-capture';
import type { ScanDraftControls } from '@/hooks/scan/use-scan-draft';
import { useScanReading } from '@/hooks/scan/use-scan-reading';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { getErrorText } from '@/lib/i18n/error-text';
import {
  addPhoto,
  isDraftEmpty,
  listPhotos,
  listUnreadPhotos,
  MAX_PHOTO_COUNTS,
  type DocumentType,
} from '@/lib/scan/scan-draft';

import { PhotoStep } from './photo-step';
import { ReadingOverlay } from './reading-overlay';

type PhotoStepScreenProps = {
  scan: ScanDraftControls;
  documentType: DocumentType;
  header: ReactNode;
};

/** Steps 1 and 2 of a scan: collecting the photos, then having them read. */
export function PhotoStepScreen({
  scan,
  documentType,
  header,
}: PhotoStepScreenProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const isOnline = useIsOnline();
  const reading = useScanReading(scan);
  const photoCount = listPhotos(scan.draft, documentType).length;
  const unreadCount = listUnreadPhotos(scan.draft).length;
  // Step 2 starts the reading, so only it offers Retry.
  const readingError = documentType === 'homework' ? reading.error : null;
  const capture = usePhotoCapture({
    remainingCount: MAX_PHOTO_COUNTS[documentType] - photoCount,
    onPhoto: (photo) =>
      scan.updateDraft((draft) => addPhoto(draft, { ...photo, id: randomUUID(), documentType })),
  });

  function getForwardLabel(): string {
    if (readingError) return t('common:actions.retry');
    if (photoCount === 0) return t('skip');
    if (documentType === 'timetable') return t('common:actions.continue');
    return unreadCount > 0 ? t('read', { count: unreadCount }) : t('resumeReview');
  }

  const hasFooter = documentType === 'timetable' || !isDraftEmpty(scan.draft);
  const footer = hasFooter && (
    <>
      {readingError && (
        <Notice
          tone="danger"
          title={t('reading.failureTitle')}
          message={getErrorText(readingError)}
        />
      )}
      {!readingError && !isOnline && unreadCount > 0 && (
        <Notice tone="neutral" icon="cloud-offline" message={t('offline')} />
      )}
      <Button
        variant={photoCount > 0 || readingError ? 'primary' : 'plain'}
        label={getForwardLabel()}
        onPress={
          documentType === 'timetable' ? () => scan.showStep('homework') : reading.startReading
        }
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PhotoStep
        draft={scan.draft}
        documentType={documentType}
        capture={capture}
        onSelectStep={scan.showStep}
        onRemovePhoto={(photo) => scan.discardPhotos([photo])}
      />
      {reading.phase && (
        <ReadingOverlay
          phase={reading.phase}
          photoCount={unreadCount}
          onCancel={reading.cancelReading}
        />
      )}
    </Screen>
  );
}
