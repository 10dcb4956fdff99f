import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FullScreenModal } from '@/components/ui/full-screen-modal';
import { Notice } from '@/components/ui/notice';
import type { PhotoCapture } from '@/hooks/photo/use-photo-capture';

import { CropEditor } from './crop-editor';

/** The crop editor while a photo waits for it, and the reason why the last capture failed. */
export function PhotoCaptureView({ capture }: { capture: PhotoCapture }): ReactElement {
  const { t } = useTranslation('photo');
  const [uri, ...waitingUris] = capture.pendingUris;
  return (
    <>
      {capture.failure && <Notice tone="warning" message={t(`failures.${capture.failure}`)} />}
      {uri !== undefined && (
        <FullScreenModal visible onRequestClose={capture.cancelCrop}>
          <CropEditor
            key={uri}
            uri={uri}
            waitingCount={waitingUris.length}
            isSaving={capture.isSaving}
            onConfirm={capture.confirmCrop}
            onCancel={capture.cancelCrop}
          />
        </FullScreenModal>
      )}
    </>
  );
}
