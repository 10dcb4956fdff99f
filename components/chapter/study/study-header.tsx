import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { StackHeader } from '@/components/ui/header';
import { ProgressBar } from '@/components/ui/progress';
import { SPACING } from '@/constants/theme';

type StudyHeaderProps = {
  /** The one-based number of the current card, question or exercise. */
  position: number;
  completedCount: number;
  total: number;
};

export function StudyHeader({ position, completedCount, total }: StudyHeaderProps): ReactElement {
  const { t } = useTranslation('study');
  return (
    <StackHeader leadingButton="close">
      <View style={styles.row}>
        <ProgressBar value={completedCount / total} label={t('progress')} style={styles.bar} />
        <AppText
          variant="supportingStrong"
          color="muted"
          aria-label={t('position', { position, total })}
        >
          {position}/{total}
        </AppText>
      </View>
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bar: { flex: 1 },
});
