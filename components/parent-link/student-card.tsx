import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IdentityCard } from '@/components/profile/identity-card';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import type { Schema } from '@/lib/api/api-request';
import { countActivity } from '@/lib/parent-link/student-summary';

const COUNT_NAMES = ['sessions', 'quizzes', 'tests'] as const;
const CAPTION_MAX_FONT_SCALE = 1.3;

export function StudentCard({ student }: { student: Schema<'StudentSummary'> }): ReactElement {
  const { t } = useTranslation('parent');
  const styles = useStyles();
  const counts = countActivity(student.subjects);
  return (
    <IdentityCard name={student.display_name} detail={t('student.grade', { grade: student.grade })}>
      <View style={styles.counts}>
        {COUNT_NAMES.map((name) => (
          <View key={name} accessible style={styles.count}>
            <AppText variant="title" color="onPrimary">
              {counts[name]}
            </AppText>
            <AppText
              variant="supporting"
              color="onPrimary"
              align="center"
              maxFontSizeMultiplier={CAPTION_MAX_FONT_SCALE}
            >
              {t(`student.${name}`, { count: counts[name] })}
            </AppText>
          </View>
        ))}
      </View>
    </IdentityCard>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    counts: {
      flexDirection: 'row',
      gap: SPACING.xs,
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.trackOnPrimary,
    },
    count: { flex: 1, alignItems: 'center' },
  }),
);
