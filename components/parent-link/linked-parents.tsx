import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import type { Schema } from '@/lib/api/api-request';
import { formatDayAndMonth } from '@/lib/dates/format-date';
import { toWallClock } from '@/lib/dates/time-zone';

type ParentLink = Schema<'ParentLink'>;

type LinkedParentsProps = {
  links: readonly ParentLink[];
  timeZone: string;
  onRevoke: (link: ParentLink) => void;
};

export function LinkedParents({
  links,
  timeZone,
  onRevoke,
}: LinkedParentsProps): ReactElement | null {
  const { t } = useTranslation('profile');
  const rows = links.flatMap((link) => {
    const { id, parent_name: name, linked_at: linkedAt } = link;
    if (name === null || linkedAt === null) return [];
    return (
      <ListRow
        key={id}
        icon="person"
        tone="clay"
        title={name}
        subtitle={t('parents.linkedSince', {
          date: formatDayAndMonth(toWallClock(linkedAt, timeZone).date),
        })}
        trailing={
          <Button
            compact
            variant="danger"
            label={t('parents.revoke')}
            aria-label={t('parents.revokeNamed', { name })}
            onPress={() => onRevoke(link)}
          />
        }
      />
    );
  });
  return rows.length > 0 ? <ListGroup title={t('parents.linked')}>{rows}</ListGroup> : null;
}
