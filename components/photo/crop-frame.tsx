import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { RADII, SIZES } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import {
  CROP_CORNERS,
  moveRegion,
  resizeRegion,
  type CropCorner,
  type Region,
  type Size,
} from '@/lib/photo/photo-geometry';

type CropFrameProps = {
  /** The photo's size on screen. */
  photoSize: Size;
  region: Region;
  onChange: (updateRegion: (region: Region) => Region) => void;
};

/** The space around the photo that keeps each handle's touch target inside the frame's parent. */
export const CROP_FRAME_INSET = SIZES.touchTarget / 2;

/** Covers the photo and `CROP_FRAME_INSET` around it: it dims what is cut, and holds the handles. */
export function CropFrame({ photoSize, region, onChange }: CropFrameProps): ReactElement {
  const styles = useStyles();
  const left = region.x * photoSize.width;
  const top = region.y * photoSize.height;
  const width = region.width * photoSize.width;
  const height = region.height * photoSize.height;
  const maskStyle: ViewStyle = {
    borderLeftWidth: left,
    borderTopWidth: top,
    borderRightWidth: Math.max(0, photoSize.width - left - width),
    borderBottomWidth: Math.max(0, photoSize.height - top - height),
  };

  function createDragGesture(corner?: CropCorner): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .withTestId(`crop-${corner ?? 'region'}`)
      .onChange(({ changeX, changeY }) => {
        const deltaX = changeX / photoSize.width;
        const deltaY = changeY / photoSize.height;
        onChange((current) =>
          corner
            ? resizeRegion(current, corner, deltaX, deltaY)
            : moveRegion(current, deltaX, deltaY),
        );
      });
  }

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={[styles.mask, maskStyle]} />
      <GestureDetector gesture={createDragGesture()}>
        <View
          collapsable={false}
          style={[
            styles.region,
            { left: left + CROP_FRAME_INSET, top: top + CROP_FRAME_INSET, width, height },
          ]}
        />
      </GestureDetector>
      {CROP_CORNERS.map((corner) => (
        <GestureDetector key={corner} gesture={createDragGesture(corner)}>
          <View
            collapsable={false}
            testID={`crop-handle-${corner}`}
            style={[
              styles.handleTarget,
              {
                left: corner.endsWith('Left') ? left : left + width,
                top: corner.startsWith('top') ? top : top + height,
              },
            ]}
          >
            <View style={styles.handle} />
          </View>
        </GestureDetector>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) =>
  StyleSheet.create({
    mask: {
      ...StyleSheet.absoluteFillObject,
      margin: CROP_FRAME_INSET,
      borderColor: colors.backdrop,
    },
    region: { position: 'absolute', borderWidth: 2, borderColor: colors.primary },
    handleTarget: {
      position: 'absolute',
      width: SIZES.touchTarget,
      height: SIZES.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    handle: {
      width: 24,
      height: 24,
      borderRadius: RADII.pill,
      borderWidth: 4,
      borderColor: colors.primary,
      backgroundColor: colors.onPrimary,
      boxShadow: shadows.card,
    },
  }),
);
