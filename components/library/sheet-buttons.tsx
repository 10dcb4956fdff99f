import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import { useErrorToast } from '@/hooks/api/use-error-toast';
import { useCreateChapterFromSheet, useSheetLike } from '@/hooks/library/use-sheet-actions';
import type { Sheet } from '@/lib/library/sheet-draft';

export function SheetButtons({ sheet, isOwn }: { sheet: Sheet; isOwn: boolean }): ReactElement {
  const { t } = useTranslation('library');
  const { liked, likes, toggleLike } = useSheetLike(sheet);
  const showError = useErrorToast();
  const createChapter = useCreateChapterFromSheet(sheet);
  return (
    <View style={styles.buttons}>
      {sheet.summary.status === 'published' && (
        <Button
          variant={liked ? 'danger' : 'tinted'}
          icon={liked ? 'heart' : 'heart-outline'}
          label={String(likes)}
          aria-label={`${t(liked ? 'sheet.unlike' : 'sheet.like')}, ${t('likeCount', { count: likes })}`}
          haptic="selection"
          disabled={isOwn}
          onPress={toggleLike}
        />
      )}
      <Button
        icon="albums"
        label={t('sheet.study')}
        loading={createChapter.isPending}
        style={styles.mainButton}
        onPress={() =>
          createChapter.mutate(undefined, {
            onSuccess: ({ id }) => router.navigate(`/chapters/${id}`),
            onError: showError,
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  mainButton: { flexGrow: 1 },
});
