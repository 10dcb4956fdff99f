import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SheetEditor } from '@/components/library/sheet-editor';
import { SheetLoader } from '@/components/library/sheet-loader';
import { useSheet } from '@/hooks/library/use-sheet';

export default function SheetEditorRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useSheet(id);
  if (id === undefined) return <SheetEditor />;
  return (
    <SheetLoader query={query}>
      {(sheet) => <SheetEditor key={sheet.version} sheet={sheet} />}
    </SheetLoader>
  );
}
