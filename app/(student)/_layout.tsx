import type { ReactElement } from 'react';

import { AccountStack } from '@/components/navigation/account-stack';
import { AccountProvider } from '@/contexts/account-context';
import { AwardProvider } from '@/contexts/award-context';

export const unstable_settings = { anchor: '(tabs)' };

export default function StudentLayout(): ReactElement {
  return (
    <AccountProvider>
      <AwardProvider>
        <AccountStack homeRoute="(tabs)" tone="informal" />
      </AwardProvider>
    </AccountProvider>
  );
}
