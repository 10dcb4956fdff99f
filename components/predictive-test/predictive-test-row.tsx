import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { CardRow } from '@/components/ui/list-row';
import { formatDayAndMonth } from '@/lib/dates/format-date';
import { toWallClock } from '@/lib/dates/time-zone';
import {
  computeScore,
  countMarkedQuestions,
  formatPoints,
  sumPoints,
  type PredictiveTest,
} from '@/lib/predictive-test/predictive-test';

const STATUS_APPEARANCES = {
  generating: { icon: 'hourglass', tone: 'neutral' },
  ready: { icon: 'sparkles', tone: 'ochre' },
  failed: { icon: 'alert-circle', tone: 'danger' },
} as const;

type PredictiveTestRowProps = {
  test: PredictiveTest;
  number: number;
  timeZone: string;
  onPress: () => void;
};

export function PredictiveTestRow({
  test,
  number,
  timeZone,
  onPress,
}: PredictiveTestRowProps): ReactElement {
  const { t } = useTranslation('predictive');
  const score = computeScore(test);
  const status = t(`list.${test.status}`, {
    count: score === undefined ? countMarkedQuestions(test) : 0,
    total: test.questions.length,
  });
  return (
    <CardRow
      {...STATUS_APPEARANCES[test.status]}
      title={t('list.paper', { number })}
      subtitle={`${formatDayAndMonth(toWallClock(test.created_at, timeZone).date)} · ${status}`}
      trailing={
        score === undefined ? undefined : (
          <Badge
            tone="success"
            label={`${formatPoints(score)}/${formatPoints(sumPoints(test.questions))}`}
          />
        )
      }
      onPress={onPress}
    />
  );
}
