import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

type AnswerStepsProps = { steps: readonly string[]; shownCount: number };

/** The revealed steps of a worked answer, or an invitation to try first. */
export function AnswerSteps({ steps, shownCount }: AnswerStepsProps): ReactElement {
  const { t } = useTranslation('study');
  const styles = useStyles();

  if (shownCount === 0) {
    return (
      <View style={styles.invitation}>
        <IconTile icon="pencil" size={52} />
        <AppText variant="section" align="center">
          {t('exercises.tryTitle')}
        </AppText>
        <AppText color="muted" align="center">
          {t('exercises.hint', { count: steps.length })}
        </AppText>
      </View>
    );
  }
  return (
    <Card tone="primary" aria-live="polite" style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="overline" color="primary">
          {t('exercises.answer')}
        </AppText>
        <AppText variant="supporting" color="muted">
          {t('position', { position: shownCount, total: steps.length })}
        </AppText>
      </View>
      {steps.slice(0, shownCount).map((step, index) => (
        <View key={index} style={styles.step}>
          <View style={styles.marker}>
            <Icon
              name={index === steps.length - 1 ? 'checkmark' : 'arrow-forward'}
              size={14}
              color="onPrimary"
            />
          </View>
          <AppText selectable style={styles.stepText}>
            {step}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    invitation: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      padding: SPACING.xxl,
      borderRadius: RADII.hero,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.divider,
    },
    card: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.hero },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      padding: SPACING.xs,
    },
    step: {
      flexDirection: 'row',
      gap: SPACING.md,
      padding: SPACING.md,
      borderRadius: RADII.tile,
      backgroundColor: colors.card,
    },
    marker: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
    stepText: { flex: 1, fontSize: 16, lineHeight: 24 },
  }),
);
