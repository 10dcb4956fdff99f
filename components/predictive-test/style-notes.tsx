import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';

export function StyleNotes({ notes }: { notes: readonly string[] }): ReactElement {
  const { t } = useTranslation('predictive');
  return (
    <Card tone="ochre" style={styles.card}>
      <AppText role="heading" variant="overline" color="ochre">
        {t('paper.style')}
      </AppText>
      {notes.map((note) => (
        <View key={note} style={styles.row}>
          <Icon name="checkmark-circle" size={17} color="ochre" />
          <AppText variant="supporting" style={styles.note}>
            {note}
          </AppText>
        </View>
      ))}
      <AppText variant="supportingStrong" color="ochre">
        {t('disclaimer')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 14 },
  row: { flexDirection: 'row', gap: SPACING.sm },
  note: { flex: 1 },
});
