import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import type { Progress } from '@/lib/progress/progress-collection';

/** For display only: the server computes every award. */
const POINT_RULES = [
  { name: 'session', points: 10, icon: 'timer', tone: 'primary' },
  { name: 'quiz', points: 5, icon: 'help-circle', tone: 'violet' },
  { name: 'flashcards', points: 5, icon: 'albums', tone: 'blue' },
  { name: 'predictiveTest', points: 15, icon: 'document-text', tone: 'clay' },
  { name: 'sheet', points: 20, icon: 'library', tone: 'teal' },
] as const;

export function PointRules({ progress }: { progress: Progress }): ReactElement {
  const { t } = useTranslation('progress');
  const limits = { cap: progress.daily_cap, pointsPerLevel: progress.points_per_level };
  return (
    <>
      <SectionHeader title={t('rules.title')} />
      <ListGroup>
        {POINT_RULES.map(({ name, points, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`rules.${name}.title`)}
            subtitle={t(`rules.${name}.detail`)}
            trailing={<Badge tone="ochre" label={t('rules.reward', { points })} />}
          />
        ))}
      </ListGroup>
      <Notice message={`${t('rules.limits', limits)} ${t('rules.statuses')}`} />
    </>
  );
}
