import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Chip, ChipRow } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { GRADES } from '@/constants/grades';
import { CANONICAL_SUBJECTS, getSubjectAppearance } from '@/constants/subjects';
import type { SheetFilters } from '@/hooks/library/use-sheet-search';

type SheetFilterBarProps = {
  filters: SheetFilters;
  /** The student's subjects, offered before the others. */
  subjects: readonly string[];
  onChange: (filters: SheetFilters) => void;
};

export function SheetFilterBar({ filters, subjects, onChange }: SheetFilterBarProps): ReactElement {
  const { t } = useTranslation('library');
  const [openFilter, setOpenFilter] = useState<'grade' | 'subject'>();
  const subjectOptions = [...subjects, ...CANONICAL_SUBJECTS]
    .map((subject) => ({ ...getSubjectAppearance(subject), value: subject }))
    .filter(
      (option, index, options) =>
        options.findIndex(({ label }) => label === option.label) === index,
    );
  const allOption = { value: null, label: t('filters.all') };
  const closeFilter = (): void => setOpenFilter(undefined);

  function applyFilter(changes: Partial<SheetFilters>): void {
    closeFilter();
    onChange({ ...filters, ...changes });
  }

  return (
    <>
      <ChipRow scrollable>
        <Chip
          label={filters.grade ?? t('filters.grade')}
          aria-label={t('filters.gradeValue', { value: filters.grade ?? t('filters.all') })}
          selected={filters.grade !== undefined}
          trailingIcon="chevron-down"
          onPress={() => setOpenFilter('grade')}
        />
        <Chip
          label={
            filters.subject ? getSubjectAppearance(filters.subject).label : t('filters.subject')
          }
          aria-label={t('filters.subjectValue', { value: filters.subject ?? t('filters.all') })}
          selected={filters.subject !== undefined}
          trailingIcon="chevron-down"
          onPress={() => setOpenFilter('subject')}
        />
        <Chip
          label={t(`filters.${filters.sort}`)}
          icon="swap-vertical"
          onPress={() => applyFilter({ sort: filters.sort === 'newest' ? 'most_liked' : 'newest' })}
        />
      </ChipRow>
      <BottomSheet
        visible={openFilter === 'grade'}
        title={t('filters.grade')}
        onClose={closeFilter}
      >
        <ChipGroup
          options={[allOption, ...GRADES.map((grade) => ({ value: grade, label: grade }))]}
          value={filters.grade ?? null}
          onChange={(grade) => applyFilter({ grade: grade ?? undefined })}
        />
      </BottomSheet>
      <BottomSheet
        visible={openFilter === 'subject'}
        title={t('filters.subject')}
        onClose={closeFilter}
      >
        <ChipGroup
          options={[allOption, ...subjectOptions]}
          value={filters.subject ?? null}
          onChange={(subject) => applyFilter({ subject: subject ?? undefined })}
        />
      </BottomSheet>
    </>
  );
}
