import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/photo/media-image';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { PressableScale } from '@/components/ui/pressable-scale';
import { RADII, SPACING } from '@/constants/theme';
import { splitLessonBlocks } from '@/lib/chapter/lesson-blocks';
import type { ChapterPage } from '@/lib/chapter/types';

type LessonPageCardProps = {
  page: ChapterPage;
  pageNumber: number;
  onOpenImage: (url: string) => void;
  onEdit: () => void;
  onDelete: () => void;
};

export function LessonPageCard({
  page,
  pageNumber,
  onOpenImage,
  onEdit,
  onDelete,
}: LessonPageCardProps): ReactElement {
  const { t } = useTranslation('chapter');
  const imageUrl = page.image_url;
  const title = t('lesson.page', { pageNumber });
  const blocks = splitLessonBlocks(page.text);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="overline" color="muted" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          variant="plain"
          color="muted"
          icon="pencil-outline"
          label={t('lesson.editPage', { pageNumber })}
          onPress={onEdit}
        />
        <IconButton
          variant="plain"
          color="muted"
          icon="trash-outline"
          label={t('lesson.deletePage', { pageNumber })}
          onPress={onDelete}
        />
      </View>
      {imageUrl !== null && (
        <PressableScale
          aria-label={t('lesson.openImage', { pageNumber })}
          onPress={() => onOpenImage(imageUrl)}
        >
          <MediaImage url={imageUrl} label={title} style={styles.image} />
        </PressableScale>
      )}
      {blocks.length === 0 && (
        <AppText color="muted">{t(page.is_read ? 'lesson.noText' : 'lesson.unread')}</AppText>
      )}
      {blocks.map(({ text, isHeading }, index) => (
        <AppText
          key={index}
          selectable
          role={isHeading ? 'heading' : undefined}
          variant={isHeading ? 'section' : 'body'}
          style={!isHeading && styles.text}
        >
          {text}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  title: { flex: 1 },
  image: { width: '100%', height: 160, marginBottom: SPACING.xs, borderRadius: RADII.tile },
  text: { marginBottom: SPACING.xs, fontSize: 16, lineHeight: 24 },
});
