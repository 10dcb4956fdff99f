import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RADII, SPACING } from '@/constants/theme';
import type { Decision } from '@/hooks/moderation/use-moderation';
import { buildRequest, type Schema } from '@/lib/api/api-request';

import { ReportBadges } from './report-badges';
import { SuspendButton } from './suspend-button';

type QueuedCommentCardProps = {
  comment: Schema<'QueuedComment'>;
  /** False once a moderator has hidden it: it can then only be restored. */
  isAwaitingDecision: boolean;
  onDecide: (decision: Decision) => void;
};

export function QueuedCommentCard({
  comment,
  isAwaitingDecision,
  onDecide,
}: QueuedCommentCardProps): ReactElement {
  const { t } = useTranslation('moderation');
  const path = { id: comment.id };
  const hide = {
    request: buildRequest('post', '/moderation/comments/{id}/hide', { path }),
    message: t('comment.hidden'),
  };
  const restore = {
    request: buildRequest('post', '/moderation/comments/{id}/restore', { path }),
    message: t('comment.restored'),
  };

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.names}>
          <AppText variant="bodyStrong">{comment.author.display_name}</AppText>
          {comment.sheet_title !== '' && (
            <AppText variant="supporting" color="muted" numberOfLines={2}>
              {t('comment.onSheet', { title: comment.sheet_title })}
            </AppText>
          )}
        </View>
        <SuspendButton author={comment.author} onDecide={onDecide} />
      </View>
      <Card tone="neutral" style={styles.quote}>
        <AppText>{comment.text}</AppText>
      </Card>
      <ReportBadges reasons={comment.report_reasons} />
      {isAwaitingDecision && comment.hidden && (
        <AppText variant="supporting" color="muted">
          {t('comment.autoHidden')}
        </AppText>
      )}
      <View style={styles.row}>
        <Button
          compact
          variant="tinted"
          label={t(comment.hidden ? 'comment.restore' : 'keep')}
          style={styles.button}
          onPress={() => onDecide(restore)}
        />
        {isAwaitingDecision && (
          <Button
            compact
            variant="danger"
            label={t('comment.hide')}
            style={styles.button}
            onPress={() => onDecide(hide)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  names: { flex: 1 },
  quote: { padding: SPACING.md, borderRadius: RADII.tile },
  button: { flexGrow: 1 },
});
