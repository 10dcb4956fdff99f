import type { ReactElement } from 'react';

import { AccountStack } from '@/components/navigation/account-stack';
import { AccountProvider } from '@/contexts/account-context';

export const unstable_settings = { anchor: 'moderation/index' };

export default function ModeratorLayout(): ReactElement {
  return (
    <AccountProvider>
      <AccountStack homeRoute="moderation/index" tone="formal" />
    </AccountProvider>
  );
}
