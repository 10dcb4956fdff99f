import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoCaptureView } from '@/components/photo/photo-capture-view';
import { ActionMenu } from '@/components/ui/action-menu';
import { ChipGroup } from '@/components/ui/chip-group';
import { Screen } from '@/components/ui/screen';
import { SubjectPicker } from '@/components/ui/subject-picker';
import { TextField } from '@/components/ui/text-field';
import { GRADES } from '@/constants/grades';
import { useProfile } from '@/hooks/account/use-profile';
import { useBlockEditor } from '@/hooks/library/use-block-editor';
import { usePhotoCapture } from '@/hooks/photo/use-photo-capture';
import {
  MAX_IMAGE_COUNT,
  MAX_TITLE_LENGTH,
  type DraftErrors,
  type SheetDraft,
} from '@/lib/library/sheet-draft';

import { BodyField } from './body-field';
import { EditorToolbar } from './editor-toolbar';

const GRADE_OPTIONS = GRADES.map((grade) => ({ value: grade, label: grade }));

type SheetFormProps = {
  header: ReactNode;
  notice: ReactNode;
  draft: SheetDraft;
  errors: DraftErrors;
  onChange: (changes: Partial<SheetDraft>) => void;
};

/** The writing step of the editor, with its toolbar pinned above the keyboard. */
export function SheetForm({
  header,
  notice,
  draft,
  errors,
  onChange,
}: SheetFormProps): ReactElement {
  const { t } = useTranslation(['library', 'common', 'photo']);
  const { subjects } = useProfile();
  const editor = useBlockEditor(draft.blocks, (blocks) => onChange({ blocks }));
  const [isPhotoMenuOpen, setIsPhotoMenuOpen] = useState(false);
  const remainingCount =
    MAX_IMAGE_COUNT - draft.blocks.filter(({ kind }) => kind === 'image').length;
  const capture = usePhotoCapture({
    remainingCount,
    onPhoto: ({ uri }) => editor.insertImage(uri),
  });

  return (
    <Screen
      header={header}
      footer={
        <>
          <PhotoCaptureView capture={capture} />
          <EditorToolbar
            editor={editor}
            canAddPhoto={remainingCount > 0}
            onAddPhoto={() => setIsPhotoMenuOpen(true)}
          />
        </>
      }
    >
      {notice}
      <TextField
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        value={draft.title}
        error={errors.title && t(`editor.errors.${errors.title}`)}
        onChangeText={(title) => onChange({ title })}
      />
      <SubjectPicker
        scrollable
        subjects={subjects}
        value={draft.subject}
        error={errors.subject && t(`editor.errors.${errors.subject}`)}
        onChange={(subject) => onChange({ subject })}
      />
      <ChipGroup
        scrollable
        label={t('common:grade.label')}
        options={GRADE_OPTIONS}
        value={draft.grade}
        onChange={(grade) => onChange({ grade })}
      />
      <BodyField
        blocks={draft.blocks}
        editor={editor}
        error={errors.body && t(`editor.errors.${errors.body}`)}
      />
      <ActionMenu
        visible={isPhotoMenuOpen}
        title={t('editor.addPhoto')}
        actions={[
          { icon: 'camera', label: t('photo:camera.long'), onPress: capture.takePhoto },
          { icon: 'images', label: t('photo:library.long'), onPress: capture.pickPhotos },
        ]}
        onClose={() => setIsPhotoMenuOpen(false)}
      />
    </Screen>
  );
}
