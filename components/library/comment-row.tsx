import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { RADII, SPACING, SUBJECT_TONE_NAMES } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { Comment } from '@/hooks/library/use-comments';
import type { Schema } from '@/lib/api/api-request';
import { formatAge } from '@/lib/library/format-age';

const AVATAR_SIZE = 36;

function Avatar({ author }: { author: Schema<'Author'> }): ReactElement {
  const { tones } = useTheme();
  const tone =
    SUBJECT_TONE_NAMES[parseInt(author.id.slice(0, 2), 16) % SUBJECT_TONE_NAMES.length] ?? 'slate';
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: tones[tone].surface }]}>
      <AppText variant="bodyStrong" color={tone} allowFontScaling={false}>
        {[...author.display_name][0]?.toUpperCase()}
      </AppText>
    </View>
  );
}

type CommentRowProps = { comment: Comment; now: Date; onOpenMenu: () => void };

export function CommentRow({ comment, now, onOpenMenu }: CommentRowProps): ReactElement {
  const { t } = useTranslation('library');
  const { author } = comment;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar author={author} />
        <View style={styles.names}>
          <AppText variant="supportingStrong" numberOfLines={1}>
            {author.display_name}
          </AppText>
          <AppText variant="supporting" color="muted">
            {[formatAge(comment.created_at, now), comment.reported && t('report.reported')]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
        <IconButton
          variant="plain"
          color="muted"
          icon="ellipsis-horizontal"
          label={t('comments.options', { name: author.display_name })}
          onPress={onOpenMenu}
        />
      </View>
      <AppText>{comment.text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: 14, paddingTop: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, marginRight: -SPACING.sm },
  names: { flex: 1 },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
