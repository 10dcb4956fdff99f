import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { SIZES, SPACING } from '@/constants/theme';
import { isRowFlagged, type ReviewRow, type RowKind } from '@/lib/scan/review-row';

type ReviewTabsProps = {
  rows: readonly ReviewRow[];
  duplicateIds: ReadonlySet<string>;
  selectedKind: RowKind;
  onSelect: (kind: RowKind) => void;
};

const ROW_KINDS = ['slot', 'item'] as const;

/** Switches between classes and items. The hidden list shows a warning while it has amber rows. */
export function ReviewTabs({
  rows,
  duplicateIds,
  selectedKind,
  onSelect,
}: ReviewTabsProps): ReactElement {
  const { t } = useTranslation('scan');

  function renderTab(kind: RowKind): ReactElement {
    const tabRows = rows.filter((row) => row.kind === kind);
    const selected = kind === selectedKind;
    const hasWarning =
      !selected && tabRows.some((row) => isRowFlagged(row) && !duplicateIds.has(row.id));
    return (
      <Chip
        key={kind}
        role="tab"
        label={t(`review.tabs.${kind}`, { total: tabRows.length })}
        selected={selected}
        {...(hasWarning && {
          icon: 'alert-circle',
          tone: 'warning',
          accessibilityHint: t('review.flagged'),
        })}
        onPress={() => onSelect(kind)}
      />
    );
  }

  return (
    <View role="tablist" style={styles.tabs}>
      <ChipRow scrollable>{ROW_KINDS.map(renderTab)}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SIZES.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
