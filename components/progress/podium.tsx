import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import type { Schema } from '@/lib/api/api-request';

/** The second entry stands on the left and the first in the middle. */
const ENTRY_INDEXES = [1, 0, 2];
const FIRST_STEP_HEIGHT = 92;
const STEP_HEIGHT_PER_RANK = 22;
const LABEL_MAX_FONT_SCALE = 1.3;

/** A picture of the first three entries. Screen readers skip it, since the list repeats them. */
export function Podium({ entries }: Pick<Schema<'Ranking'>, 'entries'>): ReactElement | null {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const steps = ENTRY_INDEXES.flatMap((index) => entries[index] ?? []);
  if (steps.length < ENTRY_INDEXES.length) return null;
  const labelProps = {
    color: 'onPrimary',
    numberOfLines: 1,
    maxFontSizeMultiplier: LABEL_MAX_FONT_SCALE,
  } as const;
  return (
    <Card aria-hidden variant="hero" style={styles.card}>
      {steps.map(({ rank, display_name, points, is_self }, index) => (
        <View key={index} style={styles.column}>
          {rank === 1 && <Icon name="trophy" size={28} color="onPrimary" />}
          <AppText {...labelProps} variant="bodyStrong" style={styles.label}>
            {is_self ? t('ranking.self') : display_name}
          </AppText>
          <AppText {...labelProps} variant="supporting" style={styles.label}>
            {points}
          </AppText>
          <View
            style={[styles.step, { height: FIRST_STEP_HEIGHT - (rank - 1) * STEP_HEIGHT_PER_RANK }]}
          >
            <AppText variant="title" color="primary">
              {rank}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
    column: { flex: 1, alignItems: 'center' },
    label: { maxWidth: '100%' },
    step: {
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      marginTop: SPACING.sm,
      borderRadius: RADII.tile,
      backgroundColor: colors.onPrimary,
    },
  }),
);
