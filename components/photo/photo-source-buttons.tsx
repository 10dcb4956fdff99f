import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import type { PhotoCapture } from '@/hooks/photo/use-photo-capture';

/**
 * The camera and library buttons: side by side, or stacked when `prominent`. Once the camera is
 * denied, the library comes first and the other button opens the phone's settings.
 */
export function PhotoSourceButtons({
  capture,
  prominent = false,
}: {
  capture: PhotoCapture;
  prominent?: boolean;
}): ReactElement {
  const { t } = useTranslation('photo');
  const labelSize = prominent ? 'long' : 'short';
  const camera = {
    icon: 'camera',
    label: t(`camera.${labelSize}`),
    onPress: capture.takePhoto,
  } as const;
  const library = {
    icon: 'images',
    label: t(`library.${labelSize}`),
    onPress: capture.pickPhotos,
  } as const;
  const settings = {
    icon: 'settings',
    label: t('openSettings'),
    onPress: () => void Linking.openSettings(),
  } as const;
  const [first, second] =
    capture.failure === 'cameraDenied' ? [library, settings] : [camera, library];
  const buttonStyle = !prominent && styles.rowButton;
  return (
    <View style={[styles.buttons, !prominent && styles.row]}>
      <Button
        {...first}
        variant={prominent ? 'primary' : 'tinted'}
        compact={!prominent}
        style={buttonStyle}
      />
      <Button {...second} variant="tinted" compact={!prominent} style={buttonStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  rowButton: { flexGrow: 1 },
});
