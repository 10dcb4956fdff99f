import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ui/chip-group';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { MAX_FLASHCARD_COUNT } from '@/lib/chapter/limits';
import {
  LIST_SEPARATORS,
  type CardImportPlan,
  type ListSeparator,
  type PastedList,
} from '@/lib/chapter/pasted-list';

type PastedListFormProps = {
  text: string;
  list: PastedList;
  plan: CardImportPlan;
  onChangeText: (text: string) => void;
  onChangeSeparator: (separator: ListSeparator) => void;
  onReverse: () => void;
};

/** Far above a full chapter of cards, and low enough to keep the request under the server's 1 MB. */
const MAX_LIST_LENGTH = 200_000;
const MAX_QUOTED_LENGTH = 60;

/** The pasted text, how it is read, and what is left out of the preview. */
export function PastedListForm({
  text,
  list,
  plan,
  onChangeText,
  onChangeSeparator,
  onReverse,
}: PastedListFormProps): ReactElement {
  const { t } = useTranslation('study');
  const hasText = text.trim() !== '';
  const hasCards = list.cards.length > 0;
  const { skippedLines } = list;
  const remarks = [
    skippedLines.length > 0 &&
      t('paste.skipped', {
        count: skippedLines.length,
        line: skippedLines[0]?.slice(0, MAX_QUOTED_LENGTH),
      }),
    plan.duplicateCount > 0 && t('paste.duplicates', { count: plan.duplicateCount }),
    plan.excessCount > 0 &&
      t('paste.excess', { count: plan.excessCount, limit: MAX_FLASHCARD_COUNT }),
  ].filter(Boolean);

  return (
    <View style={styles.form}>
      <TextField
        multiline
        autoFocus={!hasText}
        autoCapitalize="none"
        autoCorrect={false}
        label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        hint={t('paste.hint')}
        error={hasText && !hasCards ? t('paste.noCards') : undefined}
        maxLength={MAX_LIST_LENGTH}
        value={text}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {hasText && (
        <ChipGroup
          scrollable
          label={t('paste.separator')}
          options={LIST_SEPARATORS.map((value) => ({
            value,
            label: t(`paste.separators.${value}`),
          }))}
          value={list.separator}
          onChange={onChangeSeparator}
        />
      )}
      {hasCards && remarks.length > 0 && <Notice message={remarks.join('\n')} />}
      {plan.newCards.length > 0 && (
        <SectionHeader
          title={t('paste.preview')}
          action={{ label: t('paste.reverse'), onPress: onReverse }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.lg }, input: { height: 140 } });
