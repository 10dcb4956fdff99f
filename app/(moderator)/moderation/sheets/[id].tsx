import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SheetLoader } from '@/components/library/sheet-loader';
import { SheetReview } from '@/components/moderation/sheet-review';
import { useSheet } from '@/hooks/library/use-sheet';

export default function SheetReviewRoute(): ReactElement {
  const query = useSheet(useLocalSearchParams<{ id: string }>().id);
  return (
    <SheetLoader query={query} tone="formal">
      {(sheet) => <SheetReview key={sheet.summary.status} latestSheet={sheet} />}
    </SheetLoader>
  );
}
