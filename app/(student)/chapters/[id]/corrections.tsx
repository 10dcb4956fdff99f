import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { UncertainLineCard } from '@/components/chapter/uncertain-line-card';
import { PhotoRegion } from '@/components/photo/photo-region';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { StackHeader } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { SkeletonList } from '@/components/ui/skeleton';
import { useAccount } from '@/contexts/account-context';
import { useOpenChapter } from '@/contexts/chapter-context';
import { useGenerationRequest } from '@/hooks/chapter/use-generation-request';
import { useDraft } from '@/hooks/sync/use-draft';
import { buildRequest } from '@/lib/api/api-request';
import { buildCorrections, listPendingLines, type LineDecisions } from '@/lib/chapter/line-review';
import { getErrorText } from '@/lib/i18n/error-text';

export default function CorrectionsScreen(): ReactElement {
  const { t } = useTranslation('chapter');
  const { api } = useAccount();
  const { chapter, studySet } = useOpenChapter();
  const { id } = chapter;
  const [decisions = {}, setDecisions] = useDraft<LineDecisions>(`line-decisions.${id}`);
  const lines = listPendingLines(studySet.pages);
  const corrections = buildCorrections(lines, decisions);
  const submission = useGenerationRequest(
    () =>
      buildRequest('post', '/chapters/{id}/corrections', { path: { id }, body: { corrections } }),
    () => setDecisions(undefined),
  );

  return (
    <Screen
      scrollable={false}
      header={<StackHeader title={t('corrections.title')} subtitle={chapter.title} />}
      footer={
        lines.length > 0 && (
          <>
            {submission.error && <Notice tone="danger" message={getErrorText(submission.error)} />}
            <AppText variant="supporting" color="muted" align="center">
              {t('corrections.remaining', { count: lines.length - corrections.length })}
            </AppText>
            <Button
              icon="sparkles"
              label={t('form.submit')}
              loading={submission.isPending}
              onPress={() =>
                submission.mutate(undefined, {
                  onSuccess: () => router.dismissTo(`/chapters/${id}`),
                })
              }
            />
          </>
        )
      }
    >
      <FlatList
        data={lines}
        renderItem={({ item: line }) => (
          <UncertainLineCard
            line={line}
            crop={
              line.imageUrl && (
                <PhotoRegion
                  source={api.getMediaSource(line.imageUrl)}
                  box={line.bounding_box}
                  label={t('corrections.crop')}
                />
              )
            }
            decision={decisions[line.key]}
            onDecide={(decision) => setDecisions({ ...decisions, [line.key]: decision })}
          />
        )}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderScrollComponent={(scrollViewProps) => <FormScrollView {...scrollViewProps} />}
        removeClippedSubviews={false}
        ListHeaderComponent={
          lines.length > 0 ? <Notice message={t('corrections.explanation')} /> : null
        }
        ListEmptyComponent={
          chapter.status === 'needs_correction' ? (
            <SkeletonList />
          ) : (
            <EmptyState
              illustration="success"
              title={t('corrections.emptyTitle')}
              message={t('corrections.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
