import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list-row';

const RULES = [
  { name: 'ownWork', icon: 'pencil', tone: 'blue' },
  { name: 'privacy', icon: 'lock-closed', tone: 'violet' },
  { name: 'respect', icon: 'heart', tone: 'rose' },
  { name: 'review', icon: 'shield-checkmark', tone: 'green' },
] as const;

export function CharterSheet({
  onAccept,
  onClose,
}: {
  onAccept: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('library');
  return (
    <BottomSheet
      visible
      title={t('charter.title')}
      subtitle={t('charter.subtitle')}
      onClose={onClose}
      footer={<Button label={t('charter.accept')} onPress={onAccept} />}
    >
      <ListGroup>
        {RULES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`charter.${name}.title`)}
            subtitle={t(`charter.${name}.text`)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
