import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useUnsentEdits } from '@/hooks/sync/use-unsent-edits';
import type { Tone } from '@/lib/i18n/error-text';
import { isRefused } from '@/lib/sync/queued-edit';

import { UnsentEditsSheet } from './unsent-edits-sheet';

/** Shows the offline state and the edits that have not reached the server. */
export function SyncBanner({ tone }: { tone: Tone }): ReactElement | null {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const unsentEdits = useUnsentEdits();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const editCount = unsentEdits.edits.length;
  const refusedCount = unsentEdits.edits.filter(isRefused).length;

  if (editCount === 0) {
    if (isSheetOpen) setIsSheetOpen(false);
    return isOnline ? null : (
      <Banner message={t(tone === 'formal' ? 'offline_formal' : 'offline')} />
    );
  }

  const openSheet = (): void => setIsSheetOpen(true);

  function openRowScreen(route: string): void {
    setIsSheetOpen(false);
    router.navigate(route);
  }

  return (
    <>
      {refusedCount > 0 ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t('refused', { count: refusedCount })}
          onPress={openSheet}
        />
      ) : (
        <Banner
          icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
          message={t(isOnline ? 'pending' : 'offlineWithPending', { count: editCount })}
          onPress={openSheet}
        />
      )}
      {isSheetOpen && (
        <UnsentEditsSheet
          {...unsentEdits}
          isOnline={isOnline}
          onCorrect={openRowScreen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
