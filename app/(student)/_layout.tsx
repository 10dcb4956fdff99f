import type { ReactElement } from 'react';

import { AccountStack } from '@/components/navigation/account-stack';
import { AccountProvider } from '@/contexts/account-context';
import { AwardProvider } from '@/contexts/award-context';
import { usePlannerBackgroundTasks } from '@/hooks/planner/use-planner-background-tasks';

export const unstable_settings = { anchor: '(tabs)' };

function StudentStack(): ReactElement {
  usePlannerBackgroundTasks();
  return <AccountStack homeRoute="(tabs)" tone="informal" />;
}

export default function StudentLayout(): ReactElement {
  return (
    <AccountProvider>
      <AwardProvider>
        <StudentStack />
      </AwardProvider>
    </AccountProvider>
  );
}
