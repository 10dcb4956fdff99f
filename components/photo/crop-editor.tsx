import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import {
  fitSize,
  FULL_REGION,
  rotateEdit,
  rotateSize,
  type PhotoEdit,
  type Size,
} from '@/lib/photo/photo-geometry';

import { CROP_FRAME_INSET, CropFrame } from './crop-frame';

type CropEditorProps = {
  uri: string;
  /** How many picked photos wait after this one. */
  waitingCount: number;
  isSaving: boolean;
  onConfirm: (edit: PhotoEdit) => void;
  onCancel: () => void;
};

/** The proportions assumed until the photo has loaded. */
const DEFAULT_IMAGE_SIZE: Size = { width: 3, height: 4 };
const MIN_STAGE_SIDE = 100;

export function CropEditor({
  uri,
  waitingCount,
  isSaving,
  onConfirm,
  onCancel,
}: CropEditorProps): ReactElement {
  const { t } = useTranslation('photo');
  const [edit, setEdit] = useState<PhotoEdit>({ quarterTurnCount: 0, region: FULL_REGION });
  const [imageSize, setImageSize] = useState(DEFAULT_IMAGE_SIZE);
  const [stageSize, setStageSize] = useState<Size>({ width: 0, height: 0 });
  const photoSize = fitSize(rotateSize(imageSize, edit.quarterTurnCount), {
    width: Math.max(MIN_STAGE_SIDE, stageSize.width - 2 * CROP_FRAME_INSET),
    height: Math.max(MIN_STAGE_SIDE, stageSize.height - 2 * CROP_FRAME_INSET),
  });
  const rotation = { transform: [{ rotate: `${edit.quarterTurnCount * 90}deg` }] };

  const header = (
    <StackHeader
      leadingButton="close"
      title={t('crop.title')}
      subtitle={waitingCount > 0 ? t('crop.waiting', { count: waitingCount }) : t('crop.subtitle')}
      onBack={onCancel}
    />
  );
  const footer = (
    <>
      <View style={styles.tools}>
        <Button
          compact
          variant="tinted"
          icon="reload"
          label={t('crop.rotate')}
          onPress={() => setEdit(rotateEdit)}
          style={styles.tool}
        />
        <Button
          compact
          variant="tinted"
          icon="scan"
          label={t('crop.reset')}
          onPress={() => setEdit({ ...edit, region: FULL_REGION })}
          style={styles.tool}
        />
      </View>
      <Button label={t('crop.confirm')} loading={isSaving} onPress={() => onConfirm(edit)} />
    </>
  );

  return (
    <Screen scrollable={false} header={header} footer={footer}>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}>
        <View style={styles.frame}>
          <View style={[styles.photo, photoSize]}>
            <Image
              accessible
              accessibilityLabel={t('crop.photoLabel')}
              source={{ uri }}
              contentFit="contain"
              onLoad={({ source }) => setImageSize({ width: source.width, height: source.height })}
              style={[styles.image, rotateSize(photoSize, edit.quarterTurnCount), rotation]}
            />
          </View>
          <CropFrame
            photoSize={photoSize}
            region={edit.region}
            onChange={(updateRegion) =>
              setEdit((current) => ({ ...current, region: updateRegion(current.region) }))
            }
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the handles out of the screen edges, where Android's back gesture starts.
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: SPACING.sm },
  frame: { padding: CROP_FRAME_INSET },
  photo: { alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute' },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tool: { flexGrow: 1 },
});
