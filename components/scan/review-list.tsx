import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SwipeableRow } from '@/components/ui/swipeable-row';
import { SPACING } from '@/constants/theme';
import { formatLongDate } from '@/lib/dates/format-date';
import { formatWeekday } from '@/lib/planner/day-labels';
import type { ReviewRow, RowKind } from '@/lib/scan/review-row';
import type { ReviewSection, SectionHeading } from '@/lib/scan/review-sections';
import { findRowPhoto, type ScanPhoto } from '@/lib/scan/scan-draft';

import { DuplicateRowCard, FlaggedRowCard, ReadyRowCard } from './review-row-card';

type ReviewListProps = {
  kind: RowKind;
  sections: ReviewSection[];
  photos: readonly ScanPhoto[];
  /** Shown above the rows. */
  notices: ReactElement;
  countSessions: (row: ReviewRow) => number;
  onAdd: () => void;
  onEdit: (row: ReviewRow) => void;
  onChange: (row: ReviewRow) => void;
  onDelete: (row: ReviewRow) => void;
};

function ReviewSectionHeader({ heading }: { heading: SectionHeading }): ReactElement {
  const { t } = useTranslation('scan');
  switch (heading.type) {
    case 'flagged':
      return <SectionHeader variant="overline" color="warning" title={t('review.flagged')} />;
    case 'duplicates':
      return <SectionHeader variant="overline" title={t('review.duplicates')} />;
    case 'weekday':
      return <SectionHeader variant="overline" title={formatWeekday(heading.weekday)} />;
    case 'date':
      return <SectionHeader variant="overline" title={formatLongDate(heading.date)} />;
  }
}

export function ReviewList({
  kind,
  sections,
  photos,
  notices,
  countSessions,
  onAdd,
  onEdit,
  onChange,
  onDelete,
}: ReviewListProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);

  function renderCard(row: ReviewRow, { type }: SectionHeading): ReactElement {
    const editRow = (): void => onEdit(row);
    if (type === 'flagged')
      return (
        <FlaggedRowCard
          row={row}
          photoUri={findRowPhoto(photos, row)?.uri}
          onEdit={editRow}
          onChange={onChange}
        />
      );
    if (type === 'duplicates' && row.kind === 'item')
      return <DuplicateRowCard row={row} onEdit={editRow} onChange={onChange} />;
    return <ReadyRowCard row={row} sessionCount={countSessions(row)} onEdit={editRow} />;
  }

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      showsVerticalScrollIndicator={false}
      initialNumToRender={24}
      contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
      ListHeaderComponent={notices}
      ListEmptyComponent={
        <AppText color="muted" align="center" style={styles.emptyText}>
          {t(`review.emptyTab.${kind}`)}
        </AppText>
      }
      ListFooterComponent={
        <Button
          variant="tinted"
          icon="add"
          label={t(`review.add.${kind}`)}
          onPress={onAdd}
          style={styles.addButton}
        />
      }
      renderSectionHeader={({ section }) => <ReviewSectionHeader heading={section.heading} />}
      renderItem={({ item: row, section }) => (
        <SwipeableRow
          actions={[
            {
              label: t('common:actions.edit'),
              icon: 'pencil',
              tone: 'primary',
              onPress: () => onEdit(row),
            },
            {
              label: t('common:actions.delete'),
              icon: 'trash',
              tone: 'danger',
              onPress: () => onDelete(row),
            },
          ]}
        >
          {renderCard(row, section.heading)}
        </SwipeableRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: 0 },
  emptyText: { paddingVertical: SPACING.xxxl },
  addButton: { marginTop: SPACING.xs },
});
