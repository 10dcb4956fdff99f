import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Icon } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { runAfterModalDismissal } from '@/components/ui/overlay-modal';
import type { IconName } from '@/constants/icons';

export type MenuAction = {
  label: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
  /** Ticks the current choice when the menu picks a value. */
  selected?: boolean;
  onPress: () => void;
};

type ActionMenuProps = {
  visible: boolean;
  title: string;
  actions: readonly MenuAction[];
  onClose: () => void;
};

/** A sheet of actions. It closes before the chosen action runs, so that action may open another modal. */
export function ActionMenu({ visible, title, actions, onClose }: ActionMenuProps): ReactElement {
  return (
    <BottomSheet visible={visible} title={title} onClose={onClose}>
      <ListGroup>
        {actions.map(({ label, description, icon, destructive, selected, onPress }, index) => (
          <ListRow
            key={index}
            title={label}
            subtitle={description}
            icon={icon}
            destructive={destructive}
            aria-selected={selected}
            trailing={selected ? <Icon name="checkmark" color="primary" /> : null}
            onPress={() => {
              onClose();
              runAfterModalDismissal(onPress);
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
