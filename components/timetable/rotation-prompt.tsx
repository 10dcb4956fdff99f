import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chip-group';
import { SPACING } from '@/constants/theme';
import type { WeekRotation } from '@/lib/planner/planner-types';
import { WEEK_ROTATIONS } from '@/lib/planner/timetable';

type RotationPromptProps = { onChoose: (rotation: WeekRotation) => void };

/** Lets the student say whether the current week is A or B. */
export function RotationPrompt({ onChoose }: RotationPromptProps): ReactElement {
  const { t } = useTranslation(['timetable', 'planner']);
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="bodyStrong">{t('rotation.question')}</AppText>
        <AppText variant="supporting" color="muted">
          {t('rotation.hint')}
        </AppText>
      </View>
      <ChipGroup
        options={WEEK_ROTATIONS.map((rotation) => ({
          value: rotation,
          label: t('planner:week.rotation', { rotation }),
        }))}
        value={undefined}
        onChange={onChoose}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
