import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoCaptureView } from '@/components/photo/photo-capture-view';
import { PhotoGrid } from '@/components/photo/photo-grid';
import { PhotoSourceButtons } from '@/components/photo/photo-source-buttons';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import type { PhotoCapture } from '@/hooks/photo/use-photo-capture';
import {
  DOCUMENT_TYPES,
  listPhotos,
  MAX_PHOTO_COUNTS,
  type DocumentType,
  type ScanDraft,
  type ScanPhoto,
} from '@/lib/scan/scan-draft';

type PhotoStepProps = {
  draft: ScanDraft;
  documentType: DocumentType;
  capture: PhotoCapture;
  onSelectStep: (documentType: DocumentType) => void;
  onRemovePhoto: (photo: ScanPhoto) => void;
};

const STEP_ICONS = { timetable: 'grid-outline', homework: 'book-outline' } as const;

/** The content of step 1 or 2: advice until there is a photo, then the photos. */
export function PhotoStep({
  draft,
  documentType,
  capture,
  onSelectStep,
  onRemovePhoto,
}: PhotoStepProps): ReactElement {
  const { t } = useTranslation('scan');
  const photos = listPhotos(draft, documentType);
  const maxCount = MAX_PHOTO_COUNTS[documentType];
  return (
    <>
      <ChipRow scrollable>
        {DOCUMENT_TYPES.map((step) => (
          <Chip
            key={step}
            role="tab"
            label={t(`${step}.tab`)}
            icon={listPhotos(draft, step).length > 0 ? 'checkmark-circle' : STEP_ICONS[step]}
            selected={step === documentType}
            onPress={() => onSelectStep(step)}
          />
        ))}
      </ChipRow>
      <PhotoCaptureView capture={capture} />
      {photos.length === 0 ? (
        <EmptyState
          illustration={documentType === 'timetable' ? 'scan' : 'agenda'}
          title={t(`${documentType}.promptTitle`)}
          message={t(`${documentType}.promptMessage`, { maxCount })}
        >
          <PhotoSourceButtons prominent capture={capture} />
        </EmptyState>
      ) : (
        <>
          {documentType === 'homework' && (
            <SectionHeader title={t('homework.pageCount', { count: photos.length, maxCount })} />
          )}
          <PhotoGrid photos={photos} columnCount={Math.min(2, maxCount)} onRemove={onRemovePhoto} />
          {documentType === 'timetable' && (
            <Notice
              icon="checkmark-circle"
              title={t('timetable.readyTitle')}
              message={t('timetable.readyMessage')}
            />
          )}
          {photos.length < maxCount && (
            <Field label={t('homework.addPage')}>
              <PhotoSourceButtons capture={capture} />
            </Field>
          )}
        </>
      )}
    </>
  );
}
