import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING, SUBJECT_TONE_NAMES, type ToneName } from '@/constants/theme';
import type { Comment } from '@/hooks/library/use-comments';
import { formatAge } from '@/lib/library/format-age';

/** An author keeps the same colour in every discussion. */
function getAuthorTone(authorId: string): ToneName {
  const index = parseInt(authorId.slice(0, 2), 16) % SUBJECT_TONE_NAMES.length;
  return SUBJECT_TONE_NAMES[index] ?? 'slate';
}

type CommentRowProps = { comment: Comment; now: Date; onOpenMenu: () => void };

export function CommentRow({ comment, now, onOpenMenu }: CommentRowProps): ReactElement {
  const { t } = useTranslation('library');
  const { author } = comment;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={author.display_name} tone={getAuthorTone(author.id)} />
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
});
