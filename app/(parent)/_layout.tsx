import type { ReactElement } from 'react';

import { AccountStack } from '@/components/navigation/account-stack';
import { AccountProvider } from '@/contexts/account-context';

export const unstable_settings = { anchor: 'parent/index' };

export default function ParentLayout(): ReactElement {
  return (
    <AccountProvider>
      <AccountStack homeRoute="parent/index" tone="formal" />
    </AccountProvider>
  );
}
