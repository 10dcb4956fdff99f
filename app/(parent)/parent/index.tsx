import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/parent-link/code-form';
import { LinkedStudentView } from '@/components/parent-link/linked-student-view';
import { LoadFallback } from '@/components/sync/load-fallback';
import { ChipGroup } from '@/components/ui/chip-group';
import { EmptyState } from '@/components/ui/empty-state';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useToast } from '@/components/ui/toast';
import { useProfile } from '@/hooks/account/use-profile';
import {
  useLinkedStudents,
  useRedeemParentLink,
  useRevokeParentLink,
} from '@/hooks/parent-link/use-parent-links';

export default function ParentHomeScreen(): ReactElement {
  const { t } = useTranslation('parent');
  const profile = useProfile();
  const { showToast } = useToast();
  const query = useLinkedStudents();
  const redeemParentLink = useRedeemParentLink();
  const revocation = useRevokeParentLink('formal');
  const [selectedLinkId, setSelectedLinkId] = useState<string>();
  const links = query.data ?? [];
  const selectedLink = links.find(({ link_id }) => link_id === selectedLinkId) ?? links[0];

  async function redeemCode(typedCode: string): Promise<void> {
    const { link_id, student } = await redeemParentLink(typedCode);
    setSelectedLinkId(link_id);
    showToast({ message: t('code.linked', { name: student.display_name }) });
  }

  const header = (
    <TabHeader
      title={t('title')}
      subtitle={t('greeting', { name: profile.display_name })}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('settings')}
          onPress={() => router.navigate('/parent/settings')}
        />
      }
    />
  );

  return (
    <Screen header={header} onRefresh={query.refetch}>
      {query.data?.length === 0 && (
        <EmptyState illustration="parent" title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
      {query.data ? (
        <CodeForm hasLinkedStudent={links.length > 0} onRedeem={redeemCode} />
      ) : (
        <LoadFallback source={query} tone="formal" />
      )}
      {links.length > 1 && (
        <ChipGroup
          options={links.map(({ link_id, student }) => ({
            value: link_id,
            label: student.display_name,
            icon: 'person',
          }))}
          value={selectedLink?.link_id}
          onChange={setSelectedLinkId}
        />
      )}
      {selectedLink && (
        <LinkedStudentView
          key={selectedLink.link_id}
          student={selectedLink.student}
          isUnlinking={revocation.isPending}
          onUnlink={() => revocation.mutate(selectedLink.link_id)}
        />
      )}
    </Screen>
  );
}
