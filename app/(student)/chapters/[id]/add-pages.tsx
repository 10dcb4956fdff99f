import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LessonMaterialField } from '@/components/chapter/lesson-material-field';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useOpenChapter } from '@/contexts/chapter-context';
import { useGenerationRequest } from '@/hooks/chapter/use-generation-request';
import { useLessonMaterial } from '@/hooks/chapter/use-lesson-material';
import { useDraft } from '@/hooks/sync/use-draft';
import { buildRequest } from '@/lib/api/api-request';
import {
  EMPTY_MATERIAL,
  listFilledSources,
  type LessonMaterial,
} from '@/lib/chapter/lesson-material';
import { MAX_PAGE_COUNT } from '@/lib/chapter/limits';
import { getErrorText } from '@/lib/i18n/error-text';

export default function AddPagesScreen(): ReactElement {
  const { t } = useTranslation('chapter');
  const { chapter, studySet } = useOpenChapter();
  const { id } = chapter;
  const { uploadMaterial, deleteMaterial, ...pdfFiles } = useLessonMaterial();
  const [material = EMPTY_MATERIAL, setMaterial] = useDraft<LessonMaterial>(`new-pages.${id}`);
  const addition = useGenerationRequest(
    async () =>
      buildRequest('post', '/chapters/{id}/pages', {
        path: { id },
        body: { pages: await uploadMaterial(material) },
      }),
    () => {
      setMaterial(undefined);
      void deleteMaterial(material);
    },
  );

  return (
    <Screen
      contentStyle={addition.isPending && styles.locked}
      header={<StackHeader title={t('generation.actions.addPages')} subtitle={chapter.title} />}
      footer={
        <>
          {addition.error && <Notice tone="danger" message={getErrorText(addition.error)} />}
          <Button
            icon="sparkles"
            label={t('lesson.submitPages')}
            disabled={listFilledSources(material).length === 0}
            loading={addition.isPending}
            onPress={() =>
              addition.mutate(undefined, { onSuccess: () => router.dismissTo(`/chapters/${id}`) })
            }
          />
        </>
      }
    >
      <LessonMaterialField
        {...pdfFiles}
        material={material}
        maxPhotoCount={MAX_PAGE_COUNT - studySet.pages.length}
        onChange={setMaterial}
      />
      <Notice message={t('menu.regenerateHint')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
