import type { ReactElement } from 'react';

import { AccountStack } from '@/components/navigation/account-stack';
import { LevelCelebration } from '@/components/points/level-celebration';
import { AccountProvider } from '@/contexts/account-context';
import { useStudySetSync } from '@/hooks/chapter/use-study-set-sync';
import { usePlannerBackgroundTasks } from '@/hooks/planner/use-planner-background-tasks';
import { useAwards } from '@/hooks/progress/use-awards';

export const unstable_settings = { anchor: '(tabs)' };

function StudentStack(): ReactElement {
  usePlannerBackgroundTasks();
  useStudySetSync();
  const { levelAward, dismissLevelAward } = useAwards();
  return (
    <>
      <AccountStack homeRoute="(tabs)" tone="informal" />
      {levelAward && <LevelCelebration award={levelAward} onClose={dismissLevelAward} />}
    </>
  );
}

export default function StudentLayout(): ReactElement {
  return (
    <AccountProvider>
      <StudentStack />
    </AccountProvider>
  );
}
