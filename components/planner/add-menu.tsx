import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ui/action-menu';
import type { PlannerItemType } from '@/lib/planner/planner-types';

type AddMenuProps = {
  visible: boolean;
  onAddItem: (type: PlannerItemType) => void;
  onAddSlot: () => void;
  onClose: () => void;
};

export function AddMenu({ visible, onAddItem, onAddSlot, onClose }: AddMenuProps): ReactElement {
  const { t } = useTranslation('planner');
  return (
    <ActionMenu
      visible={visible}
      title={t('menu.title')}
      onClose={onClose}
      actions={[
        {
          label: t('menu.homework'),
          description: t('menu.homeworkHint'),
          icon: 'checkbox',
          onPress: () => onAddItem('homework'),
        },
        {
          label: t('menu.test'),
          description: t('menu.testHint'),
          icon: 'flag',
          onPress: () => onAddItem('test'),
        },
        {
          label: t('menu.slot'),
          description: t('menu.slotHint'),
          icon: 'school',
          onPress: onAddSlot,
        },
      ]}
    />
  );
}
