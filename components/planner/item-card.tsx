import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { PressableScale } from '@/components/ui/pressable-scale';
import { getSubjectAppearance } from '@/constants/subjects';
import { FONT_FAMILIES, SPACING } from '@/constants/theme';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { formatRelativeDay } from '@/lib/planner/day-labels';
import type { PlannerItem } from '@/lib/planner/planner-types';

type ItemCardProps = {
  item: PlannerItem;
  today: CalendarDate;
  onToggle: (item: PlannerItem) => void;
  onOpen: (item: PlannerItem) => void;
};

export function ItemCard({ item, today, onToggle, onOpen }: ItemCardProps): ReactElement {
  const { t } = useTranslation('planner');
  const { label, tone } = getSubjectAppearance(item.subject);
  const day = formatRelativeDay(item.due_date, today);

  return (
    <Card style={styles.card}>
      <Checkbox
        label={t('item.checkbox', { title: item.title })}
        checked={item.done}
        onChange={() => onToggle(item)}
      />
      <PressableScale
        aria-label={[item.title, t(`type.${item.type}`), label, day].join(', ')}
        onPress={() => onOpen(item)}
        style={styles.content}
      >
        <View style={styles.texts}>
          <AppText
            variant="bodyStrong"
            color={item.done ? 'muted' : 'text'}
            numberOfLines={2}
            style={item.done && styles.doneTitle}
          >
            {item.title}
          </AppText>
          <AppText variant="supporting" color="muted">
            <AppText variant="supporting" color={tone} style={styles.subject}>
              {label}
            </AppText>
            {` · ${day}`}
          </AppText>
        </View>
        {item.type === 'test' && <Badge label={t('type.test')} tone="danger" />}
      </PressableScale>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingLeft: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingLeft: 2,
    paddingRight: 14,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  subject: { fontFamily: FONT_FAMILIES.extraBold },
  doneTitle: { textDecorationLine: 'line-through' },
});
