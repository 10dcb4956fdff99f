import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/toast';
import { useAccount } from '@/contexts/account-context';
import { profileCollection } from '@/lib/account/profile-collection';
import type { Schema } from '@/lib/api/api-request';

type PointAward = Schema<'PointAward'>;

type Awards = {
  /** The award that reached a new level, until it is dismissed. */
  levelAward: PointAward | null;
  dismissLevelAward: () => void;
};

/** Announces in a toast the points that each accepted edit earned. Call it once per account. */
export function useAwards(): Awards {
  const { t } = useTranslation('sync');
  const { cache, editQueue } = useAccount();
  const { showToast } = useToast();
  const [levelAward, setLevelAward] = useState<PointAward | null>(null);

  useEffect(
    () =>
      editQueue.subscribeToReplies((reply) => {
        const award = (reply as { award?: PointAward | null } | undefined)?.award;
        if (!award) return;
        showToast({
          tone: 'ochre',
          waitsForUndo: true,
          message: t(award.capped ? 'award.capped' : 'award.earned', { count: award.points }),
        });
        if (award.level_increased) setLevelAward(award);
        void cache.invalidateCollection(profileCollection);
      }),
    [cache, editQueue, showToast, t],
  );

  return { levelAward, dismissLevelAward: () => setLevelAward(null) };
}
