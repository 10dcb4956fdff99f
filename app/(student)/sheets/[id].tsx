import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SheetLoader } from '@/components/library/sheet-loader';
import { SheetPage } from '@/components/library/sheet-page';
import { useSheet } from '@/hooks/library/use-sheet';

export default function SheetRoute(): ReactElement {
  const query = useSheet(useLocalSearchParams<{ id: string }>().id);
  return (
    <SheetLoader query={query}>
      {(sheet) => <SheetPage sheet={sheet} onRefresh={query.refetch} />}
    </SheetLoader>
  );
}
