import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';

import { LessonMaterialField } from '@/components/chapter/lesson-material-field';
import { Button } from '@/components/ui/button';
import { ConfirmDialog, useDiscardDialogText } from '@/components/ui/confirm-dialog';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { SubjectPicker } from '@/components/ui/subject-picker';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { useProfile } from '@/hooks/account/use-profile';
import { useNewChapter } from '@/hooks/chapter/use-new-chapter';
import { listFilledSources } from '@/lib/chapter/lesson-material';
import { MAX_PAGE_COUNT, MAX_TITLE_LENGTH } from '@/lib/chapter/limits';
import { getErrorText } from '@/lib/i18n/error-text';

export default function NewChapterScreen(): ReactElement {
  const { t } = useTranslation('chapter');
  const { subject = '', testId } = useLocalSearchParams<{ subject?: string; testId?: string }>();
  const navigation = useNavigation();
  const { subjects } = useProfile();
  const discardDialogText = useDiscardDialogText();
  const form = useNewChapter(subject, testId);
  const { draft, updateDraft } = form;
  const scrollView = useRef<ScrollView>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const titleError = draft.title.trim() === '' ? t('form.titleRequired') : undefined;
  const subjectError = draft.subject.trim() === '' ? t('form.subjectRequired') : undefined;
  const fieldError = titleError ?? subjectError;
  const hasMaterial = listFilledSources(draft.material).length > 0;

  async function submitForm(): Promise<void> {
    setIsSubmitted(true);
    if (fieldError) return scrollView.current?.scrollTo({ y: 0 });
    const chapter = await form.createChapter();
    // A student who left during the upload must not have another screen replaced.
    if (chapter && navigation.isFocused()) router.replace(`/chapters/${chapter.id}`);
  }

  function discardDraft(): void {
    setIsDiscarding(false);
    form.discardDraft();
  }

  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader
          leadingButton="close"
          title={t('form.newTitle')}
          subtitle={form.hasStoredDraft ? t('form.draftSaved') : undefined}
          actions={
            form.hasStoredDraft && (
              <IconButton
                icon="trash-outline"
                label={t('form.discard')}
                onPress={() => setIsDiscarding(true)}
              />
            )
          }
        />
      }
      footer={
        <>
          {form.error && <Notice tone="danger" message={getErrorText(form.error)} />}
          <Button
            variant={hasMaterial ? 'primary' : 'tinted'}
            icon={hasMaterial ? 'sparkles' : undefined}
            label={t(hasMaterial ? 'form.submit' : 'form.submitWithoutLesson')}
            loading={form.isSaving}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <FormScrollView
        ref={scrollView}
        contentContainerStyle={[
          SCREEN_CONTENT_STYLE,
          styles.content,
          form.isSaving && styles.locked,
        ]}
      >
        <TextField
          autoFocus={!form.hasStoredDraft}
          label={t('form.title')}
          placeholder={t('form.titlePlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
          value={draft.title}
          error={isSubmitted ? titleError : undefined}
          onChangeText={(title) => updateDraft({ title })}
        />
        <SubjectPicker
          scrollable
          subjects={subjects}
          value={draft.subject}
          error={isSubmitted ? subjectError : undefined}
          onChange={(newSubject) => updateDraft({ subject: newSubject })}
        />
        <LessonMaterialField
          material={draft.material}
          maxPhotoCount={MAX_PAGE_COUNT}
          pickPdf={form.pickPdf}
          deletePdf={form.deletePdf}
          onChange={(material) => updateDraft({ material })}
        />
      </FormScrollView>
      <ConfirmDialog
        {...discardDialogText}
        destructive
        visible={isDiscarding}
        onConfirm={discardDraft}
        onCancel={() => setIsDiscarding(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  locked: { pointerEvents: 'none' },
});
