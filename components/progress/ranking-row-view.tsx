import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RADII, SIZES, SPACING, type ToneName } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import type { RankingRow } from '@/lib/progress/ranking-rows';

const MEDAL_TONES_BY_RANK: Partial<Record<number, ToneName>> = {
  1: 'ochre',
  2: 'slate',
  3: 'clay',
};

export function RankingRowView({ row }: { row: RankingRow }): ReactElement {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const { rank, is_self: isSelf } = row;
  const name = isSelf ? t('ranking.self') : row.display_name;
  const points = t('points', { count: row.points });
  const medalTone = rank === null ? undefined : MEDAL_TONES_BY_RANK[rank];
  const color = isSelf ? 'primary' : 'text';
  return (
    <View
      accessible
      role="listitem"
      aria-label={
        rank === null
          ? t('ranking.unrankedEntry', { name, points })
          : t('ranking.entry', { rank, name, points })
      }
      style={[styles.row, isSelf && styles.ownRow]}
    >
      <AppText
        variant="bodyStrong"
        color={medalTone ?? (isSelf ? 'primary' : 'muted')}
        align="center"
        style={styles.rank}
      >
        {rank ?? '–'}
      </AppText>
      <View style={styles.nameCell}>
        <AppText variant="bodyStrong" color={color} numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        {medalTone && <Icon name="medal" size={18} color={medalTone} />}
      </View>
      <AppText variant="bodyStrong" color={color}>
        {row.points}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) =>
  StyleSheet.create({
    row: {
      minHeight: SIZES.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingLeft: SPACING.xs,
      paddingRight: SPACING.md,
      borderRadius: RADII.tile,
    },
    ownRow: { backgroundColor: tones.primary.surface },
    rank: { minWidth: SPACING.xxxl },
    nameCell: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    name: { flexShrink: 1 },
  }),
);
