import type { ReactElement } from 'react';

import { AccountStack } from '@/components/navigation/account-stack';
import { AccountProvider } from '@/contexts/account-context';
import { AwardProvider } from '@/contexts/award-context';
import { useStudySetSync } from '@/hooks/chapter/use-study-set-sync';
import { usePlannerBackgroundTasks } from '@/hooks/planner/use-planner-background-tasks';

export const unstable_settings = { anchor: '(tabs)' };

function StudentStack(): ReactElement {
  usePlannerBackgroundTasks();
  useStudySetSync();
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
