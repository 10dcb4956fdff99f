import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { PressableScale } from '@/components/ui/pressable-scale';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import type { LocalPhoto } from '@/lib/photo/render-photo';

import { PhotoViewer } from './photo-viewer';

type PhotoGridProps<Photo> = {
  photos: readonly Photo[];
  columnCount?: number;
  /** Called once the student has confirmed. */
  onRemove: (photo: Photo) => void;
};

export function PhotoGrid<Photo extends LocalPhoto>({
  photos,
  columnCount = 3,
  onRemove,
}: PhotoGridProps<Photo>): ReactElement {
  const { t } = useTranslation('photo');
  const styles = useStyles();
  const [viewedPhoto, setViewedPhoto] = useState<Photo | null>(null);
  const [photoToRemove, setPhotoToRemove] = useState<Photo | null>(null);
  const isSingleColumn = columnCount === 1;

  function confirmRemoval(): void {
    if (photoToRemove) onRemove(photoToRemove);
    setPhotoToRemove(null);
  }

  return (
    <View>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.uri} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <PressableScale
              aria-label={t('grid.view', { position: index + 1 })}
              onPress={() => setViewedPhoto(photo)}
              style={[styles.thumbnail, isSingleColumn && styles.squareThumbnail]}
            >
              <Image
                source={{ uri: photo.uri }}
                contentFit={isSingleColumn ? 'contain' : 'cover'}
                style={styles.image}
              />
              {photos.length > 1 && (
                <Badge label={String(index + 1)} tone="inverse" style={styles.position} />
              )}
            </PressableScale>
            <IconButton
              icon="close"
              label={t('grid.remove', { position: index + 1 })}
              onPress={() => setPhotoToRemove(photo)}
              style={styles.removeButton}
            />
          </View>
        ))}
      </View>
      <PhotoViewer
        source={viewedPhoto && { uri: viewedPhoto.uri }}
        onClose={() => setViewedPhoto(null)}
      />
      <ConfirmDialog
        destructive
        visible={photoToRemove !== null}
        icon="trash"
        title={t('grid.removeTitle')}
        confirmLabel={t('grid.removeConfirm')}
        onConfirm={confirmRemoval}
        onCancel={() => setPhotoToRemove(null)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
    cell: { padding: SPACING.xs },
    thumbnail: {
      aspectRatio: 3 / 4,
      overflow: 'hidden',
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.tint,
    },
    squareThumbnail: { aspectRatio: 1 },
    image: { flex: 1 },
    position: { position: 'absolute', left: SPACING.sm, bottom: SPACING.sm },
    removeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  }),
);
