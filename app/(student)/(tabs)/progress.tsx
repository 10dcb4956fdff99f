import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LevelCard } from '@/components/progress/level-card';
import { PointRules } from '@/components/progress/point-rules';
import { RankingCard } from '@/components/progress/ranking-card';
import { SubjectBreakdown } from '@/components/progress/subject-breakdown';
import { WeekChart } from '@/components/progress/week-chart';
import { LoadFallback } from '@/components/sync/load-fallback';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { RADII, SPACING } from '@/constants/theme';
import { useProfile } from '@/hooks/account/use-profile';
import { useToday } from '@/hooks/dates/use-now';
import { useProgress, useRanking } from '@/hooks/progress/use-progress';
import { getMonday } from '@/lib/dates/calendar-date';
import { formatDayAndMonth } from '@/lib/dates/format-date';

const PODIUM_SIZE = 3;

const SKELETON = (
  <SkeletonGroup style={{ gap: SPACING.md }}>
    <Skeleton height={124} radius={RADII.hero} />
    <Skeleton height={176} radius={RADII.card} />
    <Skeleton height={240} radius={RADII.card} />
  </SkeletonGroup>
);

function openRanking(): void {
  router.navigate('/ranking');
}

export default function ProgressScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const { grade } = useProfile();
  const today = useToday();
  const progress = useProgress();
  const ranking = useRanking(getMonday(today));
  // Offline, the stored progress can be that of an earlier week.
  const monday = progress.data?.week[0]?.date ?? getMonday(today);

  const header = (
    <TabHeader
      title={t('title')}
      subtitle={t('weekOf', { date: formatDayAndMonth(monday) })}
      actions={<IconButton icon="podium-outline" label={t('ranking.open')} onPress={openRanking} />}
    />
  );

  return (
    <Screen header={header} onRefresh={() => Promise.all([progress.refetch(), ranking.refetch()])}>
      {progress.data ? (
        <>
          <LevelCard progress={progress.data} />
          <WeekChart progress={progress.data} today={today} />
          <SubjectBreakdown subjects={progress.data.subjects} />
          <SectionHeader
            title={t('ranking.title', { grade: ranking.data?.grade ?? grade })}
            action={{ label: t('ranking.seeAll'), onPress: openRanking }}
          />
          <RankingCard ranking={ranking} limit={PODIUM_SIZE} />
          <PointRules progress={progress.data} />
        </>
      ) : (
        <LoadFallback source={progress} skeleton={SKELETON} />
      )}
    </Screen>
  );
}
