import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/field';
import { SPACING } from '@/constants/theme';
import { usePhotoCapture } from '@/hooks/photo/use-photo-capture';
import { usePhotoFiles } from '@/hooks/photo/use-photo-files';
import type { LocalPhoto } from '@/lib/photo/render-photo';

import { PhotoCaptureView } from './photo-capture-view';
import { PhotoGrid } from './photo-grid';
import { PhotoSourceButtons } from './photo-source-buttons';

type PhotoListFieldProps = FieldProps & {
  photos: readonly LocalPhoto[];
  maxCount: number;
  onChange: (photos: LocalPhoto[]) => void;
};

/** A form field of cropped photos. It deletes the file of a photo that the student removes. */
export function PhotoListField({
  photos,
  maxCount,
  onChange,
  ...fieldProps
}: PhotoListFieldProps): ReactElement {
  const { deletePhotos } = usePhotoFiles();
  const remainingCount = Math.max(0, maxCount - photos.length);
  const capture = usePhotoCapture({
    remainingCount,
    onPhoto: (photo) => onChange([...photos, photo]),
  });

  function removePhoto(removedPhoto: LocalPhoto): void {
    onChange(photos.filter(({ uri }) => uri !== removedPhoto.uri));
    void deletePhotos([removedPhoto]);
  }

  return (
    <Field {...fieldProps} counter={`${photos.length}/${maxCount}`}>
      <View style={styles.content}>
        {photos.length > 0 && <PhotoGrid photos={photos} onRemove={removePhoto} />}
        <PhotoCaptureView capture={capture} />
        {remainingCount > 0 && <PhotoSourceButtons capture={capture} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
