import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoListField } from '@/components/photo/photo-list-field';
import { EarlierPapersField } from '@/components/predictive-test/earlier-papers-field';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { StackHeader } from '@/components/ui/header';
import { SubjectTile } from '@/components/ui/icon-tile';
import { CardRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useOpenChapter } from '@/contexts/chapter-context';
import { usePredictiveTestSetup } from '@/hooks/predictive-test/use-predictive-test-setup';
import { getErrorText } from '@/lib/i18n/error-text';
import { MAX_PAST_TEST_COUNT } from '@/lib/predictive-test/predictive-test';

export default function PredictiveTestSetupRoute(): ReactElement {
  const { t } = useTranslation('predictive');
  const { chapter } = useOpenChapter();
  const { photos, setPhotos, earlierUrls, selectedUrls, toggleUrl, creation } =
    usePredictiveTestSetup(chapter);
  const [wasRefusedEmpty, setWasRefusedEmpty] = useState(false);
  const photoCount = photos.length + selectedUrls.length;

  function generateTest(): void {
    setWasRefusedEmpty(photoCount === 0);
    if (photoCount === 0) return;
    creation.mutate(undefined, {
      onSuccess: ({ id }) => router.replace(`/chapters/${chapter.id}/predictive-tests/${id}`),
    });
  }

  return (
    <Screen
      header={<StackHeader title={t('setup.title')} subtitle={t('setup.subtitle')} />}
      contentStyle={{ gap: SPACING.lg }}
      footer={
        <>
          {creation.error && <Notice tone="danger" message={getErrorText(creation.error)} />}
          <Button
            icon="sparkles"
            label={t('setup.generate')}
            loading={creation.isPending}
            onPress={generateTest}
          />
        </>
      }
    >
      <Field label={t('setup.chapter')}>
        <CardRow
          leading={<SubjectTile subject={chapter.subject} />}
          title={chapter.title}
          subtitle={chapter.subject}
        />
      </Field>
      {earlierUrls.length > 0 && (
        <EarlierPapersField
          urls={earlierUrls}
          selectedUrls={selectedUrls}
          isFull={photoCount >= MAX_PAST_TEST_COUNT}
          onToggle={toggleUrl}
        />
      )}
      <PhotoListField
        label={t('setup.photos')}
        hint={t('setup.photosHint')}
        error={wasRefusedEmpty && photoCount === 0 ? t('setup.photosMissing') : undefined}
        photos={photos}
        maxCount={MAX_PAST_TEST_COUNT - selectedUrls.length}
        onChange={setPhotos}
      />
      <Notice
        tone="ochre"
        icon="sparkles"
        title={t('setup.howTitle')}
        message={`${t('setup.how')} ${t('disclaimer')}`}
      />
    </Screen>
  );
}
