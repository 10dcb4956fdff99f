import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetCardsSkeleton } from '@/components/library/sheet-card';
import {
  HistoryList,
  PendingList,
  ReportList,
  type QueueListName,
} from '@/components/moderation/queue-lists';
import { LoadFallback } from '@/components/sync/load-fallback';
import { ChipGroup } from '@/components/ui/chip-group';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useAuthSession } from '@/contexts/auth-context';
import { useDecision, useModerationQueue } from '@/hooks/moderation/use-moderation';

const LISTS = { pending: PendingList, reports: ReportList, history: HistoryList };

export default function ModerationRoute(): ReactElement {
  const { t } = useTranslation('moderation');
  const session = useAuthSession();
  const query = useModerationQueue();
  const decision = useDecision();
  const [listName, setListName] = useState<QueueListName>('pending');
  const [isSigningOut, setIsSigningOut] = useState(false);
  const queue = query.data;
  const List = LISTS[listName];

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <TabHeader
          title={t('title')}
          subtitle={t('subtitle')}
          actions={
            <IconButton
              icon="log-out-outline"
              label={t('signOut.action')}
              onPress={() => setIsSigningOut(true)}
            />
          }
        />
      }
    >
      {queue ? (
        <>
          <ChipGroup<QueueListName>
            scrollable
            value={listName}
            onChange={setListName}
            options={[
              { value: 'pending', label: t('lists.pending', { total: queue.pending_sheet_count }) },
              {
                value: 'reports',
                label: t('lists.reports', {
                  total: queue.reported_comments.length + queue.reported_sheets.length,
                }),
              },
              { value: 'history', label: t('lists.history') },
            ]}
          />
          <List queue={queue} onDecide={decision.mutate} />
        </>
      ) : (
        <LoadFallback source={query} skeleton={<SheetCardsSkeleton />} tone="formal" />
      )}
      <ConfirmDialog
        icon="log-out"
        visible={isSigningOut}
        title={t('signOut.title')}
        confirmLabel={t('signOut.action')}
        onConfirm={() => void session.signOut()}
        onCancel={() => setIsSigningOut(false)}
      />
    </Screen>
  );
}
