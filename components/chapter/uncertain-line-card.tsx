import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chip-group';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { MAX_LINE_LENGTH } from '@/lib/chapter/limits';
import type { LineDecision, PendingLine } from '@/lib/chapter/line-review';

type UncertainLineCardProps = {
  line: PendingLine;
  /** The line's region of the photo. */
  crop: ReactNode;
  decision: LineDecision | undefined;
  onDecide: (decision: LineDecision) => void;
};

export function UncertainLineCard({
  line,
  crop,
  decision,
  onDecide,
}: UncertainLineCardProps): ReactElement {
  const { t } = useTranslation('chapter');
  const text = decision?.text ?? line.text;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="overline" color="muted">
          {t('lesson.page', { pageNumber: line.pageNumber })}
        </AppText>
        {decision ? (
          <Badge tone="success" icon="checkmark" label={t('corrections.checked')} />
        ) : (
          <Badge tone="warning" icon="alert-circle" label={t('corrections.pending')} />
        )}
      </View>
      {crop}
      <TextField
        multiline
        submitBehavior="blurAndSubmit"
        label={t('corrections.text')}
        maxLength={MAX_LINE_LENGTH}
        value={text}
        onChangeText={(newText) => onDecide({ action: 'keep', text: newText })}
        style={styles.input}
      />
      <ChipGroup<LineDecision['action']>
        value={decision?.action}
        onChange={(action) => onDecide({ action, text })}
        options={[
          { value: 'keep', label: t('corrections.keep'), icon: 'checkmark' },
          { value: 'discard', label: t('corrections.discard'), icon: 'close', tone: 'neutral' },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  input: { minHeight: 68 },
});
