import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ActionMenu } from '@/components/ui/action-menu';
import { Button } from '@/components/ui/button';
import { ConfirmDialog, useDiscardDialogText } from '@/components/ui/confirm-dialog';
import { navigateBack, StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useToast } from '@/components/ui/toast';
import { useProfile } from '@/hooks/account/use-profile';
import { useErrorToast } from '@/hooks/api/use-error-toast';
import { useSheetDraft } from '@/hooks/library/use-sheet-draft';
import { useHardwareBack } from '@/hooks/navigation/use-hardware-back';
import { useDraft } from '@/hooks/sync/use-draft';
import { validateDraft, type Sheet } from '@/lib/library/sheet-draft';

import { CharterSheet } from './charter-sheet';
import { SheetArticle } from './sheet-article';
import { SheetForm } from './sheet-form';
import { SheetStatusNotice } from './sheet-status';

type SaveOptions = { submit: boolean };
type Overlay = { name: 'menu' | 'charter' | 'discard' } | ({ name: 'withdrawal' } & SaveOptions);

/** Writes a new sheet or edits `sheet`: the form, then the preview, from which it is submitted. */
export function SheetEditor({ sheet }: { sheet?: Sheet }): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const profile = useProfile();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const discardDialogText = useDiscardDialogText();
  const { draft, hasLocalChanges, updateDraft, discardDraft, save } = useSheetDraft(sheet);
  const [isCharterAccepted, setIsCharterAccepted] = useDraft<boolean>('charter-accepted');
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const [validation, setValidation] = useState<SaveOptions>();
  const [overlay, setOverlay] = useState<Overlay>();
  const closeOverlay = (): void => setOverlay(undefined);
  const closePreview = (): void => setIsPreviewOpen(false);
  useHardwareBack(isPreviewOpen ? closePreview : undefined);

  /** Shows the errors beside their fields, and the first one in a toast, since it may be off screen. */
  function checkDraft(options: SaveOptions): boolean {
    const [firstError] = Object.values(validateDraft(draft, options));
    setValidation(options);
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    if (firstError) showToast({ tone: 'warning', message: t(`editor.errors.${firstError}`) });
    return firstError === undefined;
  }

  function saveSheet(options: SaveOptions): void {
    closeOverlay();
    const onSuccess = (): void => {
      showToast({ message: t(options.submit ? 'editor.submitted' : 'editor.draftSaved') });
      router.dismissTo('/sheets/mine');
    };
    save.mutate(options, { onSuccess, onError: showError });
  }

  function requestSave(options: SaveOptions): void {
    if (!checkDraft(options)) return;
    if (sheet?.summary.status === 'published') setOverlay({ name: 'withdrawal', ...options });
    else if (options.submit && !isCharterAccepted) setOverlay({ name: 'charter' });
    else saveSheet(options);
  }

  const preview = (
    <Screen
      header={
        <StackHeader
          title={t('editor.preview')}
          subtitle={t('editor.previewSubtitle')}
          onBack={closePreview}
        />
      }
      footer={
        <Button
          icon="paper-plane"
          label={t('publish')}
          loading={save.isPending}
          onPress={() => requestSave({ submit: true })}
        />
      }
    >
      <SheetArticle
        {...draft}
        byline={t('byline', { name: profile.display_name, age: t('justNow') })}
      />
      <Notice icon="shield-checkmark" message={t('editor.reviewHint')} />
    </Screen>
  );

  const form = (
    <SheetForm
      draft={draft}
      errors={validation ? validateDraft(draft, validation) : {}}
      notice={sheet?.summary.status === 'rejected' && <SheetStatusNotice sheet={sheet.summary} />}
      onChange={updateDraft}
      header={
        <StackHeader
          leadingButton="close"
          title={t('editor.screenTitle')}
          subtitle={hasLocalChanges ? t('editor.keptOnPhone') : undefined}
          actions={
            <>
              <IconButton
                icon="ellipsis-horizontal"
                label={t('common:actions.more')}
                onPress={() => setOverlay({ name: 'menu' })}
              />
              <Button
                compact
                label={t('editor.preview')}
                loading={save.isPending}
                onPress={() => setIsPreviewOpen(checkDraft({ submit: true }))}
              />
            </>
          }
        />
      }
    />
  );

  return (
    <>
      {isPreviewOpen ? preview : form}
      <ActionMenu
        visible={overlay?.name === 'menu'}
        title={t('menuTitle.sheet')}
        actions={[
          {
            icon: 'save',
            label: t('editor.saveDraft'),
            description: t('editor.saveDraftHint'),
            onPress: () => requestSave({ submit: false }),
          },
          {
            icon: 'trash',
            label: t('editor.discard'),
            destructive: true,
            onPress: () => setOverlay({ name: 'discard' }),
          },
        ]}
        onClose={closeOverlay}
      />
      {overlay?.name === 'charter' && (
        <CharterSheet
          onAccept={() => {
            setIsCharterAccepted(true);
            saveSheet({ submit: true });
          }}
          onClose={closeOverlay}
        />
      )}
      {overlay?.name === 'withdrawal' && (
        <ConfirmDialog
          visible
          icon="eye-off"
          title={t('editor.withdrawalTitle')}
          message={t('editor.withdrawalMessage')}
          confirmLabel={t('common:actions.continue')}
          onConfirm={() => saveSheet({ submit: overlay.submit })}
          onCancel={closeOverlay}
        />
      )}
      <ConfirmDialog
        {...discardDialogText}
        destructive
        visible={overlay?.name === 'discard'}
        onConfirm={() => {
          closeOverlay();
          discardDraft();
          navigateBack();
        }}
        onCancel={closeOverlay}
      />
    </>
  );
}
