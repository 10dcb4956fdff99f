import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { DialogFrame } from '@/components/ui/dialog-frame';
import { IconTile } from '@/components/ui/icon-tile';
import { OverlayModal } from '@/components/ui/overlay-modal';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';

type DialogText = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
};

type DialogProps = {
  icon?: IconName;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
} & DialogText;

/** The wording of the question asked before unsaved changes are discarded. */
export function useDiscardDialogText(): DialogText {
  const { t } = useTranslation('common');
  return {
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
  };
}

/** The dialog and its backdrop, for use inside a modal that is already open. */
export function DialogOverlay({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  destructive = false,
  loading,
  onConfirm,
  onCancel,
}: DialogProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <DialogFrame label={title}>
      <View style={styles.texts}>
        {icon && <IconTile icon={icon} tone={destructive ? 'danger' : 'primary'} size={52} />}
        <AppText role="heading" variant="hero" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="muted" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        loading={loading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('actions.cancel')}
        variant="plain"
        onPress={onCancel}
        style={styles.cancelButton}
      />
    </DialogFrame>
  );
}

export function ConfirmDialog({
  visible,
  ...dialogProps
}: DialogProps & { visible: boolean }): ReactElement {
  return (
    <OverlayModal visible={visible} onRequestClose={dialogProps.onCancel}>
      <DialogOverlay {...dialogProps} />
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  texts: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
  cancelButton: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
