import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { LevelCelebration } from '@/components/points/level-celebration';
import { useToast } from '@/components/ui/toast';
import { profileCollection } from '@/lib/account/profile-collection';
import type { Schema } from '@/lib/api/api-request';

import { useAccount } from './account-context';

type PointAward = Schema<'PointAward'>;
type AnnounceAward = (award: PointAward | null | undefined) => void;

const AwardContext = createContext<AnnounceAward | null>(null);

/** Announces earned points with a toast, and a new level with a celebration. */
export function AwardProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('sync');
  const { cache, editQueue } = useAccount();
  const { showToast } = useToast();
  const [levelAward, setLevelAward] = useState<PointAward | null>(null);

  const announceAward = useCallback<AnnounceAward>(
    (award) => {
      if (!award) return;
      showToast({
        tone: 'ochre',
        message: t(award.capped ? 'award.capped' : 'award.earned', { count: award.points }),
      });
      if (award.level_increased) setLevelAward(award);
      void cache.invalidateCollection(profileCollection);
    },
    [cache, showToast, t],
  );

  useEffect(
    () =>
      editQueue.subscribeToReplies((reply) =>
        announceAward((reply as { award?: PointAward } | undefined)?.award),
      ),
    [announceAward, editQueue],
  );

  return (
    <AwardContext value={announceAward}>
      {children}
      {levelAward && <LevelCelebration award={levelAward} onClose={() => setLevelAward(null)} />}
    </AwardContext>
  );
}

export function useAnnounceAward(): AnnounceAward {
  const announceAward = useContext(AwardContext);
  if (announceAward === null) throw new Error('useAnnounceAward was called outside AwardProvider');
  return announceAward;
}
