import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SheetArticle } from '@/components/library/sheet-article';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/dates/use-now';
import { useDecision, type Decision } from '@/hooks/moderation/use-moderation';
import { buildRequest } from '@/lib/api/api-request';
import { getErrorText } from '@/lib/i18n/error-text';
import { formatAge } from '@/lib/library/format-age';
import type { Sheet } from '@/lib/library/sheet-draft';
import { parseSheetHtml } from '@/lib/library/sheet-html';

import { RejectionSheet } from './rejection-sheet';
import { SuspendButton } from './suspend-button';

/** What a moderator can decide: about a pending sheet, and about a reported one. */
const ACTIONS = {
  pending: { accept: 'approve', refuse: 'reject' },
  published: { accept: 'keep', refuse: 'unpublish' },
} as const;

/**
 * Keeps showing the version that was opened, so that a decision never names one that arrived
 * while the moderator was reading.
 */
export function SheetReview({ latestSheet }: { latestSheet: Sheet }): ReactElement {
  const { t } = useTranslation(['moderation', 'library']);
  const now = useNow();
  const decision = useDecision();
  const [sheet, setSheet] = useState(latestSheet);
  const [isRejecting, setIsRejecting] = useState(false);
  const { summary, version } = sheet;
  const { accept, refuse } = ACTIONS[summary.status === 'published' ? 'published' : 'pending'];
  const path = { id: summary.id };

  function decideAndLeave(newDecision: Decision): void {
    decision.mutate(newDecision, { onSuccess: () => router.dismissTo('/moderation') });
  }

  function acceptSheet(): void {
    const request = buildRequest('post', `/moderation/sheets/{id}/${accept}`, {
      path,
      body: { version },
    });
    decideAndLeave({ request, message: t(`done.${accept}`) });
  }

  function refuseSheet(reason: string): void {
    const request = buildRequest('post', `/moderation/sheets/{id}/${refuse}`, {
      path,
      body: { version, reason },
    });
    decideAndLeave({ request, message: t(`done.${refuse}`) });
  }

  const footer =
    latestSheet.version === version ? (
      <View style={styles.buttons}>
        <Button
          variant="danger"
          icon="close"
          label={t(refuse)}
          style={styles.button}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          icon="checkmark"
          label={t(accept)}
          loading={decision.isPending}
          style={styles.button}
          onPress={acceptSheet}
        />
      </View>
    ) : (
      <>
        <Notice tone="warning" message={t('errors.sheet_changed')} />
        <Button label={t('readNewVersion')} onPress={() => setSheet(latestSheet)} />
      </>
    );

  return (
    <Screen
      header={
        <StackHeader
          title={t('reviewTitle')}
          actions={<SuspendButton author={summary.author} onDecide={decision.mutate} />}
        />
      }
      footer={footer}
    >
      <SheetArticle
        {...summary}
        blocks={parseSheetHtml(sheet.body_html)}
        byline={t('library:byline', {
          name: summary.author.display_name,
          age: formatAge(summary.saved_at, now),
        })}
      />
      {isRejecting && (
        <RejectionSheet
          title={t(`rejection.${refuse}`)}
          isSending={decision.isPending}
          error={decision.error ? getErrorText(decision.error, 'formal') : undefined}
          onSubmit={refuseSheet}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
