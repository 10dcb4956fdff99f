import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkedParents } from '@/components/parent-link/linked-parents';
import { MailCodeSheet } from '@/components/parent-link/mail-code-sheet';
import { OpenCodeCard } from '@/components/parent-link/open-code-card';
import { RevocationDialog } from '@/components/parent-link/revocation-dialog';
import { SubjectSummaries } from '@/components/parent-link/subject-summaries';
import { LoadFallback } from '@/components/sync/load-fallback';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { useProfile } from '@/hooks/account/use-profile';
import { useCodeSharing } from '@/hooks/parent-link/use-code-sharing';
import {
  useCreateParentLink,
  useParentLinks,
  useParentSummary,
  useRevokeParentLink,
} from '@/hooks/parent-link/use-parent-links';
import type { Schema } from '@/lib/api/api-request';
import { toWallClock } from '@/lib/dates/time-zone';

export default function ParentsScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { time_zone: timeZone } = useProfile();
  const query = useParentLinks();
  const summary = useParentSummary();
  const creation = useCreateParentLink();
  const revocation = useRevokeParentLink();
  const { copyCode, shareCode, mailCode } = useCodeSharing();
  const [linkIdToMail, setLinkIdToMail] = useState<string>();
  const [linkToRevoke, setLinkToRevoke] = useState<Schema<'ParentLink'>>();
  const links = query.data;
  const header = <StackHeader title={t('parents.title')} />;

  if (!links) {
    return (
      <Screen header={header}>
        <LoadFallback source={query} />
      </Screen>
    );
  }

  return (
    <Screen header={header} onRefresh={() => Promise.all([query.refetch(), summary.refetch()])}>
      {links.length === 0 && (
        <EmptyState
          compact
          illustration="parent"
          title={t('parents.introTitle')}
          message={t('parents.introMessage')}
        />
      )}
      {links.map((link) => {
        const { id, code } = link;
        return code === null ? null : (
          <OpenCodeCard
            key={id}
            code={code}
            expiry={toWallClock(link.expires_at, timeZone)}
            onCopy={() => copyCode(code)}
            onShare={() => shareCode(code)}
            onMail={() => setLinkIdToMail(id)}
            onCancel={() => setLinkToRevoke(link)}
          />
        );
      })}
      <LinkedParents links={links} timeZone={timeZone} onRevoke={setLinkToRevoke} />
      <Button
        icon="add"
        variant={links.length === 0 ? 'primary' : 'tinted'}
        label={t(links.length === 0 ? 'parents.create' : 'parents.createAnother')}
        loading={creation.isPending}
        onPress={() => creation.mutate()}
      />
      <SectionHeader title={t('parents.previewTitle')} />
      <Notice icon="eye" message={t('parents.previewMessage')} />
      {summary.data ? (
        <SubjectSummaries subjects={summary.data.subjects} />
      ) : (
        <LoadFallback compact source={summary} />
      )}
      {linkIdToMail ? (
        <MailCodeSheet
          onSend={(email) => mailCode(linkIdToMail, email)}
          onClose={() => setLinkIdToMail(undefined)}
        />
      ) : null}
      {linkToRevoke && (
        <RevocationDialog
          parentName={linkToRevoke.parent_name}
          onConfirm={() => revocation.mutate(linkToRevoke.id)}
          onClose={() => setLinkToRevoke(undefined)}
        />
      )}
    </Screen>
  );
}
