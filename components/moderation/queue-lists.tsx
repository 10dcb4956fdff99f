import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetCard } from '@/components/library/sheet-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { CardRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useNow } from '@/hooks/dates/use-now';
import type { Decision } from '@/hooks/moderation/use-moderation';
import { buildRequest, type Schema } from '@/lib/api/api-request';
import { formatAge } from '@/lib/library/format-age';

import { QueuedCommentCard } from './queued-comment-card';
import { ReportBadges } from './report-badges';

export type QueueListName = 'pending' | 'reports' | 'history';

type QueueListProps = { queue: Schema<'ModerationQueue'>; onDecide: (decision: Decision) => void };

function EmptyList({ name }: { name: QueueListName }): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <EmptyState
      illustration="moderation"
      title={t(`empty.${name}.title`)}
      message={t(`empty.${name}.message`)}
    />
  );
}

function QueuedSheetCards({ sheets }: { sheets: Schema<'QueuedSheet'>[] }): ReactElement[] {
  const now = useNow();
  return sheets.map((sheet) => (
    <SheetCard
      key={sheet.id}
      sheet={sheet}
      caption={`${sheet.author.display_name} · ${formatAge(sheet.saved_at, now)}`}
      onPress={() => router.navigate(`/moderation/sheets/${sheet.id}`)}
    >
      <ReportBadges reasons={sheet.report_reasons} />
    </SheetCard>
  ));
}

export function PendingList({ queue }: QueueListProps): ReactElement {
  if (queue.pending_sheets.length === 0) return <EmptyList name="pending" />;
  return <QueuedSheetCards sheets={queue.pending_sheets} />;
}

export function ReportList({ queue, onDecide }: QueueListProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { reported_comments: comments, reported_sheets: sheets } = queue;
  if (comments.length + sheets.length === 0) return <EmptyList name="reports" />;
  return (
    <>
      {comments.length > 0 && (
        <SectionHeader variant="overline" title={t('sections.reportedComments')} />
      )}
      {comments.map((comment) => (
        <QueuedCommentCard
          key={comment.id}
          isAwaitingDecision
          comment={comment}
          onDecide={onDecide}
        />
      ))}
      {sheets.length > 0 && (
        <SectionHeader variant="overline" title={t('sections.reportedSheets')} />
      )}
      <QueuedSheetCards sheets={sheets} />
    </>
  );
}

export function HistoryList({ queue, onDecide }: QueueListProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { hidden_comments: comments, suspended_accounts: accounts } = queue;
  if (comments.length + accounts.length === 0) return <EmptyList name="history" />;

  function reinstateAccount({ id, display_name: name }: Schema<'Author'>): void {
    const request = buildRequest('post', '/moderation/accounts/{id}/reinstate', { path: { id } });
    onDecide({ request, message: t('suspension.ended', { name }) });
  }

  return (
    <>
      {accounts.length > 0 && (
        <SectionHeader variant="overline" title={t('sections.suspendedAccounts')} />
      )}
      {accounts.map((account) => (
        <CardRow
          key={account.id}
          icon="ban"
          tone="danger"
          title={account.display_name}
          trailing={
            <Button
              compact
              variant="tinted"
              label={t('suspension.end')}
              onPress={() => reinstateAccount(account)}
            />
          }
        />
      ))}
      {comments.length > 0 && (
        <SectionHeader variant="overline" title={t('sections.hiddenComments')} />
      )}
      {comments.map((comment) => (
        <QueuedCommentCard
          key={comment.id}
          isAwaitingDecision={false}
          comment={comment}
          onDecide={onDecide}
        />
      ))}
    </>
  );
}
