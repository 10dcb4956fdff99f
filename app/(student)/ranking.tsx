import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Podium } from '@/components/progress/podium';
import { RankingCard } from '@/components/progress/ranking-card';
import { ChipGroup } from '@/components/ui/chip-group';
import { StackHeader } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useProfile } from '@/hooks/account/use-profile';
import { useToday } from '@/hooks/dates/use-now';
import { useRanking } from '@/hooks/progress/use-progress';
import { addDays, DAYS_PER_WEEK, getMonday } from '@/lib/dates/calendar-date';
import { formatDayAndMonth } from '@/lib/dates/format-date';

export default function RankingScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const profile = useProfile();
  const [isPastWeek, setIsPastWeek] = useState(false);
  const monday = addDays(getMonday(useToday()), isPastWeek ? -DAYS_PER_WEEK : 0);
  const ranking = useRanking(monday);

  const header = (
    <StackHeader
      title={t('ranking.title', { grade: ranking.data?.grade ?? profile.grade })}
      subtitle={t('weekOf', { date: formatDayAndMonth(monday) })}
    />
  );

  return (
    <Screen header={header} onRefresh={ranking.refetch}>
      <ChipGroup
        options={[
          { value: false, label: t('ranking.thisWeek') },
          { value: true, label: t('ranking.lastWeek') },
        ]}
        value={isPastWeek}
        onChange={setIsPastWeek}
      />
      {!profile.visible_in_ranking && <Notice icon="eye-off" message={t('ranking.hidden')} />}
      {ranking.data && <Podium entries={ranking.data.entries} />}
      <RankingCard ranking={ranking} isPastWeek={isPastWeek} />
    </Screen>
  );
}
