import { Image, type ImageLoadEventData } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaImage } from '@/components/photo/media-image';
import { PhotoViewer } from '@/components/photo/photo-viewer';
import { PressableScale } from '@/components/ui/pressable-scale';
import { RADII } from '@/constants/theme';
import { useAccount } from '@/contexts/account-context';
import { isUploaded, type ImageBlock } from '@/lib/library/sheet-blocks';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 0.7;

/** A sheet's photo, whole and at its own proportions. A tap opens it with zoom. */
export function BlockImage({ block }: { block: ImageBlock }): ReactElement {
  const { t } = useTranslation('library');
  const { api } = useAccount();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const source = isUploaded(block) ? api.getMediaSource(block.source) : { uri: block.source };
  const imageProps = {
    contentFit: 'contain',
    style: { aspectRatio, borderRadius: RADII.tile },
    onLoad: ({ source: { width, height } }: ImageLoadEventData) =>
      setAspectRatio(Math.max(MIN_ASPECT_RATIO, width / height)),
  } as const;

  return (
    <>
      <PressableScale aria-label={t('sheet.enlargePhoto')} onPress={() => setIsViewerOpen(true)}>
        {isUploaded(block) ? (
          <MediaImage url={block.source} label={t('sheet.photo')} {...imageProps} />
        ) : (
          <Image source={source} {...imageProps} />
        )}
      </PressableScale>
      <PhotoViewer source={isViewerOpen ? source : null} onClose={() => setIsViewerOpen(false)} />
    </>
  );
}
