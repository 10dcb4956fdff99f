import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadFallback } from '@/components/sync/load-fallback';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useBlockedAuthors, useUnblockAuthor } from '@/hooks/profile/use-blocked-authors';

export default function BlockedAuthorsScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const query = useBlockedAuthors();
  const unblock = useUnblockAuthor();
  const authors = query.data?.authors;

  return (
    <Screen header={<StackHeader title={t('blockedAuthors.title')} />} onRefresh={query.refetch}>
      {!authors && <LoadFallback source={query} />}
      {authors?.length === 0 && (
        <EmptyState
          illustration="library"
          title={t('blockedAuthors.emptyTitle')}
          message={t('blockedAuthors.emptyMessage')}
        />
      )}
      {authors && authors.length > 0 && (
        <>
          <Notice message={t('blockedAuthors.explanation')} />
          <ListGroup>
            {authors.map(({ id, display_name: name }) => (
              <ListRow
                key={id}
                title={name}
                trailing={
                  <Button
                    compact
                    variant="tinted"
                    label={t('blockedAuthors.unblock')}
                    aria-label={t('blockedAuthors.unblockNamed', { name })}
                    loading={unblock.isPending && unblock.variables === id}
                    onPress={() => unblock.mutate(id)}
                  />
                }
              />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
