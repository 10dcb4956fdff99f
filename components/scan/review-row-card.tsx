import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoRegion } from '@/components/photo/photo-region';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { Chip, ChipRow } from '@/components/ui/chip';
import { IconTile, SubjectTile } from '@/components/ui/icon-tile';
import { CardRow, ListRow } from '@/components/ui/list-row';
import { PressableScale } from '@/components/ui/pressable-scale';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { joinDetails } from '@/lib/planner/day-labels';
import { isRowComplete, type ItemRow, type ReviewRow } from '@/lib/scan/review-row';
import {
  formatRowDetails,
  formatRowDetailsWithDay,
  formatRowQuestion,
  formatRowTitle,
} from '@/lib/scan/row-text';

type RowCardProps<Row = ReviewRow> = {
  row: Row;
  onEdit: () => void;
  onChange: (row: ReviewRow) => void;
};

const ITEM_TYPES = ['homework', 'test'] as const;

function RowTile({ row }: { row: ReviewRow }): ReactElement {
  return row.values.subject ? (
    <SubjectTile subject={row.values.subject} />
  ) : (
    <IconTile icon="help" tone="slate" />
  );
}

export function ReadyRowCard({
  row,
  sessionCount,
  onEdit,
}: Omit<RowCardProps, 'onChange'> & { sessionCount: number }): ReactElement {
  const { t } = useTranslation('scan');
  const isTest = row.kind === 'item' && row.values.type === 'test';
  return (
    <CardRow
      title={formatRowTitle(row)}
      subtitle={formatRowDetails(row, sessionCount)}
      leading={<RowTile row={row} />}
      trailing={isTest ? <Badge tone="danger" label={t('row.types.test')} /> : null}
      onPress={onEdit}
    />
  );
}

/** A row that the planner already holds. It is saved again only if the student ticks it. */
export function DuplicateRowCard({ row, onEdit, onChange }: RowCardProps<ItemRow>): ReactElement {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const title = formatRowTitle(row);
  return (
    <Card style={styles.duplicateCard}>
      <Checkbox
        label={t('row.addAgain', { title })}
        checked={row.isDuplicateAccepted}
        onChange={(isDuplicateAccepted) => onChange({ ...row, isDuplicateAccepted })}
      />
      <ListRow
        title={title}
        subtitle={formatRowDetailsWithDay(row)}
        trailing={<Badge label={t('row.duplicate')} />}
        onPress={onEdit}
        style={styles.duplicateRow}
      />
    </Card>
  );
}

/** An amber row: the writing that it was read from, and the quickest fixes. */
export function FlaggedRowCard({
  row,
  photoUri,
  onEdit,
  onChange,
}: RowCardProps & { photoUri: string | undefined }): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const styles = useStyles();
  const title = formatRowTitle(row);
  const details = joinDetails(formatRowDetailsWithDay(row), formatRowQuestion(row));
  return (
    <Card tone="warning" style={styles.flaggedCard}>
      <PressableScale
        aria-label={[t('review.flagged'), title, details].join(', ')}
        onPress={onEdit}
        style={styles.flaggedContent}
      >
        {row.source && photoUri !== undefined && (
          <PhotoRegion source={{ uri: photoUri }} box={row.source.box} label={t('row.crop')} />
        )}
        <View style={styles.summary}>
          <RowTile row={row} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="supporting" color="warning">
              {details}
            </AppText>
          </View>
        </View>
      </PressableScale>
      <ChipRow>
        {row.kind === 'item' &&
          ITEM_TYPES.map((type) => (
            <Chip
              key={type}
              role="radio"
              label={t(`row.types.${type}`)}
              selected={row.values.type === type}
              onPress={() => onChange({ ...row, values: { ...row.values, type } })}
            />
          ))}
        {isRowComplete(row) ? (
          <Chip
            icon="checkmark"
            label={t('row.approve')}
            haptic="light"
            onPress={() => onChange({ ...row, isVerified: true })}
            style={styles.mainAction}
          />
        ) : (
          <Chip
            icon="pencil"
            label={t('row.complete')}
            onPress={onEdit}
            style={styles.mainAction}
          />
        )}
      </ChipRow>
    </Card>
  );
}

const useStyles = createThemedStyles(({ tones }) =>
  StyleSheet.create({
    duplicateCard: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingLeft: 6 },
    duplicateRow: { flex: 1, paddingLeft: SPACING.xs },
    flaggedCard: {
      gap: 10,
      padding: SPACING.md,
      borderWidth: 1,
      borderColor: tones.warning.foreground,
    },
    flaggedContent: { gap: 10 },
    summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    texts: { flex: 1 },
    mainAction: { marginLeft: 'auto' },
  }),
);
